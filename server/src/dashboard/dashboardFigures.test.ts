import { beforeAll, describe, expect, it } from 'vitest';
import { createDashboardFixture, TEST_DATE } from '@test/dashboard/createDashboardFixture';
import { createTestServer } from '@test/server/createTestServer';
import {
  buildDefect,
  buildInspection,
  buildReinspection,
  buildVoid,
} from '@test/server/recordBuilders';

let testServer;
beforeAll(async () => {
  testServer = await createTestServer();
  return testServer.close;
});

describe('dashboard figures', () => {
  it('acceptance check 9: returns DHU 7.0 for 14 defects in 200 pieces', async () => {
    const { factory, storeInspections, getDashboard } = await createDashboardFixture(testServer);
    await storeInspections(192);
    await storeInspections(6, { result: 'altered', defects: [buildDefect(factory, { count: 2 })] });
    await storeInspections(2, { result: 'rejected' });

    const { totals } = await getDashboard();

    expect(totals).toMatchObject({
      inspectedCount: 200,
      passedCount: 192,
      defectiveCount: 6,
      rejectedCount: 2,
      defectCount: 14,
      dhuPercent: 7,
    });
  });

  it("calculates the factory DHU from summed counts, not from the lines' rates", async () => {
    const { factory, storeInspections, getDashboard } = await createDashboardFixture(testServer);
    await storeInspections(9, { lineId: factory.lines[1].id });
    await storeInspections(1, { lineId: factory.lines[2].id, result: 'altered' });

    const { totals } = await getDashboard();

    expect(totals.dhuPercent).toBe(10);
  });

  it('ranks the lines by DHU', async () => {
    const { factory, storeInspections, getDashboard } = await createDashboardFixture(testServer);
    await storeInspections(1, { lineId: factory.lines[1].id });
    await storeInspections(1, { lineId: factory.lines[2].id, result: 'altered' });

    const { lineTotals } = await getDashboard();

    expect(lineTotals.map((line) => [line.lineName, line.dhuPercent])).toEqual([
      ['Line 3', 100],
      ['Line 2', 0],
      ['Line 1', null],
    ]);
  });

  it('ranks the defect types by their non-voided defects', async () => {
    const { factory, inspector, storeInspections, getDashboard } =
      await createDashboardFixture(testServer);
    const [brokenStitch, fabricHole] = factory.defectTypes;
    const [voidedInspection] = await storeInspections(3, { result: 'altered' });
    await storeInspections(1, {
      result: 'rejected',
      defects: [buildDefect(factory, { defectTypeId: fabricHole.id, count: 3 })],
    });
    await inspector.storeRecords(buildVoid(voidedInspection));

    const { topDefectTypes } = await getDashboard();

    expect(topDefectTypes).toEqual([
      { defectTypeId: fabricHole.id, defectCount: 3 },
      { defectTypeId: brokenStitch.id, defectCount: 2 },
    ]);
  });

  it('counts a piece that two devices altered as one open repair', async () => {
    const { factory, inspector, storeInspections, getDashboard } =
      await createDashboardFixture(testServer);
    const [repaired, { pieceId, pieceCode, createdAt }] = await storeInspections(2, {
      result: 'altered',
    });
    await inspector.storeRecords(
      buildReinspection(repaired),
      buildInspection(factory, { pieceId, pieceCode, createdAt, result: 'altered' }),
    );

    const dashboard = await getDashboard();

    expect(dashboard).toMatchObject({
      openRepairCount: 1,
      totals: { defectiveCount: 3, repairedCount: 1 },
    });
  });

  it('agrees with the Production Summary and the QC report for the same filters', async () => {
    const { factory, inspector, manager, storeInspections, getDashboard } =
      await createDashboardFixture(testServer);
    const [repaired, rejectedAfterRepair, voided] = await storeInspections(4, {
      result: 'altered',
    });
    await storeInspections(5);
    await storeInspections(1, { type: 'inline' });
    await storeInspections(1, { lineId: factory.lines[1].id });
    await inspector.storeRecords(
      buildReinspection(repaired),
      buildReinspection(rejectedAfterRepair, { outcome: 'rejected' }),
      buildVoid(voided),
    );
    const filters = { lineId: factory.lines[0].id, shiftId: factory.dayShift.id, type: 'endline' };
    const reportQuery = { ...filters, startDate: TEST_DATE, endDate: TEST_DATE };

    const { totals } = await getDashboard(filters);
    const summary = await manager.get('/reports/production-summary', reportQuery);
    const qcReport = await manager.get('/reports/qc-performance', reportQuery);

    expect(totals).toMatchObject({
      inspectedCount: 8,
      dhuPercent: 37.5,
      rejectedAfterRepairCount: 1,
    });
    expect(summary.json().totals).toEqual(totals);
    expect(qcReport.json().totals).toEqual(totals);
  });

  it("uses each shift's current production date when no parameter is given", async () => {
    const { factory, manager, storeInspections } = await createDashboardFixture(testServer);
    await storeInspections(1);
    await storeInspections(2, {
      shiftId: factory.nightShift.id,
      createdAt: '2026-07-13T02:00:00+06:00',
    });
    await storeInspections(4, { createdAt: '2026-07-12T12:00:00+06:00' });

    const response = await manager.get('/dashboard');

    expect(response.json()).toMatchObject({ date: TEST_DATE, totals: { inspectedCount: 3 } });
  });
});

describe('dashboard access', () => {
  it('refuses an inspector', async () => {
    const { inspector } = await createDashboardFixture(testServer);

    expect((await inspector.get('/dashboard')).statusCode).toBe(403);
  });

  it("refuses a line that is not the supervisor's", async () => {
    const { factory, supervisor } = await createDashboardFixture(testServer);

    const response = await supervisor.get('/dashboard', { lineId: factory.lines[2].id });

    expect(response.statusCode).toBe(403);
  });

  it('gives a supervisor no figure or notice of an unassigned line', async () => {
    const { factory, supervisor, storeInspections } = await createDashboardFixture(testServer);
    await storeInspections(3, { lineId: factory.lines[2].id, result: 'altered' });
    testServer.setCurrentTime('2026-07-13T12:30:00+06:00');

    const response = await supervisor.get('/dashboard');

    expect(response.json()).toMatchObject({
      totals: { inspectedCount: 0 },
      openRepairCount: 0,
      lineTotals: [{ lineName: 'Line 1' }, { lineName: 'Line 2' }],
      topDefectTypes: [],
      repeatingDefects: [],
      silentDevices: [],
    });
  });

  it("gives a manager nothing for another factory's line and shift", async () => {
    const otherFixture = await createDashboardFixture(testServer);
    await otherFixture.storeInspections(1);
    await otherFixture.putTarget({ pieces: 800 });
    const { getDashboard } = await createDashboardFixture(testServer);
    const { lines, dayShift } = otherFixture.factory;

    const dashboard = await getDashboard({ lineId: lines[0].id, shiftId: dayShift.id });

    expect(dashboard).toMatchObject({
      totals: { inspectedCount: 0 },
      targetCount: null,
      lineTotals: [],
      hourlyTotals: [],
    });
  });
});
