import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/hooks/useServices';
import { createRefetchScheduler } from '@/services/dashboard/createRefetchScheduler';

interface LiveRefetchOptions {
  /** The first element of the keys of the queries to refetch. */
  queryKeyPrefix: string;
  /** When set, changes on other lines are ignored. */
  lineId?: string;
  minIntervalMs: number;
}

/** While the screen is focused, refetches after each change on the server and each reconnection. */
export function useLiveRefetch({
  queryKeyPrefix,
  lineId,
  minIntervalMs,
}: LiveRefetchOptions): void {
  const { realtimeClient, deviceEvents } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const filters = { queryKey: [queryKeyPrefix] };
    const { requestRefetch, cancel } = createRefetchScheduler(async () => {
      // A request in flight may predate the change, so it is awaited and then repeated.
      if (queryClient.isFetching(filters) > 0) {
        await queryClient.invalidateQueries(filters, { cancelRefetch: false });
      }
      await queryClient.invalidateQueries(filters);
    }, minIntervalMs);

    const cleanupFunctions = [
      cancel,
      deviceEvents.subscribeToForeground(requestRefetch),
      deviceEvents.subscribeToNetwork(requestRefetch),
      realtimeClient.subscribe((event) => {
        if (event.type === 'disconnect') return;
        if (event.type === 'connect' || !lineId || event.lineId === lineId) requestRefetch();
      }),
    ];
    return () => cleanupFunctions.forEach((cleanUp) => cleanUp());
  }, [deviceEvents, isFocused, lineId, minIntervalMs, queryClient, queryKeyPrefix, realtimeClient]);
}
