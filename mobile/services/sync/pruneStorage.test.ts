import { createTestDevice } from '@test/sync/createTestDevice';
import { buildInspection } from '@test/sync/recordBuilders';
import { getTestCredentials, TEST_USERS } from '@test/sync/testCatalog';
import { DAY_MS } from '@topstitch/domain';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { draftStored } from '@/store/draft/draftSlice';
import { hasSavedRecord } from '@/store/sync/syncThunks';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function createDeviceWithPhotos() {
  const context = await createTestDevice();
  const { device } = context;
  const acknowledged = buildInspection({ photoIds: [await device.takePhoto()] });
  const failed = buildInspection({ pieceCode: 'X-1', photoIds: [await device.takePhoto()] });
  await device.saveRecords(acknowledged, failed);
  await device.syncNow();
  return { ...context, acknowledged, failed };
}

async function signInAfterDays(device, dayCount) {
  await device.restart(() => vi.setSystemTime(Date.now() + dayCount * DAY_MS));
  await device.signIn(getTestCredentials());
  await device.syncNow();
}

it('keeps an acknowledged record for 7 days', async () => {
  const { device, acknowledged } = await createDeviceWithPhotos();

  await signInAfterDays(device, 7);

  expect(await device.dispatch(hasSavedRecord(acknowledged.id))).toBe(true);
});

it('deletes an older acknowledged record and its photo, but never a failed one', async () => {
  const { device, photoStorage, acknowledged, failed } = await createDeviceWithPhotos();

  await signInAfterDays(device, 8);

  expect(await device.dispatch(hasSavedRecord(acknowledged.id))).toBe(false);
  expect(await photoStorage.listPhotoIds()).toEqual(failed.photoIds);
  expect(device.summary.failedCount).toBe(1);
});

it('resends instead of pruning when the server was restored while the device was off', async () => {
  const { device, server, syncApi, acknowledged } = await createDeviceWithPhotos();
  server.restoreEmptyBackup();

  await signInAfterDays(device, 8);

  expect(syncApi.storedRecords).toEqual([acknowledged]);
});

it("deletes acknowledged photos when storage is low, and keeps today's records", async () => {
  const { device, photoStorage, acknowledged, failed } = await createDeviceWithPhotos();

  photoStorage.freeBytes = 1024;
  await vi.advanceTimersByTimeAsync(60_000);

  expect(await photoStorage.listPhotoIds()).toEqual(failed.photoIds);
  expect(await device.dispatch(hasSavedRecord(acknowledged.id))).toBe(true);
  expect(device.summary.isStorageLow).toBe(true);
});

it("deletes orphan photos at start-up, except those of records and of any user's draft", async () => {
  const { device, photoStorage, acknowledged, failed } = await createDeviceWithPhotos();
  const draft = {
    userId: TEST_USERS.secondInspector.id,
    photoIds: [await device.takePhoto()],
    defects: [],
  };
  device.dispatch(draftStored(draft));
  await device.takePhoto();
  await device.runtime.flushState();

  await device.restart();

  expect(await photoStorage.listPhotoIds()).toEqual([
    ...acknowledged.photoIds,
    ...failed.photoIds,
    ...draft.photoIds,
  ]);
});
