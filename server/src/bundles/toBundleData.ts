import type { BundleData, LatestInspection, RepairTicket } from '@topstitch/domain';
import type { BundleHistory, InspectionEntry, PieceHistory } from './bundleHistory';
import { deriveTickets } from './deriveTickets';
import { distributeBundlePasses } from './distributeBundlePasses';

function getRepairTickets(piece: PieceHistory): RepairTicket[] {
  return deriveTickets(piece).map(({ fields, inspections }) => ({
    defects: inspections.flatMap((inspection) => inspection.defects),
    ...fields,
  }));
}

/** Compares inspection times, so a record that syncs late does not hide a newer one. */
function getLatestInspections(piece: PieceHistory, tickets: RepairTicket[]): LatestInspection[] {
  const latestByStage = new Map<string, InspectionEntry>();
  for (const inspection of piece.inspections) {
    if (inspection.isVoided) continue;
    const key = `${inspection.dimensions.type}:${inspection.dimensions.operation}`;
    const latest = latestByStage.get(key);
    if (!latest || latest.createdAt <= inspection.createdAt) latestByStage.set(key, inspection);
  }

  return [...latestByStage.values()].map((inspection) => ({
    id: inspection.id,
    type: inspection.dimensions.type,
    operation: inspection.dimensions.operation,
    result: inspection.result,
    inspectorId: inspection.inspectorId,
    createdAt: inspection.createdAt,
    endedRepairTicket: tickets.find(
      ({ id, state }) => id === inspection.repairTicketId && state !== 'open',
    ),
    rejection:
      inspection.result === 'rejected'
        ? { lineId: inspection.dimensions.lineId, defects: inspection.defects }
        : undefined,
  }));
}

/** Reduces histories to the current state that devices cache. */
export function toBundleData(histories: BundleHistory[]): BundleData {
  const data: BundleData = { bundles: [], pieces: [], repairTickets: [] };
  for (const { pieces, ...bundle } of histories) {
    data.bundles.push(bundle);
    for (const piece of distributeBundlePasses(pieces)) {
      const tickets = getRepairTickets(piece);
      const openTicket = tickets.find(({ state }) => state === 'open');
      const isRemovedFromBundle = piece.isArchived && !bundle.isArchived;
      if (isRemovedFromBundle && !openTicket) continue;

      const { id, code, bundleId, pieceNumber, operation } = piece;
      const latestInspections = getLatestInspections(piece, tickets);
      data.pieces.push({ id, code, bundleId, pieceNumber, operation, latestInspections });
      if (openTicket) data.repairTickets.push(openTicket);
    }
  }
  return data;
}
