import {
  findLatestRecordId,
  type InspectionRecord,
  type ReinspectionRecord,
  type User,
} from '@topstitch/domain';
import { listRecentResults } from '../database/recordQueries';
import type { SqlConnection } from '../device/types';
import { resolvePieces } from './loadPieceStates';

const RECENT_RECORD_COUNT = 20;

export interface RecentRecord {
  record: InspectionRecord | ReinspectionRecord;
  /** Whether the record is still its piece's latest. */
  canUndo: boolean;
}

/** Returns the user's latest non-voided results on this device, newest first. */
export async function loadRecentRecords(sql: SqlConnection, user: User): Promise<RecentRecord[]> {
  const records = await listRecentResults(sql, user.id, RECENT_RECORD_COUNT);
  const pieces = await resolvePieces(sql, user.factoryId, records);
  const latestIds = new Set(pieces.map(({ state }) => findLatestRecordId(state)));
  return records.map((record) => ({ record, canUndo: latestIds.has(record.id) }));
}
