import type { RepairTicket } from '@topstitch/domain';
import type { InspectionEntry, PieceHistory } from './bundleHistory';

interface DerivedTicket {
  fields: Omit<RepairTicket, 'defects'>;
  firstInspection: InspectionEntry;
  /** The altered inspections that share the ticket and are not voided. */
  inspections: InspectionEntry[];
}

function deriveTicket(piece: PieceHistory, ticketId: string): DerivedTicket | undefined {
  const allInspections = piece.inspections.filter((entry) => entry.repairTicketId === ticketId);
  const inspections = allInspections.filter((entry) => !entry.isVoided);
  const [firstInspection] = inspections;
  if (!firstInspection) return undefined;

  const reinspection = piece.reinspections.find(
    ({ isVoided, isRedundant, inspectionId }) =>
      !isVoided && !isRedundant && allInspections.some(({ id }) => id === inspectionId),
  );
  return {
    firstInspection,
    inspections,
    fields: {
      id: ticketId,
      pieceId: piece.id,
      inspectionId: firstInspection.id,
      lineId: firstInspection.dimensions.lineId,
      inspectorId: firstInspection.inspectorId,
      createdAt: firstInspection.createdAt,
      state: reinspection?.outcome ?? 'open',
      reinspectionId: reinspection?.id ?? null,
      closedBy: reinspection?.inspectorId ?? null,
      closedAt: reinspection?.createdAt ?? null,
    },
  };
}

/**
 * Returns the piece's repair tickets, oldest first. Voided records do not count: a ticket exists
 * while it has an altered inspection, and the reinspection that ended it decides its state.
 */
export function deriveTickets(piece: PieceHistory): DerivedTicket[] {
  const tickets: DerivedTicket[] = [];
  for (const { repairTicketId } of piece.inspections) {
    if (!repairTicketId || tickets.some(({ fields }) => fields.id === repairTicketId)) continue;
    const ticket = deriveTicket(piece, repairTicketId);
    if (ticket) tickets.push(ticket);
  }
  return tickets;
}

export function getOpenTicketIds(piece: PieceHistory): string[] {
  return deriveTickets(piece)
    .filter(({ fields }) => fields.state === 'open')
    .map(({ fields }) => fields.id);
}
