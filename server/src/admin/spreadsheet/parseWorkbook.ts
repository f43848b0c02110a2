import { AdminError } from '../AdminError';
import { compareHeaderMatches, findHeader, type HeaderMatch } from './findHeader';
import { readWorksheets, type Worksheet } from './readWorksheets';
import type { Cell, ColumnLayout } from './sheet';

interface MatchedWorksheet extends Worksheet {
  match: HeaderMatch;
}

function listNames(worksheets: readonly { name: string }[]): string {
  return worksheets.map(({ name }) => `"${name}"`).join(', ');
}

function chooseWorksheet(
  worksheets: readonly MatchedWorksheet[],
  sheetName: string | undefined,
): MatchedWorksheet | undefined {
  if (sheetName !== undefined) {
    const worksheet = worksheets.find(({ name }) => name.toLowerCase() === sheetName.toLowerCase());
    if (worksheet) return worksheet;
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
  return worksheets.toSorted((first, second) => compareHeaderMatches(first.match, second.match))[0];
}

/** Copies the value of each range merged below the header to all of its rows. */
function fillMergedRows({ rows, mergedRanges, match }: MatchedWorksheet): void {
  for (const { start, end } of mergedRanges) {
    if (start.rowIndex <= match.rowIndex) continue;
    const value = rows[start.rowIndex]?.[start.columnIndex];
    if (value === undefined) continue;
    for (const cells of rows.slice(start.rowIndex, end.rowIndex + 1)) {
      cells[start.columnIndex] = value;
    }
  }
}

/** Returns the rows of the worksheet `sheetName`, or of the one that has the columns of `layout`. */
export async function parseWorkbook(
  bytes: Buffer,
  layout: ColumnLayout,
  sheetName: string | undefined,
): Promise<Cell[][]> {
  const worksheets = (await readWorksheets(bytes)).map((worksheet) => ({
    ...worksheet,
    match: findHeader(worksheet.rows, layout),
  }));
  const worksheet = chooseWorksheet(worksheets, sheetName);
  if (!worksheet) return [];
  fillMergedRows(worksheet);
  return worksheet.rows;
}
