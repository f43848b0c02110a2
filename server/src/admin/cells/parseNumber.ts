import { normalizeDigits } from '@topstitch/domain';
import { formatCell, type Cell } from '../spreadsheet/sheet';
import { CellError } from './CellError';

const DECIMAL_PATTERN = /^\+?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** Groups of three digits, or of two as in 1,00,000, then an optional zero fraction. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,]0+)?$/;

/** Returns the cell as text with ASCII digits, separators and spaces. */
export function normalizeNumerals(cell: Cell): string {
  return normalizeDigits(formatCell(cell))
    .replace(/[٫．]/g, '.')
    .replace(/[٬，]/g, ',')
    .replace(/：/g, ':')
    .replace(/\s+/g, ' ');
}

function readDecimal(text: string): number {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function readGroupedInteger(text: string): number {
  return Number(GROUPED_PATTERN.exec(text)?.[1]?.replace(/\D/g, ''));
}

/** A value such as 800 or 1,250 shows that its column is not printed with three zero decimals. */
function hasNoZeroFraction(cell: Cell): boolean {
  const text = normalizeNumerals(cell);
  return /^\d+$/.test(text) || (GROUPED_PATTERN.test(text) && !/[.,]0+$/.test(text));
}

/**
 * Returns a parser of whole numbers from `min` to `max`. A value such as 12.000 can mean 12 or
 * 12000: the range or the other `columnCells` disambiguate it, and otherwise it is refused.
 */
export function createIntegerParser(
  { min, max }: { min: number; max: number },
  columnCells: readonly Cell[],
): (cell: Cell) => number {
  const separatesThousands = columnCells.some(hasNoZeroFraction);

  function getCandidateValues(cell: Cell): number[] {
    const text = normalizeNumerals(cell).replace(/ ?(pcs?|pieces?)\.?$/i, '');
    const groupedValue = typeof cell === 'string' ? readGroupedInteger(text) : NaN;
    if (Number.isNaN(groupedValue)) return [readDecimal(text)];
    return separatesThousands ? [groupedValue] : [readDecimal(text), groupedValue];
  }

  return (cell) => {
    const [value, otherValue] = getCandidateValues(cell).filter(Number.isInteger);
    // "1,000" more likely means 1000 than 1, so it stays ambiguous even when `max` is under 1000.
    if (otherValue !== undefined && (otherValue <= max || value === 1)) {
      throw new CellError(
        `is ambiguous: it can mean ${value} or ${otherValue}. Write a number up to ${max} without a separator`,
      );
    }
    if (value === undefined || value < min || value > max) {
      throw new CellError(`must be a whole number from ${min} to ${max}`);
    }
    return value;
  };
}

/** Parses a position on an image, as a number from 0 to 1 or a percentage. */
export function parseCoordinate(cell: Cell): number {
  const text = normalizeNumerals(cell);
  const value = text.endsWith('%')
    ? readDecimal(text.slice(0, -1).trim()) / 100
    : readDecimal(text);
  if (!(value >= 0 && value <= 1)) throw new CellError('must be a number from 0 to 1');
  return Number(value.toFixed(6));
}
