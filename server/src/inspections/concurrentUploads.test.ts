import { it } from '@test/server/factoryFixtures';
import { buildInspection, buildMeasurement, buildReinspection } from '@test/server/recordBuilders';
import { describe, expect } from 'vitest';

function buildAlters(factory) {
  return factory.bundle.pieces
    .slice(0, 6)
    .map((piece) => buildInspection(factory, { piece, result: 'altered' }));
}

describe('concurrent uploads', () => {
  it('gives two alters of one piece one shared ticket', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const records = [...buildAlters(factory), ...buildAlters(factory)];

    await Promise.all(records.map((record) => inspectorClient.storeRecords(record)));

    const { repairTickets } = (await inspectorClient.get('/scan-codes', { code: 'B1' })).json();
    expect(repairTickets.map(({ defects }) => defects.length)).toEqual([2, 2, 2, 2, 2, 2]);
    expect(await storedRows.listRows('repairTickets')).toHaveLength(6);
    expect(await storedRows.getTotals()).toMatchObject({ defectiveCount: 12 });
  });

  it('stores both outcomes of one ticket and counts one', async ({
    factory,
    inspectorClient,
    supervisorClient,
    storedRows,
  }) => {
    const alters = buildAlters(factory);
    await inspectorClient.storeRecords(...alters);
    const reject = { outcome: 'rejected', inspectorId: factory.supervisor.id };

    await Promise.all(
      alters.flatMap((alter) => [
        inspectorClient.storeRecords(buildReinspection(alter)),
        supervisorClient.storeRecords(buildReinspection(alter, reject)),
      ]),
    );

    const { repairedCount, rejectedAfterRepairCount } = await storedRows.getTotals();
    expect(repairedCount + rejectedAfterRepairCount).toBe(6);
    expect(await storedRows.listRows('reinspections')).toHaveLength(12);
  });

  it('stores a record once when its retries overlap', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const record = buildInspection(factory, { pieceId: null, pieceCode: 'B1' });

    await Promise.all(Array.from({ length: 8 }, () => inspectorClient.storeRecords(record)));

    expect(await storedRows.getTotals()).toMatchObject({ inspectedCount: 1 });
  });

  it('assigns distinct pieces to records of one bundle code', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const records = Array.from({ length: 8 }, () =>
      buildInspection(factory, { pieceId: null, pieceCode: 'B1' }),
    );

    await Promise.all(records.map((record) => inspectorClient.storeRecords(record)));

    const inspections = await storedRows.listRows('inspections');
    expect(new Set(inspections.map(({ pieceId }) => pieceId)).size).toBe(8);
  });

  it('accepts one of several records that race with one id in different bundles', async ({
    factory,
    inspectorClient,
  }) => {
    const { id } = buildInspection(factory);
    const bundles = await Promise.all(
      ['B2', 'B3', 'B4', 'B5'].map((code) => factory.createBundle(code)),
    );

    const responses = await Promise.all(
      bundles.map(({ pieces }) =>
        inspectorClient.post('/inspections', buildInspection(factory, { id, piece: pieces[0] })),
      ),
    );

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409, 409, 409]);
  });

  it('counts every record of batches that reach the same totals in opposite orders', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const bundles = await Promise.all(
      Array.from({ length: 10 }, (_, index) => factory.createBundle(`C${index}`)),
    );
    const batches = bundles.map(({ pieces }, bundleIndex) => {
      const records = pieces.map((piece, index) =>
        buildInspection(factory, {
          piece,
          operation: `Operation ${index}`,
          measurements: [buildMeasurement(factory.style.specs[0], '50')],
        }),
      );
      return bundleIndex % 2 === 0 ? records : records.reverse();
    });

    await Promise.all(batches.map((records) => inspectorClient.storeRecords(...records)));

    expect(await storedRows.getTotals()).toMatchObject({ inspectedCount: 200 });
  });
});
