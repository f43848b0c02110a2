import { readFile, stat } from 'node:fs/promises';
import { AdminError } from './AdminError';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_FILE_MEGABYTES = 50;

const REASON_BY_ERROR_CODE: Record<string, string> = {
  ENOENT: 'the file does not exist',
  EISDIR: 'it is a directory',
  EACCES: 'permission denied',
};

/** Reads a spreadsheet or an image that the admin named. */
export async function readInputFile(filePath: string): Promise<Buffer> {
  function throwReadError(error: NodeJS.ErrnoException): never {
    const reason = REASON_BY_ERROR_CODE[error.code ?? ''] ?? error.message;
    throw new AdminError(`Cannot read ${filePath}: ${reason}.`);
  }

  const { size } = await stat(filePath).catch(throwReadError);
  if (size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new AdminError(
      `${filePath} is ${Math.ceil(size / BYTES_PER_MEGABYTE)} MB, and the limit is ${MAX_FILE_MEGABYTES} MB.`,
    );
  }
  return readFile(filePath).catch(throwReadError);
}
