import Fraction from 'fraction.js';
import { normalizeDigits } from './normalizeDigits';

/** Exclusive upper bound. It refuses a barcode that was scanned into the field. */
export const MAX_MEASUREMENT = 1000;
/** Six decimal places represent every multiple of 1/64 exactly. */
const MAX_DECIMAL_PLACES = 6;
const MAX_TEXT_LENGTH = 40;

const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)[\s-]+)?(\d+)\s*\/\s*(\d+)$/;

export type MeasurementErrorReason =
  'not_a_number' | 'not_positive' | 'invalid_fraction' | 'too_large' | 'too_precise';

export type ParsedMeasurement =
  | { status: 'blank' }
  | { status: 'valid'; value: string }
  | { status: 'invalid'; reason: MeasurementErrorReason };

function normalizeNumberText(text: string): string {
  return normalizeDigits(text)
    .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, ' $&')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/[,٫]/g, '.')
    .replace(/[−–]/g, '-')
    .trim();
}

function parseFraction(text: string): Fraction | MeasurementErrorReason {
  if (text.length > MAX_TEXT_LENGTH) return 'not_a_number';
  if (/^-\s*[\d.]/.test(text)) return 'not_positive';
  if (DECIMAL_PATTERN.test(text)) return new Fraction(text.replace(/\.$/, ''));

  const match = FRACTION_PATTERN.exec(text);
  if (!match) return 'not_a_number';
  const [, whole = '0', numerator = '', denominator = ''] = match;
  // An improper fraction is refused because it is usually a typing error: 211/8 for 21 1/8.
  if (BigInt(numerator) >= BigInt(denominator)) return 'invalid_fraction';
  return new Fraction(`${numerator}/${denominator}`).add(whole);
}

function parseNonNegativeLength(normalizedText: string): ParsedMeasurement {
  if (normalizedText === '') return { status: 'blank' };
  const length = parseFraction(normalizedText);
  if (typeof length === 'string') return { status: 'invalid', reason: length };
  if (length.gte(MAX_MEASUREMENT)) return { status: 'invalid', reason: 'too_large' };
  if (!length.round(MAX_DECIMAL_PLACES).equals(length)) {
    return { status: 'invalid', reason: 'too_precise' };
  }
  return { status: 'valid', value: length.toString() };
}

/** Parses a positive decimal or mixed fraction, in any supported script, to a decimal string. */
export function parseMeasurement(text: string): ParsedMeasurement {
  const parsed = parseNonNegativeLength(normalizeNumberText(text));
  if (parsed.status === 'valid' && parsed.value === '0') {
    return { status: 'invalid', reason: 'not_positive' };
  }
  return parsed;
}

/** Parses the magnitude of a tolerance, which may be zero and may start with ±, +/-, + or -. */
export function parseTolerance(text: string): ParsedMeasurement {
  const magnitude = normalizeNumberText(text).replace(/^(±|\+\s*\/?\s*-|-\s*\/?\s*\+|[+-])\s*/, '');
  return parseNonNegativeLength(magnitude);
}
