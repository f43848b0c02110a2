import type { InspectionResult } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionPane } from '@/components/inspection/ActionPane';
import { AnotherPieceButton } from '@/components/inspection/AnotherPieceButton';
import { BundleSection } from '@/components/inspection/BundleSection';
import { OutcomeButtons } from '@/components/inspection/OutcomeButtons';
import { ReportedDefectsCard } from '@/components/repairs/ReportedDefectsCard';
import { ReportedGarmentCard } from '@/components/repairs/ReportedGarmentCard';
import { Screen, ScrollContent } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useInspectionFlow } from '@/contexts/InspectionFlowContext';
import { useDiscardConfirmation } from '@/hooks/inspection/useDiscardConfirmation';
import { usePieceSubtitle } from '@/hooks/inspection/usePieceSubtitle';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useLayout } from '@/hooks/useLayout';
import { hasEntries } from '@/store/draft/draft';
import { pushStep } from '@/store/draft/draftEdits';
import { editDraft } from '@/store/draft/draftThunks';
import type { StepScreenProps } from './stepScreenProps';

export function ReinspectionScreen({ draft, onBack }: StepScreenProps): ReactElement | null {
  const { t } = useTranslation(['repairs', 'inspection']);
  const dispatch = useAppDispatch();
  const subtitle = usePieceSubtitle(draft);
  const { isWide, isShort } = useLayout();
  const { saveResult, keepInRepair } = useInspectionFlow();
  const { confirmDiscard, discardDialog } = useDiscardConfirmation();
  const garmentStyle = useCatalogIndex().styles.get(draft.bundle?.styleId ?? '');
  const ticket = draft.pieceState.openRepairTicket;
  if (!ticket) return null;

  const actionByResult: Record<InspectionResult, () => void> = {
    passed: () => saveResult('passed'),
    altered: () => confirmDiscard(hasEntries(draft), keepInRepair),
    rejected: () => dispatch(editDraft(pushStep('evidence'))),
  };
  const actions = (
    <OutcomeButtons
      labels={{
        passed: t('reinspection.close'),
        altered: t('reinspection.stillFaulty'),
        rejected: t('inspection:actions.rejected'),
      }}
      passHint={t('reinspection.closeHint')}
      onPress={(result) => actionByResult[result]()}
    />
  );
  const hasMarkers = ticket.defects.some(({ markerId }) => markerId);
  const garmentCard = garmentStyle?.imageUrl ? (
    <ReportedGarmentCard garmentStyle={garmentStyle} defects={ticket.defects} />
  ) : null;

  return (
    <Screen title={t('reinspection.title')} onBack={onBack} subtitle={subtitle}>
      <View style={styles.panes}>
        {isWide && garmentCard && (
          <ScrollContent style={styles.garmentPane}>{garmentCard}</ScrollContent>
        )}
        <ActionPane recordId={draft.recordId} actions={actions}>
          {!isWide && (hasMarkers || !isShort) && garmentCard}
          <ReportedDefectsCard draft={draft} ticket={ticket} />
          {draft.isBundleScan && draft.bundle && (
            <BundleSection draft={draft} bundle={draft.bundle} />
          )}
          {!draft.piece && <AnotherPieceButton code={draft.pieceCode} />}
        </ActionPane>
      </View>
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  garmentPane: { flex: 1, marginEnd: -SPACING.lg },
});
