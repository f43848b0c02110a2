import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { InspectionFlowContext } from '@/contexts/InspectionFlowContext';
import { useDraftActions } from '@/hooks/inspection/useDraftActions';
import { useScanActions } from '@/hooks/inspection/useScanActions';
import { useTaskQueue } from '@/hooks/inspection/useTaskQueue';
import { useLabelPrinting } from '@/hooks/printing/useLabelPrinting';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { recoverPendingPhoto } from '@/store/draft/photoThunks';
import { restoreDraft } from '@/store/draft/restoreDraft';
import { voidRecord, type ResultRecord } from '@/store/draft/saveThunks';

/** Connects every screen to the scan-to-save flow, and reopens the user's unfinished draft. */
export function InspectionFlowProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('scan');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { withdrawLabel } = useLabelPrinting();
  const enqueueTask = useTaskQueue();
  const scanActions = useScanActions(enqueueTask);
  const draftActions = useDraftActions(enqueueTask);

  const reopenDraft = useEffectEvent(() => {
    enqueueTask('photo', () => dispatch(recoverPendingPhoto()));
    enqueueTask('lookup', async () => {
      if (await dispatch(restoreDraft())) navigation.navigate('Tabs', { screen: 'Scan' });
    });
  });
  useEffect(() => reopenDraft(), []);

  function undoRecord(record: ResultRecord): void {
    enqueueTask('save', async () => {
      await dispatch(voidRecord(record));
      withdrawLabel(record.pieceCode);
      scanActions.allowRescan();
      showToast({
        tone: 'info',
        icon: 'arrow-undo',
        title: t('undo.done'),
        message: record.pieceCode,
        action: {
          label: t('undo.inspectAgain'),
          onPress: () => scanActions.submitScan(record.pieceCode, 'keyboard'),
        },
        durationMs: 4000,
      });
    });
  }

  return (
    <InspectionFlowContext value={{ ...scanActions, ...draftActions, undoRecord }}>
      {children}
    </InspectionFlowContext>
  );
}
