import { addNetworkStateListener } from 'expo-network';
import { AppState, BackHandler } from 'react-native';
import type { DeviceEvents } from './types';

export const deviceEvents: DeviceEvents = {
  subscribeToNetwork(listener) {
    let previousKey: string | undefined;
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      // Android repeats the state on every capability change, such as one of signal strength.
      const key = [type, isConnected, isInternetReachable].join();
      if (key === previousKey) return;
      previousKey = key;
      listener(isConnected !== false);
    });
    return () => subscription.remove();
  },

  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
    return () => subscription.remove();
  },

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
