import { expect, it } from 'vitest';
import { applyKeypadKey } from './applyKeypadKey';

it.each([
  [['5', '0', '.', '5'], '50.5'],
  [['.', '5'], '0.5'],
  [['5', '.', '.', '5'], '5.5'],
  [['1', '2', '3', '4'], '123'],
  [['2', '1', '1/8'], '21 1/8'],
  [['2', '1', '1/8', '3/4'], '21 3/4'],
  [['2', '1', '1/8', '+1/16'], '21 3/16'],
  [['2', '1', '.', '5', '+1/16'], '21 9/16'],
  [['7/8', '+1/16', '+1/16'], '15/16'],
  [['2', '1', '1/8', 'backspace'], '21'],
  [['2', '1', '1/8', '2'], '2'],
])('turns the keys %j into %s', (keys, expected) => {
  expect(keys.reduce((text, key) => applyKeypadKey(text, key, true), '')).toBe(expected);
});

it('replaces the value of a point that was just selected', () => {
  expect(applyKeypadKey('50.5', '4', false)).toBe('4');
});
