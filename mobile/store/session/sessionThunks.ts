import { authenticateUser } from '../../services/session/authenticate';
import type { Credentials, SignInFailure } from '../../services/session/authenticationTypes';
import { storeSession } from '../../services/session/credentialStore';
import { logUnexpectedError } from '../../services/sync/logUnexpectedError';
import type { AppThunk } from '../types';
import { endSession, loadRecentAccounts, startSession } from './sessionLifecycle';

/** Starts a session. Resolves to the reason for a failure, or else to null. */
export function signIn(
  credentials: Credentials,
  { allowsOffline } = { allowsOffline: true },
): AppThunk<Promise<SignInFailure | null>> {
  return async (dispatch, _getState, runtime) => {
    const { device, persistor, syncEngine } = runtime;
    // Once a session has ended or started during the request, another user may hold the device.
    const isCancelled = (): boolean => runtime.syncEngine !== syncEngine;
    try {
      const authentication = await authenticateUser(device, credentials, {
        allowsOffline,
        isCancelled,
      });
      if (!authentication || isCancelled()) return null;

      if (authentication.failure === null) {
        await storeSession(device.secureStorage, authentication.session);
        await dispatch(startSession(authentication.user, authentication.session));
      } else if (authentication.failure === 'accountDisabled' && syncEngine) {
        await dispatch(endSession('expired'));
      }
      await dispatch(loadRecentAccounts());
      await persistor.flush();
      return authentication.failure;
    } catch (error) {
      logUnexpectedError(error);
      return 'deviceError';
    }
  };
}

/** Gets a token for a session that was started offline. The screens and the draft stay as they are. */
export function reauthenticate(credentials: Credentials): AppThunk<Promise<SignInFailure | null>> {
  return signIn(credentials, { allowsOffline: false });
}

export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { device }) => {
    // Not awaited: offline, the server's session is left to expire.
    if (device.tokenHolder.token !== null) device.syncApi.logOut().catch(logUnexpectedError);
    return dispatch(endSession('signedOut'));
  };
}
