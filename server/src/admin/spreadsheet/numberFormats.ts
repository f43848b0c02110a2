import { formatCell, MIN_ROUNDED_NUMBER, trimPadding, type Cell } from './sheet';

const PERCENT_FORMAT_PATTERN = /^[#0.,]+\\? ?%$/;
/** Matches a format of literal text and digits that ends in a digit: 00000, 000-000, "B-"0000. */
const CODE_FORMAT_PATTERN = /^("[^"]*"|\\.|[-0 ])*0$/;
const FORMAT_TOKEN_PATTERN = /"[^"]*"|\\?./g;

/** Returns whether a number in this format means something else than the bare number. */
export function isSignificantFormat(formatCode: string): boolean {
  return PERCENT_FORMAT_PATTERN.test(formatCode) || CODE_FORMAT_PATTERN.test(formatCode);
}

function formatAsCode(value: number, formatCode: string): string {
  const tokens: string[] = formatCode.match(FORMAT_TOKEN_PATTERN) ?? [];
  const placeholderCount = tokens.filter((token) => token === '0').length;
  const digits = [...String(value).padStart(placeholderCount, '0')];
  // The first placeholder also takes the digits that exceed the placeholder count.
  digits.unshift(digits.splice(0, digits.length - placeholderCount + 1).join(''));
  return tokens
    .map((token) => (token === '0' ? digits.shift() : token.replace(/^["\\]|"$/g, '')))
    .join('');
}

/** Returns `value` as the sheet shows it in a significant format: 3% or B-0123. */
export function applyNumberFormat(value: number, formatCode: string): Cell {
  if (PERCENT_FORMAT_PATTERN.test(formatCode)) return `${formatCell(value * 100)}%`;
  if (!Number.isInteger(value) || value < 0 || value >= MIN_ROUNDED_NUMBER) return value;
  return trimPadding(formatAsCode(value, formatCode));
}
