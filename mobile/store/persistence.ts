import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistState } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import type { KeyValueStorage } from '../services/device/types';
import { rootReducer } from './rootReducer';
import type { RootState } from './types';

interface Persistence {
  reducer: Reducer<RootState & { _persist: PersistState }>;
  /** Repeats the last write if it failed, which redux-persist neither reports nor does. */
  retryFailedWrite(): Promise<void>;
}

export function createPersistence(stateStorage: KeyValueStorage): Persistence {
  let failedWrite: { key: string; value: string } | null = null;

  async function setItem(key: string, value: string): Promise<void> {
    try {
      await stateStorage.setItem(key, value);
      failedWrite = null;
    } catch (error) {
      failedWrite = { key, value };
      throw error;
    }
  }

  const storage: KeyValueStorage = {
    setItem,
    getItem: (key) => stateStorage.getItem(key),
    removeItem: (key) => stateStorage.removeItem(key),
  };
  const reducer = persistReducer<RootState>(
    {
      key: 'root',
      version: 1,
      storage,
      // The catalog is loaded from SQLite.
      blacklist: ['catalog'],
      stateReconciler: autoMergeLevel2,
      // After its default timeout, redux-persist would overwrite a state that is slow to load.
      timeout: 0,
    },
    rootReducer,
  );

  return {
    reducer,
    async retryFailedWrite() {
      if (failedWrite) await setItem(failedWrite.key, failedWrite.value);
    },
  };
}
