import { getCodeKey, type BundleState } from '@topstitch/domain';
import type { SqlConnection } from '../device/types';
import { getDownloadNumber } from './downloadStates';
import { requeueFailedRecordsOfBundles } from './outbox';
import { JSON_LIST, selectValues } from './selectRows';

/** Replaces each bundle whole, unless the cached version is the same or newer. */
export async function storeBundles(
  sql: SqlConnection,
  factoryId: string,
  bundleStates: BundleState[],
  source: 'pull' | 'lookup' | 'acknowledgement',
): Promise<void> {
  if (bundleStates.length === 0) return;
  const bundleIdsJson = JSON.stringify(bundleStates.map(({ bundle }) => bundle.id));
  const cachedRows = await sql.getAllAsync<{ id: string; version: number }>(
    `SELECT id, version FROM bundles WHERE id IN ${JSON_LIST}`,
    [bundleIdsJson],
  );
  const cachedVersions = new Map(cachedRows.map(({ id, version }) => [id, version]));
  const newerStates = bundleStates.filter(
    ({ bundle }) => bundle.version > (cachedVersions.get(bundle.id) ?? -1),
  );
  if (newerStates.length > 0) {
    await upsertBundleRows(sql, factoryId, newerStates);
    await replacePieceRows(sql, newerStates);
    // They must reach the server ahead of any record that is saved for the new bundle state.
    await requeueFailedRecordsOfBundles(sql, factoryId, newerStates);
  }

  // Only a bundle that a pull has delivered since the last full download is kept up to date.
  const downloadNumber = await getDownloadNumber(sql, factoryId);
  await sql.runAsync(
    `UPDATE bundles
     SET is_in_scope = ? OR (is_in_scope AND download_number = ?), download_number = ?
     WHERE id IN ${JSON_LIST}`,
    [Number(source === 'pull'), downloadNumber, downloadNumber, bundleIdsJson],
  );
}

async function upsertBundleRows(
  sql: SqlConnection,
  factoryId: string,
  bundleStates: BundleState[],
): Promise<void> {
  const rows = bundleStates.map(({ bundle }) => [
    bundle.id,
    bundle.styleId,
    bundle.isArchived ? null : getCodeKey(bundle.code),
    bundle.version,
    bundle,
  ]);
  await sql.runAsync(
    `INSERT INTO bundles (factory_id, id, style_id, code_key, version, body)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value -> 4
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET style_id = excluded.style_id, code_key = excluded.code_key,
       version = excluded.version, body = excluded.body`,
    [factoryId, JSON.stringify(rows)],
  );
}

async function replacePieceRows(sql: SqlConnection, bundleStates: BundleState[]): Promise<void> {
  const rows = bundleStates.flatMap(({ bundle, pieces }) =>
    pieces.map((piece) => [
      piece.id,
      bundle.id,
      piece.pieceNumber,
      bundle.isArchived ? null : getCodeKey(piece.code),
      piece.openRepairTicket?.lineId ?? null,
      piece,
    ]),
  );
  await sql.runAsync(
    `DELETE FROM pieces WHERE bundle_id IN ${JSON_LIST} AND id NOT IN ${JSON_LIST}`,
    [
      JSON.stringify(bundleStates.map(({ bundle }) => bundle.id)),
      JSON.stringify(rows.map(([pieceId]) => pieceId)),
    ],
  );
  // An acknowledgement usually changes one piece of its bundle, so equal rows are not rewritten.
  await sql.runAsync(
    `INSERT INTO pieces (id, bundle_id, piece_number, code_key, repair_line_id, body)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value -> 5
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET bundle_id = excluded.bundle_id,
       piece_number = excluded.piece_number, code_key = excluded.code_key,
       repair_line_id = excluded.repair_line_id, body = excluded.body
     WHERE body != excluded.body OR code_key IS NOT excluded.code_key`,
    [JSON.stringify(rows)],
  );
}

/** Lets any version replace the cached bundles, because a restore takes versions backwards. */
export async function resetBundleVersions(sql: SqlConnection, factoryId: string): Promise<void> {
  await sql.runAsync('UPDATE bundles SET version = -1 WHERE factory_id = ?', [factoryId]);
}

interface StaleBundleFilter {
  /** The lines that the latest full download covered. */
  lineIds: string[];
  /** Other lines keep the bundles of this download and later ones. */
  minDownloadNumber: number;
  limit: number;
}

/**
 * Deletes up to `limit` bundles that the latest full download omitted, that no other line needs and
 * that have no unacknowledged record. Returns the number deleted.
 */
export async function deleteStaleBundles(
  sql: SqlConnection,
  factoryId: string,
  { lineIds, minDownloadNumber, limit }: StaleBundleFilter,
): Promise<number> {
  const downloadNumber = await getDownloadNumber(sql, factoryId);
  const lineIdsJson = JSON.stringify(lineIds);
  const bundleIds = await selectValues(
    sql,
    `SELECT id FROM bundles WHERE factory_id = ? AND download_number < ?
       AND (download_number < ? OR body ->> 'lineId' IN ${JSON_LIST}
         OR id IN (SELECT bundle_id FROM pieces WHERE repair_line_id IN ${JSON_LIST}))
       AND NOT EXISTS (
         SELECT 1 FROM pieces JOIN records ON records.piece_key = pieces.id
         WHERE pieces.bundle_id = bundles.id AND records.state != 'acknowledged'
       )
     LIMIT ?`,
    [factoryId, downloadNumber, minDownloadNumber, lineIdsJson, lineIdsJson, limit],
  );
  const parameters = [JSON.stringify(bundleIds)];
  await sql.runAsync(`DELETE FROM pieces WHERE bundle_id IN ${JSON_LIST}`, parameters);
  await sql.runAsync(`DELETE FROM bundles WHERE id IN ${JSON_LIST}`, parameters);
  return bundleIds.length;
}
