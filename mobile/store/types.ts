import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import type { Persistor } from 'redux-persist';
import type { AppServices } from '../services/AppServices';
import type { ServerClock } from '../services/sync/ServerClock';
import type { DeviceContext } from '../services/sync/syncContext';
import type { SyncEngine } from '../services/sync/SyncEngine';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppRuntime, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppRuntime, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

/** Everything that lives as long as the app's process. Thunks get it as their third argument. */
export interface AppRuntime {
  readonly services: AppServices;
  readonly device: DeviceContext;
  readonly clock: ServerClock;
  readonly store: AppStore;
  readonly persistor: Persistor;
  readonly queryClient: QueryClient;
  /** Null while nobody is signed in. */
  syncEngine: SyncEngine | null;
  /** Resolves once the persisted slices are written; rejects when the write fails. */
  flushState(): Promise<void>;
  /** Stops the timers and the subscriptions. Stored data stays. */
  dispose(): void;
}
