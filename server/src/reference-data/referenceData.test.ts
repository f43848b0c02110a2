import { it } from '@test/server/factoryFixtures';
import { buildInspection } from '@test/server/recordBuilders';
import { describeResponse } from '@test/server/TestClient';
import { updateRow } from '@test/server/updateRow';
import { describe, expect } from 'vitest';
import { markBundlesChanged, rotateSyncEpoch } from './changeTracking';

async function getPage(client, cursor) {
  return (await client.get('/reference-data', cursor ? { cursor } : {})).json();
}

async function getRemainingPages(client, firstPage) {
  const pages = [firstPage];
  while (pages.at(-1).hasMore) pages.push(await getPage(client, pages.at(-1).cursor));
  return pages.slice(1);
}

function getBundleCodes(...pages) {
  return pages.flatMap((page) => page.bundles.map(({ code }) => code)).sort();
}

describe('full download', () => {
  it("includes the bundles assigned to or inspected on the user's lines", async ({
    factory,
    inspectorClient,
  }) => {
    const otherLine = { lineId: factory.lines[2].id };
    const { pieces } = await factory.createBundle('INSPECTED', otherLine);
    await factory.createBundle('OTHER-LINE', otherLine);
    await inspectorClient.storeRecords(buildInspection(factory, { piece: pieces[0] }));

    const page = await getPage(inspectorClient);

    expect(getBundleCodes(page)).toEqual(['B1', 'INSPECTED']);
    expect(page).toMatchObject({ startsFullDownload: true, totalBundleCount: 2, hasMore: false });
  });

  it.for([{ changedAt: '2020-01-01T00:00:00Z' }, { isArchived: true }])(
    'includes a bundle with %j only while it has an open ticket',
    async (changes, { database, factory, inspectorClient }) => {
      await inspectorClient.storeRecords(buildInspection(factory, { result: 'altered' }));
      await updateRow(database, 'bundles', factory.bundle.id, changes);
      await factory.createBundle('B2', changes);

      const page = await getPage(inspectorClient);

      expect(getBundleCodes(page)).toEqual(['B1']);
      expect(page.repairTickets).toHaveLength(1);
    },
  );

  it('pages whole bundles, with the catalog on the first page only', async ({
    factory,
    inspectorClient,
  }) => {
    for (const code of ['B2', 'B3', 'B4']) await factory.createBundle(code, { quantity: 999 });

    const firstPage = await getPage(inspectorClient);
    const laterPages = await getRemainingPages(inspectorClient, firstPage);

    expect(firstPage).toMatchObject({ totalBundleCount: 4, factory: { id: factory.id } });
    expect(firstPage.pieces).toHaveLength(20 + 999);
    expect(laterPages).toMatchObject([{ startsFullDownload: false, totalBundleCount: null }]);
    expect(laterPages[0].factory).toBeUndefined();
    expect(getBundleCodes(firstPage, ...laterPages)).toEqual(['B1', 'B2', 'B3', 'B4']);
  });

  it("restarts when the user's lines change", async ({ database, factory, inspectorClient }) => {
    const { cursor } = await getPage(inspectorClient);
    const lineIds = [factory.lines[1].id];
    await updateRow(database, 'users', factory.inspector.id, { lineIds });

    const page = await getPage(inspectorClient, cursor);

    expect(page).toMatchObject({ startsFullDownload: true, user: { lineIds }, bundles: [] });
  });

  it('restarts in a new sync epoch', async ({ database, inspectorClient }) => {
    const { cursor } = await getPage(inspectorClient);
    const syncEpoch = await rotateSyncEpoch(database);

    const page = await getPage(inspectorClient, cursor);

    expect(page).toMatchObject({ startsFullDownload: true, syncEpoch, bundles: [{ code: 'B1' }] });
  });
});

describe('changes since a cursor', () => {
  it('includes the changed bundle and not the unchanged one', async ({
    factory,
    inspectorClient,
  }) => {
    // A transaction that is open in any database of the cluster repeats the changes since its
    // start.
    await factory.createBundle('UNCHANGED', { changeXid: '3' });
    const { cursor } = await getPage(inspectorClient);
    await inspectorClient.storeRecords(buildInspection(factory, { result: 'altered' }));

    const page = await getPage(inspectorClient, cursor);

    expect(page).toMatchObject({
      bundles: [{ code: 'B1', version: 2 }],
      repairTickets: [{ state: 'open' }],
    });
  });

  it('includes a change that commits after a later transaction was downloaded', async ({
    database,
    factory,
    inspectorClient,
  }) => {
    const slowTransaction = await database.startTransaction().execute();
    await markBundlesChanged(slowTransaction, [factory.bundle.id]);
    await factory.createBundle('B2');
    const { cursor } = await getPage(inspectorClient);
    await slowTransaction.commit().execute();

    const page = await getPage(inspectorClient, cursor);

    expect(page.bundles).toContainEqual(expect.objectContaining({ code: 'B1', version: 2 }));
  });

  it('sends a moved bundle to its old line', async ({ database, factory, inspectorClient }) => {
    const { cursor } = await getPage(inspectorClient);
    const lineId = factory.lines[2].id;
    await updateRow(database, 'bundles', factory.bundle.id, { lineId });
    await markBundlesChanged(database, [factory.bundle.id]);

    const page = await getPage(inspectorClient, cursor);

    expect(page.bundles).toMatchObject([{ code: 'B1', lineId }]);
  });

  it('includes a bundle that was archived during the full download', async ({
    database,
    factory,
    inspectorClient,
  }) => {
    for (const code of ['B2', 'B3']) await factory.createBundle(code, { quantity: 999 });
    const firstPage = await getPage(inspectorClient);
    await updateRow(database, 'bundles', factory.bundle.id, { isArchived: true });
    await markBundlesChanged(database, [factory.bundle.id]);
    const laterPages = await getRemainingPages(inspectorClient, firstPage);

    const page = await getPage(inspectorClient, laterPages.at(-1).cursor);

    expect(page.bundles).toContainEqual(expect.objectContaining({ code: 'B1', isArchived: true }));
  });

  it('refuses a malformed cursor', async ({ inspectorClient }) => {
    const response = await inspectorClient.get('/reference-data', { cursor: 'e30' });

    expect(describeResponse(response)).toBe('400 invalid_request');
  });
});
