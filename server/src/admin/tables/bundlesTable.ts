import { groupBy } from '../../collections';
import { markBundlesChanged } from '../../reference-data/changeTracking';
import {
  BUNDLE_COLUMNS,
  loadPieces,
  lockBundles,
  type StoredBundle,
} from '../bundles/bundleQueries';
import { OperationList } from '../bundles/OperationList';
import { planBundlePieces } from '../bundles/planBundlePieces';
import { planBundles, type BundleRevision } from '../bundles/planBundles';
import { reportMissingCatalogRows } from '../bundles/reportMissingCatalogRows';
import { reportCodeConflicts } from '../bundles/reportCodeConflicts';
import { savePieces } from '../bundles/savePieces';
import { validateBundleChanges } from '../bundles/validateBundleChanges';
import type { FactoryContext } from '../factories/loadFactoryContext';
import type { ImportContext } from '../imports/ImportContext';
import { isChanged, reportRevisions } from '../imports/saveCatalogRows';
import { upsertRows } from '../imports/upsertRows';
import { EXPORT_BATCH_ROW_COUNT, type FileRow } from './fileRows';
import type { TableDefinition } from './TableDefinition';

function toFileRow(bundle: StoredBundle, { styles, lines }: FactoryContext): FileRow {
  return {
    bundle: bundle.code,
    style: styles.getName(bundle.styleId),
    color: bundle.color,
    size: bundle.size,
    group: bundle.groupCode,
    line: lines.getName(bundle.lineId),
    quantity: bundle.quantity,
    operation: bundle.operation,
    archived: bundle.isArchived,
  };
}

/** Archived bundles are written first, which releases their codes for the others. */
async function saveBundles(
  context: ImportContext,
  revisions: readonly BundleRevision[],
): Promise<void> {
  const bundles = revisions
    .map(({ imported }) => ({ ...imported, scopeLineIds: [imported.lineId] }))
    .sort((first, second) => Number(second.isArchived) - Number(first.isArchived));
  await upsertRows(context, 'bundles', bundles, { insertOnlyColumns: ['scopeLineIds'] });
}

async function importBundles(context: ImportContext): Promise<void> {
  const operations = new OperationList(context);
  const revisions = await planBundles(context, operations);
  const changes = revisions.filter(isChanged);
  const updatedIds = changes.flatMap(({ stored }) => stored?.id ?? []);

  await lockBundles(context, updatedIds);
  await validateBundleChanges(context, changes);
  const piecesByBundleId = groupBy(
    await loadPieces(context, updatedIds),
    (piece) => piece.bundleId,
  );
  const pieceChanges = changes.flatMap((revision) =>
    planBundlePieces(revision, piecesByBundleId.get(revision.imported.id) ?? []),
  );
  await reportCodeConflicts(context, [...changes, ...pieceChanges], 'bundle');
  context.report.assertNoProblems();

  await saveBundles(context, changes);
  await savePieces(context, pieceChanges);
  await markBundlesChanged(context.database, updatedIds);
  await operations.saveNewOperations();
  reportRevisions(context, revisions, ['bundle'], toFileRow);
  const changedBundles = changes.map(({ imported }) => imported);
  await reportMissingCatalogRows(context, changedBundles);
}

async function* exportBundles(context: FactoryContext): AsyncIterable<FileRow> {
  const bundles = context.database
    .selectFrom('bundles')
    .select(BUNDLE_COLUMNS)
    .where('factoryId', '=', context.factory.id)
    .where('isArchived', '=', false)
    .orderBy('codeKey')
    .stream(EXPORT_BATCH_ROW_COUNT);
  for await (const bundle of bundles) yield toFileRow(bundle, context);
}

export const bundlesTable: TableDefinition = {
  required: ['bundle', 'style', 'color', 'size', 'group', 'line', 'quantity', 'operation'],
  optional: ['archived'],
  spellings: { bundle: ['barcode', 'code'] },
  importRows: importBundles,
  exportRows: exportBundles,
};
