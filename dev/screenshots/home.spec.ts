import { DEMO_LOGINS } from '../demo/demoLogins';
import { emptyFactoryTest, saveScreenshot, test } from './fixtures';
import { failRequests } from './pageActions';

test("an inspector's Home and Repair Queue", async ({ openDevice }) => {
  const device = await openDevice();
  await saveScreenshot(device, 'home-inspector');
  await device.openTab('Repairs');
  await saveScreenshot(device, 'repair-queue');
  await device.page.getByPlaceholder('Search by code or defect').fill('xyz');
  await saveScreenshot(device, 'repair-queue-no-match', 'No match');
});

test("a supervisor's Home and Settings", async ({ openDevice }) => {
  const device = await openDevice('supervisor');
  await saveScreenshot(device, 'home-supervisor');
  await device.pressButton('End-line');
  await saveScreenshot(device, 'home-work-context');
  await device.pressButton('Done', 'Packaging');
  await saveScreenshot(device, 'module');
  await device.pressButton('Back to Home', 'Settings');
  await device.getControl('switch', 'Scanner only').click();
  await saveScreenshot(device, 'settings');
  await device.pressButton('Go back');
  await device.openTab('Scan');
  await saveScreenshot(device, 'scan-scanner-only');
});

test("a manager's Home", async ({ openDevice }) => {
  const device = await openDevice(null);
  await failRequests(device, /\/dashboard\?/);
  await device.signIn(DEMO_LOGINS.manager.userId);
  await saveScreenshot(device, 'home-manager-error', 'This did not load');
  await device.page.unrouteAll();
  await device.pressButton('Try again');
  await saveScreenshot(device, 'home-manager', 'Highest DHU first');
  await device.setOffline(true);
  await saveScreenshot(device, 'home-manager-offline', /^No connection/);
});

emptyFactoryTest('a user with no line', async ({ openDevice, backend, factoryCode }) => {
  const { database } = backend;
  const factoryId = database.selectFrom('factories').select('id').where('code', '=', factoryCode);
  await database
    .updateTable('users')
    .set({ lineIds: [] })
    .where('factoryId', '=', factoryId)
    .execute();
  const device = await openDevice('supervisor');
  await saveScreenshot(device, 'home-no-line');
  await device.openTab('Dashboard');
  await saveScreenshot(device, 'dashboard-no-line');
  await device.openTab('Scan');
  await device.scanCode('B1-001');
  await saveScreenshot(device, 'scan-no-line', 'No line or shift yet');
});

emptyFactoryTest('crash recovery', async ({ openDevice }) => {
  const device = await openDevice();
  // Without this method, the next render of a figure throws.
  await device.page.evaluate(() => Reflect.deleteProperty(Intl.NumberFormat.prototype, 'format'));
  await device.pressButton(/^Sync Status/);
  await saveScreenshot(device, 'crash-recovery', 'Something went wrong');
});

emptyFactoryTest('start-up failure', async ({ openDevice }) => {
  const device = await openDevice(null);
  // The browser's SQLite runs in a worker.
  await device.page.addInitScript(() => Reflect.deleteProperty(globalThis, 'Worker'));
  await device.page.reload();
  await saveScreenshot(device, 'startup-error', 'Topstitch could not start');
});
