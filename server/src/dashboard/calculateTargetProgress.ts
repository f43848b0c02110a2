import { calculateTotals, type Target, type TargetProgress } from '@topstitch/domain';
import { groupBy } from '../collections';
import type { LineShiftCounts } from './figureQueries';
import { calculateWorkingFraction, type ShiftSchedule, type TimeRange } from './shiftSchedule';

/** A shift's schedule with the target of each line that has one. */
export interface ShiftPlan extends ShiftSchedule {
  targets: Target[];
}

export function sumTargetPieces(targets: readonly Target[]): number {
  return targets.reduce((sum, target) => sum + target.pieces, 0);
}

/** Returns the number of pieces that `plans` expect within `range`. */
export function calculateExpectedCount(plans: readonly ShiftPlan[], range: TimeRange): number {
  const expectedCount = plans.reduce(
    (sum, plan) => sum + sumTargetPieces(plan.targets) * calculateWorkingFraction(plan, range),
    0,
  );
  return Math.round(expectedCount);
}

/** The pace excludes a line or shift without a target, whose count would offset a deficit. */
export function calculateTargetProgress(
  plans: readonly ShiftPlan[],
  rows: readonly LineShiftCounts[],
  nowMs: number,
): TargetProgress {
  const targets = plans.flatMap((plan) => plan.targets);
  if (targets.length === 0) return { targetCount: null, expectedCount: null, paceDifference: null };

  const targetsByLineId = groupBy(targets, (target) => target.lineId);
  const rowsWithTarget = rows.filter((row) =>
    targetsByLineId.get(row.lineId)?.some((target) => target.shiftId === row.shiftId),
  );
  const expectedCount = calculateExpectedCount(plans, { startMs: -Infinity, endMs: nowMs });
  return {
    targetCount: sumTargetPieces(targets),
    expectedCount,
    paceDifference: calculateTotals(rowsWithTarget).inspectedCount - expectedCount,
  };
}
