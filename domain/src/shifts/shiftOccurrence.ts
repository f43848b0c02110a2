import { DAY_MS, MINUTE_MS } from '../durations';
import type { Shift } from '../schemas/catalog';

/** One day's run of a shift. `startMs` and `endMs` are Unix times. */
export interface ShiftOccurrence {
  productionDate: string;
  startMs: number;
  endMs: number;
}

/** Converts `HH:mm` to milliseconds since midnight. */
export function parseTimeOfDayMs(timeOfDay: string): number {
  const hours = Number(timeOfDay.slice(0, 2));
  const minutes = Number(timeOfDay.slice(3, 5));
  return (hours * 60 + minutes) * MINUTE_MS;
}

/**
 * Returns the occurrence of `shift` nearest to `timeMs`, so that night shifts and overtime keep the
 * date on which the shift started. `utcOffsetMinutes` is the factory's offset at `timeMs`.
 */
export function getShiftOccurrence(
  shift: Pick<Shift, 'start' | 'end'>,
  timeMs: number,
  utcOffsetMinutes: number,
): ShiftOccurrence {
  const offsetMs = utcOffsetMinutes * MINUTE_MS;
  const startTimeMs = parseTimeOfDayMs(shift.start);
  const endTimeMs = parseTimeOfDayMs(shift.end);
  const durationMs = endTimeMs - startTimeMs + (endTimeMs <= startTimeMs ? DAY_MS : 0);
  const midpointMs = startTimeMs + durationMs / 2;
  const localMidnightMs = Math.round((timeMs + offsetMs - midpointMs) / DAY_MS) * DAY_MS;
  const startMs = localMidnightMs + startTimeMs - offsetMs;

  return {
    productionDate: new Date(localMidnightMs).toISOString().slice(0, 10),
    startMs,
    endMs: startMs + durationMs,
  };
}

export function isShiftRunning(
  shift: Pick<Shift, 'start' | 'end'>,
  timeMs: number,
  utcOffsetMinutes: number,
): boolean {
  const { startMs, endMs } = getShiftOccurrence(shift, timeMs, utcOffsetMinutes);
  return timeMs >= startMs && timeMs < endMs;
}
