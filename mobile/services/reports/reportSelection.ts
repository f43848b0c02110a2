import {
  addDaysToDate,
  getShiftOccurrence,
  isShiftRunning,
  MINUTE_MS,
  type DateRange,
  type ReportFilters,
  type Shift,
} from '@topstitch/domain';

export const DATE_PRESETS = ['today', 'yesterday', 'last7Days', 'last30Days'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** Offsets in days from today to the first and the last date. */
const PRESET_OFFSETS: Record<DatePreset, [number, number]> = {
  today: [0, 0],
  yesterday: [-1, -1],
  last7Days: [-6, 0],
  last30Days: [-29, 0],
};

export type FilterField = Exclude<keyof ReportFilters, keyof DateRange>;

/** What the user chose. A preset stays relative, so Today moves on with the production date. */
export interface ReportSelection extends Pick<ReportFilters, FilterField> {
  period: DatePreset | DateRange;
}

/** Returns the factory's calendar date, or the day before while only its night shift is running. */
export function getCurrentProductionDate(
  shifts: readonly Shift[],
  timeMs: number,
  utcOffsetMinutes: number,
): string {
  const runningDates = shifts
    .filter((shift) => !shift.isArchived && isShiftRunning(shift, timeMs, utcOffsetMinutes))
    .map((shift) => getShiftOccurrence(shift, timeMs, utcOffsetMinutes).productionDate);
  const calendarDate = new Date(timeMs + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
  return runningDates.sort().pop() ?? calendarDate;
}

export function resolvePeriod(period: ReportSelection['period'], today: string): DateRange {
  if (typeof period !== 'string') return period;
  const [startOffset, endOffset] = PRESET_OFFSETS[period];
  return { startDate: addDaysToDate(today, startOffset), endDate: addDaysToDate(today, endOffset) };
}
