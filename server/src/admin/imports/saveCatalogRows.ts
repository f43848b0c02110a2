import { isDeepStrictEqual } from 'node:util';
import type { Row } from '../../database/tables';
import { incrementCatalogVersion } from '../../reference-data/changeTracking';
import type { CatalogTable, FactoryContext } from '../factories/loadFactoryContext';
import { describeChanges, type FileRow } from '../tables/fileRows';
import type { ImportContext } from './ImportContext';
import { upsertRows } from './upsertRows';

/** A row before and after the import. */
export interface RowRevision<StoredRow> {
  stored: StoredRow | undefined;
  imported: StoredRow;
  /** Descriptions of changes that no exported column shows, such as a new password. */
  otherChanges?: string[];
}

/** Counts each revision as created, updated or unchanged, and describes it in the file's terms. */
export function reportRevisions<StoredRow>(
  context: ImportContext,
  revisions: readonly RowRevision<StoredRow>[],
  keyColumnNames: readonly string[],
  toFileRow: (row: StoredRow, context: FactoryContext) => FileRow,
): void {
  const { report, sheet } = context;
  for (const { stored, imported, otherChanges = [] } of revisions) {
    const fileRow = toFileRow(imported, context);
    const rowName = keyColumnNames.map((name) => fileRow[name]).join(' / ');
    if (!stored) {
      report.addCreatedRow(rowName);
      continue;
    }
    report.addStoredRow(rowName, [
      ...describeChanges(toFileRow(stored, context), fileRow),
      ...otherChanges,
    ]);
    if (fileRow.archived && !sheet.columnIndexByName.has('archived')) {
      report.addNote(`${rowName} stays archived. To restore it, add an archived column with "no".`);
    }
  }
}

export function isChanged(revision: RowRevision<unknown>): boolean {
  return !isDeepStrictEqual(revision.stored, revision.imported);
}

/** Writes the revisions that change something and, if there is one, raises the catalog version. */
export async function saveCatalogRows<Table extends CatalogTable>(
  context: ImportContext,
  table: Table,
  revisions: readonly RowRevision<Row<Table>>[],
  keyColumns?: string[],
): Promise<void> {
  context.report.assertNoProblems();
  const rows = revisions.filter(isChanged).map(({ imported }) => imported);
  if (rows.length === 0) return;
  await upsertRows(context, table, rows, { keyColumns });
  await incrementCatalogVersion(context.database, context.factory.id);
}
