import { it } from '@test/server/factoryFixtures';
import {
  buildDefect,
  buildInspection,
  buildMeasurement,
  buildReinspection,
} from '@test/server/recordBuilders';
import { describeResponse } from '@test/server/TestClient';
import { describe, expect } from 'vitest';
import { incrementCatalogVersion } from '../reference-data/changeTracking';

async function requireRejectPhotos(database, factory) {
  const version = await incrementCatalogVersion(database, factory.id);
  await database
    .updateTable('factories')
    .set({ photoRequiredOnReject: true, photoRequiredSinceVersion: version })
    .where('id', '=', factory.id)
    .execute();
  return version;
}

async function archiveRows(database, factory, tables) {
  for (const table of tables) {
    await database
      .updateTable(table)
      .set({ isArchived: true })
      .where('factoryId', '=', factory.id)
      .execute();
  }
  await incrementCatalogVersion(database, factory.id);
}

describe('reject-photo rule', () => {
  it('refuses a reject with no photo', async ({ database, factory, inspectorClient }) => {
    const catalogVersion = await requireRejectPhotos(database, factory);

    const { results } = await inspectorClient.uploadBatch([
      buildInspection(factory, { result: 'rejected', catalogVersion }),
      buildInspection(factory, { result: 'rejected' }),
    ]);

    expect(results.map(({ error }) => error.code)).toEqual(['photo_required', 'photo_required']);
  });

  it('counts a defect photo as evidence', async ({ database, factory, inspectorClient }) => {
    await requireRejectPhotos(database, factory);
    const defects = [buildDefect(factory, { photoIds: [await inspectorClient.storePhoto()] })];

    const response = await inspectorClient.post(
      '/inspections',
      buildInspection(factory, { result: 'rejected', defects }),
    );

    expect(describeResponse(response)).toBe('200');
  });

  it('refuses a reject at reinspection with no photo', async ({
    database,
    factory,
    inspectorClient,
  }) => {
    await requireRejectPhotos(database, factory);
    const alter = buildInspection(factory, { result: 'altered' });
    await inspectorClient.storeRecords(alter);

    const response = await inspectorClient.post(
      '/inspections',
      buildReinspection(alter, { outcome: 'rejected' }),
    );

    expect(describeResponse(response)).toBe('422 photo_required');
  });

  it('exempts a record whose catalog predates the rule', async ({
    database,
    factory,
    inspectorClient,
  }) => {
    const ruleVersion = await requireRejectPhotos(database, factory);
    const record = buildInspection(factory, {
      result: 'rejected',
      catalogVersion: ruleVersion - 1,
    });

    const response = await inspectorClient.post('/inspections', record);

    expect(describeResponse(response)).toBe('200');
  });
});

describe('a catalog that changed under a pending record', () => {
  it('accepts references to archived rows', async ({ database, factory, inspectorClient }) => {
    const measurements = [buildMeasurement(factory.style.specs[0], '51')];
    const record = buildInspection(factory, { result: 'altered', measurements });
    await archiveRows(database, factory, [
      'lines',
      'shifts',
      'styles',
      'markers',
      'defectTypes',
      'measurementSpecs',
    ]);

    const response = await inspectorClient.post('/inspections', record);

    expect(response.json().record.measurements).toMatchObject([{ withinTolerance: true }]);
  });

  it('stores it on its archived piece when a new bundle has the code', async ({
    database,
    factory,
    inspectorClient,
  }) => {
    const record = buildInspection(factory);
    await archiveRows(database, factory, ['bundles', 'pieces']);
    await factory.createBundle('B1');

    const { bundles } = await inspectorClient.storeRecords(record);

    expect(bundles).toMatchObject([{ id: factory.bundle.id, isArchived: true }]);
  });

  it("accepts a line that is not the inspector's", async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const lineId = factory.lines[2].id;

    await inspectorClient.storeRecords(buildInspection(factory, { lineId }));

    expect(await storedRows.listRows('hourlyTotals')).toMatchObject([{ lineId }]);
  });
});
