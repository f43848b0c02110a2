import { expect, it } from 'vitest';
import { parseTargetLength, parseToleranceRange } from './parseLength';

it.each(['1/2', '±½', '+/- 0,5', '0.5 cm', '1/2"', '5E-01', 0.5])(
  'reads the tolerance %s',
  (cell) => {
    expect(parseToleranceRange(cell)).toEqual({ minus: '0.5', plus: '0.5' });
  },
);

it.each(['-1/4 / +1/2', '+0.5/-0.25', '+½ −¼'])('reads the unequal tolerance %s', (cell) => {
  expect(parseToleranceRange(cell)).toEqual({ minus: '0.25', plus: '0.5' });
});

it('refuses a tolerance with one sign', () => {
  expect(() => parseToleranceRange('+0.5')).toThrow('only one direction');
});

it("hides the binary rounding of a grading formula's result", () => {
  expect(parseTargetLength(50.1 + 1.2)).toBe('51.3');
});

it('refuses a mixed number that lost its space', () => {
  expect(() => parseTargetLength('211/8')).toThrow('as in 21 1/8');
});
