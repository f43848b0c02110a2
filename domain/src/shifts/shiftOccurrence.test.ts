import { describe, expect, it } from 'vitest';
import { getShiftOccurrence, isShiftRunning } from './shiftOccurrence';

const NIGHT_SHIFT = { start: '18:00', end: '07:00' };
const YANGON_OFFSET_MINUTES = 390;

describe('getShiftOccurrence', () => {
  it.each([
    ['before the start', '2026-07-13T17:40+06:30'],
    ['before midnight', '2026-07-13T23:00+06:30'],
    ['after midnight', '2026-07-14T02:00+06:30'],
    ['in overtime', '2026-07-14T07:10+06:30'],
  ])('assigns a time %s to the start date of a night shift', (_description, time) => {
    const occurrence = getShiftOccurrence(NIGHT_SHIFT, Date.parse(time), YANGON_OFFSET_MINUTES);

    expect(occurrence).toEqual({
      productionDate: '2026-07-13',
      startMs: Date.parse('2026-07-13T18:00+06:30'),
      endMs: Date.parse('2026-07-14T07:00+06:30'),
    });
  });

  it('treats equal start and end times as 24 hours', () => {
    const shift = { start: '06:00', end: '06:00' };

    const occurrence = getShiftOccurrence(shift, Date.parse('2026-07-14T05:59Z'), 0);

    expect(occurrence.productionDate).toBe('2026-07-13');
  });
});

describe('isShiftRunning', () => {
  it.each([
    ['2026-07-13T17:59Z', false],
    ['2026-07-13T18:00Z', true],
    ['2026-07-14T06:59Z', true],
    ['2026-07-14T07:00Z', false],
  ])('evaluates a night shift at %s as %s', (time, expected) => {
    expect(isShiftRunning(NIGHT_SHIFT, Date.parse(time), 0)).toBe(expected);
  });
});
