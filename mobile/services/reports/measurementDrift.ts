import type { MeasurementPointSummary } from '@topstitch/domain';

/** The minimum sample count for a drift status. */
const MIN_SAMPLE_COUNT = 3;
/** A mean beyond this fraction of the way from the band's middle to a limit is drifting. */
const DRIFT_THRESHOLD = 0.5;

export type DriftStatus =
  'tooFewSamples' | 'onTarget' | 'runningLarge' | 'runningSmall' | 'outside';

/**
 * Returns the position of `deviation` in the tolerance band: -1 at the lower limit, 0 in the middle and 1
 * at the upper limit. In a band of zero width, any other deviation is infinitely far out.
 */
export function calculateBandPosition(
  deviation: string,
  band: Pick<MeasurementPointSummary, 'toleranceMinus' | 'tolerancePlus'>,
): number {
  const minus = Number(band.toleranceMinus);
  const plus = Number(band.tolerancePlus);
  const distanceFromMiddle = Number(deviation) - (plus - minus) / 2;
  return distanceFromMiddle === 0 ? 0 : distanceFromMiddle / ((plus + minus) / 2);
}

export function getDriftStatus(summary: MeasurementPointSummary): DriftStatus {
  const deviation = Number(summary.meanDeviation);
  const tolerance = Number(deviation > 0 ? summary.tolerancePlus : summary.toleranceMinus);
  if (Math.abs(deviation) > tolerance) return 'outside';
  if (summary.sampleCount < MIN_SAMPLE_COUNT) return 'tooFewSamples';
  // In a one-sided band the target is at a limit, and a mean moving off it is not at risk.
  const driftFraction =
    calculateBandPosition(summary.meanDeviation, summary) * Math.sign(deviation);
  if (driftFraction <= DRIFT_THRESHOLD) return 'onTarget';
  return deviation > 0 ? 'runningLarge' : 'runningSmall';
}

const SEVERITY_BY_STATUS: Record<DriftStatus, number> = {
  tooFewSamples: 0,
  onTarget: 0,
  runningLarge: 1,
  runningSmall: 1,
  outside: 1,
};

/** Puts drifting points first, and within each half those with the most samples out of tolerance. */
export function sortPointsBySeverity(
  points: readonly MeasurementPointSummary[],
): MeasurementPointSummary[] {
  const getSeverity = (point: MeasurementPointSummary): number =>
    SEVERITY_BY_STATUS[getDriftStatus(point)];
  return [...points].sort(
    (first, second) =>
      getSeverity(second) - getSeverity(first) ||
      second.outOfToleranceCount - first.outOfToleranceCount,
  );
}

export function getPointKey(summary: MeasurementPointSummary): string {
  const { styleId, point, unit, toleranceMinus, tolerancePlus } = summary;
  return [styleId, point, unit, toleranceMinus, tolerancePlus].join();
}
