import { getCodeKey, getLookupKeys, type QualityRecord } from '@topstitch/domain';

export type PieceReference = Pick<QualityRecord, 'pieceId' | 'pieceCode'>;

/** Returns the `piece_key` of a record: its piece's id, or its code when the piece was unknown. */
export function getPieceKey({ pieceId, pieceCode }: PieceReference): string {
  return pieceId ?? `code:${getCodeKey(pieceCode)}`;
}

/** Returns every `piece_key` that a record of the piece can have, including from before its download. */
export function getPossiblePieceKeys({ pieceId, pieceCode }: PieceReference): string[] {
  const codeKeys = getLookupKeys(pieceCode).map((code) => getPieceKey({ pieceCode: code }));
  return pieceId ? [pieceId, ...codeKeys] : codeKeys;
}
