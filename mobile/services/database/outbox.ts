import {
  getCodeKey,
  getLookupKeys,
  getRecordPhotoIds,
  type BundleState,
  type QualityRecord,
} from '@topstitch/domain';
import type { SqlConnection } from '../device/types';
import { getPieceKey, getPossiblePieceKeys } from './pieceKeys';
import { countRecords } from './recordQueries';
import { JSON_LIST, selectBodies } from './selectRows';

export interface RecordFailure {
  recordId: string;
  status: number;
  code: string;
}

/** Appends `records` as pending. A record whose id is already stored is left as it is. */
export async function insertRecords(
  sql: SqlConnection,
  factoryId: string,
  records: QualityRecord[],
): Promise<void> {
  const rows = records.map((record) => ({
    pieceKey: getPieceKey(record),
    codeKey: getCodeKey(record.pieceCode),
    createdAtMs: Date.parse(record.createdAt),
    record,
  }));
  await sql.runAsync(
    `INSERT INTO records (factory_id, piece_key, code_key, created_at_ms, id, inspector_id,
       record_type, shift_id, result, target_record_id, body)
     SELECT ?, value ->> 'pieceKey', value ->> 'codeKey', value ->> 'createdAtMs',
       value ->> '$.record.id', value ->> '$.record.inspectorId', value ->> '$.record.recordType',
       value ->> '$.record.shiftId', value ->> '$.record.result',
       coalesce(value ->> '$.record.inspectionId', value ->> '$.record.voidedRecordId'),
       value -> 'record'
     FROM json_each(?) WHERE true ORDER BY key
     ON CONFLICT (id) DO NOTHING`,
    [factoryId, JSON.stringify(rows)],
  );

  const photoRows = records.flatMap((record) =>
    getRecordPhotoIds(record).map((photoId) => [record.id, photoId]),
  );
  if (photoRows.length > 0) {
    await sql.runAsync(
      'INSERT OR IGNORE INTO photos (record_id, id) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
      [JSON.stringify(photoRows)],
    );
  }

  // The failed records of the same pieces go again, ahead of the new ones, to keep the order.
  await sql.runAsync(
    `UPDATE records INDEXED BY records_by_piece SET is_queued = 1
     WHERE piece_key IN ${JSON_LIST} AND state = 'failed' AND factory_id = ?`,
    [JSON.stringify(records.flatMap(getPossiblePieceKeys)), factoryId],
  );
}

/**
 * Returns the oldest queued records that can be uploaded now. A record is blocked while it, or an
 * earlier record of its piece, has a pending photo or is one of `deferredIds`.
 */
export function listUploadableRecords(
  sql: SqlConnection,
  factoryId: string,
  { deferredIds, limit }: { deferredIds: string[]; limit: number },
): Promise<QualityRecord[]> {
  return selectBodies(
    sql,
    `SELECT body FROM records WHERE factory_id = ? AND is_queued = 1 AND NOT EXISTS (
       SELECT 1 FROM records AS blocker
       WHERE (blocker.piece_key = records.piece_key OR blocker.code_key = records.code_key)
         AND blocker.factory_id = records.factory_id AND blocker.sequence <= records.sequence
         AND (blocker.id IN ${JSON_LIST}
           OR EXISTS (SELECT 1 FROM photos WHERE record_id = blocker.id AND upload_state = 'pending'))
     ) ORDER BY sequence LIMIT ?`,
    [factoryId, JSON.stringify(deferredIds), limit],
  );
}

export async function markRecordsAcknowledged(
  sql: SqlConnection,
  recordIds: string[],
  timeMs: number,
): Promise<void> {
  await sql.runAsync(
    `UPDATE records SET state = 'acknowledged', is_queued = 0, acknowledged_at_ms = ?,
       error_status = NULL, error_code = NULL
     WHERE id IN ${JSON_LIST}`,
    [timeMs, JSON.stringify(recordIds)],
  );
}

export async function markRecordsFailed(
  sql: SqlConnection,
  failures: RecordFailure[],
): Promise<void> {
  if (failures.length === 0) return;
  await sql.runAsync(
    `UPDATE records SET state = 'failed', is_queued = 0,
       error_status = value ->> 'status', error_code = value ->> 'code'
     FROM json_each(?) WHERE records.id = value ->> 'recordId' AND state != 'acknowledged'`,
    [JSON.stringify(failures)],
  );
}

/** Their photo files become orphans, which the next start deletes. */
export async function deleteRecords(sql: SqlConnection, recordIds: string[]): Promise<void> {
  if (recordIds.length === 0) return;
  await sql.runAsync(`DELETE FROM records WHERE id IN ${JSON_LIST}`, [JSON.stringify(recordIds)]);
}

/** Queues the failed records for one more upload, with the photos that the server lacks. */
export async function requeueFailedRecords(sql: SqlConnection, factoryId: string): Promise<void> {
  await sql.runAsync(
    `UPDATE photos SET upload_state = 'pending' WHERE record_id IN (
       SELECT id FROM records
       WHERE factory_id = ? AND state = 'failed' AND error_code = 'photo_not_found'
     )`,
    [factoryId],
  );
  await sql.runAsync(`UPDATE records SET is_queued = 1 WHERE factory_id = ? AND state = 'failed'`, [
    factoryId,
  ]);
}

/** Queues the failed records that name one of `bundleStates` or of their pieces. */
export async function requeueFailedRecordsOfBundles(
  sql: SqlConnection,
  factoryId: string,
  bundleStates: BundleState[],
): Promise<void> {
  const { failedCount } = await countRecords(sql, factoryId);
  if (failedCount === 0) return;

  const codeKeys = bundleStates
    .flatMap(({ bundle, pieces }) => [bundle, ...pieces])
    .flatMap(({ code }) => getLookupKeys(code));
  await sql.runAsync(
    `UPDATE records SET is_queued = 1
     WHERE factory_id = ? AND state = 'failed' AND code_key IN ${JSON_LIST}`,
    [factoryId, JSON.stringify(codeKeys)],
  );
}

/** Queues every record and photo of the factory, for a server that was restored from a backup. */
export async function requeueAllRecords(sql: SqlConnection, factoryId: string): Promise<void> {
  await sql.runAsync(
    `UPDATE photos SET upload_state = 'pending'
     WHERE record_id IN (SELECT id FROM records WHERE factory_id = ?)`,
    [factoryId],
  );
  await sql.runAsync(
    `UPDATE records SET is_queued = 1, acknowledged_at_ms = NULL,
       state = iif(state = 'failed', 'failed', 'pending')
     WHERE factory_id = ?`,
    [factoryId],
  );
}
