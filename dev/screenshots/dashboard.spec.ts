import { sql } from 'kysely';
import { uploadDemoInspections } from '../../test/dashboard/uploadDemoInspections';
import { emptyFactoryTest, saveScreenshot, test } from './fixtures';
import { chooseOption, failRequests, scrollToHeading } from './pageActions';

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
  await device.setOffline(true);
  await device.getControl('textbox', 'Pieces for the shift').fill('500');
  await device.pressButton('Save target');
  await saveScreenshot(device, 'dashboard-target-offline', /^Not saved/);
  await device.pressButton('Dismiss');
  await device.getText(/^Last updated/).waitFor();
  await saveScreenshot(device, 'dashboard-offline');
  await chooseOption(device, /^Shift/, /^Night/);
  await saveScreenshot(device, 'dashboard-offline-no-cache');
  await device.setOffline(false);
  await saveScreenshot(device, 'dashboard-upcoming-shift', 'This shift has not started');
  await chooseOption(device, /^Shift/, /^Day/);
  await device.pressButton(/^Defective/);
  await saveScreenshot(device, 'dashboard-unresolved', 'Oldest first');
  await device.pressButton('Go back');
  await device.getText('Live').waitFor();
  await device.pressButton(/^10:00/);
  await scrollToHeading(device, 'By hour');
  await saveScreenshot(device, 'dashboard-hourly');
  await chooseOption(device, /^Line:/, 'My lines');
  await device.getText('Highest DHU first').waitFor();
  await device.pressButton('Change target');
  await saveScreenshot(device, 'dashboard-target-line');
});

test("a manager's Dashboard", async ({ openDevice }) => {
  const device = await openDevice('manager');
  await device.openTab('Dashboard');
  await device.getText('Live').waitFor();
  await saveScreenshot(device, 'dashboard-factory');
  await scrollToHeading(device, 'Lines');
  await saveScreenshot(device, 'dashboard-ranking');
});

emptyFactoryTest('Dashboard states', async ({ openDevice, backend, factoryCode }) => {
  const device = await openDevice('supervisor');
  await device.page.route(/\/dashboard\?/, () => undefined);
  await device.openTab('Dashboard');
  await saveScreenshot(device, 'dashboard-loading');
  await failRequests(device, /\/dashboard\?/);
  await chooseOption(device, /^Inspection type/, 'Inline');
  await saveScreenshot(device, 'dashboard-error');
  await device.page.unrouteAll();

  await chooseOption(device, /^Inspection type/, 'End-line');
  await device.pressButton('Change target', 'Remove target');
  await device.getText('Target removed').waitFor();
  await device.getText('Target removed').waitFor({ state: 'hidden' });
  await saveScreenshot(device, 'dashboard-empty-no-target');
  await device.openTab('Home');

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
