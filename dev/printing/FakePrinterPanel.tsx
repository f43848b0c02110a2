import type { FakeLabelPrinter } from './FakeLabelPrinter';
export function FakePrinterPanel(_props: { printer: FakeLabelPrinter }): null {
  return null;
}
