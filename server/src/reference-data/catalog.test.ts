import { randomUUID } from 'node:crypto';
import { it } from '@test/server/factoryFixtures';
import { createTestImage } from '@test/server/testImages';
import { updateRow } from '@test/server/updateRow';
import { catalogSchema } from '@topstitch/domain';
import { describe, expect } from 'vitest';
import { incrementCatalogVersion } from './changeTracking';

describe('catalog', () => {
  it("describes the user's factory", async ({ factory, inspectorClient }) => {
    const response = await inspectorClient.get('/reference-data');

    expect(catalogSchema.parse(response.json())).toMatchObject({
      factory: { id: factory.id, inspectionTypes: ['inline', 'endline'] },
      lines: [{ name: 'Line 1' }, { name: 'Line 2' }, { name: 'Line 3' }],
      shifts: [
        { start: '08:00', end: '17:00', breakStart: '13:00' },
        { start: '18:00', breakStart: null },
      ],
      styles: [{ imageUrl: null, markers: [{ label: 'Collar' }, { label: 'Back hem' }] }],
      measurementSpecs: [
        { point: 'Chest', target: '50' },
        { point: 'Sleeve', tolerancePlus: '0.6' },
      ],
    });
  });

  it("excludes another factory's users", async ({ otherFactory, inspectorClient }) => {
    const response = await inspectorClient.get('/reference-data');

    expect(response.body).not.toContain(otherFactory.inspector.id);
  });

  it('excludes password hashes', async ({ inspectorClient }) => {
    const response = await inspectorClient.get('/reference-data');

    expect(response.body).not.toContain('argon2');
  });

  it('is sent again only when its version changes', async ({
    database,
    factory,
    inspectorClient,
  }) => {
    const { cursor } = (await inspectorClient.get('/reference-data')).json();
    const unchangedPage = (await inspectorClient.get('/reference-data', { cursor })).json();
    const operations = { operations: ['Hem'], importedOperations: ['Press', 'Hem'] };
    await updateRow(database, 'factories', factory.id, operations);
    await incrementCatalogVersion(database, factory.id);

    const changedPage = (await inspectorClient.get('/reference-data', { cursor })).json();

    expect(unchangedPage.factory).toBeUndefined();
    expect(changedPage.factory.operations).toEqual(['Hem', 'Press']);
  });

  it('includes an old target only while it still applies', async ({
    database,
    factory,
    inspectorClient,
  }) => {
    const key = {
      factoryId: factory.id,
      lineId: factory.lines[0].id,
      shiftId: factory.dayShift.id,
    };
    const targets = [
      { ...key, date: '2025-01-01', pieces: 400 },
      { ...key, date: '2025-02-01', pieces: 500 },
    ];
    await database.insertInto('targets').values(targets).execute();
    await incrementCatalogVersion(database, factory.id);

    const page = (await inspectorClient.get('/reference-data')).json();

    expect(page.targets).toMatchObject([{ date: '2025-02-01', pieces: 500 }]);
  });

  it("links a style's cacheable image", async ({ database, factory, inspectorClient }) => {
    const content = await createTestImage(40, 50, 'png');
    const image = { id: randomUUID(), contentType: 'image/png', content, width: 40, height: 50 };
    await database
      .insertInto('styleImages')
      .values({ ...image, factoryId: factory.id })
      .execute();
    await updateRow(database, 'styles', factory.style.id, { imageId: image.id });
    await incrementCatalogVersion(database, factory.id);
    const [style] = (await inspectorClient.get('/reference-data')).json().styles;

    const response = await inspectorClient.get(style.imageUrl);

    expect(style.imageAspectRatio).toBe(0.8);
    expect(response.rawPayload).toEqual(content);
    expect(response.headers['cache-control']).toBe('private, max-age=31536000, immutable');
  });
});
