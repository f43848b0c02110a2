import { SESSION_DURATION_MS } from '@topstitch/domain';
import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { expect, test } from './support/fixtures';

test('a day on a shared device with bundle labels counts each garment once, under its own inspector and shift', async ({
  openDevice,
  backend,
  factoryCode,
}) => {
  const device = await openDevice('inspector');
  await device.openTab('Scan');

  await test.step('inspect a bundle and send its first piece to repair', async () => {
    await device.alterPiece('B1');
    await device.pressButton('Pass remaining 19', 'Pass 19 pieces');
    await expect(device.getText('Bundle B1 is finished')).toBeVisible();
  });

  await test.step('undo a mistaken pass offline', async () => {
    await device.setOffline(true);
    await device.passPiece('B2');
    await device.pressButton('Go back', 'Undo B2-001');
    await expect(device.getText('Result undone')).toBeVisible();
  });

  await test.step('close the repair when it comes back', async () => {
    await device.scanCode('B1');
    await device.pressButton(/Open seam · Left side seam/);
    await device.pressSave('Close');
  });

  await test.step('sign in offline after the session expires, and work overtime', async () => {
    await device.page.clock.setSystemTime(Date.now() + SESSION_DURATION_MS + 60_000);
    await device.emitForeground();
    await expect(device.getText(/Your session has ended/)).toBeVisible();
    await device.signIn(DEMO_LOGINS.inspector.userId);
    await device.scanCode('B2');
    await device.pressButton('Overtime on Day', 'Pass remaining 20', 'Pass 20 pieces');
  });

  await test.step('hand the device to the night inspector', async () => {
    await device.openTab('Home');
    await device.pressButton('Switch user', 'Sign out anyway');
    await device.page.clock.setSystemTime(Date.now());
    await device.setOffline(false);
    await device.signIn(DEMO_LOGINS.secondInspector.userId);
    await device.pressButton('End-line');
    await device.getControl('radio', 'Night').click();
    await device.pressButton('Done');
    await device.scanCode('B3');
    await device.pressButton('Overtime on Night', 'Pass remaining 20', 'Pass 20 pieces');
    await device.openTab('Home');
    await expect(device.getControl('group', 'Inspected 20')).toBeVisible();
    await device.waitUntilSynced();
  });

  const rows = await backend.database
    .selectFrom('inspections')
    .innerJoin('factories', 'factories.id', 'inspections.factoryId')
    .innerJoin('users', 'users.id', 'inspections.inspectorId')
    .innerJoin('shifts', 'shifts.id', 'inspections.shiftId')
    .where('factories.code', '=', factoryCode)
    .where('isVoided', '=', false)
    .select(({ fn }) => ['displayCode', 'shifts.name as shift', fn.countAll().as('pieceCount')])
    .groupBy(['displayCode', 'shifts.name'])
    .orderBy('displayCode')
    .execute();
  expect(rows).toEqual([
    { displayCode: DEMO_LOGINS.inspector.userId, shift: 'Day', pieceCount: 40 },
    { displayCode: DEMO_LOGINS.secondInspector.userId, shift: 'Night', pieceCount: 20 },
  ]);

  const supervisorDevice = await openDevice('supervisor');
  await supervisorDevice.openTab('Dashboard');
  await expect(supervisorDevice.getText('40').first()).toBeVisible();
  await expect(supervisorDevice.getText('39').first()).toBeVisible();
});
