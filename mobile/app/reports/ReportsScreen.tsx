import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterChips } from '@/components/reports/filters/FilterChips';
import { FilterSheet, type FilterSheetName } from '@/components/reports/filters/FilterSheet';
import { ProductionSummaryReport } from '@/components/reports/production-summary/ProductionSummaryReport';
import { QcPerformanceReport } from '@/components/reports/qc-performance/QcPerformanceReport';
import { Screen, SegmentedControl } from '@/components/ui';
import { COLORS, MAX_COLUMN_WIDTH, SPACING } from '@/constants/theme';
import { useCurrentProductionDate } from '@/hooks/reports/useCurrentProductionDate';
import { useFilterSummary } from '@/hooks/reports/useFilterSummary';
import { useLiveReports } from '@/hooks/reports/useLiveReports';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useLayout } from '@/hooks/useLayout';
import { resolvePeriod, type ReportSelection } from '@/services/reports/reportSelection';

const REPORT_NAMES = ['qcPerformance', 'productionSummary'] as const;
type ReportName = (typeof REPORT_NAMES)[number];

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { isWide } = useLayout();
  const { padding } = useContentStyle();
  const [reportName, setReportName] = useState<ReportName>('qcPerformance');
  const [selection, setSelection] = useState<ReportSelection>({ period: 'today' });
  const [sheetName, setSheetName] = useState<FilterSheetName | null>(null);
  const { period, ...optionalFilters } = selection;
  const filters = { ...resolvePeriod(period, useCurrentProductionDate()), ...optionalFilters };
  const subtitle = useFilterSummary(filters);
  const reportProps = {
    filters,
    filterChips: <FilterChips filters={filters} onOpenSheet={setSheetName} />,
    onClearFilters: (): void => setSelection({ period }),
  };
  useLiveReports(filters);

  return (
    <Screen isTab title={t('common:tabs.Reports')} subtitle={subtitle}>
      <View style={[styles.controlBar, { paddingTop: padding, paddingHorizontal: padding }]}>
        <SegmentedControl
          options={REPORT_NAMES.map((value) => ({ value, label: t(value) }))}
          value={reportName}
          onChange={setReportName}
          style={isWide && styles.wideControl}
        />
      </View>
      {reportName === 'qcPerformance' ? (
        <QcPerformanceReport
          {...reportProps}
          onLineSelect={(lineId) => setSelection({ ...selection, lineId })}
        />
      ) : (
        <ProductionSummaryReport {...reportProps} />
      )}
      {sheetName && (
        <FilterSheet
          sheetName={sheetName}
          selection={selection}
          onChange={setSelection}
          onSheetChange={setSheetName}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Overlaps the report's top padding, so that scrolled cards never touch the control.
  controlBar: {
    zIndex: 1,
    marginBottom: -SPACING.sm,
    paddingBottom: SPACING.sm,
    backgroundColor: COLORS.background,
  },
  wideControl: { maxWidth: MAX_COLUMN_WIDTH },
});
