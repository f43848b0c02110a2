import { getLookupKeys } from '@topstitch/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/createDatabase';

/** Selects `bundle_id`, `code_key` and `is_bundle` for the active pieces and bundles that match. */
export function selectCodeMatches(factoryId: string, codeKeys: string[]): RawBuilder<unknown> {
  const isMatch = sql`factory_id = ${factoryId} and code_key = any(${codeKeys}) and not is_archived`;
  return sql`
    select bundle_id, code_key, false as is_bundle from pieces where ${isMatch}
    union all
    select id, code_key, true from bundles where ${isMatch}
  `;
}

/** Prefers the most exact form of `scannedText`, and then a piece to a bundle. */
export async function findBundleIdByCode(
  database: Database,
  factoryId: string,
  scannedText: string,
): Promise<string | undefined> {
  const codeKeys = getLookupKeys(scannedText);
  const { rows } = await sql<{ bundleId: string }>`
    select bundle_id
    from (${selectCodeMatches(factoryId, codeKeys)}) as matches
    order by array_position(${codeKeys}::text[], code_key), is_bundle
    limit 1
  `.execute(database);
  return rows[0]?.bundleId;
}
