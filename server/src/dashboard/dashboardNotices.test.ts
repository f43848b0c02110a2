import { beforeAll, describe, expect, it } from 'vitest';
import { createDashboardFixture } from '@test/dashboard/createDashboardFixture';
import { createTestServer } from '@test/server/createTestServer';
import { buildDefect } from '@test/server/recordBuilders';

let testServer;
beforeAll(async () => {
  testServer = await createTestServer();
  return testServer.close;
});

describe('repeating defect notice', () => {
  it('reports one type and location on 3 pieces of a line within an hour', async () => {
    const { factory, storeInspections, getDashboard } = await createDashboardFixture(testServer);
    await storeInspections(2, { result: 'altered', createdAt: '2026-07-13T11:05:00+06:00' });
    await storeInspections(1, { result: 'rejected', type: 'inline' });

    const { repeatingDefects } = await getDashboard({ type: 'endline' });

    expect(repeatingDefects).toEqual([
      {
        lineId: factory.lines[0].id,
        defectTypeId: factory.defectTypes[0].id,
        markerId: factory.style.markers[0].id,
        measurementSpecId: null,
        pieceCount: 3,
      },
    ]);
  });

  it.each([
    ['is more than an hour old', () => ({ createdAt: '2026-07-13T10:59:00+06:00' })],
    ['is on another line', (factory) => ({ lineId: factory.lines[1].id })],
    [
      'has another location',
      (factory) => ({ defects: [buildDefect(factory, { markerId: factory.style.markers[1].id })] }),
    ],
    [
      'has another type',
      (factory) => ({
        defects: [buildDefect(factory, { defectTypeId: factory.defectTypes[1].id })],
      }),
    ],
  ])('reports nothing when the third defect %s', async (_, getOverrides) => {
    const { factory, storeInspections, getDashboard } = await createDashboardFixture(testServer);
    await storeInspections(2, { result: 'altered' });

    await storeInspections(1, { result: 'altered', ...getOverrides(factory) });

    expect((await getDashboard()).repeatingDefects).toEqual([]);
  });

  it('reports nothing for one piece with a count of 3', async () => {
    const { factory, storeInspections, getDashboard } = await createDashboardFixture(testServer);

    await storeInspections(1, { result: 'altered', defects: [buildDefect(factory, { count: 3 })] });

    expect((await getDashboard()).repeatingDefects).toEqual([]);
  });
});

describe('silent device notice', () => {
  it('reports a device that worked in the shift and has been silent for 15 minutes', async () => {
    const { factory, storeInspections, getDashboard } = await createDashboardFixture(testServer);
    await storeInspections(1);

    testServer.setCurrentTime('2026-07-13T12:15:00+06:00');

    expect((await getDashboard()).silentDevices).toEqual([
      { lineId: factory.lines[0].id, inspectorName: factory.inspector.name, silentMinutes: 15 },
    ]);
  });

  it('reports nothing for a device that made any request 14 minutes ago', async () => {
    const { inspector, storeInspections, getDashboard } = await createDashboardFixture(testServer);
    await storeInspections(1);
    testServer.setCurrentTime('2026-07-13T12:30:00+06:00');
    await inspector.get('/reference-data');

    testServer.setCurrentTime('2026-07-13T12:44:00+06:00');

    expect((await getDashboard()).silentDevices).toEqual([]);
  });

  it('reports nothing for a device that signed out', async () => {
    const { inspector, storeInspections, getDashboard } = await createDashboardFixture(testServer);
    await storeInspections(1);
    await inspector.post('/auth/logout', {});

    testServer.setCurrentTime('2026-07-13T12:30:00+06:00');

    expect((await getDashboard()).silentDevices).toEqual([]);
  });

  it('reports nothing for a device that last worked on the day before', async () => {
    const { storeInspections, getDashboard } = await createDashboardFixture(testServer);
    await storeInspections(1, { createdAt: '2026-07-12T16:00:00+06:00' });

    testServer.setCurrentTime('2026-07-13T12:30:00+06:00');

    expect((await getDashboard()).silentDevices).toEqual([]);
  });
});
