import { addNetworkStateListener } from 'expo-network';
import { AppState, BackHandler } from 'react-native';
import type { DeviceEvents } from './types';

export const deviceEvents: DeviceEvents = {
  subscribeToNetwork(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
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
