import type { Database } from '@topstitch/server/database/createDatabase';
import { test } from 'vitest';
import { createTestFactory, type TestFactory } from './createTestFactory';
import { createTestServer, type TestServer } from './createTestServer';
import { StoredRows } from './StoredRows';
import type { TestClient } from './TestClient';

interface FactoryFixtures {
  $file: { testServer: TestServer };
  $test: {
    database: Database;
    factory: TestFactory;
    otherFactory: TestFactory;
    /** The first inspector's session, on the device `device-1`. */
    inspectorClient: TestClient;
    supervisorClient: TestClient;
    storedRows: StoredRows;
  };
}

/** `it` with one server per test file and a new factory per test. */
export const it = test.extend<FactoryFixtures>({
  testServer: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads dependencies from the pattern.
    async ({}, provide) => {
      const testServer = await createTestServer();
      await provide(testServer);
      await testServer.close();
    },
    { scope: 'file' },
  ],
  database: async ({ testServer }, provide) => provide(testServer.database),
  factory: async ({ testServer }, provide) => {
    await provide(await createTestFactory(testServer.database));
    testServer.setCurrentTime(null);
  },
  otherFactory: async ({ database }, provide) => provide(await createTestFactory(database)),
  inspectorClient: async ({ testServer, factory }, provide) =>
    provide(await testServer.signIn(factory.inspector, 'device-1')),
  supervisorClient: async ({ testServer, factory }, provide) =>
    provide(await testServer.signIn(factory.supervisor)),
  storedRows: async ({ database, factory }, provide) =>
    provide(new StoredRows(database, factory.id)),
});
