import { isDeepStrictEqual } from 'node:util';
import {
  buildBundleStates,
  getRecordPhotoIds,
  type BundleState,
  type QualityRecord,
} from '@topstitch/domain';
import type { Database } from '@topstitch/server/database/createDatabase';
import { sql } from 'kysely';
import { loadBundleState } from '@/store/sync/syncThunks';
import type { ConnectedDevice } from './createConnectedDevice';

/** Each query returns the rows that break the invariant it is named for. */
const INVARIANT_QUERIES = {
  'a piece has two open tickets': sql`
    select piece_id from repair_tickets where state = 'open' group by piece_id having count(*) > 1`,
  'a defect disagrees with its ticket': sql`
    select defects.id from defects join repair_tickets on repair_tickets.id = repair_ticket_id
    where status != 'voided' and (status = 'open') != (state = 'open')`,
  'the roll-up differs from the rows': sql`
    select hour_start, type from (
      select hour_start, type, passed_count, defective_count, rejected_count, defect_count,
        repaired_count, rejected_after_repair_count
      from hourly_totals
      union all
      select hour_start, inspections.type, -(result = 'passed')::int, -(result = 'altered')::int,
        -(result = 'rejected')::int, -defect_count, -(state = 'closed')::int, -(state = 'rejected')::int
      from inspections
      left join repair_tickets on inspection_id = inspections.id and state != 'withdrawn'
      where not is_voided
    ) as differences
    group by hour_start, type
    having (sum(passed_count), sum(defective_count), sum(rejected_count), sum(defect_count),
      sum(repaired_count), sum(rejected_after_repair_count)) != (0, 0, 0, 0, 0, 0)`,
};

export async function findServerViolations(
  database: Database,
  savedRecords: QualityRecord[],
): Promise<string[]> {
  // A record that is voided while failed stays, with its void, in `failed_records`. So does a
  // refused record that a supervisor deleted.
  const { rows } = await sql<{ id: string; inspectorId: string }>`
    select id, inspector_id from inspections
    union all select id, inspector_id from reinspections
    union all select id, inspector_id from voids
    union all select id, (record ->> 'inspectorId')::uuid from failed_records where state != 'failed'`.execute(
    database,
  );
  const inspectorIdsByRecordId = new Map(rows.map(({ id, inspectorId }) => [id, inspectorId]));
  const photos = await database.selectFrom('photos').select('id').execute();
  const photoIds = new Set(photos.map(({ id }) => id));

  const violations = savedRecords.flatMap((record) => {
    const name = `${record.recordType} ${record.id} of ${record.pieceCode}`;
    if (!inspectorIdsByRecordId.has(record.id)) return `${name} is lost`;
    if (inspectorIdsByRecordId.get(record.id) !== record.inspectorId) {
      return `${name} has another inspector`;
    }
    return getRecordPhotoIds(record).every((id) => photoIds.has(id)) ? [] : `${name} lacks a photo`;
  });
  if (rows.length !== savedRecords.length) {
    violations.push(`${savedRecords.length} records were saved, ${rows.length} are stored`);
  }
  for (const [description, query] of Object.entries(INVARIANT_QUERIES)) {
    const result = await query.execute(database);
    violations.push(...result.rows.map((row) => `${description}: ${JSON.stringify(row)}`));
  }
  return violations;
}

/** Compares what the device shows, after its incremental pulls, with a full download. */
export async function findDeviceViolations(device: ConnectedDevice): Promise<string[]> {
  const { pendingCount, failedCount } = device.summary;
  const violations =
    pendingCount + failedCount > 0
      ? [`a device has ${pendingCount} pending and ${failedCount} failed records`]
      : [];

  for (const serverState of await downloadBundleStates(device)) {
    const deviceState = await device.dispatch(loadBundleState(serverState.bundle.id));
    if (!isDeepStrictEqual(deviceState, serverState)) {
      violations.push(`a device disagrees with the server on bundle ${serverState.bundle.code}`);
    }
  }
  return violations;
}

async function downloadBundleStates({
  services: { syncApi },
}: ConnectedDevice): Promise<BundleState[]> {
  let page = await syncApi.fetchReferenceData(null);
  const bundleStates = buildBundleStates(page);
  while (page.hasMore) {
    page = await syncApi.fetchReferenceData(page.cursor);
    bundleStates.push(...buildBundleStates(page));
  }
  return bundleStates;
}
