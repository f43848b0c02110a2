import { formatMeasurement, type ReportDefect, type ReportPiece } from '@topstitch/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { AppText, Card, CodeHeading, Divider, Icon } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useReportNames } from '@/hooks/reports/useReportNames';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useFormatters } from '@/hooks/useFormatters';

const THUMBNAIL_SIZE = 64;

interface ReportPieceCardProps {
  piece: ReportPiece;
  badge: ReactNode;
  evidencePhotoIds?: string[];
}

export function ReportPieceCard({
  piece,
  badge,
  evidencePhotoIds = [],
}: ReportPieceCardProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { formatTime, joinDetails } = useFormatters();
  const { getDefectTitle } = useReportNames();
  const { measurementSpecs } = useCatalogIndex();
  const time = formatTime(piece.createdAt);
  const caption = joinDetails(piece.pieceCode, piece.inspectorName, time);
  const photos = [
    ...evidencePhotoIds.map((photoId) => ({ photoId, title: t('rejects.evidence'), caption })),
    ...piece.defects.flatMap((defect) =>
      defect.photoIds.map((photoId) => ({ photoId, title: getDefectTitle(defect), caption })),
    ),
  ];

  function describeMeasurement({ measurementSpecId, measuredValue }: ReportDefect): string | null {
    const unit = measurementSpecs.get(measurementSpecId ?? '')?.unit;
    if (!unit || measuredValue === null) return null;
    return t('piece.measured', {
      value: formatMeasurement(measuredValue, unit),
      unit: t(`common:units.${unit}`),
    });
  }

  return (
    <Card style={styles.card}>
      <View>
        <CodeHeading code={piece.pieceCode}>{badge}</CodeHeading>
        <AppText size="label" color={COLORS.textSecondary}>
          {joinDetails(
            piece.styleCode,
            piece.color,
            piece.size,
            t('piece.bundle', { code: piece.bundleCode }),
          )}
        </AppText>
      </View>
      <Divider />
      {piece.defects.map((defect, index) => (
        <View key={index} style={styles.row}>
          <AppText size="label" style={styles.rowText}>
            {joinDetails(getDefectTitle(defect), describeMeasurement(defect))}
          </AppText>
          <AppText size="label" weight="semibold" kind="figure">
            {t('piece.multiplier', { value: defect.count })}
          </AppText>
        </View>
      ))}
      {photos.length > 0 && <PhotoStrip photos={photos} size={THUMBNAIL_SIZE} />}
      <View style={styles.row}>
        <Icon name="person-circle-outline" size={18} color={COLORS.textSecondary} />
        <AppText size="caption" color={COLORS.textSecondary} style={styles.rowText}>
          {joinDetails(piece.inspectorName, piece.lineName, time)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  rowText: { flex: 1 },
});
