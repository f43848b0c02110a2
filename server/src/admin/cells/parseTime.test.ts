import { expect, it } from 'vitest';
import { parseTime } from './parseTime';

it.each([
  ['8:00', '08:00'],
  ['17.30', '17:30'],
  ['0830', '08:30'],
  ['5:30:00 PM', '17:30'],
  ['12 am', '00:00'],
  ['24:00', '00:00'],
  [0.75, '18:00'],
  [new Date('1899-12-30T07:59:59.999Z'), '08:00'],
])('reads %s as %s', (cell, expectedTime) => {
  expect(parseTime(cell)).toBe(expectedTime);
});

it.each(['25:00', '8:75', '13:00 PM', '8.5', 'noon'])('refuses %s', (cell) => {
  expect(() => parseTime(cell)).toThrow('time of day');
});
