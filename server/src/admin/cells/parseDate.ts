import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import type { Cell } from '../spreadsheet/sheet';
import { CellError } from './CellError';
import { DATE_ORDERS, type DateOrder } from './dateOrder';
import { normalizeNumerals } from './parseNumber';

const FORMATS_BY_ORDER: Record<DateOrder, string[]> = {
  'day-first': ['d M yyyy', 'd M yy'],
  'month-first': ['M d yyyy', 'M d yy'],
};
const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'd MMMM yyyy', 'd MMMM yy', 'MMMM d yyyy'];
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const MIN_YEAR = 2000;
const MAX_YEAR = 2099;
/** date-fns reads a two-digit year as the one nearest to this date. */
const REFERENCE_DATE = new Date(2050, 0, 1);

/** Returns the date's parts separated by spaces, without a weekday or a local time of day. */
function getDateText(cell: Cell): string {
  const text = normalizeNumerals(cell);
  // A date cell that lost its format is a count of days since 30 December 1899.
  if (/^\d{5}$/.test(text)) return getDateText(new Date(Date.UTC(1899, 11, 30 + Number(text))));
  return text
    .replace(/[ T](\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[AP]M)?|00:00:00(\.0+)?Z)$/i, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/[-/.,年月日 ]+/g, ' ')
    .trim();
}

function readDate(text: string, formats: readonly string[]): string | undefined {
  for (const format of formats) {
    const date = parse(text, format, REFERENCE_DATE);
    if (isValid(date) && date.getFullYear() >= MIN_YEAR && date.getFullYear() <= MAX_YEAR) {
      return lightFormat(date, 'yyyy-MM-dd');
    }
  }
  return undefined;
}

/** Returns the order that dates such as 31/01/2027 prove, unless they contradict each other. */
function inferDateOrder(columnCells: readonly Cell[]): DateOrder | undefined {
  const provenOrders = new Set(
    [...new Set(columnCells.map(getDateText))].flatMap((text) => {
      const orders = DATE_ORDERS.filter((order) => readDate(text, FORMATS_BY_ORDER[order]));
      return orders.length === 1 ? orders : [];
    }),
  );
  return provenOrders.size === 1 ? [...provenOrders][0] : undefined;
}

/**
 * Returns a parser of dates to `YYYY-MM-DD`. A date such as 03/04/2027 is read in `dateOrder`, or
 * in the order that the other `columnCells` prove, and is otherwise refused.
 */
export function createDateParser(
  columnCells: readonly Cell[],
  dateOrder: DateOrder | undefined = inferDateOrder(columnCells),
): (cell: Cell) => string {
  const orders = dateOrder ? [dateOrder] : DATE_ORDERS;
  return (cell) => {
    const text = getDateText(cell);
    const unambiguousDate = readDate(text, UNAMBIGUOUS_FORMATS);
    if (unambiguousDate) return unambiguousDate;

    const [date, otherDate] = new Set(
      orders.flatMap((order) => readDate(text, FORMATS_BY_ORDER[order]) ?? []),
    );
    if (date === undefined) {
      throw new CellError(`must be a date from ${MIN_YEAR} to ${MAX_YEAR}, such as 2027-04-30`);
    }
    if (otherDate !== undefined) {
      throw new CellError(
        `is ambiguous: it can mean ${date} (day first) or ${otherDate} (month first). Write it as YYYY-MM-DD, or pass --date-order ${DATE_ORDERS.join(' or ')}`,
      );
    }
    return date;
  };
}
