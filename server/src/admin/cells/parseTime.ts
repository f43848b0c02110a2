import type { Cell } from '../spreadsheet/sheet';
import { CellError } from './CellError';
import { normalizeNumerals } from './parseNumber';

const MINUTES_PER_DAY = 24 * 60;
const TIME_PATTERN = /^(\d{1,2})(?:[:.h]?([0-5]\d)(?:[:.]00)?)? ?(?:([ap])\.? ?m\.?)?$/i;

function readTextMinutes(text: string): number {
  const match = TIME_PATTERN.exec(text);
  if (!match) return NaN;
  const hours = Number(match[1]);
  const minutes = Number(match[2] ?? 0);
  const meridiem = match[3]?.toLowerCase();
  if (meridiem === undefined) return hours * 60 + minutes;
  if (hours < 1 || hours > 12) return NaN;
  return ((hours % 12) + (meridiem === 'p' ? 12 : 0)) * 60 + minutes;
}

function readMinutes(cell: Cell): number {
  if (cell instanceof Date) {
    return cell.getUTCHours() * 60 + cell.getUTCMinutes() + Math.round(cell.getUTCSeconds() / 60);
  }
  // A time cell that lost its format is a fraction of a day.
  if (typeof cell === 'number' && cell > 0 && cell < 1) return Math.round(cell * MINUTES_PER_DAY);
  return readTextMinutes(normalizeNumerals(cell));
}

/** Parses 17:30, 17.30, 1730, 5:30 PM or a spreadsheet's time cell to `HH:mm`. */
export function parseTime(cell: Cell): string {
  const minutes = readMinutes(cell);
  if (!(minutes <= MINUTES_PER_DAY)) {
    throw new CellError('must be a time of day, such as 08:00, 17:30 or 5:30 PM');
  }
  return new Date(minutes * 60_000).toISOString().slice(11, 16);
}
