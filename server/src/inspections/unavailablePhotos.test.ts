import { randomUUID } from 'node:crypto';
import { createTestFactory } from '@test/server/createTestFactory';
import { it } from '@test/server/factoryFixtures';
import { buildDefect, buildInspection, buildReinspection } from '@test/server/recordBuilders';
import { expect } from 'vitest';

it('stores records without the photos that are declared unavailable', async ({
  factory,
  inspectorClient,
  storedRows,
}) => {
  const storedId = await inspectorClient.storePhoto();
  const unavailableId = randomUUID();
  const photoIds = [unavailableId, storedId];
  const defects = [buildDefect(factory, { photoIds })];
  const alter = buildInspection(factory, { result: 'altered', photoIds, defects });

  const { pieces } = await inspectorClient.uploadBatch(
    [alter, buildReinspection(alter, { photoIds })],
    [unavailableId],
  );

  const expected = [{ photoIds: [storedId] }];
  expect(pieces[0].latestInspections[0].endedRepairTicket.defects).toMatchObject(expected);
  for (const table of ['inspections', 'defects', 'reinspections']) {
    expect(await storedRows.listRows(table)).toMatchObject(expected);
  }
  expect(await storedRows.getTotals()).toMatchObject({ defectiveCount: 1, repairedCount: 1 });
});

it('keeps a stored photo that is declared unavailable', async ({
  factory,
  inspectorClient,
  storedRows,
}) => {
  const photoIds = [await inspectorClient.storePhoto()];

  await inspectorClient.uploadBatch([buildInspection(factory, { photoIds })], photoIds);

  expect(await storedRows.listRows('inspections')).toMatchObject([{ photoIds }]);
});

it('refuses a record that also lacks an undeclared photo', async ({ factory, inspectorClient }) => {
  const inspection = buildInspection(factory, { photoIds: [randomUUID(), randomUUID()] });

  const { results } = await inspectorClient.uploadBatch([inspection], [inspection.photoIds[0]]);

  expect(results).toMatchObject([{ error: { code: 'photo_not_found' } }]);
});

it('acknowledges a retry that declares nothing', async ({ factory, inspectorClient }) => {
  const inspection = buildInspection(factory, { photoIds: [randomUUID()] });
  await inspectorClient.uploadBatch([inspection], inspection.photoIds);

  const { results } = await inspectorClient.uploadBatch([inspection]);

  expect(results).toMatchObject([{ status: 200 }]);
});

it('accepts a reject whose required photo is unavailable', async ({ testServer, database }) => {
  const factory = await createTestFactory(database, { photoRequiredOnReject: true });
  const client = await testServer.signIn(factory.inspector);
  const reject = buildInspection(factory, { result: 'rejected', photoIds: [randomUUID()] });

  const { results } = await client.uploadBatch([reject], reject.photoIds);

  expect(results).toMatchObject([{ status: 200 }]);
});
