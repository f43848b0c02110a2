import { captureView } from '@/services/printing/captureView';
import type { PrintingServices } from '@/services/printing/types';
import { FakeLabelPrinter } from './FakeLabelPrinter';

export interface FakePrintingServices extends PrintingServices {
  labelPrinter: FakeLabelPrinter;
}

export function createBrowserPrintingServices(): FakePrintingServices {
  return { labelPrinter: new FakeLabelPrinter({ latencyMs: 400 }), captureView };
}
