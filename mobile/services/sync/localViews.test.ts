import { createTestDevice } from '@test/sync/createTestDevice';
import { buildInspection, buildReinspection, buildVoid } from '@test/sync/recordBuilders';
import { TEST_LINES, TEST_SHIFTS, TEST_USERS } from '@test/sync/testCatalog';
import { describe, expect, it } from 'vitest';
import { countShiftResults } from '../database/recordQueries';
import { loadOpenRepairs } from './loadOpenRepairs';
import { loadRecentRecords } from './loadRecentRecords';

const { inspector, secondInspector } = TEST_USERS;

async function listRepairCodes(device) {
  const repairs = await device.readDatabase((sql) =>
    loadOpenRepairs(sql, inspector.factoryId, TEST_LINES.line4.id),
  );
  return repairs.map(({ pieceCode }) => pieceCode);
}

function buildAlter(pieceCode, overrides = {}) {
  return buildInspection({ pieceCode, result: 'altered', ...overrides });
}

describe.each([
  ['pending', true],
  ['synced', false],
])('with %s records', (_name, isOffline) => {
  async function createDeviceWithRecords(...records) {
    const { device, syncApi } = await createTestDevice();
    syncApi.isOffline = isOffline;
    await device.saveRecords(...records);
    await device.syncNow();
    return device;
  }

  it("lists the line's open tickets, oldest first, including one of an unknown code", async () => {
    const closed = buildAlter('B1-002');
    const voided = buildAlter('B1-003');

    const device = await createDeviceWithRecords(
      buildAlter('B1-001'),
      buildAlter('X-1', { createdAt: '2020-01-01T00:00:00Z' }),
      buildAlter('B1-004', { lineId: TEST_LINES.line2.id }),
      ...[closed, buildReinspection(closed), voided, buildVoid(voided)],
    );

    expect(await listRepairCodes(device)).toEqual(['X-1', 'B1-001']);
  });

  it("offers Undo only on the latest record of each of the user's pieces", async () => {
    const alter = buildAlter('B1-001');
    const close = buildReinspection(alter);
    const voided = buildInspection({ pieceCode: 'B1-002' });
    const otherUsers = buildInspection({ pieceCode: 'B1-003', inspectorId: secondInspector.id });

    const device = await createDeviceWithRecords(
      alter,
      close,
      voided,
      buildVoid(voided),
      otherUsers,
    );

    expect(await device.readDatabase((sql) => loadRecentRecords(sql, inspector))).toEqual([
      { record: close, canUndo: true },
      { record: alter, canUndo: false },
    ]);
  });

  it("tallies the user's inspections of the current shift, excluding voided ones", async () => {
    const alter = buildAlter('B1-002');
    const voided = buildInspection({ pieceCode: 'B1-003', result: 'rejected' });
    const filter = {
      inspectorId: inspector.id,
      shiftId: TEST_SHIFTS.day.id,
      sinceMs: Date.parse('2021-01-01'),
    };

    const device = await createDeviceWithRecords(
      ...[buildInspection(), alter, buildReinspection(alter), voided, buildVoid(voided)],
      buildInspection({ pieceCode: 'B1-004', inspectorId: secondInspector.id }),
      buildInspection({ pieceCode: 'B1-005', shiftId: TEST_SHIFTS.night.id }),
      buildInspection({ pieceCode: 'B1-006', createdAt: '2020-01-01T00:00:00Z' }),
    );

    expect(await device.readDatabase((sql) => countShiftResults(sql, filter))).toEqual({
      passedCount: 1,
      alteredCount: 1,
      rejectedCount: 0,
    });
  });
});

it('lists a ticket again when its synced Close is undone offline', async () => {
  const { device, syncApi } = await createTestDevice();
  const alter = buildAlter('B1-001');
  const close = buildReinspection(alter);
  await device.saveRecords(alter, close);
  await device.syncNow();
  syncApi.isOffline = true;

  await device.saveRecords(buildVoid(close));

  expect(await listRepairCodes(device)).toEqual(['B1-001']);
});
