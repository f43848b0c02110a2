import type {
  InspectionType,
  LatestInspection,
  PieceState,
  PieceWithState,
} from '@topstitch/domain';
import { getInspectionOutcome, type Outcome } from './outcomes';

/** A piece is inspected once per type and operation. A null operation means the piece's own. */
export interface InspectionStage {
  type: InspectionType;
  operation: string | null;
}

/** `pieceOperation` is undefined for a code that the device does not know. */
export function findStageInspection(
  pieceState: PieceState,
  pieceOperation: string | undefined,
  stage: InspectionStage,
): LatestInspection | undefined {
  const operation = stage.operation ?? pieceOperation ?? '';
  return pieceState.latestInspections.find(
    (inspection) => inspection.type === stage.type && inspection.operation === operation,
  );
}

export function findRejection(pieceState: PieceState): LatestInspection | undefined {
  return pieceState.latestInspections.find(
    (inspection) => getInspectionOutcome(inspection) === 'rejected',
  );
}

/**
 * Returns null while the piece awaits inspection at `stage`. A piece that another stage rejected or
 * sent to repair has left its bundle, so it does not await one.
 */
export function getPieceOutcome(piece: PieceWithState, stage: InspectionStage): Outcome | null {
  if (piece.openRepairTicket) return 'altered';
  const inspection = findStageInspection(piece, piece.operation, stage) ?? findRejection(piece);
  return inspection ? getInspectionOutcome(inspection) : null;
}

/** Returns the uninspected pieces from `firstPieceNumber` upward, then those before it. */
export function listRemainingPieces(
  pieces: readonly PieceWithState[],
  stage: InspectionStage,
  firstPieceNumber = 1,
): PieceWithState[] {
  const remainingPieces = pieces.filter((piece) => getPieceOutcome(piece, stage) === null);
  return [
    ...remainingPieces.filter((piece) => piece.pieceNumber >= firstPieceNumber),
    ...remainingPieces.filter((piece) => piece.pieceNumber < firstPieceNumber),
  ];
}
