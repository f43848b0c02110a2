import type { User } from '@topstitch/domain';
import { listAccounts } from '../../services/database/accounts';
import { findCatalog } from '../../services/database/catalogStore';
import { findDownloadState } from '../../services/database/downloadStates';
import { countRecords } from '../../services/database/recordQueries';
import type { Unsubscribe } from '../../services/device/types';
import {
  deleteStoredSession,
  findStoredSession,
  type StoredSession,
} from '../../services/session/credentialStore';
import { SyncEngine } from '../../services/sync/SyncEngine';
import { findOldestPullTime } from '../../services/sync/linePulls';
import { logUnexpectedError } from '../../services/sync/logUnexpectedError';
import { referenceUpdated } from '../catalog/catalogSlice';
import { handleSyncEvent } from '../sync/handleSyncEvent';
import { outboxLoaded, syncSummaryChanged } from '../sync/syncSlice';
import type { AppThunk } from '../types';
import {
  passwordRequested,
  recentAccountsLoaded,
  selectUser,
  sessionEnded,
  sessionStarted,
} from './sessionSlice';

/** The expiry is polled, because a 12-hour timer does not advance while the phone sleeps. */
const EXPIRY_CHECK_INTERVAL_MS = 30_000;

/** Loads the user's factory from the database and starts syncing it. */
export function startSession(
  user: User,
  { token, expiresAtMs }: StoredSession,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, runtime) => {
    const { device, queryClient } = runtime;
    const { factoryId } = user;
    const { catalog, download, counts } = await device.database.runRead(async (sql) => ({
      catalog: await findCatalog(sql, factoryId),
      download: await findDownloadState(sql, factoryId),
      counts: await countRecords(sql, factoryId),
    }));
    if (!catalog || !download) throw new Error(`factory ${factoryId} has no stored catalog`);

    runtime.syncEngine?.stop();
    device.tokenHolder.token = token;
    runtime.syncEngine = new SyncEngine(device, catalog, (event) =>
      dispatch(handleSyncEvent(event)),
    );
    if (selectUser(getState())?.id !== user.id) queryClient.clear();
    dispatch(referenceUpdated({ user, catalog, utcOffsetMinutes: download.utcOffsetMinutes }));
    dispatch(outboxLoaded({ factoryId, ...counts, download: download.progress }));
    // Offline, the device's last sync may have covered only another user's lines.
    const lastSyncAt = token === null ? findOldestPullTime(download, user.lineIds) : null;
    if (lastSyncAt) dispatch(syncSummaryChanged({ lastSyncAt }));
    dispatch(sessionStarted({ user, expiresAtMs, hasToken: token !== null }));
    runtime.syncEngine.start();
  };
}

/** Pending records stay in the outbox for the factory's next session. */
export function endSession(status: 'signedOut' | 'expired'): AppThunk<Promise<void>> {
  return async (dispatch, _getState, runtime) => {
    runtime.syncEngine?.stop();
    runtime.syncEngine = null;
    runtime.device.tokenHolder.token = null;
    dispatch(sessionEnded(status));
    // A restart needs both the token and the profile, so either write alone ends the session.
    await Promise.all([
      deleteStoredSession(runtime.device.secureStorage).catch(logUnexpectedError),
      runtime.flushState().catch(logUnexpectedError),
    ]);
  };
}

/** Loads what Sign-in shows. It comes from SQLite, so it survives the loss of the persisted state. */
export function loadRecentAccounts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device: { database } }) => {
    const accounts = await database.runRead(listAccounts);
    dispatch(
      recentAccountsLoaded(
        accounts.map(({ factoryCode, user: { displayCode, name } }) => ({
          factoryCode,
          displayCode,
          name,
        })),
      ),
    );

    const factoryId = accounts[0]?.user.factoryId;
    if (!factoryId || selectUser(getState())) return;
    const counts = await database.runRead((sql) => countRecords(sql, factoryId));
    dispatch(outboxLoaded({ factoryId, ...counts }));
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, clock }) => {
    await dispatch(loadRecentAccounts());
    const user = selectUser(getState());
    if (!user) return;

    const session = await findStoredSession(device.secureStorage);
    const isValid = session?.userId === user.id && clock.getTimeMs() < session.expiresAtMs;
    await dispatch(isValid ? startSession(user, session) : endSession('expired'));
  };
}

/** Ends the session on expiry or on a 401. For an offline session, a 401 asks for the password. */
export function watchSession(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { device, clock }) => {
    function checkExpiry(): void {
      const isExpired = clock.getTimeMs() >= getState().session.expiresAtMs;
      if (isExpired && selectUser(getState())) void dispatch(endSession('expired'));
    }

    function handleRejection(): void {
      if (!selectUser(getState())) return;
      if (device.tokenHolder.token === null) dispatch(passwordRequested(clock.getTimeMs()));
      else void dispatch(endSession('expired'));
    }

    const expiryTimer = setInterval(checkExpiry, EXPIRY_CHECK_INTERVAL_MS);
    const unsubscribeFromForeground = device.deviceEvents.subscribeToForeground(checkExpiry);
    const unsubscribeFromRejection = device.tokenHolder.subscribeToRejection(handleRejection);

    return () => {
      clearInterval(expiryTimer);
      unsubscribeFromForeground();
      unsubscribeFromRejection();
    };
  };
}
