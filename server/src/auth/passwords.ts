import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** The library's default algorithm is argon2id. `memoryCost` is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** Bounds the memory of a burst of sign-ins, and leaves libuv threads for photo uploads. */
const runWithConcurrencyLimit = pLimit(2);

export function hashPassword(password: string): Promise<string> {
  return hash(password, ARGON2_OPTIONS);
}

/** Takes as long without a `passwordHash`, so timing does not reveal whether an account exists. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash !== undefined) {
    return runWithConcurrencyLimit(() => verify(passwordHash, password));
  }
  await runWithConcurrencyLimit(() => hashPassword(password));
  return false;
}
