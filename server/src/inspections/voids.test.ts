import { it } from '@test/server/factoryFixtures';
import { buildInspection, buildReinspection, buildVoid } from '@test/server/recordBuilders';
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

  it('reopens a ticket that two devices closed', async ({ factory, inspectorClient }) => {
    const alter = buildInspection(factory, { result: 'altered' });
    const firstClose = buildReinspection(alter);
    await inspectorClient.storeRecords(alter, firstClose, buildReinspection(alter));

    const { repairTickets } = await inspectorClient.storeRecords(buildVoid(firstClose));

    expect(repairTickets).toMatchObject([{ id: alter.repairTicketId, state: 'open' }]);
  });

  it('changes the result of a ticket that two devices closed', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const alter = buildInspection(factory, { result: 'altered' });
    const firstClose = buildReinspection(alter);
    await inspectorClient.storeRecords(alter, firstClose, buildReinspection(alter));
    const reject = buildReinspection(alter, { outcome: 'rejected' });

    await inspectorClient.storeRecords(buildVoid(firstClose), reject);

    expect(await storedRows.listRows('repairTickets')).toMatchObject([
      { state: 'rejected', reinspectionId: reject.id },
    ]);
    expect(await storedRows.getTotals()).toMatchObject({
      repairedCount: 0,
      rejectedAfterRepairCount: 1,
    });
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
