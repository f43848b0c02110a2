import { randomUUID } from 'node:crypto';
import { it } from '@test/server/factoryFixtures';
import { buildInspection, buildReinspection, buildVoid } from '@test/server/recordBuilders';
import { describeResponse } from '@test/server/TestClient';
import { updateRow } from '@test/server/updateRow';
import { describe, expect } from 'vitest';

function buildUnregisteredAlter(factory, overrides = {}) {
  return buildInspection(factory, {
    pieceId: null,
    pieceCode: 'B9-001',
    result: 'altered',
    ...overrides,
  });
}

async function listFailedRecords(client) {
  return (await client.get('/failed-records')).json().failedRecords;
}

async function getUploadStatuses(client, ...records) {
  return (await client.uploadBatch(records)).results.map(({ status }) => status);
}

describe('GET /failed-records', () => {
  it('lists a resent failure once, with its reason', async ({
    factory,
    inspectorClient,
    supervisorClient,
  }) => {
    const record = buildUnregisteredAlter(factory);

    await inspectorClient.post('/inspections', record);
    await inspectorClient.post('/inspections', record);

    expect(await listFailedRecords(supervisorClient)).toMatchObject([
      { id: record.id, lineId: record.lineId, record, error: { code: 'piece_not_found' } },
    ]);
  });

  it("omits a failure and its follow-up on another supervisor's line", async ({
    factory,
    inspectorClient,
    supervisorClient,
  }) => {
    const alter = buildUnregisteredAlter(factory, { lineId: factory.lines[2].id });

    await inspectorClient.uploadBatch([alter, buildReinspection(alter)]);

    expect(await listFailedRecords(supervisorClient)).toEqual([]);
  });
});

describe('resending a failed record', () => {
  it('stores an alter and its Close once the bundle is imported', async ({
    factory,
    inspectorClient,
    supervisorClient,
    storedRows,
  }) => {
    const alter = buildUnregisteredAlter(factory);
    const close = buildReinspection(alter);
    const firstStatuses = await getUploadStatuses(inspectorClient, alter, close);
    await factory.createBundle('B9');

    await inspectorClient.storeRecords(alter, close);

    expect(firstStatuses).toEqual([422, 422]);
    expect(await listFailedRecords(supervisorClient)).toEqual([]);
    expect(await storedRows.getTotals()).toMatchObject({ defectiveCount: 1, repairedCount: 1 });
  });

  it('stores a record once its photo arrives', async ({ factory, inspectorClient }) => {
    const record = buildInspection(factory, { result: 'rejected', photoIds: [randomUUID()] });
    const firstResponse = await inspectorClient.post('/inspections', record);
    await inspectorClient.storePhoto(record.photoIds[0]);

    const secondResponse = await inspectorClient.post('/inspections', record);

    expect([firstResponse, secondResponse].map(describeResponse)).toEqual([
      '422 photo_not_found',
      '200',
    ]);
  });

  it('stores a Close once its alter arrives', async ({ factory, inspectorClient }) => {
    const alter = buildInspection(factory, { result: 'altered' });
    const close = buildReinspection(alter);
    const firstResponse = await inspectorClient.post('/inspections', close);
    await inspectorClient.storeRecords(alter);

    const secondResponse = await inspectorClient.post('/inspections', close);

    expect([firstResponse, secondResponse].map(describeResponse)).toEqual([
      '422 record_not_found',
      '200',
    ]);
  });
});

describe('voiding a failed record', () => {
  it('voids the stored record when a race also left it failed', async ({
    database,
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const stored = buildInspection(factory);
    const failed = buildUnregisteredAlter(factory);
    await inspectorClient.uploadBatch([stored, failed]);
    await updateRow(database, 'failedRecords', failed.id, { id: stored.id });

    await inspectorClient.storeRecords(buildVoid(stored));

    expect(await storedRows.getTotals()).toMatchObject({ inspectedCount: 0 });
    expect(await storedRows.listRows('failedRecords')).toEqual([]);
  });

  it('acknowledges an offline undo of an unregistered code', async ({
    factory,
    inspectorClient,
    supervisorClient,
  }) => {
    const record = buildUnregisteredAlter(factory);

    const statuses = await getUploadStatuses(inspectorClient, record, buildVoid(record));

    expect(statuses).toEqual([200, 200]);
    expect(await listFailedRecords(supervisorClient)).toEqual([]);
  });

  it('also clears its failed follow-up', async ({ factory, inspectorClient, supervisorClient }) => {
    const alter = buildUnregisteredAlter(factory);
    await inspectorClient.uploadBatch([alter, buildReinspection(alter)]);

    await inspectorClient.storeRecords(buildVoid(alter));

    expect(await listFailedRecords(supervisorClient)).toEqual([]);
  });

  it('keeps it out of the figures when it is resent after the import', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const record = buildUnregisteredAlter(factory);
    await inspectorClient.storeRecords(record, buildVoid(record));
    await factory.createBundle('B9');

    const response = await inspectorClient.post('/inspections', record);

    expect(describeResponse(response)).toBe('200');
    expect(await storedRows.getTotals()).toMatchObject({ inspectedCount: 0 });
  });
});

describe('DELETE /failed-records/:id', () => {
  it('makes a resend answer 410, even after the import', async ({
    factory,
    inspectorClient,
    supervisorClient,
  }) => {
    const record = buildUnregisteredAlter(factory);
    await inspectorClient.post('/inspections', record);

    await supervisorClient.delete(`/failed-records/${record.id}`);
    await factory.createBundle('B9');

    expect(describeResponse(await inspectorClient.post('/inspections', record))).toBe(
      '410 record_deleted',
    );
  });

  it('deletes the follow-ups, whether sent before or after', async ({
    factory,
    inspectorClient,
    supervisorClient,
  }) => {
    const alter = buildUnregisteredAlter(factory);
    const close = buildReinspection(alter);
    await inspectorClient.uploadBatch([alter, close]);

    await supervisorClient.delete(`/failed-records/${alter.id}`);

    expect(await listFailedRecords(supervisorClient)).toEqual([]);
    expect(
      await getUploadStatuses(inspectorClient, close, buildVoid(close), buildVoid(alter)),
    ).toEqual([410, 410, 410]);
  });

  it('answers 204 again when it is retried', async ({
    factory,
    inspectorClient,
    supervisorClient,
  }) => {
    const record = buildUnregisteredAlter(factory);
    await inspectorClient.post('/inspections', record);
    await supervisorClient.delete(`/failed-records/${record.id}`);

    const response = await supervisorClient.delete(`/failed-records/${record.id}`);

    expect(describeResponse(response)).toBe('204');
  });
});
