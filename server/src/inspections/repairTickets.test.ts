import { it } from '@test/server/factoryFixtures';
import { buildInspection, buildReinspection } from '@test/server/recordBuilders';
import { describeResponse } from '@test/server/TestClient';
import { describe, expect } from 'vitest';

describe('reinspection', () => {
  it('closes the ticket and resolves its defects', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const alter = buildInspection(factory, { result: 'altered' });
    await inspectorClient.storeRecords(alter);
    const close = buildReinspection(alter);

    const { repairTickets, pieces } = await inspectorClient.storeRecords(close);

    expect(repairTickets).toEqual([]);
    expect(pieces[0].latestInspections[0].endedRepairTicket).toMatchObject({
      state: 'closed',
      reinspectionId: close.id,
      closedBy: factory.inspector.id,
    });
    expect(await storedRows.listRows('defects')).toMatchObject([
      { status: 'resolved', resolvedAt: close.createdAt },
    ]);
  });

  it('applies an offline alter and its Close from one batch', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const alter = buildInspection(factory, { result: 'altered' });

    await inspectorClient.storeRecords(alter, buildReinspection(alter));

    expect(await storedRows.listRows('repairTickets')).toMatchObject([{ state: 'closed' }]);
    expect(await storedRows.listRows('defects')).toMatchObject([{ status: 'resolved' }]);
  });

  it("counts a repair under the alter's hour and changes no other figure", async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const alter = buildInspection(factory, {
      result: 'altered',
      createdAt: '2025-07-13T04:30:00Z',
    });
    await inspectorClient.storeRecords(alter);
    const [totalsBefore] = await storedRows.listRows('hourlyTotals');

    await inspectorClient.storeRecords(buildReinspection(alter));

    expect(await storedRows.listRows('hourlyTotals')).toEqual([
      { ...totalsBefore, repairedCount: 1 },
    ]);
  });

  it('counts a reject after repair apart from rejects', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const alter = buildInspection(factory, { result: 'altered' });
    await inspectorClient.storeRecords(alter);

    await inspectorClient.storeRecords(buildReinspection(alter, { outcome: 'rejected' }));

    expect(await storedRows.listRows('defects')).toMatchObject([{ status: 'rejected' }]);
    expect(await storedRows.getTotals()).toMatchObject({
      defectiveCount: 1,
      rejectedCount: 0,
      rejectedAfterRepairCount: 1,
    });
  });

  it('stores a second outcome and keeps the first', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const alter = buildInspection(factory, { result: 'altered' });
    await inspectorClient.storeRecords(alter, buildReinspection(alter));

    await inspectorClient.storeRecords(buildReinspection(alter, { outcome: 'rejected' }));

    expect(await storedRows.listRows('reinspections')).toHaveLength(2);
    expect(await storedRows.listRows('repairTickets')).toMatchObject([{ state: 'closed' }]);
  });

  it('closes a shared ticket through either alter', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const secondAlter = buildInspection(factory, { result: 'altered' });
    await inspectorClient.storeRecords(
      buildInspection(factory, { result: 'altered' }),
      secondAlter,
    );

    await inspectorClient.storeRecords(buildReinspection(secondAlter));

    expect(await storedRows.listRows('defects')).toMatchObject([
      { status: 'resolved' },
      { status: 'resolved' },
    ]);
    expect(await storedRows.getTotals()).toMatchObject({ defectiveCount: 2, repairedCount: 1 });
  });

  it("leaves a newer ticket open when an older ticket's Close arrives late", async ({
    factory,
    inspectorClient,
  }) => {
    const olderAlter = buildInspection(factory, { result: 'altered' });
    const newerAlter = buildInspection(factory, { result: 'altered', type: 'inline' });
    await inspectorClient.storeRecords(olderAlter, buildReinspection(olderAlter), newerAlter);

    const { repairTickets } = await inspectorClient.storeRecords(buildReinspection(olderAlter));

    expect(repairTickets).toMatchObject([{ id: newerAlter.repairTicketId }]);
  });

  it('refuses a reinspection of a pass', async ({ factory, inspectorClient }) => {
    const pass = buildInspection(factory);
    await inspectorClient.storeRecords(pass);

    const response = await inspectorClient.post('/inspections', buildReinspection(pass));

    expect(describeResponse(response)).toBe('422 record_not_found');
  });
});
