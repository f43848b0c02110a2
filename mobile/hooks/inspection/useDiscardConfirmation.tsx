import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';
import { useDraftState } from './useDraftState';

interface DiscardConfirmation {
  /** Runs `action`, after asking the user when it would lose entries. */
  confirmDiscard: (wouldLoseEntries: boolean, action: () => void) => void;
  discardDialog: ReactNode;
}

export function useDiscardConfirmation(): DiscardConfirmation {
  const { t } = useTranslation('inspection');
  const [request, setRequest] = useDraftState<{ action: () => void }>();
  const closeDialog = (): void => setRequest(null);

  function discardEntries(): void {
    closeDialog();
    request?.action();
  }

  return {
    confirmDiscard: (wouldLoseEntries, action) =>
      wouldLoseEntries ? setRequest({ action }) : action(),
    discardDialog: request && (
      <Dialog
        icon="trash-outline"
        tone="reject"
        title={t('discard.title')}
        message={t('discard.message')}
        onClose={closeDialog}
        actions={[
          { label: t('discard.keep'), onPress: closeDialog },
          { label: t('discard.confirm'), variant: 'dangerOutline', onPress: discardEntries },
        ]}
      />
    ),
  };
}
