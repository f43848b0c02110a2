import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Dashboard } from '@topstitch/domain';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useIsRealtimeConnected } from '@/hooks/useIsRealtimeConnected';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useUser';
import { DASHBOARD_REFETCH_INTERVAL_MS } from '@/services/dashboard/createRefetchScheduler';
import { createDashboardCacheKey, type DashboardFilters } from '@/store/dashboard/dashboardSlice';
import { useCachedDashboard } from './useCachedDashboard';
import { useLiveRefetch } from './useLiveRefetch';

const QUERY_KEY_PREFIX = 'dashboard';
/** The pace and the notices change with time, which no event announces. */
const POLL_INTERVAL_MS = 60_000;
const MAX_LIVE_AGE_MS = 2 * POLL_INTERVAL_MS;

export interface DashboardResult {
  /** The latest figures from the server or, failing that, from the device's cache. */
  dashboard: Dashboard | undefined;
  isLive: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function useDashboard({ lineId, shiftId, type }: DashboardFilters): DashboardResult {
  const { dashboardApi } = useServices();
  const isFocused = useIsFocused();
  const isRealtimeConnected = useIsRealtimeConnected();
  const currentTimeMs = useCurrentTimeMs();
  const query = { lineId: lineId ?? undefined, shiftId: shiftId ?? undefined, type };
  const cacheKey = createDashboardCacheKey(useUser().id, query);

  const { data, error, refetch } = useQuery({
    queryKey: [QUERY_KEY_PREFIX, cacheKey],
    queryFn: ({ signal }) => dashboardApi.getDashboard(query, signal),
    refetchInterval: POLL_INTERVAL_MS,
    enabled: isFocused,
  });
  useLiveRefetch({
    queryKeyPrefix: QUERY_KEY_PREFIX,
    lineId: query.lineId,
    minIntervalMs: DASHBOARD_REFETCH_INTERVAL_MS,
  });

  const isRecent =
    data !== undefined && currentTimeMs - Date.parse(data.generatedAt) < MAX_LIVE_AGE_MS;
  const isLive = isRealtimeConnected && isRecent && !error;
  const cachedDashboard = useCachedDashboard(cacheKey, data, isLive && isFocused);
  return { dashboard: data ?? cachedDashboard, isLive, error, refetch };
}
