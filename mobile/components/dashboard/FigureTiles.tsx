import type { Dashboard } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTile, Grid } from '@/components/ui';
import { OUTCOME_APPEARANCES } from '@/constants/outcomes';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';

const DHU_APPEARANCE = { icon: 'pulse', tone: 'neutral' } as const;

export function FigureTiles({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { formatCount, formatPercent } = useFormatters();
  const { isTablet, isWide } = useLayout();
  const { totals, openRepairCount } = dashboard;

  return (
    <Grid columnCount={isTablet && !isWide ? 4 : 2}>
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
      />
      <FigureTile
        appearance={OUTCOME_APPEARANCES.rejected}
        label={t('common:figures.rejected')}
        value={formatCount(totals.rejectedCount)}
        detail={
          totals.rejectedAfterRepairCount > 0
            ? t('tiles.afterRepair', { value: formatCount(totals.rejectedAfterRepairCount) })
            : t('tiles.noneAfterRepair')
        }
      />
    </Grid>
  );
}
