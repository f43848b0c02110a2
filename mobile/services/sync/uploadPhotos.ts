import { isPermanentError } from '../api/apiErrors';
import { findNextPendingPhoto, recordPhotoAttempt } from '../database/photoQueue';
import type { SyncContext } from './syncContext';

/** Uploads the pending photos one by one. Rejects when a photo needs a retry. */
export async function uploadPendingPhotos(
  context: SyncContext,
  onPhotoSettled: () => void,
): Promise<void> {
  const { database, factoryId, photoStorage, syncApi, signal } = context;

  while (true) {
    const photo = await database.runRead((sql) => findNextPendingPhoto(sql, factoryId));
    if (!photo) return;

    try {
      const file = await photoStorage.findUploadFile(photo.id);
      if (signal.aborted) return;
      if (file) await syncApi.uploadPhoto(photo.id, file);
    } catch (error) {
      if (!isPermanentError(error)) {
        await database.runTransaction((sql) => recordPhotoAttempt(sql, photo, { isPending: true }));
        throw error;
      }
    }
    // A missing or refused file also unblocks its record. Unless the server already has the photo,
    // it answers `photo_not_found` and keeps the record for a supervisor.
    await database.runTransaction((sql) => recordPhotoAttempt(sql, photo, { isPending: false }));
    onPhotoSettled();
  }
}
