import { it } from '@test/server/factoryFixtures';
import { buildInspection, buildReinspection, buildVoid } from '@test/server/recordBuilders';
import { describeResponse } from '@test/server/TestClient';
import { describe, expect } from 'vitest';

async function rejectAsSecondInspector(testServer, { secondInspector }, alter) {
  const client = await testServer.signIn(secondInspector);
  await client.storeRecords(
    buildReinspection(alter, { outcome: 'rejected', inspectorId: secondInspector.id }),
  );
}

describe('void permissions', () => {
  it.for([
    ['secondInspector', 'passed', '200'],
    ['secondInspector', 'rejected', '422 supervisor_required'],
    ['inspector', 'rejected', '200'],
    ['supervisor', 'rejected', '200'],
  ])(
    "answers the %s's void of the inspector's %s result with %s",
    async ([userKey, result, expected], { testServer, factory, inspectorClient }) => {
      const inspection = buildInspection(factory, { result });
      await inspectorClient.storeRecords(inspection);
      const user = factory[userKey];
      const client = await testServer.signIn(user);

      const response = await client.post(
        '/inspections',
        buildVoid(inspection, { inspectorId: user.id }),
      );

      expect(describeResponse(response)).toBe(expected);
    },
  );

  it("requires a supervisor for another user's reject after repair", async ({
    testServer,
    factory,
    inspectorClient,
  }) => {
    const alter = buildInspection(factory, { result: 'altered' });
    const reject = buildReinspection(alter, { outcome: 'rejected' });
    await inspectorClient.storeRecords(alter, reject);
    const client = await testServer.signIn(factory.secondInspector);

    const response = await client.post(
      '/inspections',
      buildVoid(reject, { inspectorId: factory.secondInspector.id }),
    );

    expect(describeResponse(response)).toBe('422 supervisor_required');
  });

  it.for([
    ['inspector', '422 supervisor_required', 1],
    ['secondInspector', '200', 0],
    ['supervisor', '200', 0],
  ])(
    "answers the %s's void of an alter that the second inspector rejected with %s",
    async (
      [userKey, expected, rejectedAfterRepairCount],
      { testServer, factory, inspectorClient, storedRows },
    ) => {
      const alter = buildInspection(factory, { result: 'altered' });
      await inspectorClient.storeRecords(alter);
      await rejectAsSecondInspector(testServer, factory, alter);
      const user = factory[userKey];
      const client = await testServer.signIn(user);

      const response = await client.post(
        '/inspections',
        buildVoid(alter, { inspectorId: user.id }),
      );

      expect(describeResponse(response)).toBe(expected);
      expect(await storedRows.getTotals()).toMatchObject({ rejectedAfterRepairCount });
    },
  );

  it('accepts the void of an alter when another alter keeps the rejected ticket', async ({
    testServer,
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const alter = buildInspection(factory, { result: 'altered' });
    await inspectorClient.storeRecords(alter, buildInspection(factory, { result: 'altered' }));
    await rejectAsSecondInspector(testServer, factory, alter);

    await inspectorClient.storeRecords(buildVoid(alter));

    expect(await storedRows.getTotals()).toMatchObject({
      defectiveCount: 1,
      rejectedAfterRepairCount: 1,
    });
  });

  it('refuses a void of a void', async ({ factory, inspectorClient }) => {
    const inspection = buildInspection(factory);
    const firstVoid = buildVoid(inspection);
    await inspectorClient.storeRecords(inspection, firstVoid);

    const response = await inspectorClient.post('/inspections', buildVoid(firstVoid));

    expect(describeResponse(response)).toBe('422 record_not_found');
  });
});
