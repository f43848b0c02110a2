import { screen } from '@testing-library/react-native';
import { buildBundle, TEST_CATALOG, TEST_DEFECT_TYPES } from '../sync/testCatalog';
import { renderApp, restartApp } from './renderApp';
import { advanceTime, pressButton, pressControl, scanCode } from './userActions';

const [CHEST_SPEC] = TEST_CATALOG.measurementSpecs;

async function openMeasurement(pieceCode, ...keys) {
  const services = await renderApp();
  await scanCode(pieceCode);
  await pressButton('Pass & Measure', ...keys);
  return services;
}

it('stores no result for a blank point', async () => {
  const { syncApi } = await openMeasurement('B1-001', 'On spec');

  await pressButton('Save as passed');

  expect(syncApi.storedRecords[0].measurements).toMatchObject([
    { specId: CHEST_SPEC.id, value: '50' },
  ]);
});

it('shows inches and their deviation as typographic fractions', async () => {
  await openMeasurement('B2-001', '2', '1', '1/8');

  expect(screen.getByText('21⅛')).toBeOnTheScreen();
  expect(screen.getByText('+⅛')).toBeOnTheScreen();
});

it('turns a first digit red only when the point is left', async () => {
  await openMeasurement('B1-001', '5');
  expect(screen.queryByLabelText(/Out of tolerance/)).toBeNull();

  await pressButton('Next');

  expect(screen.getByLabelText(/Chest width.*Out of tolerance/)).toBeOnTheScreen();
});

it('shows a point that turns red at Save before it saves anything', async () => {
  const { syncApi } = await openMeasurement('B2-001', '2', '0');

  await pressButton('Save as passed');

  expect(screen.getByLabelText(/Chest width.*Out of tolerance/)).toBeOnTheScreen();
  expect(syncApi.storedRecords).toEqual([]);
});

it('adds an out-of-tolerance defect for a flagged point', async () => {
  const { syncApi } = await openMeasurement('B1-001', '5', '2');

  await pressControl('switch', 'Flag as measurement defect');
  await pressButton('Save as passed');

  expect(syncApi.storedRecords[0]).toMatchObject({
    result: 'passed',
    measurements: [{ value: '52', flaggedDefect: true }],
    defects: [
      {
        defectTypeId: TEST_DEFECT_TYPES.outOfTolerance.id,
        measurementSpecId: CHEST_SPEC.id,
        count: 1,
      },
    ],
  });
});

it('drops the flag of a point that was corrected into tolerance', async () => {
  const { syncApi } = await openMeasurement('B1-001', '5', '2');
  await pressControl('switch', 'Flag as measurement defect');

  await pressButton('Backspace', '0', 'Save as passed');

  expect(syncApi.storedRecords[0]).toMatchObject({
    measurements: [{ flaggedDefect: false }],
    defects: [],
  });
});

it('shows the measured value at Re-inspection after an alter', async () => {
  await openMeasurement('B1-001', '5', '2', 'Alter', /^Save and send to repair/);
  await advanceTime(3000);

  await scanCode('B1-001');

  expect(screen.getByText('Chest width')).toBeOnTheScreen();
  expect(screen.getByText('52')).toBeOnTheScreen();
});

it('saves a value over twice the target only after a confirmation', async () => {
  const { syncApi } = await openMeasurement('B1-001', '5', '0', '5', 'Save as passed');
  expect(syncApi.storedRecords).toEqual([]);

  await pressButton('Yes, it is right');

  expect(syncApi.storedRecords[0].measurements).toMatchObject([{ value: '505' }]);
});

it('refuses zero, with the reason', async () => {
  const { syncApi } = await openMeasurement('B1-001', '0');

  await pressButton('Save as passed');

  expect(screen.getByText('Enter a value above zero, or clear it.')).toBeOnTheScreen();
  expect(syncApi.storedRecords).toEqual([]);
});

it('saves the pass and opens the next piece on a scan', async () => {
  const { syncApi } = await openMeasurement('B1-001', '5', '0');

  await scanCode('B1-002');

  expect(syncApi.storedRecords).toMatchObject([
    { pieceCode: 'B1-001', measurements: [{ value: '50' }] },
  ]);
  expect(screen.getByText('B1-002 · Piece 2 of 20')).toBeOnTheScreen();
});

it('asks on a scan while a point is out of tolerance', async () => {
  const { syncApi } = await openMeasurement('B1-001', '5', '2');

  await scanCode('B1-002');

  expect(screen.getByText('B1-001 has no result yet')).toBeOnTheScreen();
  expect(syncApi.storedRecords).toEqual([]);
});

it('explains a size with no chart', async () => {
  const { syncApi } = await renderApp();
  syncApi.server.storeBundles(buildBundle('B3', { size: '3XL' }));
  await scanCode('B3-001');

  await pressButton('Pass & Measure');

  expect(screen.getByText('No measurement chart for size 3XL')).toBeOnTheScreen();
});

it('restores the entered values after an app kill', async () => {
  const services = await openMeasurement('B1-001', '5', '0', '.', '5');

  await restartApp(services);

  expect(await screen.findByText('50.5')).toBeOnTheScreen();
});

it('replaces a partly typed value that is typed again after an app kill', async () => {
  const services = await openMeasurement('B1-001', '5', '0', '.');
  await restartApp(services);

  await pressButton('5', '0', '.', '2', 'Save as passed');

  expect(services.syncApi.storedRecords[0].measurements).toMatchObject([{ value: '50.2' }]);
});
