import { createTestDevice } from '@test/sync/createTestDevice';
import { buildInspection } from '@test/sync/recordBuilders';
import { getTestCredentials, TEST_BUNDLES, TEST_LINES, TEST_USERS } from '@test/sync/testCatalog';
import { DAY_MS } from '@topstitch/domain';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { loadBundleState } from '@/store/sync/syncThunks';

const { inspector: line4User, secondInspector: line2User } = TEST_USERS;
const { B1, B2 } = TEST_BUNDLES;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** `line4User` is signed in. */
async function createSharedDevice() {
  const context = await createTestDevice();
  context.server.updateUser(line2User.id, { lineIds: [TEST_LINES.line2.id] });
  return context;
}

async function switchUser(device, user, { delayMs = 0, isOffline = false } = {}) {
  await device.signOut();
  vi.setSystemTime(Date.now() + delayMs);
  device.services.syncApi.isOffline = isOffline;
  await device.signIn(getTestCredentials(user));
  await device.syncNow();
}

it("shows an open repair offline after another line's user has signed in online", async () => {
  const { device, server } = await createSharedDevice();
  const alter = buildInspection({ result: 'altered' });
  server.storeRecords(alter);
  await device.syncNow();
  await switchUser(device, line2User, { delayMs: 6 * DAY_MS });

  await switchUser(device, line4User, { isOffline: true });

  expect(await device.lookUpPiece('B1-001')).toMatchObject({
    openRepairTicket: { inspectionId: alter.id },
  });
});

it("reports the last pull of an offline user's own line as the sync time", async () => {
  const { device } = await createSharedDevice();
  const line4PullTime = new Date().toISOString();
  await switchUser(device, line2User, { delayMs: DAY_MS });

  await switchUser(device, line4User, { isOffline: true });

  expect(device.summary.lastSyncAt).toBe(line4PullTime);
});

it("asks the server about another line's cached bundle when online", async () => {
  const { device, server } = await createSharedDevice();
  await switchUser(device, line2User);

  server.storeRecords(buildInspection());

  expect((await device.lookUpPiece('B1-001')).latestInspections).toHaveLength(1);
});

it("drops a bundle of the user's own line that the full download omits", async () => {
  const { device, server } = await createSharedDevice();
  await switchUser(device, line2User);
  await switchUser(device, line4User);
  server.bundles.delete(B2.bundle.id);

  await switchUser(device, line4User);

  expect(await device.dispatch(loadBundleState(B2.bundle.id))).toBeNull();
});

it("drops another line's bundle whose ticket has left the user's line", async () => {
  const { device, server } = await createSharedDevice();
  server.storeRecords(buildInspection({ result: 'altered', lineId: TEST_LINES.line2.id }));
  await device.syncNow();
  server.bundles.delete(B1.bundle.id);

  await switchUser(device, line2User);

  expect(await device.dispatch(loadBundleState(B1.bundle.id))).toBeNull();
});

it("drops another line's bundles after 7 days", async () => {
  const { device } = await createSharedDevice();

  await switchUser(device, line2User, { delayMs: 7 * DAY_MS + 1 });

  expect(await device.dispatch(loadBundleState(B1.bundle.id))).toBeNull();
});

it('keeps a bundle with an unsynced record beyond 7 days', async () => {
  const { device, syncApi } = await createSharedDevice();
  syncApi.failRequests('uploadRecords', 'internal_error');
  await device.saveRecords(buildInspection());

  await switchUser(device, line2User, { delayMs: 8 * DAY_MS });

  expect(await device.dispatch(loadBundleState(B1.bundle.id))).not.toBeNull();
});

it('signs in offline with a stored download state that has no linePulls', async () => {
  const { device } = await createSharedDevice();
  await device.signOut();
  await device.runtime.device.database.runTransaction((sql) =>
    sql.runAsync(`UPDATE download_states SET body = json_remove(body, '$.linePulls')`, []),
  );

  await switchUser(device, line4User, { isOffline: true });

  expect(await device.lookUpPiece('B1-001')).toBeDefined();
});
