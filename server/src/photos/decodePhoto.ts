import { MAX_PHOTO_PIXELS } from '@topstitch/domain';
import sharp from 'sharp';
import { ApiError } from '../http/ApiError';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const THUMBNAIL_SIZE_PIXELS = 320;
export const THUMBNAIL_CONTENT_TYPE = 'image/jpeg';

// Each photo is decoded once, so the operation cache would only hold memory.
sharp.cache(false);

function throwUnsupportedImage(): never {
  throw new ApiError('unsupported_media_type', 'file must be a complete JPEG, PNG or WebP image');
}

/** Decodes the whole image, so a file that passes can be displayed. Throws 413 or 415. */
export async function decodePhoto(
  content: Buffer,
): Promise<{ contentType: string; thumbnail: Buffer }> {
  if (content.length === 0) throwUnsupportedImage();
  // The pixel limit is checked below, from the header, so that the error can name it.
  const image = sharp(content, { failOn: 'truncated', limitInputPixels: false, autoOrient: true });
  const { format, width, height } = await image.metadata().catch(throwUnsupportedImage);
  if (!PHOTO_FORMATS.includes(format)) throwUnsupportedImage();
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      'payload_too_large',
      `file must have at most ${MAX_PHOTO_PIXELS / 1e6} megapixels, received ${width} x ${height}`,
    );
  }

  const thumbnail = await image
    .resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(throwUnsupportedImage);
  return { contentType: `image/${format}`, thumbnail };
}
