import { useNavigation } from '@react-navigation/native';
import {
  countRangeDays,
  type DefectTypeShare,
  type QcPerformance,
  type RejectReason,
  type ReportFilters,
} from '@topstitch/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useCurrentProductionDate } from '@/hooks/reports/useCurrentProductionDate';
import { DefectHeatMapCard } from './DefectHeatMapCard';
import { DhuHeroCard } from './DhuHeroCard';
import { HeadlineTiles } from './HeadlineTiles';
import { LineDhuCard } from './LineDhuCard';
import { MeasurementsCard } from './MeasurementsCard';
import { RejectsCard } from './RejectsCard';
import { TopDefectsCard } from './TopDefectsCard';

interface QcSectionsProps {
  report: QcPerformance;
  filters: ReportFilters;
  defectTypeId: string | undefined;
  defectTypeChip: ReactNode;
  onDefectTypeSelect: (defectType: DefectTypeShare | undefined) => void;
  onLineSelect: (lineId: string) => void;
  onUnresolvedPress: () => void;
}

/** Every section of the report but the unresolved groups. */
export function QcSections({
  report,
  filters,
  defectTypeId,
  defectTypeChip,
  onDefectTypeSelect,
  onLineSelect,
  onUnresolvedPress,
}: QcSectionsProps): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const currentDate = useCurrentProductionDate();
  const openRejects = (reason?: RejectReason): void =>
    navigation.navigate('Rejects', { filters, reason });

  return (
    <>
      <DhuHeroCard
        report={report}
        dayCount={countRangeDays(filters)}
        hasDefectTypeFilter={defectTypeId !== undefined}
      />
      <HeadlineTiles
        report={report}
        isPeriodFinished={filters.endDate < currentDate}
        onRejectsPress={() => openRejects()}
        onUnresolvedPress={onUnresolvedPress}
      />
      {report.topDefectTypes.length > 0 && (
        <>
          <DefectHeatMapCard counts={report.markerDefectCounts} defectTypeChip={defectTypeChip} />
          <TopDefectsCard report={report} selectedId={defectTypeId} onSelect={onDefectTypeSelect} />
        </>
      )}
      {report.lines.length > 1 && <LineDhuCard lines={report.lines} onLinePress={onLineSelect} />}
      <RejectsCard report={report} onSelect={openRejects}>
        <Button isCompact variant="outline" label={t('rejects.viewPieces')} onPress={openRejects} />
      </RejectsCard>
      <MeasurementsCard
        points={report.measurementPoints}
        onViewAll={() => navigation.navigate('MeasurementPoints', { filters })}
      />
    </>
  );
}
