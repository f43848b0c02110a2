import { it } from '@test/server/factoryFixtures';
import { buildDefect, buildInspection } from '@test/server/recordBuilders';
import { describeResponse } from '@test/server/TestClient';
import { describe, expect } from 'vitest';

describe('POST /inspections', () => {
  it('counts a pass and returns its bundle', async ({ factory, inspectorClient, storedRows }) => {
    const record = buildInspection(factory);

    const body = (await inspectorClient.post('/inspections', record)).json();

    expect(body.record).toMatchObject({ id: record.id, operation: 'Final check' });
    expect(body.bundles).toMatchObject([{ code: 'B1', version: 2 }]);
    expect(body.pieces).toHaveLength(20);
    expect(body.pieces[0].latestInspections).toMatchObject([{ id: record.id, result: 'passed' }]);
    expect(await storedRows.getTotals()).toMatchObject({ inspectedCount: 1, passedCount: 1 });
  });

  it('opens a repair ticket with the defects of an alter', async ({ factory, inspectorClient }) => {
    const defect = buildDefect(factory, {
      count: 2,
      photoIds: [await inspectorClient.storePhoto()],
    });
    const record = buildInspection(factory, { result: 'altered', defects: [defect] });

    const body = (await inspectorClient.post('/inspections', record)).json();

    expect(body.record.defects).toMatchObject([{ status: 'open' }]);
    expect(body.repairTickets).toMatchObject([
      { id: record.repairTicketId, inspectionId: record.id, state: 'open', defects: [defect] },
    ]);
  });

  it('opens no ticket for a reject', async ({ factory, inspectorClient, storedRows }) => {
    await inspectorClient.storeRecords(buildInspection(factory, { result: 'rejected' }));

    expect(await storedRows.listRows('repairTickets')).toEqual([]);
    expect(await storedRows.listRows('defects')).toMatchObject([{ status: 'rejected' }]);
    expect(await storedRows.getTotals()).toMatchObject({ rejectedCount: 1, defectCount: 1 });
  });

  it.for(['altered', 'rejected'])(
    'refuses %s with no defects',
    async (result, { factory, inspectorClient }) => {
      const record = buildInspection(factory, { result, defects: [] });

      const response = await inspectorClient.post('/inspections', record);

      expect(describeResponse(response)).toBe('422 defects_required');
    },
  );

  it('refuses a defect id that occurs twice', async ({ factory, inspectorClient }) => {
    const defect = buildDefect(factory);
    const record = buildInspection(factory, { result: 'altered', defects: [defect, defect] });

    const response = await inspectorClient.post('/inspections', record);

    expect(describeResponse(response)).toBe('400 invalid_request');
  });

  it('gives an alter a new ticket id when its own belongs to another piece', async ({
    factory,
    inspectorClient,
  }) => {
    const first = buildInspection(factory, { result: 'altered' });
    await inspectorClient.storeRecords(first);
    const { repairTicketId } = first;
    const piece = factory.bundle.pieces[1];

    const { repairTickets } = await inspectorClient.storeRecords(
      buildInspection(factory, { piece, result: 'altered', repairTicketId }),
    );

    expect(repairTickets[0]).toMatchObject({ id: repairTicketId, pieceId: first.pieceId });
    expect(repairTickets[1].id).not.toBe(repairTicketId);
  });

  it('keeps the latest inspection of each type and operation', async ({
    factory,
    inspectorClient,
  }) => {
    const newer = buildInspection(factory, { result: 'rejected' });
    const older = buildInspection(factory, { createdAt: '2025-07-13T09:00:00Z' });
    const inline = buildInspection(factory, { type: 'inline' });
    const hemming = buildInspection(factory, { type: 'inline', operation: 'Hemming' });

    const { pieces } = await inspectorClient.storeRecords(newer, older, inline, hemming);

    expect(pieces[0].latestInspections.map(({ id }) => id)).toEqual([
      newer.id,
      inline.id,
      hemming.id,
    ]);
  });

  it('stores SQL and JSON syntax in an operation as text', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const operation = `Đứt chỉ '); -- "\\ {a,b} $1`;

    await inspectorClient.storeRecords(buildInspection(factory, { operation }));

    expect(await storedRows.listRows('hourlyTotals')).toMatchObject([{ operation }]);
  });
});
