import { screen } from '@testing-library/react-native';
import { DUPLICATE_WINDOW_MS } from '@/utils/DuplicateScanFilter';
import { buildInspection } from '../sync/recordBuilders';
import { TEST_USERS } from '../sync/testCatalog';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';
import {
  advanceTime,
  alterPiece,
  openTab,
  passPiece,
  pressButton,
  rejectPiece,
  scanCode,
  setOffline,
} from './userActions';

it.each([
  ['a pass', passPiece, []],
  ['an alter', alterPiece, ['Undo result']],
  ['a reject', rejectPiece, ['Undo result']],
])(
  'makes a piece uninspected again when %s is undone offline',
  async (_name, inspectPiece, confirmations) => {
    await setOffline(await renderApp(), true);
    await openTab('Scan');
    await inspectPiece('B1-001');

    await pressButton('Undo B1-001', ...confirmations, 'Inspect again');

    expect(screen.getByRole('button', { name: 'Pass & Measure' })).toBeOnTheScreen();
  },
);

it('shows why a rescanned piece was rejected', async () => {
  await renderApp();
  await rejectPiece('B1-001');
  await advanceTime(DUPLICATE_WINDOW_MS);

  await scanCode('B1-001');

  expect(screen.getByText('Skipped stitch ×1')).toBeOnTheScreen();
});

it('reopens the ticket when a Close is undone', async () => {
  await renderApp();
  await alterPiece('B1-001');
  await openTab('Repairs');
  await pressButton(/B1-001/, 'Close');
  await openTab('Scan');

  await pressButton('Undo B1-001');
  await openTab('Repairs');

  expect(await screen.findByText('Skipped stitch ×1 · Collar')).toBeOnTheScreen();
});

it('saves a void together with the changed result', async () => {
  const { syncApi } = await renderApp();
  await rejectPiece('B1-001');
  await advanceTime(DUPLICATE_WINDOW_MS);
  await scanCode('B1-001');

  await pressButton('Change result', 'Pass & Measure', 'Save as passed');

  expect(syncApi.storedRecords).toMatchObject([
    { result: 'rejected' },
    { voidedRecordId: syncApi.storedRecords[0].id },
    { result: 'passed', replacedRecordId: syncApi.storedRecords[0].id },
  ]);
});

it('keeps the old result when the user backs out of changing it', async () => {
  const { syncApi } = await renderApp();
  await passPiece('B1-001');
  await advanceTime(DUPLICATE_WINDOW_MS);
  await scanCode('B1-001');

  await pressButton('Change result', 'Go back');

  expect(syncApi.storedRecords).toMatchObject([{ result: 'passed' }]);
});

it.each([
  ['inspector', false],
  ['supervisor', true],
])("decides whether the role %s can change another user's reject", async (role, expected) => {
  const services = createTestServices();
  services.syncApi.server.storeRecords(
    buildInspection({
      pieceCode: 'B1-001',
      result: 'rejected',
      inspectorId: TEST_USERS.secondInspector.id,
    }),
  );
  await renderApp({ services, user: TEST_USERS[role] });

  await scanCode('B1-001');

  expect(screen.getByText('Already rejected')).toBeOnTheScreen();
  expect(screen.queryByText('Change result') !== null).toBe(expected);
});
