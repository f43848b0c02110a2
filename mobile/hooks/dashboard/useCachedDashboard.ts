import type { Dashboard } from '@topstitch/domain';
import { useEffect } from 'react';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { cacheDashboard } from '@/store/dashboard/dashboardSlice';

/** Live figures can change every second, which is too often to write to flash storage. */
const THROTTLED_WRITE_INTERVAL_MS = 10_000;

/** Persists `fetchedDashboard` and returns the figures that are persisted under `cacheKey`. */
export function useCachedDashboard(
  cacheKey: string,
  fetchedDashboard: Dashboard | undefined,
  isThrottled: boolean,
): Dashboard | undefined {
  const dispatch = useAppDispatch();
  const cachedDashboard = useAppSelector(
    (state) => state.dashboard.cacheEntries.find((entry) => entry.cacheKey === cacheKey)?.dashboard,
  );

  useEffect(() => {
    if (!fetchedDashboard || fetchedDashboard === cachedDashboard) return;
    const cacheAgeMs = cachedDashboard
      ? Date.parse(fetchedDashboard.generatedAt) - Date.parse(cachedDashboard.generatedAt)
      : Infinity;
    if (isThrottled && cacheAgeMs < THROTTLED_WRITE_INTERVAL_MS) return;
    dispatch(cacheDashboard({ cacheKey, dashboard: fetchedDashboard }));
  }, [cacheKey, cachedDashboard, dispatch, fetchedDashboard, isThrottled]);

  return cachedDashboard;
}
