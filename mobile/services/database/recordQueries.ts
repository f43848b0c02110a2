import type {
  InspectionRecord,
  InspectionResult,
  QualityRecord,
  ReinspectionRecord,
} from '@topstitch/domain';
import type { SqlConnection } from '../device/types';
import type { PieceReference } from './pieceKeys';
import { JSON_LIST, selectBodies, selectValues } from './selectRows';

export interface RecordCounts {
  pendingCount: number;
  failedCount: number;
}

export type ShiftTally = Record<`${InspectionResult}Count`, number>;

export interface UnsyncedRecord {
  record: QualityRecord;
  /** For a reinspection or a void, the line of the inspection that it refers to, if known. */
  lineId: string | null;
  /** Null while the record is pending. */
  errorCode: string | null;
  pendingPhotoCount: number;
}

/** A record that failed with one of these codes has no effect, unlike one that a resend resolves. */
const HAS_NO_EFFECT = `coalesce(error_code, '') IN ('supervisor_required', 'result_conflict')`;

/** Reads only `records.id`, so that an index can cover the outer query. */
const IS_COUNTED = `records.id NOT IN (SELECT id FROM records WHERE state = 'failed' AND ${HAS_NO_EFFECT})
  AND NOT EXISTS (
    SELECT 1 FROM records AS later
    WHERE later.target_record_id = records.id AND later.record_type = 'void' AND NOT ${HAS_NO_EFFECT}
  )`;

export async function countRecords(sql: SqlConnection, factoryId: string): Promise<RecordCounts> {
  const rows = await sql.getAllAsync<{ state: string; recordCount: number }>(
    'SELECT state, record_count AS recordCount FROM record_counts WHERE factory_id = ?',
    [factoryId],
  );
  const counts = new Map(rows.map(({ state, recordCount }) => [state, recordCount]));
  return { pendingCount: counts.get('pending') ?? 0, failedCount: counts.get('failed') ?? 0 };
}

/** Returns the pending and failed records of `pieceKeys`, in the order they were saved. */
export function listUnacknowledgedRecords(
  sql: SqlConnection,
  factoryId: string,
  pieceKeys: string[],
): Promise<QualityRecord[]> {
  return selectBodies(
    sql,
    `SELECT body FROM records INDEXED BY records_by_piece
     WHERE piece_key IN ${JSON_LIST} AND state != 'acknowledged' AND factory_id = ?
       AND NOT ${HAS_NO_EFFECT}
     ORDER BY sequence`,
    [JSON.stringify(pieceKeys), factoryId],
  );
}

/** Returns the pieces on which an unacknowledged record may have opened or reopened a ticket. */
export function listLocalRepairCandidates(
  sql: SqlConnection,
  factoryId: string,
): Promise<PieceReference[]> {
  return sql.getAllAsync(
    `SELECT body ->> 'pieceId' AS pieceId, body ->> 'pieceCode' AS pieceCode FROM records
     WHERE factory_id = ? AND state != 'acknowledged' AND (result = 'altered' OR record_type = 'void')
       AND NOT EXISTS (SELECT 1 FROM records AS later WHERE later.target_record_id = records.id)`,
    [factoryId],
  );
}

export function listRecentResults(
  sql: SqlConnection,
  inspectorId: string,
  limit: number,
): Promise<(InspectionRecord | ReinspectionRecord)[]> {
  return selectBodies(
    sql,
    `SELECT body FROM records WHERE inspector_id = ? AND record_type != 'void' AND ${IS_COUNTED}
     ORDER BY sequence DESC LIMIT ?`,
    [inspectorId, limit],
  );
}

export async function countShiftResults(
  sql: SqlConnection,
  filter: { inspectorId: string; shiftId: string | null; sinceMs: number },
): Promise<ShiftTally> {
  const rows = await sql.getAllAsync<{ result: InspectionResult; recordCount: number }>(
    `SELECT result, count(*) AS recordCount FROM records
     WHERE inspector_id = ? AND shift_id = ? AND created_at_ms >= ? AND ${IS_COUNTED}
     GROUP BY result`,
    [filter.inspectorId, filter.shiftId, filter.sinceMs],
  );
  const counts = new Map(rows.map(({ result, recordCount }) => [result, recordCount]));
  return {
    passedCount: counts.get('passed') ?? 0,
    alteredCount: counts.get('altered') ?? 0,
    rejectedCount: counts.get('rejected') ?? 0,
  };
}

/** Returns the oldest `limit` records in `state`. */
export async function listUnsyncedRecords(
  sql: SqlConnection,
  factoryId: string,
  { state, limit }: { state: 'pending' | 'failed'; limit: number },
): Promise<UnsyncedRecord[]> {
  // Literal conditions let SQLite use the partial indexes.
  const condition = state === 'failed' ? `state = 'failed'` : `is_queued = 1 AND state = 'pending'`;
  const rows = await sql.getAllAsync<Omit<UnsyncedRecord, 'record'> & { body: string }>(
    `SELECT body, error_code AS errorCode,
       (SELECT target.body ->> 'lineId' FROM records AS target
        WHERE target.id = coalesce(records.target_record_id, records.id)) AS lineId,
       (SELECT count(*) FROM photos WHERE record_id = records.id AND upload_state = 'pending') AS pendingPhotoCount
     FROM records WHERE factory_id = ? AND ${condition} ORDER BY sequence LIMIT ?`,
    [factoryId, limit],
  );
  return rows.map(({ body, ...row }) => ({ ...row, record: JSON.parse(body) as QualityRecord }));
}

/** Returns the HTTP status that failed the record, or null when it is not a failed local record. */
export async function findFailureStatus(
  sql: SqlConnection,
  recordId: string,
): Promise<number | null> {
  const [row] = await sql.getAllAsync<{ status: number }>(
    `SELECT error_status AS status FROM records WHERE id = ? AND state = 'failed'`,
    [recordId],
  );
  return row?.status ?? null;
}

/** Returns up to `limit` ids, of any factory, oldest acknowledgement first. */
export function listAcknowledgedIds(
  sql: SqlConnection,
  { beforeMs, limit }: { beforeMs: number; limit: number },
): Promise<string[]> {
  return selectValues(
    sql,
    `SELECT id FROM records WHERE acknowledged_at_ms < ? AND state = 'acknowledged'
     ORDER BY acknowledged_at_ms, sequence LIMIT ?`,
    [beforeMs, limit],
  );
}

export async function hasRecord(sql: SqlConnection, recordId: string): Promise<boolean> {
  const ids = await selectValues(sql, 'SELECT id FROM records WHERE id = ?', [recordId]);
  return ids.length > 0;
}
