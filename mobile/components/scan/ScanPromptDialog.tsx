import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Dialog, Notice } from '@/components/ui';
import { useInspectionFlow } from '@/contexts/InspectionFlowContext';
import { ShiftChangeDialog } from './ShiftChangeDialog';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

function ScannedCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('scan');

  return (
    <>
      <AppText kind="code" size="title" weight="semibold" numberOfLines={3} isCentered>
        {code}
      </AppText>
      {NON_ASCII_PATTERN.test(code) && <Notice message={t('keyboardLayoutHint')} />}
    </>
  );
}

/** The scanner stays live behind these dialogs, and the next scan replaces them. */
export function ScanPromptDialog(): ReactElement | null {
  const { t } = useTranslation(['scan', 'common']);
  const { prompt, dismissPrompt, openSubject, switchToSubject } = useInspectionFlow();
  if (!prompt) return null;

  switch (prompt.kind) {
    case 'notAssigned':
      return (
        <Dialog
          icon="person-outline"
          title={t('notAssigned.title')}
          message={t('notAssigned.message')}
          onClose={dismissPrompt}
          actions={[{ label: t('common:done'), onPress: dismissPrompt }]}
        />
      );
    case 'notRegistered':
      return (
        <Dialog
          icon="alert-circle"
          tone="reject"
          title={t('notRegistered.title')}
          message={t('notRegistered.message')}
          onClose={dismissPrompt}
          actions={[{ label: t('notRegistered.action'), onPress: dismissPrompt }]}
        >
          <ScannedCode code={prompt.code} />
        </Dialog>
      );
    case 'unknownOffline':
      return (
        <Dialog
          icon="cloud-offline"
          tone="alter"
          title={t('unknownOffline.title')}
          message={t('unknownOffline.message')}
          onClose={dismissPrompt}
          actions={[
            { label: t('unknownOffline.action'), onPress: () => openSubject(prompt.subject) },
            { label: t('common:cancel'), variant: 'outline', onPress: dismissPrompt },
          ]}
        >
          <ScannedCode code={prompt.subject.pieceCode} />
        </Dialog>
      );
    case 'unfinished':
      return (
        <Dialog
          icon="shirt-outline"
          tone="alter"
          title={t('unfinished.title', { code: prompt.openPieceCode })}
          message={t('unfinished.message')}
          onClose={dismissPrompt}
          actions={[
            { label: t('unfinished.finish'), onPress: dismissPrompt },
            {
              label: t('unfinished.skip'),
              variant: 'outline',
              onPress: () => switchToSubject(prompt.subject),
            },
          ]}
        />
      );
    case 'shiftChange':
      return (
        <ShiftChangeDialog
          shiftStatus={prompt.shiftStatus}
          onContinue={() => openSubject(prompt.subject)}
          onClose={dismissPrompt}
        />
      );
  }
}
