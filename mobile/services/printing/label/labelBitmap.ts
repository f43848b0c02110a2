import type { DotSize, LabelBitmap, RgbaImage } from '../types';
import type { LabelLayout, QrCodeLayout } from './labelLayout';

export const DOTS_PER_BYTE = 8;
/** Above mid-gray, so that the thin anti-aliased strokes of small text still print. */
const BLACK_THRESHOLD = 150;

function setDot(bitmap: LabelBitmap, x: number, y: number): void {
  const byteIndex = Math.floor((y * bitmap.width + x) / DOTS_PER_BYTE);
  bitmap.bytes[byteIndex] = (bitmap.bytes[byteIndex] ?? 0) | (0x80 >> (x % DOTS_PER_BYTE));
}

/** Crops or pads to `size`: rounding points to pixels can make a capture one pixel off. */
function thresholdImage(image: RgbaImage, { width, height }: DotSize): LabelBitmap {
  const bitmap = { width, height, bytes: new Uint8Array((width * height) / DOTS_PER_BYTE) };
  const columnCount = Math.min(width, image.width);
  const rowCount = Math.min(height, image.height);
  for (let y = 0; y < rowCount; y++) {
    for (let x = 0; x < columnCount; x++) {
      const offset = (y * image.width + x) * 4;
      const green = image.pixels[offset + 1] ?? 0;
      const alpha = image.pixels[offset + 3] ?? 0;
      if (green < BLACK_THRESHOLD && alpha > 0) setDot(bitmap, x, y);
    }
  }
  return bitmap;
}

function stampQrCode(bitmap: LabelBitmap, qrCode: QrCodeLayout): void {
  for (let y = 0; y < qrCode.size; y++) {
    const row = Math.floor(y / qrCode.dotsPerModule);
    for (let x = 0; x < qrCode.size; x++) {
      const column = Math.floor(x / qrCode.dotsPerModule);
      if (qrCode.modules.get(row, column)) setDot(bitmap, qrCode.x + x, qrCode.y + y);
    }
  }
}

/**
 * Converts the capture of a label view whose QR code area is blank. The code is stamped afterwards,
 * so that anti-aliasing cannot change the width of its modules.
 */
export function createLabelBitmap(image: RgbaImage, layout: LabelLayout): LabelBitmap {
  const bitmap = thresholdImage(image, layout);
  stampQrCode(bitmap, layout.qrCode);
  return bitmap;
}
