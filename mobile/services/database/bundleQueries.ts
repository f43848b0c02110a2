import type { Bundle, BundleState, PieceWithState } from '@topstitch/domain';
import type { SqlConnection } from '../device/types';
import { JSON_LIST, selectFirstBody } from './selectRows';

export interface CachedPiece {
  bundle: Bundle;
  piece: PieceWithState;
}

interface BundleMatch {
  bundleId: string;
  /** Whether pulls keep the cached bundle up to date. */
  isInScope: boolean;
}

/** Returns the bundle as the server last sent it, without local records. */
export function findCachedBundle(
  sql: SqlConnection,
  factoryId: string,
  bundleId: string,
): Promise<BundleState | null> {
  return selectFirstBody(
    sql,
    `SELECT json_object('bundle', json(body), 'pieces', json((
       SELECT json_group_array(json(body) ORDER BY piece_number) FROM pieces WHERE bundle_id = bundles.id
     ))) AS bundleState FROM bundles WHERE id = ? AND factory_id = ?`,
    [bundleId, factoryId],
  );
}

/**
 * Finds the bundle that has, or whose piece has, the first matching key of `codeKeys`. When a code
 * was reused, the bundle cached last wins.
 */
export async function findBundleByCode(
  sql: SqlConnection,
  factoryId: string,
  codeKeys: string[],
): Promise<BundleMatch | null> {
  for (const codeKey of codeKeys) {
    const [row] = await sql.getAllAsync<{ bundleId: string; isInScope: number }>(
      `SELECT id AS bundleId, is_in_scope AND download_number = (
         SELECT body ->> 'downloadNumber' FROM download_states WHERE factory_id = bundles.factory_id
       ) AS isInScope FROM bundles
       WHERE (code_key = ? OR id IN (SELECT bundle_id FROM pieces WHERE code_key = ?))
         AND factory_id = ?
       ORDER BY rowid DESC LIMIT 1`,
      [codeKey, codeKey, factoryId],
    );
    if (row) return { bundleId: row.bundleId, isInScope: row.isInScope === 1 };
  }
  return null;
}

/** Returns the pieces that match any of the criteria, in the order their bundles were cached. */
export async function listCachedPieces(
  sql: SqlConnection,
  factoryId: string,
  criteria: { pieceIds: string[]; codeKeys: string[] },
): Promise<CachedPiece[]> {
  const rows = await sql.getAllAsync<{ bundle: string; piece: string }>(
    `SELECT bundles.body AS bundle, pieces.body AS piece
     FROM pieces CROSS JOIN bundles ON bundles.id = pieces.bundle_id
     WHERE (pieces.id IN ${JSON_LIST} OR pieces.code_key IN ${JSON_LIST}) AND factory_id = ?
     ORDER BY bundles.rowid`,
    [JSON.stringify(criteria.pieceIds), JSON.stringify(criteria.codeKeys), factoryId],
  );
  return rows.map((row) => ({
    bundle: JSON.parse(row.bundle) as Bundle,
    piece: JSON.parse(row.piece) as PieceWithState,
  }));
}

export function listPiecesInRepair(
  sql: SqlConnection,
  lineId: string,
): Promise<{ pieceId: string; pieceCode: string }[]> {
  return sql.getAllAsync(
    `SELECT id AS pieceId, body ->> 'code' AS pieceCode FROM pieces WHERE repair_line_id = ?`,
    [lineId],
  );
}
