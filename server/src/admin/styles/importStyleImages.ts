import path from 'node:path';
import type { GarmentSide } from '@topstitch/domain';
import type { Row } from '../../database/tables';
import { AdminError } from '../AdminError';
import type { GarmentTemplateName } from '../garment-templates/garmentTemplates';
import type { ImportContext } from '../imports/ImportContext';
import { reportCellProblem } from '../imports/parseRows';
import type { SheetRow } from '../spreadsheet/sheet';
import { storeImageFile, storeTemplateImage } from './styleImages';

/** An empty cell keeps the stored image, so removing one takes this word. */
const NO_IMAGE_KEYWORD = 'none';

interface ImageColumns extends SheetRow {
  template?: GarmentTemplateName | null;
  image_path?: string | null;
  back_image_path?: string | null;
}

type ImageIds = Pick<Row<'styles'>, 'imageId' | 'backImageId'>;

async function importSideImage(
  context: ImportContext,
  row: ImageColumns,
  side: GarmentSide,
  storedImageId: string | null,
): Promise<string | null> {
  if (row.template) return storeTemplateImage(context, row.template, side);
  const columnName = side === 'front' ? 'image_path' : 'back_image_path';
  const imagePath = row[columnName]?.replaceAll('\\', '/');
  if (!imagePath) return storedImageId;
  if (imagePath.toLowerCase() === NO_IMAGE_KEYWORD) return null;

  const filePath = path.resolve(path.dirname(context.options.filePath), imagePath);
  try {
    return await storeImageFile(context, filePath, storedImageId);
  } catch (error) {
    if (!(error instanceof AdminError)) throw error;
    const message = `cannot be used. ${error.message.replace(/\.$/, '')}`;
    reportCellProblem(context, row, columnName, message);
    return storedImageId;
  }
}

/** Stores the images that `row` names, and returns the ids that its style then has. */
export async function importStyleImages(
  context: ImportContext,
  row: ImageColumns,
  stored: ImageIds | undefined,
): Promise<ImageIds> {
  if (row.template && (row.image_path || row.back_image_path)) {
    const message = 'brings its own images. Empty either this cell or the image cells';
    reportCellProblem(context, row, 'template', message);
  }
  return {
    imageId: await importSideImage(context, row, 'front', stored?.imageId ?? null),
    backImageId: await importSideImage(context, row, 'back', stored?.backImageId ?? null),
  };
}

export function describeImageChanges(stored: ImageIds | undefined, imported: ImageIds): string[] {
  const sides = [
    ['image', stored?.imageId, imported.imageId],
    ['back image', stored?.backImageId, imported.backImageId],
  ];
  return sides
    .filter(([, storedId, importedId]) => storedId !== importedId)
    .map(([name, , importedId]) => (importedId ? `new ${name}` : `${name} removed`));
}
