import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

/** Formats the wall-clock time in `timeZone` with a date-fns `pattern`. */
export function formatLocalTime(timeMs: number, pattern: string, timeZone: string): string {
  return format(new TZDate(timeMs, timeZone), pattern);
}
