import { getCodeKey } from '@topstitch/domain';
import { hashPassword } from '../../auth/passwords';
import { endUserSessions } from '../../auth/sessions';
import type { Database } from '../../database/createDatabase';
import { AdminError } from '../AdminError';
import { findFactory } from '../factories/findFactory';
import { lockFactory } from '../factories/lockFactory';
import { generatePassword } from './generatePassword';

export interface Account {
  factoryCode: string;
  /** The user ID that is typed at sign-in. */
  userId: string;
}

function updateUser(
  database: Database,
  { factoryCode, userId }: Account,
  changes: { isDisabled?: boolean; passwordHash?: string },
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockFactory(transaction, factoryCode);
    const factory = await findFactory(transaction, factoryCode);
    const user = await transaction
      .updateTable('users')
      .set(changes)
      .where('factoryId', '=', factory.id)
      .where('codeKey', '=', getCodeKey(userId))
      .where('isArchived', '=', false)
      .returning('id')
      .executeTakeFirst();
    if (!user) {
      throw new AdminError(
        `Factory ${factory.code} has no user "${userId}", or the user is archived.`,
      );
    }
    if (changes.isDisabled || changes.passwordHash) await endUserSessions(transaction, user.id);
  });
}

/** Disabling signs the user out everywhere. Their pending records stay on the devices. */
export function setUserDisabled(
  database: Database,
  account: Account,
  isDisabled: boolean,
): Promise<void> {
  return updateUser(database, account, { isDisabled });
}

/** Sets and returns a generated password, and signs the user out everywhere. */
export async function resetUserPassword(database: Database, account: Account): Promise<string> {
  const password = generatePassword();
  await updateUser(database, account, { passwordHash: await hashPassword(password) });
  return password;
}
