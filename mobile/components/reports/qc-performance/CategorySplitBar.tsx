import type { DefectCategory, DefectCategoryShare } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

const CATEGORY_COLORS: Record<DefectCategory, string> = {
  workmanship: COLORS.navy,
  fabric: COLORS.accent,
  measurement: COLORS.switchTrack,
};

export function CategorySplitBar({ shares }: { shares: DefectCategoryShare[] }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bar}>
        {shares.map(({ category, count }) => (
          <View
            key={category}
            style={{ flex: count, backgroundColor: CATEGORY_COLORS[category] }}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {shares.map(({ category, sharePercent }) => (
          <View key={category} accessible>
            <View style={styles.legendFigure}>
              <View style={[styles.swatch, { backgroundColor: CATEGORY_COLORS[category] }]} />
              <AppText size="label" weight="bold" kind="figure">
                {formatPercent(sharePercent)}
              </AppText>
            </View>
            <AppText size="caption" color={COLORS.textSecondary}>
              {t(`categories.${category}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingTop: SPACING.sm },
  bar: { height: 12, flexDirection: 'row', gap: 2, borderRadius: RADIUS.pill, overflow: 'hidden' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  legendFigure: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
