import { beforeAll, describe, expect, it } from 'vitest';
import { createDashboardFixture } from '@test/dashboard/createDashboardFixture';
import { createTestServer } from '@test/server/createTestServer';

let testServer;
beforeAll(async () => {
  testServer = await createTestServer();
  return testServer.close;
});

function listWorkedHours({ hourlyTotals }) {
  return hourlyTotals
    .filter((hour) => hour.inspectedCount > 0)
    .map((hour) => [hour.label, hour.inspectedCount]);
}

describe('dashboard hours', () => {
  it('counts a piece inspected at 09:10 and synced at 15:00 in the 09:00 bar', async () => {
    const { storeInspections, getDashboard } = await createDashboardFixture(testServer, {
      currentTime: '2026-07-13T15:00:00+06:00',
    });

    await storeInspections(1, { createdAt: '2026-07-13T09:10:00+06:00' });

    expect(listWorkedHours(await getDashboard())).toEqual([['09:00', 1]]);
  });

  it('keeps a night shift and its overtime on the date on which it started', async () => {
    const { factory, storeInspections, getDashboard } = await createDashboardFixture(testServer, {
      currentTime: '2026-07-14T07:10:00+06:00',
    });
    const shiftId = factory.nightShift.id;
    await storeInspections(1, { shiftId, createdAt: '2026-07-13T23:30:00+06:00' });
    await storeInspections(2, { shiftId });

    const dashboard = await getDashboard({ shiftId });

    expect(dashboard).toMatchObject({ date: '2026-07-13', shiftStatus: 'ended' });
    expect(listWorkedHours(dashboard)).toEqual([
      ['23:00', 1],
      ['07:00', 2],
    ]);
  });

  it('adds an overtime hour with no share of the target', async () => {
    const { storeInspections, putTarget, getDashboard } = await createDashboardFixture(testServer, {
      currentTime: '2026-07-13T18:20:00+06:00',
    });
    await putTarget({ pieces: 800 });
    await storeInspections(1);

    const { hourlyTotals } = await getDashboard();

    expect(hourlyTotals.slice(-2)).toMatchObject([
      { label: '16:00', isOvertime: false, targetCount: 100 },
      { label: '18:00', isOvertime: true, targetCount: 0, inspectedCount: 1 },
    ]);
  });

  it('distributes the target over the working hours, excluding the break', async () => {
    const { putTarget, getDashboard } = await createDashboardFixture(testServer);
    await putTarget({ pieces: 400 });

    const { hourlyTotals } = await getDashboard();

    expect(hourlyTotals.map((hour) => hour.targetCount)).toEqual([
      50, 50, 50, 50, 50, 0, 50, 50, 50,
    ]);
  });

  it('uses local hours in a half-hour time zone', async () => {
    const { storeInspections, getDashboard } = await createDashboardFixture(testServer, {
      timeZone: 'Asia/Yangon',
    });
    await storeInspections(1, { createdAt: '2026-07-13T09:10:00+06:30' });
    await storeInspections(1, { createdAt: '2026-07-13T09:50:00+06:30' });

    const dashboard = await getDashboard();

    expect(dashboard.hourlyTotals).toHaveLength(9);
    expect(listWorkedHours(dashboard)).toEqual([['09:00', 2]]);
  });

  it('gives the repeated hour two bars when daylight saving ends', async () => {
    const { factory, storeInspections, getDashboard } = await createDashboardFixture(testServer, {
      timeZone: 'Europe/Berlin',
      currentTime: '2026-10-25T06:00:00+01:00',
    });
    const shiftId = factory.nightShift.id;
    await storeInspections(1, { shiftId, createdAt: '2026-10-25T02:30:00+02:00' });
    await storeInspections(2, { shiftId, createdAt: '2026-10-25T02:30:00+01:00' });

    const dashboard = await getDashboard({ shiftId });

    expect(dashboard.hourlyTotals).toHaveLength(14);
    expect(listWorkedHours(dashboard)).toEqual([
      ['02:00', 1],
      ['02:00', 2],
    ]);
  });

  it('spreads the target over one hour less when daylight saving starts', async () => {
    const { factory, putTarget, getDashboard } = await createDashboardFixture(testServer, {
      timeZone: 'Europe/Berlin',
      currentTime: '2026-03-29T04:00:00+02:00',
    });
    const shiftId = factory.nightShift.id;
    await putTarget({ shiftId, date: '2026-03-28', pieces: 1200 });

    const dashboard = await getDashboard({ shiftId });

    expect(dashboard.hourlyTotals.map((hour) => hour.label)).not.toContain('02:00');
    expect(dashboard).toMatchObject({ hourlyTargetCount: 100, expectedCount: 900 });
  });
});
