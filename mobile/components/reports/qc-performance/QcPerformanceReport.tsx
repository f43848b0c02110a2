import type { DefectTypeShare, ReportFilters } from '@topstitch/domain';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollContent } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useQcPerformance } from '@/hooks/reports/useReportQueries';
import { useReportNames } from '@/hooks/reports/useReportNames';
import { useLayout } from '@/hooks/useLayout';
import { UnreachableError } from '@/services/api/apiErrors';
import { ExportButton } from '../export/ExportButton';
import type { PagedReportListHandle } from '../PagedReportList';
import { RemovableFilterChip } from '../RemovableFilterChip';
import { ReportErrorState } from '../ReportErrorState';
import { ReportToolbar } from '../ReportToolbar';
import { NoInspectionsState } from './NoInspectionsState';
import { QcSections } from './QcSections';
import { QcSkeleton } from './QcSkeleton';
import { UnresolvedGroupList } from './UnresolvedGroupList';

interface QcPerformanceReportProps {
  filters: ReportFilters;
  filterChips: ReactNode;
  onLineSelect: (lineId: string) => void;
  onClearFilters: () => void;
}

export function QcPerformanceReport({
  filters,
  filterChips,
  onLineSelect,
  onClearFilters,
}: QcPerformanceReportProps): ReactElement {
  const { getDefectTypeName } = useReportNames();
  const { isTablet } = useLayout();
  const listRef = useRef<PagedReportListHandle>(null);
  const [defectType, setDefectType] = useState<DefectTypeShare>();
  const defectTypeId = defectType?.defectTypeId;
  const {
    data: report,
    error,
    isPlaceholderData,
    refetch,
  } = useQcPerformance(filters, defectTypeId);
  const isEmpty = report?.totals.inspectedCount === 0 && report.unresolvedTotals.pieceCount === 0;
  const toolbar = (
    <ReportToolbar
      action={!error && !isEmpty && <ExportButton report="qc-performance" filters={filters} />}
    >
      {filterChips}
    </ReportToolbar>
  );

  if (error) {
    return (
      <ScrollContent>
        {!(error instanceof UnreachableError) && toolbar}
        <ReportErrorState error={error} onRetry={() => void refetch()} />
      </ScrollContent>
    );
  }

  const noInspectionsState = report?.totals.inspectedCount === 0 && (
    <NoInspectionsState filters={filters} onClearFilters={onClearFilters} />
  );
  if (isEmpty) {
    return (
      <ScrollContent>
        {toolbar}
        {noInspectionsState}
      </ScrollContent>
    );
  }

  const clearDefectType = (): void => setDefectType(undefined);
  const defectTypeChip = defectType && (
    <RemovableFilterChip
      label={getDefectTypeName(defectType.defectTypeId, defectType.name)}
      onRemove={clearDefectType}
    />
  );

  function renderSummary(): ReactNode {
    if (!report) return <QcSkeleton />;
    if (noInspectionsState) return noInspectionsState;
    return (
      <QcSections
        report={report}
        filters={filters}
        defectTypeId={defectTypeId}
        defectTypeChip={defectTypeChip}
        onDefectTypeSelect={setDefectType}
        onLineSelect={(lineId) => {
          onLineSelect(lineId);
          listRef.current?.scrollToSummary();
        }}
        onUnresolvedPress={() => listRef.current?.scrollToHeading()}
      />
    );
  }

  return (
    <View
      aria-busy={isPlaceholderData}
      style={[styles.report, isPlaceholderData && styles.staleReport]}
    >
      {isTablet && <View style={styles.fixedToolbar}>{toolbar}</View>}
      <UnresolvedGroupList
        ref={listRef}
        filters={filters}
        defectTypeFilter={
          defectType && {
            id: defectType.defectTypeId,
            chip: defectTypeChip,
            onClear: clearDefectType,
          }
        }
        summary={
          <>
            {!isTablet && toolbar}
            {renderSummary()}
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  report: { flex: 1 },
  fixedToolbar: {
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  staleReport: { opacity: 0.6 },
});
