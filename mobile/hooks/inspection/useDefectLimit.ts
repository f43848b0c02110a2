import { MAX_DEFECTS_PER_RECORD } from '@topstitch/domain';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { isDefectListFull } from '@/store/draft/draft';
import { selectDraft } from '@/store/draft/draftSlice';
import { useRuntime } from '../useRuntime';

/** Returns a function that calls `addDefect`, or shows a toast at `MAX_DEFECTS_PER_RECORD`. */
export function useDefectLimit(): (addDefect: () => void) => void {
  const { t } = useTranslation('defects');
  const { store } = useRuntime();

  return (addDefect) => {
    const draft = selectDraft(store.getState());
    if (draft && !isDefectListFull(draft)) addDefect();
    else showToast({ tone: 'alter', title: t('listFull', { limit: MAX_DEFECTS_PER_RECORD }) });
  };
}
