import { MAX_SUMMARY_ROWS } from '@topstitch/domain';
import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';
import { createDashboardFixture } from '@test/dashboard/createDashboardFixture';
import { createTestServer } from '@test/server/createTestServer';
import { buildVoid } from '@test/server/recordBuilders';

let testServer;
beforeAll(async () => {
  testServer = await createTestServer();
  return testServer.close;
});

function requestSummary(client, query = {}) {
  return client.get('/reports/production-summary', {
    startDate: '2026-07-01',
    endDate: '2026-07-31',
    ...query,
  });
}

describe('GET /reports/production-summary', () => {
  let fixture;
  beforeAll(async () => {
    fixture = await createDashboardFixture(testServer);
    const { factory, storeInspections } = fixture;
    await storeInspections(1, { result: 'altered' });
    await storeInspections(2, { lineId: factory.lines[1].id, operation: 'Collar attach' });
    await storeInspections(4, {
      lineId: factory.lines[2].id,
      shiftId: factory.nightShift.id,
      createdAt: '2026-07-13T02:00:00+06:00',
    });
  });

  it.each([
    ['date', 'date', { '2026-07-12': 4, '2026-07-13': 3 }],
    ['floor', 'floorName', { 'Floor 1': 3, 'Floor 2': 4 }],
    ['line', 'lineName', { 'Line 1': 1, 'Line 2': 2, 'Line 3': 4 }],
    ['shift', 'shiftName', { Day: 3, Night: 4 }],
    ['style', 'styleCode', { POLO: 7 }],
    ['operation', 'operation', { 'Collar attach': 2, 'Final check': 5 }],
  ])('groups by %s', async (groupBy, labelField, expectedCounts) => {
    const { rows, totals } = (await requestSummary(fixture.manager, { groupBy })).json();

    expect(rows.map((row) => [row[labelField], row.inspectedCount])).toEqual(
      Object.entries(expectedCounts),
    );
    expect(totals).toMatchObject({ inspectedCount: 7, dhuPercent: 14.3 });
  });

  it.each([['operation,floor'], [['operation', 'floor', 'floor']]])(
    'groups and sorts by several dimensions given as %j',
    async (groupBy) => {
      const { rows } = (await requestSummary(fixture.manager, { groupBy })).json();

      expect(rows).toMatchObject([
        { operation: 'Collar attach', floorName: 'Floor 1', inspectedCount: 2 },
        { operation: 'Final check', floorName: 'Floor 1', inspectedCount: 1 },
        { operation: 'Final check', floorName: 'Floor 2', inspectedCount: 4 },
      ]);
    },
  );

  it('lists only the lines of a filtered floor', async () => {
    const response = await requestSummary(fixture.manager, {
      floorId: fixture.factory.floors[1].id,
    });

    expect(response.json().rows).toMatchObject([{ lineName: 'Line 3', inspectedCount: 4 }]);
  });

  it('gives a supervisor their own lines only', async () => {
    const { rows, totals } = (await requestSummary(fixture.supervisor)).json();

    expect(rows.map((row) => row.lineName)).toEqual(['Line 1', 'Line 2']);
    expect(totals.inspectedCount).toBe(3);
  });

  it('refuses an inspector', async () => {
    expect((await requestSummary(fixture.inspector)).statusCode).toBe(403);
  });

  it('refuses an unknown dimension', async () => {
    const response = await requestSummary(fixture.manager, { groupBy: 'line,color' });

    expect(response.json().error).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining('groupBy'),
    });
  });

  it('has no row for a group whose inspections are all voided', async () => {
    const { inspector, manager, storeInspections } = await createDashboardFixture(testServer);
    const [inspection] = await storeInspections(1);
    await inspector.storeRecords(buildVoid(inspection));

    const response = await requestSummary(manager);

    expect(response.json()).toMatchObject({ rows: [], totals: { dhuPercent: null } });
  });

  it('refuses a result over the row limit and names the limit', async () => {
    const { factory, manager, storeInspections } = await createDashboardFixture(testServer);
    await storeInspections(1);
    await sql`
      insert into hourly_totals
      select copy.*
      from hourly_totals, generate_series(1, ${MAX_SUMMARY_ROWS}::integer) as operation_number,
        jsonb_populate_record(hourly_totals, jsonb_build_object('operation', operation_number)) copy
      where hourly_totals.factory_id = ${factory.id}
    `.execute(testServer.database);

    const response = await requestSummary(manager, { groupBy: 'operation' });

    expect(response.statusCode).toBe(400);
    expect(response.json().error.message).toContain(`at most ${MAX_SUMMARY_ROWS} rows`);
  });
});
