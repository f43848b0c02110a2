import { formatDeviation, type MeasurementPointSummary } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ToleranceGauge } from '@/components/measurement/ToleranceGauge';
import { AppText, Badge, type IconName } from '@/components/ui';
import { COLORS, SPACING, type Tone } from '@/constants/theme';
import { useReportNames } from '@/hooks/reports/useReportNames';
import { useFormatters } from '@/hooks/useFormatters';
import { getDriftStatus, type DriftStatus } from '@/services/reports/measurementDrift';

const STATUS_APPEARANCE: Record<
  DriftStatus,
  { tone: Tone; icon?: IconName; markerColor?: string }
> = {
  tooFewSamples: { tone: 'neutral' },
  onTarget: { tone: 'pass', icon: 'checkmark' },
  runningLarge: { tone: 'alter', icon: 'trending-up', markerColor: COLORS.accent },
  runningSmall: { tone: 'alter', icon: 'trending-down', markerColor: COLORS.accent },
  outside: { tone: 'reject', icon: 'alert-circle', markerColor: COLORS.reject },
};

export function MeasurementPointRow({
  summary,
}: {
  summary: MeasurementPointSummary;
}): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { formatPercent, joinDetails } = useFormatters();
  const { getPointName } = useReportNames();
  const status = getDriftStatus(summary);
  const { markerColor = COLORS.navy, ...appearance } = STATUS_APPEARANCE[status];

  return (
    <View accessible style={styles.row}>
      <View style={styles.header}>
        <View style={styles.names}>
          <AppText size="label" weight="semibold">
            {getPointName(summary.styleId, summary.point)}
          </AppText>
          <AppText size="caption" color={COLORS.textSecondary}>
            {joinDetails(
              summary.styleCode,
              t('measurements.sampleCount', { count: summary.sampleCount }),
            )}
          </AppText>
        </View>
        <AppText weight="bold" kind="figure">
          {formatDeviation(Number(summary.meanDeviation).toFixed(2), summary.unit)}
        </AppText>
        <AppText size="label" color={COLORS.textSecondary}>
          {t(`common:units.${summary.unit}`)}
        </AppText>
      </View>
      <ToleranceGauge
        band={summary}
        deviation={summary.meanDeviation}
        markerColor={markerColor}
        limitUnit={summary.unit}
      />
      <View style={styles.footer}>
        <Badge label={t(`measurements.status.${status}`)} {...appearance} />
        <AppText
          size="caption"
          color={summary.outOfToleranceCount > 0 ? COLORS.reject : COLORS.textSecondary}
        >
          {t('measurements.outOfTolerance', {
            percent: formatPercent(summary.outOfTolerancePercent),
          })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  names: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
