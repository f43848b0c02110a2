import {
  findRecordViolation,
  type InspectionRecord,
  type InspectionResult,
  type Piece,
  type QualityRecord,
  type ReinspectionRecord,
} from '@topstitch/domain';
import { selectCatalog } from '../catalog/catalogSlice';
import { defectsSaved } from '../defect-usage/defectUsageSlice';
import { getShiftStatus } from '../settings/settingsThunks';
import { saveRecords } from '../sync/syncThunks';
import type { AppThunk } from '../types';
import {
  buildInspectionRecord,
  buildPassRecord,
  buildReinspectionRecord,
  buildVoidRecord,
} from './buildRecords';
import type { Draft } from './draft';
import { getRecordContext } from './getRecordContext';

export type ResultRecord = InspectionRecord | ReinspectionRecord;

/** Writes the draft to the outbox. For a piece in repair, `passed` closes its ticket. */
export function saveDraft(draft: Draft, result: InspectionResult): AppThunk<Promise<ResultRecord>> {
  return async (dispatch, getState) => {
    const context = dispatch(getRecordContext());
    const ticket = draft.pieceState.openRepairTicket;
    const record = ticket
      ? buildReinspectionRecord(
          draft,
          {
            inspectionId: ticket.inspectionId,
            outcome: result === 'rejected' ? 'rejected' : 'closed',
          },
          context,
        )
      : buildInspectionRecord(draft, result, context);

    const violation = findRecordViolation(
      record,
      selectCatalog(getState()).factory.photoRequiredOnReject,
    );
    if (violation) throw new Error(`record ${record.id} violates the rule ${violation}`);
    await dispatch(saveRecords(draft.pendingVoid ? [draft.pendingVoid, record] : [record]));

    const shiftKey = dispatch(getShiftStatus())?.shiftKey;
    if (shiftKey && draft.defects.length > 0) {
      dispatch(defectsSaved({ defects: draft.defects, shiftKey }));
    }
    return record;
  };
}

/** Writes one pass for each of `pieces`, in one transaction. */
export function savePasses(pieces: readonly Piece[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const context = dispatch(getRecordContext());
    const records = pieces.map((piece) => {
      const key = { id: context.createUuid(), pieceCode: piece.code, pieceId: piece.id };
      return { ...buildPassRecord(key, piece.operation, context), isBundleScan: true };
    });
    await dispatch(saveRecords(records));
  };
}

export function voidRecord(record: QualityRecord): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(saveRecords([buildVoidRecord(record, dispatch(getRecordContext()))]));
  };
}
