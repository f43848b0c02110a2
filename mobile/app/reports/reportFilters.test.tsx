import { screen } from '@testing-library/react-native';
import { setWindowSize } from '@test/app/setWindowSize';
import { pressButton, pressControl } from '@test/app/userActions';
import { buildTotals } from '@test/dashboard/figureBuilders';
import { openReports } from '@test/reports/openReports';
import { TEST_LINES, TEST_SHIFTS, TEST_USERS } from '@test/sync/testCatalog';

it("opens on today for a supervisor's own lines", async () => {
  const { reportsApi } = await openReports({}, TEST_USERS.supervisor);

  expect(screen.getByText('Today · My lines')).toBeOnTheScreen();
  expect(reportsApi.latestQcPerformanceQuery).toMatchObject({
    startDate: '2026-07-13',
    endDate: '2026-07-13',
  });
});

it('applies a range picked across two months', async () => {
  const { reportsApi } = await openReports();
  await pressButton('Date: Today');
  await pressControl('radio', 'Choose dates');

  for (const name of ['July 2, 2026', 'Previous month', 'June 28, 2026', 'Show Jun 28 – Jul 2']) {
    await pressButton(name);
  }

  expect(reportsApi.latestQcPerformanceQuery).toMatchObject({
    startDate: '2026-06-28',
    endDate: '2026-07-02',
  });
});

it('applies a filter from the Filters sheet', async () => {
  const { reportsApi } = await openReports();

  await pressButton('Filters');
  await pressButton(/All shifts/);
  await pressControl('radio', 'Night');

  expect(reportsApi.latestQcPerformanceQuery).toMatchObject({ shiftId: TEST_SHIFTS.night.id });
});

it('keeps the filters when the other report opens', async () => {
  await openReports();
  await pressButton('Line: All lines');
  await pressControl('radio', TEST_LINES.line2.name);

  await pressControl('tab', 'Production Summary');

  expect(screen.getByRole('button', { name: 'Line: Line 2' })).toBeOnTheScreen();
});

it('offers to clear filters that match nothing, on a tablet', async () => {
  setWindowSize('tablet');
  await openReports({ figures: { totals: buildTotals({}) } });
  await pressButton('Operation: All operations');
  await pressControl('radio', 'Collar attach');
  expect(screen.getByText('No inspections match')).toBeOnTheScreen();

  await pressButton('Clear filters');

  expect(screen.getByText('No inspections yet')).toBeOnTheScreen();
});
