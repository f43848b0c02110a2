import { indexById } from '@topstitch/domain';
import type { Row } from '../../database/tables';
import { markBundlesChanged } from '../../reference-data/changeTracking';
import { lockBundles } from '../bundles/bundleQueries';
import { OperationList } from '../bundles/OperationList';
import { loadNamedBundles, planPieces } from '../bundles/planPieces';
import { reportCodeConflicts } from '../bundles/reportCodeConflicts';
import { savePieces } from '../bundles/savePieces';
import type { FactoryContext } from '../factories/loadFactoryContext';
import type { ImportContext } from '../imports/ImportContext';
import { isChanged, reportRevisions } from '../imports/saveCatalogRows';
import { EXPORT_BATCH_ROW_COUNT, type FileRow } from './fileRows';
import type { TableDefinition } from './TableDefinition';

function toFileRow(
  piece: Pick<Row<'pieces'>, 'code' | 'pieceNumber' | 'operation' | 'isArchived'>,
  bundleCode: string | undefined,
): FileRow {
  return {
    piece: piece.code,
    bundle: bundleCode,
    piece_number: piece.pieceNumber,
    operation: piece.operation,
    archived: piece.isArchived,
  };
}

async function importPieces(context: ImportContext): Promise<void> {
  const operations = new OperationList(context);
  const bundles = await loadNamedBundles(context);
  const revisions = await planPieces(context, bundles, operations);
  const changes = revisions.filter(isChanged);
  await reportCodeConflicts(context, changes, 'piece');
  context.report.assertNoProblems();

  const changedBundleIds = [...new Set(changes.map(({ imported }) => imported.bundleId))];
  await lockBundles(context, changedBundleIds);
  await savePieces(context, changes);
  await markBundlesChanged(context.database, changedBundleIds);
  await operations.saveNewOperations();

  const bundlesById = indexById(bundles);
  reportRevisions(context, revisions, ['bundle', 'piece_number'], (piece) =>
    toFileRow(piece, bundlesById.get(piece.bundleId)?.code),
  );
}

async function* exportPieces({ database, factory }: FactoryContext): AsyncIterable<FileRow> {
  const pieces = database
    .selectFrom('bundles')
    .innerJoin('pieces', 'pieces.bundleId', 'bundles.id')
    .select(['pieces.code', 'pieces.pieceNumber', 'pieces.operation', 'pieces.isArchived'])
    .select('bundles.code as bundleCode')
    .where('bundles.factoryId', '=', factory.id)
    .where('bundles.isArchived', '=', false)
    .whereRef('pieces.pieceNumber', '<=', 'bundles.quantity')
    .orderBy('bundles.codeKey')
    .orderBy('pieces.pieceNumber')
    .stream(EXPORT_BATCH_ROW_COUNT);
  for await (const piece of pieces) yield toFileRow(piece, piece.bundleCode);
}

export const piecesTable: TableDefinition = {
  required: ['piece', 'bundle', 'piece_number'],
  optional: ['operation', 'archived'],
  importRows: importPieces,
  exportRows: exportPieces,
};
