import { emitAppState } from '@test/device/emitAppState';
import { addNetworkStateListener } from 'expo-network';
import { BackHandler } from 'react-native';
import { deviceEvents } from './deviceEvents';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: false };
const CELLULAR = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
const NO_LINK = { type: 'NONE', isConnected: false, isInternetReachable: false };

function listReportedStates(nativeStates) {
  const reportedStates = [];
  addNetworkStateListener.mockImplementation((listener) => nativeStates.forEach(listener));
  deviceEvents.subscribeToNetwork((isConnected) => reportedStates.push(isConnected));
  return reportedStates;
}

it('reports Wi-Fi without internet as connected', () => {
  expect(listReportedStates([WIFI])).toEqual([true]);
});

it('reports each change of network link', () => {
  expect(listReportedStates([CELLULAR, WIFI, NO_LINK])).toEqual([true, true, false]);
});

it('ignores a network state that Android repeats', () => {
  expect(listReportedStates([WIFI, WIFI, WIFI])).toEqual([true]);
});

it('reports only the active app state as the foreground', () => {
  let foregroundCount = 0;
  deviceEvents.subscribeToForeground(() => (foregroundCount += 1));

  for (const state of ['inactive', 'background', 'active']) emitAppState(state);

  expect(foregroundCount).toBe(1);
});

it.each([true, false])("returns a back button listener's %s to the system", (isHandled) => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

  deviceEvents.subscribeToBackButton(() => isHandled);

  const [, handleBackPress] = addEventListener.mock.lastCall;
  expect(handleBackPress()).toBe(isHandled);
});
