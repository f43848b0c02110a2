import configPlugins, { type AndroidManifest } from 'expo/config-plugins.js';

const { AndroidConfig, XML } = configPlugins;

/** The permissions that the app uses. docs/building.md gives the reason for each. */
const ALLOWED_PERMISSIONS = new Set([
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
]);

type Attributes = Partial<Record<string, string>>;

/** The permissions that the app's own manifest must declare, with their required attributes. */
const REQUIRED_PERMISSIONS: Record<string, Attributes> = {
  ACCESS_COARSE_LOCATION: { 'android:maxSdkVersion': '30' },
  ACCESS_FINE_LOCATION: { 'android:maxSdkVersion': '30' },
  BLUETOOTH_CONNECT: {},
  BLUETOOTH_SCAN: { 'android:usesPermissionFlags': 'neverForLocation' },
  CAMERA: {},
  INTERNET: {},
  WRITE_EXTERNAL_STORAGE: { 'android:maxSdkVersion': '28' },
};

interface Permission {
  name: string;
  isBlocked: boolean;
  attributes: Attributes;
}

/** Checks the app's manifest together with the library manifests that Gradle merges into it. */
export async function findAndroidViolations(
  manifestXml: string,
  libraryManifestXmls: string[],
): Promise<string[]> {
  const manifest = await parseManifest(manifestXml);
  const libraryManifests = await Promise.all(libraryManifestXmls.map(parseManifest));
  const appPermissions = listPermissions(manifest);
  return [
    ...findUnusedPermissions(appPermissions, libraryManifests.flatMap(listPermissions)),
    ...findMissingPermissions(appPermissions),
    ...findSettingViolations(manifest),
  ];
}

async function parseManifest(xml: string): Promise<AndroidManifest> {
  return (await XML.parseXMLAsync(xml)) as AndroidManifest;
}

/** Reads both `uses-permission` and `uses-permission-sdk-23` elements. */
function listPermissions({ manifest }: AndroidManifest): Permission[] {
  return Object.entries(manifest)
    .filter(([tagName]) => tagName.startsWith('uses-permission'))
    .flatMap(([, elements]) => elements as { $: Attributes & { 'android:name': string } }[])
    .map(({ $: attributes }) => ({
      name: attributes['android:name'].replace('android.permission.', ''),
      isBlocked: attributes['tools:node'] === 'remove',
      attributes,
    }));
}

function findUnusedPermissions(
  appPermissions: Permission[],
  libraryPermissions: Permission[],
): string[] {
  const blockedNames = appPermissions.filter(({ isBlocked }) => isBlocked).map(({ name }) => name);
  const names = new Set([...appPermissions, ...libraryPermissions].map(({ name }) => name));
  return [...names]
    .filter((name) => !ALLOWED_PERMISSIONS.has(name) && !blockedNames.includes(name))
    .map((name) => `the app requests the unused permission ${name}`);
}

function findMissingPermissions(appPermissions: Permission[]): string[] {
  return Object.entries(REQUIRED_PERMISSIONS).flatMap(([requiredName, requiredAttributes]) => {
    const permission = appPermissions.find(({ name }) => name === requiredName);
    if (!permission || permission.isBlocked) return [`the permission ${requiredName} is missing`];
    return Object.entries(requiredAttributes)
      .filter(([attribute, value]) => permission.attributes[attribute] !== value)
      .map(([attribute, value]) => `${requiredName} must have ${attribute}="${value}"`);
  });
}

function findSettingViolations(manifest: AndroidManifest): string[] {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$;
  const violations: string[] = [];
  if (application['android:allowBackup'] !== 'false') {
    violations.push('android:allowBackup must be "false"');
  }
  if (application['android:usesCleartextTraffic'] === 'true') {
    violations.push('android:usesCleartextTraffic must not be "true"');
  }
  if (!activity['android:configChanges']?.split('|').includes('navigation')) {
    violations.push('android:configChanges must include "navigation"');
  }
  if (activity['android:screenOrientation'] !== 'unspecified') {
    violations.push('android:screenOrientation must be "unspecified"');
  }
  return violations;
}
