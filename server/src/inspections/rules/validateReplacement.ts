import type { QualityRecord } from '@topstitch/domain';
import type { PieceHistory } from '../../bundles/bundleHistory';
import { findEntry, getStageInspections } from '../../bundles/pieceResults';
import { ApiError } from '../../http/ApiError';
import type { FailedRecordRegistry } from './FailedRecordRegistry';
import type { PieceRegistry } from './PieceRegistry';

function hasResultAtSameStage(piece: PieceHistory, inspectionId: string): boolean {
  const inspection = piece.inspections.find(({ id }) => id === inspectionId);
  return inspection !== undefined && getStageInspections(piece, inspection.dimensions).length > 0;
}

/**
 * Throws if `record` would count beside the record that it replaces, or beside another correction
 * of it. A replaced record that the server never received does not prevent it.
 */
export function validateReplacement(
  record: QualityRecord,
  pieces: PieceRegistry,
  failures: FailedRecordRegistry,
): void {
  if (record.recordType === 'void' || !record.replacedRecordId) return;
  const { replacedRecordId } = record;

  function throwConflict(reason: string): never {
    throw new ApiError('result_conflict', `replacedRecordId ${replacedRecordId} ${reason}`);
  }

  if (failures.getState(replacedRecordId) === 'failed') throwConflict('is not voided');
  if (failures.hasResultConflict(replacedRecordId)) throwConflict('failed with result_conflict');

  const piece = pieces.findPieceOfRecord(replacedRecordId)?.after;
  if (!piece) return;
  if (findEntry(piece, replacedRecordId)?.isVoided === false) throwConflict('is not voided');
  if (piece.inspections.some((inspection) => inspection.replacedRecordId === replacedRecordId)) {
    throwConflict('is already replaced');
  }
  // After a conflict the user is told that the record does not count, and may inspect the piece again.
  if (failures.hasResultConflict(record.id) && hasResultAtSameStage(piece, replacedRecordId)) {
    throwConflict(`belongs to piece "${piece.code}", which has another result`);
  }
}
