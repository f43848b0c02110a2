import { screen } from '@testing-library/react-native';
import { buildInspection } from '../sync/recordBuilders';
import { createTestServices } from './createTestServices';
import { renderApp, restartApp } from './renderApp';
import { advanceTime, alterPiece, pressButton, scanCode } from './userActions';

it('passes a clean bundle of 20 with one scan and 2 taps', async () => {
  const { syncApi } = await renderApp();

  await scanCode('B1');
  await pressButton('Pass remaining 20');
  await pressButton('Pass 20 pieces');

  expect(new Set(syncApi.storedRecords.map(({ pieceId }) => pieceId)).size).toBe(20);
});

it('marks the passes of a bundle scan', async () => {
  const { syncApi } = await renderApp();
  await scanCode('B1');

  await pressButton('Pass & Measure', 'Save as passed', 'Pass remaining 19', 'Pass 19 pieces');

  expect(syncApi.storedRecords.filter(({ isBundleScan }) => isBundleScan)).toHaveLength(20);
});

it('stays on the piece that is left when the number to pass is lowered', async () => {
  await renderApp();
  await scanCode('B1');

  await pressButton('Pass remaining 20', 'Decrease Pieces', 'Pass 19 pieces');

  expect(screen.getByText('B1-020 · Piece 20 of 20')).toBeOnTheScreen();
});

it('moves to the next piece after a save', async () => {
  await renderApp();
  await scanCode('B1');

  await pressButton('Pass & Measure', 'Save as passed');

  expect(screen.getByText('B1-002 · Piece 2 of 20')).toBeOnTheScreen();
});

it('opens the next piece when the scan of its bundle saves a pass', async () => {
  await renderApp();
  await scanCode('B1-001');
  await pressButton('Pass & Measure');

  await scanCode('B1');

  expect(screen.getByText('B1-002 · Piece 2 of 20')).toBeOnTheScreen();
});

it('closes a repair that is chosen at the top of the picker', async () => {
  const { syncApi } = await renderApp();
  await alterPiece('B1-004');

  await scanCode('B1');
  await pressButton('Skipped stitch · Collar', 'Close');

  expect(syncApi.storedRecords[1]).toMatchObject({ pieceCode: 'B1-004', outcome: 'closed' });
});

it('excludes a piece that an earlier stage rejected from the remaining pieces', async () => {
  const services = createTestServices();
  services.syncApi.server.storeRecords(
    buildInspection({ pieceCode: 'B1-003', result: 'rejected', type: 'inline' }),
  );
  await renderApp({ services });

  await scanCode('B1');

  expect(screen.getByText('Pass remaining 19')).toBeOnTheScreen();
});

it('shows the summary of a finished bundle', async () => {
  await renderApp();
  await alterPiece('B1-004');
  await scanCode('B1');
  await pressButton('Pass remaining 19', 'Pass 19 pieces');
  await advanceTime(5000);

  await scanCode('B1');

  expect(screen.getByText('Passed: 19 · Sent to repair: 1')).toBeOnTheScreen();
});

describe('a bundle scan that is restored after the shift has ended', () => {
  async function saveRestoredDraft() {
    jest.setSystemTime(new Date('2026-07-13T12:00Z'));
    const services = await renderApp();
    await scanCode('B1');
    await pressButton('Pass & Measure', 'On spec');
    jest.setSystemTime(new Date('2026-07-13T18:30Z'));
    await restartApp(services);
    await pressButton('Save as passed');
    return services;
  }

  it('is uploaded as a bundle scan', async () => {
    const { syncApi } = await saveRestoredDraft();

    expect(syncApi.storedRecords).toMatchObject([{ isBundleScan: true }]);
  });

  it('does not continue to the next piece', async () => {
    await saveRestoredDraft();

    expect(screen.queryByRole('button', { name: 'Pass & Measure' })).toBeNull();
  });
});
