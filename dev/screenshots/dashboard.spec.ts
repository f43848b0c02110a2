import { sql } from 'kysely';
import { uploadDemoInspections } from '../../test/dashboard/uploadDemoInspections';
import { emptyFactoryTest, saveScreenshot, test } from './fixtures';
import { chooseOption, scrollToHeading, sendServerError } from './pageActions';

test("a supervisor's Dashboard", async ({ openDevice }) => {
  const device = await openDevice('supervisor');
  await device.openTab('Dashboard');
  await device.getText('Live').waitFor();
  await saveScreenshot(device, 'dashboard');
  await device.pressButton('Change target');
  await saveScreenshot(device, 'dashboard-target');
  await device.getControl('textbox', 'Pieces for the shift').fill('0');
  await device.pressButton('Save target');
  await saveScreenshot(device, 'dashboard-target-invalid');
  await device.page.getByRole('dialog').getByRole('button', { name: 'Dismiss' }).last().click();
  await device.setOffline(true);
  await device.getText(/^Last updated/).waitFor();
  await saveScreenshot(device, 'dashboard-offline');
  await chooseOption(device, /^Shift/, /^Night/);
  await saveScreenshot(device, 'dashboard-offline-no-cache');
  await device.setOffline(false);
  await chooseOption(device, /^Shift/, /^Day/);
  await device.pressButton(/^10:00/);
  await scrollToHeading(device, 'By hour');
  await saveScreenshot(device, 'dashboard-hourly');
});

test("a manager's Dashboard and Production Summary", async ({ openDevice }) => {
  const device = await openDevice('manager');
  await device.openTab('Dashboard');
  await device.getText('Live').waitFor();
  await saveScreenshot(device, 'dashboard-factory');
  await scrollToHeading(device, 'Lines');
  await saveScreenshot(device, 'dashboard-ranking');

  await device.openTab('Reports');
  await device.openTab('Production Summary');
  await device.getText('Total').waitFor();
  await saveScreenshot(device, 'summary');
  await device.pressButton('Sort by Rejected after repair');
  await saveScreenshot(device, 'summary-scrolled');
  await chooseOption(device, /^Date:/, 'Last 7 days');
  await device.pressButton(/^Group by/);
  for (const name of ['Date', 'Style']) await device.getControl('checkbox', name).click();
  await saveScreenshot(device, 'summary-group-by');
  await device.pressButton('Show table');
  await device.getText('Total').waitFor();
  await saveScreenshot(device, 'summary-long');
  await device.setOffline(true);
  await device.getText('Reports need a connection').waitFor();
  await saveScreenshot(device, 'summary-offline');
});

emptyFactoryTest('Dashboard and summary states', async ({ openDevice, backend, factoryCode }) => {
  const device = await openDevice('supervisor');
  await device.page.route(/\/(dashboard|production-summary)\?/, () => undefined);
  await device.openTab('Reports');
  await device.openTab('Production Summary');
  await saveScreenshot(device, 'summary-loading');
  await device.openTab('Dashboard');
  await saveScreenshot(device, 'dashboard-loading');
  await device.page.route(/\/dashboard\?/, sendServerError);
  await chooseOption(device, /^Inspection type/, 'Inline');
  await saveScreenshot(device, 'dashboard-error');
  await device.page.unrouteAll();

  await chooseOption(device, /^Inspection type/, 'End-line');
  await device.pressButton('Change target', 'Remove target');
  await device.getText('Target removed').waitFor();
  await device.getText('Target removed').waitFor({ state: 'hidden' });
  await saveScreenshot(device, 'dashboard-empty-no-target');
  await device.openTab('Reports');
  await saveScreenshot(device, 'summary-empty');

  await uploadDemoInspections({
    apiPort: backend.apiPort,
    factoryCode,
    pieceCount: 80,
    defectCount: 0,
  });
  await sql`
    update devices set last_contact_at = now() - interval '22 minutes'
    where factory_id = (select id from factories where code = ${factoryCode})
  `.execute(backend.database);
  await device.openTab('Dashboard');
  await device.getText('Figures may be incomplete').scrollIntoViewIfNeeded();
  await saveScreenshot(device, 'dashboard-silent-device');
});
