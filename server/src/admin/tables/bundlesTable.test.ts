import { inspectPiece, scanCode, setUpAdminTests } from '@test/admin/setUpAdminTests';
import { describe, expect, it } from 'vitest';

const { createAdmin, signInInspector } = setUpAdminTests();
const B1 = 'B1,S1,Navy,M,G1,L1,3,Final';
const NEW_B1 = 'B1,S2,Red,L,G2,L1,2,Final';

async function createAdminWithBundle() {
  const admin = await createAdmin();
  await admin.importBundles(B1);
  return { admin, client: await signInInspector(admin) };
}

describe('bundles', () => {
  it('keeps the bundle 00123 and the size 3-4 as text and numbers the pieces', async () => {
    const admin = await createAdmin();

    await admin.importBundles('00123,S1,Navy,3-4,G1,L1,2,Final');

    expect(await admin.exportLines('bundles')).toEqual(['00123,S1,Navy,3-4,G1,L1,2,Final,false']);
    expect(await admin.exportLines('pieces')).toEqual([
      '00123-001,00123,1,Final,false',
      '00123-002,00123,2,Final,false',
    ]);
  });

  it('keeps the version of an unchanged bundle', async () => {
    const { admin, client } = await createAdminWithBundle();

    await admin.importBundles(B1);

    expect((await scanCode(client, 'B1')).bundles[0].version).toBe(1);
  });

  it("sends a moved bundle to its old line's devices at their next pull", async () => {
    const { admin, client } = await createAdminWithBundle();
    const { cursor, lines } = (await client.get('/reference-data')).json();

    await admin.importBundles('B1,S1,Navy,M,G1,L2,3,Final');

    const { bundles } = (await client.get('/reference-data', { cursor })).json();
    expect(bundles).toMatchObject([{ code: 'B1', lineId: lines[1].id, version: 2 }]);
  });

  it('lists each operation in the catalog with one spelling', async () => {
    const admin = await createAdmin();

    await admin.importBundles(B1, 'B2,S1,Navy,M,G1,L1,1,FINAL', 'B3,S1,Navy,M,G1,L1,1,Hem');

    expect((await admin.loadCatalog()).factory.operations).toEqual(['Final', 'Hem']);
  });

  it('corrects the style of a bundle without inspections', async () => {
    const { admin } = await createAdminWithBundle();

    const report = await admin.importBundles(NEW_B1);

    expect(report.updatedCount).toBe(1);
    expect(await admin.exportLines('bundles')).toEqual([`${NEW_B1},false`]);
  });

  it.each([
    ['B1,S2,Navy,M,G1,L1,3,Final', 'column style: "S2" cannot replace "S1"'],
    ['B1,S1,Red,M,G1,L1,3,Final', 'column color: "Red" cannot replace "Navy"'],
    ['B1,S1,Navy,L,G1,L1,3,Final', 'column size: "L" cannot replace "M"'],
    ['B1,S1,Navy,M,G1,L1,1,Final', 'column quantity: "1" would remove piece 2'],
  ])('refuses to change an inspected bundle to %s', async (line, expectedMessage) => {
    const { admin, client } = await createAdminWithBundle();
    await inspectPiece(client, 'B1-002');

    await expect(admin.importBundles(line)).rejects.toThrow(expectedMessage);
  });

  it('removes pieces above a lowered quantity and restores them when it rises', async () => {
    const { admin, client } = await createAdminWithBundle();
    const { pieces } = await scanCode(client, 'B1');

    await admin.importBundles('B1,S1,Navy,M,G1,L1,1,Final');
    const loweredBundle = await scanCode(client, 'B1');
    await admin.importBundles('B1,S1,Navy,M,G1,L1,4,Final');

    expect(loweredBundle.pieces).toEqual([pieces[0]]);
    expect((await scanCode(client, 'B1')).pieces).toMatchObject([...pieces, { code: 'B1-004' }]);
  });

  it("refuses a bundle whose code is another bundle's piece", async () => {
    const { admin } = await createAdminWithBundle();

    await expect(admin.importBundles('b1-002,S1,Navy,M,G1,L1,1,Final')).rejects.toThrow(
      'which piece 2 of bundle B1 already has',
    );
  });

  it("notes a size that the style's measurement chart lacks", async () => {
    const admin = await createAdmin();
    await admin.importCsv('measurement-specs', ['style,POM,Tol (cm),M,2XL', 'S1,Chest,1,50,59']);

    const report = await admin.importBundles(B1, 'B2,S1,Navy,XXL,G1,L1,3,Final');

    expect(report.notes).toEqual(['S1 has no measurement points for size XXL, only for 2XL, M.']);
  });

  it('notes a bundle on an archived line', async () => {
    const admin = await createAdmin();
    await admin.importCsv('lines', ['floor,line,archived', 'F1,L1,yes']);

    const report = await admin.importBundles(B1);

    expect(report.notes).toEqual(['The file puts bundles on L1, which is archived.']);
  });

  it('refuses a file that asks for more than 2,000,000 pieces', async () => {
    const admin = await createAdmin();
    const lines = Array.from({ length: 2003 }, (_, index) => `B${index},S1,Navy,M,G1,L1,999,Final`);

    await expect(admin.importBundles(...lines)).rejects.toThrow('the limit is 2,000,000');
  });
});

describe('archived bundles', () => {
  it('frees the code for a new order with uninspected pieces', async () => {
    const { admin, client } = await createAdminWithBundle();
    await inspectPiece(client, 'B1-001');
    await admin.importBundles(`${B1},yes`);

    await admin.importBundles(NEW_B1);

    const { bundles, pieces } = await scanCode(client, 'B1-001');
    expect(bundles).toMatchObject([{ color: 'Red' }]);
    expect(pieces[0].latestInspections).toEqual([]);
  });

  it.each([NEW_B1, B1])('repeats a file that archives an order and starts %s', async (line) => {
    const { admin, client } = await createAdminWithBundle();
    await inspectPiece(client, 'B1-001');

    const firstReport = await admin.importBundles(line, `${B1},yes`);
    const secondReport = await admin.importBundles(line, `${B1},yes`);

    expect(firstReport).toMatchObject({ createdCount: 1, updatedCount: 1 });
    expect(secondReport.unchangedCount).toBe(2);
  });

  it('keeps the new order active when the old archive file is sent again', async () => {
    const { admin } = await createAdminWithBundle();
    await admin.importBundles(`${B1},yes`);
    await admin.importBundles(NEW_B1);

    await admin.importBundles(`${B1},yes`);

    expect(await admin.exportLines('bundles')).toEqual([`${NEW_B1},false`]);
  });

  it('restores a bundle with its inspections when archived is set to no', async () => {
    const { admin, client } = await createAdminWithBundle();
    await inspectPiece(client, 'B1-001');
    await admin.importBundles(`${B1},yes`);

    await admin.importBundles(`${B1},no`);

    expect((await scanCode(client, 'B1-001')).pieces[0].latestInspections).toHaveLength(1);
  });

  it('notes the open repairs of a bundle that it archives', async () => {
    const { admin, client } = await createAdminWithBundle();
    await inspectPiece(client, 'B1-001', { defectCount: 1 });

    const report = await admin.importBundles(`${B1},yes`);

    expect(report.notes).toEqual([expect.stringContaining('B1 is archived with open repairs')]);
  });
});
