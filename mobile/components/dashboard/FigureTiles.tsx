import { useNavigation } from '@react-navigation/native';
import type { Dashboard, ReportFilters } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTile, Grid } from '@/components/ui';
import { OUTCOME_APPEARANCES } from '@/constants/outcomes';
import { useRejectDetail } from '@/hooks/reports/useRejectDetail';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import type { DashboardFilters } from '@/store/dashboard/dashboardSlice';

const DHU_APPEARANCE = { icon: 'pulse', tone: 'neutral' } as const;

interface FigureTilesProps {
  dashboard: Dashboard;
  filters: DashboardFilters;
}

export function FigureTiles({ dashboard, filters }: FigureTilesProps): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const navigation = useNavigation();
  const { formatCount, formatPercent } = useFormatters();
  const { isPortraitTablet } = useLayout();
  const { date, totals, openRepairCount } = dashboard;
  const rejectDetail = useRejectDetail(totals);
  const reportFilters: ReportFilters = {
    startDate: date,
    endDate: date,
    lineId: filters.lineId ?? undefined,
    shiftId: filters.shiftId ?? undefined,
    type: filters.type,
  };

  return (
    <Grid columnCount={isPortraitTablet ? 4 : 2}>
      <FigureTile
        appearance={OUTCOME_APPEARANCES.passed}
        label={t('common:figures.passed')}
        value={formatCount(totals.passedCount)}
        detail={
          totals.inspectedCount > 0
            ? t('tiles.firstTime', { percent: formatPercent(totals.rightFirstTimePercent) })
            : t('tiles.noPieces')
        }
      />
      <FigureTile
        appearance={DHU_APPEARANCE}
        label={t('common:figures.dhu')}
        value={formatPercent(totals.dhuPercent)}
        detail={t('common:defectCount', { count: totals.defectCount })}
      />
      <FigureTile
        appearance={OUTCOME_APPEARANCES.altered}
        label={t('common:figures.defective')}
        value={formatCount(totals.defectiveCount)}
        detail={t('tiles.inRepair', { value: formatCount(openRepairCount) })}
        onPress={() => navigation.navigate('UnresolvedDefects', { filters: reportFilters })}
      />
      <FigureTile
        appearance={OUTCOME_APPEARANCES.rejected}
        label={t('common:figures.rejected')}
        value={formatCount(totals.rejectedCount)}
        detail={rejectDetail}
        onPress={() => navigation.navigate('Rejects', { filters: reportFilters })}
      />
    </Grid>
  );
}
