import path from 'node:path';
import type { FactoryContext } from '../factories/loadFactoryContext';
import { writeOutputFile } from '../writeOutputFile';

const IMAGE_DIRECTORY_NAME = 'style-images';

/** Writes a stored image below `outputDirectory`, and returns its path relative to that directory. */
export async function exportStyleImage(
  { database }: FactoryContext,
  imageId: string | null,
  outputDirectory: string,
): Promise<string | null> {
  if (imageId === null) return null;
  const { content, contentType } = await database
    .selectFrom('styleImages')
    .select(['content', 'contentType'])
    .where('id', '=', imageId)
    .executeTakeFirstOrThrow();
  const imagePath = `${IMAGE_DIRECTORY_NAME}/${imageId}.${contentType.replace('image/', '')}`;
  await writeOutputFile(path.join(outputDirectory, imagePath), [content]);
  return imagePath;
}
