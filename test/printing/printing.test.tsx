import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../app/createTestServices';
import { renderApp, restartApp } from '../app/renderApp';
import {
  advanceTime,
  alterPiece,
  openTab,
  pressButton,
  pressControl,
  rejectPiece,
  scanCode,
} from '../app/userActions';
import { convertToImage } from './labelBitmaps';
import { readQrCode } from './readQrCode';

async function renderPrintingApp(overrides = {}) {
  const services = { ...createTestServices(), ...overrides };
  services.syncApi.server.updateFactory({ labelPrintingEnabled: true });
  return renderApp({ services });
}

async function openPrinterScreen() {
  await pressButton('Settings');
  await pressButton(/^Label printer/);
}

async function pairZebra() {
  await pressButton('Search for printers');
  await pressButton(/^Zebra/);
}

async function returnToScan() {
  await pressButton('Go back');
  await pressButton('Go back');
  await openTab('Scan');
}

async function renderPairedApp({ printsAutomatically = false, ...overrides } = {}) {
  const services = await renderPrintingApp(overrides);
  await openPrinterScreen();
  await pairZebra();
  if (printsAutomatically) await pressControl('switch', 'Print automatically');
  await returnToScan();
  return services;
}

function readPrintedCodes({ labelPrinter }) {
  return labelPrinter
    .getState()
    .printedJobs.map(({ bitmap }) => readQrCode(convertToImage(bitmap)));
}

describe('with no printer paired', () => {
  it('acceptance check 12: a reject saves and a prompt to pair a printer appears', async () => {
    const services = await renderPrintingApp();
    await openTab('Scan');

    await rejectPiece('B1-001');

    expect(services.syncApi.storedRecords).toMatchObject([{ result: 'rejected' }]);
    expect(screen.getByRole('button', { name: 'Pair a printer' })).toBeOnTheScreen();
  });

  it('keeps the label for as long as pairing takes', async () => {
    const services = await renderPrintingApp();
    await openTab('Scan');
    await rejectPiece('B1-001');

    await pressButton('Pair a printer');
    await advanceTime(61_000);
    await pairZebra();
    await pressButton('Go back');
    await pressButton('Print label');

    expect(readPrintedCodes(services)).toEqual(['B1-001']);
  });

  it('shows no prompt when the factory has disabled printing', async () => {
    await renderApp();
    await openTab('Scan');

    await alterPiece('B1-001');

    expect(screen.queryByText('Repair label')).toBeNull();
  });

  it('shows no prompt once the Bluetooth permission is denied', async () => {
    const services = await renderPrintingApp();
    services.labelPrinter.setFailure('permissionDenied');
    await openPrinterScreen();
    await pressButton('Search for printers');
    await returnToScan();

    await alterPiece('B1-001');

    expect(screen.queryByText('Repair label')).toBeNull();
  });
});

describe('with a printer paired', () => {
  it('opens the next piece while the offer stays printable', async () => {
    const services = await renderPairedApp();
    await alterPiece('B1-001');

    await scanCode('B1-002');
    await pressButton('Print label');

    expect(screen.getByRole('button', { name: 'Pass & Measure' })).toBeOnTheScreen();
    expect(readPrintedCodes(services)).toEqual(['B1-001']);
  });

  it('draws the piece, its defects, the inspector and the time on the label', async () => {
    await renderPairedApp({ printsAutomatically: true, captureView: () => new Promise(() => {}) });

    await alterPiece('B1-001');

    expect(screen.getByTestId('print-job', { includeHiddenElements: true })).toHaveTextContent(
      [
        'REPAIR',
        'B1-001',
        'TS-1180 · White',
        'M',
        '1×',
        'Skipped stitch',
        'Collar',
        'Line 4 · QC-0412',
        'Jul 13 10:42',
      ].join(''),
    );
  });

  it('reprints from the Re-inspection that a scan of the label opens', async () => {
    const services = await renderPairedApp({ printsAutomatically: true });
    await alterPiece('B1-001');
    await advanceTime(3_000);

    await scanCode(readPrintedCodes(services)[0]);
    await pressButton('Reprint label');

    expect(readPrintedCodes(services)).toEqual(['B1-001', 'B1-001']);
  });

  it('saves the inspection and says why its label was not printed', async () => {
    const services = await renderPairedApp({ printsAutomatically: true });
    services.labelPrinter.setFailure('paperOut');

    await alterPiece('B1-001');

    expect(services.syncApi.storedRecords).toMatchObject([{ result: 'altered' }]);
    expect(screen.getByText('Label not printed')).toBeOnTheScreen();
    expect(screen.getByText(/out of labels/)).toBeOnTheScreen();
  });

  it('prints every failed label once, in order, on Retry', async () => {
    const services = await renderPairedApp({ printsAutomatically: true });
    services.labelPrinter.setFailure('paperOut');
    await alterPiece('B1-001');
    await alterPiece('B1-002');
    services.labelPrinter.setFailure(null);

    await pressButton('Retry');

    expect(readPrintedCodes(services)).toEqual(['B1-001', 'B1-002']);
  });

  it('withdraws the offer when the result is undone', async () => {
    await renderPairedApp();
    await alterPiece('B1-001');

    await pressButton('Undo B1-001');
    await pressButton('Undo result');

    expect(screen.queryByText('Repair label')).toBeNull();
  });

  it('removes an offer that is ignored for a minute', async () => {
    await renderPairedApp();
    await alterPiece('B1-001');

    await advanceTime(60_000);

    expect(screen.queryByText('Repair label')).toBeNull();
  });
});

describe('the Printer screen', () => {
  it.each([
    ['bluetoothOff', 'Bluetooth is off'],
    ['unreachable', 'No printers found'],
    ['permissionDenied', 'Bluetooth is not allowed'],
  ])('explains a search that ends with %s', async (failure, expectedTitle) => {
    const services = await renderPrintingApp();
    services.labelPrinter.setFailure(failure);
    await openPrinterScreen();

    await pressButton('Search for printers');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('offers the search again after the permission is granted in the system settings', async () => {
    const services = await renderPrintingApp();
    services.labelPrinter.setFailure('permissionDenied');
    await openPrinterScreen();
    await pressButton('Search for printers');

    services.labelPrinter.setFailure(null);
    act(() => services.deviceEvents.emitForeground());

    expect(await screen.findByText('Search for printers')).toBeOnTheScreen();
  });

  it('does not pair a device that is not a printer', async () => {
    const services = await renderPrintingApp();
    services.labelPrinter.setFailure('unsupportedDevice');
    await openPrinterScreen();

    await pairZebra();

    expect(screen.getByText('Printer not paired')).toBeOnTheScreen();
    expect(screen.queryByText('Print test label')).toBeNull();
  });

  it('prints the test label in the chosen size and printer language after a restart', async () => {
    const services = await renderPrintingApp();
    await openPrinterScreen();
    await pairZebra();
    await pressButton(/^Label size/);
    await pressControl('radio', '60 × 40 mm');
    await pressButton(/^Printer language/);
    await pressControl('radio', 'ESC/POS');
    await restartApp(services);
    await openPrinterScreen();

    await pressButton('Print test label');

    expect(services.labelPrinter.getState().printedJobs).toMatchObject([
      { language: 'escpos', bitmap: { width: 480, height: 320 } },
    ]);
  });

  it('forgets and disconnects the printer', async () => {
    const services = await renderPrintingApp();
    await openPrinterScreen();
    await pairZebra();

    await pressButton('Forget printer');
    await pressButton('Forget');

    expect(screen.getByText('No printer paired')).toBeOnTheScreen();
    expect(services.labelPrinter.getState().connectedPrinterId).toBeNull();
  });
});
