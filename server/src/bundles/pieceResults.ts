import type { InspectionEntry, PieceHistory, ReinspectionEntry } from './bundleHistory';
import { deriveTickets, getOpenTicketIds } from './deriveTickets';

/** A piece is inspected once for each type and operation. */
type InspectionStage = Pick<InspectionEntry['dimensions'], 'type' | 'operation'>;

type HistoryEntry = InspectionEntry | ReinspectionEntry;

export function findEntry(piece: PieceHistory, recordId: string): HistoryEntry | undefined {
  return [...piece.inspections, ...piece.reinspections].find(({ id }) => id === recordId);
}

/** Returns the inspections at `stage` that are not voided. */
export function getStageInspections(
  piece: PieceHistory,
  stage: InspectionStage,
): InspectionEntry[] {
  return piece.inspections.filter(
    ({ isVoided, dimensions }) =>
      !isVoided && dimensions.type === stage.type && dimensions.operation === stage.operation,
  );
}

/** Returns the rejects that count: at an inspection, or as the outcome of a ticket. */
export function getCountedRejects(piece: PieceHistory): HistoryEntry[] {
  const outcomeIds = deriveTickets(piece).map(({ fields }) => fields.reinspectionId);
  return [
    ...piece.inspections.filter(({ result, isVoided }) => result === 'rejected' && !isVoided),
    ...piece.reinspections.filter(
      ({ id, outcome }) => outcome === 'rejected' && outcomeIds.includes(id),
    ),
  ];
}

/** A piece that any stage rejected or sent to repair has left its bundle and awaits no inspection. */
export function isAwaitingInspection(piece: PieceHistory, stage: InspectionStage): boolean {
  return (
    !piece.isArchived &&
    getStageInspections(piece, stage).length === 0 &&
    getOpenTicketIds(piece).length === 0 &&
    getCountedRejects(piece).length === 0
  );
}
