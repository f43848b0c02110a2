import type { ResultCounts, TopDefect } from '@topstitch/domain';
import { sql } from 'kysely';
import type { Database } from '../database/createDatabase';
import { selectResultCounts } from '../reports/selectResultCounts';
import { buildDashboardCondition, type DashboardScope } from './dashboardScope';

const TOP_DEFECT_COUNT = 3;

export type LineShiftCounts = ResultCounts & { lineId: string; shiftId: string };
export type HourCounts = ResultCounts & { hourStart: string };

/** Sums the roll-up by line and shift, and by hour, in one scan. */
export async function loadResultCounts(
  database: Database,
  scope: DashboardScope,
): Promise<{ lineRows: LineShiftCounts[]; hourRows: HourCounts[] }> {
  const rows = await selectResultCounts(database, buildDashboardCondition('hourlyTotals', scope))
    .select(['lineId', 'shiftId', 'hourStart'])
    .groupBy(sql`grouping sets ((line_id, shift_id), (hour_start))`)
    .$castTo<(LineShiftCounts & { hourStart: null }) | HourCounts>()
    .execute();
  return {
    lineRows: rows.filter((row) => row.hourStart === null),
    hourRows: rows.filter((row) => row.hourStart !== null),
  };
}

export function loadTopDefectTypes(
  database: Database,
  scope: DashboardScope,
): Promise<TopDefect[]> {
  return database
    .selectFrom('defects')
    .select(({ fn }) => ['defectTypeId', fn.sum<number>('count').as('defectCount')])
    .where(buildDashboardCondition('defects', scope))
    .where('status', '!=', 'voided')
    .groupBy('defectTypeId')
    .orderBy('defectCount', 'desc')
    .orderBy(sql`(select code from defect_types where id = defect_type_id)`)
    .limit(TOP_DEFECT_COUNT)
    .execute();
}

/** Counts tickets, not altered inspections, because two alters of one piece share a ticket. */
export async function countOpenRepairs(database: Database, scope: DashboardScope): Promise<number> {
  const { ticketCount } = await database
    .selectFrom('repairTickets')
    .select(({ fn }) => fn.countAll<number>().as('ticketCount'))
    .where(buildDashboardCondition('repairTickets', scope))
    .where('state', '=', 'open')
    .executeTakeFirstOrThrow();
  return ticketCount;
}
