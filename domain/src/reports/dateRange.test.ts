import { describe, expect, it } from 'vitest';
import { getPreviousRange } from './dateRange';

describe('getPreviousRange', () => {
  it('returns the day before a one-day range, across a year boundary', () => {
    const range = getPreviousRange({ startDate: '2027-01-01', endDate: '2027-01-01' });

    expect(range).toEqual({ startDate: '2026-12-31', endDate: '2026-12-31' });
  });

  it('keeps the length of the range across a leap day', () => {
    const range = getPreviousRange({ startDate: '2028-03-03', endDate: '2028-03-09' });

    expect(range).toEqual({ startDate: '2028-02-25', endDate: '2028-03-02' });
  });
});
