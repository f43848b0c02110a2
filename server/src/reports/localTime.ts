import { tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';

/** Returns a date whose UTC fields are the wall-clock time in `timeZone`. */
export function getWallClockDate(timeMs: number, timeZone: string): Date {
  return addMinutes(timeMs, tzOffset(timeZone, new Date(timeMs)));
}

/** Returns the calendar date in `timeZone` as `YYYY-MM-DD`. */
export function formatLocalDate(timeMs: number, timeZone: string): string {
  return getWallClockDate(timeMs, timeZone).toISOString().slice(0, 10);
}

/** Returns the wall-clock time in `timeZone` as `HH:mm`. */
export function formatLocalTime(timeMs: number, timeZone: string): string {
  return getWallClockDate(timeMs, timeZone).toISOString().slice(11, 16);
}
