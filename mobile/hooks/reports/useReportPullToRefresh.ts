import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { REPORTS_QUERY_KEY } from './useReportQueries';

/** Returns the props of a refresh control. Live refetches do not show its spinner. */
export function useReportPullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void queryClient
      .invalidateQueries({ queryKey: [REPORTS_QUERY_KEY] })
      .then(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
