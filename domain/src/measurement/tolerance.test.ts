import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateDeviation, isPlausibleMeasurement, isWithinTolerance } from './tolerance';

function buildBand(target, toleranceMinus, tolerancePlus = toleranceMinus) {
  return { target, toleranceMinus, tolerancePlus };
}

/** A band and its limits, built from whole steps of 0.1, 0.01 or 1/16. */
const bandArbitrary = fc
  .record({
    step: fc.constantFrom(0.1, 0.01, 0.0625),
    target: fc.integer({ min: 50, max: 2000 }),
    minus: fc.nat(40),
    plus: fc.nat(40),
  })
  .map(({ step, target, minus, plus }) => {
    const formatSteps = (stepCount) => (stepCount * step).toFixed(4);
    return {
      band: buildBand(formatSteps(target), formatSteps(minus), formatSteps(plus)),
      limits: [target - minus, target + plus].map(formatSteps),
      valuesBeyondLimits: [target - minus - 1, target + plus + 1].map(formatSteps),
    };
  });

describe('isWithinTolerance', () => {
  it.each([
    ['50.6', buildBand('50', '0.6'), true],
    ['51.5', buildBand('50', '1'), false],
    ['37.9', buildBand('38', '0', '0.6'), false],
    ['38', buildBand('38', '0'), true],
  ])('evaluates %s against %j as %s', (value, band, expected) => {
    expect(isWithinTolerance(value, band)).toBe(expected);
  });

  it('includes both limits of any band', () => {
    const property = fc.property(bandArbitrary, ({ band, limits }) => {
      expect(limits.map((value) => isWithinTolerance(value, band))).toEqual([true, true]);
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('excludes one step beyond either limit of any band', () => {
    const property = fc.property(bandArbitrary, ({ band, valuesBeyondLimits }) => {
      expect(valuesBeyondLimits.filter((value) => isWithinTolerance(value, band))).toEqual([]);
    });

    fc.assert(property, { seed: 2, numRuns: 1000 });
  });
});

describe('calculateDeviation', () => {
  it('subtracts without floating-point error', () => {
    expect(calculateDeviation('49.4', '50')).toBe('-0.6');
  });
});

describe('isPlausibleMeasurement', () => {
  it.each([
    ['24.9', false],
    ['25', true],
    ['100', true],
    ['100.1', false],
  ])('evaluates %s against a target of 50 as %s', (value, expected) => {
    expect(isPlausibleMeasurement(value, '50')).toBe(expected);
  });
});
