import type { QcPerformance } from '@topstitch/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTile, Grid } from '@/components/ui';
import { OUTCOME_APPEARANCES } from '@/constants/outcomes';
import { useRejectDetail } from '@/hooks/reports/useRejectDetail';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { FigureChange } from './FigureChange';

const INSPECTED_APPEARANCE = { icon: 'shirt', tone: 'neutral' } as const;

interface HeadlineTilesProps {
  report: QcPerformance;
  /** The counts of an unfinished period are not compared with those of a whole one. */
  isPeriodFinished: boolean;
  onRejectsPress: () => void;
  onUnresolvedPress: () => void;
}

/** Changes in counts are neutral, because they follow output. */
export function HeadlineTiles({
  report,
  isPeriodFinished,
  onRejectsPress,
  onUnresolvedPress,
}: HeadlineTilesProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { formatCount, formatPercent } = useFormatters();
  const { isNarrow } = useLayout();
  const { totals, previousTotals, unresolvedTotals } = report;
  const rejectDetail = useRejectDetail(totals);
  const { pieceCount, previousPieceCount } = unresolvedTotals;

  const areCountsComparable = isPeriodFinished && previousTotals.inspectedCount > 0;
  const renderCountChange = (value: number, previousValue: number): ReactNode =>
    areCountsComparable && <FigureChange value={value} previousValue={previousValue} />;

  return (
    <Grid columnCount={2}>
      <FigureTile
        label={t('common:figures.inspected')}
        appearance={INSPECTED_APPEARANCE}
        value={formatCount(totals.inspectedCount)}
        change={renderCountChange(totals.inspectedCount, previousTotals.inspectedCount)}
        detail={t('common:defectCount', { count: totals.defectCount })}
      />
      <FigureTile
        label={t('headline.rightFirstTime')}
        appearance={OUTCOME_APPEARANCES.passed}
        value={formatPercent(totals.rightFirstTimePercent)}
        detail={!isNarrow && t('headline.passed', { value: formatCount(totals.passedCount) })}
        change={
          <FigureChange
            isPercent
            improvementDirection="increase"
            value={totals.rightFirstTimePercent}
            previousValue={previousTotals.rightFirstTimePercent}
          />
        }
      />
      <FigureTile
        label={t('headline.rejects')}
        appearance={OUTCOME_APPEARANCES.rejected}
        value={formatCount(totals.rejectedCount)}
        change={renderCountChange(totals.rejectedCount, previousTotals.rejectedCount)}
        detail={rejectDetail}
        onPress={onRejectsPress}
      />
      <FigureTile
        label={t('headline.unresolved')}
        appearance={OUTCOME_APPEARANCES.altered}
        value={formatCount(pieceCount)}
        detail={
          previousPieceCount > 0
            ? t('headline.carriedOver', { value: formatCount(previousPieceCount) })
            : t('group.pieces')
        }
        onPress={onUnresolvedPress}
      />
    </Grid>
  );
}
