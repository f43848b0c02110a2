import type { CellValue } from 'read-excel-file/node';
import { AdminError } from '../AdminError';
import { compareHeaderMatches, findHeader } from './findHeader';
import { readWorksheets } from './readWorksheets';
import { trimPadding, type Cell, type ColumnLayout } from './sheet';

function convertCell(value: CellValue | null): Cell {
  if (typeof value === 'number' || value instanceof Date) return value;
  return trimPadding(String(value ?? ''));
}

function listNames(worksheets: readonly { name: string }[]): string {
  return worksheets.map(({ name }) => `"${name}"`).join(', ');
}

/** Returns the rows of the worksheet `sheetName`, or of the one that has the columns of `layout`. */
export async function parseWorkbook(
  bytes: Buffer,
  layout: ColumnLayout,
  sheetName: string | undefined,
): Promise<Cell[][]> {
  const worksheets = (await readWorksheets(bytes)).map(({ sheet, data }) => {
    const rows = data.map((values) => values.map(convertCell));
    return { name: sheet, rows, match: findHeader(rows, layout) };
  });

  if (sheetName !== undefined) {
    const worksheet = worksheets.find(({ name }) => name.toLowerCase() === sheetName.toLowerCase());
    if (worksheet) return worksheet.rows;
    throw new AdminError(
      `The workbook has no sheet "${sheetName}". Its sheets are ${listNames(worksheets)}.`,
    );
  }

  const matchingSheets = worksheets.filter(({ match }) => match.missingColumnNames.length === 0);
  if (matchingSheets.length > 1) {
    throw new AdminError(
      `Several sheets have this table's columns: ${listNames(matchingSheets)}. Choose one with --sheet.`,
    );
  }
  worksheets.sort((first, second) => compareHeaderMatches(first.match, second.match));
  return worksheets[0]?.rows ?? [];
}
