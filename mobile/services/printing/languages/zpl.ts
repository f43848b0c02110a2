import { bytesToHex } from '@noble/hashes/utils.js';
import { DOTS_PER_BYTE } from '../label/labelBitmap';
import type { LabelBitmap } from '../types';
import {
  encodeAscii,
  LINE_FEED,
  type PrinterProtocol,
  type PrinterStatus,
} from './printerProtocol';

/** In ZPL's run-length encoding, these letters repeat the next digit 1 to 19 times. */
const REPEAT_COUNT_LETTERS = 'GHIJKLMNOPQRSTUVWXY';
const DIGIT_RUN_PATTERN = /([0-9A-F])\1{2,18}/g;
/** The first line of a `~HS` response: interface settings, paper-out flag, pause flag. */
const HOST_STATUS_PATTERN = /^\D*\d{3},([01]),([01]),/;

/** A comma fills the rest of the row with white. */
function compressRow(row: Uint8Array): string {
  return bytesToHex(row)
    .toUpperCase()
    .replace(/(00)+$/, ',')
    .replace(
      DIGIT_RUN_PATTERN,
      (run, digit: string) => `${REPEAT_COUNT_LETTERS.charAt(run.length - 1)}${digit}`,
    );
}

function encodeLabel({ width, height, bytes }: LabelBitmap): Uint8Array {
  const bytesPerRow = width / DOTS_PER_BYTE;
  const rows = Array.from({ length: height }, (_, rowIndex) =>
    compressRow(bytes.subarray(rowIndex * bytesPerRow, (rowIndex + 1) * bytesPerRow)),
  );
  const graphicField = `^GFA,${bytes.length},${bytes.length},${bytesPerRow},${rows.join('')}`;
  return encodeAscii(`^XA^PW${width}^LL${height}^LH0,0^FO0,0${graphicField}^FS^XZ`);
}

function parseStatus(response: Uint8Array): PrinterStatus | null {
  const match = HOST_STATUS_PATTERN.exec(new TextDecoder().decode(response));
  if (!match) return null;
  const [, paperOutFlag, pauseFlag] = match;
  if (paperOutFlag === '1') return 'paperOut';
  return pauseFlag === '1' ? 'notReady' : 'ready';
}

export const zplProtocol: PrinterProtocol = {
  encodeLabel,
  statusQuery: encodeAscii('~HS'),
  parseStatus,
  paddingByte: LINE_FEED,
};
