import { randomUUID } from 'node:crypto';
import { it as factoryIt } from '@test/server/factoryFixtures';
import { buildInspection, buildReinspection, buildVoid } from '@test/server/recordBuilders';
import { describeResponse } from '@test/server/TestClient';
import { describe, expect } from 'vitest';
import { incrementCatalogVersion } from '../reference-data/changeTracking';

const REFUSED_VOID = { status: 422, error: { code: 'supervisor_required' } };
const CONFLICT = { status: 422, error: { code: 'result_conflict' } };

/** Returns the two records that "Change result" saves. */
function buildChange(user, replacedRecord, replacement) {
  return [
    buildVoid(replacedRecord, { inspectorId: user.id }),
    { ...replacement, inspectorId: user.id, replacedRecordId: replacedRecord.id },
  ];
}

const it = factoryIt.extend({
  /** Stores the inspector's reject, then uploads the second inspector's change of it to a pass. */
  async refusedChange({ testServer, factory, inspectorClient }, provide) {
    const reject = buildInspection(factory, { result: 'rejected' });
    await inspectorClient.storeRecords(reject);
    const pass = buildInspection(factory, { isBundleScan: true });
    const change = buildChange(factory.secondInspector, reject, pass);
    const client = await testServer.signIn(factory.secondInspector);
    const { results } = await client.uploadBatch(change);
    await provide({
      client,
      reject,
      pass,
      results,
      resendChange: () => client.uploadBatch(change),
    });
  },
});

describe('a replacement', () => {
  it('counts in place of the voided record', async ({ factory, inspectorClient, storedRows }) => {
    const reject = buildInspection(factory, { result: 'rejected' });
    await inspectorClient.storeRecords(reject);

    await inspectorClient.storeRecords(
      ...buildChange(factory.inspector, reject, buildInspection(factory)),
    );

    expect(await storedRows.getTotals()).toMatchObject({ passedCount: 1, rejectedCount: 0 });
  });

  it('is refused with its void', async ({ storedRows, refusedChange }) => {
    const { results } = refusedChange;

    expect(results).toMatchObject([REFUSED_VOID, CONFLICT]);
    expect(await storedRows.getTotals()).toMatchObject({ passedCount: 0, rejectedCount: 1 });
  });

  it('counts once its void is accepted on a resend', async ({
    database,
    factory,
    storedRows,
    refusedChange,
  }) => {
    const { resendChange } = refusedChange;
    await database
      .updateTable('users')
      .set({ role: 'supervisor' })
      .where('id', '=', factory.secondInspector.id)
      .execute();
    await incrementCatalogVersion(database, factory.id);

    await resendChange();

    expect(await storedRows.getTotals()).toMatchObject({ passedCount: 1, rejectedCount: 0 });
  });

  it('stays refused after a supervisor changes the result', async ({
    factory,
    supervisorClient,
    storedRows,
    refusedChange,
  }) => {
    const { reject, resendChange } = refusedChange;
    await supervisorClient.storeRecords(
      ...buildChange(factory.supervisor, reject, buildInspection(factory, { isBundleScan: true })),
    );

    await resendChange();

    expect(await storedRows.getTotals()).toMatchObject({ inspectedCount: 1 });
  });

  it('stays refused after the result is undone and the piece is inspected again', async ({
    factory,
    inspectorClient,
    storedRows,
    refusedChange,
  }) => {
    const { reject, resendChange } = refusedChange;
    await inspectorClient.storeRecords(
      buildVoid(reject),
      buildInspection(factory, { isBundleScan: true }),
    );

    await resendChange();

    expect(await storedRows.getTotals()).toMatchObject({ inspectedCount: 1 });
  });

  it('is refused when another device has replaced the same record', async ({
    factory,
    inspectorClient,
    supervisorClient,
  }) => {
    const pass = buildInspection(factory);
    const buildAlter = () => buildInspection(factory, { result: 'altered' });
    await inspectorClient.storeRecords(pass, ...buildChange(factory.inspector, pass, buildAlter()));

    const { results } = await supervisorClient.uploadBatch(
      buildChange(factory.supervisor, pass, buildAlter()),
    );

    expect(results).toMatchObject([{ status: 200 }, CONFLICT]);
  });

  it("counts beside another device's later result under the same piece number", async ({
    factory,
    inspectorClient,
    supervisorClient,
    storedRows,
  }) => {
    const buildBundleResult = (result, time) =>
      buildInspection(factory, { result, isBundleScan: true, createdAt: `2026-07-13T${time}:00Z` });
    await supervisorClient.storeRecords({
      ...buildBundleResult('altered', '06:00'),
      inspectorId: factory.supervisor.id,
    });
    const pass = buildBundleResult('passed', '04:00');
    const reject = buildBundleResult('rejected', '05:00');

    await inspectorClient.uploadBatch([pass, ...buildChange(factory.inspector, pass, reject)]);

    expect(await storedRows.getTotals()).toMatchObject({ inspectedCount: 2, rejectedCount: 1 });
  });

  it('of a refused replacement is refused', async ({ factory, storedRows, refusedChange }) => {
    const { client, pass } = refusedChange;
    const alter = buildInspection(factory, { result: 'altered' });

    await client.uploadBatch(buildChange(factory.secondInspector, pass, alter));

    expect(await storedRows.getTotals()).toMatchObject({ inspectedCount: 1, rejectedCount: 1 });
  });

  it('of a reinspection is refused with its void', async ({
    testServer,
    factory,
    inspectorClient,
  }) => {
    const alter = buildInspection(factory, { result: 'altered' });
    const reject = buildReinspection(alter, { outcome: 'rejected' });
    await inspectorClient.storeRecords(alter, reject);
    const client = await testServer.signIn(factory.secondInspector);

    const { results } = await client.uploadBatch(
      buildChange(factory.secondInspector, reject, buildReinspection(alter)),
    );

    expect(results).toMatchObject([REFUSED_VOID, CONFLICT]);
  });

  it('of a failed record is refused with its void', async ({
    testServer,
    factory,
    inspectorClient,
  }) => {
    const reject = buildInspection(factory, { result: 'rejected', photoIds: [randomUUID()] });
    await inspectorClient.uploadBatch([reject]);
    const client = await testServer.signIn(factory.secondInspector);
    const [voidRecord, pass] = buildChange(
      factory.secondInspector,
      reject,
      buildInspection(factory),
    );
    await client.post('/inspections', voidRecord);

    const response = await client.post('/inspections', pass);

    expect(describeResponse(response)).toBe('422 result_conflict');
  });

  it('of a record that the server never received counts', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const lostRecord = buildInspection(factory, { result: 'rejected' });

    await inspectorClient.uploadBatch(
      buildChange(factory.inspector, lostRecord, buildInspection(factory)),
    );

    expect(await storedRows.getTotals()).toMatchObject({ passedCount: 1 });
  });
});

describe('a reinspection of a withdrawn ticket', () => {
  it('is listed for the supervisor when it is a reject', async ({
    factory,
    inspectorClient,
    supervisorClient,
  }) => {
    const alter = buildInspection(factory, { result: 'altered' });
    await inspectorClient.storeRecords(alter, buildVoid(alter));
    const reject = buildReinspection(alter, { outcome: 'rejected' });

    await inspectorClient.uploadBatch([reject]);

    expect((await supervisorClient.get('/failed-records')).json().failedRecords).toMatchObject([
      { id: reject.id, lineId: alter.lineId, error: CONFLICT.error },
    ]);
  });

  it('is acknowledged when it is a Close', async ({ factory, inspectorClient }) => {
    const alter = buildInspection(factory, { result: 'altered' });
    await inspectorClient.storeRecords(alter, buildVoid(alter));

    const response = await inspectorClient.post('/inspections', buildReinspection(alter));

    expect(describeResponse(response)).toBe('200');
  });
});
