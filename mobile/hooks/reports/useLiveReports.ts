import { useQueryClient } from '@tanstack/react-query';
import { countRangeDays, type ReportFilters } from '@topstitch/domain';
import { useEffect } from 'react';
import { useLiveRefetch } from '@/hooks/dashboard/useLiveRefetch';
import { useSyncSummary } from '@/hooks/useSyncSummary';
import { REPORTS_QUERY_KEY } from './useReportQueries';

const MIN_REFETCH_INTERVAL_MS = 3_000;
/** A longer range costs the server more and changes less, so it is refetched less often. */
const REFETCH_INTERVAL_PER_DAY_MS = 300;

/** Keeps the report queries of the focused screen up to date. */
export function useLiveReports(filters: ReportFilters): void {
  const queryClient = useQueryClient();
  const { isOnline } = useSyncSummary();
  const rangeIntervalMs = countRangeDays(filters) * REFETCH_INTERVAL_PER_DAY_MS;
  useLiveRefetch({
    queryKeyPrefix: REPORTS_QUERY_KEY,
    lineId: filters.lineId,
    minIntervalMs: Math.max(MIN_REFETCH_INTERVAL_MS, rangeIntervalMs),
  });

  // The server can stop answering with no network event. The refetch then shows the offline state.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: [REPORTS_QUERY_KEY] }, { cancelRefetch: false });
  }, [isOnline, queryClient]);
}
