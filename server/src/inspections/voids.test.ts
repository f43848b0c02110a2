import { it } from '@test/server/factoryFixtures';
import { buildInspection, buildReinspection, buildVoid } from '@test/server/recordBuilders';
import { describeResponse } from '@test/server/TestClient';
import { describe, expect } from 'vitest';

describe('void of an inspection', () => {
  it.for(['passed', 'altered', 'rejected'])(
    'removes a %s result from every figure',
    async (result, { factory, inspectorClient, storedRows }) => {
      const inspection = buildInspection(factory, { result });
      await inspectorClient.storeRecords(inspection);

      const { pieces, repairTickets } = await inspectorClient.storeRecords(buildVoid(inspection));

      expect(pieces[0].latestInspections).toEqual([]);
      expect(repairTickets).toEqual([]);
      expect(await storedRows.getTotals()).toMatchObject({ inspectedCount: 0, defectCount: 0 });
    },
  );

  it('keeps the inspection and who voided it', async ({
    factory,
    inspectorClient,
    supervisorClient,
    storedRows,
  }) => {
    const inspection = buildInspection(factory);
    await inspectorClient.storeRecords(inspection);

    await supervisorClient.storeRecords(
      buildVoid(inspection, { inspectorId: factory.supervisor.id }),
    );

    expect(await storedRows.listRows('inspections')).toMatchObject([{ isVoided: true }]);
    expect(await storedRows.listRows('voids')).toMatchObject([
      { voidedRecordId: inspection.id, inspectorId: factory.supervisor.id },
    ]);
  });

  it('subtracts once when two voids cancel one inspection', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const inspection = buildInspection(factory);
    await inspectorClient.storeRecords(inspection, buildVoid(inspection));

    await inspectorClient.storeRecords(buildVoid(inspection));

    expect(await storedRows.getTotals()).toMatchObject({ passedCount: 0 });
  });

  it('leaves a shared ticket open for the other alter', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const lineId = factory.lines[1].id;
    const firstAlter = buildInspection(factory, { result: 'altered' });
    const secondAlter = buildInspection(factory, { result: 'altered', lineId });
    await inspectorClient.storeRecords(firstAlter, secondAlter);

    const { repairTickets } = await inspectorClient.storeRecords(buildVoid(firstAlter));

    expect(repairTickets).toMatchObject([{ defects: secondAlter.defects }]);
    expect(await storedRows.listRows('repairTickets')).toMatchObject([
      { id: firstAlter.repairTicketId, state: 'open', inspectionId: secondAlter.id, lineId },
    ]);
  });

  it('withdraws a ticket that was already closed', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const alter = buildInspection(factory, { result: 'altered' });
    await inspectorClient.storeRecords(alter, buildReinspection(alter));

    await inspectorClient.storeRecords(buildVoid(alter));

    expect(await storedRows.listRows('repairTickets')).toMatchObject([{ state: 'withdrawn' }]);
    expect(await storedRows.listRows('defects')).toMatchObject([{ status: 'voided' }]);
    expect(await storedRows.getTotals()).toMatchObject({ defectiveCount: 0, repairedCount: 0 });
  });
});

describe('void of a reinspection', () => {
  it.for(['closed', 'rejected'])(
    'reopens a %s ticket',
    async (outcome, { factory, inspectorClient, storedRows }) => {
      const alter = buildInspection(factory, { result: 'altered' });
      const reinspection = buildReinspection(alter, { outcome });
      await inspectorClient.storeRecords(alter, reinspection);

      const { repairTickets } = await inspectorClient.storeRecords(buildVoid(reinspection));

      expect(repairTickets).toMatchObject([{ id: alter.repairTicketId, closedAt: null }]);
      expect(await storedRows.listRows('defects')).toMatchObject([
        { status: 'open', resolvedAt: null },
      ]);
      expect(await storedRows.getTotals()).toMatchObject({
        repairedCount: 0,
        rejectedAfterRepairCount: 0,
      });
    },
  );

  it("lets another device's stored outcome stand", async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const alter = buildInspection(factory, { result: 'altered' });
    const close = buildReinspection(alter);
    const reject = buildReinspection(alter, { outcome: 'rejected' });
    await inspectorClient.storeRecords(alter, close, reject);

    await inspectorClient.storeRecords(buildVoid(close));

    expect(await storedRows.listRows('repairTickets')).toMatchObject([
      { state: 'rejected', reinspectionId: reject.id },
    ]);
  });

  it('merges a newer open ticket into the reopened one', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const olderAlter = buildInspection(factory, { result: 'altered' });
    const close = buildReinspection(olderAlter);
    const newerAlter = buildInspection(factory, { result: 'altered', type: 'inline' });
    await inspectorClient.storeRecords(olderAlter, close, newerAlter);

    const { repairTickets } = await inspectorClient.storeRecords(buildVoid(close));

    const { repairTicketId } = olderAlter;
    expect(repairTickets).toMatchObject([
      { id: repairTicketId, defects: [...olderAlter.defects, ...newerAlter.defects] },
    ]);
    expect(await storedRows.listRows('defects')).toMatchObject([
      { repairTicketId, status: 'open' },
      { repairTicketId, status: 'open' },
    ]);
  });
});

describe('void permissions', () => {
  it.for([
    ['secondInspector', 'passed', '200'],
    ['secondInspector', 'rejected', '422 supervisor_required'],
    ['inspector', 'rejected', '200'],
    ['supervisor', 'rejected', '200'],
  ])(
    "answers the %s's void of the inspector's %s result with %s",
    async ([userKey, result, expected], { testServer, factory, inspectorClient }) => {
      const inspection = buildInspection(factory, { result });
      await inspectorClient.storeRecords(inspection);
      const user = factory[userKey];
      const client = await testServer.signIn(user);

      const response = await client.post(
        '/inspections',
        buildVoid(inspection, { inspectorId: user.id }),
      );

      expect(describeResponse(response)).toBe(expected);
    },
  );

  it("requires a supervisor for another user's reject after repair", async ({
    testServer,
    factory,
    inspectorClient,
  }) => {
    const alter = buildInspection(factory, { result: 'altered' });
    const reject = buildReinspection(alter, { outcome: 'rejected' });
    await inspectorClient.storeRecords(alter, reject);
    const client = await testServer.signIn(factory.secondInspector);

    const response = await client.post(
      '/inspections',
      buildVoid(reject, { inspectorId: factory.secondInspector.id }),
    );

    expect(describeResponse(response)).toBe('422 supervisor_required');
  });

  it('refuses a void of a void', async ({ factory, inspectorClient }) => {
    const inspection = buildInspection(factory);
    const firstVoid = buildVoid(inspection);
    await inspectorClient.storeRecords(inspection, firstVoid);

    const response = await inspectorClient.post('/inspections', buildVoid(firstVoid));

    expect(describeResponse(response)).toBe('422 record_not_found');
  });
});
