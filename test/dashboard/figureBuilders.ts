import {
  calculateTotals,
  type HourTotals,
  type Line,
  type LineTotals,
  type ResultCounts,
  type Totals,
} from '@topstitch/domain';

/** Omitted counts are 0. */
export function buildTotals(counts: Partial<ResultCounts> = {}): Totals {
  return calculateTotals([{ ...calculateTotals([]), ...counts }]);
}

export function buildHourTotals(label: string, overrides: Partial<HourTotals> = {}): HourTotals {
  return {
    ...buildTotals(overrides),
    hourStart: `2026-07-13T${label}:00.000Z`,
    label,
    targetCount: null,
    isOvertime: false,
    ...overrides,
  };
}

export function buildLineTotals(line: Line, overrides: Partial<LineTotals> = {}): LineTotals {
  return {
    ...buildTotals(overrides),
    lineId: line.id,
    lineName: line.name,
    targetCount: null,
    expectedCount: null,
    paceDifference: null,
    ...overrides,
  };
}
