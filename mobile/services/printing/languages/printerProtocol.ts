import type { LabelBitmap } from '../types';

export type PrinterStatus = 'ready' | 'paperOut' | 'notReady';

export interface PrinterProtocol {
  encodeLabel(bitmap: LabelBitmap): Uint8Array;
  statusQuery: Uint8Array;
  /** Returns null until `response`, the bytes received so far, holds a status. */
  parseStatus(response: Uint8Array): PrinterStatus | null;
  /** A byte that the printer ignores between commands. It completes an interrupted bitmap. */
  paddingByte: number;
}

export const LINE_FEED = 0x0a;

export function encodeAscii(commands: string): Uint8Array {
  return new TextEncoder().encode(commands);
}
