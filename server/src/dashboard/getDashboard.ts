import {
  calculateTotals,
  indexById,
  type Dashboard,
  type Line,
  type Target,
} from '@topstitch/domain';
import type { Database } from '../database/createDatabase';
import { calculateHourlyTargetCount, calculateHourlyTotals } from './calculateHourlyTotals';
import { calculateLineTotals } from './calculateLineTotals';
import { calculateTargetProgress, type ShiftPlan } from './calculateTargetProgress';
import type { DashboardScope } from './dashboardScope';
import type { LineShiftCounts } from './figureQueries';
import { loadDashboardRows } from './loadDashboardRows';

/**
 * An archived line or shift counts, with its target, only on a date on which it has inspections.
 */
function selectWorkingLinesAndShifts(
  { factoryCatalog, lineIds, schedules }: DashboardScope,
  rows: readonly LineShiftCounts[],
  targets: readonly Target[],
): { lines: Line[]; plans: ShiftPlan[] } {
  const lines = factoryCatalog.catalog.lines
    .filter((line) => !lineIds || lineIds.includes(line.id))
    .filter((line) => !line.isArchived || rows.some((row) => row.lineId === line.id));
  const linesById = indexById(lines);
  const lineTargets = targets.filter((target) => linesById.has(target.lineId));
  const plans = schedules
    .filter(({ shiftId, isArchived }) => !isArchived || rows.some((row) => row.shiftId === shiftId))
    .map((schedule) => ({
      ...schedule,
      targets: lineTargets.filter((target) => target.shiftId === schedule.shiftId),
    }));
  return { lines, plans };
}

function getShiftStatus(plan: ShiftPlan | undefined, nowMs: number): Dashboard['shiftStatus'] {
  if (!plan || nowMs < plan.startMs) return 'upcoming';
  return nowMs < plan.endMs ? 'running' : 'ended';
}

export async function getDashboard(database: Database, scope: DashboardScope): Promise<Dashboard> {
  const { nowMs, factoryCatalog } = scope;
  const { lineRows, hourRows, targets, ...sections } = await loadDashboardRows(database, scope);
  const { lines, plans } = selectWorkingLinesAndShifts(scope, lineRows, targets);
  const [nearestPlan] = plans;

  return {
    date: nearestPlan?.productionDate ?? scope.endDate,
    generatedAt: new Date(nowMs).toISOString(),
    shiftStatus: getShiftStatus(nearestPlan, nowMs),
    totals: calculateTotals(lineRows),
    ...calculateTargetProgress(plans, lineRows, nowMs),
    hourlyTargetCount: nearestPlan ? calculateHourlyTargetCount(nearestPlan) : null,
    hourlyTotals: calculateHourlyTotals(plans, hourRows, factoryCatalog.catalog.factory.timeZone),
    lineTotals: calculateLineTotals(lines, plans, lineRows, nowMs),
    ...sections,
  };
}
