import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/**
 * Calls `onBackPress` for Android's back button, ahead of the listeners that were enabled earlier.
 * Returning false passes the press on.
 */
export function useBackButton(onBackPress: () => boolean, isEnabled = true): void {
  const { deviceEvents } = useServices();
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(
    () => (isEnabled ? deviceEvents.subscribeToBackButton(() => handleBackPress()) : undefined),
    [deviceEvents, isEnabled],
  );
}
