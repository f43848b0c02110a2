import { createSyncTestServices } from '@test/sync/createSyncTestServices';
import { InMemorySqlite } from '@test/sync/InMemorySqlite';
import { buildInspection } from '@test/sync/recordBuilders';
import { getTestCredentials, TEST_LINES, TEST_SHIFTS, TEST_USERS } from '@test/sync/testCatalog';
import { TestDevice } from '@test/sync/TestDevice';
import { expect, it, onTestFinished, vi } from 'vitest';
import { loadOpenRepairs } from '../sync/loadOpenRepairs';
import { loadRecentRecords } from '../sync/loadRecentRecords';
import { prepareDatabase } from './Database';
import { findDeviceValue, storeDeviceValue } from './deviceValues';
import { MIGRATIONS } from './migrations';
import { countRecords, countShiftResults } from './recordQueries';

it('applies the missing migrations and keeps the data', async () => {
  const connection = await new InMemorySqlite().openConnection();
  await connection.execAsync(`${MIGRATIONS[0]} PRAGMA user_version = 1`);
  await storeDeviceValue(connection, 'deviceId', 'device-1');

  await prepareDatabase(connection);

  expect(await findDeviceValue(connection, 'deviceId')).toBe('device-1');
  expect(await countRecords(connection, 'factory-1')).toEqual({ pendingCount: 0, failedCount: 0 });
});

it('refuses a database of a newer app version', async () => {
  const connection = await new InMemorySqlite().openConnection();
  await connection.execAsync('PRAGMA user_version = 999');

  await expect(prepareDatabase(connection)).rejects.toThrow('found 999');
});

it('hides a transaction that fails from a concurrent read', async () => {
  const database = await prepareDatabase(await new InMemorySqlite().openConnection());

  const write = database.runTransaction(async (sql) => {
    await storeDeviceValue(sql, 'deviceId', 'uncommitted');
    throw new Error('write failed');
  });
  const read = database.runRead((sql) => findDeviceValue(sql, 'deviceId'));

  await expect(write).rejects.toThrow('write failed');
  expect(await read).toBeNull();
});

it('scans no large table to look up, save, upload or refresh a screen', async () => {
  const { id: inspectorId, factoryId } = TEST_USERS.inspector;
  const services = createSyncTestServices();
  const connection = await services.openDatabase();
  const device = await TestDevice.start({ ...services, openDatabase: async () => connection });
  onTestFinished(() => device.close());
  await device.signIn(getTestCredentials());
  const spies = [vi.spyOn(connection, 'getAllAsync'), vi.spyOn(connection, 'runAsync')];

  await device.lookUpCode('B1-001');
  await device.lookUpCode('UNKNOWN');
  await device.saveRecords(
    buildInspection({ result: 'altered', photoIds: [await device.takePhoto()] }),
  );
  await device.syncNow();
  await loadOpenRepairs(connection, factoryId, TEST_LINES.line4.id);
  await loadRecentRecords(connection, TEST_USERS.inspector);
  await countShiftResults(connection, { inspectorId, shiftId: TEST_SHIFTS.day.id, sinceMs: 0 });

  for (const [query, parameters] of spies.flatMap((spy) => spy.mock.calls)) {
    const plan = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${query}`, parameters);
    // `failed_records` is a partial index, which holds no pending or acknowledged record.
    const tableScans = plan.filter(
      ({ detail }) =>
        /^SCAN (pieces|bundles|records|blocker|later|photos$)|AUTOMATIC/.test(detail) &&
        !detail.endsWith('USING INDEX failed_records'),
    );
    expect.soft(tableScans, query).toEqual([]);
  }
});

it('counts the shift tally from an index, without reading the records', async () => {
  const connection = await createSyncTestServices().openDatabase();
  await prepareDatabase(connection);
  const spy = vi.spyOn(connection, 'getAllAsync');

  await countShiftResults(connection, { inspectorId: 'user', shiftId: 'shift', sinceMs: 0 });

  const [query, parameters] = spy.mock.lastCall;
  const [{ detail }] = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${query}`, parameters);
  expect(detail).toContain('COVERING INDEX');
});

it('serializes the transactions of two runtimes that share a connection', async () => {
  const connection = await new InMemorySqlite().openConnection();
  const databases = [await prepareDatabase(connection), await prepareDatabase(connection)];

  const results = await Promise.all(
    databases.map((database, index) => database.runTransaction(async () => index)),
  );

  expect(results).toEqual([0, 1]);
});
