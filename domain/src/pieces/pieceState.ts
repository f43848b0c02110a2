import type { Bundle, BundleData, LatestInspection, Piece, RepairTicket } from '../schemas/bundles';

export interface PieceState {
  /** The latest non-voided inspection for each inspection type and operation. */
  latestInspections: LatestInspection[];
  openRepairTicket: RepairTicket | null;
}

export type PieceWithState = Piece & PieceState;

export interface BundleState {
  bundle: Bundle;
  /** In `pieceNumber` order. */
  pieces: PieceWithState[];
}

export const EMPTY_PIECE_STATE: PieceState = { latestInspections: [], openRepairTicket: null };

/** Groups the flat lists of an API response by bundle. */
export function buildBundleStates({ bundles, pieces, repairTickets }: BundleData): BundleState[] {
  const openTickets = repairTickets.filter((ticket) => ticket.state === 'open');
  const ticketsByPieceId = new Map(openTickets.map((ticket) => [ticket.pieceId, ticket]));
  const statesById = new Map<string, BundleState>(
    bundles.map((bundle) => [bundle.id, { bundle, pieces: [] }]),
  );

  for (const piece of [...pieces].sort((first, second) => first.pieceNumber - second.pieceNumber)) {
    const openRepairTicket = ticketsByPieceId.get(piece.id) ?? null;
    statesById.get(piece.bundleId)?.pieces.push({ ...piece, openRepairTicket });
  }
  return [...statesById.values()];
}

/** Returns the id of the piece's newest inspection or reinspection, which a void may cancel. */
export function findLatestRecordId({ latestInspections }: PieceState): string | null {
  const records = latestInspections.flatMap(({ id, createdAt, endedRepairTicket: ticket }) => {
    const inspection = { id, timeMs: Date.parse(createdAt) };
    if (!ticket?.reinspectionId || !ticket.closedAt) return [inspection];
    const timeMs = Math.max(Date.parse(ticket.closedAt), inspection.timeMs);
    return [{ id: ticket.reinspectionId, timeMs }];
  });
  const latestTimeMs = Math.max(...records.map(({ timeMs }) => timeMs));
  return records.findLast(({ timeMs }) => timeMs === latestTimeMs)?.id ?? null;
}
