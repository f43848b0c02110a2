import type { Dashboard } from '@topstitch/domain';
import type { ReactElement, ReactNode } from 'react';
import { useLayout } from '@/hooks/useLayout';
import type { DashboardFilters } from '@/store/dashboard/dashboardSlice';
import { EmptyShiftState } from './EmptyShiftState';
import { FailedRecordsNotice } from './FailedRecordsNotice';
import { FigureTiles } from './FigureTiles';
import { HourlyCard } from './HourlyCard';
import { LineRankingCard } from './LineRankingCard';
import { ProgressCard } from './ProgressCard';
import { RepeatingDefectNotices } from './RepeatingDefectNotices';
import { SectionPair } from './SectionPair';
import { SilentDeviceNotices } from './SilentDeviceNotices';
import { TopDefectTypesCard } from './TopDefectTypesCard';

interface DashboardSectionsProps {
  dashboard: Dashboard;
  filters: DashboardFilters;
  /** Absent for a user who cannot set targets. */
  targetControl: ReactNode;
  onLinePress: (lineId: string) => void;
}

export function DashboardSections({
  dashboard,
  filters,
  targetControl,
  onLinePress,
}: DashboardSectionsProps): ReactElement {
  const hasInspections = dashboard.totals.inspectedCount > 0;
  const areNoticesBesideChart = useLayout().isWide && hasInspections;
  const notices = (
    <>
      <RepeatingDefectNotices repeatingDefects={dashboard.repeatingDefects} />
      <SilentDeviceNotices silentDevices={dashboard.silentDevices} />
      <FailedRecordsNotice lineId={filters.lineId} />
    </>
  );

  return (
    <>
      <SectionPair>
        <ProgressCard dashboard={dashboard} targetControl={targetControl} />
        <FigureTiles dashboard={dashboard} filters={filters} />
      </SectionPair>
      {!areNoticesBesideChart && notices}
      {hasInspections ? (
        <SectionPair>
          <HourlyCard dashboard={dashboard} />
          <>
            {areNoticesBesideChart && notices}
            <TopDefectTypesCard dashboard={dashboard} />
          </>
        </SectionPair>
      ) : (
        <EmptyShiftState shiftStatus={dashboard.shiftStatus} />
      )}
      {hasInspections && dashboard.lineTotals.length > 1 && (
        <LineRankingCard dashboard={dashboard} onLinePress={onLinePress} />
      )}
    </>
  );
}
