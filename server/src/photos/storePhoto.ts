import type { RouteDependencies } from '../http/RouteDependencies';
import { decodePhoto } from './decodePhoto';
import { getRemoteKey, writePhotoFiles } from './photoFiles';

interface PhotoUpload {
  factoryId: string;
  id: string;
  uploadedBy: string;
  content: Buffer;
}

/** Validates and durably stores a photo. Returns its key. A repeated id keeps its first content. */
export async function storePhoto(
  { database, photoDirectory }: Pick<RouteDependencies, 'database' | 'photoDirectory'>,
  { content, ...photo }: PhotoUpload,
): Promise<string> {
  const { contentType, thumbnail } = await decodePhoto(content);
  const remoteKey = getRemoteKey(photo.factoryId, photo.id);

  // The uncommitted row makes a concurrent retry wait, and it commits only after the files are
  // complete. Files that a crash leaves without a row are overwritten by the next retry.
  await database.transaction().execute(async (transaction) => {
    const insertedRow = await transaction
      .insertInto('photos')
      .values({ ...photo, contentType, byteCount: content.length })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (insertedRow) await writePhotoFiles(photoDirectory, remoteKey, { full: content, thumbnail });
  });
  return remoteKey;
}
