import { sql } from 'kysely';
import type { Database } from '../../database/createDatabase';
import { buildScopeCondition, type ReportScope } from '../reportScope';

/** Device clocks can put a Close before its Alter; that repair counts as 0 seconds. */
export async function getMedianRepairSeconds(
  database: Database,
  scope: ReportScope,
): Promise<number | null> {
  const repairSeconds = sql`greatest(date_part('epoch', closed_at - created_at), 0)`;
  const { medianSeconds } = await database
    .selectFrom('repairTickets')
    .select(
      sql<number | null>`percentile_cont(0.5) within group (order by ${repairSeconds})`.as(
        'medianSeconds',
      ),
    )
    .where(buildScopeCondition('repairTickets', scope))
    .where('state', '=', 'closed')
    .executeTakeFirstOrThrow();
  return medianSeconds === null ? null : Math.round(medianSeconds);
}
