import { strFromU8, unzipSync } from 'fflate';
import readExcelFile, { type CellValue } from 'read-excel-file/node';
import { AdminError } from '../AdminError';
import { trimPadding, type Cell } from './sheet';
import {
  findErrorCells,
  findMergedRanges,
  readWorksheetXmls,
  type MergedRange,
} from './worksheetXml';

const STYLES_PATH = 'xl/styles.xml';
/** A workbook is compressed, so the limit on the file's size does not bound its memory. */
const MAX_UNCOMPRESSED_MEGABYTES = 500;

export interface Worksheet {
  name: string;
  rows: Cell[][];
  mergedRanges: MergedRange[];
}

function convertCell(value: CellValue | null): Cell {
  if (typeof value === 'number' || value instanceof Date) return value;
  return trimPadding(String(value ?? ''));
}

/** The library reads #N/A as an empty cell, which would clear a stored value instead of failing. */
function restoreErrorCells(rows: Cell[][], worksheetXml: string): void {
  for (const { rowIndex, columnIndex, text } of findErrorCells(worksheetXml)) {
    while (rows.length < rowIndex) rows.push([]);
    const cells = (rows[rowIndex] ??= []);
    while (cells.length < columnIndex) cells.push('');
    cells[columnIndex] = text;
  }
}

/** Returns the number formats that only pad with zeros, such as 00000. */
function readZeroPaddedFormats(bytes: Buffer): Set<string> {
  const files = unzipSync(bytes, { filter: ({ name }) => name === STYLES_PATH });
  const stylesXml = strFromU8(files[STYLES_PATH] ?? new Uint8Array());
  return new Set(stylesXml.match(/(?<=formatCode=")0{2,}(?=")/g));
}

function assertUncompressedSize(bytes: Buffer): void {
  let byteCount = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  if (byteCount > MAX_UNCOMPRESSED_MEGABYTES * 1024 * 1024) {
    throw new AdminError(
      `The workbook unpacks to more than the limit of ${MAX_UNCOMPRESSED_MEGABYTES} MB. Save the sheet as CSV.`,
    );
  }
}

/**
 * Replaces the number 123 by the text 00123 wherever the sheet displays it that way. The library
 * reports no cell formats, but its `dateFormat` option identifies the cells of one given format.
 */
async function applyZeroPadding(
  worksheets: Worksheet[],
  bytes: Buffer,
  format: string,
): Promise<void> {
  const markedSheets = await readExcelFile(bytes, { dateFormat: format });
  for (const [sheetIndex, worksheet] of worksheets.entries()) {
    const markedRows = markedSheets[sheetIndex]?.data ?? [];
    worksheet.rows = worksheet.rows.map((values, rowIndex) =>
      values.map((value, columnIndex) =>
        Number.isInteger(value) &&
        markedRows[rowIndex]?.[columnIndex] instanceof Date &&
        String(value).length < format.length
          ? String(value).padStart(format.length, '0')
          : value,
      ),
    );
  }
}

export async function readWorksheets(bytes: Buffer): Promise<Worksheet[]> {
  try {
    assertUncompressedSize(bytes);
    const worksheetXmls = readWorksheetXmls(bytes);
    const worksheets = (await readExcelFile(bytes)).map(({ sheet: name, data }) => {
      const worksheetXml = worksheetXmls.get(name) ?? '';
      const rows = data.map((values) => values.map(convertCell));
      restoreErrorCells(rows, worksheetXml);
      return { name, rows, mergedRanges: findMergedRanges(worksheetXml) };
    });
    for (const format of readZeroPaddedFormats(bytes)) {
      await applyZeroPadding(worksheets, bytes, format);
    }
    return worksheets;
  } catch (error) {
    if (error instanceof AdminError) throw error;
    throw new AdminError(
      'The file is not a readable .xlsx workbook. Open it in a spreadsheet program and save it as "Excel Workbook (.xlsx)", without a password.',
      { cause: error },
    );
  }
}
