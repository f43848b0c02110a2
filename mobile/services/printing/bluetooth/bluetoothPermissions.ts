import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import type { BluetoothPermissions } from './bleClient';

const ANDROID_12_API_LEVEL = 31;

/** iOS needs none here: it prompts when the `BleManager` is created. */
function getRequiredPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

async function checkPermissions(): Promise<boolean> {
  const checks = getRequiredPermissions().map((permission) => PermissionsAndroid.check(permission));
  return (await Promise.all(checks)).every(Boolean);
}

async function requestPermissions(): Promise<boolean> {
  if (await checkPermissions()) return true;
  const results = await PermissionsAndroid.requestMultiple(getRequiredPermissions());
  return Object.values(results).every((result) => result === 'granted');
}

export const bluetoothPermissions: BluetoothPermissions = { checkPermissions, requestPermissions };
