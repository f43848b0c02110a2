import type { LabelContent } from '@/services/printing/label/labelContent';

interface LabelPrinting {
  isEnabled: boolean;
  isAvailable: boolean;
  pairedPrinterName: string | null;
  offerLabel: (content: LabelContent) => void;
  printLabel: (content: LabelContent) => void;
  withdrawLabel: (pieceCode: string) => void;
}

export function useLabelPrinting(): LabelPrinting {
  return {
    isEnabled: false,
    isAvailable: false,
    pairedPrinterName: null,
    offerLabel() {},
    printLabel() {},
    withdrawLabel() {},
  };
}
