import { createTestDevice } from '@test/sync/createTestDevice';
import { buildInspection } from '@test/sync/recordBuilders';
import {
  buildBundle,
  getTestCredentials,
  TEST_BUNDLES,
  TEST_LINES,
  TEST_STYLES,
  TEST_USERS,
} from '@test/sync/testCatalog';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { selectCatalog } from '@/store/catalog/catalogSlice';
import { selectSyncStateName, syncSummaryChanged } from '@/store/sync/syncSlice';
import { loadBundleState } from '@/store/sync/syncThunks';
import { storeReferencePage } from './storeReferencePage';
import { loadStyleImage } from './styleImages';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Requests for the second page fail until `stopFailing` is called. */
async function createDeviceWithFirstPage() {
  const { device, server, syncApi } = await createTestDevice({ user: null });
  server.bundlesPerPage = 1;
  const stopFailing = syncApi.failRequests('fetchReferenceData', 'internal_error');
  await device.signIn(getTestCredentials());
  return { device, stopFailing };
}

describe('downloading', () => {
  it('receives a catalog change within a minute', async () => {
    const { device, server } = await createTestDevice();

    server.updateFactory({ photoRequiredOnReject: true });
    await vi.advanceTimersByTimeAsync(60_000);

    expect(selectCatalog(device.state).factory.photoRequiredOnReject).toBe(true);
  });

  it('receives a profile change', async () => {
    const { device, server } = await createTestDevice();

    server.updateUser(TEST_USERS.inspector.id, { role: 'supervisor' });
    await device.syncNow();

    expect(device.user.role).toBe('supervisor');
  });

  it('answers a burst of socket events with a first and a last pull', async () => {
    const { syncApi, realtimeClient } = await createTestDevice();
    await vi.advanceTimersByTimeAsync(20_000);
    syncApi.requestLog.length = 0;

    for (let count = 0; count < 30; count += 1) {
      realtimeClient.emitEvent({ type: 'dashboard:update', lineId: TEST_LINES.line4.id });
      await vi.advanceTimersByTimeAsync(100);
    }
    await vi.advanceTimersByTimeAsync(20_000);

    expect(syncApi.countRequests('fetchReferenceData')).toBe(2);
  });

  it('signs in after the first page', async () => {
    const { device } = await createDeviceWithFirstPage();

    expect(device.user).toEqual(TEST_USERS.inspector);
    expect(device.summary.download).toEqual({ bundleCount: 1, totalBundleCount: 2 });
  });

  it('is not in the synced state while the download is in progress', async () => {
    const { device } = await createDeviceWithFirstPage();

    device.dispatch(syncSummaryChanged({ isOnline: true }));

    expect(selectSyncStateName(device.state)).toBe('downloading');
  });

  it('resumes the download after a restart', async () => {
    const { device, stopFailing } = await createDeviceWithFirstPage();

    await device.restart(stopFailing);
    await vi.advanceTimersByTimeAsync(0);

    expect(device.summary.download).toBeNull();
    expect(await device.dispatch(loadBundleState(TEST_BUNDLES.B2.bundle.id))).not.toBeNull();
  });

  it('finishes a scan and a save while a large page is still being stored', async () => {
    const { device, server } = await createTestDevice();
    server.storeBundles(
      ...Array.from({ length: 20 }, (_, index) => buildBundle(`L${index}`, { quantity: 200 })),
    );
    const completions = [];

    const download = storeReferencePage(
      device.runtime.device,
      server.getReferenceData(device.user, null),
    ).then(() => completions.push('page'));
    await device.lookUpCode('B1-001');
    await device.saveRecords(buildInspection());
    completions.push('save');
    await download;

    expect(completions).toEqual(['save', 'page']);
  });

  it('drops the pieces that a newer version of the bundle lacks', async () => {
    const { device, server } = await createTestDevice();

    server.storeBundles({ ...TEST_BUNDLES.B1, pieces: TEST_BUNDLES.B1.pieces.slice(0, 19) });
    await device.syncNow();

    expect(await device.lookUpCode('B1-020')).toMatchObject({ kind: 'notRegistered' });
  });

  it('ignores an older version of a bundle', async () => {
    const { device, server } = await createTestDevice();
    const oldPage = server.getReferenceData(device.user, null);
    await device.saveRecords(buildInspection());
    await device.syncNow();

    await storeReferencePage(device.runtime.device, oldPage);

    expect((await device.lookUpPiece('B1-001')).latestInspections).toHaveLength(1);
  });

  it('has the style images offline after a sign-in', async () => {
    const { device, syncApi } = await createTestDevice();
    await vi.advanceTimersByTimeAsync(0);
    syncApi.isOffline = true;

    const dataUri = await loadStyleImage(
      device.runtime.device,
      device.user.factoryId,
      TEST_STYLES.inch.backImageUrl,
    );

    expect(dataUri).toMatch(/^data:image/);
  });
});

describe('after a server restore', () => {
  it('resends the acknowledged records with their photos', async () => {
    const { device, server, syncApi } = await createTestDevice();
    const reject = buildInspection({ result: 'rejected', photoIds: [await device.takePhoto()] });
    await device.saveRecords(reject);
    await device.syncNow();

    server.restoreEmptyBackup();
    await vi.advanceTimersByTimeAsync(60_000);

    expect(syncApi.storedRecords).toEqual([reject]);
  });

  it('accepts bundles whose versions went backwards', async () => {
    const { device, server } = await createTestDevice();
    server.storeRecords(buildInspection());
    await device.syncNow();

    server.restoreEmptyBackup();
    await device.syncNow();

    expect((await device.lookUpPiece('B1-001')).latestInspections).toEqual([]);
  });
});
