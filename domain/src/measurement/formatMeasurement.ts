import Fraction from 'fraction.js';
import type { MeasurementSpec, MeasurementUnit } from '../schemas/catalog';
import type { ToleranceBand } from './tolerance';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';
const FINEST_TAPE_DIVISION = 64;
const FRACTION_GLYPHS: Record<string, string> = {
  '1/8': '⅛',
  '1/4': '¼',
  '3/8': '⅜',
  '1/2': '½',
  '5/8': '⅝',
  '3/4': '¾',
  '7/8': '⅞',
};

function replaceDigits(value: number, glyphs: string): string {
  return String(value).replace(/\d/g, (digit) => glyphs.charAt(Number(digit)));
}

function formatProperFraction(numerator: number, denominator: number): string {
  return (
    FRACTION_GLYPHS[`${numerator}/${denominator}`] ??
    `${replaceDigits(numerator, SUPERSCRIPT_DIGITS)}⁄${replaceDigits(denominator, SUBSCRIPT_DIGITS)}`
  );
}

/**
 * Formats the magnitude of a decimal string. Inches that fall on a tape division become a
 * typographic mixed fraction, such as 21⅛; every other value stays decimal.
 */
export function formatMeasurement(value: string, unit: MeasurementUnit): string {
  const length = new Fraction(value).abs();
  const numerator = Number(length.n);
  const denominator = Number(length.d);
  if (unit === 'cm' || denominator === 1 || FINEST_TAPE_DIVISION % denominator !== 0) {
    return length.toString();
  }
  const whole = Math.floor(numerator / denominator);
  return `${whole === 0 ? '' : whole}${formatProperFraction(numerator % denominator, denominator)}`;
}

/** Formats a deviation with its sign: +⅛, −0.4 or 0. */
export function formatDeviation(deviation: string, unit: MeasurementUnit): string {
  const comparison = new Fraction(deviation).compare(0);
  if (comparison === 0) return '0';
  return `${comparison > 0 ? '+' : '−'}${formatMeasurement(deviation, unit)}`;
}

/** Formats a target and tolerance without the unit: `21 ± ½`, or `38 −0 / +0.6` when unequal. */
export function formatSpec(spec: ToleranceBand & Pick<MeasurementSpec, 'unit'>): string {
  const target = formatMeasurement(spec.target, spec.unit);
  const minus = formatMeasurement(spec.toleranceMinus, spec.unit);
  const plus = formatMeasurement(spec.tolerancePlus, spec.unit);
  return minus === plus ? `${target} ± ${plus}` : `${target} −${minus} / +${plus}`;
}
