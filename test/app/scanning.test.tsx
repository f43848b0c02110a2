import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildBundle, TEST_LINES, TEST_SHIFTS, TEST_USERS } from '../sync/testCatalog';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';
import {
  advanceTime,
  openTab,
  passPiece,
  pressButton,
  pressControl,
  scanCode,
  setOffline,
} from './userActions';

const DUPLICATE_WINDOW_MS = 3000;

async function emitCameraScan(code) {
  fireEvent(screen.getByTestId('barcode-camera').parent, 'barcodeScanned', {
    nativeEvent: { data: code },
    data: code,
  });
  await advanceTime(600);
}

describe('lookup', () => {
  it('reports an unknown code while online', async () => {
    await renderApp();

    await scanCode('X-1');

    expect(screen.getByText('Code not registered')).toBeOnTheScreen();
  });

  it('suggests the keyboard layout after a miss with non-ASCII letters', async () => {
    await renderApp();

    await scanCode('لا1-001');

    expect(screen.getByText(/keyboard language/)).toBeOnTheScreen();
  });

  it('opens a code with an AIM prefix in lower case', async () => {
    await renderApp();

    await scanCode(']Q1b1-001');

    expect(screen.getByText('B1-001 · Piece 1 of 20')).toBeOnTheScreen();
  });

  it('shows a notice for a piece of another line', async () => {
    const { syncApi } = await renderApp();
    syncApi.server.storeBundles(buildBundle('B3', { lineId: TEST_LINES.line2.id }));

    await scanCode('B3-001');

    expect(screen.getByText(/from Line 2. Your result counts for Line 4/)).toBeOnTheScreen();
  });

  it('opens the piece when the user has changed screen during its lookup', async () => {
    const { syncApi } = await renderApp();
    syncApi.server.storeBundles(buildBundle('B3', { lineId: TEST_LINES.line2.id }));
    const releaseLookup = syncApi.delayRequests('fetchBundleByCode');
    await scanCode('B3-001');

    await pressButton('Settings');
    releaseLookup();
    await advanceTime();

    expect(screen.getByText('B3-001 · Piece 1 of 20')).toBeOnTheScreen();
  });

  it('records a second piece under an unknown bundle label', async () => {
    await setOffline(await renderApp(), true);
    await scanCode('X-1');
    await pressButton('Record offline', 'Pass & Measure', 'Save as passed');
    await advanceTime(DUPLICATE_WINDOW_MS);

    await scanCode('X-1');
    await pressButton(/Inspect another piece/, 'Pass & Measure', 'Save as passed');

    await openTab('Home');
    expect(await screen.findByLabelText('Passed 2')).toBeOnTheScreen();
  });

  it('opens Re-inspection for an unknown code that was altered offline', async () => {
    await setOffline(await renderApp(), true);
    await scanCode('X-1');
    await pressButton('Record offline', 'Alter', 'Add defect', 'Open seam', /^Save and send/);
    await advanceTime(DUPLICATE_WINDOW_MS);

    await scanCode('X-1');

    expect(screen.getByRole('heading', { name: 'Re-inspection' })).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('reads a label that is held under the camera for 10 s as one scan', async () => {
    await renderApp();
    await openTab('Scan');
    await emitCameraScan('B1-001');
    await pressButton('Go back');

    for (let index = 0; index < 17; index += 1) await emitCameraScan('B1-001');

    expect(screen.getByRole('heading', { name: 'Scan' })).toBeOnTheScreen();
  });

  it('starts once access has been allowed in the system settings', async () => {
    const services = createTestServices();
    services.cameraPermission.permissionStatus = 'blocked';
    await renderApp({ services });
    await openTab('Scan');

    services.cameraPermission.permissionStatus = 'granted';
    act(() => services.deviceEvents.emitForeground());

    expect(await screen.findByTestId('barcode-camera')).toBeOnTheScreen();
  });

  it('stays off in scanner-only mode', async () => {
    await renderApp();
    await pressButton('Settings');

    await pressControl('switch', 'Scanner only');
    await pressButton('Go back');
    await openTab('Scan');

    expect(screen.getByText('Ready for your scanner')).toBeOnTheScreen();
    expect(screen.queryByTestId('barcode-camera')).toBeNull();
  });
});

describe('rereads', () => {
  it('restarts the duplicate window on returning to Scan', async () => {
    await renderApp();
    await openTab('Scan');
    await scanCode('B1-001');
    await advanceTime(20_000);
    await pressButton('Go back');

    await scanCode('B1-001');

    expect(screen.getByRole('heading', { name: 'Scan' })).toBeOnTheScreen();
  });

  it('accepts at once the code that was scanned too early', async () => {
    await renderApp();
    await scanCode('B1-001');
    await scanCode('B1-002');
    await advanceTime(DUPLICATE_WINDOW_MS);
    await pressButton('Finish this piece', 'Pass & Measure', 'Save as passed');

    await scanCode('B1-002');

    expect(screen.getByText('B1-002 · Piece 2 of 20')).toBeOnTheScreen();
  });

  it('ignores the code of the open piece', async () => {
    const { syncApi } = await renderApp();
    await scanCode('B1-001');
    await pressButton('Pass & Measure');
    await advanceTime(DUPLICATE_WINDOW_MS);

    await scanCode('B1-001');

    expect(screen.getByRole('heading', { name: 'Measurement' })).toBeOnTheScreen();
    expect(syncApi.storedRecords).toEqual([]);
  });

  it.each([
    ['Finish this piece', 'B1-001 · Piece 1 of 20'],
    ['Skip it', 'B1-002 · Piece 2 of 20'],
  ])('saves nothing when another scan is answered with "%s"', async (answer, expectedPiece) => {
    const { syncApi } = await renderApp();
    await scanCode('B1-001');

    await scanCode('B1-002');
    await pressButton(answer);

    expect(screen.getByText(expectedPiece)).toBeOnTheScreen();
    expect(syncApi.storedRecords).toEqual([]);
  });
});

describe('work context', () => {
  it.each([
    ['Overtime on Day', TEST_SHIFTS.day],
    ['Change to Night', TEST_SHIFTS.night],
  ])('asks once after the shift has ended, and applies "%s"', async (answer, expectedShift) => {
    jest.setSystemTime(new Date('2026-07-13T18:30Z'));
    const { syncApi } = await renderApp();
    await scanCode('B1-001');

    await pressButton(answer, 'Pass & Measure', 'Save as passed');
    await passPiece('B1-002');

    expect(syncApi.storedRecords.map(({ shiftId }) => shiftId)).toEqual([
      expectedShift.id,
      expectedShift.id,
    ]);
  });

  it("sends the piece's operation, which the admin may change before the record syncs", async () => {
    const { syncApi } = await renderApp();

    await passPiece('B1-001');

    expect(syncApi.storedRecords).toMatchObject([{ operation: 'Final check' }]);
  });

  it('files a record under the line, type and operation chosen on Home', async () => {
    const { syncApi } = await renderApp({ user: TEST_USERS.supervisor });
    await pressButton('End-line');
    for (const name of ['Line 2', 'Inline', 'Collar attach']) await pressControl('radio', name);
    await pressButton('Done');

    await passPiece('B1-001');

    expect(syncApi.storedRecords).toMatchObject([
      { lineId: TEST_LINES.line2.id, type: 'inline', operation: 'Collar attach' },
    ]);
  });
});

describe('after a save', () => {
  it('opens Scan when the piece was scanned on Home', async () => {
    await renderApp();

    await passPiece('B1-001');

    expect(screen.getByRole('button', { name: 'Undo B1-001' })).toBeOnTheScreen();
  });

  it('stays on the Repair Queue when the piece was scanned there', async () => {
    await renderApp();
    await openTab('Repairs');

    await passPiece('B1-001');

    expect(screen.getByRole('heading', { name: 'Repair Queue' })).toBeOnTheScreen();
  });
});
