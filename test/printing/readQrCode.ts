import jsQR from 'jsqr';
import type { RgbaImage } from '@/services/printing/types';

export function readQrCode({ width, height, pixels }: RgbaImage): string | undefined {
  return jsQR(new Uint8ClampedArray(pixels), width, height)?.data;
}
