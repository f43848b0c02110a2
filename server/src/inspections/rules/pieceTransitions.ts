import type { InspectionEntry, PieceHistory, ReinspectionEntry } from '../../bundles/bundleHistory';
import { getOpenTicketIds } from '../../bundles/deriveTickets';

/** An altered inspection shares the piece's open ticket, or opens one with a new id. */
export function addInspection(
  piece: PieceHistory,
  inspection: InspectionEntry,
  allocateTicketId: () => string,
): PieceHistory {
  const repairTicketId =
    inspection.result === 'altered' ? (getOpenTicketIds(piece)[0] ?? allocateTicketId()) : null;
  return { ...piece, inspections: [...piece.inspections, { ...inspection, repairTicketId }] };
}

/** Only a reinspection that finds its ticket open ends it. */
export function addReinspection(
  piece: PieceHistory,
  reinspection: Omit<ReinspectionEntry, 'isRedundant'>,
  ticketId: string,
): PieceHistory {
  const isRedundant = !getOpenTicketIds(piece).includes(ticketId);
  return { ...piece, reinspections: [...piece.reinspections, { ...reinspection, isRedundant }] };
}

/** A void can reopen a ticket of a piece that has another open one. Merges the newer into the older. */
function mergeOpenTickets(piece: PieceHistory): PieceHistory {
  const [olderId, newerId] = getOpenTicketIds(piece);
  if (!olderId || !newerId) return piece;
  const inspections = piece.inspections.map((inspection) =>
    inspection.repairTicketId === newerId ? { ...inspection, repairTicketId: olderId } : inspection,
  );
  return { ...piece, inspections };
}

/** Voids an inspection or a reinspection. */
export function voidRecord(piece: PieceHistory, recordId: string): PieceHistory {
  function markVoided<Entry extends { id: string }>(entry: Entry): Entry {
    return entry.id === recordId ? { ...entry, isVoided: true } : entry;
  }

  return mergeOpenTickets({
    ...piece,
    inspections: piece.inspections.map(markVoided),
    reinspections: piece.reinspections.map(markVoided),
  });
}
