import { emptyFactoryTest, saveScreenshot, test } from './fixtures';
import { chooseOption, failRequests } from './pageActions';

const SUMMARY_URL = /\/production-summary\?/;

test('Production Summary', async ({ openDevice }) => {
  const device = await openDevice('manager');
  await openSummary(device);
  await saveScreenshot(device, 'summary', 'Total');
  await device.pressButton('Sort by Rejected after repair');
  await saveScreenshot(device, 'summary-scrolled');
  await chooseOption(device, /^Date:/, 'Last 7 days');
  await device.pressButton(/^Group by/);
  for (const name of ['Date', 'Style']) await device.getControl('checkbox', name).click();
  await saveScreenshot(device, 'summary-group-by');
  await device.pressButton('Show table');
  await saveScreenshot(device, 'summary-long', 'Total');
  await failRequests(device, /\/export\?/);
  await device.pressButton('Share as spreadsheet');
  await saveScreenshot(device, 'summary-export-failed', 'Spreadsheet not shared');
});

emptyFactoryTest('Production Summary states', async ({ openDevice }) => {
  const device = await openDevice('manager');
  await device.page.route(SUMMARY_URL, () => undefined);
  await openSummary(device);
  await saveScreenshot(device, 'summary-loading');
  await device.page.unrouteAll();
  await saveScreenshot(device, 'summary-empty', 'No inspections yet');
  await failRequests(device, SUMMARY_URL);
  await chooseOption(device, /^Date:/, 'Yesterday');
  await saveScreenshot(device, 'summary-error', 'This did not load');
  await failRequests(device, SUMMARY_URL, 'invalid_request');
  await chooseOption(device, /^Date:/, 'Last 30 days');
  await saveScreenshot(device, 'summary-too-many-rows', 'Too many rows to show');
  await device.page.unrouteAll();
  await device.setOffline(true);
  await saveScreenshot(device, 'summary-offline', 'Reports need a connection');
});

async function openSummary(device) {
  await device.openTab('Reports');
  if (test.info().project.name === 'landscapePhone') {
    await chooseOption(device, /^Reports:/, 'Production Summary');
  } else await device.openTab('Production Summary');
}
