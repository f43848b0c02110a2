import type { KeyValueStorage } from '../device/types';
import { logUnexpectedError } from '../sync/logUnexpectedError';
import type { PasswordVerifier } from './passwordVerifier';

const SESSION_KEY = 'session';
/** The secure store cannot list its keys, so this entry names the users that have a verifier. */
const VERIFIER_INDEX_KEY = 'verifier-user-ids';
/** Keeps the index under the secure store's limit of 2 KB a value. */
const MAX_VERIFIER_COUNT = 50;

export interface StoredSession {
  userId: string;
  /** Null for a session that was started offline. */
  token: string | null;
  expiresAtMs: number;
}

export function findStoredSession(storage: KeyValueStorage): Promise<StoredSession | null> {
  return readJson(storage, SESSION_KEY);
}

export function storeSession(storage: KeyValueStorage, session: StoredSession): Promise<void> {
  return storage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteStoredSession(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(SESSION_KEY);
}

export function findVerifier(
  storage: KeyValueStorage,
  userId: string,
): Promise<PasswordVerifier | null> {
  return readJson(storage, getVerifierKey(userId));
}

/** Evicts the verifier of the least recent user beyond `MAX_VERIFIER_COUNT`. */
export async function storeVerifier(
  storage: KeyValueStorage,
  userId: string,
  verifier: PasswordVerifier,
): Promise<void> {
  const userIds = [...new Set([userId, ...(await listVerifierUserIds(storage))])];
  for (const evictedId of userIds.splice(MAX_VERIFIER_COUNT)) {
    await deleteVerifier(storage, evictedId);
  }
  await storage.setItem(VERIFIER_INDEX_KEY, JSON.stringify(userIds));
  await storage.setItem(getVerifierKey(userId), JSON.stringify(verifier));
}

export function deleteVerifier(storage: KeyValueStorage, userId: string): Promise<void> {
  return storage.removeItem(getVerifierKey(userId));
}

export async function clearCredentials(storage: KeyValueStorage): Promise<void> {
  await deleteStoredSession(storage);
  for (const userId of await listVerifierUserIds(storage)) await deleteVerifier(storage, userId);
  await storage.removeItem(VERIFIER_INDEX_KEY);
}

async function listVerifierUserIds(storage: KeyValueStorage): Promise<string[]> {
  return (await readJson<string[]>(storage, VERIFIER_INDEX_KEY)) ?? [];
}

function getVerifierKey(userId: string): string {
  return `verifier.${userId}`;
}

/** An entry that the keystore cannot decrypt counts as absent, so that a sign-in replaces it. */
async function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value | null> {
  const text = await storage.getItem(key).catch(logUnexpectedError);
  return text ? (JSON.parse(text) as Value) : null;
}
