import { fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Keyboard } from 'react-native';
import { renderApp } from '@test/app/renderApp';
import { advanceTime, alterPiece, openTab, pressButton } from '@test/app/userActions';
import { isKeyboardFocusLocked } from '@/utils/keyboardFocus';

it('keeps the keyboard closed after a piece that the camera opened', async () => {
  await renderApp();
  await openTab('Scan');
  await pressButton('Show keyboard');

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data: 'B1-001' });
  await advanceTime();
  await pressButton('Pass & Measure', 'Save as passed');

  expect(screen.getByLabelText('Scan or type a code')).toHaveProp('showSoftInputOnFocus', false);
});

it("releases the search field's focus when the user leaves the Repair Queue", async () => {
  await renderApp();
  await alterPiece('B1-001');
  await openTab('Repairs');
  fireEvent(screen.getByPlaceholderText('Search by code or defect'), 'focus');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openTab('Home');

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('keeps the scanner input from taking the focus only while a photo is open', async () => {
  await renderApp();
  await alterPiece('B1-001');
  await openTab('Repairs');
  await pressButton(/B1-001/, 'Add a photo', 'View photo');
  expect(isKeyboardFocusLocked()).toBe(true);

  await pressButton('Dismiss');

  expect(isKeyboardFocusLocked()).toBe(false);
});
