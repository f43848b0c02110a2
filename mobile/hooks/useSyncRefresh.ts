import { useState } from 'react';
import { syncNow } from '@/store/sync/syncThunks';
import { useAppDispatch } from './useAppDispatch';

/** Returns the pull-to-refresh props of a list of synced data. */
export function useSyncRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);

  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void dispatch(syncNow()).finally(() => setRefreshing(false));
    },
  };
}
