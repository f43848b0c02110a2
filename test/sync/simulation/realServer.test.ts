import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { listUnsyncedRecords } from '@/services/database/recordQueries';
import { loadRecentRecords } from '@/services/sync/loadRecentRecords';
import { deleteFailedRecord } from '@/store/sync/syncThunks';
import { createTestBundle } from '../../server/createTestBundle';
import { createTestFactory } from '../../server/createTestFactory';
import { buildDefect } from '../../server/recordBuilders';
import { buildInspection, buildReinspection, buildVoid } from '../recordBuilders';
import { createConnectedDevice, getFactoryCredentials } from './createConnectedDevice';
import { findDeviceViolations } from './findViolations';
import { RestartableServer } from './RestartableServer';

let server;
beforeAll(async () => void (server = await RestartableServer.start()));
afterAll(() => server.close());

async function signInOnNewDevice(factory, user = factory.inspector) {
  const device = await createConnectedDevice(server.url);
  onTestFinished(() => device.close());
  await device.signIn(getFactoryCredentials(factory, user));
  await device.syncNow();
  return device;
}

function buildAlter(factory, piece, overrides = {}) {
  return buildInspection({
    pieceCode: piece.code,
    pieceId: piece.id ?? null,
    inspectorId: factory.inspector.id,
    lineId: factory.lines[0].id,
    shiftId: factory.dayShift.id,
    result: 'altered',
    defects: [buildDefect(factory)],
    ...overrides,
  });
}

/** The device's inspector has changed another user's reject to an alter, and synced. */
async function createDeviceWithRefusedChange() {
  const factory = await server.queryDatabase(createTestFactory);
  const firstDevice = await signInOnNewDevice(factory);
  const [piece] = factory.bundle.pieces;
  const reject = buildAlter(factory, piece, { result: 'rejected' });
  await firstDevice.saveRecords(reject);
  await firstDevice.syncNow();

  const device = await signInOnNewDevice(factory, factory.secondInspector);
  const inspectorId = factory.secondInspector.id;
  await device.saveRecords(
    buildVoid({ ...reject, inspectorId }),
    buildAlter(factory, piece, { inspectorId, replacedRecordId: reject.id }),
  );
  await device.syncNow();
  return device;
}

function listRows(factory, table) {
  return server.queryDatabase((database) =>
    database.selectFrom(table).selectAll().where('factoryId', '=', factory.id).execute(),
  );
}

function importBundle(factory, code) {
  const options = {
    factoryId: factory.id,
    styleId: factory.style.id,
    lineId: factory.lines[0].id,
    code,
  };
  return server.queryDatabase((database) => createTestBundle(database, options));
}

describe('after a restore from backup', () => {
  it('brings back every record and photo made since a restored backup', async () => {
    const factory = await server.queryDatabase(createTestFactory);
    const firstDevice = await signInOnNewDevice(factory);
    const secondDevice = await signInOnNewDevice(factory);
    await server.createBackup();
    const alter = buildAlter(factory, factory.bundle.pieces[0], {
      photoIds: [await firstDevice.takePhoto()],
    });
    await firstDevice.saveRecords(alter);
    await firstDevice.syncNow();
    await secondDevice.saveRecords(buildReinspection(alter));
    await secondDevice.syncNow();
    const expectedTotals = await listRows(factory, 'hourlyTotals');
    firstDevice.services.network.isOffline = true;

    await server.restoreBackup();
    await secondDevice.syncNow();
    firstDevice.services.network.isOffline = false;
    await firstDevice.syncNow();
    await secondDevice.syncNow();

    expect(await listRows(factory, 'hourlyTotals')).toEqual(expectedTotals);
    expect(await listRows(factory, 'repairTickets')).toMatchObject([{ state: 'closed' }]);
    expect(await listRows(factory, 'photos')).toMatchObject([{ id: alter.photoIds[0] }]);
    expect(await findDeviceViolations(secondDevice)).toEqual([]);
  });

  it('brings back a record whose bundle is imported again after a restore', async () => {
    const factory = await server.queryDatabase(createTestFactory);
    const device = await signInOnNewDevice(factory);
    await server.createBackup();
    const bundle = await importBundle(factory, 'B7');
    await device.saveRecords(buildAlter(factory, bundle.pieces[0]));
    await device.syncNow();

    await server.restoreBackup();
    await device.syncNow();
    await importBundle(factory, 'B7');
    await device.syncNow();

    expect(await listRows(factory, 'inspections')).toMatchObject([{ pieceCode: 'B7-001' }]);
    expect((await device.lookUpPiece('B7-001')).openRepairTicket).not.toBeNull();
  });

  it('brings back a record whose photo was pruned before a restore', async () => {
    const factory = await server.queryDatabase(createTestFactory);
    const device = await signInOnNewDevice(factory);
    await server.createBackup();
    const photoIds = [await device.takePhoto()];
    await device.saveRecords(buildAlter(factory, factory.bundle.pieces[0], { photoIds }));
    await device.syncNow();
    device.services.photoStorage.freeBytes = 0;
    await device.syncNow();

    await server.restoreBackup();
    await device.syncNow();

    expect(await listRows(factory, 'inspections')).toMatchObject([{ photoIds: [] }]);
  });
});

describe('conflicts between devices', () => {
  it("shows another user's reject after an Undo of the alter is refused", async () => {
    const factory = await server.queryDatabase(createTestFactory);
    const firstDevice = await signInOnNewDevice(factory);
    const secondDevice = await signInOnNewDevice(factory, factory.secondInspector);
    const alter = buildAlter(factory, factory.bundle.pieces[0]);
    await firstDevice.saveRecords(alter);
    await firstDevice.syncNow();
    await secondDevice.saveRecords(
      buildReinspection(alter, { outcome: 'rejected', inspectorId: factory.secondInspector.id }),
    );
    await secondDevice.syncNow();

    await firstDevice.saveRecords(buildVoid(alter));
    await firstDevice.syncNow();

    expect(firstDevice.summary.failedCount).toBe(1);
    expect((await firstDevice.lookUpPiece('B1-001')).latestInspections).toMatchObject([
      { endedRepairTicket: { state: 'rejected' } },
    ]);
  });

  it('fails a reject of a repair that another device undid', async () => {
    const factory = await server.queryDatabase(createTestFactory);
    const firstDevice = await signInOnNewDevice(factory);
    const secondDevice = await signInOnNewDevice(factory, factory.secondInspector);
    const alter = buildAlter(factory, factory.bundle.pieces[0]);
    await firstDevice.saveRecords(alter, buildVoid(alter));
    await firstDevice.syncNow();

    await secondDevice.saveRecords(
      buildReinspection(alter, { outcome: 'rejected', inspectorId: factory.secondInspector.id }),
    );
    await secondDevice.syncNow();

    expect(secondDevice.summary.failedCount).toBe(1);
  });

  it('lists both records of a refused change as failed', async () => {
    const device = await createDeviceWithRefusedChange();

    const failedRecords = await device.readDatabase((sql) =>
      listUnsyncedRecords(sql, device.user.factoryId, { state: 'failed', limit: 10 }),
    );

    expect(failedRecords.map(({ errorCode }) => errorCode)).toEqual([
      'supervisor_required',
      'result_conflict',
    ]);
  });

  it('shows the original result after a refused change', async () => {
    const device = await createDeviceWithRefusedChange();

    const piece = await device.lookUpPiece('B1-001');

    expect(piece).toMatchObject({
      latestInspections: [{ result: 'rejected' }],
      openRepairTicket: null,
    });
  });

  it("omits a refused change from the user's recent results", async () => {
    const device = await createDeviceWithRefusedChange();

    expect(await device.readDatabase((sql) => loadRecentRecords(sql, device.user))).toEqual([]);
  });
});

it("stores a failed record of a bundle's code once a scan finds the bundle", async () => {
  const factory = await server.queryDatabase(createTestFactory);
  const device = await signInOnNewDevice(factory);
  await device.saveRecords(buildAlter(factory, { code: 'B7' }));
  await device.syncNow();
  await importBundle(factory, 'B7');

  await device.lookUpCode('B7');

  await vi.waitFor(() => expect(device.summary.failedCount).toBe(0), 30_000);
  expect((await device.lookUpPiece('B7-001')).openRepairTicket).not.toBeNull();
});

it("shows another device's ticket after a socket event", async () => {
  const factory = await server.queryDatabase(createTestFactory);
  const firstDevice = await signInOnNewDevice(factory);
  const secondDevice = await signInOnNewDevice(factory, factory.secondInspector);

  await firstDevice.saveRecords(buildAlter(factory, factory.bundle.pieces[0]));

  await vi.waitFor(
    async () => expect((await secondDevice.lookUpPiece('B1-001')).openRepairTicket).not.toBeNull(),
    30_000,
  );
});

it('clears a failed record that its inspector undoes', async () => {
  const factory = await server.queryDatabase(createTestFactory);
  const device = await signInOnNewDevice(factory);
  const alter = buildAlter(factory, { code: 'TYPO' });
  await device.saveRecords(alter);
  await device.syncNow();

  await device.saveRecords(buildVoid(alter));
  await device.syncNow();

  expect(device.summary).toMatchObject({ pendingCount: 0, failedCount: 0 });
});

it('drops a failed alter and its Close once a supervisor deletes the alter', async () => {
  const factory = await server.queryDatabase(createTestFactory);
  const device = await signInOnNewDevice(factory);
  const supervisorDevice = await signInOnNewDevice(factory, factory.supervisor);
  const alter = buildAlter(factory, { code: 'TYPO' });
  await device.saveRecords(alter, buildReinspection(alter));
  await device.syncNow();
  expect(device.summary.failedCount).toBe(2);

  await supervisorDevice.dispatch(deleteFailedRecord(alter.id));
  await device.syncNow();

  expect(device.summary).toMatchObject({ pendingCount: 0, failedCount: 0 });
});

it("ends the server's session at sign-out", async () => {
  const factory = await server.queryDatabase(createTestFactory);
  const device = await signInOnNewDevice(factory);
  const headers = { Authorization: `Bearer ${device.services.tokenHolder.token}` };

  await device.signOut();

  await vi.waitFor(
    async () => expect((await fetch(`${server.url}/reference-data`, { headers })).status).toBe(401),
    30_000,
  );
});
