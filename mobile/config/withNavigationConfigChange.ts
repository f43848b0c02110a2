import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/**
 * Adds `navigation` to the main activity's `configChanges`. Without it, Android restarts the
 * activity each time a Bluetooth scanner connects or disconnects.
 */
export function withNavigationConfigChange(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const configChanges = new Set(attributes['android:configChanges']?.split('|'));
    configChanges.add('navigation');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });
}
