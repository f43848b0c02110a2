import { calculateTotals, type HourTotals } from '@topstitch/domain';
import { millisecondsInHour } from 'date-fns/constants';
import { formatLocalTime } from '../reports/localTime';
import { calculateExpectedCount, sumTargetPieces, type ShiftPlan } from './calculateTargetProgress';
import type { HourCounts } from './figureQueries';
import { calculateWorkingMs, listScheduledHourStartsMs } from './shiftSchedule';

/** Returns the target for one full working hour, or null without a target or working time. */
export function calculateHourlyTargetCount(plan: ShiftPlan): number | null {
  const workingHours = calculateWorkingMs(plan) / millisecondsInHour;
  if (plan.targets.length === 0 || workingHours === 0) return null;
  return Math.round(sumTargetPieces(plan.targets) / workingHours);
}

export function calculateHourlyTotals(
  plans: readonly ShiftPlan[],
  rows: readonly HourCounts[],
  timeZone: string,
): HourTotals[] {
  const scheduledStartsMs = plans.flatMap((plan) => listScheduledHourStartsMs(plan, timeZone));
  const workedStartsMs = rows.map((row) => Date.parse(row.hourStart));
  const hasTarget = plans.some((plan) => plan.targets.length > 0);

  return [...new Set([...scheduledStartsMs, ...workedStartsMs])]
    .sort((firstMs, secondMs) => firstMs - secondMs)
    .map((startMs) => {
      const endMs = startMs + millisecondsInHour;
      return {
        ...calculateTotals(rows.filter((row) => Date.parse(row.hourStart) === startMs)),
        hourStart: new Date(startMs).toISOString(),
        label: formatLocalTime(startMs, timeZone),
        targetCount: hasTarget ? calculateExpectedCount(plans, { startMs, endMs }) : null,
        isOvertime: !scheduledStartsMs.includes(startMs),
      };
    });
}
