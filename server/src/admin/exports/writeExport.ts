import { AdminError } from '../AdminError';
import { isWorkbook } from '../spreadsheet/readSheet';
import { formatCsvRows, type OutputCell } from '../spreadsheet/writeCsv';
import { EXPORT_BATCH_ROW_COUNT, type FileRow } from '../tables/fileRows';
import { writeOutputFile } from '../writeOutputFile';

/** Excel reads a CSV file as UTF-8 only when it starts with this character. */
const BYTE_ORDER_MARK = '\ufeff';
/** A workbook is built in memory, unlike CSV. */
const MAX_WORKBOOK_ROW_COUNT = 100_000;

export interface ExportData {
  columnNames: readonly string[];
  rows: Iterable<FileRow> | AsyncIterable<FileRow>;
}

/** Yields the CSV text in chunks, so memory does not grow with the number of rows. */
export async function* streamCsv({ columnNames, rows }: ExportData): AsyncIterable<string> {
  let batch: OutputCell[][] = [[...columnNames]];
  for await (const row of rows) {
    batch.push(columnNames.map((name) => row[name]));
    if (batch.length < EXPORT_BATCH_ROW_COUNT) continue;
    yield formatCsvRows(batch);
    batch = [];
  }
  yield formatCsvRows(batch);
}

async function* streamCsvFile(data: ExportData): AsyncIterable<string> {
  yield BYTE_ORDER_MARK;
  yield* streamCsv(data);
}

/** Text cells have the Text format, so 00123, 3-4 and =1+1 stay as they are when edited too. */
async function createWorkbook({ columnNames, rows }: ExportData): Promise<Buffer> {
  const values: OutputCell[][] = [[...columnNames]];
  for await (const row of rows) {
    if (values.length > MAX_WORKBOOK_ROW_COUNT) {
      throw new AdminError(
        `An .xlsx export has a limit of ${MAX_WORKBOOK_ROW_COUNT.toLocaleString('en')} rows. Export to a .csv file.`,
      );
    }
    values.push(columnNames.map((name) => row[name]));
  }
  const cells = values.map((rowValues) =>
    rowValues.map((value) =>
      typeof value === 'string' ? { value, type: String, format: '@' } : value,
    ),
  );
  const columns = columnNames.map(() => ({ width: 18 }));
  const { default: writeExcelFile } = await import('write-excel-file/node');
  return writeExcelFile(cells, { columns, stickyRowsCount: 1 }).toBuffer();
}

/** Writes a workbook or CSV, by the extension of `filePath`. */
export async function writeExportFile(data: ExportData, filePath: string): Promise<void> {
  if (!isWorkbook(filePath)) {
    await writeOutputFile(filePath, streamCsvFile(data));
  } else if (filePath.toLowerCase().endsWith('.xlsx')) {
    await writeOutputFile(filePath, [await createWorkbook(data)]);
  } else {
    throw new AdminError(`Cannot write ${filePath}: name a .csv or .xlsx file.`);
  }
}
