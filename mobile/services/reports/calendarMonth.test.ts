import { describe, expect, it } from 'vitest';
import {
  addMonthsToMonth,
  buildCalendarWeeks,
  isDateSelectable,
  selectRangeDate,
} from './calendarMonth';

describe('buildCalendarWeeks', () => {
  it.each([
    [0, '2026-12-27'],
    [1, '2026-12-28'],
    [6, '2026-12-26'],
  ])('starts January 2027 on weekday %i', (firstWeekday, expectedDate) => {
    expect(buildCalendarWeeks('2027-01', firstWeekday)[0][0]).toBe(expectedDate);
  });

  it('includes the last day of a month that spans six weeks', () => {
    expect(buildCalendarWeeks('2027-01', 0)[5]).toContain('2027-01-31');
  });
});

describe('addMonthsToMonth', () => {
  it('crosses a year boundary', () => {
    expect(addMonthsToMonth('2027-01', -1)).toBe('2026-12');
  });
});

describe('selectRangeDate', () => {
  it('starts a new range after a complete one', () => {
    const selection = selectRangeDate(
      { startDate: '2027-01-01', endDate: '2027-01-05' },
      '2027-01-03',
    );

    expect(selection).toEqual({ startDate: '2027-01-03', endDate: null });
  });

  it('orders the dates when the second tap is earlier', () => {
    const selection = selectRangeDate({ startDate: '2027-01-05', endDate: null }, '2027-01-02');

    expect(selection).toEqual({ startDate: '2027-01-02', endDate: '2027-01-05' });
  });
});

describe('isDateSelectable', () => {
  const selection = { startDate: '2027-01-09', endDate: null };

  it('refuses a future date', () => {
    expect(isDateSelectable(selection, '2027-01-10', '2027-01-09')).toBe(false);
  });

  it('limits the range to 366 days', () => {
    expect(isDateSelectable(selection, '2026-01-09', '2027-01-09')).toBe(true);
    expect(isDateSelectable(selection, '2026-01-08', '2027-01-09')).toBe(false);
  });
});
