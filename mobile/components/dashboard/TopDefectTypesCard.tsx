import { calculatePercent, type Dashboard } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, RankedBarList, SectionCard } from '@/components/ui';
import { useDefectNames } from '@/hooks/useDefectNames';
import { useFormatters } from '@/hooks/useFormatters';

export function TopDefectTypesCard({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { getTypeName } = useDefectNames();
  const { formatCount, formatPercent } = useFormatters();
  const { topDefectTypes, totals } = dashboard;
  const rows = topDefectTypes.map(({ defectTypeId, defectCount }) => ({
    id: defectTypeId,
    label: getTypeName({ defectTypeId }),
    value: defectCount,
    figure: formatCount(defectCount),
    secondaryFigure: formatPercent(calculatePercent(defectCount, totals.defectCount)),
  }));

  if (rows.length === 0) {
    return (
      <SectionCard isStretched title={t('topDefects.title')}>
        <EmptyState isCompact icon="checkmark-done-outline" title={t('topDefects.none')} />
      </SectionCard>
    );
  }

  return (
    <SectionCard
      isStretched
      title={t('topDefects.title')}
      detail={t('common:defectCount', { count: totals.defectCount })}
    >
      <RankedBarList rows={rows} />
    </SectionCard>
  );
}
