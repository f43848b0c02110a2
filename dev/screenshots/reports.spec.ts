import type { Device } from '@test/browser/support/Device';
import { emptyFactoryTest, saveScreenshot, test } from './fixtures';

const SECTION_TITLES = {
  'heat-map': 'Where defects occur',
  'top-defects': 'Top defects',
  lines: 'DHU by line',
  measurements: 'Measurements',
};

async function scrollToSection(device: Device, title: string): Promise<void> {
  await device.getText(title).evaluate((heading) => {
    heading.style.scrollMarginTop = '28px';
    heading.scrollIntoView();
  });
}

test('QC Performance', async ({ openDevice }) => {
  const device = await openDevice('manager');
  await device.openTab('Reports');
  await device.getText('Top defects').waitFor();
  await saveScreenshot(device, 'reports-qc');
  for (const [name, title] of Object.entries(SECTION_TITLES)) {
    await scrollToSection(device, title);
    await saveScreenshot(device, `reports-qc-${name}`);
  }

  await device.pressButton(/^View all \d+ points/);
  await saveScreenshot(device, 'reports-measurement-points');
  await device.pressButton('Go back', /^Rejects/);
  await saveScreenshot(device, 'reports-rejects');
  await device.pressButton('Go back', /^Unresolved/);
  await saveScreenshot(device, 'reports-unresolved');
  await device.pressButton('Oldest first', /^Skipped stitch · \d/);
  await scrollToSection(device, SECTION_TITLES['heat-map']);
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
  await device.pressButton('Date: Last 7 days');
  await device.getControl('radio', 'Choose dates').click();
  await saveScreenshot(device, 'reports-calendar');
  await device.pressButton('Dismiss', /^Line 4 · /);
  await saveScreenshot(device, 'reports-qc-filtered');
  if (deviceSize === 'tablet') return;
  await device.pressButton('Filters');
  await saveScreenshot(device, 'reports-filters');
});

emptyFactoryTest('report states', async ({ openDevice }) => {
  const device = await openDevice('supervisor');
  await device.page.route('**/reports/**', () => undefined);
  await device.openTab('Reports');
  await saveScreenshot(device, 'reports-loading');

  await device.page.unrouteAll();
  await device.getText('No inspections yet').waitFor();
  await saveScreenshot(device, 'reports-empty');

  await device.setOffline(true);
  await device.getText('Reports need a connection').waitFor();
  await saveScreenshot(device, 'reports-offline');

  const error = { code: 'internal_error', message: 'simulated failure' };
  await device.page.route('**/reports/**', (route) =>
    route.fulfill({ status: 500, json: { error } }),
  );
  await device.setOffline(false);
  await device.getText('This did not load').waitFor();
  await saveScreenshot(device, 'reports-error');
});
