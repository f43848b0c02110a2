import {
  cleanScannedCode,
  EMPTY_PIECE_STATE,
  getCodeKey,
  getLookupKeys,
  shortTextSchema,
  type BundleState,
  type PieceState,
} from '@topstitch/domain';
import { findBundleByCode } from '../database/bundleQueries';
import { findBundleState, resolvePieces } from './loadPieceStates';
import { refreshBundleByCode } from './refreshBundleByCode';
import type { SyncContext } from './syncContext';

export type LookupResult =
  | { kind: 'piece'; bundleState: BundleState; pieceId: string }
  | { kind: 'bundle'; bundleState: BundleState }
  | { kind: 'notRegistered'; code: string }
  | { kind: 'unknownOffline'; code: string; pieceState: PieceState };

interface LookupOptions {
  isOnline: boolean;
  onUnreachable: () => void;
  onBundleStored: () => void;
}

/** Resolves `scannedText` from the cache. Online, a miss or an out-of-scope hit asks the server. */
export async function resolveScannedText(
  context: SyncContext,
  scannedText: string,
  { isOnline, onUnreachable, onBundleStored }: LookupOptions,
): Promise<LookupResult> {
  const { database, factoryId } = context;
  const code = cleanScannedCode(scannedText);
  if (!shortTextSchema.safeParse(code).success) return { kind: 'notRegistered', code };

  const codeKeys = getLookupKeys(scannedText);
  const cachedMatch = await database.runRead((sql) => findBundleByCode(sql, factoryId, codeKeys));
  const serverMatch =
    isOnline && !cachedMatch?.isInScope
      ? await refreshBundleByCode(context, scannedText, onUnreachable)
      : null;
  if (serverMatch?.bundleId) onBundleStored();
  const bundleId = (serverMatch ?? cachedMatch)?.bundleId;

  return database.runRead(async (sql) => {
    const bundleState = bundleId ? await findBundleState(sql, factoryId, bundleId) : null;
    if (bundleState) return matchCode(bundleState, codeKeys);

    const [unknownPiece] = await resolvePieces(sql, factoryId, [{ pieceCode: code }]);
    const pieceState = unknownPiece?.piece === null ? unknownPiece.state : EMPTY_PIECE_STATE;
    // A ticket that was opened by code has to stay closable after the connection returns.
    if (serverMatch && !pieceState.openRepairTicket) return { kind: 'notRegistered', code };
    return { kind: 'unknownOffline', code, pieceState };
  });
}

function matchCode(bundleState: BundleState, codeKeys: string[]): LookupResult {
  for (const codeKey of codeKeys) {
    const piece = bundleState.pieces.find(({ code }) => getCodeKey(code) === codeKey);
    if (piece) return { kind: 'piece', bundleState, pieceId: piece.id };
    if (getCodeKey(bundleState.bundle.code) === codeKey) break;
  }
  return { kind: 'bundle', bundleState };
}
