import { createTestServer } from '@test/server/createTestServer';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createDemoFactory } from './createDemoFactory';
import { seedDemoHistory } from './seedDemoHistory';

const FIRST_RUN_TIME = '2027-03-10T09:40:00+06:30';
let testServer;

beforeAll(async () => {
  testServer = await createTestServer();
});
afterAll(() => testServer.close());

function seedHistory(code, time) {
  const { database, photoDirectory } = testServer;
  return seedDemoHistory(database, { code, photoDirectory, dayCount: 0, nowMs: Date.parse(time) });
}

async function createSeededFactory(code) {
  await createDemoFactory(testServer.database, { code, timeZone: 'Asia/Yangon' });
  await seedHistory(code, FIRST_RUN_TIME);
}

function listRows(table, code) {
  return testServer.database
    .selectFrom(table)
    .innerJoin('factories', 'factories.id', `${table}.factoryId`)
    .selectAll(table)
    .where('factories.code', '=', code)
    .orderBy(`${table}.id`)
    .execute();
}

describe('the first run', () => {
  beforeAll(() => createSeededFactory('FIRST'));

  it('leaves B1 to B40 uninspected and inspects half of B41', async () => {
    const inspections = await listRows('inspections', 'FIRST');

    const bundleCodes = inspections.map(({ pieceCode }) => pieceCode.split('-')[0]);
    expect(bundleCodes.filter((code) => code.length <= 3)).toEqual(Array(10).fill('B41'));
  });

  it('leaves a repeating collar defect open, with photos', async () => {
    const collarIds = (await listRows('markers', 'FIRST'))
      .filter(({ label }) => label === 'Collar')
      .map(({ id }) => id);

    const collarDefects = (await listRows('defects', 'FIRST')).filter(
      ({ status, markerId, photoIds }) =>
        status === 'open' && collarIds.includes(markerId) && photoIds.length > 0,
    );
    expect(collarDefects.length).toBeGreaterThanOrEqual(3);
  });

  it('is unchanged by a second run at the same time', async () => {
    const expectedInspections = await listRows('inspections', 'FIRST');
    const expectedTickets = await listRows('repairTickets', 'FIRST');

    await seedHistory('FIRST', FIRST_RUN_TIME);

    expect(await listRows('inspections', 'FIRST')).toEqual(expectedInspections);
    expect(await listRows('repairTickets', 'FIRST')).toEqual(expectedTickets);
  });
});

describe('a later run', () => {
  it('continues the shift without inspecting a piece twice', async () => {
    await createSeededFactory('SAME-DAY');
    const initialCount = (await listRows('inspections', 'SAME-DAY')).length;

    await seedHistory('SAME-DAY', '2027-03-10T10:30:00+06:30');

    const inspections = await listRows('inspections', 'SAME-DAY');
    expect(inspections.length).toBeGreaterThan(initialCount);
    expect(new Set(inspections.map(({ pieceId }) => pieceId)).size).toBe(inspections.length);
  });

  it('ends the tickets that a run left open weeks before', async () => {
    await createSeededFactory('NEXT-MONTH');

    await seedHistory('NEXT-MONTH', '2027-04-10T09:00:00+06:30');

    const openTickets = (await listRows('repairTickets', 'NEXT-MONTH')).filter(
      ({ state }) => state === 'open',
    );
    expect(new Set(openTickets.map(({ productionDate }) => productionDate))).toEqual(
      new Set(['2027-04-10']),
    );
  });
});
