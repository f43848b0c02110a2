import type { FakePrintingServices } from '../../dev/printing/createBrowserPrintingServices';
import { FakeLabelPrinter } from '../../dev/printing/FakeLabelPrinter';

export function createTestPrintingServices(): FakePrintingServices {
  return {
    labelPrinter: new FakeLabelPrinter(),
    // The test renderer draws nothing, so a printed label holds only its QR code.
    captureView: async () => ({ width: 0, height: 0, pixels: new Uint8Array() }),
  };
}
