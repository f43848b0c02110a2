import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../database/createDatabase';

/** The assignments that make devices download an updated bundle again. */
export const bundleChangeAssignments = sql`
  version = bundles.version + 1, change_xid = pg_current_xact_id(), changed_at = now()
`;

/**
 * Call it in the transaction of every catalog write, including users and targets.
 * Returns the new version.
 */
export async function incrementCatalogVersion(
  database: Database,
  factoryId: string,
): Promise<number> {
  const { catalogVersion } = await database
    .updateTable('factories')
    .set((builder) => ({ catalogVersion: builder('catalogVersion', '+', 1) }))
    .where('id', '=', factoryId)
    .returning('catalogVersion')
    .executeTakeFirstOrThrow();
  return catalogVersion;
}

/**
 * Call it in the transaction that updated the bundles or their pieces, after the update. A moved
 * bundle keeps its old line in scope, so that line's devices receive the move.
 */
export async function markBundlesChanged(
  database: Database,
  bundleIds: readonly string[],
): Promise<void> {
  await sql`
    update bundles
    set ${bundleChangeAssignments},
      scope_line_ids = array(select distinct unnest(scope_line_ids || line_id))
    where id = any(${bundleIds})
  `.execute(database);
}

/**
 * Makes every device download all data and resend its records. Resets `changeXid`, because the
 * transaction ids in a restored backup can be ahead of the cluster's. Returns the new epoch.
 */
export function rotateSyncEpoch(database: Database): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    const syncEpoch = randomUUID();
    await transaction.updateTable('serverState').set({ syncEpoch }).execute();
    await sql`update bundles set change_xid = pg_current_xact_id()`.execute(transaction);
    return syncEpoch;
  });
}
