import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { MeasurementPointRow } from '@/components/reports/qc-performance/MeasurementPointRow';
import { ReportErrorState } from '@/components/reports/ReportErrorState';
import { Card, EmptyState, Screen, SkeletonList } from '@/components/ui';
import { useFilterSummary } from '@/hooks/reports/useFilterSummary';
import { useLiveReports } from '@/hooks/reports/useLiveReports';
import { useReportPullToRefresh } from '@/hooks/reports/useReportPullToRefresh';
import { useQcPerformance } from '@/hooks/reports/useReportQueries';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useLayout } from '@/hooks/useLayout';
import { getPointKey, sortPointsBySeverity } from '@/services/reports/measurementDrift';
import type { ReportParamList } from './reportScreens';

export function MeasurementPointsScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const { isTablet } = useLayout();
  const contentStyle = useContentStyle();
  const refreshProps = useReportPullToRefresh();
  const { filters } = useRoute<RouteProp<ReportParamList, 'MeasurementPoints'>>().params;
  const { data, error, refetch } = useQcPerformance(filters);
  const subtitle = useFilterSummary(filters);
  const columnCount = isTablet ? 2 : 1;
  useLiveReports(filters);

  function renderEmptyState(): ReactElement {
    if (error) return <ReportErrorState error={error} onRetry={() => void refetch()} />;
    return data ? (
      <EmptyState icon="resize-outline" title={t('measurements.empty')} />
    ) : (
      <SkeletonList />
    );
  }

  return (
    <Screen title={t('measurements.title')} subtitle={subtitle}>
      <FlatList
        key={columnCount}
        numColumns={columnCount}
        data={data && !error ? sortPointsBySeverity(data.measurementPoints) : []}
        keyExtractor={getPointKey}
        renderItem={({ item }) => (
          <Card style={isTablet && styles.columnCard}>
            <MeasurementPointRow summary={item} />
          </Card>
        )}
        contentContainerStyle={contentStyle}
        columnWrapperStyle={isTablet ? { gap: contentStyle.gap } : undefined}
        ListEmptyComponent={renderEmptyState()}
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columnCard: { flex: 1, maxWidth: '50%' },
});
