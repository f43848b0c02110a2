import { sql } from 'kysely';
import { anyOf, insertRows, toRecordset } from '../../database/sqlHelpers';
import type { Row } from '../../database/tables';
import type { ImportContext } from '../imports/ImportContext';
import type { RowRevision } from '../imports/saveCatalogRows';
import { saveInBatches } from '../imports/upsertRows';
import type { SheetRow } from '../spreadsheet/sheet';

export interface PieceRevision extends RowRevision<Row<'pieces'>> {
  row: SheetRow;
}

/** The unique index is checked row by row, so a code that changes owner is released first. */
async function releaseMovedCodes(
  { database }: ImportContext,
  revisions: readonly PieceRevision[],
): Promise<void> {
  const ownerIdsByCodeKey = new Map<string, string>();
  for (const { stored } of revisions) {
    if (stored && !stored.isArchived) ownerIdsByCodeKey.set(stored.codeKey, stored.id);
  }
  const previousOwnerIds: string[] = [];
  for (const { imported } of revisions) {
    const ownerId = ownerIdsByCodeKey.get(imported.codeKey);
    if (ownerId && ownerId !== imported.id) previousOwnerIds.push(ownerId);
  }
  await database
    .updateTable('pieces')
    .set({ isArchived: true })
    .where('id', '=', anyOf(previousOwnerIds))
    .execute();
}

async function updatePieces(
  { database }: ImportContext,
  pieces: readonly Row<'pieces'>[],
): Promise<void> {
  const changes = pieces.map(({ id, code, codeKey, operation, isArchived }) => ({
    id,
    code,
    codeKey,
    operation,
    isArchived,
  }));
  await sql`
    update pieces
    set code = changes.code, code_key = changes.code_key, operation = changes.operation,
      is_archived = changes.is_archived
    from ${toRecordset('pieces', changes)} as changes
    where pieces.id = changes.id
  `.execute(database);
}

/** Writes changed pieces, then new ones. Separate statements are faster than an upsert. */
export async function savePieces(
  context: ImportContext,
  revisions: readonly PieceRevision[],
): Promise<void> {
  await releaseMovedCodes(context, revisions);
  const changedPieces = revisions.filter(({ stored }) => stored).map(({ imported }) => imported);
  const newPieces = revisions.filter(({ stored }) => !stored).map(({ imported }) => imported);
  await saveInBatches(context, changedPieces, (batch) => updatePieces(context, batch));
  await saveInBatches(context, newPieces, (batch) => insertRows(context.database, 'pieces', batch));
}
