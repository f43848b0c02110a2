import { createTestDatabase } from '@test/server/createTestDatabase';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { MAX_PREPARED_STATEMENT_COUNT, preparedMarker } from './preparedStatements';

async function listPreparedStatements(queries) {
  const { database, drop } = await createTestDatabase();
  onTestFinished(drop);
  const { rows } = await database.connection().execute(async (connection) => {
    for (const query of queries) await query.execute(connection);
    return sql`select statement from pg_prepared_statements`.execute(connection);
  });
  return rows.map(({ statement }) => statement);
}

it('prepares only a marked query, once for all its parameters', async () => {
  const statements = await listPreparedStatements([
    sql`${preparedMarker} select ${1}::int`,
    sql`${preparedMarker} select ${2}::int`,
    sql`select ${3}::text`,
  ]);

  expect(statements).toEqual(['/* prepared */ select $1::int']);
});

it('runs the queries beyond the limit unprepared', async () => {
  const queries = Array.from(
    { length: MAX_PREPARED_STATEMENT_COUNT + 1 },
    (_value, index) => sql`${preparedMarker} select ${sql.lit(index)}`,
  );

  expect(await listPreparedStatements(queries)).toHaveLength(MAX_PREPARED_STATEMENT_COUNT);
});
