import { TZDate, tzOffset } from '@date-fns/tz';
import { getShiftOccurrence, type Shift } from '@topstitch/domain';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

/** A half-open range of Unix times. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** A shift on one production date. Its length differs on a daylight-saving change. */
export interface ShiftSchedule extends TimeRange {
  shiftId: string;
  isArchived: boolean;
  productionDate: string;
  breakRange: TimeRange | null;
}

/** Returns the production date that a record of `shift` made at `nowMs` gets. */
export function getShiftProductionDate(shift: Shift, nowMs: number, timeZone: string): string {
  return getShiftOccurrence(shift, nowMs, tzOffset(timeZone, new Date(nowMs))).productionDate;
}

export function createShiftSchedule(
  shift: Shift,
  productionDate: string,
  timeZone: string,
): ShiftSchedule {
  const [year = 0, month = 1, day = 1] = productionDate.split('-').map(Number);
  const getTimeMs = (timeOfDay: string, isNextDay: boolean): number => {
    const [hours = 0, minutes = 0] = timeOfDay.split(':').map(Number);
    return new TZDate(
      year,
      month - 1,
      isNextDay ? day + 1 : day,
      hours,
      minutes,
      timeZone,
    ).getTime();
  };
  const createRange = (start: string, end: string): TimeRange => ({
    startMs: getTimeMs(start, start < shift.start),
    endMs: getTimeMs(end, end <= shift.start),
  });

  return {
    shiftId: shift.id,
    isArchived: shift.isArchived,
    productionDate,
    ...createRange(shift.start, shift.end),
    breakRange:
      shift.breakStart && shift.breakEnd ? createRange(shift.breakStart, shift.breakEnd) : null,
  };
}

function calculateOverlapMs(...ranges: TimeRange[]): number {
  const startMs = Math.max(...ranges.map((range) => range.startMs));
  const endMs = Math.min(...ranges.map((range) => range.endMs));
  return Math.max(endMs - startMs, 0);
}

/** Returns the working time of `schedule` within `range`, with its break excluded. */
export function calculateWorkingMs(schedule: ShiftSchedule, range: TimeRange = schedule): number {
  const breakMs = schedule.breakRange
    ? calculateOverlapMs(schedule, range, schedule.breakRange)
    : 0;
  return calculateOverlapMs(schedule, range) - breakMs;
}

/** Returns the fraction, from 0 to 1, of the shift's working time that is within `range`. */
export function calculateWorkingFraction(schedule: ShiftSchedule, range: TimeRange): number {
  const workingMs = calculateWorkingMs(schedule, range);
  return workingMs === 0 ? 0 : workingMs / calculateWorkingMs(schedule);
}

/** Returns how long before its start or after its end `timeMs` is, or 0 during the shift. */
export function calculateDistanceMs(schedule: ShiftSchedule, timeMs: number): number {
  return Math.max(schedule.startMs - timeMs, timeMs - schedule.endMs, 0);
}

/** Lists the start of each local hour that the shift overlaps. */
export function listScheduledHourStartsMs(schedule: ShiftSchedule, timeZone: string): number[] {
  const minutesPastHour = new TZDate(schedule.startMs, timeZone).getMinutes();
  const firstHourMs = schedule.startMs - minutesPastHour * millisecondsInMinute;
  const hourCount = Math.ceil((schedule.endMs - firstHourMs) / millisecondsInHour);
  return Array.from({ length: hourCount }, (_, index) => firstHourMs + index * millisecondsInHour);
}
