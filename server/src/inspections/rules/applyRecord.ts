import type {
  InspectionRecord,
  QualityRecord,
  ReinspectionRecord,
  VoidRecord,
} from '@topstitch/domain';
import { deriveTickets } from '../../bundles/deriveTickets';
import { findEntry, getCountedRejects } from '../../bundles/pieceResults';
import { ApiError } from '../../http/ApiError';
import type { FactoryCatalog } from '../../reference-data/loadFactoryCatalog';
import { deriveInspection } from './deriveInspection';
import type { PieceRegistry, TrackedPiece } from './PieceRegistry';
import { addInspection, addReinspection, voidRecord } from './pieceTransitions';
import { authorizeRejectVoid } from './validateRecord';

function applyInspection(
  record: InspectionRecord,
  pieces: PieceRegistry,
  factoryCatalog: FactoryCatalog,
): TrackedPiece {
  const piece = pieces.resolvePiece(record);
  const defaults = { styleId: piece.bundle.styleId, operation: piece.after.operation };
  const inspection = deriveInspection(record, defaults, factoryCatalog);
  piece.after = addInspection(piece.after, inspection, () => pieces.allocateTicketId(record));
  return piece;
}

function applyReinspection(record: ReinspectionRecord, pieces: PieceRegistry): TrackedPiece {
  const { id, inspectionId, inspectorId, outcome, createdAt } = record;
  const piece = pieces.findPieceOfRecord(inspectionId);
  const inspection = piece?.after.inspections.find((entry) => entry.id === inspectionId);
  if (!piece || !inspection?.repairTicketId) {
    const message = `inspectionId ${inspectionId} is not a stored altered inspection`;
    throw new ApiError('record_not_found', message);
  }
  const { repairTicketId } = inspection;
  const isWithdrawn = !deriveTickets(piece.after).some(
    ({ fields }) => fields.id === repairTicketId,
  );
  // Such a reject would be in no figure or list. As a failed record, it is shown to supervisors.
  if (isWithdrawn && outcome === 'rejected') {
    const message = `inspectionId ${inspectionId} is voided, so it has no repair ticket to reject`;
    throw new ApiError('result_conflict', message);
  }

  const reinspection = { id, inspectionId, inspectorId, outcome, createdAt, isVoided: false };
  piece.after = addReinspection(piece.after, reinspection, repairTicketId);
  return piece;
}

function applyVoid(
  record: VoidRecord,
  pieces: PieceRegistry,
  factoryCatalog: FactoryCatalog,
): TrackedPiece {
  const { voidedRecordId } = record;
  const piece = pieces.findPieceOfRecord(voidedRecordId);
  if (!piece || !findEntry(piece.after, voidedRecordId)) {
    const message = `voidedRecordId ${voidedRecordId} is not a stored inspection or reinspection`;
    throw new ApiError('record_not_found', message);
  }

  // Voiding an alter can withdraw its ticket, and with it a reject at reinspection.
  const voidedPiece = voidRecord(piece.after, voidedRecordId);
  const remainingRejectIds = getCountedRejects(voidedPiece).map(({ id }) => id);
  for (const { id, inspectorId } of getCountedRejects(piece.after)) {
    if (!remainingRejectIds.includes(id)) authorizeRejectVoid(record, inspectorId, factoryCatalog);
  }
  piece.after = voidedPiece;
  return piece;
}

/** Applies a new, valid record to its piece and returns the piece. A throw changes nothing. */
export function applyRecord(
  record: QualityRecord,
  pieces: PieceRegistry,
  factoryCatalog: FactoryCatalog,
): TrackedPiece {
  switch (record.recordType) {
    case 'inspection':
      return applyInspection(record, pieces, factoryCatalog);
    case 'reinspection':
      return applyReinspection(record, pieces);
    case 'void':
      return applyVoid(record, pieces, factoryCatalog);
  }
}
