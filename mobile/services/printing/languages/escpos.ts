import { concatBytes } from '@noble/hashes/utils.js';
import { DOTS_PER_BYTE } from '../label/labelBitmap';
import type { LabelBitmap } from '../types';
import type { PrinterProtocol, PrinterStatus } from './printerProtocol';

const INITIALIZE = Uint8Array.of(0x1b, 0x40);
const PRINT_RASTER_IMAGE = Uint8Array.of(0x1d, 0x76, 0x30, 0x00);
/** Feeds four lines, which moves the label past the tear bar. */
const FEED_PAPER = Uint8Array.of(0x1b, 0x64, 4);
const PAPER_OUT_MASK = 0x60;

function encodeUint16LittleEndian(value: number): Uint8Array {
  return Uint8Array.of(value & 0xff, value >> 8);
}

function encodeLabel({ width, height, bytes }: LabelBitmap): Uint8Array {
  return concatBytes(
    INITIALIZE,
    PRINT_RASTER_IMAGE,
    encodeUint16LittleEndian(width / DOTS_PER_BYTE),
    encodeUint16LittleEndian(height),
    bytes,
    FEED_PAPER,
  );
}

function parseStatus([statusByte]: Uint8Array): PrinterStatus | null {
  if (statusByte === undefined) return null;
  return statusByte & PAPER_OUT_MASK ? 'paperOut' : 'ready';
}

export const escposProtocol: PrinterProtocol = {
  encodeLabel,
  statusQuery: Uint8Array.of(0x10, 0x04, 0x04),
  parseStatus,
  paddingByte: 0x00,
};
