import type { RepairTicket } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DefectSummaryRow } from '@/components/defects/DefectSummaryRow';
import { DraftPhotoStrip } from '@/components/photos/DraftPhotoStrip';
import { ReprintLabelButton } from '@/components/printing/ReprintLabelButton';
import { AgeBadge, AppText, ListCard, ListRow } from '@/components/ui';
import { COLORS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useFormatters } from '@/hooks/useFormatters';
import type { Draft } from '@/store/draft/draft';
import { buildLabelContent } from '@/utils/buildLabelContent';

interface ReportedDefectsCardProps {
  draft: Draft;
  ticket: RepairTicket;
}

/** Who reported what, with the photos from before the repair above the one from after it. */
export function ReportedDefectsCard({ draft, ticket }: ReportedDefectsCardProps): ReactElement {
  const { t } = useTranslation('repairs');
  const { formatTime, joinDetails } = useFormatters();
  const inspector = useCatalogIndex().inspectors.get(ticket.inspectorId);
  const repairPhotos = (
    <View style={styles.photos}>
      <DraftPhotoStrip
        defectId={null}
        photoIds={draft.photoIds}
        title={t('reinspection.afterRepair')}
      />
    </View>
  );

  return (
    <ListCard>
      <View style={styles.reporter}>
        <AppText size="label" color={COLORS.textSecondary} style={styles.reporterText}>
          {joinDetails(inspector?.name, formatTime(ticket.createdAt))}
        </AppText>
        <AgeBadge since={ticket.createdAt} />
        <ReprintLabelButton content={buildLabelContent('repair', draft, ticket)} />
      </View>
      {ticket.defects.map((defect) => (
        <DefectSummaryRow key={defect.id} defect={defect} />
      ))}
      <ListRow
        title={t('reinspection.afterRepair')}
        subtitle={t('reinspection.optionalPhoto')}
        trailing={repairPhotos}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  reporter: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  reporterText: { flex: 1 },
  photos: { maxWidth: 2 * TOUCH_TARGET_SIZE + SPACING.sm },
});
