import Fraction from 'fraction.js';
import type { MeasurementSpec } from '../schemas/catalog';

export type ToleranceBand = Pick<MeasurementSpec, 'target' | 'toleranceMinus' | 'tolerancePlus'>;

/** Returns `value - target` as an exact decimal string. */
export function calculateDeviation(value: string, target: string): string {
  return new Fraction(value).sub(target).toString();
}

/** Both limits of the band are in tolerance. */
export function isWithinTolerance(value: string, band: ToleranceBand): boolean {
  const deviation = new Fraction(value).sub(band.target);
  return deviation.lte(band.tolerancePlus) && deviation.neg().lte(band.toleranceMinus);
}

/** A value under half or over twice the target is treated as a probable typing error. */
export function isPlausibleMeasurement(value: string, target: string): boolean {
  const ratio = new Fraction(value).div(target);
  return ratio.gte('1/2') && ratio.lte(2);
}
