import { screen } from '@testing-library/react-native';
import { pressButton } from '@test/app/userActions';
import { emitDashboardUpdate, openReports } from '@test/reports/openReports';
import {
  buildReportDefect,
  buildReportPiece,
  buildUnresolvedGroup,
} from '@test/reports/reportBuilders';
import { TEST_DEFECT_TYPES } from '@test/sync/testCatalog';

const { skippedStitch, hole } = TEST_DEFECT_TYPES;

describe('an unresolved group', () => {
  async function openGroup() {
    const defects = [buildReportDefect(skippedStitch, ['photo-1'])];
    const services = await openReports({
      unresolvedGroups: [buildUnresolvedGroup()],
      unresolvedPieces: [buildReportPiece('B1-007', { defects })],
    });
    await pressButton(/^Skipped stitch · Collar/);
    return services;
  }

  it('shows its marker and each piece with its bundle, inspector and time', async () => {
    await openGroup();

    expect(
      screen.getByRole('img', { name: 'Crew-neck T-shirt · Front · Collar 1' }),
    ).toBeOnTheScreen();
    for (const text of [
      'B1-007',
      'TS-1180 · White · M · Bundle B1',
      'Rina Akter · Line 4 · 08:42',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('opens a photo full screen with its caption', async () => {
    await openGroup();

    await pressButton('View photo');

    expect(screen.getByText('B1-007 · Rina Akter · 08:42')).toBeOnTheScreen();
  });

  it('shows a message when its last piece is closed on another device', async () => {
    const services = await openGroup();
    services.reportsApi.unresolvedPieces = [];

    await emitDashboardUpdate(services);

    expect(screen.getByText('No pieces left in this group')).toBeOnTheScreen();
  });

  it('returns to a refreshed report', async () => {
    const { reportsApi } = await openGroup();
    reportsApi.unresolvedGroups = [];

    await pressButton('Go back');

    expect(screen.getByText('Nothing waiting for repair')).toBeOnTheScreen();
  });
});

describe('rejects', () => {
  const apiState = {
    figures: {
      medianRepairSeconds: 18 * 60,
      rejectReasons: [hole, skippedStitch].map(({ id, name }) => ({
        defectTypeId: id,
        name,
        pieceCount: 1,
      })),
    },
    rejectedPieces: [
      buildReportPiece('B1-003', {
        defects: [buildReportDefect(hole)],
        evidencePhotoIds: ['photo-1'],
      }),
      buildReportPiece('B1-009', { isAfterRepair: true }),
    ],
  };

  it('opens from the headline with the pieces and the median repair time', async () => {
    await openReports(apiState);

    await pressButton(/^Rejects/);

    for (const text of ['B1-003', 'B1-009', '18 min']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('opens from a reason with only the pieces of that reason', async () => {
    await openReports(apiState);

    await pressButton('Hole · 1');

    expect(screen.getByText('B1-003')).toBeOnTheScreen();
    expect(screen.queryByText('B1-009')).toBeNull();
  });
});
