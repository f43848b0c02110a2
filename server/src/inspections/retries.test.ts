import { it } from '@test/server/factoryFixtures';
import {
  buildInspection,
  buildMeasurement,
  buildReinspection,
  buildVoid,
} from '@test/server/recordBuilders';
import { describeResponse } from '@test/server/TestClient';
import { describe, expect } from 'vitest';

/** The server derives the piece and operation of this alter, and normalizes its time and values. */
function buildUnresolvedAlter(factory) {
  const [firstSpec, secondSpec] = factory.style.specs;
  return buildInspection(factory, {
    result: 'altered',
    pieceId: null,
    createdAt: '2026-07-13T10:42:00+06:00',
    catalogVersion: 1,
    measurements: [buildMeasurement(secondSpec, '38 1/2'), buildMeasurement(firstSpec, '50,50')],
  });
}

describe('a retry', () => {
  it('stores one inspection and one ticket when an alter is retried', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const record = buildInspection(factory, { result: 'altered' });

    const firstResponse = await inspectorClient.post('/inspections', record);
    const retryResponse = await inspectorClient.post('/inspections', record);

    expect(retryResponse.json()).toEqual(firstResponse.json());
    expect(await storedRows.listRows('inspections')).toHaveLength(1);
    expect(await storedRows.listRows('repairTickets')).toHaveLength(1);
    expect(await storedRows.getTotals()).toMatchObject({ inspectedCount: 1 });
  });

  it('treats a null field as absent on a retry', async ({ factory, inspectorClient }) => {
    const record = buildInspection(factory);
    await inspectorClient.storeRecords(record);

    const response = await inspectorClient.post('/inspections', { operation: null, ...record });

    expect(describeResponse(response)).toBe('200');
  });

  it('accepts the retry of a record that was stored without isBundleScan', async ({
    factory,
    inspectorClient,
  }) => {
    const record = buildInspection(factory, { operation: 'Final check' });
    await inspectorClient.storeRecords(record);

    const response = await inspectorClient.post('/inspections', { ...record, isBundleScan: true });

    expect(describeResponse(response)).toBe('200');
  });

  it('refuses the same id with other content', async ({ factory, inspectorClient }) => {
    const record = buildInspection(factory);
    await inspectorClient.storeRecords(record);

    const { results } = await inspectorClient.uploadBatch([
      { ...record, type: 'inline' },
      buildVoid(record, { id: record.id }),
    ]);

    expect(results).toMatchObject([{ status: 409 }, { status: 409 }]);
  });
});

describe("a response's own record", () => {
  it.for(['inspection', 'reinspection', 'void'])(
    'is a retry of its %s',
    async (recordType, { factory, inspectorClient }) => {
      const alter = buildUnresolvedAlter(factory);
      await inspectorClient.storeRecords(alter);
      const recordsByType = {
        inspection: alter,
        reinspection: buildReinspection(alter, { createdAt: '2999-01-01T00:00:00Z' }),
        void: buildVoid(alter),
      };
      const body = (await inspectorClient.post('/inspections', recordsByType[recordType])).json();

      const response = await inspectorClient.post('/inspections', body.record);

      expect(response.json()).toEqual(body);
    },
  );

  it.for([
    ['operation', (record) => (record.operation = 'Hemming')],
    ['time', (record) => (record.createdAt = '2026-07-13T10:42:00Z')],
    ['defect count', (record) => (record.defects[0].count = 2)],
    ['measured value', (record) => (record.measurements[0].value = '39')],
  ])('is a conflict with another %s', async ([, editRecord], { factory, inspectorClient }) => {
    const alter = buildUnresolvedAlter(factory);
    const { record } = (await inspectorClient.post('/inspections', alter)).json();
    editRecord(record);

    const response = await inspectorClient.post('/inspections', record);

    expect(describeResponse(response)).toBe('409 record_conflict');
  });
});
