import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatDeviation, formatMeasurement, formatSpec } from './formatMeasurement';
import { parseMeasurement } from './parseMeasurement';

describe('formatMeasurement', () => {
  it.each([
    ['21.125', 'in', '21⅛'],
    ['21.0625', 'in', '21¹⁄₁₆'],
    ['0.5', 'in', '½'],
    ['21', 'in', '21'],
    ['21.3', 'in', '21.3'],
    ['50.50', 'cm', '50.5'],
  ])('formats %s %s as %s', (value, unit, expected) => {
    expect(formatMeasurement(value, unit)).toBe(expected);
  });

  it('produces text that parses to the same value', () => {
    const valueArbitrary = fc
      .tuple(fc.integer({ min: 1, max: 9000 }), fc.constantFrom(10, 16, 64, 100))
      .map(([numerator, denominator]) => String(numerator / denominator));
    const property = fc.property(valueArbitrary, fc.constantFrom('cm', 'in'), (value, unit) => {
      expect(parseMeasurement(formatMeasurement(value, unit))).toEqual({ status: 'valid', value });
    });

    fc.assert(property, { seed: 3, numRuns: 2000 });
  });
});

describe('formatDeviation', () => {
  it.each([
    ['0.375', 'in', '+⅜'],
    ['-0.4', 'cm', '−0.4'],
    ['0', 'cm', '0'],
  ])('formats %s %s as %s', (deviation, unit, expected) => {
    expect(formatDeviation(deviation, unit)).toBe(expected);
  });
});

describe('formatSpec', () => {
  it('joins equal tolerances', () => {
    const spec = { target: '17.75', toleranceMinus: '0.25', tolerancePlus: '0.25', unit: 'in' };

    expect(formatSpec(spec)).toBe('17¾ ± ¼');
  });

  it('lists unequal tolerances', () => {
    const spec = { target: '38', toleranceMinus: '0', tolerancePlus: '0.6', unit: 'cm' };

    expect(formatSpec(spec)).toBe('38 −0 / +0.6');
  });
});
