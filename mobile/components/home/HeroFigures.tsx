import type { Totals } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';

interface HeroFiguresProps {
  counts: Pick<Totals, 'passedCount' | 'defectiveCount' | 'rejectedCount'> | undefined;
}

export function HeroFigures({ counts }: HeroFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { isTablet, isNarrow } = useLayout();
  const inspectedCount =
    counts && counts.passedCount + counts.defectiveCount + counts.rejectedCount;
  // Long figures shrink, so that the four stay in one row.
  const phoneSize = (inspectedCount ?? 0) < (isNarrow ? 1000 : 10_000) ? 'heading' : 'title';
  const figures = [
    ['inspected', inspectedCount],
    ['passed', counts?.passedCount],
    ['defective', counts?.defectiveCount],
    ['rejected', counts?.rejectedCount],
  ] as const;

  return (
    <View style={styles.row}>
      {figures.map(([figure, count]) => {
        const value = count === undefined ? '–' : formatCount(count);
        return (
          <View
            key={figure}
            accessible
            role="group"
            aria-label={`${t(`figures.${figure}`)} ${value}`}
            style={isTablet && styles.tabletFigure}
          >
            <AppText
              kind="figure"
              size={isTablet ? 'display' : phoneSize}
              weight="bold"
              color={COLORS.textOnDark}
            >
              {value}
            </AppText>
            <AppText size="caption" color={COLORS.textOnDarkSecondary}>
              {t(`figures.${figure}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginTop: SPACING.lg,
  },
  tabletFigure: { flex: 1 },
});
