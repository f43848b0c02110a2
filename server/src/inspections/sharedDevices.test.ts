import { it } from '@test/server/factoryFixtures';
import { buildInspection } from '@test/server/recordBuilders';
import { describeResponse } from '@test/server/TestClient';
import { describe, expect } from 'vitest';

describe('shared devices', () => {
  it.for(['secondInspector', 'manager'])(
    "lets the %s upload the previous user's 5 records",
    async (userKey, { testServer, factory, inspectorClient, storedRows }) => {
      const records = factory.bundle.pieces
        .slice(0, 5)
        .map((piece) => buildInspection(factory, { piece }));
      await inspectorClient.post('/auth/logout');
      const nextClient = await testServer.signIn(factory[userKey], 'device-1');

      await nextClient.storeRecords(...records);

      const expectedRow = { inspectorId: factory.inspector.id, uploadedBy: factory[userKey].id };
      expect(await storedRows.listRows('inspections')).toMatchObject(Array(5).fill(expectedRow));
    },
  );

  it('refuses a record of an inspector who never used the device', async ({
    testServer,
    factory,
  }) => {
    await testServer.signIn(factory.inspector, 'device-1');
    const client = await testServer.signIn(factory.secondInspector, 'device-2');

    const response = await client.post('/inspections', buildInspection(factory));

    expect(describeResponse(response)).toBe('403 inspector_not_allowed');
  });

  it("refuses a manager's own record on a shared device", async ({ testServer, factory }) => {
    await testServer.signIn(factory.inspector, 'device-1');
    const client = await testServer.signIn(factory.manager, 'device-1');

    const response = await client.post(
      '/inspections',
      buildInspection(factory, { inspectorId: factory.manager.id }),
    );

    expect(describeResponse(response)).toBe('403 inspector_not_allowed');
  });

  it('accepts a pending record of an inspector who became a manager', async ({
    database,
    factory,
    inspectorClient,
  }) => {
    const record = buildInspection(factory);
    await database
      .updateTable('users')
      .set({ role: 'manager' })
      .where('id', '=', factory.inspector.id)
      .execute();

    const response = await inspectorClient.post('/inspections', record);

    expect(describeResponse(response)).toBe('200');
  });
});

describe('device activity', () => {
  it('keeps the line of the latest inspection when an older one arrives later', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const latest = buildInspection(factory, { lineId: factory.lines[1].id });
    await inspectorClient.storeRecords(latest);

    await inspectorClient.storeRecords(
      buildInspection(factory, { createdAt: '2025-07-13T04:30:00Z' }),
    );

    expect(await storedRows.listRows('devices')).toMatchObject([
      { lineId: latest.lineId, shiftId: latest.shiftId, lastRecordAt: latest.createdAt },
    ]);
  });

  it('stores a sign-out as the last contact of the device', async ({
    testServer,
    factory,
    storedRows,
  }) => {
    testServer.setCurrentTime('2025-07-13T04:00:00.000Z');
    const client = await testServer.signIn(factory.inspector, 'device-1');
    const signOutTime = '2025-07-13T04:05:00.000Z';
    testServer.setCurrentTime(signOutTime);

    await client.post('/auth/logout');

    expect(await storedRows.listRows('devices')).toMatchObject([
      { lastContactAt: signOutTime, signedOutAt: signOutTime },
    ]);
  });
});
