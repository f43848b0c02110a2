import { createHash } from 'node:crypto';
import {
  FAILED_ATTEMPT_WINDOW_MS,
  getCodeKey,
  MAX_FAILED_ATTEMPT_COUNT,
  MINUTE_MS,
  type LoginRequest,
} from '@topstitch/domain';
import { sql } from 'kysely';
import type { Database } from '../database/createDatabase';
import { ApiError } from '../http/ApiError';

/**
 * The throttle is per account, because a whole factory shares one address. The key is a hash of
 * what was typed, so unknown accounts behave the same and a mistyped password is never stored.
 */
export function hashAccount({ factoryCode, userId }: LoginRequest): string {
  const account = JSON.stringify([getCodeKey(factoryCode), getCodeKey(userId)]);
  return createHash('sha256').update(account).digest('base64url');
}

export async function assertNotThrottled(
  database: Database,
  accountHash: string,
  now: Date,
): Promise<void> {
  const exhaustedWindow = await database
    .selectFrom('loginAttempts')
    .select('expiresAt')
    .where('accountHash', '=', accountHash)
    .where('attemptCount', '>=', MAX_FAILED_ATTEMPT_COUNT)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
  if (exhaustedWindow) {
    throw new ApiError(
      'too_many_attempts',
      `an account allows ${MAX_FAILED_ATTEMPT_COUNT} failed sign-ins in ${FAILED_ATTEMPT_WINDOW_MS / MINUTE_MS} minutes; retry after ${exhaustedWindow.expiresAt}`,
    );
  }
}

export async function recordFailedAttempt(
  database: Database,
  accountHash: string,
  now: Date,
): Promise<void> {
  const expiresAt = new Date(now.getTime() + FAILED_ATTEMPT_WINDOW_MS).toISOString();
  await database.deleteFrom('loginAttempts').where('expiresAt', '<=', now.toISOString()).execute();
  await database
    .insertInto('loginAttempts')
    .values({ accountHash, attemptCount: 1, expiresAt })
    .onConflict((conflict) =>
      conflict
        .column('accountHash')
        .doUpdateSet({ attemptCount: sql`login_attempts.attempt_count + 1` }),
    )
    .execute();
}

export async function clearFailedAttempts(database: Database, accountHash: string): Promise<void> {
  await database.deleteFrom('loginAttempts').where('accountHash', '=', accountHash).execute();
}
