import {
  calculateDeviation,
  isPlausibleMeasurement,
  isWithinTolerance,
  parseMeasurement,
  type ToleranceBand,
} from '@topstitch/domain';

export type MeasurementEvaluation =
  | { state: 'blank' | 'typing' | 'invalid' }
  | { state: 'within' | 'outside'; value: string; deviation: string; isPlausible: boolean };

export function evaluateMeasurement(text: string, band: ToleranceBand): MeasurementEvaluation {
  const parsed = parseMeasurement(text);
  if (parsed.status !== 'valid') return { state: parsed.status };
  const isWithin = isWithinTolerance(parsed.value, band);

  return {
    state: isWithin ? 'within' : 'outside',
    value: parsed.value,
    deviation: calculateDeviation(parsed.value, band.target),
    isPlausible: isWithin || isPlausibleMeasurement(parsed.value, band.target),
  };
}

/** True for the first digit of a longer number, or a whole number that a fraction can bring into tolerance. */
function isUnfinishedNumber(text: string, band: ToleranceBand): boolean {
  if (!/^\d+\.?$/.test(text)) return false;
  if (text.length === 1 && Number(band.target) >= 10) return true;
  return Number(text) === Math.floor(Number(calculateDeviation(band.target, band.toleranceMinus)));
}

/** Evaluates text that is still being typed, which must not turn red before it is complete. */
export function evaluatePartialMeasurement(
  text: string,
  band: ToleranceBand,
): MeasurementEvaluation {
  const evaluation = evaluateMeasurement(text, band);
  if (evaluation.state === 'invalid') return { state: 'typing' };
  if (evaluation.state !== 'outside') return evaluation;
  const isTooSmall = !evaluation.isPlausible && Number(evaluation.deviation) < 0;
  return isTooSmall || isUnfinishedNumber(text, band) ? { state: 'typing' } : evaluation;
}
