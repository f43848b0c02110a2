import { BleManager } from 'react-native-ble-plx';
import { BleLabelPrinter } from './bluetooth/BleLabelPrinter';
import { BluetoothAdapter } from './bluetooth/BluetoothAdapter';
import { bluetoothPermissions } from './bluetooth/bluetoothPermissions';
import { captureView } from './captureView';
import type { PrintingServices } from './types';

export function createDevicePrintingServices(): PrintingServices {
  const adapter = new BluetoothAdapter(() => new BleManager(), bluetoothPermissions);
  return { labelPrinter: new BleLabelPrinter(adapter), captureView };
}
