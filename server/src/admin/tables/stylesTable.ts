import { getCodeKey, indexById } from '@topstitch/domain';
import type { Row } from '../../database/tables';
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
  requireValue,
} from '../imports/parseRows';
import { reportRevisions, saveCatalogRows, type RowRevision } from '../imports/saveCatalogRows';
import { exportStyleImage } from '../styles/exportStyleImage';
import { describeImageChanges, importStyleImages } from '../styles/importStyleImages';
import { saveTemplateMarkers } from '../styles/saveTemplateMarkers';
import { findStyleTemplate } from '../styles/styleImages';
import { sortFileRows, type FileRow } from './fileRows';
import type { TableDefinition } from './TableDefinition';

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

async function importStyles(context: ImportContext): Promise<void> {
  const parsedRows = parseRows(context, {
    style: requireValue((cell) => parseText(parseCode(cell))),
    name: requireValue(parseText),
    template: createOptionalParser(parseTemplate),
    image_path: createOptionalParser(parseExactText),
    back_image_path: createOptionalParser(parseExactText),
    archived: createOptionalParser(parseBoolean),
  });
  const rows = removeDuplicateRows(context, parsedRows, 'style', (row) => getCodeKey(row.style));
  const storedStyles = indexById(await loadCatalogRows(context, 'styles'));
  const revisions: RowRevision<Row<'styles'>>[] = [];

  for (const row of rows) {
    const codeKey = getCodeKey(row.style);
    const id = createCatalogId(context.factory.id, 'style', codeKey);
    const stored = storedStyles.get(id);
    const imported = {
      id,
      factoryId: context.factory.id,
      code: row.style,
      codeKey,
      name: row.name,
      ...(await importStyleImages(context, row, stored)),
      isArchived: mergeFlag(row.archived, stored?.isArchived),
    };
    revisions.push({ stored, imported, otherChanges: describeImageChanges(stored, imported) });
  }

  await saveCatalogRows(context, 'styles', revisions);
  await saveTemplateMarkers(context, revisions);
  reportRevisions(context, revisions, ['style'], toFileRow);
}

async function exportStyles(context: FactoryContext, outputDirectory?: string): Promise<FileRow[]> {
  const rows: FileRow[] = [];
  for (const style of await loadCatalogRows(context, 'styles')) {
    const row = toFileRow(style);
    if (outputDirectory !== undefined && !row.template) {
      row.image_path = await exportStyleImage(context, style.imageId, outputDirectory);
      row.back_image_path = await exportStyleImage(context, style.backImageId, outputDirectory);
    }
    rows.push(row);
  }
  return sortFileRows(rows, ['style']);
}

export const stylesTable: TableDefinition = {
  required: ['style', 'name'],
  optional: ['template', 'archived', 'image_path', 'back_image_path'],
  spellings: { style: ['code'], name: ['style name', 'style description', 'description'] },
  importRows: importStyles,
  exportRows: exportStyles,
};
