import { sql, type PostgresPool, type PostgresPoolClient, type RawBuilder } from 'kysely';
import type pg from 'pg';

const STATEMENT_NAME_PATTERN = /^\s*\/\* prepare (\w+) \*\//;

/**
 * At the start of a query, makes each connection parse and plan that query once, as the prepared
 * statement `name`. The query's text must not vary.
 */
export function prepareAs(name: string): RawBuilder<unknown> {
  return sql.raw(`/* prepare ${name} */`);
}

function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  function sendQuery(query: string | pg.Submittable, values?: unknown[]): unknown {
    if (typeof query !== 'string') return client.query(query);
    return client.query({ name: STATEMENT_NAME_PATTERN.exec(query)?.[1], text: query, values });
  }

  return {
    query: sendQuery as PostgresPoolClient['query'],
    release: (shouldDestroy) => client.release(shouldDestroy),
  };
}

/** Passes the name from `prepareAs` to pg, which Kysely has no option for. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return { connect: async () => wrapClient(await pool.connect()), end: () => pool.end() };
}
