import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ProductionSummary, ProductionSummaryQuery } from '@topstitch/domain';
import { useServices } from '@/hooks/useServices';
import { REPORTS_QUERY_KEY } from '../useReportQueries';

export function useProductionSummary(
  query: ProductionSummaryQuery,
): UseQueryResult<ProductionSummary> {
  const { dashboardApi } = useServices();
  return useQuery({
    queryKey: [REPORTS_QUERY_KEY, 'productionSummary', query],
    queryFn: ({ signal }) => dashboardApi.getProductionSummary(query, signal),
    subscribed: useIsFocused(),
  });
}
