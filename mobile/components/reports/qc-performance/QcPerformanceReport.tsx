import { useNavigation } from '@react-navigation/native';
import type { DefectTypeShare, GroupSort, ReportFilters } from '@topstitch/domain';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollContent } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useQcPerformance, useUnresolvedGroups } from '@/hooks/reports/useReportQueries';
import { useReportNames } from '@/hooks/reports/useReportNames';
import { useLayout } from '@/hooks/useLayout';
import { UnreachableError } from '@/services/api/apiErrors';
import { PagedReportList, type PagedReportListHandle } from '../PagedReportList';
import { RemovableFilterChip } from '../RemovableFilterChip';
import { ReportErrorState } from '../ReportErrorState';
import { NoGroupsState } from './NoGroupsState';
import { NoInspectionsState } from './NoInspectionsState';
import { QcSections } from './QcSections';
import { QcSkeleton } from './QcSkeleton';
import { QcToolbar } from './QcToolbar';
import { UnresolvedGroupCard } from './UnresolvedGroupCard';
import { UnresolvedGroupsHeading } from './UnresolvedGroupsHeading';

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
  const navigation = useNavigation();
  const { getDefectTypeName } = useReportNames();
  const { isTablet } = useLayout();
  const listRef = useRef<PagedReportListHandle>(null);
  const [defectType, setDefectType] = useState<DefectTypeShare>();
  const [sort, setSort] = useState<GroupSort>('age');
  const defectTypeId = defectType?.defectTypeId;
  const reportResult = useQcPerformance(filters, defectTypeId);
  const groupsResult = useUnresolvedGroups({ ...filters, defectTypeId, sort });
  const error =
    reportResult.error ?? (groupsResult.isFetchNextPageError ? null : groupsResult.error);
  const toolbar = <QcToolbar filters={filters} filterChips={filterChips} />;

  if (error) {
    return (
      <ScrollContent>
        {!(error instanceof UnreachableError) && toolbar}
        <ReportErrorState
          error={error}
          onRetry={() => void Promise.all([reportResult.refetch(), groupsResult.refetch()])}
        />
      </ScrollContent>
    );
  }

  const report = reportResult.data;
  const noInspectionsState = report?.totals.inspectedCount === 0 && (
    <NoInspectionsState filters={filters} onClearFilters={onClearFilters} />
  );
  if (noInspectionsState && report.unresolvedTotals.pieceCount === 0) {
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
      aria-busy={reportResult.isPlaceholderData}
      style={[styles.report, reportResult.isPlaceholderData && styles.staleReport]}
    >
      {isTablet && <View style={styles.fixedToolbar}>{toolbar}</View>}
      <PagedReportList
        ref={listRef}
        result={groupsResult}
        getItems={(page) => page.unresolvedGroups}
        getKey={(group) => group.id}
        renderItem={(group) => (
          <UnresolvedGroupCard
            group={group}
            onPress={() => navigation.navigate('UnresolvedGroup', { filters, group })}
          />
        )}
        summary={
          <>
            {!isTablet && toolbar}
            {renderSummary()}
          </>
        }
        heading={
          <UnresolvedGroupsHeading
            firstPage={groupsResult.data?.pages[0]}
            sort={sort}
            onSortChange={setSort}
            defectTypeChip={defectTypeChip}
          />
        }
        emptyState={<NoGroupsState onClearDefectType={defectType && clearDefectType} />}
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
