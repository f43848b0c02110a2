import { getCodeKey } from '@topstitch/domain';
import { groupBy } from '../../collections';
import type { Row } from '../../database/tables';
import { getNameKey } from '../catalogKeys';
import { loadCatalogRows, type FactoryContext } from '../factories/loadFactoryContext';
import type { ImportContext } from '../imports/ImportContext';
import { removeDuplicateRows } from '../imports/parseRows';
import { reportRevisions, saveCatalogRows } from '../imports/saveCatalogRows';
import { formatTranslations } from '../imports/translations';
import { planSizeSpecs } from '../measurement-specs/planSizeSpecs';
import { DESCRIPTION_HEADERS, readSpecRows } from '../measurement-specs/readSpecRows';
import { sortFileRows, type FileRow } from './fileRows';
import type { TableDefinition } from './TableDefinition';

function toFileRow(spec: Row<'measurementSpecs'>, { styles }: FactoryContext): FileRow {
  return {
    style: styles.getName(spec.styleId),
    size: spec.size,
    point: spec.point,
    target: spec.target,
    unit: spec.unit,
    tolerance_minus: spec.toleranceMinus,
    tolerance_plus: spec.tolerancePlus,
    archived: spec.isArchived,
    ...formatTranslations('point', spec.translations),
  };
}

function getSizeKey({ styleId, size }: { styleId: string; size: string }): string {
  return `${styleId}\n${getCodeKey(size)}`;
}

async function loadActiveSpecs(context: FactoryContext): Promise<Row<'measurementSpecs'>[]> {
  return (await loadCatalogRows(context, 'measurementSpecs')).filter((spec) => !spec.isArchived);
}

async function importMeasurementSpecs(context: ImportContext): Promise<void> {
  const rows = removeDuplicateRows(
    context,
    readSpecRows(context),
    'point',
    (row) => `${getSizeKey(row)}\n${getNameKey(row.point)}`,
  );
  const storedSpecsBySize = groupBy(await loadActiveSpecs(context), getSizeKey);
  const revisions = [...groupBy(rows, getSizeKey)].flatMap(([sizeKey, sizeRows]) =>
    planSizeSpecs(context.factory.id, sizeRows, storedSpecsBySize.get(sizeKey) ?? []),
  );
  const supersededRevisions = revisions.flatMap(({ stored, imported }) =>
    stored && stored.id !== imported.id
      ? [{ stored, imported: { ...stored, isArchived: true } }]
      : [],
  );

  await saveCatalogRows(context, 'measurementSpecs', [...supersededRevisions, ...revisions]);
  reportRevisions(context, revisions, ['style', 'size', 'point'], toFileRow);
  // The other rows archive a point that has no active spec.
  context.report.unchangedCount += rows.length - revisions.length;
}

async function exportMeasurementSpecs(context: FactoryContext): Promise<FileRow[]> {
  const specs = await loadActiveSpecs(context);
  const rows = specs.map((spec) => ({ ...toFileRow(spec, context), position: spec.chartPosition }));
  return sortFileRows(rows, ['style', 'size', 'position']);
}

export const measurementSpecsTable: TableDefinition = {
  required: ['style', 'size', 'point', 'target', 'unit', 'tolerance'],
  optional: ['tolerance_minus', 'tolerance_plus', 'archived'],
  // An option or a chart's size columns replace the first four, which `readSpecRows` checks.
  substitutes: {
    style: [],
    size: [],
    target: [],
    unit: [],
    tolerance: ['tolerance_minus', 'tolerance_plus'],
  },
  importOnly: ['tolerance'],
  translated: 'point',
  spellings: {
    point: [
      'point of measure',
      'points of measure',
      'point of measurement',
      'point of measure (POM)',
      'measurement point',
      'point name',
      'pom name',
      'pom',
      'measurement',
      ...DESCRIPTION_HEADERS,
    ],
  },
  importRows: importMeasurementSpecs,
  exportRows: exportMeasurementSpecs,
};
