import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LabelSizeId } from '@/services/printing/label/labelSizes';
import type { DiscoveredDevice, PrinterIdentity, PrinterLanguage } from '@/services/printing/types';

interface PrintOptions {
  language: PrinterLanguage;
  labelSizeId: LabelSizeId;
  printsAutomatically: boolean;
}

/** Belongs to the device rather than to a user: the printer stays at the table between shifts. */
interface PrintingState extends PrintOptions {
  pairedPrinter: PrinterIdentity | null;
  isPermissionDenied: boolean;
}

const initialState: PrintingState = {
  pairedPrinter: null,
  language: 'tspl',
  labelSizeId: '50x30',
  printsAutomatically: false,
  isPermissionDenied: false,
};

const printingSlice = createSlice({
  name: 'printing',
  initialState,
  reducers: {
    pairPrinter(state, { payload }: PayloadAction<DiscoveredDevice>) {
      state.pairedPrinter = { id: payload.id, name: payload.name };
      state.language = payload.suggestedLanguage ?? state.language;
    },
    forgetPrinter(state) {
      state.pairedPrinter = null;
    },
    setPrintOptions(state, { payload }: PayloadAction<Partial<PrintOptions>>) {
      Object.assign(state, payload);
    },
    setPermissionDenied(state, { payload }: PayloadAction<boolean>) {
      state.isPermissionDenied = payload;
    },
  },
});

export const { pairPrinter, forgetPrinter, setPrintOptions, setPermissionDenied } =
  printingSlice.actions;
export const printingReducer = printingSlice.reducer;

export function selectPrinting(state: { printing: PrintingState }): PrintingState {
  return state.printing;
}
