import type { SQLiteDatabase, SQLiteExecuteAsyncResult, SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../device/types';

/**
 * Prepares each query once; expo-sqlite's own shorthands spend two more native calls on preparing and
 * finalizing it. Queries must be constants, and must run one at a time, as `Database` ensures.
 */
export function cachePreparedStatements(
  database: Pick<SQLiteDatabase, 'execAsync' | 'prepareAsync'>,
): SqlConnection {
  const statementsByQuery = new Map<string, SQLiteStatement>();

  async function executeQuery<Row>(
    query: string,
    parameters: SqlValue[],
  ): Promise<SQLiteExecuteAsyncResult<Row>> {
    const statement = statementsByQuery.get(query) ?? (await database.prepareAsync(query));
    statementsByQuery.set(query, statement);
    try {
      return await statement.executeAsync<Row>(parameters);
    } catch (error) {
      statementsByQuery.delete(query);
      // Finalizing a failed statement reports its error again.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    execAsync: (query) => database.execAsync(query),
    // Steps once, so a query that returns rows would stay open and block the next COMMIT.
    runAsync: executeQuery,
    async getAllAsync<Row>(query: string, parameters: SqlValue[]) {
      const result = await executeQuery<Row>(query, parameters);
      return result.getAllAsync();
    },
  };
}
