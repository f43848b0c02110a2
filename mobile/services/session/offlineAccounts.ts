import {
  DAY_MS,
  FAILED_ATTEMPT_WINDOW_MS,
  getCodeKey,
  MAX_FAILED_ATTEMPT_COUNT,
  SESSION_DURATION_MS,
  type User,
} from '@topstitch/domain';
import { deleteAccount, listAccounts, storeAccount, type Account } from '../database/accounts';
import type { DeviceContext } from '../sync/syncContext';
import type { Authentication, Credentials } from './authenticationTypes';
import { deleteVerifier, findVerifier, storeVerifier } from './credentialStore';
import { createPasswordVerifier, verifyPassword, type PasswordVerifier } from './passwordVerifier';

export const OFFLINE_SIGN_IN_WINDOW_MS = 7 * DAY_MS;

interface OfflineAccount {
  account: Account;
  verifier: PasswordVerifier;
}

/** Allows `user` to sign in offline, with the password that the server has just accepted. */
export async function storeOfflineAccount(
  { database, secureStorage, randomSource, clock }: DeviceContext,
  { factoryCode, password }: Credentials,
  user: User,
): Promise<void> {
  const verifier = createPasswordVerifier(password, randomSource.createUuid());
  await storeVerifier(secureStorage, user.id, verifier);
  const account = { factoryCode, user, signedInAtMs: clock.getTimeMs(), failedAttemptTimesMs: [] };
  await database.runTransaction((sql) => storeAccount(sql, account));
}

export async function deleteOfflineAccount(
  { database, secureStorage }: DeviceContext,
  userId: string,
): Promise<void> {
  await deleteVerifier(secureStorage, userId);
  await database.runTransaction((sql) => deleteAccount(sql, userId));
}

/** Finds the account that `credentials` name, if it signed in online in the last 7 days. */
export async function findOfflineAccount(
  { database, secureStorage, clock }: DeviceContext,
  credentials: Credentials,
): Promise<OfflineAccount | null> {
  const account = (await database.runRead(listAccounts)).find(
    ({ factoryCode, user }) =>
      getCodeKey(factoryCode) === getCodeKey(credentials.factoryCode) &&
      getCodeKey(user.displayCode) === getCodeKey(credentials.userId),
  );
  if (!account || clock.getTimeMs() - account.signedInAtMs > OFFLINE_SIGN_IN_WINDOW_MS) return null;

  const verifier = await findVerifier(secureStorage, account.user.id);
  return verifier && { account, verifier };
}

export async function authenticateOffline(
  { database, clock }: DeviceContext,
  { account, verifier }: OfflineAccount,
  password: string,
): Promise<Authentication> {
  const timeMs = clock.getTimeMs();
  const recentTimesMs = account.failedAttemptTimesMs.filter(
    (attemptTimeMs) => timeMs - attemptTimeMs < FAILED_ATTEMPT_WINDOW_MS,
  );
  if (recentTimesMs.length >= MAX_FAILED_ATTEMPT_COUNT) return { failure: 'tooManyAttempts' };

  if (!verifyPassword(password, verifier)) {
    const failedAttemptTimesMs = [...recentTimesMs, timeMs];
    await database.runTransaction((sql) => storeAccount(sql, { ...account, failedAttemptTimesMs }));
    return { failure: 'invalidCredentials' };
  }
  const { user } = account;
  const session = { userId: user.id, token: null, expiresAtMs: timeMs + SESSION_DURATION_MS };
  return { failure: null, user, session };
}
