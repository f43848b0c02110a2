import { authenticateUser } from '../../services/session/authenticate';
import type { Credentials, SignInFailure } from '../../services/session/authenticationTypes';
import { storeSession } from '../../services/session/credentialStore';
import { logUnexpectedError } from '../../services/sync/logUnexpectedError';
import type { AppThunk } from '../types';
import { endSession, loadRecentAccounts, startSession } from './sessionLifecycle';

/** Resolves to null once the session has started, or to the reason why it has not. */
export function signIn(
  credentials: Credentials,
  options = { allowsOffline: true },
): AppThunk<Promise<SignInFailure | null>> {
  return async (dispatch, _getState, { device, persistor }) => {
    try {
      const authentication = await authenticateUser(device, credentials, options);
      if (authentication.failure === null) {
        await storeSession(device.secureStorage, authentication.session);
        await dispatch(startSession(authentication.user, authentication.session));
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
  return async (dispatch) => {
    const failure = await dispatch(signIn(credentials, { allowsOffline: false }));
    if (failure === 'accountDisabled') await dispatch(endSession('expired'));
    return failure;
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { device }) => {
    // Not awaited: offline, the server's session is left to expire.
    if (device.tokenHolder.token !== null) device.syncApi.logOut().catch(logUnexpectedError);
    return dispatch(endSession('signedOut'));
  };
}
