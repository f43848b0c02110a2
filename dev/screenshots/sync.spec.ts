import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/demoLogins';
import { emptyFactoryTest as test, saveScreenshot } from './fixtures';
import { failRequests, waitUntilToastHidden } from './pageActions';

async function passUnknownCode(device) {
  await device.setOffline(true);
  await device.scanCode('B9001-004');
  await device.pressButton('Record offline', 'Pass & Measure');
  await device.pressSave('Save as passed');
}

test('pending and failed records', async ({ openDevice }) => {
  const device = await openDevice();
  await device.pressButton(/^Sync Status/);
  await saveScreenshot(device, 'sync-status-empty', 'Nothing is waiting');
  await device.pressButton('Go back');

  await passUnknownCode(device);
  await device.alterPiece('B1-002');
  await device.rejectPiece('B1-003');
  await device.pressButton(/^Sync Status/);
  await waitUntilToastHidden(device);
  await saveScreenshot(device, 'sync-status-offline');
  await device.pressButton('Go back');
  await device.openTab('Home');
  await device.pressButton('Settings', /^Sign out/);
  await saveScreenshot(device, 'sign-out-pending');
  await device.pressButton('Sign out anyway');
  await saveScreenshot(device, 'sign-in-pending');

  await device.signIn(DEMO_LOGINS.inspector.userId);
  await device.pressButton(/^Sync Status/);
  await device.setOffline(false);
  await device.pressButton('Later');
  await saveScreenshot(device, 'sync-status-password');
  await device.pressButton('Enter password');
  await device.page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD);
  await saveScreenshot(device, 'password-prompt');
  await device.pressButton('Continue');
  await saveScreenshot(device, 'sync-failure-toast', 'See why');
  await waitUntilToastHidden(device);
  await saveScreenshot(device, 'sync-status-failed');
});

test("another phone's failed record", async ({ openDevice }) => {
  const inspectorDevice = await openDevice();
  await inspectorDevice.passPiece('B1-001');
  await passUnknownCode(inspectorDevice);
  await inspectorDevice.setOffline(false);
  await inspectorDevice.getText('1 failed').waitFor();

  const device = await openDevice('supervisor');
  await device.openTab('Dashboard');
  await device.getControl('button', 'See why').scrollIntoViewIfNeeded();
  await saveScreenshot(device, 'dashboard-failed-records');
  await device.pressButton('See why');
  await saveScreenshot(device, 'sync-status-other-phones');
  await device.pressButton(/^Delete the record/);
  await saveScreenshot(device, 'sync-status-delete');
  await device.setOffline(true);
  await device.pressButton('Delete record');
  await saveScreenshot(device, 'sync-status-delete-offline', 'Record not deleted');
});

test('a server problem', async ({ openDevice }) => {
  const device = await openDevice();
  await failRequests(device, /\/inspections/);
  await device.passPiece('B1-001');
  await device.pressButton(/^Sync Status/);
  await saveScreenshot(device, 'sync-status-server-problem', 'Server problem');
});

test('the first download on a phone that is almost full', async ({ openDevice }) => {
  const device = await openDevice(null);
  await device.page.evaluate('navigator.storage.estimate = async () => ({})');
  await device.page.route(/\/reference-data/, () => undefined);
  await device.page.route(/\/auth\/login/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    Object.assign(json.referenceData, { hasMore: true, totalBundleCount: 120 });
    await route.fulfill({ response, json });
  });
  await device.signIn(DEMO_LOGINS.inspector.userId);
  await device.pressButton(/^Sync Status/);
  await waitUntilToastHidden(device);
  await saveScreenshot(device, 'sync-status-download', 'Downloading bundles');
  await device.pressButton('Go back');
  await device.openTab('Repairs');
  await saveScreenshot(device, 'repair-queue-loading');
});
