/** Limits `value` to the range from `minValue` to `maxValue`, both inclusive. */
export function clampValue(value: number, minValue: number, maxValue: number): number {
  return Math.min(Math.max(value, minValue), maxValue);
}
