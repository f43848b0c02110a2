import type { ResultCounts, TopDefect } from '@topstitch/domain';
import { sql } from 'kysely';
import type { Database } from '../database/createDatabase';
import { buildScopeCondition } from '../reports/reportScope';
import { selectResultCounts } from '../reports/selectResultCounts';
import { buildScheduleCondition, type DashboardScope } from './dashboardScope';

const TOP_DEFECT_COUNT = 3;

export type LineShiftCounts = ResultCounts & { lineId: string; shiftId: string };
export type HourCounts = ResultCounts & { hourStart: string };

export function loadLineShiftCounts(
  database: Database,
  scope: DashboardScope,
): Promise<LineShiftCounts[]> {
  return selectResultCounts(database, scope)
    .select(['lineId', 'shiftId'])
    .where(buildScheduleCondition(scope))
    .groupBy(['lineId', 'shiftId'])
    .execute();
}

export function loadHourCounts(database: Database, scope: DashboardScope): Promise<HourCounts[]> {
  return selectResultCounts(database, scope)
    .select('hourStart')
    .where(buildScheduleCondition(scope))
    .groupBy('hourStart')
    .execute();
}

export function loadTopDefectTypes(
  database: Database,
  scope: DashboardScope,
): Promise<TopDefect[]> {
  return database
    .selectFrom('defects')
    .select(({ fn }) => ['defectTypeId', fn.sum<number>('count').as('defectCount')])
    .where(buildScopeCondition('defects', scope))
    .where(buildScheduleCondition(scope))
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
    .where(buildScopeCondition('repairTickets', scope))
    .where(buildScheduleCondition(scope))
    .where('state', '=', 'open')
    .executeTakeFirstOrThrow();
  return ticketCount;
}
