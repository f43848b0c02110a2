import { getCodeKey, type LoginRequest, type LoginResponse } from '@topstitch/domain';
import type { Database } from '../database/createDatabase';
import type { Row } from '../database/tables';
import { ApiError } from '../http/ApiError';
import { recordDeviceSignIn } from './devices';
import {
  assertNotThrottled,
  clearFailedAttempts,
  recordFailedAttempt,
  hashAccount,
} from './loginThrottle';
import { verifyPassword } from './passwords';
import { createSession, deleteExpiredSessions, findSession, type Session } from './sessions';

type SignInResult = Pick<LoginResponse, 'token' | 'expiresAt'> & { session: Session };

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'factoryCode, userId or password is incorrect');
}

async function verifyCredentials(
  database: Database,
  credentials: LoginRequest,
  now: Date,
): Promise<Row<'users'>> {
  const accountHash = hashAccount(credentials);
  await assertNotThrottled(database, accountHash, now);
  const user = await database
    .selectFrom('users')
    .innerJoin('factories', 'factories.id', 'users.factoryId')
    .selectAll('users')
    .where('factories.codeKey', '=', getCodeKey(credentials.factoryCode))
    .where('users.codeKey', '=', getCodeKey(credentials.userId))
    .where('users.isArchived', '=', false)
    .executeTakeFirst();
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, credentials.password);
  // Concurrent attempts all pass the first throttle check, which only avoids hashing.
  await assertNotThrottled(database, accountHash, now);

  if (!user || !isPasswordCorrect) {
    await recordFailedAttempt(database, accountHash, now);
    throw createCredentialsError();
  }
  if (user.isDisabled) throw new ApiError('account_disabled', 'the account is disabled');
  await clearFailedAttempts(database, accountHash);
  return user;
}

/** Checks the credentials and creates a session. Throws 401, 403 or 429. */
export async function signIn(
  database: Database,
  credentials: LoginRequest,
  now: Date,
): Promise<SignInResult> {
  const user = await verifyCredentials(database, credentials, now);
  const deviceId = credentials.deviceId ?? null;
  await deleteExpiredSessions(database, user.id, now);

  return database.transaction().execute(async (transaction) => {
    // The lock keeps a concurrent password change from missing this session.
    const { passwordHash } = await transaction
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', user.id)
      .forShare()
      .executeTakeFirstOrThrow();
    if (deviceId !== null) await recordDeviceSignIn(transaction, user, deviceId, now);
    const { token, expiresAt } = await createSession(transaction, {
      userId: user.id,
      deviceId,
      now,
    });
    const session = await findSession(transaction, token, now);
    if (!session || passwordHash !== user.passwordHash) throw createCredentialsError();
    return { token, expiresAt, session };
  });
}
