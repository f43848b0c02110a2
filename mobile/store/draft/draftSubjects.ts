import type { Bundle, BundleState, PieceState, PieceWithState } from '@topstitch/domain';
import type { OpenRepair } from '@/services/sync/loadOpenRepairs';
import type { LookupResult } from '@/services/sync/lookUpCode';
import { listRemainingPieces, type InspectionStage } from '@/utils/pieceProgress';
import type { Draft, DraftSubject } from './draft';

export function buildPieceSubject(
  bundle: Bundle,
  piece: PieceWithState,
  isBundleScan = false,
): DraftSubject {
  return {
    pieceCode: piece.code,
    piece,
    bundle,
    pieceState: piece,
    isBundleScan,
    isPiecePickerOpen: false,
  };
}

export function buildRepairSubject({ pieceCode, piece, bundle, ticket }: OpenRepair): DraftSubject {
  const pieceState = {
    latestInspections: piece?.latestInspections ?? [],
    openRepairTicket: ticket,
  };
  return { ...buildUnknownSubject(pieceCode, pieceState), piece, bundle };
}

export function buildUnknownSubject(pieceCode: string, pieceState: PieceState): DraftSubject {
  return {
    pieceCode,
    piece: null,
    bundle: null,
    pieceState,
    isBundleScan: false,
    isPiecePickerOpen: false,
  };
}

/** Opens the next uninspected piece, or first the picker when there are repairs or none is left. */
function buildBundleSubject(
  { bundle, pieces }: BundleState,
  stage: InspectionStage,
): DraftSubject | null {
  const [nextPiece] = listRemainingPieces(pieces, stage);
  const piece = nextPiece ?? pieces[0];
  if (!piece) return null;
  const isPiecePickerOpen = !nextPiece || pieces.some(({ openRepairTicket }) => openRepairTicket);
  return { ...buildPieceSubject(bundle, piece, true), isPiecePickerOpen };
}

/** Returns null when the code leads to no piece. */
export function buildLookupSubject(
  lookup: LookupResult,
  stage: InspectionStage,
): DraftSubject | null {
  switch (lookup.kind) {
    case 'piece': {
      const piece = lookup.bundleState.pieces.find(({ id }) => id === lookup.pieceId);
      return piece ? buildPieceSubject(lookup.bundleState.bundle, piece) : null;
    }
    case 'bundle':
      return buildBundleSubject(lookup.bundleState, stage);
    case 'unknownOffline':
      return buildUnknownSubject(lookup.code, lookup.pieceState);
    case 'notRegistered':
      return null;
  }
}

/** Returns what follows the saved `draft` of a bundle scan, or null when nothing is left to do. */
export function buildNextSubject(
  draft: Draft,
  bundleState: BundleState,
  stage: InspectionStage,
): DraftSubject | null {
  const { bundle, pieces } = bundleState;
  if (draft.pieceState.openRepairTicket) {
    const hasOtherRepairs = pieces.some(
      ({ id, openRepairTicket }) => openRepairTicket && id !== draft.piece?.id,
    );
    if (hasOtherRepairs) return buildBundleSubject(bundleState, stage);
  }
  const [nextPiece] = listRemainingPieces(pieces, stage, draft.piece?.pieceNumber);
  return nextPiece ? buildPieceSubject(bundle, nextPiece, true) : null;
}
