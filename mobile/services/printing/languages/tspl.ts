import { concatBytes } from '@noble/hashes/utils.js';
import { DOTS_PER_BYTE } from '../label/labelBitmap';
import { DOTS_PER_MM } from '../label/labelSizes';
import type { LabelBitmap } from '../types';
import {
  encodeAscii,
  LINE_FEED,
  type PrinterProtocol,
  type PrinterStatus,
} from './printerProtocol';

const PAPER_OUT_MASK = 0x04;
/** Head open, paper jam or paused. */
const NOT_READY_MASK = 0x01 | 0x02 | 0x10;

/** Sends no GAP command, so the printer keeps the calibration for the roll that it holds. */
function encodeLabel({ width, height, bytes }: LabelBitmap): Uint8Array {
  const commands = [
    `SIZE ${width / DOTS_PER_MM} mm,${height / DOTS_PER_MM} mm`,
    'DIRECTION 1',
    'CLS',
    `BITMAP 0,0,${width / DOTS_PER_BYTE},${height},0,`,
  ];
  // TSPL prints the bits that are 0.
  const invertedBytes = bytes.map((byte) => ~byte);
  return concatBytes(
    // The first line break ends a status query that the printer did not understand.
    encodeAscii(`\r\n${commands.join('\r\n')}`),
    invertedBytes,
    encodeAscii('\r\nPRINT 1,1\r\n'),
  );
}

function parseStatus([statusByte]: Uint8Array): PrinterStatus | null {
  if (statusByte === undefined) return null;
  if (statusByte & PAPER_OUT_MASK) return 'paperOut';
  return statusByte & NOT_READY_MASK ? 'notReady' : 'ready';
}

export const tsplProtocol: PrinterProtocol = {
  encodeLabel,
  statusQuery: Uint8Array.of(0x1b, 0x21, 0x3f),
  parseStatus,
  paddingByte: LINE_FEED,
};
