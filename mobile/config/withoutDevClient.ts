import type { ExpoConfig } from 'expo/config';
import { withRunOnce } from 'expo/config-plugins';

/**
 * Marks the config plugin of expo-dev-client as applied. Prebuild otherwise applies it whenever any
 * workspace installs the package, which adds its URL scheme and Bonjour service to the release.
 */
export function withoutDevClient(config: ExpoConfig): ExpoConfig {
  return withRunOnce(config, { name: 'expo-dev-client', plugin: (unchanged) => unchanged });
}
