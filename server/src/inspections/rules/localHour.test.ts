import { expect, it } from 'vitest';
import { getLocalHour } from './localHour';

it('starts a new hour at a quarter past in a zone with a 45-minute offset', () => {
  const boundaryMs = Date.parse('2026-07-13T04:15:00Z');

  const hours = [boundaryMs - 1, boundaryMs].map((timeMs) =>
    getLocalHour('Asia/Kathmandu', timeMs),
  );

  expect(hours).toMatchObject([
    { hourStart: '2026-07-13T03:15:00.000Z' },
    { hourStart: '2026-07-13T04:15:00.000Z' },
  ]);
});

it('returns the offset of each time zone for one time', () => {
  const timeMs = Date.parse('2026-07-13T04:15:00Z');

  const hours = ['Asia/Dhaka', 'Asia/Yangon'].map((timeZone) => getLocalHour(timeZone, timeMs));

  expect(hours).toMatchObject([{ utcOffsetMinutes: 360 }, { utcOffsetMinutes: 390 }]);
});
