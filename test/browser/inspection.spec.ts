import { expect, test } from './support/fixtures';

test('a ticket from one device is closed on another without a new sign-in', async ({
  openDevice,
}) => {
  const firstDevice = await openDevice('inspector');
  const secondDevice = await openDevice('secondInspector');
  await firstDevice.openTab('Repairs');
  await secondDevice.openTab('Repairs');

  await firstDevice.alterPiece('B1-001');
  await expect(firstDevice.getText('Line 4 · 1 open')).toBeVisible();
  await secondDevice.pressButton(/B1-001/, 'Close');

  await expect(firstDevice.getText('Nothing is in repair')).toBeVisible();
});

test('a double tap on a defect type does not press the Save button beneath it', async ({
  openDevice,
}) => {
  const device = await openDevice();
  const saveButton = device.getControl('button', /^Save and send to repair/);
  await device.scanCode('B1-001');
  await device.pressButton('Alter');
  const { x, y } = await saveButton.boundingBox();
  await device.tapMarker('Front body');
  await device.getControl('button', 'Open seam').click({ trial: true });

  await device.page.clock.install();
  await device.page.clock.pauseAt(Date.now() + 60_000);
  await device.page.mouse.click(x + 60, y + 28);
  await device.page.clock.runFor(150);
  await expect(saveButton).toBeEnabled();
  await device.page.mouse.click(x + 60, y + 28);
  await device.page.clock.resume();
  await device.pressButton(/^Increase/);

  await expect(saveButton).toHaveText('Save and send to repair · 2 defects');
});

test("a scanner's Enter presses no outcome button", async ({ openDevice }) => {
  const device = await openDevice();
  await device.scanCode('B1-001');
  await device.pressButton('Pass & Measure', 'Go back');

  await device.scanCode('B1-002');
  await device.pressButton('Finish this piece');

  await expect(device.getControl('heading', 'Inspection')).toBeVisible();
});

test('a reject keeps its photo across a restart and uploads it', async ({
  openDevice,
  selectRows,
}) => {
  const device = await openDevice();
  await device.prepareReject('B1-001');
  await device.pressButton('View photo', 'Dismiss');

  await device.page.reload();
  await device.pressButton('Save');

  await expect
    .poll(() => selectRows('inspections'))
    .toMatchObject([{ result: 'rejected', photoIds: [expect.any(String)] }]);
});

test('a save that SQLite failed stores one inspection when it is repeated', async ({
  openDevice,
  selectRows,
}) => {
  const device = await openDevice();
  await device.scanCode('B1-001');
  await device.pressButton('Pass & Measure');
  const restoreDatabase = await device.failDatabase();
  await device.pressButton('Save as passed');
  await expect(device.getText('Not saved')).toBeVisible();
  await restoreDatabase();

  await device.pressSave('Save as passed');

  await expect.poll(() => selectRows('inspections')).toMatchObject([{ result: 'passed' }]);
});
