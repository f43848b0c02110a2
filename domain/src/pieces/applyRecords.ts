import type { LatestInspection, RepairTicket, TicketDefect } from '../schemas/bundles';
import type {
  InspectionRecord,
  QualityRecord,
  ReinspectionRecord,
  VoidRecord,
} from '../schemas/records';
import type { PieceState } from './pieceState';

/** A piece of an unknown code has no `id` and no `operation`; both then read as ''. */
type RecordTarget = PieceState & { id?: string; operation?: string };

/**
 * Returns `piece` after `records`, which are in creation order. `piece` may already reflect some of
 * them, because a download can arrive before the acknowledgement of an upload.
 */
export function applyRecords<Target extends RecordTarget>(
  piece: Target,
  records: readonly QualityRecord[],
): Target {
  const voidedIds = new Set(
    records.flatMap((record) => (record.recordType === 'void' ? record.voidedRecordId : [])),
  );
  // A piece's records reach the server in order, so one reflected record implies all earlier ones.
  const firstNewIndex = records.findLastIndex((record) => isReflected(piece, record.id)) + 1;

  return records
    .slice(firstNewIndex)
    .filter((record) => !voidedIds.has(record.id))
    .reduce((target, record) => ({ ...target, ...applyRecord(target, record) }), piece);
}

function isReflected({ latestInspections, openRepairTicket }: PieceState, id: string): boolean {
  const tickets = [openRepairTicket, ...latestInspections.map((entry) => entry.endedRepairTicket)];
  return (
    latestInspections.some((inspection) => inspection.id === id) ||
    tickets.some((ticket) => ticket && (ticket.reinspectionId === id || hasInspection(ticket, id)))
  );
}

function hasInspection(ticket: RepairTicket, inspectionId: string): boolean {
  return (
    ticket.inspectionId === inspectionId ||
    ticket.defects.some((defect) => defect.inspectionId === inspectionId)
  );
}

function applyRecord(piece: RecordTarget, record: QualityRecord): PieceState {
  switch (record.recordType) {
    case 'inspection':
      return applyInspection(piece, record);
    case 'reinspection':
      return applyReinspection(piece, record);
    case 'void':
      return applyVoid(piece, record);
  }
}

function applyInspection(piece: RecordTarget, record: InspectionRecord): PieceState {
  const { id, type, result, inspectorId, createdAt } = record;
  const operation = record.operation ?? piece.operation ?? '';
  const latest: LatestInspection = { id, type, operation, result, inspectorId, createdAt };
  if (result === 'rejected') {
    latest.rejection = { lineId: record.lineId, defects: getTicketDefects(record) };
  }
  const latestInspections = [
    ...piece.latestInspections.filter(
      (inspection) => inspection.type !== type || inspection.operation !== operation,
    ),
    latest,
  ];
  if (result !== 'altered') return { ...piece, latestInspections };

  const ticket: RepairTicket = piece.openRepairTicket ?? {
    id: record.repairTicketId ?? id,
    inspectionId: id,
    pieceId: piece.id ?? '',
    lineId: record.lineId,
    inspectorId,
    createdAt,
    state: 'open',
    reinspectionId: null,
    closedBy: null,
    closedAt: null,
    defects: [],
  };
  const defects = [...ticket.defects, ...getTicketDefects(record)];
  return { latestInspections, openRepairTicket: { ...ticket, defects } };
}

function getTicketDefects({ id, defects, measurements }: InspectionRecord): TicketDefect[] {
  return defects.map((defect) => ({
    ...defect,
    inspectionId: id,
    markerId: defect.markerId ?? null,
    measurementSpecId: defect.measurementSpecId ?? null,
    measuredValue:
      measurements.find(({ specId }) => specId === defect.measurementSpecId)?.value ?? null,
  }));
}

/** The first outcome of a ticket is final, so a reinspection of an ended ticket changes nothing. */
function applyReinspection(piece: PieceState, record: ReinspectionRecord): PieceState {
  const ticket = piece.openRepairTicket;
  if (!ticket || !hasInspection(ticket, record.inspectionId)) return piece;

  const endedRepairTicket: RepairTicket = {
    ...ticket,
    state: record.outcome,
    reinspectionId: record.id,
    closedBy: record.inspectorId,
    closedAt: record.createdAt,
  };
  return {
    openRepairTicket: null,
    latestInspections: piece.latestInspections.map((inspection) =>
      hasInspection(ticket, inspection.id) ? { ...inspection, endedRepairTicket } : inspection,
    ),
  };
}

function applyVoid(piece: PieceState, { voidedRecordId }: VoidRecord): PieceState {
  const endedTicket = piece.latestInspections
    .map((inspection) => inspection.endedRepairTicket)
    .find((ticket) => ticket?.reinspectionId === voidedRecordId);
  if (endedTicket) return reopenTicket(piece, endedTicket);

  return {
    latestInspections: piece.latestInspections.filter(({ id }) => id !== voidedRecordId),
    openRepairTicket: withdrawInspection(piece.openRepairTicket, voidedRecordId),
  };
}

function reopenTicket(piece: PieceState, ticket: RepairTicket): PieceState {
  function detachTicket(inspection: LatestInspection): LatestInspection {
    const { endedRepairTicket, ...fields } = inspection;
    return endedRepairTicket?.id === ticket.id ? fields : inspection;
  }

  return {
    latestInspections: piece.latestInspections.map(detachTicket),
    openRepairTicket: {
      ...ticket,
      state: 'open',
      reinspectionId: null,
      closedBy: null,
      closedAt: null,
      defects: [...ticket.defects, ...(piece.openRepairTicket?.defects ?? [])],
    },
  };
}

/** A ticket that another altered inspection shares stays open with that inspection's defects. */
function withdrawInspection(ticket: RepairTicket | null, voidedId: string): RepairTicket | null {
  if (!ticket || !hasInspection(ticket, voidedId)) return ticket;
  const defects = ticket.defects.filter((defect) => defect.inspectionId !== voidedId);
  return defects[0] ? { ...ticket, inspectionId: defects[0].inspectionId, defects } : null;
}
