import readExcelFile from 'read-excel-file/node';
import { uploadDemoInspections } from '../dashboard/uploadDemoInspections';
import { expect, test } from './support/fixtures';

test("an inspection saved on one device appears on another's Dashboard", async ({ openDevice }) => {
  const manager = await openDevice('manager');
  await manager.openTab('Dashboard');
  await expect(manager.getText('Live')).toBeVisible();
  const inspector = await openDevice('inspector');
  await inspector.openTab('Scan');

  await inspector.passPiece('B1-001');

  await expect(manager.getControl('group', /^Passed · 1 /)).toBeVisible();
});

test("a supervisor's target appears on the manager's Dashboard", async ({ openDevice }) => {
  const manager = await openDevice('manager');
  await manager.openTab('Dashboard');
  await manager.pressButton('Line: All lines');
  await manager.getControl('radio', 'Line 4').click();
  const supervisor = await openDevice('supervisor');
  await supervisor.openTab('Dashboard');

  await supervisor.pressButton('Change target');
  await supervisor.getControl('textbox', 'Pieces for the shift').fill('1234');
  await supervisor.pressSave('Save target');

  await expect(manager.getText('/ 1,234')).toBeVisible();
});

test.describe('with 14 defects in 200 pieces', () => {
  let supervisor;

  test.beforeEach(async ({ backend: { apiPort }, factoryCode, openDevice }) => {
    await uploadDemoInspections({ apiPort, factoryCode, pieceCount: 200, defectCount: 14 });
    supervisor = await openDevice('supervisor');
  });

  test('acceptance check 9: the Dashboard shows DHU 7.0%', async () => {
    await supervisor.openTab('Dashboard');

    await expect(supervisor.getText('200')).toBeVisible();
    await expect(supervisor.getControl('group', /^DHU/)).toContainText('7.0%');
  });

  test('the Dashboard keeps its figures offline, with their time', async () => {
    await supervisor.openTab('Dashboard');
    await expect(supervisor.getText('Live')).toBeVisible();

    await supervisor.setOffline(true);

    await expect(supervisor.getText(/^Last updated \d\d:\d\d$/)).toBeVisible();
    await expect(supervisor.getText('200')).toBeVisible();
  });

  test("the summary's first column stays in view while the others scroll", async () => {
    await supervisor.openTab('Reports');
    await supervisor.openTab('Production Summary');

    await supervisor.pressButton('Sort by Rejected after repair');

    await expect(supervisor.getControl('button', 'Sort by Inspected')).not.toBeInViewport();
    await expect(supervisor.getControl('rowheader', 'Line 4')).toBeInViewport({ ratio: 0.95 });
  });

  test('the shared spreadsheet has the figures of the summary', async () => {
    await supervisor.openTab('Reports');
    await supervisor.openTab('Production Summary');
    const download = supervisor.page.waitForEvent('download');

    await supervisor.pressButton('Share as spreadsheet');

    const [{ data: rows }] = await readExcelFile(await (await download).path());
    expect(rows[1].slice(0, 7)).toEqual(['Line 4', 200, 186, 14, 0, 14, 7]);
  });
});
