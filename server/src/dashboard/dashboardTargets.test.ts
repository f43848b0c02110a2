import { beforeAll, describe, expect, it } from 'vitest';
import { createDashboardFixture } from '@test/dashboard/createDashboardFixture';
import { createTestServer } from '@test/server/createTestServer';
import { connectSocket, waitUntil } from '@test/server/testSockets';
import { updateRow } from '@test/server/updateRow';
import { incrementCatalogVersion } from '../reference-data/changeTracking';

let testServer;
beforeAll(async () => {
  testServer = await createTestServer();
  return testServer.close;
});

describe('pace against the target', () => {
  it.each([
    ['07:30', 0, 'upcoming'],
    ['10:30', 250, 'running'],
    ['13:00', 500, 'running'],
    ['13:45', 500, 'running'],
    ['15:00', 600, 'running'],
    ['19:00', 800, 'ended'],
  ])(
    'expects at %s, with the break excluded, %i of 800',
    async (time, expectedCount, shiftStatus) => {
      const { putTarget, getDashboard } = await createDashboardFixture(testServer, {
        currentTime: `2026-07-13T${time}:00+06:00`,
      });

      await putTarget({ pieces: 800 });

      expect(await getDashboard()).toMatchObject({ targetCount: 800, expectedCount, shiftStatus });
    },
  );

  it('calculates the pace over the lines that have a target', async () => {
    const { factory, storeInspections, putTarget, getDashboard } =
      await createDashboardFixture(testServer);
    await putTarget({ pieces: 8 });
    await putTarget({ pieces: 16, lineId: factory.lines[1].id });
    await storeInspections(5);
    await storeInspections(20, { lineId: factory.lines[2].id });

    const dashboard = await getDashboard();

    expect(dashboard).toMatchObject({ targetCount: 24, expectedCount: 12, paceDifference: -7 });
    expect(dashboard.lineTotals.map((line) => line.paceDifference)).toEqual([1, null, -8]);
  });

  it('excludes the target of an archived line', async () => {
    const { factory, putTarget, getDashboard } = await createDashboardFixture(testServer);
    const { database } = testServer;
    await putTarget({ pieces: 800 });

    await updateRow(database, 'lines', factory.lines[0].id, { isArchived: true });
    await incrementCatalogVersion(database, factory.id);

    expect((await getDashboard()).targetCount).toBeNull();
  });
});

describe('PUT /targets', () => {
  it('carries a target forward until the next one', async () => {
    const { putTarget, getDashboard } = await createDashboardFixture(testServer);
    await putTarget({ date: '2026-06-01', pieces: 700 });
    await putTarget({ date: '2026-07-14', pieces: 900 });

    const dashboards = await Promise.all(
      ['2026-05-31', '2026-07-13', '2026-07-14'].map((date) => getDashboard({ date })),
    );

    expect(dashboards.map((dashboard) => dashboard.targetCount)).toEqual([null, 700, 900]);
  });

  it('replaces the target of the same date', async () => {
    const { putTarget, getDashboard } = await createDashboardFixture(testServer);
    await putTarget({ pieces: 700 });

    await putTarget({ pieces: 750 });

    expect((await getDashboard()).targetCount).toBe(750);
  });

  it('ends a carried target with zero pieces', async () => {
    const { putTarget, getDashboard } = await createDashboardFixture(testServer);
    await putTarget({ date: '2026-06-01', pieces: 700 });

    await putTarget({ pieces: 0 });

    expect(await getDashboard()).toMatchObject({ targetCount: null, paceDifference: null });
  });

  it("emits dashboard:update to the factory's manager", async () => {
    const { factory, manager, putTarget } = await createDashboardFixture(testServer);
    const { updatedLineIds } = await connectSocket(testServer.url, manager.token);

    await putTarget({ pieces: 800 });

    await waitUntil(() => expect(updatedLineIds).toEqual([factory.lines[0].id]));
  });

  it.each(['inspector', 'manager'])('refuses the role %s', async (role) => {
    const fixture = await createDashboardFixture(testServer);
    const target = (await fixture.putTarget({ pieces: 800 })).json();

    const response = await fixture[role].put('/targets', target);

    expect(response.statusCode).toBe(403);
  });

  it("refuses a line that is not the supervisor's", async () => {
    const { factory, putTarget } = await createDashboardFixture(testServer);

    const response = await putTarget({ lineId: factory.lines[2].id, pieces: 800 });

    expect(response.statusCode).toBe(403);
  });

  it("refuses another factory's shift", async () => {
    const otherFixture = await createDashboardFixture(testServer);
    const { putTarget } = await createDashboardFixture(testServer);

    const response = await putTarget({ shiftId: otherFixture.factory.dayShift.id, pieces: 800 });

    expect(response.json().error.code).toBe('reference_not_found');
  });

  it.each([
    { pieces: -1 },
    { pieces: 1.5 },
    { pieces: 1_000_001 },
    { pieces: 800, date: '0000-01-01' },
  ])('answers 400 to %j', async (target) => {
    const { putTarget } = await createDashboardFixture(testServer);

    expect((await putTarget(target)).statusCode).toBe(400);
  });
});
