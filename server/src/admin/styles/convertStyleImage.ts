import { MAX_PHOTO_PIXELS } from '@topstitch/domain';
import type { Sharp } from 'sharp';
import type { Row } from '../../database/tables';
import { AdminError } from '../AdminError';

const MAX_IMAGE_SIZE = 1000;

export type StyleImage = Omit<Row<'styleImages'>, 'id' | 'factoryId'>;

async function encodeImage(image: Sharp): Promise<StyleImage> {
  const { format, hasAlpha } = await image.metadata();
  image.resize(MAX_IMAGE_SIZE, MAX_IMAGE_SIZE, {
    fit: 'inside',
    withoutEnlargement: format !== 'svg',
  });
  if (hasAlpha) image.png({ palette: true, effort: 1, dither: 0, compressionLevel: 9 });
  else image.jpeg({ mozjpeg: true });
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  return {
    contentType: `image/${info.format}`,
    content: data,
    width: info.width,
    height: info.height,
  };
}

/**
 * Converts a sketch or photo to a small PNG, if it has transparency, or JPEG. Every device keeps
 * every style's images, and rasterizing also removes the scripts and links that an SVG can hold.
 */
export async function convertStyleImage(source: Buffer): Promise<StyleImage> {
  const { default: sharp } = await import('sharp');
  try {
    return await encodeImage(
      sharp(source, { limitInputPixels: MAX_PHOTO_PIXELS, autoOrient: true }),
    );
  } catch (error) {
    throw new AdminError(
      `It must be an undamaged PNG, JPEG or SVG image of at most ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
      { cause: error },
    );
  }
}
