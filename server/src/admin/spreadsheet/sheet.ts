/** A spreadsheet keeps 15 significant digits of a number. */
export const MIN_ROUNDED_NUMBER = 1e15;
/** A time cell is a date at the workbook's epoch, which is 1900 or 1904. */
const MAX_EPOCH_YEAR = 1904;
const NOT_APPLICABLE_PATTERN = /^([-–—]*|n\/?a)$/i;
const PADDING_PATTERN = /[\s\0\u200b\u200e\u200f\u202a-\u202e]/;

/** An empty cell is the empty string. Only .xlsx files have number and date cells. */
export type Cell = string | number | Date;

export interface SheetRow {
  /** The row number that a spreadsheet shows, starting at 1. */
  rowNumber: number;
  cells: Cell[];
}

/** The columns of an import table. */
export interface ColumnLayout {
  required: readonly string[];
  optional: readonly string[];
  /** Optional columns that together replace a required one, by its name. */
  substitutes?: Record<string, readonly string[]>;
  /** The column that takes translations in `<column>_<language>` columns. */
  translated?: string;
  /** Header spellings that have this meaning only in this table, by column name. */
  spellings?: Record<string, readonly string[]>;
}

/** The data rows of a file, with its header matched to a `ColumnLayout`. */
export interface Sheet {
  header: SheetRow;
  columnIndexByName: Map<string, number>;
  rows: SheetRow[];
}

export function isFilled(cell: Cell): boolean {
  return cell !== '';
}

/** Returns whether the cell is empty, or says so with a dash or N/A. */
export function isNotApplicable(cell: Cell): boolean {
  return typeof cell === 'string' && NOT_APPLICABLE_PATTERN.test(cell);
}

/** Returns the cell of `row` in `columnName`, or undefined when the file has no such column. */
export function getCell(sheet: Sheet, row: SheetRow, columnName: string): Cell | undefined {
  const columnIndex = sheet.columnIndexByName.get(columnName);
  return columnIndex === undefined ? undefined : (row.cells[columnIndex] ?? '');
}

export function getColumnCells(sheet: Sheet, columnName: string): Cell[] {
  return sheet.rows.map((row) => getCell(sheet, row, columnName) ?? '');
}

/** Returns the cell as text. Numbers get a spreadsheet's 15 digits, which hides binary rounding. */
export function formatCell(cell: Cell): string {
  if (typeof cell === 'string') return cell;
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  if (Number.isNaN(cell.getTime())) return '#NUM!';
  const isoText = cell.toISOString();
  return cell.getUTCFullYear() > MAX_EPOCH_YEAR ? isoText.slice(0, 10) : isoText.slice(11, 16);
}

/** Removes spaces, NUL padding, zero-width spaces and direction marks from both ends. */
export function trimPadding(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && PADDING_PATTERN.test(text.charAt(start))) start += 1;
  while (end > start && PADDING_PATTERN.test(text.charAt(end - 1))) end -= 1;
  return text.slice(start, end);
}
