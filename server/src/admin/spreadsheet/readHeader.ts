import { AdminError } from '../AdminError';
import { findHeader, type HeaderMatch } from './findHeader';
import {
  formatCell,
  isFilled,
  type Cell,
  type ColumnLayout,
  type Sheet,
  type SheetRow,
} from './sheet';

function assertUsableHeader(match: HeaderMatch, header: SheetRow, layout: ColumnLayout): void {
  const requirement = `This table needs the columns ${layout.required.join(', ')}.`;
  if (match.columnIndexByName.size === 0) {
    throw new AdminError(`The file has no header row with this table's columns. ${requirement}`);
  }
  if (match.missingColumnNames.length > 0) {
    const missingNames = match.missingColumnNames.map((name) => `"${name}"`).join(', ');
    const headers = header.cells.filter(isFilled).map(formatCell).join(', ');
    throw new AdminError(
      `Missing column ${missingNames}: the header in row ${header.rowNumber} has ${headers}. Rename or add a column. ${requirement}`,
    );
  }
  const [repeatedName] = match.repeatedColumnNames;
  if (repeatedName !== undefined) {
    throw new AdminError(
      `The header in row ${header.rowNumber} has the column "${repeatedName}" more than once. Remove or rename one.`,
    );
  }
}

function isSingleColumnHeading(upperCells: Cell[], lowerCells: Cell[], index: number): boolean {
  const spansNextColumn =
    !isFilled(upperCells[index + 1] ?? '') && isFilled(lowerCells[index + 1] ?? '');
  return isFilled(upperCells[index] ?? '') && !spansNextColumn;
}

/**
 * Reads two rows as one header, or returns undefined if they name no more columns together than the
 * upper does alone. "Tolerance" above "-" and "+" gives "Tolerance -" and "Tolerance +".
 */
function joinHeaderRows(
  upperCells: Cell[],
  lowerCells: Cell[],
  layout: ColumnLayout,
): Cell[] | undefined {
  const findColumnName = (cell: Cell): string | undefined =>
    [...findHeader([[cell]], layout).columnIndexByName.keys()][0];
  const cells = [...upperCells];
  let hasNewColumn = false;

  for (const [index, lowerCell] of lowerCells.entries()) {
    cells[index] ??= '';
    if (!isFilled(lowerCell)) continue;
    const heading = upperCells.slice(0, index + 1).findLast(isFilled) ?? '';
    const joinedCell = `${formatCell(heading)} ${formatCell(lowerCell)}`;
    const columnName = findColumnName(joinedCell);
    // A heading such as "M" names its column alone, so the cell under it is only a note.
    const isNote =
      isSingleColumnHeading(upperCells, lowerCells, index) &&
      ![heading, lowerCell].some(findColumnName);
    if (columnName) cells[index] = joinedCell;
    else if (!isNote) cells[index] = lowerCell;
    if (columnName && columnName !== findColumnName(heading)) hasNewColumn = true;
  }
  const isComplete = findHeader([cells], layout).missingColumnNames.length === 0;
  return hasNewColumn && isComplete ? cells : undefined;
}

/** Returns the header of one or two rows, numbered as its last. Throws unless it fits `layout`. */
export function readHeader(rows: Cell[][], layout: ColumnLayout): Omit<Sheet, 'rows'> {
  const { rowIndex } = findHeader(rows, layout);
  const [upperCells = [], lowerCells = []] = rows.slice(rowIndex, rowIndex + 2);
  const joinedCells = joinHeaderRows(upperCells, lowerCells, layout);
  const header = { rowNumber: rowIndex + (joinedCells ? 2 : 1), cells: joinedCells ?? upperCells };

  const match = findHeader([header.cells], layout);
  assertUsableHeader(match, header, layout);
  return { header, columnIndexByName: match.columnIndexByName };
}
