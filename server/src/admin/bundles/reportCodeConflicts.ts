import { anyOf } from '../../database/sqlHelpers';
import type { ImportContext } from '../imports/ImportContext';
import { reportCellProblem } from '../imports/parseRows';
import type { SheetRow } from '../spreadsheet/sheet';

/** A bundle or piece that the import writes, with the row of the file that causes it. */
interface CodeRevision {
  row: SheetRow;
  imported: { id: string; code: string; codeKey: string; isArchived: boolean };
}

interface CodeOwner {
  id: string;
  codeKey: string;
  bundleCode: string;
  pieceNumber?: number;
}

async function loadCodeOwners(
  { database, factory }: ImportContext,
  codeKeys: string[],
): Promise<CodeOwner[]> {
  const bundles = await database
    .selectFrom('bundles')
    .select(['id', 'codeKey', 'code as bundleCode'])
    .where('factoryId', '=', factory.id)
    .where('isArchived', '=', false)
    .where('codeKey', '=', anyOf(codeKeys))
    .execute();
  const pieces = await database
    .selectFrom('pieces')
    .innerJoin('bundles', 'bundles.id', 'pieces.bundleId')
    .select(['pieces.id', 'pieces.codeKey', 'pieces.pieceNumber', 'bundles.code as bundleCode'])
    .where('pieces.factoryId', '=', factory.id)
    .where('pieces.isArchived', '=', false)
    .where('pieces.codeKey', '=', anyOf(codeKeys))
    .execute();
  return [...bundles, ...pieces];
}

/** Reports each code that a scan could match to two bundles or pieces after `revisions` apply. */
export async function reportCodeConflicts(
  context: ImportContext,
  revisions: readonly CodeRevision[],
  columnName: string,
): Promise<void> {
  function reportConflict({ row, imported }: CodeRevision, ownerName: string): void {
    reportCellProblem(
      context,
      row,
      columnName,
      `needs the code ${imported.code}, which ${ownerName} already has`,
    );
  }

  const revisionsByCodeKey = new Map<string, CodeRevision>();
  for (const revision of revisions) {
    if (revision.imported.isArchived) continue;
    const earlierRevision = revisionsByCodeKey.get(revision.imported.codeKey);
    if (earlierRevision) reportConflict(revision, `row ${earlierRevision.row.rowNumber}`);
    else revisionsByCodeKey.set(revision.imported.codeKey, revision);
  }

  const revisedIds = new Set(revisions.map(({ imported }) => imported.id));
  for (const owner of await loadCodeOwners(context, [...revisionsByCodeKey.keys()])) {
    const revision = revisionsByCodeKey.get(owner.codeKey);
    if (!revision || revisedIds.has(owner.id)) continue;
    const piecePrefix = owner.pieceNumber === undefined ? '' : `piece ${owner.pieceNumber} of `;
    reportConflict(revision, `${piecePrefix}bundle ${owner.bundleCode}`);
  }
}
