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
  const cellStyle = isTablet ? styles.tabletCell : styles.cell;

  function renderFigure(label: string, count: number | undefined): ReactElement {
    const value = count === undefined ? '–' : formatCount(count);
    return (
      <View accessible role="group" aria-label={`${label} ${value}`} style={cellStyle}>
        <AppText
          kind="figure"
          size={isTablet ? 'display' : phoneSize}
          weight="bold"
          color={COLORS.textOnDark}
        >
          {value}
        </AppText>
        <AppText size="caption" color={COLORS.textOnDarkSecondary}>
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View style={[styles.pair, cellStyle]}>
        {renderFigure(t('figures.inspected'), inspectedCount)}
        {renderFigure(t('figures.passed'), counts?.passedCount)}
      </View>
      <View style={[styles.pair, cellStyle]}>
        {renderFigure(t('figures.defective'), counts?.defectiveCount)}
        {renderFigure(t('figures.rejected'), counts?.rejectedCount)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Large text wraps the figures two by two.
  pair: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flexGrow: 1 },
  tabletCell: { flex: 1 },
});
