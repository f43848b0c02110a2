import { getLookupKeys, getRecordPhotoIds, type QualityRecord } from '@topstitch/domain';
import { sql, type RawBuilder } from 'kysely';
import { selectCodeMatches } from '../../bundles/findBundleIdByCode';
import { selectBundleHistories } from '../../bundles/loadBundleHistories';
import type { Database } from '../../database/createDatabase';
import { preparedMarker } from '../../database/preparedStatements';
import { toUuidArray } from '../../database/sqlHelpers';
import type { StoredState } from '../ingestTypes';
import { getReferencedRecordIds } from '../rules/recordFields';
import { loadStoredContents } from './loadStoredContents';

type QueriedState = Omit<StoredState, 'contents'>;
type UuidArray = RawBuilder<string[]>;

/** The keys by which a batch refers to stored rows. */
interface BatchKeys {
  factoryId: string;
  codeKeys: string[];
  recordIds: UuidArray;
  referencedIds: UuidArray;
  pieceIds: UuidArray;
  ticketIds: UuidArray;
  photoIds: UuidArray;
}

function getBatchKeys(factoryId: string, records: QualityRecord[]): BatchKeys {
  const inspections = records.filter((record) => record.recordType === 'inspection');
  const alters = inspections.filter(({ result }) => result === 'altered');
  return {
    factoryId,
    codeKeys: inspections.flatMap(({ pieceCode }) => getLookupKeys(pieceCode)),
    recordIds: toUuidArray(records.map(({ id }) => id)),
    referencedIds: toUuidArray(records.flatMap(getReferencedRecordIds)),
    pieceIds: toUuidArray(records.flatMap(({ pieceId }) => pieceId ?? [])),
    ticketIds: toUuidArray(alters.map(({ id, repairTicketId }) => repairTicketId ?? id)),
    photoIds: toUuidArray(records.flatMap(getRecordPhotoIds)),
  };
}

/**
 * Locks every bundle that the batch can change, which serializes all writes to a piece. Locking in
 * id order prevents deadlocks between batches.
 */
async function lockBundles(transaction: Database, keys: BatchKeys): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    ${preparedMarker}
    select id
    from bundles
    where factory_id = ${keys.factoryId} and id = any(array(
      select bundle_id from (${selectCodeMatches(keys.factoryId, keys.codeKeys)}) as matches
      union all
      select bundle_id from pieces where id = any(${keys.pieceIds}::uuid[] || array(
        select piece_id from inspections where id = any(${keys.recordIds} || ${keys.referencedIds})
        union all
        select piece_id from reinspections where id = any(${keys.referencedIds})
      ))
    ))
    order by id
    for no key update
  `.execute(transaction.withoutPlugins());
  return rows.map(({ id }) => id);
}

function toJsonArray<Items>(query: RawBuilder<unknown>): RawBuilder<Items> {
  return sql`(select coalesce(json_agg(items), '[]') from (${query}) as items)`;
}

async function readStoredState(
  transaction: Database,
  { factoryId, recordIds, referencedIds, pieceIds, ticketIds, photoIds }: BatchKeys,
  bundleIds: string[],
): Promise<QueriedState> {
  // Record, ticket and piece ids are unique across factories, so those lookups are not scoped.
  // Nothing that they find is sent to the client.
  const records = toJsonArray<StoredState['records']>(sql`
    select id, content_hash as "contentHash", piece_id as "pieceId"
    from (
      select id, content_hash, piece_id from inspections
      union all select id, content_hash, piece_id from reinspections
      union all select id, content_hash, piece_id from voids
    ) as records
    where id = any(${recordIds})
  `);
  const failedRecords = toJsonArray<StoredState['failedRecords']>(sql`
    select id, line_id as "lineId", parent_record_id as "parentRecordId", record, state,
      error_code as "errorCode", error_message as "errorMessage"
    from failed_records
    where factory_id = ${factoryId}
      and (id = any(${recordIds} || ${referencedIds}) or parent_record_id = any(${referencedIds}))
    order by id
    for update
  `);
  const measurements = toJsonArray<StoredState['measurements']>(sql`
    select inspection_id as "inspectionId", spec_id as "specId", value::text,
      within_tolerance as "withinTolerance"
    from measurements
    where inspection_id = any(${referencedIds})
  `);
  const storedPhotoIds = sql<string[]>`array(
    select id from photos where factory_id = ${factoryId} and id = any(${photoIds})
  )`;
  const usedTicketIds = sql<string[]>`array(
    select id from repair_tickets where id = any(${ticketIds})
  )`;
  const foreignPieceIds = sql<string[]>`array(
    select id from pieces where id = any(${pieceIds}) and factory_id <> ${factoryId}
  )`;

  const { rows } = await sql<QueriedState>`
    ${preparedMarker}
    select
      ${selectBundleHistories(factoryId, bundleIds)} as bundles,
      ${records} as records,
      ${failedRecords} as "failedRecords",
      ${measurements} as measurements,
      ${storedPhotoIds} as "photoIds",
      ${usedTicketIds} as "usedTicketIds",
      ${foreignPieceIds} as "foreignPieceIds"
  `.execute(transaction.withoutPlugins());
  return rows[0] as QueriedState;
}

/** Locks first and reads in a later statement, which sees what the previous lock holder wrote. */
export async function loadStoredState(
  transaction: Database,
  factoryId: string,
  records: QualityRecord[],
): Promise<StoredState> {
  const keys = getBatchKeys(factoryId, records);
  const bundleIds = await lockBundles(transaction, keys);
  const state = await readStoredState(transaction, keys, bundleIds);
  const storedIds = state.records.map(({ id }) => id);
  return { contents: await loadStoredContents(transaction, factoryId, storedIds), ...state };
}
