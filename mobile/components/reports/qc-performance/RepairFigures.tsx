import type { QcPerformance } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

export function RepairFigures({ report }: { report: QcPerformance }): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { formatCount, formatDuration } = useFormatters();
  const { totals, medianRepairSeconds } = report;
  const figures = [
    { label: t('rejects.atInspection'), text: formatCount(totals.rejectedCount) },
    { label: t('rejects.afterRepair'), text: formatCount(totals.rejectedAfterRepairCount) },
    { label: t('common:outcomes.repaired'), text: formatCount(totals.repairedCount) },
    {
      label: t('rejects.medianRepairTime'),
      text: medianRepairSeconds === null ? '–' : formatDuration(medianRepairSeconds * 1000),
    },
  ];

  return (
    <View style={styles.grid}>
      {figures.map(({ label, text }) => (
        <View key={label} accessible style={styles.cell}>
          <AppText size="title" weight="bold">
            {text}
          </AppText>
          <AppText size="caption" color={COLORS.textSecondary}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.xs },
  cell: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.input,
  },
});
