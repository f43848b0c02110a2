import { getShiftOccurrence } from '@topstitch/domain';
import { expect, it } from 'vitest';
import { SIGN_IN_LINE } from './lineProfiles';
import { scheduleShift } from './scheduleShift';

function scheduleNightShift() {
  const shift = { start: '20:00', end: '08:00', breakStart: '01:00', breakEnd: '02:00' };
  const occurrence = getShiftOccurrence(shift, Date.parse('2027-03-10T20:00:00Z'), 0);
  return scheduleShift({ line: SIGN_IN_LINE, shiftName: 'Night', shift, occurrence });
}

it('schedules inspections in every hour of the shift except the break', () => {
  const hours = new Set(scheduleNightShift().map(({ timeMs }) => new Date(timeMs).getUTCHours()));

  expect([...hours]).toEqual([20, 21, 22, 23, 0, 2, 3, 4, 5, 6, 7]);
});

it('keeps end-line output within 15% of the target', () => {
  const inspectedCount = scheduleNightShift().filter(({ type }) => type === 'endline').length;

  expect(Math.abs(inspectedCount / SIGN_IN_LINE.targetPieces.Night - 1)).toBeLessThan(0.15);
});
