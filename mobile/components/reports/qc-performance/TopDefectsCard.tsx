import type { DefectTypeShare, QcPerformance } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Divider, RankedBarList, SectionCard } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useReportNames } from '@/hooks/reports/useReportNames';
import { useFormatters } from '@/hooks/useFormatters';
import { CategorySplitBar } from './CategorySplitBar';

interface TopDefectsCardProps {
  report: QcPerformance;
  selectedId: string | undefined;
  /** Receives undefined when the selected type is tapped again. */
  onSelect: (defectType: DefectTypeShare | undefined) => void;
}

export function TopDefectsCard({
  report,
  selectedId,
  onSelect,
}: TopDefectsCardProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { formatCount, formatPercent } = useFormatters();
  const { getDefectTypeName } = useReportNames();
  const { totals, topDefectTypes, defectCategories } = report;
  const rows = topDefectTypes.map((defectType) => ({
    id: defectType.defectTypeId,
    label: getDefectTypeName(defectType.defectTypeId, defectType.name),
    value: defectType.count,
    figure: formatCount(defectType.count),
    secondaryFigure: formatPercent(defectType.sharePercent),
    caption: t('topDefects.cumulative', {
      percent: formatPercent(defectType.cumulativeSharePercent),
    }),
  }));

  function toggleDefectType(id: string): void {
    onSelect(
      id === selectedId
        ? undefined
        : topDefectTypes.find(({ defectTypeId }) => defectTypeId === id),
    );
  }

  return (
    <SectionCard
      title={t('topDefects.title')}
      detail={t('topDefects.total', { value: formatCount(totals.defectCount) })}
    >
      <AppText size="caption" color={COLORS.textSecondary}>
        {t('topDefects.hint')}
      </AppText>
      <RankedBarList rows={rows} selectedId={selectedId} onPress={toggleDefectType} />
      <Divider />
      <CategorySplitBar shares={defectCategories} />
    </SectionCard>
  );
}
