import type { Language } from '@topstitch/domain';
import type { CellObject, FileContent, Sheet } from 'write-excel-file/node';
import { createTextCell } from './cells';
import { HEADINGS_BY_LANGUAGE, type Headings } from './headings';

const RIGHT_TO_LEFT_LANGUAGES: Language[] = ['ar', 'he'];
const HEADER_STYLE = {
  fontWeight: 'bold',
  textColor: '#ffffff',
  backgroundColor: '#11224e',
} as const;
const FOOTER_STYLE = { fontWeight: 'bold', topBorderStyle: 'thin' } as const;
/** Column widths are in characters. The minimum fits a date with its time. */
const MIN_COLUMN_WIDTH = 17;
const MAX_COLUMN_WIDTH = 50;

export type ReportSheet = Sheet<FileContent>;

/** Maps each column's heading, in column order, to the function that creates its cell. */
export type SheetColumns<Row> = { [Key in keyof Headings]?: (row: Row) => CellObject };

interface SheetContent<Row> {
  title: keyof Headings;
  columns: SheetColumns<Row>;
  rows: readonly Row[];
  footerCells?: CellObject[];
}

export function createRowCells<Row>(columns: SheetColumns<Row>, row: Row): CellObject[] {
  return Object.values(columns).map((createCell) => createCell(row));
}

function calculateColumnWidth(data: CellObject[][], columnIndex: number): number {
  const width = data.reduce((maxWidth, cells) => {
    const value = cells[columnIndex]?.value;
    return typeof value === 'string' ? Math.max(maxWidth, value.length + 2) : maxWidth;
  }, MIN_COLUMN_WIDTH);
  return Math.min(width, MAX_COLUMN_WIDTH);
}

/** Creates a table with a frozen header row. */
export function createSheet<Row>(
  language: Language,
  { title, columns, rows, footerCells }: SheetContent<Row>,
): ReportSheet {
  const headings = HEADINGS_BY_LANGUAGE[language];
  const headingKeys = Object.keys(columns) as (keyof Headings)[];
  const data: CellObject[][] = [
    headingKeys.map((key) => ({ ...createTextCell(headings[key]), ...HEADER_STYLE })),
    ...rows.map((row) => createRowCells(columns, row)),
  ];
  if (footerCells) data.push(footerCells.map((cell) => ({ ...cell, ...FOOTER_STYLE })));

  return {
    sheet: headings[title],
    data,
    columns: headingKeys.map((_, index) => ({ width: calculateColumnWidth(data, index) })),
    stickyRowsCount: 1,
    orientation: 'landscape',
    rightToLeft: RIGHT_TO_LEFT_LANGUAGES.includes(language),
  };
}
