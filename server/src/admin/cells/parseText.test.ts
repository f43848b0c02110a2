import { expect, it } from 'vitest';
import { parseCode, parseSize, parseText } from './parseText';

it('composes accents and joins wrapped lines', () => {
  expect(parseText('Pique\u0301\n polo\u00a0shirt')).toBe('Piqué polo shirt');
});

it.each([
  ['8.90123E+12', 'long number that the spreadsheet rounded'],
  [1234567890123450000, 'long number that the spreadsheet rounded'],
  ['#N/A', 'spreadsheet error'],
  ['B\u001b1', 'control character'],
  ['B\ufffd1', 'damaged character'],
  ['B'.repeat(257), 'the limit is 256'],
])('refuses a damaged code (%#)', (cell, expectedMessage) => {
  expect(() => parseCode(cell)).toThrow(expectedMessage);
});

it('reads a 13-digit number cell as a code', () => {
  expect(parseCode(8901234567890)).toBe('8901234567890');
});

it.each(['04-Mar', '3/4/2027', '2027-03-04', new Date('2027-03-04')])(
  'refuses a size that became the date %s',
  (cell) => {
    expect(() => parseSize(cell)).toThrow('turned into a date');
  },
);
