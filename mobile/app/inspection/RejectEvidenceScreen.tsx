import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DefectSummaryRow } from '@/components/defects/DefectSummaryRow';
import { FlaggedPointRow } from '@/components/defects/FlaggedPointRow';
import { EvidenceCaptureArea } from '@/components/photos/EvidenceCaptureArea';
import { ReportedGarmentCard } from '@/components/repairs/ReportedGarmentCard';
import {
  AppText,
  Button,
  ListCard,
  Notice,
  Screen,
  ScrollContent,
  SectionTitle,
} from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useInspectionFlow } from '@/contexts/InspectionFlowContext';
import { usePieceSubtitle } from '@/hooks/inspection/usePieceSubtitle';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useCatalog } from '@/hooks/useCatalog';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useLayout } from '@/hooks/useLayout';
import { getDraftPhotoIds, listFlaggedEntries } from '@/store/draft/draft';
import { popStep } from '@/store/draft/draftEdits';
import { editDraft } from '@/store/draft/draftThunks';
import type { StepScreenProps } from './stepScreenProps';

export function RejectEvidenceScreen({ draft, onBack }: StepScreenProps): ReactElement {
  const { t } = useTranslation(['defects', 'inspection', 'common']);
  const dispatch = useAppDispatch();
  const subtitle = usePieceSubtitle(draft);
  const { isWide, isLandscapePhone } = useLayout();
  const { saveResult } = useInspectionFlow();
  const { status, requestAccess } = useCameraPermission();
  const isPhotoMissing =
    useCatalog().factory.photoRequiredOnReject && getDraftPhotoIds(draft).length === 0;
  const ticket = draft.pieceState.openRepairTicket;
  const defects = ticket?.defects ?? draft.defects;
  const garmentStyle = useCatalogIndex().styles.get(draft.bundle?.styleId ?? '');

  const footer = (
    <>
      {isPhotoMissing && (
        <AppText size="label" color={COLORS.textSecondary} isCentered>
          {t('evidence.photoRequired')}
        </AppText>
      )}
      <Button
        label={t('common:save')}
        variant="danger"
        isDisabled={isPhotoMissing}
        onPress={() => saveResult('rejected')}
      />
    </>
  );

  return (
    <Screen title={t('evidence.title')} onBack={onBack} subtitle={subtitle} footer={footer}>
      <ScrollContent contentContainerStyle={isWide && styles.panes}>
        <View style={[styles.section, styles.captureSection, isWide && styles.pane]}>
          {(status === 'denied' || status === 'blocked') && (
            <Notice
              icon="videocam-off"
              title={t('inspection:cameraDenied')}
              message={isPhotoMissing ? t('evidence.deniedRequired') : t('evidence.deniedOptional')}
            >
              <Button
                label={t('inspection:allowCamera')}
                variant="outline"
                isCompact
                onPress={requestAccess}
              />
            </Notice>
          )}
          <EvidenceCaptureArea photoIds={draft.photoIds} />
        </View>
        <View style={[styles.section, isWide && styles.pane]}>
          <SectionTitle title={t('evidence.reasons')} />
          <ListCard>
            {listFlaggedEntries(draft).map(({ spec, text }) => (
              <FlaggedPointRow key={spec.id} spec={spec} text={text} />
            ))}
            {defects.map((defect) => (
              <DefectSummaryRow key={defect.id} defect={defect} />
            ))}
            {!ticket && (
              <Button
                label={t('evidence.editDefects')}
                icon="create-outline"
                variant="plain"
                isCompact
                onPress={() => dispatch(editDraft(popStep))}
              />
            )}
          </ListCard>
          {isWide && !isLandscapePhone && garmentStyle?.imageUrl && (
            <ReportedGarmentCard garmentStyle={garmentStyle} defects={defects} />
          )}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', gap: SPACING.lg },
  pane: { flex: 1 },
  section: { gap: SPACING.sm },
  captureSection: { flexGrow: 1 },
});
