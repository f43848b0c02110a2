import { formatMeasurement, parseMeasurement } from '@topstitch/domain';
import { TONES } from '@/constants/theme';
import type { MeasurementPoint } from '@/hooks/inspection/useMeasurementForm';

export const TONE_BY_STATE = {
  blank: TONES.neutral,
  typing: TONES.neutral,
  within: TONES.pass,
  outside: TONES.reject,
  invalid: TONES.reject,
};

/** Decimals stay as typed on the active point, so that a trailing point or zero is visible. */
export function formatEntry({ text, spec }: MeasurementPoint, isActive: boolean): string {
  const parsed = parseMeasurement(text);
  if (parsed.status !== 'valid' || (isActive && !text.includes('/'))) return text;
  return formatMeasurement(parsed.value, spec.unit);
}
