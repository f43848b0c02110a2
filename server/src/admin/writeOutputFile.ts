import { createWriteStream } from 'node:fs';
import { lstat, mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { AdminError } from './AdminError';

type Chunks = Iterable<string | Uint8Array> | AsyncIterable<string | Uint8Array>;

async function replaceFile(filePath: string, chunks: Chunks): Promise<void> {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await mkdir(dirname(filePath), { recursive: true });
  try {
    await pipeline(chunks, createWriteStream(temporaryPath));
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/**
 * Replaces `filePath` atomically, so that a scheduled job never reads a partial export. A link or
 * a device such as /dev/stdout is written through instead of replaced.
 */
export async function writeOutputFile(filePath: string, chunks: Chunks): Promise<void> {
  const stats = await lstat(filePath).catch(() => undefined);
  try {
    if (stats && !stats.isFile()) await pipeline(chunks, createWriteStream(filePath));
    else await replaceFile(filePath, chunks);
  } catch (error) {
    const isFileError = error instanceof Error && 'path' in error;
    throw isFileError ? new AdminError(`Cannot write ${filePath}: ${error.message}`) : error;
  }
}
