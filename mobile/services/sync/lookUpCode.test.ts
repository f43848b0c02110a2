import { createTestDevice } from '@test/sync/createTestDevice';
import { buildInspection } from '@test/sync/recordBuilders';
import { buildBundle, TEST_BUNDLES, TEST_LINES } from '@test/sync/testCatalog';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it.each([']Q1B1-001', 'b1-001', 'B1-001\r\n'])(
  'finds piece B1-001 by %j without a request',
  async (scannedText) => {
    const { device, syncApi } = await createTestDevice();

    expect(await device.lookUpPiece(scannedText)).toMatchObject({ code: 'B1-001' });
    expect(syncApi.countRequests('fetchBundleByCode')).toBe(0);
  },
);

it('finds a bundle by an EAN-13 that lost its leading zero', async () => {
  const { device, server, syncApi } = await createTestDevice();
  server.storeBundles(buildBundle('0096619663712'));
  await device.syncNow();
  syncApi.isOffline = true;

  expect(await device.lookUpCode('096619663712')).toMatchObject({ kind: 'bundle' });
});

it.each(['X-1', 'X'.repeat(257), ' '])(
  'reports an unknown or invalid code as not registered',
  async (code) => {
    const { device } = await createTestDevice();

    expect(await device.lookUpCode(code)).toMatchObject({ kind: 'notRegistered' });
  },
);

it('stops asking the server once a lookup has found it unreachable', async () => {
  const { device, syncApi } = await createTestDevice();
  syncApi.isOffline = true;

  await device.lookUpCode('X-1');
  const result = await device.lookUpCode(']Q1X-2');

  expect(result).toMatchObject({ kind: 'unknownOffline', code: 'X-2' });
  expect(syncApi.countRequests('fetchBundleByCode')).toBe(1);
});

it('offers an offline record when the server has no database', async () => {
  const { device, syncApi } = await createTestDevice();
  syncApi.failRequests('fetchBundleByCode', 'database_unavailable');

  expect(await device.lookUpCode('X-1')).toMatchObject({ kind: 'unknownOffline' });
});

it("refreshes another line's bundle on each scan", async () => {
  const { device, server } = await createTestDevice();
  server.storeBundles(buildBundle('B9', { lineId: TEST_LINES.line2.id }));
  await device.lookUpCode('B9-001');

  server.storeRecords(buildInspection({ pieceCode: 'B9-001' }));

  expect((await device.lookUpPiece('B9-001')).latestInspections).toHaveLength(1);
});

it("keeps another line's scanned bundle for offline use", async () => {
  const { device, server, syncApi } = await createTestDevice();
  server.storeBundles(buildBundle('B9', { lineId: TEST_LINES.line2.id }));
  await device.lookUpCode('B9-001');

  syncApi.isOffline = true;

  expect(await device.lookUpCode('B9-002')).toMatchObject({ kind: 'piece' });
});

it('keeps the ticket of an unknown code reachable, offline and online', async () => {
  const { device } = await createTestDevice();
  const alter = buildInspection({ pieceCode: 'x-1', result: 'altered' });

  await device.saveRecords(alter);
  await device.syncNow();

  expect(await device.lookUpCode('X-1')).toMatchObject({
    kind: 'unknownOffline',
    pieceState: { openRepairTicket: { inspectionId: alter.id } },
  });
});

it('applies a record made by code to its piece once the bundle arrives', async () => {
  const { device, server, syncApi } = await createTestDevice();
  syncApi.failRequests('uploadRecords', 'internal_error');
  await device.saveRecords(buildInspection({ pieceCode: 'b9-001' }));

  server.storeBundles(buildBundle('B9'));

  expect((await device.lookUpPiece('B9-001')).latestInspections).toMatchObject([
    { operation: 'Final check' },
  ]);
});

it("gives an archived bundle's code to the bundle that reuses it", async () => {
  const { device, server } = await createTestDevice();
  const newBundle = buildBundle('B1');

  server.storeBundles(newBundle, {
    ...TEST_BUNDLES.B1,
    bundle: { ...TEST_BUNDLES.B1.bundle, isArchived: true },
  });
  await device.syncNow();

  expect((await device.lookUpPiece('B1-001')).bundleId).toBe(newBundle.bundle.id);
});
