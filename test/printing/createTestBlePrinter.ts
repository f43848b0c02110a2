import { BleLabelPrinter } from '@/services/printing/bluetooth/BleLabelPrinter';
import { BluetoothAdapter } from '@/services/printing/bluetooth/BluetoothAdapter';
import { FakeBleManager } from './FakeBleManager';

interface TestBlePrinter {
  printer: BleLabelPrinter;
  manager: FakeBleManager;
  phone: { isPermissionGranted: boolean; createdManagerCount: number };
}

export function createTestBlePrinter(overrides: Partial<FakeBleManager> = {}): TestBlePrinter {
  const manager = Object.assign(new FakeBleManager(), overrides);
  const phone = { isPermissionGranted: true, createdManagerCount: 0 };
  const adapter = new BluetoothAdapter(
    () => {
      phone.createdManagerCount += 1;
      return manager;
    },
    {
      checkPermissions: async () => phone.isPermissionGranted,
      requestPermissions: async () => phone.isPermissionGranted,
    },
  );
  return { printer: new BleLabelPrinter(adapter), manager, phone };
}
