import type { Database } from './createDatabase';
import { getErrorCode } from './databaseErrors';

const DEADLOCK_DETECTED = '40P01';
const UNIQUE_VIOLATION = '23505';
const MAX_ATTEMPT_COUNT = 4;

/**
 * Runs `operation` in a transaction, and again after a deadlock or after a conflict on a
 * key that a concurrent transaction committed first.
 */
export async function runRetryingTransaction<Result>(
  database: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await database.transaction().execute(operation);
    } catch (error) {
      const isRetryable = [DEADLOCK_DETECTED, UNIQUE_VIOLATION].includes(getErrorCode(error));
      if (!isRetryable || attempt === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
