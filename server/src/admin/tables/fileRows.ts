import { naturalCollator } from '../../collections';
import type { OutputCell } from '../spreadsheet/writeCsv';

/** A stored row as an export writes it: values by column name, with names instead of ids. */
export type FileRow = Record<string, OutputCell>;

/** The number of rows that a streamed export holds in memory. */
export const EXPORT_BATCH_ROW_COUNT = 2000;

/** Orders "Line 2" before "Line 10". */
export function compareNaturally(first: OutputCell, second: OutputCell): number {
  return naturalCollator.compare(String(first), String(second));
}

export function sortFileRows(rows: FileRow[], columnNames: readonly string[]): FileRow[] {
  return rows.sort((first, second) =>
    columnNames.reduce((order, name) => order || compareNaturally(first[name], second[name]), 0),
  );
}

/** Returns one description for each differing column, such as `line "Line 1" -> "Line 2"`. */
export function describeChanges(storedRow: FileRow, importedRow: FileRow): string[] {
  return Object.keys(importedRow)
    .filter((name) => storedRow[name] !== importedRow[name])
    .map((name) => `${name} "${storedRow[name] ?? ''}" -> "${importedRow[name] ?? ''}"`);
}
