import { getCodeKey, normalizeDigits } from '@topstitch/domain';
import { AdminError } from '../AdminError';
import { CellError } from '../cells/CellError';
import { parseSize } from '../cells/parseText';
import type { ImportContext } from '../imports/ImportContext';
import { formatCell, getCell, type SheetRow } from '../spreadsheet/sheet';

const LETTER_SIZE = '[PTY]?(\\d?X*[SML]|\\dX)[PT]?';
const WORD_SIZE =
  '((\\d?X+|EXTRA)[ -]?)?(SMALL|MEDIUM|LARGE)|(ONE|FREE) ?SIZE|OS|OSFA|NB|NEWBORN|SM|MD|LG';
const NUMBER_SIZE =
  '((UK|US|EU|W|L) ?)?\\d{1,3}([.,]5| ?½| 1/2)? ?([A-Z]|DD|CM|YRS?|YEARS?|MO|MTHS?|MONTHS?)?';
const SIZE = `(${LETTER_SIZE}|${WORD_SIZE}|${NUMBER_SIZE})`;
/** Matches one size or a pair: M, 2XL, Small, 32, 6M, 2T, S/M, 3-4Y, 32x34. */
const SIZE_PATTERN = new RegExp(`^${SIZE}(( ?[-–/X×] ?| )${SIZE})?$`, 'i');
/** What charts add to a size's header: "Size M", "M (base)", "M*", "M (cm)". */
const DECORATION_PATTERN =
  /^size |\*$| ?[([](base|sample|base size|sample size|cm|in|inch|inches)[)\]]/gi;

export interface SizeColumn {
  size: string;
  columnIndex: number;
  /** The header row, or the row below it when the header takes two rows. */
  sizeRow: SheetRow;
}

function readSizeColumns(
  { sheet, report, options }: ImportContext,
  sizeRow: SheetRow,
): SizeColumn[] {
  const namedIndexes = new Set(sheet.columnIndexByName.values());
  const chosenKeys = options.sizes?.map(getCodeKey);

  return sizeRow.cells.flatMap((cell, columnIndex) => {
    if (namedIndexes.has(columnIndex)) return [];
    try {
      const size = parseSize(cell).replace(DECORATION_PATTERN, '');
      const isSize =
        chosenKeys?.includes(getCodeKey(size)) ?? SIZE_PATTERN.test(normalizeDigits(size));
      return isSize ? [{ size, columnIndex, sizeRow }] : [];
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      const { rowNumber } = sizeRow;
      report.addProblem({
        rowNumber,
        column: String(columnIndex + 1),
        value: formatCell(cell),
        message: error.message,
      });
      return [];
    }
  });
}

/** Returns the size columns of a chart that has one row a point and one column a size. */
export function findSizeColumns(context: ImportContext): SizeColumn[] {
  const { sheet, report, options } = context;
  const [nextRow] = sheet.rows;
  let columns = readSizeColumns(context, sheet.header);
  if (columns.length === 0 && nextRow && getCell(sheet, nextRow, 'point') === '') {
    columns = readSizeColumns(context, nextRow);
  }
  report.assertNoProblems();

  const sizeKeys = columns.map(({ size }) => getCodeKey(size));
  const missingSize = options.sizes?.find((size) => !sizeKeys.includes(getCodeKey(size)));
  if (missingSize) {
    throw new AdminError(`--sizes names "${missingSize}", which is not a column of the file.`);
  }
  const repeatedColumn = columns.find(
    ({ size }, index) => sizeKeys.indexOf(getCodeKey(size)) !== index,
  );
  if (repeatedColumn) {
    throw new AdminError(
      `The size "${repeatedColumn.size}" heads more than one column. Remove or rename one.`,
    );
  }
  if (columns.length === 0) {
    throw new AdminError(
      `The header in row ${sheet.header.rowNumber} needs either the columns size and target, or one column for each size. If it has size columns, name them with --sizes.`,
    );
  }
  return columns;
}
