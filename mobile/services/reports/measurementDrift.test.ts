import { describe, expect, it } from 'vitest';
import { calculateBandPosition, getDriftStatus } from './measurementDrift';

describe('getDriftStatus', () => {
  it.each([
    ['0.5', '1', '1', 'onTarget'],
    ['0.6', '1', '1', 'runningLarge'],
    ['-0.6', '0.6', '0.6', 'runningSmall'],
    ['0', '0', '0.6', 'onTarget'],
    ['0.37', '0', '0.6', 'onTarget'],
    ['0.5', '0', '0.6', 'runningLarge'],
    ['-0.01', '0', '0.6', 'outside'],
  ])(
    'rates a mean of %s in a band of -%s / +%s as %s',
    (meanDeviation, toleranceMinus, tolerancePlus, expected) => {
      const summary = { meanDeviation, toleranceMinus, tolerancePlus, sampleCount: 20 };

      expect(getDriftStatus(summary)).toBe(expected);
    },
  );

  it('reports no drift from two samples', () => {
    const summary = {
      meanDeviation: '0.9',
      toleranceMinus: '1',
      tolerancePlus: '1',
      sampleCount: 2,
    };

    expect(getDriftStatus(summary)).toBe('tooFewSamples');
  });
});

describe('calculateBandPosition', () => {
  it('puts the target of a one-sided band on its limit', () => {
    expect(calculateBandPosition('0', { toleranceMinus: '0', tolerancePlus: '0.6' })).toBe(-1);
  });

  it('puts the target of a zero-width band in the middle', () => {
    expect(calculateBandPosition('0', { toleranceMinus: '0', tolerancePlus: '0' })).toBe(0);
  });
});
