import { DAY_MS } from '@topstitch/domain';
import { deleteRecords } from '../database/outbox';
import {
  deletePhotoRows,
  listAcknowledgedPhotos,
  listAllPhotoIds,
  listRecordPhotoIds,
} from '../database/photoQueue';
import { listAcknowledgedIds } from '../database/recordQueries';
import type { DeviceContext } from './syncContext';

const RETENTION_MS = 7 * DAY_MS;
/** The last day's rows are small, and they supply the shift's tally and Undo. */
const LOW_STORAGE_RETENTION_MS = DAY_MS;
const LOW_STORAGE_BYTES = 200 * 1024 * 1024;
const RECORDS_PER_TRANSACTION = 200;
const PHOTOS_PER_TRANSACTION = 20;

/** Deletes the records that were acknowledged more than `retentionMs` ago, with their photos. */
export async function pruneAcknowledgedRecords(
  { database, photoStorage, clock }: DeviceContext,
  retentionMs = RETENTION_MS,
): Promise<void> {
  const filter = { beforeMs: clock.getTimeMs() - retentionMs, limit: RECORDS_PER_TRANSACTION };
  while (true) {
    const { recordIds, photoIds } = await database.runTransaction(async (sql) => {
      const expiredIds = await listAcknowledgedIds(sql, filter);
      const expiredPhotoIds = await listRecordPhotoIds(sql, expiredIds);
      await deleteRecords(sql, expiredIds);
      return { recordIds: expiredIds, photoIds: expiredPhotoIds };
    });
    for (const photoId of photoIds) await photoStorage.deletePhoto(photoId);
    if (recordIds.length < RECORDS_PER_TRANSACTION) return;
  }
}

/**
 * While storage is low, deletes acknowledged photos, oldest first, and then acknowledged records.
 * Pending and failed records are never touched.
 */
export async function reclaimStorage(context: DeviceContext): Promise<{ isStorageLow: boolean }> {
  const { database, photoStorage } = context;
  while ((await photoStorage.getFreeBytes()) < LOW_STORAGE_BYTES) {
    const photos = await database.runRead((sql) =>
      listAcknowledgedPhotos(sql, PHOTOS_PER_TRANSACTION),
    );
    if (photos.length === 0) {
      await pruneAcknowledgedRecords(context, LOW_STORAGE_RETENTION_MS);
      return { isStorageLow: true };
    }
    // Files go first: on a full disk, SQLite needs free space even to delete a row.
    for (const photo of photos) await photoStorage.deletePhoto(photo.id);
    await database.runTransaction((sql) => deletePhotoRows(sql, photos));
  }
  return { isStorageLow: false };
}

/** Deletes the files that no record and no draft uses. Must finish before a photo can be taken. */
export async function deleteOrphanPhotos(
  { database, photoStorage }: DeviceContext,
  draftPhotoIds: readonly string[],
): Promise<void> {
  const usedPhotoIds = new Set([...(await database.runRead(listAllPhotoIds)), ...draftPhotoIds]);
  for (const photoId of await photoStorage.listPhotoIds()) {
    if (!usedPhotoIds.has(photoId)) await photoStorage.deletePhoto(photoId);
  }
}
