import {
  applyRecords,
  EMPTY_PIECE_STATE,
  getCodeKey,
  getLookupKeys,
  type Bundle,
  type BundleState,
  type Piece,
  type PieceState,
  type PieceWithState,
  type QualityRecord,
} from '@topstitch/domain';
import { findCachedBundle, listCachedPieces, type CachedPiece } from '../database/bundleQueries';
import { getPieceKey, getPossiblePieceKeys, type PieceReference } from '../database/pieceKeys';
import { listUnacknowledgedRecords } from '../database/recordQueries';
import type { SqlConnection } from '../device/types';

/** `piece` and `bundle` are null when the piece is not cached. */
export interface ResolvedPiece {
  pieceCode: string;
  piece: PieceWithState | null;
  bundle: Bundle | null;
  state: PieceState;
}

/** Returns the cached bundle with the unacknowledged records applied. */
export async function findBundleState(
  sql: SqlConnection,
  factoryId: string,
  bundleId: string,
): Promise<BundleState | null> {
  const cachedState = await findCachedBundle(sql, factoryId, bundleId);
  if (!cachedState) return null;

  const { bundle, pieces } = cachedState;
  const getRecords = await loadRecordIndex(sql, factoryId, pieces.map(getPieceReference));
  return {
    bundle,
    pieces: pieces.map((piece) => applyRecords(piece, getRecords(getPieceReference(piece)))),
  };
}

/** Returns the piece of each of `references`, with the unacknowledged records applied. */
export async function resolvePieces(
  sql: SqlConnection,
  factoryId: string,
  references: PieceReference[],
): Promise<ResolvedPiece[]> {
  const findCachedPiece = await loadPieceIndex(sql, factoryId, references);
  const matches = references.map((reference) => {
    const cached = findCachedPiece(reference);
    return { cached, reference: cached ? getPieceReference(cached.piece) : reference };
  });
  const getRecords = await loadRecordIndex(
    sql,
    factoryId,
    matches.map(({ reference }) => reference),
  );

  return matches.map(({ cached, reference }) => {
    const records = getRecords(reference);
    const piece = cached ? applyRecords(cached.piece, records) : null;
    const state = piece ?? applyRecords(EMPTY_PIECE_STATE, records);
    return { pieceCode: reference.pieceCode, piece, bundle: cached?.bundle ?? null, state };
  });
}

function getPieceReference(piece: Piece): PieceReference {
  return { pieceId: piece.id, pieceCode: piece.code };
}

async function loadPieceIndex(
  sql: SqlConnection,
  factoryId: string,
  references: PieceReference[],
): Promise<(reference: PieceReference) => CachedPiece | undefined> {
  const cachedPieces = await listCachedPieces(sql, factoryId, {
    pieceIds: references.flatMap(({ pieceId }) => pieceId ?? []),
    codeKeys: references.flatMap(({ pieceId, pieceCode }) =>
      pieceId ? [] : getLookupKeys(pieceCode),
    ),
  });
  const piecesById = new Map(cachedPieces.map((cached) => [cached.piece.id, cached]));
  const piecesByCode = new Map(
    cachedPieces.map((cached) => [getCodeKey(cached.piece.code), cached]),
  );

  return ({ pieceId, pieceCode }) =>
    pieceId
      ? piecesById.get(pieceId)
      : getLookupKeys(pieceCode).flatMap((key) => piecesByCode.get(key) ?? [])[0];
}

/** Returns a function from a piece to its unacknowledged records, in the order they were saved. */
async function loadRecordIndex(
  sql: SqlConnection,
  factoryId: string,
  references: PieceReference[],
): Promise<(reference: PieceReference) => QualityRecord[]> {
  const pieceKeys = references.flatMap(getPossiblePieceKeys);
  const records = await listUnacknowledgedRecords(sql, factoryId, pieceKeys);
  const entriesByPieceKey = new Map<string, { index: number; record: QualityRecord }[]>();
  for (const [index, record] of records.entries()) {
    const pieceKey = getPieceKey(record);
    entriesByPieceKey.set(pieceKey, [
      ...(entriesByPieceKey.get(pieceKey) ?? []),
      { index, record },
    ]);
  }

  return (reference) =>
    getPossiblePieceKeys(reference)
      .flatMap((pieceKey) => entriesByPieceKey.get(pieceKey) ?? [])
      .sort((first, second) => first.index - second.index)
      .map(({ record }) => record);
}
