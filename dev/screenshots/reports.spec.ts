import { uploadDemoInspections } from '../../test/dashboard/uploadDemoInspections';
import { emptyFactoryTest, saveScreenshot, test } from './fixtures';
import { chooseOption, failRequests, scrollToHeading } from './pageActions';

const REPORTS_URL = /\/reports\//;
const SECTION_TITLES = {
  'heat-map': 'Where defects occur',
  'top-defects': 'Top defects',
  lines: 'DHU by line',
  measurements: 'Measurements',
};

test('QC Performance', async ({ openDevice }) => {
  const device = await openDevice('manager');
  await device.openTab('Reports');
  await device.page.locator('svg image').waitFor();
  await saveScreenshot(device, 'reports-qc');
  for (const [name, title] of Object.entries(SECTION_TITLES)) {
    await scrollToHeading(device, title);
    await saveScreenshot(device, `reports-qc-${name}`);
  }

  await device.pressButton(/^View all \d+ points/);
  await saveScreenshot(device, 'reports-measurement-points');
  await device.pressButton('Go back', /^Rejects/);
  await saveScreenshot(device, 'reports-rejects');
  await device.pressButton('Go back', /^Unresolved/);
  await saveScreenshot(device, 'reports-unresolved');
  await device.pressButton('Oldest first', /^Skipped stitch · \d/);
  await scrollToHeading(device, SECTION_TITLES['heat-map']);
  await saveScreenshot(device, 'reports-qc-defect-filter');
  await device.pressButton(/^Skipped stitch · Collar/);
  await saveScreenshot(device, 'reports-unresolved-group');
  await device.pressButton('View photo');
  await saveScreenshot(device, 'reports-photo');
});

test('report filters', async ({ openDevice, deviceSize }) => {
  const device = await openDevice('manager');
  await device.openTab('Reports');
  await device.pressButton('Date: Today');
  await saveScreenshot(device, 'reports-dates');
  await device.getControl('radio', 'Last 7 days').click();
  await chooseOption(device, 'Date: Last 7 days', 'Choose dates');
  await saveScreenshot(device, 'reports-calendar');
  await device.pressButton('Dismiss', /^Line 4 · /);
  await saveScreenshot(device, 'reports-qc-filtered');
  if (deviceSize === 'tablet' || deviceSize === 'portraitTablet') return;
  await device.pressButton('Filters');
  await saveScreenshot(device, 'reports-filters');
});

emptyFactoryTest('report states', async ({ openDevice }) => {
  const device = await openDevice('supervisor');
  await device.page.route(REPORTS_URL, () => undefined);
  await device.openTab('Reports');
  await saveScreenshot(device, 'reports-loading');

  await device.page.unrouteAll();
  await device.getText('No inspections yet').waitFor();
  await saveScreenshot(device, 'reports-empty');
  if (await device.getControl('button', 'Filters').isVisible()) await device.pressButton('Filters');
  await chooseOption(device, /^Shift/, /^Night/);
  await saveScreenshot(device, 'reports-no-match', 'No inspections match');

  await device.setOffline(true);
  await device.getText('Reports need a connection').waitFor();
  await saveScreenshot(device, 'reports-offline');

  await failRequests(device, REPORTS_URL);
  await device.setOffline(false);
  await device.getText('This did not load').waitFor();
  await saveScreenshot(device, 'reports-error');
  await failRequests(device, REPORTS_URL, 'forbidden');
  await chooseOption(device, /^Date:/, 'Yesterday');
  await saveScreenshot(device, 'reports-forbidden', 'You cannot open this report');
});

emptyFactoryTest('a day with no defects', async ({ openDevice, backend, factoryCode }) => {
  const { apiPort } = backend;
  await uploadDemoInspections({ apiPort, factoryCode, pieceCount: 80, defectCount: 0 });
  const device = await openDevice('supervisor');
  await device.openTab('Reports');
  await saveScreenshot(device, 'reports-qc-no-defects', 'Right first time');
  await device.openTab('Dashboard');
  await device.pressButton(/^Defective/);
  await saveScreenshot(device, 'dashboard-unresolved-empty', 'Nothing waiting for repair');
  await device.page.route(REPORTS_URL, () => undefined);
  await device.pressButton('Go back', /^Rejected/);
  await saveScreenshot(device, 'reports-rejects-loading');
  await device.page.unrouteAll();
  await saveScreenshot(device, 'reports-rejects-empty', 'No rejects');
  await device.setOffline(true);
  await saveScreenshot(device, 'reports-rejects-offline', 'Reports need a connection');
});

test('a list whose next page fails to load', async ({ openDevice }) => {
  const device = await openDevice('manager');
  await device.page.route(/\/rejects\?/, (route) =>
    route.continue({ url: `${route.request().url()}&limit=8` }),
  );
  await failRequests(device, /\/reports\/.*cursor=/);
  await device.openTab('Reports');
  await chooseOption(device, /^Date:/, 'Last 7 days');
  await device.pressButton(/^Rejects/);
  await device
    .getText(/^B\d+-\d+$/)
    .nth(7)
    .scrollIntoViewIfNeeded();
  await device.getControl('button', 'Try again').scrollIntoViewIfNeeded();
  await saveScreenshot(device, 'reports-next-page-error');
});

test('a list that fails under its summary', async ({ openDevice }) => {
  const device = await openDevice('manager');
  await failRequests(device, /\/unresolved-groups\?/);
  await device.openTab('Reports');
  await device.page.locator('svg image').waitFor();
  await device.getControl('button', 'Try again').scrollIntoViewIfNeeded();
  await saveScreenshot(device, 'reports-unresolved-error');

  await device.page.unrouteAll();
  await device.pressButton('Try again', /^Oil stain · Front body/);
  await device.setOffline(true);
  await saveScreenshot(device, 'reports-unresolved-group-offline', 'Reports need a connection');
});
