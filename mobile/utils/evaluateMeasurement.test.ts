import { expect, it } from 'vitest';
import { evaluatePartialMeasurement } from './evaluateMeasurement';

const BAND = { target: '17.75', toleranceMinus: '0.25', tolerancePlus: '0.25' };

it.each([
  ['1', 'typing'],
  ['9', 'typing'],
  ['0', 'typing'],
  ['17', 'typing'],
  ['17.', 'typing'],
  ['17 1/2', 'within'],
  ['17 1/4', 'outside'],
  ['16', 'outside'],
  ['19', 'outside'],
  ['177', 'outside'],
])('evaluates the partial entry %s against 17¾ ± ¼ as %s', (text, expected) => {
  expect(evaluatePartialMeasurement(text, BAND).state).toBe(expected);
});
