import { anyOf } from '../../database/sqlHelpers';
import type { Row } from '../../database/tables';
import type { ImportContext } from '../imports/ImportContext';
import type { RowRevision } from '../imports/saveCatalogRows';
import { upsertRows } from '../imports/upsertRows';
import type { SheetRow } from '../spreadsheet/sheet';

export interface PieceRevision extends RowRevision<Row<'pieces'>> {
  row: SheetRow;
}

export async function savePieces(
  context: ImportContext,
  revisions: readonly PieceRevision[],
): Promise<void> {
  const pieces = revisions.map(({ imported }) => imported);
  const newOwnerIds = new Map(
    pieces.filter((piece) => !piece.isArchived).map(({ codeKey, id }) => [codeKey, id]),
  );
  const previousOwnerIds = revisions.flatMap(({ stored }) =>
    stored && (newOwnerIds.get(stored.codeKey) ?? stored.id) !== stored.id ? stored.id : [],
  );

  // The unique index is checked row by row, so a code that changes owner is released first.
  await context.database
    .updateTable('pieces')
    .set({ isArchived: true })
    .where('id', '=', anyOf(previousOwnerIds))
    .execute();
  await upsertRows(context, 'pieces', pieces, { insertOnlyColumns: ['bundleId', 'pieceNumber'] });
}
