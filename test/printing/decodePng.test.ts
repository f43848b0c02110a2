import sharp from 'sharp';
import { expect, it } from 'vitest';
import { decodePng } from '@/services/printing/label/decodePng';

const PIXELS = Uint8Array.of(0, 0, 0, 255, 255, 255, 255, 255);

it.each([
  ['8-bit colour, as Android captures', 'srgb'],
  ['16-bit colour, as a wide-colour iPhone captures', 'rgb16'],
  ['greyscale', 'b-w'],
])('decodes %s', async (_description, colourspace) => {
  const image = sharp(PIXELS, { raw: { width: 2, height: 1, channels: 4 } });
  const png = await image.toColourspace(colourspace).png().toBuffer();

  expect(decodePng(png.toString('base64'))).toEqual({ width: 2, height: 1, pixels: PIXELS });
});
