import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { selectUser } from '../session/sessionSlice';
import type { RootState } from '../types';
import { getDraftPhotoIds, type Draft } from './draft';

/** Each user's open draft, by user id. */
const initialState: Record<string, Draft> = {};

const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftStored(state, action: PayloadAction<Draft>): void {
      state[action.payload.userId] = action.payload;
    },
    draftRemoved(state, action: PayloadAction<{ userId: string }>): void {
      delete state[action.payload.userId];
    },
  },
});

export const { draftStored, draftRemoved } = draftSlice.actions;
export const draftReducer = draftSlice.reducer;

export function selectDraft(state: RootState): Draft | undefined {
  const user = selectUser(state);
  return user ? state.draft[user.id] : undefined;
}

export function selectHasDraft(state: RootState): boolean {
  return selectDraft(state) !== undefined;
}

/** Returns the code of the label that opened the user's draft. */
export function selectScannedCode(state: RootState): string | undefined {
  const draft = selectDraft(state);
  return draft?.isBundleScan ? draft.bundle?.code : draft?.pieceCode;
}

/** Returns the photo ids of every user's draft. */
export function selectDraftPhotoIds(state: RootState): string[] {
  return Object.values(state.draft).flatMap(getDraftPhotoIds);
}
