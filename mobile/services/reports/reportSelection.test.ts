import { describe, expect, it } from 'vitest';
import { getCurrentProductionDate, resolvePeriod } from './reportSelection';

const DHAKA_OFFSET_MINUTES = 360;
const dayShift = { start: '08:00', end: '17:00', isArchived: false };
const nightShift = { start: '18:00', end: '07:00', isArchived: false };

describe('getCurrentProductionDate', () => {
  const afterMidnightMs = Date.parse('2027-07-14T02:00:00+06:00');

  it('keeps the date on which a running night shift started', () => {
    const date = getCurrentProductionDate(
      [dayShift, nightShift],
      afterMidnightMs,
      DHAKA_OFFSET_MINUTES,
    );

    expect(date).toBe('2027-07-13');
  });

  it("uses the factory's calendar date when no shift is running", () => {
    const date = getCurrentProductionDate([dayShift], afterMidnightMs, DHAKA_OFFSET_MINUTES);

    expect(date).toBe('2027-07-14');
  });
});

describe('resolvePeriod', () => {
  it.each([
    ['today', '2027-03-01', '2027-03-01'],
    ['yesterday', '2027-02-28', '2027-02-28'],
    ['last7Days', '2027-02-23', '2027-03-01'],
    ['last30Days', '2027-01-31', '2027-03-01'],
  ])('resolves %s on 1 March', (preset, startDate, endDate) => {
    expect(resolvePeriod(preset, '2027-03-01')).toEqual({ startDate, endDate });
  });
});
