import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PhotoCamera } from './types';

const MAX_EDGE_PIXELS = 1440;
const TARGET_BYTES = 330_000;
/** Woven fabric compresses poorly, so the quality drops until the photo fits. */
const JPEG_QUALITIES = [0.7, 0.5];
const LOWEST_JPEG_QUALITY = 0.3;

/** The camera's and the encoder's intermediate files. */
export interface TemporaryFiles {
  getFileBytes(uri: string): Promise<number>;
  deleteFile(uri: string): void;
}

async function compressPhoto(sourceUri: string, files: TemporaryFiles): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded size, unlike the picker's, accounts for the EXIF orientation.
  const original = await context.renderAsync();
  const scale = Math.min(MAX_EDGE_PIXELS / Math.max(original.width, original.height), 1);
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const encodeJpeg = async (compress: number): Promise<string> =>
    (await resized.saveAsync({ format: SaveFormat.JPEG, compress })).uri;

  try {
    for (const quality of JPEG_QUALITIES) {
      const uri = await encodeJpeg(quality);
      if ((await files.getFileBytes(uri)) <= TARGET_BYTES) return uri;
      files.deleteFile(uri);
    }
    return await encodeJpeg(LOWEST_JPEG_QUALITY);
  } finally {
    for (const nativeObject of [resized, original, context]) nativeObject.release();
    files.deleteFile(sourceUri);
  }
}

/** Returns null when the user denies a permission. */
async function launchCamera(): Promise<ImagePickerResult | null> {
  if (!(await requestCameraPermissionsAsync()).granted) return null;
  try {
    return await launchCameraAsync({ mediaTypes: 'images' });
  } catch (error) {
    // Android 9 and older also ask for storage access, and reject when it is denied.
    if (
      error instanceof Error &&
      'code' in error &&
      error.code === 'ERR_USER_REJECTED_PERMISSIONS'
    ) {
      return null;
    }
    throw error;
  }
}

export function createDevicePhotoCamera(files: TemporaryFiles): PhotoCamera {
  return {
    async capturePhoto() {
      const result = await launchCamera();
      if (!result) return { status: 'denied' };
      const asset = result.assets?.[0];
      if (!asset) return { status: 'cancelled' };
      return { status: 'captured', uri: await compressPhoto(asset.uri, files) };
    },

    async recoverPendingPhotoUri() {
      const result = await getPendingResultAsync();
      const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
      return asset ? compressPhoto(asset.uri, files) : null;
    },
  };
}
