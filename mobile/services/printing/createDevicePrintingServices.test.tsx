import { emitAppState } from '@test/device/emitAppState';
import { FakeBleManager } from '@test/printing/FakeBleManager';
import { BleManager } from 'react-native-ble-plx';
import { captureRef } from 'react-native-view-shot';
import { createDevicePrintingServices } from './createDevicePrintingServices';

jest.mock('react-native-ble-plx', () => ({ BleManager: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('./bluetooth/bluetoothPermissions', () => ({
  bluetoothPermissions: { requestPermissions: async () => true },
}));

const BLACK_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADUlEQVQImWNgYGD4DwABBAEAfbLI3wAAAABJRU5ErkJggg==';

it('disconnects from the printer when the app goes to the background', async () => {
  const manager = new FakeBleManager();
  BleManager.mockReturnValue(manager);
  await createDevicePrintingServices().labelPrinter.connectPrinter('printer-1');

  emitAppState('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(manager).toMatchObject({ connectionCount: 1, isConnected: false });
});

it('returns the pixels of a captured view', async () => {
  captureRef.mockResolvedValue(BLACK_PIXEL_PNG);

  const capture = createDevicePrintingServices().captureView({});
  await jest.advanceTimersByTimeAsync(100);

  expect(await capture).toEqual({ width: 1, height: 1, pixels: Uint8Array.of(0, 0, 0, 255) });
});
