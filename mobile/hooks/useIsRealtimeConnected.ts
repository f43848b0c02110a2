import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './useServices';

export function useIsRealtimeConnected(): boolean {
  const { realtimeClient } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => realtimeClient.subscribe(onChange),
    [realtimeClient],
  );
  return useSyncExternalStore(subscribe, () => realtimeClient.isConnected());
}
