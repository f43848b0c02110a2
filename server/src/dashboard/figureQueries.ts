import type { ResultCounts, TopDefect } from '@topstitch/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../database/createDatabase';
import { selectResultCounts } from '../reports/selectResultCounts';
import { buildDashboardCondition, type DashboardScope } from './dashboardScope';

const TOP_DEFECT_COUNT = 3;

export type LineShiftCounts = ResultCounts & { lineId: string; shiftId: string; hourStart: null };
export type HourCounts = ResultCounts & { hourStart: string };

/** Sums the roll-up by line and shift, and by hour, in one scan. */
export function buildResultCountsQuery(
  database: Database,
  scope: DashboardScope,
): Expression<LineShiftCounts | HourCounts> {
  return selectResultCounts(database, buildDashboardCondition('hourlyTotals', scope))
    .select(['lineId', 'shiftId', 'hourStart'])
    .groupBy(sql`grouping sets ((line_id, shift_id), (hour_start))`)
    .$castTo<LineShiftCounts | HourCounts>();
}

export function buildTopDefectTypesQuery(scope: DashboardScope): RawBuilder<TopDefect> {
  return sql`(
    select defect_type_id, sum(count) as defect_count
    from defects
    where ${buildDashboardCondition('defects', scope)} and status != 'voided'
    group by defect_type_id
    order by defect_count desc, (select code from defect_types where id = defect_type_id)
    limit ${TOP_DEFECT_COUNT}
  )`;
}

/** Counts tickets, not altered inspections, because two alters of one piece share a ticket. */
export function buildOpenRepairCountQuery(scope: DashboardScope): RawBuilder<number> {
  return sql`(
    select count(*) from repair_tickets
    where ${buildDashboardCondition('repairTickets', scope)} and state = 'open'
  )`;
}
