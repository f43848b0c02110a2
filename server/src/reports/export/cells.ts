import type { CellObject } from 'write-excel-file/node';
import { getWallClockDate } from '../localTime';

/** The text format keeps `=1+1` and `00123` as typed, even after the cell is edited. */
export function createTextCell(value: string | null | undefined): CellObject {
  return { type: String, value: value ?? undefined, format: '@' };
}

export function createCountCell(value: number): CellObject {
  return { type: Number, value, format: '#,##0' };
}

/** Holds 7 for 7%, as the app shows it. Null leaves the cell empty. */
export function createPercentCell(value: number | null): CellObject {
  return { type: Number, value: value ?? undefined, format: '0.0' };
}

export function createDecimalCell(decimal: string): CellObject {
  return { type: Number, value: Number(decimal) };
}

export function createDateCell(date: string): CellObject {
  return { type: Date, value: new Date(date), format: 'yyyy-mm-dd' };
}

/** A spreadsheet has no time zones, so the cell holds the wall-clock time in `timeZone`. */
export function createTimeCell(timestamp: string, timeZone: string): CellObject {
  return {
    type: Date,
    value: getWallClockDate(Date.parse(timestamp), timeZone),
    format: 'yyyy-mm-dd hh:mm',
  };
}
