import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Calls `onBackPress` for Android's back button. Returning false passes the press on. */
export function useBackButton(onBackPress: () => boolean): void {
  const { deviceEvents } = useServices();
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => deviceEvents.subscribeToBackButton(() => handleBackPress()), [deviceEvents]);
}
