import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useId } from 'react';

export function useKeepAwakeWhileFocused(isEnabled = true): void {
  const tag = useId();

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      // Both calls reject while Android has no activity, when there is no screen to keep awake.
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void deactivateKeepAwake(tag).catch(() => undefined);
    }, [isEnabled, tag]),
  );
}
