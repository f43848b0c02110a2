import { expect, it } from 'vitest';
import { createIntegerParser, parseCoordinate } from './parseNumber';

const range = { min: 0, max: 1_000_000 };

it.each(['1200', '1,200', '1.200', '1\u00a0200', '1200.0', '1,200.00', '১২০০', '1,200 pcs', 1200])(
  'reads %s as 1200',
  (cell) => {
    expect(createIntegerParser(range, [cell])(cell)).toBe(1200);
  },
);

it.each(['12.5', '-3', '12 dozen', '1,20', '1000001', '0x10', 1.234])('refuses %s', (cell) => {
  expect(() => createIntegerParser(range, [cell])(cell)).toThrow('whole number from 0 to 1000000');
});

it('refuses 12.000 when it is ambiguous', () => {
  expect(() => createIntegerParser(range, ['12.000'])('12.000')).toThrow('12 or 12000');
});

it('reads 1,000 as a thousand beside 800', () => {
  expect(createIntegerParser(range, ['800', '1,000'])('1,000')).toBe(1000);
});

it('reads 12.000 as 12 when 12000 is out of range', () => {
  expect(createIntegerParser({ min: 1, max: 999 }, ['12.000'])('12.000')).toBe(12);
});

it('never reads 1,000 as 1', () => {
  expect(() => createIntegerParser({ min: 1, max: 999 }, ['1,000'])('1,000')).toThrow('up to 999');
});

it.each(['0.25', '0,25', '25%', '2.5E-1', 0.25])('reads the coordinate %s', (cell) => {
  expect(parseCoordinate(cell)).toBe(0.25);
});

it('refuses a coordinate in pixels', () => {
  expect(() => parseCoordinate('250')).toThrow('from 0 to 1');
});
