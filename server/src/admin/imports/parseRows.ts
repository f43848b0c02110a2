import { CellError } from '../cells/CellError';
import {
  formatCell,
  getCell,
  isFilled,
  isNotApplicable,
  type Cell,
  type Sheet,
  type SheetRow,
} from '../spreadsheet/sheet';
import type { ImportReport } from './ImportReport';

export interface SheetContext {
  sheet: Sheet;
  report: ImportReport;
}

/** Parses one cell of a row. `cell` is undefined when the file has no such column. */
type FieldParser<Value> = (cell: Cell | undefined) => Value;

type ParsedRow<Parsers extends Record<string, FieldParser<unknown>>> = SheetRow & {
  [Column in keyof Parsers]: ReturnType<Parsers[Column]>;
};

export function requireValue<Value>(parseCell: (cell: Cell) => Value): FieldParser<Value> {
  return (cell) => {
    if (cell === undefined || cell === '') throw new CellError('is empty');
    return parseCell(cell);
  };
}

/** An empty cell or a dash gives null, which clears a value. A missing column gives undefined. */
export function createOptionalParser<Value>(
  parseCell: (cell: Cell) => Value,
): FieldParser<Value | null | undefined> {
  return (cell) => {
    if (cell === undefined) return undefined;
    return isNotApplicable(cell) ? null : parseCell(cell);
  };
}

/** Returns the imported value, or the stored one when the file has no such column. */
export function mergeValue<Value>(
  importedValue: Value | null | undefined,
  storedValue: Value | null | undefined,
): Value | null {
  return importedValue === undefined ? (storedValue ?? null) : importedValue;
}

/** `mergeValue` for a yes or no column, in which an empty cell means no. */
export function mergeFlag(importedFlag: boolean | null | undefined, storedFlag?: boolean): boolean {
  return mergeValue(importedFlag, storedFlag) ?? false;
}

export function reportCellProblem(
  { sheet, report }: SheetContext,
  row: SheetRow,
  columnName: string,
  message: string,
): void {
  const cell = getCell(sheet, row, columnName) ?? '';
  report.addProblem({
    rowNumber: row.rowNumber,
    column: formatCell(getCell(sheet, sheet.header, columnName) ?? columnName),
    value: columnName === 'password' ? undefined : formatCell(cell),
    message,
  });
}

/** A form's unused rows often hold a serial number, in a column that is not read. */
function removeUnusedRows({ sheet, report }: SheetContext): SheetRow[] {
  const columnIndexes = [...sheet.columnIndexByName.values()];
  const rows = sheet.rows.filter(({ cells }) =>
    columnIndexes.some((index) => isFilled(cells[index] ?? '')),
  );
  const skippedRowCount = sheet.rows.length - rows.length;
  if (skippedRowCount > 0) {
    report.addNote(`Rows skipped with values only in ignored columns: ${skippedRowCount}.`);
  }
  return rows;
}

/** Returns the rows whose cells all parse, and reports every cell that does not. */
export function parseRows<Parsers extends Record<string, FieldParser<unknown>>>(
  context: SheetContext,
  parsersByColumn: Parsers,
): ParsedRow<Parsers>[] {
  const parsers = Object.entries(parsersByColumn);
  return removeUnusedRows(context).flatMap((row) => {
    const parsedRow: Record<string, unknown> = { rowNumber: row.rowNumber, cells: row.cells };
    let isValid = true;
    for (const [columnName, parseField] of parsers) {
      try {
        parsedRow[columnName] = parseField(getCell(context.sheet, row, columnName));
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        reportCellProblem(context, row, columnName, error.message);
        isValid = false;
      }
    }
    return isValid ? [parsedRow as ParsedRow<Parsers>] : [];
  });
}

/**
 * Returns the first row of each key. An exact copy of it is skipped, and a copy with other values
 * is reported in `keyColumnName`.
 */
export function removeDuplicateRows<Row extends SheetRow>(
  context: SheetContext,
  rows: readonly Row[],
  keyColumnName: string,
  getKey: (row: Row) => string,
): Row[] {
  const columnIndexes = [...context.sheet.columnIndexByName.values()];
  const firstRowByKey = new Map<string, Row>();
  let skippedRowCount = 0;
  for (const row of rows) {
    const key = getKey(row);
    const firstRow = firstRowByKey.get(key);
    if (!firstRow) {
      firstRowByKey.set(key, row);
    } else if (
      columnIndexes.every(
        (index) => `${row.cells[index] ?? ''}` === `${firstRow.cells[index] ?? ''}`,
      )
    ) {
      skippedRowCount += 1;
    } else {
      const message = `is a duplicate of row ${firstRow.rowNumber}, which has other values`;
      reportCellProblem(context, row, keyColumnName, message);
    }
  }
  if (skippedRowCount > 0) {
    context.report.addNote(`Rows skipped as exact copies of earlier rows: ${skippedRowCount}.`);
  }
  return [...firstRowByKey.values()];
}
