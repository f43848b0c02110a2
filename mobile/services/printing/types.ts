import type { View } from 'react-native';

export const PRINTER_LANGUAGES = ['zpl', 'tspl', 'escpos'] as const;
export type PrinterLanguage = (typeof PRINTER_LANGUAGES)[number];

/** A size in printer dots. */
export interface DotSize {
  width: number;
  height: number;
}

/** One bit a dot, rows top to bottom, high bit first, 1 for black. `width` is a multiple of 8. */
export interface LabelBitmap extends DotSize {
  bytes: Uint8Array;
}

/** Four bytes a pixel: red, green, blue and alpha. */
export interface RgbaImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

export interface PrinterIdentity {
  id: string;
  name: string;
}

export interface DiscoveredDevice extends PrinterIdentity {
  /** The usual language of the printer family that it advertises; null for any other device. */
  suggestedLanguage: PrinterLanguage | null;
}

export interface PrintJob {
  printerId: string;
  language: PrinterLanguage;
  bitmap: LabelBitmap;
}

/** Searching, connecting and printing ask for permission, and reject with a `PrinterError`. */
export interface LabelPrinter {
  /** Checks again after a denial, without a system prompt. */
  hasPermission(): Promise<boolean>;
  /** Reports nearby devices, possibly repeatedly, until the search ends or `signal` aborts. */
  searchDevices(onDevice: (device: DiscoveredDevice) => void, signal: AbortSignal): Promise<void>;
  connectPrinter(printerId: string): Promise<void>;
  /** Never rejects. */
  disconnectPrinter(): Promise<void>;
  /** Reconnects if needed. Jobs run one at a time, in call order. */
  printLabel(job: PrintJob): Promise<void>;
}

export interface PrintingServices {
  labelPrinter: LabelPrinter;
  /** Returns the pixels of a mounted view, at the screen's pixel ratio. */
  captureView: (view: View) => Promise<RgbaImage>;
}
