import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/demoLogins';
import { emptyFactoryTest as test, saveScreenshot } from './fixtures';
import { failRequests } from './pageActions';

async function fillCredentials(device, factoryCode, userId, password) {
  await device.getControl('textbox', 'Factory code').fill(factoryCode);
  await device.getControl('textbox', 'User ID').fill(userId);
  await device.page.getByLabel('Password', { exact: true }).fill(password);
}

test('sign-in and its failures', async ({ openDevice, factoryCode }) => {
  const device = await openDevice(null);
  await device.pressButton('English');
  await saveScreenshot(device, 'sign-in-language');
  await device.pressButton('Dismiss', 'Sign in');
  await saveScreenshot(device, 'sign-in-blank', 'Enter your password');
  await fillCredentials(device, 'DEMO', DEMO_LOGINS.supervisor.userId, 'mistyped');
  await saveScreenshot(device, 'sign-in');
  await device.pressButton('Sign in');
  await saveScreenshot(device, 'sign-in-refused', 'Invalid user or password');
  await fillCredentials(device, factoryCode, DEMO_LOGINS.disabled.userId, DEMO_PASSWORD);
  await device.pressButton('Sign in');
  await saveScreenshot(device, 'sign-in-disabled', 'This account is disabled');
  await failRequests(device, /\/auth\/login/, 'too_many_attempts');
  await device.pressButton('Sign in');
  await saveScreenshot(device, 'sign-in-throttled', 'Too many attempts');
  await failRequests(device, /\/auth\/login/);
  await device.pressButton('Sign in');
  await saveScreenshot(device, 'sign-in-server-error', 'The factory server has a problem');
  await device.page.unrouteAll();
  await device.setOffline(true);
  await device.pressButton('Sign in');
  await saveScreenshot(device, 'sign-in-offline', 'Connect once to sign in');
});

test('sign-out and an expired session', async ({ openDevice }) => {
  const device = await openDevice();
  await device.pressButton('Switch user');
  await saveScreenshot(device, 'sign-out');
  await device.pressButton('Stay signed in', /^Sync Status/);
  await failRequests(device, /\/reference-data/, 'unauthenticated');
  await device.pressButton('Sync now');
  await saveScreenshot(device, 'sign-in-expired', /^Your session has ended/);
});
