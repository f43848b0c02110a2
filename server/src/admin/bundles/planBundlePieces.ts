import { v7 as createTimeOrderedUuid } from 'uuid';
import type { Row } from '../../database/tables';
import { isChanged } from '../imports/saveCatalogRows';
import type { StoredBundle } from './bundleQueries';
import type { BundleRevision } from './planBundles';
import type { PieceRevision } from './savePieces';

function createPiece(bundle: StoredBundle, pieceNumber: number): Row<'pieces'> {
  const suffix = `-${String(pieceNumber).padStart(3, '0')}`;
  return {
    id: createTimeOrderedUuid(),
    factoryId: bundle.factoryId,
    bundleId: bundle.id,
    code: bundle.code + suffix,
    codeKey: bundle.codeKey + suffix,
    pieceNumber,
    operation: bundle.operation,
    isArchived: bundle.isArchived,
  };
}

/** Applies a bundle's change to a piece, which keeps what a pieces file set for it alone. */
function revisePiece(
  piece: Row<'pieces'>,
  stored: StoredBundle,
  imported: StoredBundle,
): Row<'pieces'> {
  const isExcludedFrom = (bundle: StoredBundle): boolean =>
    bundle.isArchived || piece.pieceNumber > bundle.quantity;
  return {
    ...piece,
    operation: piece.operation === stored.operation ? imported.operation : piece.operation,
    isArchived: isExcludedFrom(imported) || (piece.isArchived && !isExcludedFrom(stored)),
  };
}

/** Returns the pieces that a bundle's revision creates or changes. They are numbered without gaps. */
export function planBundlePieces(
  { row, stored, imported }: BundleRevision,
  storedPieces: readonly Row<'pieces'>[],
): PieceRevision[] {
  const revisions: PieceRevision[] = storedPieces
    .map((piece) => ({
      row,
      stored: piece,
      imported: revisePiece(piece, stored ?? imported, imported),
    }))
    .filter(isChanged);
  for (let number = storedPieces.length + 1; number <= imported.quantity; number += 1) {
    revisions.push({ row, stored: undefined, imported: createPiece(imported, number) });
  }
  return revisions;
}
