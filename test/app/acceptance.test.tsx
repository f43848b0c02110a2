import { fireEvent, screen } from '@testing-library/react-native';
import { COLORS } from '@/constants/theme';
import arabic from '@/locales/ar.json';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';
import {
  addDefect,
  advanceTime,
  alterPiece,
  openTab,
  passPiece,
  pressButton,
  pressControl,
  scanCode,
  setOffline,
} from './userActions';

it('acceptance check 1: a scanned piece shows its style, color, size, operation, line and group', async () => {
  await renderApp();
  await openTab('Scan');

  await scanCode('B1-001');

  for (const text of ['TS-1180 Crew-neck T-shirt', 'White', 'M', 'Final check', 'Line 4', 'G-11']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('acceptance check 2: a pass with all values in tolerance raises the passed count by 1', async () => {
  await renderApp();
  expect(screen.getByLabelText('Passed 0')).toBeOnTheScreen();
  await scanCode('B1-001');

  await pressButton('Pass & Measure', '4', '9', 'Next', 'On spec', 'Save as passed');

  await openTab('Home');
  expect(await screen.findByLabelText('Passed 1')).toBeOnTheScreen();
});

it('acceptance check 3: 51.5 against 50 ± 1 cm turns red and can be flagged', async () => {
  await renderApp();
  await scanCode('B1-001');

  await pressButton('Pass & Measure', '5', '1', '.', '5');
  await pressControl('switch', 'Flag as measurement defect');

  expect(screen.getByText('51.5')).toHaveStyle({ color: COLORS.reject });
  expect(screen.getByRole('switch')).toBeChecked();
});

it('acceptance check 4: a reject with no photo keeps Save disabled when photos are required', async () => {
  const services = createTestServices();
  services.syncApi.server.updateFactory({ photoRequiredOnReject: true });
  await renderApp({ services });
  await scanCode('B1-001');

  await pressButton('Reject');
  await addDefect();
  await pressButton(/^Continue to reject/);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Your factory needs a photo with every reject.')).toBeOnTheScreen();
});

it('acceptance check 5: an alter with a count of 2 puts the piece in the Repair Queue', async () => {
  await renderApp();
  await scanCode('B1-001');

  await pressButton('Alter');
  await addDefect('Collar', 'Skipped stitch');
  await pressButton('Increase Skipped stitch');
  await pressButton('Save and send to repair · 2 defects');
  await openTab('Repairs');

  expect(await screen.findByText('B1-001')).toBeOnTheScreen();
  expect(screen.getByText('Skipped stitch ×2 · Collar')).toBeOnTheScreen();
});

it('acceptance check 6: re-scanning an altered piece and tapping Close ends its ticket', async () => {
  const { syncApi } = await renderApp();
  await alterPiece('B1-001');
  await advanceTime(3000);

  await scanCode('B1-001');
  await pressButton('Close');
  await openTab('Repairs');

  const [inspection, reinspection] = syncApi.storedRecords;
  expect(reinspection).toMatchObject({ inspectionId: inspection.id, outcome: 'closed' });
  expect(await screen.findByText('Nothing is in repair')).toBeOnTheScreen();
});

it('acceptance check 7: 3 offline inspections show as pending, then sync when the network returns', async () => {
  const services = await renderApp();
  await setOffline(services, true);

  for (const code of ['B1-001', 'B1-002', 'B1-003']) await passPiece(code);
  expect(screen.getByText('3 pending')).toBeOnTheScreen();
  await advanceTime(60_000);
  await setOffline(services, false);

  expect(await screen.findByText('0 pending')).toBeOnTheScreen();
  expect(screen.getByText('Synced 10:43')).toBeOnTheScreen();
  expect(services.syncApi.storedRecords).toHaveLength(3);
});

it('acceptance check 8: an unknown code that is recorded offline is saved as pending', async () => {
  const services = await renderApp();
  await setOffline(services, true);

  await scanCode('X-88213');
  await pressButton('Record offline', 'Pass & Measure', 'Save as passed');

  expect(screen.getByText('1 pending')).toBeOnTheScreen();
});

it('acceptance check 10: a typed code opens Inspection when camera permission is denied', async () => {
  const services = createTestServices();
  services.cameraPermission.permissionStatus = 'blocked';
  await renderApp({ services });
  await openTab('Scan');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

  fireEvent(screen.getByLabelText('Scan or type a code'), 'submitEditing', {
    nativeEvent: { text: 'B1-001' },
  });

  expect(await screen.findByRole('heading', { name: 'Inspection' })).toBeOnTheScreen();
});

it('acceptance check 11: Home is right-to-left with Arabic text when the language is Arabic', async () => {
  await renderApp();
  await pressButton('Settings', 'Language');

  await pressControl('radio', 'العربية');
  await pressButton(arabic.common.goBack);

  expect(screen.getByTestId('root-view')).toHaveStyle({ direction: 'rtl' });
  expect(screen.getByRole('tab', { name: 'الرئيسية' })).toBeSelected();
});
