import { expect, it } from 'vitest';
import { cachePreparedStatements } from './cachePreparedStatements';

const QUERY = 'SELECT ? AS value';

/** Each statement returns its parameter, and fails on null. */
function createTestConnection() {
  const statements = [];
  async function prepareAsync() {
    const statement = {
      isFinalized: false,
      async executeAsync([value]) {
        if (value === null || statement.isFinalized) throw new Error('execution failed');
        return { getAllAsync: async () => [{ value }] };
      },
      async finalizeAsync() {
        statement.isFinalized = true;
      },
    };
    statements.push(statement);
    return statement;
  }
  return { statements, connection: cachePreparedStatements({ prepareAsync }) };
}

it('prepares a repeated query once', async () => {
  const { connection, statements } = createTestConnection();
  await connection.getAllAsync(QUERY, [1]);

  const rows = await connection.getAllAsync(QUERY, [2]);

  expect(rows).toEqual([{ value: 2 }]);
  expect(statements).toHaveLength(1);
});

it('replaces a statement that has failed', async () => {
  const { connection, statements } = createTestConnection();
  await expect(connection.runAsync(QUERY, [null])).rejects.toThrow('execution failed');

  await connection.runAsync(QUERY, [1]);

  expect(statements).toMatchObject([{ isFinalized: true }, { isFinalized: false }]);
});
