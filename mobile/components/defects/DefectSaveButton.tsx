import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useInspectionFlow } from '@/contexts/InspectionFlowContext';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useFormatters } from '@/hooks/useFormatters';
import { countDraftDefects, type Draft } from '@/store/draft/draft';
import { pushStep } from '@/store/draft/draftEdits';
import { editDraft } from '@/store/draft/draftThunks';

export function DefectSaveButton({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation(['defects', 'common']);
  const dispatch = useAppDispatch();
  const { joinDetails } = useFormatters();
  const { saveResult } = useInspectionFlow();
  const count = countDraftDefects(draft);
  const isAlter = draft.defectResult === 'altered';

  return (
    <Button
      label={joinDetails(
        t(`save.${draft.defectResult}`),
        count > 0 && t('common:defectCount', { count }),
      )}
      variant={isAlter ? 'primary' : 'danger'}
      isDisabled={count === 0}
      onPress={() => (isAlter ? saveResult('altered') : dispatch(editDraft(pushStep('evidence'))))}
    />
  );
}
