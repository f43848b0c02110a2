import { randomUUID } from 'node:crypto';
import { getCodeKey, type User } from '@topstitch/domain';
import { hashPassword } from '@topstitch/server/auth/passwords';
import type { Database } from '@topstitch/server/database/createDatabase';
import { incrementCatalogVersion } from '@topstitch/server/reference-data/changeTracking';

export const TEST_PASSWORD = 'test-password';

type TestUserOptions = Partial<User> & Pick<User, 'factoryId' | 'displayCode'>;

let cachedPasswordHash: Promise<string> | undefined;

/** Inserts a user, by default an inspector, whose password is `TEST_PASSWORD`. */
export async function createTestUser(database: Database, options: TestUserOptions): Promise<User> {
  const user: User = {
    id: randomUUID(),
    name: `User ${options.displayCode}`,
    role: 'inspector',
    lineIds: [],
    shiftId: null,
    locale: null,
    ...options,
  };
  cachedPasswordHash ??= hashPassword(TEST_PASSWORD);
  const passwordHash = await cachedPasswordHash;
  await database
    .insertInto('users')
    .values({ ...user, codeKey: getCodeKey(user.displayCode), passwordHash })
    .execute();
  await incrementCatalogVersion(database, user.factoryId);
  return user;
}
