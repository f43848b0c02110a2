import { useNavigation } from '@react-navigation/native';
import { startTransition } from 'react';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useCatalog } from '@/hooks/useCatalog';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useFormatters } from '@/hooks/useFormatters';
import type { LabelContent } from '@/services/printing/label/labelContent';
import { resolveLabelText } from '@/services/printing/label/resolveLabelText';
import type { LabelEntry } from '@/services/printing/labelQueue';
import { selectPrinting } from '@/store/printing/printingSlice';
import { useLabelDispatch } from './useLabelQueue';

/** The functions return at once, and the first two do nothing unless `isAvailable`. */
interface LabelPrinting {
  /** The factory allows label printing. */
  isEnabled: boolean;
  /** Enabled, and the Bluetooth permission has not been denied. */
  isAvailable: boolean;
  pairedPrinterName: string | null;
  /** Shows the offer in `LabelOfferBanner`, or prints when automatic printing is on. */
  offerLabel: (content: LabelContent) => void;
  /** Prints, or opens the Printer screen when no printer is paired. */
  printLabel: (content: LabelContent) => void;
  /** Cancels the piece's label unless it is already on its way to the printer. */
  withdrawLabel: (pieceCode: string) => void;
}

export function useLabelPrinting(): LabelPrinting {
  const navigation = useNavigation();
  const dispatch = useLabelDispatch();
  const catalogIndex = useCatalogIndex();
  const formatters = useFormatters();
  const { pairedPrinter, printsAutomatically, isPermissionDenied } = useAppSelector(selectPrinting);
  const isEnabled = useCatalog().factory.labelPrintingEnabled;
  const isAvailable = isEnabled && !isPermissionDenied;

  function addLabel(content: LabelContent, options: Omit<LabelEntry, 'id' | 'text'>): void {
    const text = resolveLabelText(content, catalogIndex, formatters);
    dispatch({ type: 'add', entry: { text, ...options } });
  }

  function offerLabel(content: LabelContent): void {
    if (!isAvailable) return;
    const status = pairedPrinter && printsAutomatically ? 'queued' : 'offered';
    // The confirmation of the save renders first.
    startTransition(() => addLabel(content, { status, confirmsWithToast: false }));
  }

  function printLabel(content: LabelContent): void {
    if (!isAvailable) return;
    if (pairedPrinter) addLabel(content, { status: 'queued', confirmsWithToast: true });
    else navigation.navigate('Printer');
  }

  return {
    isEnabled,
    isAvailable,
    pairedPrinterName: pairedPrinter?.name ?? null,
    offerLabel,
    printLabel,
    withdrawLabel: (code) => dispatch({ type: 'removeByCode', code }),
  };
}
