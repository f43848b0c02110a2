import { runMaintenanceStatement } from '@test/server/createTestDatabase';
import { it } from '@test/server/factoryFixtures';
import { buildInspection } from '@test/server/recordBuilders';
import { describeResponse } from '@test/server/TestClient';
import { connectSocket, waitUntil } from '@test/server/testSockets';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { createServer } from './createServer';

/** Runs `operation` while the test's database has no connections and refuses new ones. */
async function runDuringOutage({ databaseName }, operation) {
  const allowConnections = (isAllowed) =>
    runMaintenanceStatement(
      sql`alter database ${sql.id(databaseName)} allow_connections ${sql.lit(isAllowed)}`,
    );
  await allowConnections(false);
  await runMaintenanceStatement(
    sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = ${databaseName}`,
  );
  try {
    return await operation();
  } finally {
    await allowConnections(true);
  }
}

describe('database outage', () => {
  it.beforeEach(({ testServer }) => {
    testServer.server.log.level = 'silent';
  });

  it('answers 503, which keeps a record pending', async ({
    testServer,
    factory,
    inspectorClient,
  }) => {
    const responses = await runDuringOutage(testServer, () =>
      Promise.all([
        inspectorClient.get('/health'),
        inspectorClient.post('/inspections', buildInspection(factory)),
      ]),
    );

    expect(responses.map(describeResponse)).toEqual([
      '503 database_unavailable',
      '503 database_unavailable',
    ]);
  });

  it.for([
    ['/inspections', (record) => record],
    ['/inspections/batch', (record) => ({ records: [record] })],
  ])(
    'answers 503 when %s loses its connection mid-transaction',
    async ([url, buildBody], { database, factory, inspectorClient }) => {
      const lockingTransaction = await database.startTransaction().execute();
      await sql`lock table hourly_totals`.execute(lockingTransaction);
      const upload = inspectorClient
        .post(url, buildBody(buildInspection(factory)))
        .then(describeResponse);

      await waitUntil(async () => {
        const { rows } = await sql`
        select pg_terminate_backend(pid, 10000) from pg_stat_activity
        where datname = current_database() and wait_event = 'relation'
      `.execute(database);
        expect(rows).toHaveLength(1);
      });
      await lockingTransaction.commit().execute();

      expect(await upload).toBe('503 database_unavailable');
    },
  );

  it('stores records and publishes events afterwards', async ({
    testServer,
    factory,
    inspectorClient,
  }) => {
    const { databaseUrl, photoDirectory } = testServer;
    const secondServer = await createServer({ databaseUrl, photoDirectory });
    const url = await secondServer.listen({ host: '127.0.0.1', port: 0 });
    const { updatedLineIds } = await connectSocket(url, inspectorClient.token);

    await runDuringOutage(testServer, () => inspectorClient.get('/health'));

    await waitUntil(async () => {
      await inspectorClient.storeRecords(buildInspection(factory));
      expect(updatedLineIds).toContain(factory.lines[0].id);
    });
    expect(describeResponse(await inspectorClient.get('/health'))).toBe('200');
    await secondServer.close();
  });
});

describe('createServer', () => {
  it('closes at once after it was created', async ({ testServer }) => {
    const { databaseUrl, photoDirectory } = testServer;
    const server = await createServer({ databaseUrl, photoDirectory });

    await expect(server.close()).resolves.toBeUndefined();
  });

  it('compresses reference data', async ({ factory, inspectorClient }) => {
    await factory.createBundle('B2', { quantity: 100 });
    const headers = { 'accept-encoding': 'gzip, br' };

    const response = await inspectorClient.sendRequest({ url: '/reference-data', headers });

    expect(response.headers['content-encoding']).toBe('gzip');
  });
});
