import { unzipSync } from 'fflate';
import readExcelFile, { type CellValue } from 'read-excel-file/node';
import { AdminError } from '../AdminError';
import { applyNumberFormat, isSignificantFormat } from './numberFormats';
import { trimPadding, type Cell } from './sheet';
import {
  findErrorCells,
  findFormattedCells,
  findMergedRanges,
  readWorkbookXml,
  type MergedRange,
} from './worksheetXml';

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

/** The library reports no number formats, so it reads the code 00123 as 123 and 3% as 0.03. */
function applyNumberFormats(rows: Cell[][], worksheetXml: string, stylesXml: string): void {
  const formattedCells = findFormattedCells(worksheetXml, stylesXml, isSignificantFormat);
  for (const { rowIndex, columnIndex, formatCode } of formattedCells) {
    const cells = rows[rowIndex] ?? [];
    const value = cells[columnIndex];
    if (typeof value === 'number') cells[columnIndex] = applyNumberFormat(value, formatCode);
  }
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

export async function readWorksheets(bytes: Buffer): Promise<Worksheet[]> {
  try {
    assertUncompressedSize(bytes);
    const { worksheetXmlsByName, stylesXml } = readWorkbookXml(bytes);
    return (await readExcelFile(bytes)).map(({ sheet: name, data }) => {
      const worksheetXml = worksheetXmlsByName.get(name) ?? '';
      const rows = data.map((values) => values.map(convertCell));
      restoreErrorCells(rows, worksheetXml);
      applyNumberFormats(rows, worksheetXml, stylesXml);
      return { name, rows, mergedRanges: findMergedRanges(worksheetXml) };
    });
  } catch (error) {
    if (error instanceof AdminError) throw error;
    throw new AdminError(
      'The file is not a readable .xlsx workbook. Open it in a spreadsheet program and save it as "Excel Workbook (.xlsx)", without a password.',
      { cause: error },
    );
  }
}
