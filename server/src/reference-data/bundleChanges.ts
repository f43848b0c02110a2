import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../database/createDatabase';
import type { SyncCursor } from './syncCursor';

const ACTIVE_BUNDLE_DAYS = 30;
const MAX_BUNDLES_PER_PAGE = 500;

interface BundleScope {
  factoryId: string;
  lineIds: string[];
  /** A full download omits archived and inactive bundles, unless they have an open ticket. */
  isFullDownload: boolean;
}

function buildBundleScopeCondition(scope: BundleScope): RawBuilder<SqlBool> {
  const isOnLines = sql<SqlBool>`factory_id = ${scope.factoryId} and scope_line_ids && ${scope.lineIds}`;
  if (!scope.isFullDownload) return isOnLines;
  return sql`${isOnLines} and (
    (not is_archived and changed_at > now() - make_interval(days => ${ACTIVE_BUNDLE_DAYS}))
    or id in (
      select bundle_id from repair_tickets where factory_id = ${scope.factoryId} and state = 'open'
    )
  )`;
}

export async function countBundles(database: Database, scope: BundleScope): Promise<number> {
  const { bundleCount } = await database
    .selectFrom('bundles')
    .select((builder) => builder.fn.countAll<number>().as('bundleCount'))
    .where(buildBundleScopeCondition(scope))
    .executeTakeFirstOrThrow();
  return bundleCount;
}

/** Returns the positions of the next bundles after `after`, until they hold `pieceLimit` pieces. */
export async function listChangedBundles(
  database: Database,
  scope: BundleScope,
  after: SyncCursor['after'],
  pieceLimit: number,
): Promise<{ positions: SyncCursor['after'][]; hasMore: boolean }> {
  const candidates = await database
    .selectFrom('bundles')
    .select(['changeXid', 'id', 'quantity'])
    .where(buildBundleScopeCondition(scope))
    .where(sql<SqlBool>`(change_xid, id) > (${after.changeXid}::xid8, ${after.id}::uuid)`)
    .orderBy('changeXid')
    .orderBy('id')
    .limit(MAX_BUNDLES_PER_PAGE + 1)
    .execute();

  const positions: SyncCursor['after'][] = [];
  let pieceCount = 0;
  for (const { quantity, ...position } of candidates.slice(0, MAX_BUNDLES_PER_PAGE)) {
    if (pieceCount >= pieceLimit) break;
    positions.push(position);
    pieceCount += quantity;
  }
  return { positions, hasMore: positions.length < candidates.length };
}

/**
 * Returns the id of the oldest running transaction. Every change that is not yet visible has this
 * id or a later one, so a pull that starts there cannot miss a late commit.
 */
export async function getOldestRunningXid(database: Database): Promise<string> {
  const { xid } = await database
    .selectNoFrom(sql<string>`pg_snapshot_xmin(pg_current_snapshot())`.as('xid'))
    .executeTakeFirstOrThrow();
  return xid;
}
