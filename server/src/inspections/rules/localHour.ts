import { tzOffset } from '@date-fns/tz';
import { HOUR_MS, MINUTE_MS } from '@topstitch/domain';

/** Every UTC offset, and the time of every change of offset, is a multiple of this. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

interface LocalHour {
  /** In a time zone with a half-hour offset, this is half past a UTC hour. */
  hourStart: string;
  utcOffsetMinutes: number;
}

let lastResult: (LocalHour & { timeZone: string; quarterIndex: number }) | undefined;

/** Reuses its last result, because an offset lookup is slow and a batch is in time order. */
export function getLocalHour(timeZone: string, timeMs: number): LocalHour {
  const quarterIndex = Math.floor(timeMs / QUARTER_HOUR_MS);
  if (lastResult?.timeZone !== timeZone || lastResult.quarterIndex !== quarterIndex) {
    const utcOffsetMinutes = tzOffset(timeZone, new Date(timeMs));
    const elapsedMs = (timeMs + utcOffsetMinutes * MINUTE_MS) % HOUR_MS;
    const hourStart = new Date(timeMs - elapsedMs).toISOString();
    lastResult = { timeZone, quarterIndex, hourStart, utcOffsetMinutes };
  }
  return lastResult;
}
