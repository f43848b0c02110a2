import { toByteArray } from 'base64-js';
import PNG from 'png-js';
import type { RgbaImage } from '../types';

export function decodePng(base64Png: string): RgbaImage {
  const png = new PNG(toByteArray(base64Png));
  const pixels = new Uint8Array(png.width * png.height * 4);
  // The asynchronous `decode` starts a Web Worker, which Hermes lacks.
  png.copyToImageData(pixels, png.decodePixelsSync());
  return { width: png.width, height: png.height, pixels };
}
