import { randomUUID } from 'node:crypto';
import { it } from '@test/server/factoryFixtures';
import { buildInspection } from '@test/server/recordBuilders';
import { describeResponse } from '@test/server/TestClient';
import { waitUntil } from '@test/server/testSockets';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { DEFAULT_POOL_SIZE } from '../../database/createPool';
import { MAX_THREAD_TASK_COUNT } from './BatchThread';

function postBatchText(client, payload) {
  const headers = { 'content-type': 'application/json' };
  return client.sendRequest({ method: 'POST', url: '/inspections/batch', headers, payload });
}

describe('POST /inspections/batch', () => {
  it('fails each bad record alone, in request order', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const [first, second, third] = factory.bundle.pieces.map((piece) =>
      buildInspection(factory, { piece }),
    );
    const malformed = { ...second, result: 'lost' };
    const unknownLine = { ...second, id: randomUUID(), lineId: randomUUID() };

    const { results } = await inspectorClient.uploadBatch([
      first,
      malformed,
      7,
      unknownLine,
      third,
    ]);

    expect(results).toMatchObject([
      { id: first.id, status: 200 },
      { id: second.id, status: 400, error: { message: expect.stringContaining('result') } },
      { id: null, status: 400 },
      { id: unknownLine.id, status: 422, error: { code: 'reference_not_found' } },
      { id: third.id, status: 200 },
    ]);
    expect(await storedRows.getTotals()).toMatchObject({ inspectedCount: 2 });
  });

  it('stores a record that occurs twice in a batch once', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const record = buildInspection(factory);

    await inspectorClient.storeRecords(record, record);

    expect(await storedRows.getTotals()).toMatchObject({ inspectedCount: 1 });
  });

  it('stores the batches that arrive while the worker thread is saturated', async ({
    database,
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const pieces = factory.bundle.pieces.slice(0, MAX_THREAD_TASK_COUNT + 1);
    const lockingTransaction = await database.startTransaction().execute();
    await sql`lock table bundles`.execute(lockingTransaction);

    const uploads = pieces.map((piece) =>
      inspectorClient.storeRecords(buildInspection(factory, { piece })),
    );
    await waitUntil(async () => {
      const { rows } = await sql`
        select from pg_stat_activity where datname = current_database() and wait_event = 'relation'
      `.execute(database);
      expect(rows.length).toBeGreaterThan(DEFAULT_POOL_SIZE / 2);
    });
    await lockingTransaction.commit().execute();
    await Promise.all(uploads);

    expect(await storedRows.getTotals()).toMatchObject({ inspectedCount: pieces.length });
  });

  it('accepts an empty batch', async ({ inspectorClient }) => {
    const body = await inspectorClient.uploadBatch([]);

    expect(body).toEqual({ results: [], bundles: [], pieces: [], repairTickets: [] });
  });

  it.for(['', '{"records": [', '{"records": 7}'])(
    'refuses the body %j',
    async (payload, { inspectorClient }) => {
      const response = await postBatchText(inspectorClient, payload);

      expect(describeResponse(response)).toBe('400 invalid_request');
    },
  );

  it('fails a deeply nested record alone', async ({ inspectorClient }) => {
    const nestedArrays = '['.repeat(100_000) + ']'.repeat(100_000);

    const response = await postBatchText(inspectorClient, `{"records": [${nestedArrays}]}`);

    expect(response.json().results).toMatchObject([{ id: null, status: 400 }]);
  });
});
