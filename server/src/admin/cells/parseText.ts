import { MAX_CODE_LENGTH } from '@topstitch/domain';
import { formatCell, MIN_ROUNDED_NUMBER, type Cell } from '../spreadsheet/sheet';
import { CellError } from './CellError';

const SPREADSHEET_ERROR_PATTERN =
  /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|FIELD|BLOCKED|BUSY|CONNECT|UNKNOWN)!|ERROR.*|#{3,})$/;
const ROUNDED_NUMBER_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const LETTER_SIZE_PATTERN = /^\d?x*[sml]$/i;
const MONTH_NAMES = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const SHORT_DATE_PATTERN = new RegExp(`^(\\d{1,2}-${MONTH_NAMES}|${MONTH_NAMES}-\\d{1,2})$`);
const FULL_DATE_PATTERN = /^(\d\d?[-/.]\d\d?[-/.]20\d\d|20\d\d[-/]\d\d?[-/]\d\d?)\b/;

const RETYPE_MESSAGE = 'Format the column as Text and enter the value again';
const DATE_CONVERSION_MESSAGE = `was turned into a date by the spreadsheet. ${RETYPE_MESSAGE}`;

/** Returns the cell's characters unchanged, after checking that they can be stored and shown. */
export function parseExactText(cell: Cell): string {
  if (cell instanceof Date) throw new CellError(DATE_CONVERSION_MESSAGE);
  const text = formatCell(cell);
  if (text.length > MAX_CODE_LENGTH) {
    throw new CellError(`has ${text.length} characters, and the limit is ${MAX_CODE_LENGTH}`);
  }
  if (SPREADSHEET_ERROR_PATTERN.test(text)) throw new CellError('is a spreadsheet error value');
  if (/\p{Cc}/u.test(text)) throw new CellError('contains a line break or a control character');
  if (/[\ufffd\p{Cs}]/u.test(text)) {
    throw new CellError('contains a damaged character. Enter the value again');
  }
  return text;
}

/** Parses a name. Line breaks and runs of spaces become one space. */
export function parseText(cell: Cell): string {
  return parseExactText(
    typeof cell === 'string' ? cell.normalize('NFC').replace(/\s+/g, ' ') : cell,
  );
}

export function normalizeCode(text: string): string {
  return text.normalize('NFC').replace(/\p{Zs}/gu, ' ');
}

/** Parses a code that is scanned or typed, so runs of spaces and leading zeros are kept. */
export function parseCode(cell: Cell): string {
  const code = parseExactText(typeof cell === 'string' ? normalizeCode(cell) : cell);
  if (
    ROUNDED_NUMBER_PATTERN.test(code) ||
    (typeof cell === 'number' && cell >= MIN_ROUNDED_NUMBER)
  ) {
    throw new CellError(`is a long number that the spreadsheet rounded. ${RETYPE_MESSAGE}`);
  }
  return code;
}

/** Parses a size. Excel saves the size 3-4 to CSV as 04-Mar or 3/4/2027, which cannot be undone. */
export function parseSize(cell: Cell): string {
  const size = parseText(cell);
  if (SHORT_DATE_PATTERN.test(size) || FULL_DATE_PATTERN.test(size)) {
    throw new CellError(DATE_CONVERSION_MESSAGE);
  }
  return LETTER_SIZE_PATTERN.test(size) ? size.toUpperCase() : size;
}
