import { getRecordPhotoIds, type QualityRecord } from '@topstitch/domain';
import type { SqlConnection } from '../device/types';
import { JSON_LIST, selectValues } from './selectRows';

/** An `unavailable` photo has no file, or one that the server refuses. */
export type PhotoUploadState = 'pending' | 'sent' | 'unavailable';

export interface PhotoRow {
  id: string;
  recordId: string;
}

/** Returns the oldest of the least attempted photos, so that a failing one blocks no other. */
export async function findNextPendingPhoto(
  sql: SqlConnection,
  factoryId: string,
): Promise<PhotoRow | null> {
  const [photo] = await sql.getAllAsync<PhotoRow>(
    `SELECT photos.id, record_id AS recordId
     FROM photos CROSS JOIN records ON records.id = record_id
     WHERE upload_state = 'pending' AND factory_id = ? ORDER BY attempt_count, photos.rowid LIMIT 1`,
    [factoryId],
  );
  return photo ?? null;
}

export async function recordPhotoAttempt(
  sql: SqlConnection,
  photo: PhotoRow,
  uploadState: PhotoUploadState,
): Promise<void> {
  await sql.runAsync(
    `UPDATE photos SET upload_state = ?, attempt_count = attempt_count + 1
     WHERE record_id = ? AND id = ?`,
    [uploadState, photo.recordId, photo.id],
  );
}

/** Includes the photos that low storage deleted, which have no row. */
export function listUnavailablePhotoIds(
  sql: SqlConnection,
  records: QualityRecord[],
): Promise<string[]> {
  return selectValues(
    sql,
    `SELECT value FROM json_each(?)
     EXCEPT SELECT id FROM photos WHERE record_id IN ${JSON_LIST} AND upload_state != 'unavailable'`,
    [
      JSON.stringify(records.flatMap(getRecordPhotoIds)),
      JSON.stringify(records.map(({ id }) => id)),
    ],
  );
}

export function listAllPhotoIds(sql: SqlConnection): Promise<string[]> {
  return selectValues(sql, 'SELECT id FROM photos', []);
}

export function listRecordPhotoIds(sql: SqlConnection, recordIds: string[]): Promise<string[]> {
  return selectValues(sql, `SELECT id FROM photos WHERE record_id IN ${JSON_LIST}`, [
    JSON.stringify(recordIds),
  ]);
}

/** Returns the photos of acknowledged records, of any factory, oldest first. */
export function listAcknowledgedPhotos(sql: SqlConnection, limit: number): Promise<PhotoRow[]> {
  return sql.getAllAsync(
    `SELECT photos.id, record_id AS recordId
     FROM photos CROSS JOIN records ON records.id = record_id
     WHERE state = 'acknowledged' ORDER BY photos.rowid LIMIT ?`,
    [limit],
  );
}

export async function deletePhotoRows(sql: SqlConnection, photos: PhotoRow[]): Promise<void> {
  for (const { recordId, id } of photos) {
    await sql.runAsync('DELETE FROM photos WHERE record_id = ? AND id = ?', [recordId, id]);
  }
}
