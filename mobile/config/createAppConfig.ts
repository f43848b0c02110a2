import type { ExpoConfig } from 'expo/config';
import permissionPrompts from './permissionPrompts.json';
import { withLegacyCameraStorage } from './withLegacyCameraStorage';
import { withNavigationConfigChange } from './withNavigationConfigChange';

const VERSION = '1.1.0';
/** Increment for each release: the stores and device managers compare this number. */
const BUILD_NUMBER = 2;
const NAVY = '#11224e';

interface AppVariant {
  name: string;
  applicationId: string;
  /** The path of mobile/assets/images, relative to the variant's project root. */
  imageDirectory: string;
  extra?: ExpoConfig['extra'];
}

/** Returns the native configuration that the release build and the development build share. */
export function createAppConfig({
  name,
  applicationId,
  imageDirectory,
  extra,
}: AppVariant): ExpoConfig {
  const config: ExpoConfig = {
    name,
    slug: 'topstitch',
    version: VERSION,
    platforms: ['android', 'ios'],
    orientation: 'default',
    userInterfaceStyle: 'light',
    primaryColor: NAVY,
    icon: `${imageDirectory}/icon.png`,
    locales: permissionPrompts,
    extra,
    experiments: { reactCompiler: true },
    android: {
      package: applicationId,
      versionCode: BUILD_NUMBER,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-icon.png`,
        monochromeImage: `${imageDirectory}/adaptive-icon-monochrome.png`,
        backgroundColor: NAVY,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: true,
      infoPlist: { ...permissionPrompts.en.ios, CFBundleAllowMixedLocalizations: true },
    },
    plugins: [
      ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
      ['expo-image-picker', { microphonePermission: false, photosPermission: false }],
      'expo-localization',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: `${imageDirectory}/splash-icon.png`, imageWidth: 160, backgroundColor: NAVY },
      ],
      ['react-native-ble-plx', { neverForLocation: true }],
    ],
  };
  return withLegacyCameraStorage(withNavigationConfigChange(config));
}
