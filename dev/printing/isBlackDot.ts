import type { LabelBitmap } from '@/services/printing/types';

export function isBlackDot({ width, bytes }: LabelBitmap, x: number, y: number): boolean {
  const dotIndex = y * width + x;
  return ((bytes[dotIndex >> 3] ?? 0) & (0x80 >> (dotIndex & 7))) !== 0;
}
