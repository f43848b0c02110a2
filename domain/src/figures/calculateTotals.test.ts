import { describe, expect, it } from 'vitest';
import { calculateTotals } from './calculateTotals';

const ZERO_COUNTS = {
  passedCount: 0,
  defectiveCount: 0,
  rejectedCount: 0,
  defectCount: 0,
  repairedCount: 0,
  rejectedAfterRepairCount: 0,
};

describe('calculateTotals', () => {
  it('counts defects, not defective pieces, in DHU', () => {
    const totals = calculateTotals([
      { ...ZERO_COUNTS, passedCount: 185, defectiveCount: 15, defectCount: 60 },
    ]);

    expect(totals).toMatchObject({ inspectedCount: 200, defectiveCount: 15, dhuPercent: 30 });
  });

  it('derives the DHU of several lines from their summed counts', () => {
    const totals = calculateTotals([
      { ...ZERO_COUNTS, passedCount: 80, defectCount: 12 },
      { ...ZERO_COUNTS, passedCount: 120, defectCount: 18 },
      { ...ZERO_COUNTS, passedCount: 50, defectCount: 5 },
    ]);

    expect(totals.dhuPercent).toBe(14);
  });

  it('rounds an exact half up', () => {
    const totals = calculateTotals([{ ...ZERO_COUNTS, passedCount: 80, defectCount: 23 }]);

    expect(totals.dhuPercent).toBe(28.8);
  });

  it('allows a DHU above 100', () => {
    const totals = calculateTotals([{ ...ZERO_COUNTS, defectiveCount: 2, defectCount: 3 }]);

    expect(totals.dhuPercent).toBe(150);
  });

  it('excludes repaired pieces from right first time', () => {
    const totals = calculateTotals([
      { ...ZERO_COUNTS, passedCount: 2, defectiveCount: 1, repairedCount: 1 },
    ]);

    expect(totals.rightFirstTimePercent).toBe(66.7);
  });

  it('returns null percentages when nothing was inspected', () => {
    expect(calculateTotals([])).toMatchObject({ dhuPercent: null, rightFirstTimePercent: null });
  });
});
