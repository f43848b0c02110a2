import { useQueryClient } from '@tanstack/react-query';
import { usePullToRefresh, type RefreshProps } from '@/hooks/usePullToRefresh';
import { REPORTS_QUERY_KEY } from './useReportQueries';

export function useReportPullToRefresh(): RefreshProps {
  const queryClient = useQueryClient();
  return usePullToRefresh(() => queryClient.invalidateQueries({ queryKey: [REPORTS_QUERY_KEY] }));
}
