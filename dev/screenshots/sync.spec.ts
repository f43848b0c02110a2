import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/demoLogins';
import { emptyFactoryTest as test, saveScreenshot } from './fixtures';
import { waitUntilToastHidden } from './pageActions';

test('sign-in and sync status', async ({ openDevice }) => {
  const device = await openDevice(null);
  const { userId } = DEMO_LOGINS.supervisor;
  await device.pressButton('English');
  await saveScreenshot(device, 'sign-in-language');
  await device.pressButton('Dismiss');
  await device.getControl('textbox', 'Factory code').fill('DEMO');
  await device.getControl('textbox', 'User ID').fill(userId);
  await device.page.getByLabel('Password', { exact: true }).fill('mistyped');
  await saveScreenshot(device, 'sign-in');
  await device.pressButton('Sign in');
  await device.getText('Invalid user or password').waitFor();
  await saveScreenshot(device, 'sign-in-refused');

  await device.signIn(userId);
  await device.passPiece('B1-001');
  await device.pressButton(/^Sync Status/);
  await device.getText('Nothing is waiting').waitFor();
  await waitUntilToastHidden(device);
  await saveScreenshot(device, 'sync-status-empty');
  await device.pressButton('Go back');

  await device.setOffline(true);
  await device.scanCode('B9001-004');
  await device.pressButton('Record offline', 'Pass & Measure');
  await device.pressSave('Save as passed');
  await device.alterPiece('B1-002');
  await device.rejectPiece('B1-003');
  await device.pressButton(/^Sync Status/);
  await waitUntilToastHidden(device);
  await saveScreenshot(device, 'sync-status-offline');
  await device.pressButton('Go back', 'Settings', /^Sign out/);
  await saveScreenshot(device, 'sign-out-pending');
  await device.pressButton('Sign out anyway');
  await saveScreenshot(device, 'sign-in-pending');

  await device.signIn(userId);
  await device.pressButton(/^Sync Status/);
  await device.setOffline(false);
  await device.page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD);
  await saveScreenshot(device, 'password-prompt');
  await device.pressButton('Continue');
  await device.getText('1 failed').waitFor();
  await waitUntilToastHidden(device);
  await saveScreenshot(device, 'sync-status-failed');
  await device.pressButton(/^Delete the record/);
  await saveScreenshot(device, 'sync-status-delete');
});
