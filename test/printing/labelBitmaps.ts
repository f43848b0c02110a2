import { createLabelBitmap } from '@/services/printing/label/labelBitmap';
import { calculateLabelLayout } from '@/services/printing/label/labelLayout';
import type { DotSize, LabelBitmap, RgbaImage } from '@/services/printing/types';
import { isBlackDot } from '../../dev/printing/isBlackDot';

export const LATIN_SCRIPT = { isRightToLeft: false, lineHeightRatio: 1.35 };

export function buildImage(
  { width, height }: DotSize,
  isBlack: (x: number, y: number) => boolean = () => false,
): RgbaImage {
  const pixels = new Uint8Array(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    if (isBlack(index % width, Math.floor(index / width))) pixels.fill(0, index * 4, index * 4 + 3);
  }
  return { width, height, pixels };
}

/** Below the QR code it has black and white runs of every length, and one solid row. */
export function buildLabelBitmap(code: string, size = { width: 400, height: 240 }): LabelBitmap {
  const firstRow = 140;
  const image = buildImage(
    size,
    (x, y) => y === firstRow || (y > firstRow && Math.floor(x / (y - firstRow)) % 2 === 0),
  );
  return createLabelBitmap(image, calculateLabelLayout(code, size, LATIN_SCRIPT));
}

export function convertToImage(bitmap: LabelBitmap): RgbaImage {
  return buildImage(bitmap, (x, y) => isBlackDot(bitmap, x, y));
}
