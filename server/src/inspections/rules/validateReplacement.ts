import type { QualityRecord } from '@topstitch/domain';
import type { PieceHistory } from '../../bundles/bundleHistory';
import { findEntry, getStageInspections, isBundlePass } from '../../bundles/pieceResults';
import { ApiError } from '../../http/ApiError';
import type { FailedRecordRegistry } from './FailedRecordRegistry';
import type { PieceRegistry } from './PieceRegistry';

function hasLaterResult(piece: PieceHistory, replacedRecordId: string, createdAt: string): boolean {
  const replaced = piece.inspections.find(({ id }) => id === replacedRecordId);
  const inspections = replaced ? getStageInspections(piece, replaced.dimensions) : [];
  return inspections.some((entry) => entry.createdAt > createdAt && !isBundlePass(entry));
}

/**
 * Throws if `record` would count beside the record that it replaces, or beside a later result of
 * that piece and stage. A replaced record that the server never received does not prevent it.
 */
export function validateReplacement(
  record: QualityRecord,
  pieces: PieceRegistry,
  failures: FailedRecordRegistry,
): void {
  if (record.recordType === 'void' || !record.replacedRecordId) return;
  const { replacedRecordId, createdAt } = record;
  const piece = pieces.findPieceOfRecord(replacedRecordId)?.after;

  const isCounted = piece && findEntry(piece, replacedRecordId)?.isVoided === false;
  if (isCounted || failures.getState(replacedRecordId) === 'failed') {
    throw new ApiError('result_conflict', `replacedRecordId ${replacedRecordId} is not voided`);
  }
  if (piece && hasLaterResult(piece, replacedRecordId, createdAt)) {
    const message = `piece "${piece.code}" has a result later than createdAt ${createdAt}`;
    throw new ApiError('result_conflict', message);
  }
}
