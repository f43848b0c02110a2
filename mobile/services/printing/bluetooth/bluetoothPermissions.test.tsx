import { PermissionsAndroid, Platform } from 'react-native';
import { bluetoothPermissions } from './bluetoothPermissions';

function simulatePhone(os, version, answer = 'granted') {
  const promptedPermissions = [];
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (permissions) => {
    promptedPermissions.push(...permissions);
    return Object.fromEntries(permissions.map((permission) => [permission, answer]));
  });
  return promptedPermissions;
}

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([
  ['android', 30, ['android.permission.ACCESS_FINE_LOCATION']],
  ['android', 31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ['ios', '18.0', []],
])('on %s %s asks for %j', async (os, version, expectedPermissions) => {
  const promptedPermissions = simulatePhone(os, version);

  const isGranted = await bluetoothPermissions.requestPermissions();

  expect(isGranted).toBe(true);
  expect(promptedPermissions).toEqual(expectedPermissions);
});

it.each(['denied', 'never_ask_again'])('reports the answer %s as not granted', async (answer) => {
  simulatePhone('android', 34, answer);

  expect(await bluetoothPermissions.requestPermissions()).toBe(false);
});
