import { addDaysToDate, countRangeDays, MAX_REPORT_DAYS } from '@topstitch/domain';

const DAYS_PER_WEEK = 7;
/** Every month gets the same number of rows, so the calendar keeps its height. */
const WEEK_COUNT = 6;

/** A range that is being picked. `endDate` is null between the first and the second tap. */
export interface RangeSelection {
  startDate: string;
  endDate: string | null;
}

/** Returns the `YYYY-MM` month of a `YYYY-MM-DD` date. */
export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}

export function addMonthsToMonth(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonthOfDate(firstDay.toISOString());
}

/** Returns the dates of the weeks that cover `month`. `firstWeekday` is 0 for Sunday. */
export function buildCalendarWeeks(month: string, firstWeekday: number): string[][] {
  const firstDate = `${month}-01`;
  const leadingDayCount =
    (new Date(firstDate).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDaysToDate(firstDate, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount),
    ),
  );
}

/** A first tap starts a range and a second one completes it, in either direction. */
export function selectRangeDate(selection: RangeSelection, date: string): RangeSelection {
  if (selection.endDate !== null) return { startDate: date, endDate: null };
  return date < selection.startDate
    ? { startDate: date, endDate: selection.startDate }
    : { startDate: selection.startDate, endDate: date };
}

/** False for a date after `maxDate`, and for one that would make the range too long. */
export function isDateSelectable(
  selection: RangeSelection,
  date: string,
  maxDate: string,
): boolean {
  const { startDate, endDate } = selectRangeDate(selection, date);
  const dayCount = countRangeDays({ startDate, endDate: endDate ?? startDate });
  return date <= maxDate && dayCount <= MAX_REPORT_DAYS;
}
