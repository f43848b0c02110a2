import { describe, expect, it } from 'vitest';
import { findAndroidViolations } from './findAndroidViolations';

function buildPermission(name, attributes = '', tagName = 'uses-permission') {
  return `<${tagName} android:name="android.permission.${name}" ${attributes}/>`;
}

function buildManifest(extraElement = '') {
  return `<manifest>
    ${buildPermission('ACCESS_COARSE_LOCATION', 'android:maxSdkVersion="30"')}
    ${buildPermission('ACCESS_FINE_LOCATION', 'android:maxSdkVersion="30"')}
    ${buildPermission('BLUETOOTH_CONNECT')}
    ${buildPermission('BLUETOOTH_SCAN', 'android:usesPermissionFlags="neverForLocation"')}
    ${buildPermission('CAMERA')}
    ${buildPermission('INTERNET')}
    ${buildPermission('WRITE_EXTERNAL_STORAGE', 'android:maxSdkVersion="28"')}
    ${extraElement}
    <application android:name=".MainApplication" android:allowBackup="false">
      <activity android:name=".MainActivity" android:configChanges="keyboard|navigation"
        android:screenOrientation="unspecified"/>
    </application>
  </manifest>`;
}

const LIBRARY_MANIFEST = `<manifest>${buildPermission('RECORD_AUDIO')}</manifest>`;
const UNUSED_PERMISSION_VIOLATION = 'the app requests the unused permission RECORD_AUDIO';

describe('findAndroidViolations', () => {
  it('accepts the required permissions and settings', async () => {
    expect(await findAndroidViolations(buildManifest(), ['<manifest>\n</manifest>'])).toEqual([]);
  });

  it.each(['uses-permission', 'uses-permission-sdk-23'])(
    'reports an unused permission in a %s element',
    async (tagName) => {
      const manifest = buildManifest(buildPermission('RECORD_AUDIO', '', tagName));

      expect(await findAndroidViolations(manifest, [])).toEqual([UNUSED_PERMISSION_VIOLATION]);
    },
  );

  it('reports an unused permission that only a library requests', async () => {
    const violations = await findAndroidViolations(buildManifest(), [LIBRARY_MANIFEST]);

    expect(violations).toEqual([UNUSED_PERMISSION_VIOLATION]);
  });

  it("accepts a library's permission that the app blocks", async () => {
    const manifest = buildManifest(buildPermission('RECORD_AUDIO', 'tools:node="remove"'));

    expect(await findAndroidViolations(manifest, [LIBRARY_MANIFEST])).toEqual([]);
  });

  it.each([
    ['the permission CAMERA is missing', 'CAMERA"', 'CAMERA" tools:node="remove"'],
    ['WRITE_EXTERNAL_STORAGE must have android:maxSdkVersion="28"', '"28"', '"32"'],
    ['android:allowBackup must be "false"', 'allowBackup="false"', 'allowBackup="true"'],
    ['android:configChanges must include "navigation"', '|navigation', ''],
    ['android:screenOrientation must be "unspecified"', 'unspecified', 'portrait'],
    [
      'android:usesCleartextTraffic must not be "true"',
      '<application',
      '<application android:usesCleartextTraffic="true"',
    ],
  ])('reports that %s', async (expectedViolation, searchText, replacement) => {
    const manifest = buildManifest().replace(searchText, replacement);

    expect(await findAndroidViolations(manifest, [])).toEqual([expectedViolation]);
  });
});
