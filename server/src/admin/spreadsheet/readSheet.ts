import { AdminError } from '../AdminError';
import type { ImportReport } from '../imports/ImportReport';
import { readInputFile } from '../readInputFile';
import { parseCsv } from './parseCsv';
import { readHeader } from './readHeader';
import { removeSummaryRows } from './removeSummaryRows';
import {
  formatCell,
  isFilled,
  type Cell,
  type ColumnLayout,
  type Sheet,
  type SheetRow,
} from './sheet';

const MAX_ROW_COUNT = 500_000;
const WORKBOOK_EXTENSION_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;

export interface SheetSource {
  /** Its extension selects the format, and image paths are relative to its directory. */
  filePath: string;
  /** CSV text to read instead of the file. */
  content?: string;
  sheetName?: string;
}

export function isWorkbook(filePath: string): boolean {
  return WORKBOOK_EXTENSION_PATTERN.test(filePath);
}

async function readAllRows(
  { filePath, content, sheetName }: SheetSource,
  layout: ColumnLayout,
): Promise<Cell[][]> {
  const bytes = content === undefined ? await readInputFile(filePath) : Buffer.from(content);
  if (!isWorkbook(filePath)) return parseCsv(bytes, layout);
  const { parseWorkbook } = await import('./parseWorkbook');
  return parseWorkbook(bytes, layout, sheetName);
}

/** Returns the rows below the header, without empty rows and repeated headers. */
function getDataRows(allRows: Cell[][], header: SheetRow): SheetRow[] {
  return allRows
    .map((cells, rowIndex) => ({ rowNumber: rowIndex + 1, cells }))
    .slice(header.rowNumber)
    .filter(({ cells }) => cells.some(isFilled))
    .filter(({ cells }) => header.cells.some((cell, index) => cell !== (cells[index] ?? '')));
}

/**
 * Reports and removes the rows in which an unquoted separator has shifted values past the last
 * column. A shifted value can be a password, so it is not shown if the file has passwords.
 */
function removeShiftedRows(sheet: Sheet, report: ImportReport): Sheet {
  const { header, columnIndexByName } = sheet;
  const columnCount = header.cells.findLastIndex(isFilled) + 1;
  const rows = sheet.rows.filter(({ rowNumber, cells }) => {
    const lastIndex = cells.findLastIndex(isFilled);
    if (cells.length <= header.cells.length || lastIndex < columnCount) return true;
    report.addProblem({
      rowNumber,
      column: String(lastIndex + 1),
      value: columnIndexByName.has('password') ? undefined : formatCell(cells[lastIndex] ?? ''),
      message: `is beyond the header's ${columnCount} columns. Put quotes around a value that contains the separator`,
    });
    return false;
  });
  return { ...sheet, rows };
}

/** Reads a CSV or .xlsx file and matches its header to `layout`. */
export async function readSheet(
  source: SheetSource,
  layout: ColumnLayout,
  report: ImportReport,
): Promise<Sheet> {
  const allRows = await readAllRows(source, layout);
  if (!allRows.some((cells) => cells.some(isFilled))) throw new AdminError('The file is empty.');

  const { header, columnIndexByName } = readHeader(allRows, layout);
  const rows = getDataRows(allRows, header);
  if (rows.length > MAX_ROW_COUNT) {
    throw new AdminError(
      `The file has ${rows.length.toLocaleString('en')} rows, and the limit is ${MAX_ROW_COUNT.toLocaleString('en')}. Split it into several files.`,
    );
  }
  if (rows.length === 0) report.addNote('The file has a header but no data rows.');

  const sheet = removeSummaryRows({ header, columnIndexByName, rows }, layout, report);
  return isWorkbook(source.filePath) ? sheet : removeShiftedRows(sheet, report);
}
