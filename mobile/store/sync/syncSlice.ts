import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncSummary } from '../../services/sync/syncEvents';
import type { RootState } from '../types';

/** A view of the outbox for the screens. SQLite holds the records, so losing this loses none. */
interface SyncState extends SyncSummary {
  factoryId: string | null;
}

const initialState: SyncState = {
  factoryId: null,
  pendingCount: 0,
  failedCount: 0,
  lastSyncAt: null,
  isOnline: true,
  uploadProblem: null,
  download: null,
  isStorageLow: false,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    outboxLoaded(
      state,
      { payload }: PayloadAction<Partial<SyncSummary> & { factoryId: string }>,
    ): SyncState {
      const lastSyncAt = payload.factoryId === state.factoryId ? state.lastSyncAt : null;
      return { ...initialState, lastSyncAt, ...payload };
    },
    syncSummaryChanged(state, action: PayloadAction<Partial<SyncSummary>>): void {
      Object.assign(state, action.payload);
    },
  },
});

export const { outboxLoaded, syncSummaryChanged } = syncSlice.actions;
export const syncReducer = syncSlice.reducer;

export function selectSyncSummary(state: RootState): SyncSummary {
  return state.sync;
}

export function selectUnsyncedCount({ sync }: RootState): number {
  return sync.pendingCount + sync.failedCount;
}

export type SyncStateName =
  | 'offline'
  | 'needsPassword'
  | 'serverProblem'
  | 'deviceProblem'
  | 'failed'
  | 'uploading'
  | 'downloading'
  | 'synced';

/** Returns the most urgent condition. */
export function selectSyncStateName({ sync, session }: RootState): SyncStateName {
  if (!sync.isOnline) return 'offline';
  if (session.status === 'needsPassword') return 'needsPassword';
  if (sync.pendingCount > 0 && sync.uploadProblem) return `${sync.uploadProblem}Problem`;
  if (sync.failedCount > 0) return 'failed';
  if (sync.pendingCount > 0) return 'uploading';
  return sync.download ? 'downloading' : 'synced';
}
