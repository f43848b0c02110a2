import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OptionChip } from '@/components/dashboard/OptionChip';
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

const REPORT_TABS = ['qcPerformance', 'productionSummary'] as const;
type ReportTab = (typeof REPORT_TABS)[number];

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { isWide, isLandscapePhone } = useLayout();
  const { padding } = useContentStyle();
  const [reportTab, setReportTab] = useState<ReportTab>('qcPerformance');
  const [selection, setSelection] = useState<ReportSelection>({ period: 'today' });
  const [sheetName, setSheetName] = useState<FilterSheetName | null>(null);
  const { period, ...optionalFilters } = selection;
  const filters = { ...resolvePeriod(period, useCurrentProductionDate()), ...optionalFilters };
  const subtitle = useFilterSummary(filters);
  const title = t('common:tabs.Reports');
  const reportOptions = REPORT_TABS.map((value) => ({ value, label: t(value) }));
  const reportProps = {
    filters,
    filterChips: (
      <>
        {isLandscapePhone && (
          <OptionChip
            title={title}
            options={reportOptions}
            value={reportTab}
            onSelect={setReportTab}
          />
        )}
        <FilterChips filters={filters} onOpenSheet={setSheetName} />
      </>
    ),
    onClearFilters: (): void => setSelection({ period }),
  };
  useLiveReports(filters);

  return (
    <Screen isTab title={title} subtitle={subtitle}>
      {!isLandscapePhone && (
        <View style={[styles.controlBar, { paddingTop: padding, paddingHorizontal: padding }]}>
          <SegmentedControl
            options={reportOptions}
            value={reportTab}
            onChange={setReportTab}
            style={isWide && styles.wideControl}
          />
        </View>
      )}
      {reportTab === 'qcPerformance' ? (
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
