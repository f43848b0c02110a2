import {
  MAX_MEASUREMENT,
  parseMeasurement,
  parseTolerance,
  type MeasurementErrorReason,
  type MeasurementUnit,
  type ParsedMeasurement,
} from '@topstitch/domain';
import { HEADER_UNIT_PATTERN } from '../spreadsheet/headerSpellings';
import { formatCell, type Cell } from '../spreadsheet/sheet';
import { CellError } from './CellError';
import { createChoiceParser } from './parseChoice';
import { parseText } from './parseText';

const UNIT_SUFFIX_PATTERN = /(?<=\p{N}) ?(cm|inches|inch|in|["”″])(?!\p{L})/giu;
const SIGNED_PAIR_PATTERN = /^([+-]) ?([^+-]*\p{N})[ /,;]*([+-]) ?([^+-]+)$/u;
const EXPONENT_PATTERN = /^\d(\.\d+)?e[+-]?\d+$/i;
const SINGLE_SIGN_PATTERN = /^[+-] ?[\p{N}.,]/u;

const MESSAGE_BY_REASON: Record<MeasurementErrorReason, string> = {
  not_a_number: 'must be a number or a fraction, such as 50.5 or 23 3/8',
  not_positive: 'must be greater than 0',
  invalid_fraction: 'is not a proper fraction. Write a mixed number with a space, as in 21 1/8',
  too_large: `must be less than ${MAX_MEASUREMENT}`,
  too_precise: 'has too many decimal places. Round it to the precision of the tape',
};

export const parseUnit = createChoiceParser<MeasurementUnit>({
  cm: ['cms', 'centimeter', 'centimeters', 'centimetre', 'centimetres'],
  in: ['inch', 'inches', '"', '”', '″'],
});

/** Returns the unit that a value such as `21 1/2"` or a header such as `Target (cm)` states. */
export function findStatedUnit(cell: Cell): MeasurementUnit | undefined {
  const text = formatCell(cell);
  const unitText = text.match(UNIT_SUFFIX_PATTERN)?.[0] ?? HEADER_UNIT_PATTERN.exec(text)?.[1];
  return unitText === undefined ? undefined : parseUnit(unitText);
}

function getLengthText(cell: Cell): string {
  const text = parseText(cell);
  if (EXPONENT_PATTERN.test(text)) return formatCell(Number(text));
  return text.replace(UNIT_SUFFIX_PATTERN, '').replace(/[−–]/g, '-');
}

function requireValidLength(parsed: ParsedMeasurement): string {
  if (parsed.status === 'valid') return parsed.value;
  throw new CellError(
    MESSAGE_BY_REASON[parsed.status === 'blank' ? 'not_a_number' : parsed.reason],
  );
}

export function parseTargetLength(cell: Cell): string {
  return requireValidLength(parseMeasurement(getLengthText(cell)));
}

/** Parses a `tolerance_minus` or `tolerance_plus` cell, whose column gives the direction. */
export function parseToleranceLimit(cell: Cell): string {
  return requireValidLength(parseTolerance(getLengthText(cell)));
}

/** Parses a `tolerance` cell: one length for both directions, or a pair such as `-0 / +0.6`. */
export function parseToleranceRange(cell: Cell): { minus: string; plus: string } {
  const text = getLengthText(cell);
  const [, firstSign, first = '', secondSign, second = ''] = SIGNED_PAIR_PATTERN.exec(text) ?? [];
  if (firstSign !== secondSign) {
    const [minus, plus] = firstSign === '-' ? [first, second] : [second, first];
    return { minus: parseToleranceLimit(minus), plus: parseToleranceLimit(plus) };
  }
  if (SINGLE_SIGN_PATTERN.test(text)) {
    throw new CellError('gives only one direction. Write both, as in ±0.5 or -0/+0.5');
  }
  const limit = parseToleranceLimit(text);
  return { minus: limit, plus: limit };
}
