import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const PREPARED_COMMENT = '/* prepared */';
/** Every connection keeps each statement's plan in memory. Further queries run unprepared. */
export const MAX_PREPARED_STATEMENT_COUNT = 32;

/**
 * At the start of a query, makes it a prepared statement, which each connection parses once.
 * The query's text must have few variants.
 */
export const preparedMarker = sql.raw(PREPARED_COMMENT);

/** Gives pg a name for each query that has `preparedMarker`, which Kysely has no option for. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    if (!text.trimStart().startsWith(PREPARED_COMMENT)) return undefined;
    if (!namesByText.has(text) && namesByText.size < MAX_PREPARED_STATEMENT_COUNT) {
      namesByText.set(text, `statement_${namesByText.size}`);
    }
    return namesByText.get(text);
  }

  function wrapClient(client: pg.PoolClient): PostgresPoolClient {
    function sendQuery(query: string | pg.Submittable, values?: unknown[]): unknown {
      if (typeof query !== 'string') return client.query(query);
      return client.query({ name: getStatementName(query), text: query, values });
    }

    return {
      query: sendQuery as PostgresPoolClient['query'],
      release: (shouldDestroy) => client.release(shouldDestroy),
    };
  }

  return { connect: async () => wrapClient(await pool.connect()), end: () => pool.end() };
}
