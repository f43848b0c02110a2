import type { QcPerformance } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useFormatters } from '@/hooks/useFormatters';
import { FigureChange } from './FigureChange';
import { HeadlineTile } from './HeadlineTile';

interface HeadlineTilesProps {
  report: QcPerformance;
  onRejectsPress: () => void;
  onUnresolvedPress: () => void;
}

/** Changes in counts are neutral: they follow output, and the current period may be unfinished. */
export function HeadlineTiles({
  report,
  onRejectsPress,
  onUnresolvedPress,
}: HeadlineTilesProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { formatCount, formatPercent } = useFormatters();
  const { gap } = useContentStyle();
  const { totals, previousTotals, unresolvedTotals } = report;
  const { pieceCount, previousPieceCount } = unresolvedTotals;

  const renderCountChange = (value: number, previousValue: number): ReactElement => (
    <FigureChange
      value={value}
      previousValue={previousTotals.inspectedCount > 0 ? previousValue : null}
    />
  );

  return (
    <View style={[styles.grid, { gap }]}>
      <HeadlineTile
        label={t('common:figures.inspected')}
        figure={formatCount(totals.inspectedCount)}
        change={renderCountChange(totals.inspectedCount, previousTotals.inspectedCount)}
      />
      <HeadlineTile
        label={t('headline.rightFirstTime')}
        labelColor={COLORS.pass}
        figure={formatPercent(totals.rightFirstTimePercent)}
        change={
          <FigureChange
            isPercent
            goal="increase"
            value={totals.rightFirstTimePercent}
            previousValue={previousTotals.rightFirstTimePercent}
          />
        }
      />
      <HeadlineTile
        label={t('headline.rejects')}
        labelColor={COLORS.reject}
        figure={formatCount(totals.rejectedCount)}
        change={renderCountChange(totals.rejectedCount, previousTotals.rejectedCount)}
        caption={
          totals.rejectedAfterRepairCount > 0 &&
          t('headline.afterRepair', { value: formatCount(totals.rejectedAfterRepairCount) })
        }
        onPress={onRejectsPress}
      />
      <HeadlineTile
        label={t('headline.unresolved')}
        labelColor={COLORS.alterText}
        figure={formatCount(pieceCount)}
        change={renderCountChange(pieceCount, previousPieceCount)}
        caption={
          previousPieceCount > 0 &&
          t('headline.carriedOver', { value: formatCount(previousPieceCount) })
        }
        onPress={onUnresolvedPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
