import { expect, test } from './support/fixtures';

test('acceptance check 6: a ticket closed on one device leaves the unresolved list on another', async ({
  openDevice,
}) => {
  const [inspector, manager] = await Promise.all([openDevice('inspector'), openDevice('manager')]);
  await manager.openTab('Reports');
  await inspector.openTab('Scan');
  await inspector.alterPiece('B1-001');
  await expect(manager.getText('Open seam · Left side seam')).toBeVisible();

  await inspector.openTab('Repairs');
  await inspector.pressButton(/B1-001/, /^Close/);

  await expect(manager.getText('Nothing waiting for repair')).toBeVisible();
  await expect(manager.getText('Open seam · Left side seam')).toBeHidden();
});

test("a manager sees another device's reject with its evidence photo", async ({ openDevice }) => {
  const [inspector, manager] = await Promise.all([openDevice('inspector'), openDevice('manager')]);
  await manager.openTab('Reports');
  await inspector.openTab('Scan');
  await inspector.rejectPiece('B1-002');
  const thumbnailResponse = manager.page.waitForResponse(/\/photos\/.*size=thumbnail/);

  await manager.pressButton(/^Rejects/, 'View photo');

  expect((await thumbnailResponse).ok()).toBe(true);
  await expect(manager.getText('Reject evidence')).toBeVisible();
  await expect(manager.getText(/^B1-002 · /)).toBeVisible();
});
