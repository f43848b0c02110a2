import { useState } from 'react';

export interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns the props of a refresh control, whose spinner shows only for a pull. */
export function usePullToRefresh(refreshData: () => Promise<unknown>): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);

  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refreshData().finally(() => setRefreshing(false));
    },
  };
}
