import { screen } from '@testing-library/react-native';
import { XLSX_MIME_TYPE } from '@topstitch/domain';
import { createTestServices } from '@test/app/createTestServices';
import { renderApp } from '@test/app/renderApp';
import { openTab, pressButton, pressControl } from '@test/app/userActions';
import { buildTotals } from '@test/dashboard/figureBuilders';
import { TEST_USERS } from '@test/sync/testCatalog';
import { ServerError, UnreachableError } from '@/services/api/apiErrors';

const LINE_ROWS = [
  { lineId: '1', lineName: 'Line 1', ...buildTotals({ passedCount: 80, defectCount: 12 }) },
  { lineId: '2', lineName: 'Line 2', ...buildTotals({ passedCount: 50, defectCount: 5 }) },
  { lineId: '3', lineName: 'Line 3', ...buildTotals({ passedCount: 120, defectCount: 18 }) },
];

async function openSummary({ rowsByGrouping = {}, error = null } = {}) {
  const services = createTestServices();
  services.dashboardApi.summaryRowsByGrouping = { line: LINE_ROWS, ...rowsByGrouping };
  services.dashboardApi.error = error;
  services.reportsApi.figures = { totals: buildTotals({ passedCount: 250, defectCount: 35 }) };
  await renderApp({ user: TEST_USERS.manager, services });
  await openTab('Reports');
  await openTab('Production Summary');
  return services;
}

/** Returns the first `partCount` parts of what a screen reader says for each row. */
function readRows(partCount) {
  return screen.getAllByRole('row').map((row) => {
    const label = row.props['aria-label'] ?? row.props.accessibilityLabel;
    return label.split(' · ', partCount).join(', ');
  });
}

function readSharedFile({ fileSharer }) {
  const [{ bytes, ...file }] = fileSharer.sharedFiles;
  return { ...file, request: JSON.parse(bytes.toString()) };
}

it('lists the highest DHU first, above a total from the summed counts', async () => {
  await openSummary();

  expect(readRows(3)).toEqual([
    'Line 1, Inspected 80, DHU 15.0%',
    'Line 3, Inspected 120, DHU 15.0%',
    'Line 2, Inspected 50, DHU 10.0%',
    'Total, Inspected 250, DHU 14.0%',
  ]);
});

it('sorts by a tapped column and reverses on a second tap', async () => {
  await openSummary();

  await pressButton('Sort by Inspected');
  expect(readRows(1)).toEqual(['Line 3', 'Line 1', 'Line 2', 'Total']);

  await pressButton('Inspected, highest first');
  expect(readRows(1)).toEqual(['Line 2', 'Line 1', 'Line 3', 'Total']);
});

it('groups by several dimensions', async () => {
  await openSummary({ rowsByGrouping: { 'date,line': [{ ...LINE_ROWS[0], date: '2026-07-13' }] } });

  await pressButton('Group by: Line');
  await pressControl('checkbox', 'Date');
  await pressButton('Show table');

  expect(readRows(2)[0]).toBe('Jul 13, Line 1');
});

it('mounts only the first rows of a long result', async () => {
  const rows = Array.from({ length: 900 }, (_, index) => ({ ...LINE_ROWS[0], lineId: `${index}` }));

  await openSummary({ rowsByGrouping: { line: rows } });

  expect(readRows(1).length).toBeLessThan(50);
  expect(screen.getByText(/^900 rows/)).toBeOnTheScreen();
});

it.each([
  ['Reports need a connection', { error: new UnreachableError() }],
  [
    'Too many rows to show',
    { error: new ServerError(400, { code: 'invalid_request', message: '' }) },
  ],
  ['No inspections yet', { rowsByGrouping: { line: [] } }],
])('shows "%s" in place of the table', async (title, options) => {
  await openSummary(options);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

describe('export', () => {
  it('shares the summary with its grouping and the language', async () => {
    const services = await openSummary();

    await pressButton('Share as spreadsheet');

    expect(readSharedFile(services)).toMatchObject({
      name: 'production-summary_2026-07-13.xlsx',
      mimeType: XLSX_MIME_TYPE,
      request: { report: 'production-summary', groupBy: ['line'], language: 'en' },
    });
  });

  it('shares the QC report on retry after a failed download', async () => {
    const services = await openSummary({ error: new UnreachableError() });
    await openTab('QC Performance');
    await pressButton('Share as spreadsheet');
    expect(screen.getByText('Spreadsheet not shared')).toBeOnTheScreen();
    services.dashboardApi.error = null;

    await pressButton('Retry');

    expect(readSharedFile(services).name).toBe('qc-performance_2026-07-13.xlsx');
  });
});
