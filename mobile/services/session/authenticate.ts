import type { LoginResponse } from '@topstitch/domain';
import { isApiError, UnreachableError, type ServerError } from '../api/apiErrors';
import { reclaimStorage } from '../sync/pruneStorage';
import { storeReferencePage } from '../sync/storeReferencePage';
import type { DeviceContext } from '../sync/syncContext';
import type { Authentication, Credentials, SignInFailure } from './authenticationTypes';
import {
  authenticateOffline,
  deleteOfflineAccount,
  findOfflineAccount,
  storeOfflineAccount,
} from './offlineAccounts';
import { verifyPassword } from './passwordVerifier';

/** Replaces the default timeout when the device can check the password itself. */
const TIMEOUT_WITH_FALLBACK_MS = 6_000;

const FAILURES_BY_ERROR_CODE: Record<string, SignInFailure> = {
  invalid_request: 'invalidCredentials',
  invalid_credentials: 'invalidCredentials',
  account_disabled: 'accountDisabled',
  too_many_attempts: 'tooManyAttempts',
};

interface AuthenticationOptions {
  allowsOffline: boolean;
  /** When it returns true, a successful login is not stored, and the result is null. */
  isCancelled: () => boolean;
}

/** Checks `credentials` with the server or, if it cannot and `allowsOffline`, on the device. */
export async function authenticateUser(
  device: DeviceContext,
  credentials: Credentials,
  { allowsOffline, isCancelled }: AuthenticationOptions,
): Promise<Authentication | null> {
  const offlineAccount = await findOfflineAccount(device, credentials);
  const timeoutMs = allowsOffline && offlineAccount ? TIMEOUT_WITH_FALLBACK_MS : undefined;

  try {
    const sentAtMs = Date.now();
    const request = { ...credentials, deviceId: device.deviceId };
    const response = await device.syncApi.logIn(request, timeoutMs);
    if (isCancelled()) return null;
    device.clock.recordContact(response.referenceData.serverTime, sentAtMs);
    return await storeLogin(device, credentials, response);
  } catch (error) {
    if (!isApiError(error)) throw error;
    const failure = getSignInFailure(error);
    if (!offlineAccount) return { failure };

    if (allowsOffline && (failure === 'unreachable' || failure === 'serverError')) {
      return authenticateOffline(device, offlineAccount, credentials.password);
    }
    // What the server refuses must not work offline either. A mistyped password revokes nothing.
    const isRevoked =
      failure === 'accountDisabled' ||
      (failure === 'invalidCredentials' &&
        verifyPassword(credentials.password, offlineAccount.verifier));
    if (isRevoked) await deleteOfflineAccount(device, offlineAccount.account.user.id);
    return { failure };
  }
}

async function storeLogin(
  device: DeviceContext,
  credentials: Credentials,
  { user, token, expiresAt, referenceData }: LoginResponse,
): Promise<Authentication> {
  await reclaimStorage(device);
  await storeReferencePage(device, referenceData);
  const factoryCode = referenceData.factory?.code ?? credentials.factoryCode;
  await storeOfflineAccount(device, { ...credentials, factoryCode }, user);
  return {
    failure: null,
    user,
    session: { userId: user.id, token, expiresAtMs: Date.parse(expiresAt) },
  };
}

function getSignInFailure(error: ServerError | UnreachableError): SignInFailure {
  if (error instanceof UnreachableError) return 'unreachable';
  return FAILURES_BY_ERROR_CODE[error.code] ?? 'serverError';
}
