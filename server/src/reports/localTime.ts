import { tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';

function formatLocalTimestamp(timeMs: number, timeZone: string): string {
  return addMinutes(timeMs, tzOffset(timeZone, new Date(timeMs))).toISOString();
}

/** Returns the calendar date in `timeZone` as `YYYY-MM-DD`. */
export function formatLocalDate(timeMs: number, timeZone: string): string {
  return formatLocalTimestamp(timeMs, timeZone).slice(0, 10);
}

/** Returns the wall-clock time in `timeZone` as `HH:mm`. */
export function formatLocalTime(timeMs: number, timeZone: string): string {
  return formatLocalTimestamp(timeMs, timeZone).slice(11, 16);
}
