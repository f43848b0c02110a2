import { it } from '@test/server/factoryFixtures';
import { restoreFirstRelease } from '@test/server/restoreFirstRelease';
import { expect } from 'vitest';
import { migrateToLatest } from './migrateToLatest';

const DATE = '2026-07-13';

it('reports the same figures after migrating a version 1.0.0 database', async ({
  testServer,
  database,
}) => {
  const { manager, inspectionCount } = await restoreFirstRelease(database, DATE);
  const client = await testServer.signIn(manager);
  const getReport = async () =>
    (await client.get('/reports/qc-performance', { startDate: DATE, endDate: DATE })).json();
  const expectedReport = await getReport();

  await migrateToLatest(database);

  expect(expectedReport.totals.inspectedCount).toBe(inspectionCount);
  expect(await getReport()).toEqual(expectedReport);
});

it('marks no inspection of a version 1.0.0 database as a bundle scan or a replacement', async ({
  database,
}) => {
  await restoreFirstRelease(database, DATE);

  await migrateToLatest(database);

  const rows = await database
    .selectFrom('inspections')
    .select(['isBundleScan', 'replacedRecordId'])
    .distinct()
    .execute();
  expect(rows).toEqual([{ isBundleScan: false, replacedRecordId: null }]);
});
