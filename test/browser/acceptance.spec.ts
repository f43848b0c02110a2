import { expect, test } from './support/fixtures';

test('acceptance check 1: a scanned piece shows its style, color, size, operation, line and group', async ({
  openDevice,
}) => {
  const device = await openDevice();

  await device.scanCode('B1-001');

  for (const text of ['TS-1180 Crew-neck T-shirt', 'White', 'M', 'Final check', 'Line 4', 'G-11']) {
    await expect(device.getText(text)).toBeVisible();
  }
});

test('acceptance check 2: a pass with all values in tolerance raises the passed count by 1', async ({
  openDevice,
  selectRows,
}) => {
  const device = await openDevice();
  await device.scanCode('B1-001');

  await device.pressButton('Pass & Measure', ...Array(5).fill('On spec'), 'Save as passed');

  await device.openTab('Home');
  await expect(device.getControl('group', 'Passed 1')).toBeVisible();
  await expect.poll(() => selectRows('inspections')).toMatchObject([{ result: 'passed' }]);
});

test('acceptance check 3: 51.5 against 50 ± 1 cm turns red and can be flagged', async ({
  openDevice,
}) => {
  const device = await openDevice();
  const flagSwitch = device.getControl('switch', 'Flag as measurement defect');
  await device.scanCode('B1-001');

  await device.pressButton('Pass & Measure', '5', '1', '.', '5');
  await flagSwitch.click();

  await expect(device.getText('51.5')).toHaveCSS('color', 'rgb(198, 40, 40)');
  await expect(flagSwitch).toBeChecked();
});

test('acceptance check 4: a reject with no photo keeps Save disabled when photos are required', async ({
  openDevice,
}) => {
  const device = await openDevice();
  await device.scanCode('B1-001');

  await device.pressButton('Reject');
  await device.addDefect();
  await device.pressButton(/^Continue to reject/);

  await expect(device.getControl('button', 'Save')).toBeDisabled();
});

test('acceptance check 5: an alter with a count of 2 opens a ticket in the Repair Queue', async ({
  openDevice,
  selectRows,
}) => {
  const device = await openDevice();
  await device.scanCode('B1-001');

  await device.pressButton('Alter');
  await device.addDefect('Left side seam', 'Open seam');
  await device.pressButton('Increase Open seam', 'Save and send to repair · 2 defects');
  await device.openTab('Repairs');

  await expect(device.getText('Open seam ×2 · Left side seam')).toBeVisible();
  await expect.poll(() => selectRows('repairTickets')).toMatchObject([{ state: 'open' }]);
});

test('acceptance check 6: Close on a re-scanned piece closes the ticket and resolves the defect', async ({
  openDevice,
  selectRows,
}) => {
  const device = await openDevice();
  await device.openTab('Repairs');
  await device.alterPiece('B1-001');
  await device.waitForDuplicateWindow();

  await device.scanCode('B1-001');
  await device.pressButton('Close');

  await expect(device.getText('Nothing is in repair')).toBeVisible();
  await expect.poll(() => selectRows('repairTickets')).toMatchObject([{ state: 'closed' }]);
  expect(await selectRows('defects')).toMatchObject([{ status: 'resolved' }]);
});

test('acceptance check 7: 3 offline inspections show as pending, then sync when the network returns', async ({
  openDevice,
  selectRows,
}) => {
  const device = await openDevice();
  await device.setOffline(true);

  for (const code of ['B1-001', 'B1-002', 'B1-003']) await device.passPiece(code);
  await expect(device.getText('3 pending')).toBeVisible();
  await device.setOffline(false);

  await device.waitUntilSynced();
  expect(await selectRows('inspections')).toHaveLength(3);
});

test('acceptance check 8: an unknown code that is recorded offline is saved as pending', async ({
  openDevice,
}) => {
  const device = await openDevice();
  await device.setOffline(true);

  await device.scanCode('X-88213');
  await device.pressButton('Record offline', 'Pass & Measure', 'Save as passed');

  await expect(device.getText('1 pending')).toBeVisible();
});

test('acceptance check 10: a typed code opens Inspection when camera permission is denied', async ({
  openDevice,
}) => {
  const device = await openDevice();
  await device.openTab('Scan');
  await expect(device.getText('Camera access is off')).toBeVisible();

  await device.getControl('textbox', 'Scan or type a code').pressSequentially('B1-001\n');

  await expect(device.getControl('heading', 'Inspection')).toBeVisible();
});
