import { createTestDatabase } from '@test/server/createTestDatabase';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { prepareAs } from './preparedStatements';

it('prepares only the query that starts with prepareAs', async () => {
  const { database, drop } = await createTestDatabase();
  onTestFinished(drop);

  const { rows } = await database.connection().execute(async (connection) => {
    await sql`${prepareAs('select_number')} select ${1}::int`.execute(connection);
    return sql`select name from pg_prepared_statements`.execute(connection);
  });

  expect(rows).toEqual([{ name: 'select_number' }]);
});
