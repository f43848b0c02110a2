import type { UnresolvedTotals } from '@topstitch/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/createDatabase';
import { buildCumulativeScopeCondition, type ReportScope } from '../reportScope';

export function getUnresolvedTotals(
  database: Database,
  scope: ReportScope,
): Promise<UnresolvedTotals> {
  const pieceCount = sql<number>`count(distinct piece_id)`;
  return database
    .selectFrom('defects')
    .select([
      pieceCount.as('pieceCount'),
      sql<number>`${pieceCount} filter (where production_date < ${scope.startDate})`.as(
        'previousPieceCount',
      ),
    ])
    .where(buildCumulativeScopeCondition('defects', scope))
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
}
