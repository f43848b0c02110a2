import { createHash } from 'node:crypto';
import type { GarmentSide } from '@topstitch/domain';
import { createCatalogId } from '../catalogKeys';
import type { FactoryContext } from '../factories/loadFactoryContext';
import {
  GARMENT_TEMPLATE_NAMES,
  loadGarmentTemplate,
  type GarmentTemplateName,
} from '../garment-templates/garmentTemplates';
import { readInputFile } from '../readInputFile';
import { convertStyleImage, type StyleImage } from './convertStyleImage';

/** Templates are the same for every factory, so a process converts each of their images once. */
const templateImagesByKey = new Map<string, StyleImage>();

function createTemplateImageId(
  factoryId: string,
  name: GarmentTemplateName,
  side: GarmentSide,
): string {
  return createCatalogId(factoryId, 'template-image', name, side);
}

/** Returns the template whose front and back images the style shows, if there is one. */
export function findStyleTemplate(style: {
  factoryId: string;
  imageId: string | null;
  backImageId: string | null;
}): GarmentTemplateName | undefined {
  return GARMENT_TEMPLATE_NAMES.find(
    (name) =>
      style.imageId === createTemplateImageId(style.factoryId, name, 'front') &&
      style.backImageId === createTemplateImageId(style.factoryId, name, 'back'),
  );
}

async function storeImageOnce(
  { database, factory }: FactoryContext,
  id: string,
  createImage: () => Promise<StyleImage>,
): Promise<string> {
  const stored = await database
    .selectFrom('styleImages')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!stored) {
    const image = await createImage();
    await database
      .insertInto('styleImages')
      .values({ ...image, id, factoryId: factory.id })
      .execute();
  }
  return id;
}

async function hasContent(
  { database }: FactoryContext,
  imageId: string,
  content: Buffer,
): Promise<boolean> {
  const image = await database
    .selectFrom('styleImages')
    .select('content')
    .where('id', '=', imageId)
    .executeTakeFirstOrThrow();
  return content.equals(image.content);
}

/**
 * Returns the image's id, which derives from the file's bytes: the same file is converted once. A
 * file that is an export of `storedImageId` keeps that id.
 */
export async function storeImageFile(
  context: FactoryContext,
  filePath: string,
  storedImageId: string | null,
): Promise<string> {
  const source = await readInputFile(filePath);
  if (storedImageId && (await hasContent(context, storedImageId, source))) return storedImageId;
  const digest = createHash('sha256').update(source).digest('hex');
  return storeImageOnce(context, createCatalogId(context.factory.id, 'image', digest), () =>
    convertStyleImage(source),
  );
}

async function convertTemplateImage(
  name: GarmentTemplateName,
  side: GarmentSide,
): Promise<StyleImage> {
  const key = `${name} ${side}`;
  const image =
    templateImagesByKey.get(key) ??
    (await convertStyleImage((await loadGarmentTemplate(name))[`${side}Image`]));
  templateImagesByKey.set(key, image);
  return image;
}

export function storeTemplateImage(
  context: FactoryContext,
  name: GarmentTemplateName,
  side: GarmentSide,
): Promise<string> {
  const id = createTemplateImageId(context.factory.id, name, side);
  return storeImageOnce(context, id, () => convertTemplateImage(name, side));
}
