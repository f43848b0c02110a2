import { DEMO_PASSWORD } from '../../dev/demo/demoLogins';
import { expect, test } from './support/fixtures';

const API_PATH_PATTERN = /:\d+\/(auth|reference-data|scan-codes|photos|inspections)/;

test('keeps a reject and its photo through a captive portal, a reload and wiped AsyncStorage', async ({
  openDevice,
  backend,
  factoryCode,
}) => {
  const device = await openDevice();
  const { page } = device;
  await device.passPiece('B1-001');
  await expect(device.getText('0 pending')).toBeVisible();
  await page.route(API_PATH_PATTERN, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Sign in to the Wi-Fi</h1>' }),
  );
  await device.rejectPiece('B1-002');

  await page.addInitScript(() => localStorage.removeItem('persist:root'));
  await page.reload();
  await expect(device.getText(/^1 record is safe on this phone/)).toBeVisible();
  await device.signIn('QC-0412');
  await expect(device.getText('1 pending')).toBeVisible();
  await page.unroute(API_PATH_PATTERN);
  await page.getByLabel('Password', { exact: true }).click({ timeout: 70_000 });
  await page.keyboard.type(`${DEMO_PASSWORD}\n`, { delay: 100 });

  await expect(device.getText('0 pending')).toBeVisible();
  const photos = await backend.database
    .selectFrom('photos')
    .innerJoin('factories', 'factories.id', 'photos.factoryId')
    .select('photos.id')
    .where('code', '=', factoryCode)
    .execute();
  expect(photos).toHaveLength(1);
});

test("a supervisor deletes another phone's record of an unregistered code", async ({
  openDevice,
}) => {
  const device = await openDevice();
  await device.setOffline(true);
  await device.scanCode('X-404');
  await device.pressButton('Record offline', 'Pass & Measure');
  await device.pressSave('Save as passed');
  await device.setOffline(false);
  await expect(device.getText('1 failed')).toBeVisible();

  const supervisorDevice = await openDevice('supervisor');
  await supervisorDevice.pressButton(/^Sync Status/, 'Delete the record of X-404', 'Delete record');
  await expect(supervisorDevice.getText('Nothing is waiting')).toBeVisible();
  await device.pressButton(/^Sync Status/, 'Retry now');

  await expect(device.getText('Nothing is waiting')).toBeVisible();
});
