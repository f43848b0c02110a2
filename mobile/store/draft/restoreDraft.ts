import { findLatestRecordId } from '@topstitch/domain';
import { getShiftStatus } from '../settings/settingsThunks';
import { hasSavedRecord, loadBundleState } from '../sync/syncThunks';
import type { AppThunk } from '../types';
import { getFirstStep, hasEntries, type Draft } from './draft';
import { selectDraft } from './draftSlice';
import { closeDraft, editDraft } from './draftThunks';
import { getMeasurementCursor, selectPoint } from './measurementEdits';

/** Returns to the first step when another user gave the piece a result meanwhile. */
function refreshPieceState(draft: Draft): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const bundleState = draft.bundle && (await dispatch(loadBundleState(draft.bundle.id)));
    const pieceState = bundleState?.pieces.find(({ id }) => id === draft.piece?.id);
    const knownRecordId = draft.pendingVoid?.voidedRecordId ?? findLatestRecordId(draft.pieceState);
    if (!pieceState || findLatestRecordId(pieceState) === knownRecordId) return;
    dispatch(
      editDraft(() => ({ pieceState, steps: [getFirstStep(pieceState)], pendingVoid: null })),
    );
  };
}

/** Prepares the draft that an app kill or an expired session left. Returns true if there is one. */
export function restoreDraft(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState());
    if (!draft) return false;

    const hasShiftEnded = dispatch(getShiftStatus())?.needsConfirmation;
    if ((hasShiftEnded && !hasEntries(draft)) || (await dispatch(hasSavedRecord(draft.recordId)))) {
      dispatch(closeDraft());
      return false;
    }
    dispatch(editDraft(() => ({ hasShiftEnded })));
    // The next digit then replaces a partly typed value instead of being appended to it.
    dispatch(editDraft(selectPoint(getMeasurementCursor(draft).index)));
    await dispatch(refreshPieceState(draft));
    return true;
  };
}
