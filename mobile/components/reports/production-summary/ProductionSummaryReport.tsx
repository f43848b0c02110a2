import { MAX_SUMMARY_ROWS, type ReportFilters, type SummaryDimension } from '@topstitch/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui';
import { MAX_COLUMN_WIDTH } from '@/constants/theme';
import { useProductionSummary } from '@/hooks/reports/production-summary/useProductionSummary';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { ServerError } from '@/services/api/apiErrors';
import { ExportButton } from '../export/ExportButton';
import { NoInspectionsState } from '../qc-performance/NoInspectionsState';
import { ReportErrorState } from '../ReportErrorState';
import { ReportToolbar } from '../ReportToolbar';
import { GroupByChip } from './GroupByChip';
import { SummarySkeleton } from './SummarySkeleton';
import { SummaryTable } from './SummaryTable';

interface ProductionSummaryReportProps {
  filters: ReportFilters;
  filterChips: ReactNode;
  onClearFilters: () => void;
}

export function ProductionSummaryReport({
  filters,
  filterChips,
  onClearFilters,
}: ProductionSummaryReportProps): ReactElement {
  const { t } = useTranslation('summary');
  const { formatCount } = useFormatters();
  const { isShort } = useLayout();
  const contentStyle = useContentStyle();
  const [groupBy, setGroupBy] = useState<SummaryDimension[]>(['line']);
  const { data: summary, error, refetch } = useProductionSummary({ ...filters, groupBy });
  const hasNoTable = error !== null || summary?.rows.length === 0;
  const exportButton = (
    <ExportButton
      report="production-summary"
      filters={filters}
      groupBy={groupBy}
      hasLabel={!isShort}
    />
  );

  function renderEmptyState(): ReactElement {
    if (!error) return <NoInspectionsState filters={filters} onClearFilters={onClearFilters} />;
    // The filters are valid by construction, so only the row limit makes the request invalid.
    if (error instanceof ServerError && error.code === 'invalid_request') {
      const message = t('tooManyRows.message', { max: formatCount(MAX_SUMMARY_ROWS) });
      return <EmptyState icon="grid-outline" title={t('tooManyRows.title')} message={message} />;
    }
    return <ReportErrorState error={error} onRetry={() => void refetch()} />;
  }

  function renderContent(): ReactElement {
    if (hasNoTable) {
      return (
        <ScrollView contentContainerStyle={styles.emptyState}>{renderEmptyState()}</ScrollView>
      );
    }
    if (!summary) return <SummarySkeleton />;
    return (
      <>
        <SummaryTable key={groupBy.join()} summary={summary} groupBy={groupBy} />
        {!isShort && <View style={styles.exportButton}>{exportButton}</View>}
      </>
    );
  }

  return (
    <View style={[contentStyle, styles.report]}>
      <ReportToolbar action={isShort && !hasNoTable && exportButton}>
        {filterChips}
        <GroupByChip groupBy={groupBy} onChange={setGroupBy} />
      </ReportToolbar>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  report: { flex: 1 },
  exportButton: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  emptyState: { flexGrow: 1 },
});
