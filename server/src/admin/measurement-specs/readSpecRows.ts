import { AdminError } from '../AdminError';
import type { ImportContext } from '../imports/ImportContext';
import { getHeaderKey } from '../spreadsheet/headerSpellings';
import {
  formatCell,
  getColumnCells,
  isNotApplicable,
  type Sheet,
  type SheetRow,
} from '../spreadsheet/sheet';
import { findSizeColumns, type SizeColumn } from './findSizeColumns';
import { parseSpecRows, type SpecRow } from './parseSpecRows';

export const DESCRIPTION_HEADERS = ['pom description', 'measurement description', 'description'];
/** Matches a point's reference in a tech pack, such as A, 12, B2 or T-105, or an empty cell. */
const POINT_CODE_PATTERN = /^([A-Z]{0,2}|[A-Z]{0,3}[ .-]?\d[\d.]*[A-Za-z]?)$/;

function assertStyleIsKnown({ sheet, options, styles }: ImportContext): void {
  if (options.styleCode !== undefined) {
    styles.requireId('--style', options.styleCode);
  } else if (!sheet.columnIndexByName.has('style')) {
    throw new AdminError('The file has no style column. Add one, or name the style with --style.');
  }
}

/** Many tech packs hold a point's code under "POM" and its name under "Description". */
function preferDescriptionToCode({ sheet, report }: ImportContext): void {
  const descriptionKeys = DESCRIPTION_HEADERS.map(getHeaderKey);
  const headers = sheet.header.cells.map(formatCell);
  const descriptionIndex = headers.findIndex((header) =>
    descriptionKeys.includes(getHeaderKey(header)),
  );
  const describedRows = sheet.rows.filter(({ cells }) => cells[descriptionIndex]);
  const points = getColumnCells({ ...sheet, rows: describedRows }, 'point');
  if (points.length > 0 && points.every((cell) => POINT_CODE_PATTERN.test(formatCell(cell)))) {
    sheet.columnIndexByName.set('point', descriptionIndex);
    report.addNote(`Point names were read from the column ${headers[descriptionIndex]}.`);
  }
}

function hasValue(row: SheetRow, { columnIndex, sizeRow }: SizeColumn): boolean {
  return row !== sizeRow && !isNotApplicable(row.cells[columnIndex] ?? '');
}

/** Returns a view of a chart in which one size's column is the `target` column. */
function selectSizeColumn(chart: Sheet, column: SizeColumn): Sheet {
  const headerCells = [...chart.header.cells];
  headerCells[column.columnIndex] = column.sizeRow.cells[column.columnIndex] ?? '';
  return {
    header: { ...chart.header, cells: headerCells },
    columnIndexByName: new Map(chart.columnIndexByName).set('target', column.columnIndex),
    rows: chart.rows.filter((row) => hasValue(row, column)),
  };
}

function readChartRows(context: ImportContext): SpecRow[] {
  const { sheet, report } = context;
  // In a chart, "Size" or "Spec" is a heading above the size columns.
  sheet.columnIndexByName.delete('size');
  sheet.columnIndexByName.delete('target');
  const columns = findSizeColumns(context);
  for (const { size, columnIndex } of columns) {
    sheet.columnIndexByName.set(`size ${size}`, columnIndex);
  }
  report.addNote(`Columns read as sizes: ${columns.map(({ size }) => size).join(', ')}.`);

  for (const row of sheet.rows) {
    const emptySizes = columns
      .filter((column) => row !== column.sizeRow && !hasValue(row, column))
      .map(({ size }) => size);
    if (emptySizes.length > 0) {
      report.addNote(`Row ${row.rowNumber} has no value for ${emptySizes.join(', ')}.`);
    }
  }
  return columns.flatMap((column) =>
    parseSpecRows({ ...context, sheet: selectSizeColumn(sheet, column) }, column.size),
  );
}

/** Reads a list with one spec a row, or a chart with one row a point and one column a size. */
export function readSpecRows(context: ImportContext): SpecRow[] {
  assertStyleIsKnown(context);
  preferDescriptionToCode(context);
  const { columnIndexByName } = context.sheet;
  const isList = columnIndexByName.has('size') && columnIndexByName.has('target');
  return isList ? parseSpecRows(context) : readChartRows(context);
}
