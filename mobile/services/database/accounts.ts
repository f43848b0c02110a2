import type { User } from '@topstitch/domain';
import type { SqlConnection } from '../device/types';
import { selectBodies } from './selectRows';

/** A user whose password the server has accepted on this device. */
export interface Account {
  factoryCode: string;
  user: User;
  /** Time of the last online sign-in. */
  signedInAtMs: number;
  /** Times of the wrong passwords entered offline since `signedInAtMs`. */
  failedAttemptTimesMs: number[];
}

/** Returns the accounts, the latest online sign-in first. */
export function listAccounts(sql: SqlConnection): Promise<Account[]> {
  return selectBodies(
    sql,
    'SELECT body FROM accounts ORDER BY signed_in_at_ms DESC, rowid DESC',
    [],
  );
}

export async function storeAccount(sql: SqlConnection, account: Account): Promise<void> {
  await sql.runAsync('REPLACE INTO accounts VALUES (?, ?, ?)', [
    account.user.id,
    account.signedInAtMs,
    JSON.stringify(account),
  ]);
}

export async function updateAccountUser(sql: SqlConnection, user: User): Promise<void> {
  await sql.runAsync(
    `UPDATE accounts SET body = json_set(body, '$.user', json(?)) WHERE user_id = ?`,
    [JSON.stringify(user), user.id],
  );
}

export async function deleteAccount(sql: SqlConnection, userId: string): Promise<void> {
  await sql.runAsync('DELETE FROM accounts WHERE user_id = ?', [userId]);
}
