import { once } from 'node:events';
import { createServer } from 'node:net';
import { createTestDatabase } from '@test/server/createTestDatabase';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openDatabase } from './openDatabase';

let testDatabase;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
});
afterAll(() => testDatabase.drop());

async function getOpenFailure(urlFields) {
  const url = Object.assign(new URL(testDatabase.databaseUrl), urlFields);
  return openDatabase(url.href).catch(({ message }) => message);
}

async function findClosedPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

describe('openDatabase', () => {
  it('says to start PostgreSQL when it is unreachable', async () => {
    const message = await getOpenFailure({ hostname: '127.0.0.1', port: await findClosedPort() });

    expect(message).toMatch(/^Cannot connect to PostgreSQL at 127\.0\.0\.1.*Start PostgreSQL/);
  });

  it('names a refused login without its password', async () => {
    const message = await getOpenFailure({ username: 'topstitch_missing', password: 'secret' });

    expect(message).toContain('refused the login of user "topstitch_missing"');
    expect(message).not.toContain('secret');
  });

  it('says how to create a missing database', async () => {
    const message = await getOpenFailure({ pathname: 'topstitch_missing' });

    expect(message).toContain('createdb topstitch_missing');
  });

  it('keeps the data of a database that is already migrated', async () => {
    const getState = (database) => database.selectFrom('serverState').selectAll().execute();
    const stateBefore = await getState(testDatabase.database);

    await (await openDatabase(testDatabase.databaseUrl)).destroy();

    expect(await getState(testDatabase.database)).toEqual(stateBefore);
  });
});
