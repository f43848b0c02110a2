import { expect, it } from 'vitest';
import { createDateParser } from './parseDate';

it.each([
  '2027-01-31',
  '2027/1/31',
  '31.01.2027',
  '1/31/27',
  '31-Jan-27',
  'January 31, 2027',
  'Sunday, 31st January 2027',
  '20270131',
  '2027-01-31 00:00:00',
  '2027年1月31日',
  46418,
  new Date('2027-01-31'),
])('reads %s', (cell) => {
  expect(createDateParser([cell])(cell)).toBe('2027-01-31');
});

it('lists both interpretations of an ambiguous 03/04/2027', () => {
  expect(() => createDateParser(['03/04/2027'])('03/04/2027')).toThrow(
    'is ambiguous: it can mean 2027-04-03 (day first) or 2027-03-04 (month first)',
  );
});

it('takes the order from another date of the column', () => {
  expect(createDateParser(['03/04/2027', '25/04/2027'])('03/04/2027')).toBe('2027-04-03');
});

it('takes no order from a column that has both', () => {
  const parseDate = createDateParser(['04/25/2027', '25/04/2027']);

  expect(() => parseDate('03/04/2027')).toThrow('is ambiguous');
});

it('takes the order from the option', () => {
  expect(createDateParser([], 'month-first')('03/04/2027')).toBe('2027-03-04');
});

it.each(['2027-02-30', '31/13/2027', 'tomorrow', '2027-01-30T18:00:00Z'])('refuses %s', (cell) => {
  expect(() => createDateParser([cell])(cell)).toThrow('must be a date');
});
