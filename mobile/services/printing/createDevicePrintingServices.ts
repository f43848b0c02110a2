import { AppState } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { BleLabelPrinter } from './bluetooth/BleLabelPrinter';
import { BluetoothAdapter } from './bluetooth/BluetoothAdapter';
import { bluetoothPermissions } from './bluetooth/bluetoothPermissions';
import { captureView } from './captureView';
import type { PrintingServices } from './types';

export function createDevicePrintingServices(): PrintingServices {
  const adapter = new BluetoothAdapter(() => new BleManager(), bluetoothPermissions);
  const labelPrinter = new BleLabelPrinter(adapter);
  // Timers stop in the background, so the idle timeout would not free the printer for other phones.
  AppState.addEventListener('change', (state) => {
    if (state === 'background') void labelPrinter.disconnectPrinter();
  });
  return { labelPrinter, captureView };
}
