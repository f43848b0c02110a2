import { screen } from '@testing-library/react-native';
import { createTestServices } from '@test/app/createTestServices';
import { renderApp, restartApp } from '@test/app/renderApp';
import { alterPiece, openTab, pressButton, rejectPiece, scanCode } from '@test/app/userActions';
import { convertToImage } from '@test/printing/labelBitmaps';
import { readQrCode } from '@test/printing/readQrCode';
import { buildInspection } from '@test/sync/recordBuilders';
import { TEST_USERS } from '@test/sync/testCatalog';

async function renderPairedApp(services = createTestServices()) {
  services.syncApi.server.updateFactory({ labelPrintingEnabled: true });
  await renderApp({ services });
  await pressButton('Settings', /^Label printer/, 'Search for printers', /^Zebra/);
  await pressButton('Go back', 'Go back');
  await openTab('Scan');
  return services;
}

it.each([
  ['repair', alterPiece],
  ['reject', rejectPiece],
])('prints a %s label that failed before a restart', async (_kind, saveResult) => {
  const services = await renderPairedApp();
  services.labelPrinter.setFailure('paperOut');
  await saveResult('B1-001');
  await pressButton('Print label');
  services.labelPrinter.setFailure(null);
  await restartApp(services);

  await scanCode('B1-001');
  await pressButton('Reprint label');

  const { printedJobs } = services.labelPrinter.getState();
  expect(printedJobs.map(({ bitmap }) => readQrCode(convertToImage(bitmap)))).toEqual(['B1-001']);
});

it("draws the defects and the inspector of another device's reject", async () => {
  const services = { ...createTestServices(), captureView: () => new Promise(() => {}) };
  services.syncApi.server.photoIds.add('photo-1');
  services.syncApi.server.storeRecords(
    buildInspection({
      result: 'rejected',
      inspectorId: TEST_USERS.secondInspector.id,
      photoIds: ['photo-1'],
    }),
  );
  await renderPairedApp(services);

  await scanCode('B1-001');
  await pressButton('Reprint label');

  expect(screen.getByTestId('print-job', { includeHiddenElements: true })).toHaveTextContent(
    /^REJECTB1-001.*1×Skipped stitchLine 4 · QC-0413/,
  );
});

it('is absent when the factory has disabled printing', async () => {
  const services = await renderApp();
  await rejectPiece('B1-001');
  await restartApp(services);

  await scanCode('B1-001');

  expect(screen.getByText('Already rejected')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reprint label' })).toBeNull();
});
