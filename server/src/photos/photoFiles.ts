import { mkdir, open, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

type PhotoSize = 'full' | 'thumbnail';

/** Returns the photo's path relative to the photo directory. The prefix keeps directories small. */
export function getRemoteKey(factoryId: string, photoId: string): string {
  return `${factoryId}/${photoId.slice(0, 2)}/${photoId}`;
}

function getPhotoPath(photoDirectory: string, remoteKey: string, size: PhotoSize): string {
  return path.join(photoDirectory, size === 'full' ? remoteKey : `${remoteKey}-thumbnail`);
}

async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot flush a directory.
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Resolves once both files and their directory entries are on disk. */
export async function writePhotoFiles(
  photoDirectory: string,
  remoteKey: string,
  contents: Record<PhotoSize, Buffer>,
): Promise<void> {
  const fullPath = getPhotoPath(photoDirectory, remoteKey, 'full');
  const thumbnailPath = getPhotoPath(photoDirectory, remoteKey, 'thumbnail');
  const directory = path.dirname(fullPath);

  const createdDirectory = await mkdir(directory, { recursive: true });
  await Promise.all([
    writeFile(fullPath, contents.full, { flush: true }),
    writeFile(thumbnailPath, contents.thumbnail, { flush: true }),
  ]);
  const changedParents = createdDirectory ? [path.dirname(directory), photoDirectory] : [];
  await Promise.all([directory, ...changedParents].map(syncDirectory));
}

export function readPhotoFile(
  photoDirectory: string,
  remoteKey: string,
  size: PhotoSize,
): Promise<Buffer> {
  return readFile(getPhotoPath(photoDirectory, remoteKey, size));
}
