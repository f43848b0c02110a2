import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

const STORAGE_PERMISSION = {
  'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
  'android:maxSdkVersion': '28',
  'tools:replace': 'android:maxSdkVersion',
};

/**
 * Limits WRITE_EXTERNAL_STORAGE to Android 9 (API level 28) and older. It cannot be blocked
 * outright: on those versions expo-image-picker does not open the camera without it.
 */
export function withLegacyCameraStorage(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== STORAGE_PERMISSION['android:name'],
    );
    manifest['uses-permission'] = [...otherPermissions, { $: STORAGE_PERMISSION }];
    return manifestConfig;
  });
}
