import type { Totals } from '../schemas/totals';

/** The additive part of `Totals`. */
export type ResultCounts = Omit<Totals, 'inspectedCount' | 'dhuPercent' | 'rightFirstTimePercent'>;

/**
 * Returns `count / totalCount` as a percentage, rounded half up to 1 decimal. Integer arithmetic
 * keeps halves exact.
 */
export function calculatePercent(count: number, totalCount: number): number | null {
  if (totalCount === 0) return null;
  return Math.floor((count * 2000 + totalCount) / (totalCount * 2)) / 10;
}

function sumField(rows: readonly ResultCounts[], field: keyof ResultCounts): number {
  return rows.reduce((sum, row) => sum + row[field], 0);
}

/** Sums `rows` and derives the percentages from the summed counts. */
export function calculateTotals(rows: readonly ResultCounts[]): Totals {
  const passedCount = sumField(rows, 'passedCount');
  const defectiveCount = sumField(rows, 'defectiveCount');
  const rejectedCount = sumField(rows, 'rejectedCount');
  const defectCount = sumField(rows, 'defectCount');
  const inspectedCount = passedCount + defectiveCount + rejectedCount;

  return {
    inspectedCount,
    passedCount,
    defectiveCount,
    rejectedCount,
    defectCount,
    dhuPercent: calculatePercent(defectCount, inspectedCount),
    rightFirstTimePercent: calculatePercent(passedCount, inspectedCount),
    repairedCount: sumField(rows, 'repairedCount'),
    rejectedAfterRepairCount: sumField(rows, 'rejectedAfterRepairCount'),
  };
}
