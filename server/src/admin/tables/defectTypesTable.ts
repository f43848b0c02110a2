import {
  getCodeKey,
  indexById,
  OUT_OF_TOLERANCE_CODE,
  type DefectCategory,
} from '@topstitch/domain';
import type { Row } from '../../database/tables';
import { createCatalogId } from '../catalogKeys';
import { createChoiceParser, parseBoolean } from '../cells/parseChoice';
import { parseCode, parseText } from '../cells/parseText';
import { loadCatalogRows, type FactoryContext } from '../factories/loadFactoryContext';
import type { ImportContext } from '../imports/ImportContext';
import {
  createOptionalParser,
  mergeFlag,
  parseRows,
  removeDuplicateRows,
  reportCellProblem,
  requireValue,
} from '../imports/parseRows';
import { reportRevisions, saveCatalogRows } from '../imports/saveCatalogRows';
import {
  createTranslationParsers,
  formatTranslations,
  mergeTranslations,
} from '../imports/translations';
import { sortFileRows, type FileRow } from './fileRows';
import type { TableDefinition } from './TableDefinition';

const BUILT_IN_MESSAGE = `is not allowed for ${OUT_OF_TOLERANCE_CODE}, which flagged measurements use`;

const parseCategory = createChoiceParser<DefectCategory>({
  workmanship: ['sewing', 'stitching'],
  fabric: ['material'],
  measurement: ['measurements'],
});

function toFileRow(defectType: Row<'defectTypes'>): FileRow {
  return {
    code: defectType.code,
    name: defectType.name,
    category: defectType.category,
    archived: defectType.isArchived,
    ...formatTranslations('name', defectType.translations),
  };
}

async function importDefectTypes(context: ImportContext): Promise<void> {
  const parsedRows = parseRows(context, {
    code: requireValue(parseCode),
    name: requireValue(parseText),
    category: requireValue(parseCategory),
    archived: createOptionalParser(parseBoolean),
    ...createTranslationParsers('name'),
  });
  const rows = removeDuplicateRows(context, parsedRows, 'code', (row) => getCodeKey(row.code));
  const storedDefectTypes = indexById(await loadCatalogRows(context, 'defectTypes'));

  const revisions = rows.map((row) => {
    const codeKey = getCodeKey(row.code);
    if (codeKey === OUT_OF_TOLERANCE_CODE) {
      if (row.archived) reportCellProblem(context, row, 'archived', BUILT_IN_MESSAGE);
      if (row.category !== 'measurement') {
        reportCellProblem(context, row, 'category', BUILT_IN_MESSAGE);
      }
    }
    const id = createCatalogId(context.factory.id, 'defect-type', codeKey);
    const stored = storedDefectTypes.get(id);
    const imported = {
      id,
      factoryId: context.factory.id,
      code: codeKey === OUT_OF_TOLERANCE_CODE ? codeKey : row.code,
      codeKey,
      name: row.name,
      category: row.category,
      translations: mergeTranslations(row, 'name', stored?.translations),
      isArchived: mergeFlag(row.archived, stored?.isArchived),
    };
    return { stored, imported };
  });

  await saveCatalogRows(context, 'defectTypes', revisions);
  reportRevisions(context, revisions, ['code'], toFileRow);
}

async function exportDefectTypes(context: FactoryContext): Promise<FileRow[]> {
  const defectTypes = await loadCatalogRows(context, 'defectTypes');
  return sortFileRows(defectTypes.map(toFileRow), ['code']);
}

export const defectTypesTable: TableDefinition = {
  required: ['code', 'name', 'category'],
  optional: ['archived'],
  translated: 'name',
  spellings: {
    code: ['defect code', 'defect no', 'defect id', 'fault code'],
    name: ['defect name', 'defect', 'defect description', 'description', 'defect type', 'fault'],
  },
  importRows: importDefectTypes,
  exportRows: exportDefectTypes,
};
