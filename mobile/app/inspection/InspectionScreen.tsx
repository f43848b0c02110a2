import type { InspectionResult } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DefectEditor } from '@/components/defects/DefectEditor';
import { DefectSaveButton } from '@/components/defects/DefectSaveButton';
import { DefectSummaryRow } from '@/components/defects/DefectSummaryRow';
import { ActionPane } from '@/components/inspection/ActionPane';
import { AnotherPieceButton } from '@/components/inspection/AnotherPieceButton';
import { BundleSection } from '@/components/inspection/BundleSection';
import { OutcomeButtons } from '@/components/inspection/OutcomeButtons';
import { PieceCard } from '@/components/inspection/PieceCard';
import { PieceNotices } from '@/components/inspection/PieceNotices';
import { PreviousResultCard } from '@/components/inspection/PreviousResultCard';
import { LabelOfferBanner } from '@/components/printing/LabelOfferBanner';
import { ReportedGarmentCard } from '@/components/repairs/ReportedGarmentCard';
import { ListCard, Screen, ScrollContent } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useDiscardConfirmation } from '@/hooks/inspection/useDiscardConfirmation';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { useWorkContext } from '@/hooks/useWorkContext';
import { getCurrentStep, hasDefectsOrPhotos } from '@/store/draft/draft';
import { startDefectEntry, startMeasurement } from '@/store/draft/draftEdits';
import { editDraft } from '@/store/draft/draftThunks';
import { findStageInspection } from '@/utils/pieceProgress';
import type { StepScreenProps } from './stepScreenProps';

/** The piece and its three outcomes. A tablet shows Defect Entry beside them. */
export function InspectionScreen({ draft, onBack }: StepScreenProps): ReactElement {
  const { t } = useTranslation(['inspection', 'common']);
  const dispatch = useAppDispatch();
  const { joinDetails } = useFormatters();
  const { isTablet } = useLayout();
  const { confirmDiscard, discardDialog } = useDiscardConfirmation();
  const workContext = useWorkContext();
  const catalogIndex = useCatalogIndex();
  const line = catalogIndex.lines.get(workContext.lineId ?? '');
  const garmentStyle = catalogIndex.styles.get(draft.bundle?.styleId ?? '');
  const previousInspection = findStageInspection(
    draft.pieceState,
    draft.piece?.operation,
    workContext,
  );

  const previousDefects =
    (previousInspection?.endedRepairTicket ?? previousInspection?.rejection)?.defects ?? [];
  const wouldPassLoseEntries = hasDefectsOrPhotos(draft);

  function chooseResult(result: InspectionResult): void {
    if (result === 'passed') {
      confirmDiscard(wouldPassLoseEntries, () => dispatch(editDraft(startMeasurement)));
    } else dispatch(editDraft(startDefectEntry(result)));
  }

  const actions = previousInspection ? (
    <PreviousResultCard subject={draft} inspection={previousInspection} />
  ) : (
    <OutcomeButtons
      labels={{
        passed: t('actions.passed'),
        altered: t('actions.altered'),
        rejected: t('actions.rejected'),
      }}
      selectedResult={getCurrentStep(draft) === 'defects' ? draft.defectResult : undefined}
      onPress={chooseResult}
    />
  );

  return (
    <Screen
      title={t('title')}
      onBack={onBack}
      subtitle={joinDetails(line?.name, t(`common:inspectionTypes.${workContext.type}`))}
    >
      <View style={styles.panes}>
        <ActionPane
          recordId={draft.recordId}
          actions={actions}
          style={isTablet && styles.piecePane}
        >
          {!previousInspection && <PieceNotices draft={draft} />}
          <PieceCard subject={draft} />
          {previousDefects.length > 0 && (
            <ListCard>
              {previousDefects.map((defect) => (
                <DefectSummaryRow key={defect.id} defect={defect} />
              ))}
            </ListCard>
          )}
          <LabelOfferBanner />
          {draft.bundle && <BundleSection draft={draft} bundle={draft.bundle} />}
          {previousInspection && !draft.piece && <AnotherPieceButton code={draft.pieceCode} />}
        </ActionPane>
        {isTablet && previousInspection && garmentStyle?.imageUrl && (
          <ScrollContent key={draft.recordId} style={styles.garmentPane}>
            <ReportedGarmentCard garmentStyle={garmentStyle} defects={previousDefects} />
          </ScrollContent>
        )}
        {isTablet && !previousInspection && (
          <ActionPane recordId={draft.recordId} actions={<DefectSaveButton draft={draft} />}>
            <DefectEditor draft={draft} />
          </ActionPane>
        )}
      </View>
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  garmentPane: { flex: 1 },
  piecePane: { flex: 0.8, maxWidth: 400, marginEnd: -SPACING.lg },
});
