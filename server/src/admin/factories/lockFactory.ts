import { getCodeKey } from '@topstitch/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/createDatabase';

/**
 * Waits for other admin commands that change the factory, and excludes them until `transaction`
 * ends. It is an advisory lock, so devices keep syncing.
 */
export async function lockFactory(transaction: Database, factoryCode: string): Promise<void> {
  const lockName = `admin ${getCodeKey(factoryCode)}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}
