import { syncNow } from '@/store/sync/syncThunks';
import { useAppDispatch } from './useAppDispatch';
import { usePullToRefresh, type RefreshProps } from './usePullToRefresh';

/** Returns the pull-to-refresh props of a list of synced data. */
export function useSyncRefresh(): RefreshProps {
  const dispatch = useAppDispatch();
  return usePullToRefresh(() => dispatch(syncNow()));
}
