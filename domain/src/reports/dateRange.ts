import { DAY_MS } from '../durations';

/** Production dates, both inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Adds `dayCount` days, which may be negative, to a `YYYY-MM-DD` date. */
export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
}

/** Returns the range of equal length that ends on the day before `range` starts. */
export function getPreviousRange(range: DateRange): DateRange {
  return {
    startDate: addDaysToDate(range.startDate, -countRangeDays(range)),
    endDate: addDaysToDate(range.startDate, -1),
  };
}
