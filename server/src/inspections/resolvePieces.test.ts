import { randomUUID } from 'node:crypto';
import { it } from '@test/server/factoryFixtures';
import { buildInspection, buildReinspection, buildVoid } from '@test/server/recordBuilders';
import { describeResponse } from '@test/server/TestClient';
import { describe, expect } from 'vitest';

function buildOfflineInspection(factory, pieceCode, overrides = {}) {
  return buildInspection(factory, { pieceId: null, pieceCode, ...overrides });
}

describe('piece codes', () => {
  it.for(['B1-002', 'b1-002', ']Q1B1-002', 'B1-002\r\n'])(
    'resolves %j',
    async (code, { factory, inspectorClient }) => {
      const response = await inspectorClient.post(
        '/inspections',
        buildOfflineInspection(factory, code),
      );

      expect(response.json().record.pieceId).toBe(factory.bundle.pieces[1].id);
    },
  );

  it('refuses an unregistered code', async ({ factory, inspectorClient }) => {
    const response = await inspectorClient.post(
      '/inspections',
      buildOfflineInspection(factory, 'X9'),
    );

    expect(describeResponse(response)).toBe('422 piece_not_found');
  });

  it('prefers pieceId to pieceCode', async ({ factory, inspectorClient }) => {
    const record = buildInspection(factory, { pieceCode: 'B1-005' });

    const response = await inspectorClient.post('/inspections', record);

    expect(response.json().record.pieceId).toBe(factory.bundle.pieces[0].id);
  });

  it('uses pieceCode when no piece has the pieceId', async ({ factory, inspectorClient }) => {
    const record = buildInspection(factory, { pieceId: randomUUID(), pieceCode: 'B1-005' });

    const response = await inspectorClient.post('/inspections', record);

    expect(response.json().record.pieceId).toBe(factory.bundle.pieces[4].id);
  });
});

describe('bundle codes', () => {
  it('assigns each record the next uninspected piece', async ({ factory, inspectorClient }) => {
    await inspectorClient.storeRecords(buildInspection(factory));
    const records = [buildOfflineInspection(factory, 'B1'), buildOfflineInspection(factory, 'B1')];

    const { pieces } = await inspectorClient.storeRecords(...records);

    expect(pieces[1].latestInspections).toMatchObject([{ id: records[0].id }]);
    expect(pieces[2].latestInspections).toMatchObject([{ id: records[1].id }]);
  });

  it('ignores inspections of another type', async ({ factory, inspectorClient }) => {
    await inspectorClient.storeRecords(buildInspection(factory, { type: 'inline' }));

    const { pieces } = await inspectorClient.storeRecords(buildOfflineInspection(factory, 'B1'));

    expect(pieces[0].latestInspections).toHaveLength(2);
  });

  it.for(['altered', 'rejected'])(
    'skips a piece that another stage %s',
    async (result, { factory, inspectorClient }) => {
      await inspectorClient.storeRecords(buildInspection(factory, { type: 'inline', result }));

      const { pieces } = await inspectorClient.storeRecords(buildOfflineInspection(factory, 'B1'));

      expect(pieces[1].latestInspections).toMatchObject([{ type: 'endline' }]);
    },
  );

  it('reuses a piece whose inspection was voided', async ({ factory, inspectorClient }) => {
    const voidedInspection = buildOfflineInspection(factory, 'B1');
    const correction = buildOfflineInspection(factory, 'B1');

    const { pieces } = await inspectorClient.storeRecords(
      voidedInspection,
      buildVoid(voidedInspection),
      correction,
    );

    expect(pieces[0].latestInspections).toMatchObject([{ id: correction.id }]);
  });

  it('closes the ticket of the piece that the alter was assigned', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const alter = buildOfflineInspection(factory, 'B1', { result: 'altered' });
    await inspectorClient.storeRecords(alter);

    await inspectorClient.storeRecords(buildReinspection(alter));

    expect(await storedRows.listRows('repairTickets')).toMatchObject([
      { pieceId: factory.bundle.pieces[0].id, state: 'closed' },
    ]);
  });

  it('refuses a new record but accepts a retry once the bundle is finished', async ({
    factory,
    inspectorClient,
  }) => {
    await factory.createBundle('B2', { quantity: 1 });
    const stored = buildOfflineInspection(factory, 'B2');
    await inspectorClient.storeRecords(stored);

    const { results } = await inspectorClient.uploadBatch([
      stored,
      buildOfflineInspection(factory, 'B2'),
    ]);

    expect(results).toMatchObject([{ status: 200 }, { error: { code: 'bundle_finished' } }]);
  });
});
