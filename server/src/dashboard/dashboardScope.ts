import type { DashboardQuery } from '@topstitch/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Session } from '../auth/sessions';
import type { CatalogCache } from '../reference-data/CatalogCache';
import { formatLocalDate } from '../reports/localTime';
import {
  buildCumulativeScopeCondition,
  resolveReportScope,
  type ReportScope,
} from '../reports/reportScope';
import {
  calculateDistanceMs,
  createShiftSchedule,
  getShiftProductionDate,
  type ShiftSchedule,
} from './shiftSchedule';

/** A report scope in which each shift has one production date. */
export interface DashboardScope extends ReportScope {
  nowMs: number;
  /** The one nearest to `nowMs` is first. */
  schedules: ShiftSchedule[];
}

export async function resolveDashboardScope(
  catalogCache: CatalogCache,
  session: Session,
  { date, ...filters }: DashboardQuery,
  nowMs: number,
): Promise<DashboardScope> {
  const { timeZone } = session.factory;
  const { catalog } = await catalogCache.getCatalog(session);
  const schedules = catalog.shifts
    .filter((shift) => !filters.shiftId || shift.id === filters.shiftId)
    .map((shift) => {
      const productionDate = date ?? getShiftProductionDate(shift, nowMs, timeZone);
      return createShiftSchedule(shift, productionDate, timeZone);
    })
    .sort(
      (first, second) => calculateDistanceMs(first, nowMs) - calculateDistanceMs(second, nowMs),
    );

  const dates = schedules.map((schedule) => schedule.productionDate).sort();
  const startDate = dates[0] ?? date ?? formatLocalDate(nowMs, timeZone);
  const endDate = dates.at(-1) ?? startDate;
  const scope = await resolveReportScope(catalogCache, session, { ...filters, startDate, endDate });
  return { ...scope, nowMs, schedules };
}

/**
 * Matches the rows of `scope` in `table` on each shift's own production date. `startDate` is
 * implied, and repeating it makes the planner underestimate the row count.
 */
export function buildDashboardCondition(table: string, scope: DashboardScope): RawBuilder<SqlBool> {
  const conditions = scope.schedules.map(
    ({ shiftId, productionDate }) =>
      sql`shift_id = ${shiftId} and production_date = ${productionDate}`,
  );
  const isScheduled = sql.join([sql`false`, ...conditions], sql` or `);
  return sql`(${buildCumulativeScopeCondition(table, scope)} and (${isScheduled}))`;
}
