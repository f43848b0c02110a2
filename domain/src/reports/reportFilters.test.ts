import { describe, expect, it } from 'vitest';
import { reportFiltersSchema } from './reportFilters';
import { rejectsQuerySchema } from './reportPieces';

function getMessages(schema, query) {
  return schema.safeParse(query).error?.issues.map((issue) => issue.message) ?? [];
}

describe('reportFiltersSchema', () => {
  it('accepts a range of 366 days', () => {
    const query = { startDate: '2028-01-01', endDate: '2028-12-31' };

    expect(getMessages(reportFiltersSchema, query)).toEqual([]);
  });

  it.each([
    ['2028-01-01', '2029-01-01', 'range must have at most 366 days, received 367'],
    ['2027-03-02', '2027-03-01', 'must be on or after startDate'],
    ['0000-01-01', '0000-01-01', 'must be between 1970-01-01 and 2999-12-31'],
    ['9999-12-31', '9999-12-31', 'must be between 1970-01-01 and 2999-12-31'],
  ])('refuses %s to %s', (startDate, endDate, expectedMessage) => {
    expect(getMessages(reportFiltersSchema, { startDate, endDate })).toContain(expectedMessage);
  });

  it.each(['2027-02-30', 'today', undefined])(
    'reports only the format of endDate %s',
    (endDate) => {
      const query = { startDate: '2027-02-01', endDate };

      expect(getMessages(reportFiltersSchema, query)).toEqual(['must be a date as YYYY-MM-DD']);
    },
  );

  it('applies the range checks to a query that extends it', () => {
    const query = { startDate: '2027-03-02', endDate: '2027-03-01' };

    expect(getMessages(rejectsQuerySchema, query)).toContain('must be on or after startDate');
  });
});
