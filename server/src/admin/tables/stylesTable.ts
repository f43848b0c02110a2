import path from 'node:path';
import { getCodeKey, indexById } from '@topstitch/domain';
import type { Row } from '../../database/tables';
import { AdminError } from '../AdminError';
import { createCatalogId } from '../catalogKeys';
import { createChoiceParser, parseBoolean } from '../cells/parseChoice';
import { parseCode, parseExactText, parseText } from '../cells/parseText';
import { loadCatalogRows, type FactoryContext } from '../factories/loadFactoryContext';
import type { GarmentTemplateName } from '../garment-templates/garmentTemplates';
import type { ImportContext } from '../imports/ImportContext';
import {
  createOptionalParser,
  mergeFlag,
  parseRows,
  removeDuplicateRows,
  reportCellProblem,
  requireValue,
} from '../imports/parseRows';
import { reportRevisions, saveCatalogRows, type RowRevision } from '../imports/saveCatalogRows';
import type { SheetRow } from '../spreadsheet/sheet';
import { saveTemplateMarkers } from '../styles/saveTemplateMarkers';
import { findStyleTemplate, storeImageFile, storeTemplateImage } from '../styles/styleImages';
import { sortFileRows, type FileRow } from './fileRows';
import type { TableDefinition } from './TableDefinition';

interface ImageColumns extends SheetRow {
  template?: GarmentTemplateName | null;
  image_path?: string | null;
  back_image_path?: string | null;
}

const parseTemplate = createChoiceParser<GarmentTemplateName>({
  polo: ['polo shirt'],
  't-shirt': ['tee'],
  shirt: ['woven shirt'],
  trousers: ['trouser', 'pants', 'jeans'],
});

function toFileRow(style: Row<'styles'>): FileRow {
  return {
    style: style.code,
    name: style.name,
    template: findStyleTemplate(style),
    archived: style.isArchived,
  };
}

/** Stores the file in `columnName`, or else that side of the template, and returns its id. */
async function storeRowImage(
  context: ImportContext,
  row: ImageColumns,
  columnName: 'image_path' | 'back_image_path',
): Promise<string | undefined> {
  const imagePath = row[columnName]?.replaceAll('\\', '/');
  if (!imagePath) {
    const side = columnName === 'image_path' ? 'front' : 'back';
    return row.template ? storeTemplateImage(context, row.template, side) : undefined;
  }
  try {
    return await storeImageFile(
      context,
      path.resolve(path.dirname(context.options.filePath), imagePath),
    );
  } catch (error) {
    if (!(error instanceof AdminError)) throw error;
    reportCellProblem(
      context,
      row,
      columnName,
      `cannot be used. ${error.message.replace(/\.$/, '')}`,
    );
    return undefined;
  }
}

async function importStyles(context: ImportContext): Promise<void> {
  const parsedRows = parseRows(context, {
    style: requireValue((cell) => parseText(parseCode(cell))),
    name: requireValue(parseText),
    template: createOptionalParser(parseTemplate),
    image_path: createOptionalParser(parseExactText),
    back_image_path: createOptionalParser(parseExactText),
    archived: createOptionalParser(parseBoolean),
  });
  const storedStyles = indexById(await loadCatalogRows(context, 'styles'));
  const revisions: RowRevision<Row<'styles'>>[] = [];

  for (const row of removeDuplicateRows(context, parsedRows, 'style', ({ style }) =>
    getCodeKey(style),
  )) {
    if (row.template && (row.image_path || row.back_image_path)) {
      const message =
        "cannot be combined with an image, which the template's markers would not fit";
      reportCellProblem(context, row, 'template', message);
    }
    const codeKey = getCodeKey(row.style);
    const id = createCatalogId(context.factory.id, 'style', codeKey);
    const stored = storedStyles.get(id);
    const imported = {
      id,
      factoryId: context.factory.id,
      code: row.style,
      codeKey,
      name: row.name,
      imageId: (await storeRowImage(context, row, 'image_path')) ?? stored?.imageId ?? null,
      backImageId:
        (await storeRowImage(context, row, 'back_image_path')) ?? stored?.backImageId ?? null,
      isArchived: mergeFlag(row.archived, stored?.isArchived),
    };
    const hasSameImages =
      imported.imageId === stored?.imageId && imported.backImageId === stored.backImageId;
    revisions.push({ stored, imported, otherChanges: hasSameImages ? [] : ['new image'] });
  }

  await saveCatalogRows(context, 'styles', revisions);
  await saveTemplateMarkers(context, revisions);
  reportRevisions(context, revisions, ['style'], toFileRow);
}

async function exportStyles(context: FactoryContext): Promise<FileRow[]> {
  const styles = await loadCatalogRows(context, 'styles');
  return sortFileRows(styles.map(toFileRow), ['style']);
}

export const stylesTable: TableDefinition = {
  required: ['style', 'name'],
  optional: ['template', 'image_path', 'back_image_path', 'archived'],
  importOnly: ['image_path', 'back_image_path'],
  spellings: { style: ['code'], name: ['style name', 'style description', 'description'] },
  importRows: importStyles,
  exportRows: exportStyles,
};
