import { isPermanentError } from '../api/apiErrors';
import {
  findNextPendingPhoto,
  recordPhotoAttempt,
  type PhotoUploadState,
} from '../database/photoQueue';
import type { SyncContext } from './syncContext';

/** These refuse the file itself, so no later attempt can succeed. */
const REFUSED_FILE_STATUSES = [413, 415];

/** Uploads the pending photos one by one. Rejects when a photo needs a retry. */
export async function uploadPendingPhotos(
  context: SyncContext,
  onPhotoSettled: () => void,
): Promise<void> {
  const { database, factoryId, photoStorage, syncApi, signal } = context;

  while (true) {
    const photo = await database.runRead((sql) => findNextPendingPhoto(sql, factoryId));
    if (!photo) return;

    let uploadState: PhotoUploadState;
    try {
      const file = await photoStorage.findUploadFile(photo.id);
      if (signal.aborted) return;
      if (file) await syncApi.uploadPhoto(photo.id, file);
      uploadState = file ? 'sent' : 'unavailable';
    } catch (error) {
      if (!isPermanentError(error)) {
        await database.runTransaction((sql) => recordPhotoAttempt(sql, photo, 'pending'));
        throw error;
      }
      // After any other refusal the record fails with `photo_not_found`, and its resend retries.
      uploadState = REFUSED_FILE_STATUSES.includes(error.status) ? 'unavailable' : 'sent';
    }
    await database.runTransaction((sql) => recordPhotoAttempt(sql, photo, uploadState));
    onPhotoSettled();
  }
}
