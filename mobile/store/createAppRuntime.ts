import { configureStore } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';
import type { AppServices } from '../services/AppServices';
import type { Unsubscribe } from '../services/device/types';
import { openDeviceContext } from '../services/sync/openDeviceContext';
import { deleteOrphanPhotos } from '../services/sync/pruneStorage';
import { logUnexpectedError } from '../services/sync/logUnexpectedError';
import { selectDraftPhotoIds } from './draft/draftSlice';
import { createPersistence } from './persistence';
import { createQueryClient } from './queryClient';
import { restoreSession, watchSession } from './session/sessionLifecycle';
import type { AppRuntime, AppStore } from './types';

/** Opens the database, rehydrates the store and resumes the last session if it is still valid. */
export async function createAppRuntime(services: AppServices): Promise<AppRuntime> {
  const device = await openDeviceContext(services);
  const persistence = createPersistence(services.stateStorage);

  const runtime: AppRuntime = {
    services,
    device,
    clock: device.clock,
    queryClient: createQueryClient(),
    syncEngine: null,
    // Getters, because the store's thunks need the runtime before the store exists.
    get store() {
      return store;
    },
    get persistor() {
      return persistor;
    },
    async flushState() {
      await persistor.flush();
      await persistence.retryFailedWrite();
    },
    dispose() {
      stopWatchingSession();
      runtime.syncEngine?.stop();
      persistor.pause();
      runtime.queryClient.clear();
    },
  };

  const store: AppStore = configureStore({
    reducer: persistence.reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        // Both checks would walk the whole catalog on every action of a development build.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = await rehydrateStore(store);

  await deleteOrphanPhotos(device, selectDraftPhotoIds(store.getState())).catch(logUnexpectedError);
  await store.dispatch(restoreSession());
  const stopWatchingSession: Unsubscribe = store.dispatch(watchSession());
  return runtime;
}

function rehydrateStore(store: AppStore): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}
