import { scanCode, setUpAdminTests } from '@test/admin/setUpAdminTests';
import { beforeEach, expect, it } from 'vitest';

const { createAdmin, signInInspector } = setUpAdminTests();
const PIECE_HEADER = 'piece,bundle,piece_number,operation';

let admin;

beforeEach(async () => {
  admin = await createAdmin();
  await admin.importBundles('B1,S1,Navy,M,G1,L1,3,Final');
});

it("gives a piece the factory's own code and keeps its id", async () => {
  const client = await signInInspector(admin);
  const { pieces } = await scanCode(client, 'B1');

  await admin.importCsv('pieces', [PIECE_HEADER, '0096619663712,b1,2,']);

  const bundleData = await scanCode(client, '0096619663712');
  expect(bundleData.pieces[1]).toEqual({ ...pieces[1], code: '0096619663712' });
  expect(bundleData.bundles[0].version).toBe(2);
});

it("keeps a piece's own code and operation when its bundle changes", async () => {
  await admin.importCsv('pieces', [PIECE_HEADER, 'P1,B1,1,Collar']);

  await admin.importBundles('B1,S1,Navy,M,G1,L1,2,Hem');

  expect(await admin.exportLines('pieces')).toEqual([
    'P1,B1,1,Collar,false',
    'B1-002,B1,2,Hem,false',
  ]);
});

it('swaps the codes of two pieces', async () => {
  const client = await signInInspector(admin);

  await admin.importCsv('pieces', [PIECE_HEADER, 'B1-002,B1,1,', 'B1-001,B1,2,']);

  const { pieces } = await scanCode(client, 'B1');
  expect(pieces.map(({ code }) => code)).toEqual(['B1-002', 'B1-001', 'B1-003']);
});

it.each([
  [['P1,B1,1', 'p1,B1,2'], 'which row 2 already has'],
  [['B1-003,B1,1'], 'which piece 3 of bundle B1 already has'],
  [['B1,B1,1'], 'which bundle B1 already has'],
  [['P1,B1,4'], 'above the quantity of bundle B1, which is 3'],
  [['P1,B9,1'], '"B9" is not an active bundle'],
])('refuses the rows %j', async (lines, expectedMessage) => {
  await expect(admin.importCsv('pieces', [PIECE_HEADER, ...lines])).rejects.toThrow(
    expectedMessage,
  );
});
