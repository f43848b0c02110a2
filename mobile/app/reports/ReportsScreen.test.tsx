import { fireEvent, screen } from '@testing-library/react-native';
import { ServerError, UnreachableError } from '@/services/api/apiErrors';
import { advanceTime, pressButton, pressControl, setOffline } from '@test/app/userActions';
import { buildTotals } from '@test/dashboard/figureBuilders';
import { emitDashboardUpdate, openReports } from '@test/reports/openReports';
import {
  buildDefectTypeShare,
  buildMarkerDefectCount,
  buildMeasurementPoint,
  buildUnresolvedGroup,
} from '@test/reports/reportBuilders';
import { TEST_DEFECT_TYPES, TEST_LINES } from '@test/sync/testCatalog';

const { skippedStitch, openSeam } = TEST_DEFECT_TYPES;
const topDefectTypes = [
  buildDefectTypeShare(skippedStitch, {
    count: 9,
    sharePercent: 64.3,
    cumulativeSharePercent: 64.3,
  }),
  buildDefectTypeShare(openSeam, { count: 5, sharePercent: 35.7, cumulativeSharePercent: 100 }),
];
const unresolvedGroups = [
  buildUnresolvedGroup(skippedStitch),
  buildUnresolvedGroup(openSeam, { pieceCount: 4 }),
];

function getGroupTitles() {
  return screen.queryAllByText(/ · Collar$/).map((title) => title.props.children);
}

async function scrollToListEnd() {
  fireEvent(screen.getByTestId('report-list'), 'endReached');
  await advanceTime();
}

describe('figures', () => {
  it('shows DHU with its change against the day before', async () => {
    const previousTotals = buildTotals({ passedCount: 500, defectCount: 29 });

    await openReports({ figures: { previousTotals } });

    expect(screen.getByText('7.0%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Up 1.2 pts')).toBeOnTheScreen();
  });

  it('compares counts only when the period is finished', async () => {
    await openReports({ figures: { previousTotals: buildTotals({ passedCount: 500 }) } });
    expect(screen.queryByLabelText('Down 300')).toBeNull();

    await pressButton('Date: Today');
    await pressControl('radio', 'Yesterday');

    expect(screen.getByLabelText('Down 300')).toBeOnTheScreen();
  });

  it('shows no change when the previous period has no inspections', async () => {
    await openReports();

    expect(screen.queryByLabelText(/^(Up|Down) /)).toBeNull();
  });

  it('names the top defect, the top location and the line with the highest DHU', async () => {
    const lines = Object.values(TEST_LINES).map(({ id, name }, index) => ({
      ...buildTotals({ passedCount: 100, defectCount: 9 - index }),
      lineId: id,
      lineName: name,
    }));
    const markerDefectCounts = [buildMarkerDefectCount('Collar', 9)];

    await openReports({ figures: { topDefectTypes, markerDefectCounts, lines } });

    expect(screen.getByTestId('report-list')).toHaveTextContent(
      /Top defectSkipped stitchTop locationCollarHighest DHULine 4/,
    );
  });

  it('opens the heat map on the side with the most frequent location', async () => {
    const markerDefectCounts = [
      buildMarkerDefectCount('Back body', 9),
      buildMarkerDefectCount('Collar', 5),
    ];
    await openReports({ figures: { topDefectTypes, markerDefectCounts } });
    expect(screen.getByText('Back body · 9 defects')).toBeOnTheScreen();

    await pressControl('tab', 'Front · 5');

    expect(screen.getByText('Collar · 5 defects')).toBeOnTheScreen();
  });

  it('filters the heat map and the groups by a tapped defect type', async () => {
    const { reportsApi } = await openReports({ figures: { topDefectTypes }, unresolvedGroups });

    await pressButton('Open seam · 5 · 35.7% · 100.0% cumulative');

    expect(reportsApi.latestQcPerformanceQuery).toMatchObject({ defectTypeId: openSeam.id });
    expect(getGroupTitles()).toEqual(['Open seam · Collar']);
  });

  it('puts a drifting point on the report before any sample is out of tolerance', async () => {
    const nonDriftingPoints = ['Chest', 'Waist', 'Hem'].map((point) =>
      buildMeasurementPoint(point, '0.1'),
    );

    await openReports({
      figures: {
        measurementPoints: [...nonDriftingPoints, buildMeasurementPoint('Sleeve', '0.7')],
      },
    });

    expect(screen.getByText('Running large')).toBeOnTheScreen();
    expect(screen.getByText('+0.7')).toBeOnTheScreen();
  });

  it('lists every measurement point on request', async () => {
    const measurementPoints = ['Chest', 'Waist', 'Hem', 'Cuff'].map((point) =>
      buildMeasurementPoint(point, '0'),
    );
    await openReports({ figures: { measurementPoints } });

    await pressButton('View all 4 points');

    expect(screen.getByText('Cuff')).toBeOnTheScreen();
  });
});

describe('unresolved groups', () => {
  it('shows older open groups on a day without inspections', async () => {
    const unresolvedTotals = { pieceCount: 5, previousPieceCount: 5 };

    await openReports({ figures: { totals: buildTotals({}), unresolvedTotals }, unresolvedGroups });

    expect(screen.getByText('No inspections yet')).toBeOnTheScreen();
    expect(screen.getByText('2 groups · 5 pieces')).toBeOnTheScreen();
  });

  it('sorts by size', async () => {
    await openReports({ unresolvedGroups });

    await pressButton('Oldest first');

    expect(getGroupTitles()).toEqual(['Open seam · Collar', 'Skipped stitch · Collar']);
  });

  it('drops a group that another device closed', async () => {
    const services = await openReports({ unresolvedGroups });
    services.reportsApi.unresolvedGroups = unresolvedGroups.slice(1);

    await emitDashboardUpdate(services);

    expect(getGroupTitles()).toEqual(['Open seam · Collar']);
  });

  it('loads the next page at the end of the list', async () => {
    await openReports({ unresolvedGroups, pageSize: 1 });

    await scrollToListEnd();

    expect(getGroupTitles()).toHaveLength(2);
  });

  it('keeps the loaded groups when the next page fails', async () => {
    const { reportsApi } = await openReports({ unresolvedGroups, pageSize: 1 });
    reportsApi.error = new UnreachableError();

    await scrollToListEnd();

    expect(getGroupTitles()).toHaveLength(1);
    expect(screen.getByText('The rest of the list did not load.')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('replaces the figures with the offline state, until the network returns', async () => {
    const services = await openReports();
    services.reportsApi.error = new UnreachableError();
    await setOffline(services, true);
    expect(screen.getByText('Reports need a connection')).toBeOnTheScreen();
    expect(screen.queryByText('7.0%')).toBeNull();

    services.reportsApi.error = null;
    await setOffline(services, false);

    expect(await screen.findByText('7.0%')).toBeOnTheScreen();
  });

  it('retries after a server error', async () => {
    const error = new ServerError(500, { code: 'internal_error', message: 'query failed' });
    const { reportsApi } = await openReports({ error });
    reportsApi.error = null;

    await pressButton('Try again');

    expect(screen.getByText('7.0%')).toBeOnTheScreen();
  });

  it('keeps the figures and the filters when only the groups fail to load', async () => {
    const { reportsApi } = await openReports({ unresolvedGroups });
    const error = new ServerError(500, { code: 'internal_error', message: 'query failed' });
    reportsApi.getUnresolvedGroups = () => Promise.reject(error);

    await pressButton('Oldest first');

    expect(screen.getByText('This did not load')).toBeOnTheScreen();
    expect(screen.getByText('7.0%')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Filters' })).toBeOnTheScreen();
  });

  it("shows a refused request's error beside the filters", async () => {
    await openReports({
      error: new ServerError(403, { code: 'forbidden', message: 'other line' }),
    });

    expect(screen.getByText('You cannot open this report')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Filters' })).toBeOnTheScreen();
  });
});
