import { createTestFactory } from '@test/server/createTestFactory';
import { it } from '@test/server/factoryFixtures';
import { buildInspection, buildReinspection, buildVoid } from '@test/server/recordBuilders';
import { StoredRows } from '@test/server/StoredRows';
import { calculateTotals } from '@topstitch/domain';
import fc from 'fast-check';
import { expect } from 'vitest';

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'passed',
    'altered',
    'altered',
    'rejected',
    'reinspect',
    'reinspect',
    'void',
    'void',
  ),
  outcome: fc.constantFrom('closed', 'rejected'),
  pieceIndex: fc.nat(1),
  lineIndex: fc.nat(2),
  parentIndex: fc.nat(100),
});
const batchesArbitrary = fc.array(fc.array(stepArbitrary, { minLength: 1, maxLength: 6 }), {
  minLength: 6,
  maxLength: 10,
});

function buildRecord(factory, earlierRecords, step) {
  const { action } = step;
  const parents = earlierRecords.filter((record) =>
    action === 'void' ? record.recordType !== 'void' : record.result === 'altered',
  );
  const parent = parents[step.parentIndex % parents.length];
  if (action === 'void' && parent) return buildVoid(parent);
  if (action === 'reinspect' && parent) {
    // The server refuses a reject of a withdrawn ticket.
    const isVoided = earlierRecords.some(({ voidedRecordId }) => voidedRecordId === parent.id);
    return buildReinspection(parent, { outcome: isVoided ? 'closed' : step.outcome });
  }
  return buildInspection(factory, {
    piece: factory.bundle.pieces[step.pieceIndex],
    lineId: factory.lines[step.lineIndex].id,
    result: ['void', 'reinspect'].includes(action) ? 'altered' : action,
  });
}

/** Uploads random batches to a new factory, then calls `assertOutcome`. */
function checkRandomBatches(testServer, assertOutcome) {
  const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
    const factory = await createTestFactory(testServer.database);
    const client = await testServer.signIn(factory.inspector);
    const records = [];
    let lastResponse;
    for (const steps of batches) {
      steps.forEach((step) => records.push(buildRecord(factory, records, step)));
      lastResponse = await client.storeRecords(...records.slice(-steps.length));
    }
    const storedRows = new StoredRows(testServer.database, factory.id);
    await assertOutcome({ factory, client, storedRows, lastResponse });
  });
  return fc.assert(property, { seed: 11, numRuns: 15 });
}

it("keeps each line's totals equal to its rows", async ({ testServer }) => {
  await checkRandomBatches(testServer, async ({ factory, storedRows }) => {
    const inspections = (await storedRows.listRows('inspections')).filter((row) => !row.isVoided);
    const tickets = await storedRows.listRows('repairTickets');
    const defects = await storedRows.listRows('defects');
    const hourlyTotals = await storedRows.listRows('hourlyTotals');

    for (const line of factory.lines) {
      const selectLine = (rows) => rows.filter(({ lineId }) => lineId === line.id);
      const countRows = (rows, predicate) => selectLine(rows).filter(predicate).length;
      expect(calculateTotals(selectLine(hourlyTotals))).toMatchObject({
        passedCount: countRows(inspections, ({ result }) => result === 'passed'),
        defectiveCount: countRows(inspections, ({ result }) => result === 'altered'),
        rejectedCount: countRows(inspections, ({ result }) => result === 'rejected'),
        defectCount: countRows(defects, ({ status }) => status !== 'voided'),
        repairedCount: countRows(tickets, ({ state }) => state === 'closed'),
        rejectedAfterRepairCount: countRows(tickets, ({ state }) => state === 'rejected'),
      });
    }
  });
});

it('acknowledges with the state that it stored', async ({ testServer }) => {
  await checkRandomBatches(testServer, async ({ client, storedRows, lastResponse }) => {
    const { results, ...acknowledged } = lastResponse;
    const getIds = (rows) => rows.map(({ id }) => id).sort();
    const tickets = await storedRows.listRows('repairTickets');
    const defects = await storedRows.listRows('defects');

    expect((await client.get('/scan-codes', { code: 'B1' })).json()).toEqual(acknowledged);
    expect(getIds(tickets.filter(({ state }) => state === 'open'))).toEqual(
      getIds(acknowledged.repairTickets),
    );
    expect(getIds(defects.filter(({ status }) => status === 'open'))).toEqual(
      getIds(acknowledged.repairTickets.flatMap((ticket) => ticket.defects)),
    );
  });
});
