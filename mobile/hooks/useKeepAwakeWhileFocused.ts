import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useId } from 'react';

export function useKeepAwakeWhileFocused(): void {
  const tag = useId();

  useFocusEffect(
    useCallback(() => {
      // Both calls reject while Android has no activity, when there is no screen to keep awake.
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void deactivateKeepAwake(tag).catch(() => undefined);
    }, [tag]),
  );
}
