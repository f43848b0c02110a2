import { calculateTotals, type LineTotals } from '@topstitch/domain';
import { groupBy } from '../collections';
import { calculateTargetProgress, type ShiftPlan } from './calculateTargetProgress';
import type { LineShiftCounts } from './figureQueries';

/** Ranks `lines` by DHU, highest first. Lines with no inspections come last, in their own order. */
export function calculateLineTotals(
  lines: readonly { id: string; name: string }[],
  plans: readonly ShiftPlan[],
  rows: readonly LineShiftCounts[],
  nowMs: number,
): LineTotals[] {
  const rowsByLineId = groupBy(rows, (row) => row.lineId);
  const targets = plans.flatMap((plan) => plan.targets);
  const targetsByLineId = groupBy(targets, (target) => target.lineId);

  return lines
    .map(({ id: lineId, name: lineName }) => {
      const lineRows = rowsByLineId.get(lineId) ?? [];
      const lineTargets = targetsByLineId.get(lineId) ?? [];
      const linePlans = plans.map((plan) => ({
        ...plan,
        targets: lineTargets.filter((target) => target.shiftId === plan.shiftId),
      }));
      const progress = calculateTargetProgress(linePlans, lineRows, nowMs);
      return { lineId, lineName, ...calculateTotals(lineRows), ...progress };
    })
    .sort((first, second) => (second.dhuPercent ?? -1) - (first.dhuPercent ?? -1));
}
