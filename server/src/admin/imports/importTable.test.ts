import { setUpAdminTests } from '@test/admin/setUpAdminTests';
import { expect, it } from 'vitest';
import { formatImportReport } from './formatImportReport';

const { createAdmin } = setUpAdminTests();

it('counts created, updated and unchanged rows', async () => {
  const admin = await createAdmin();

  const report = await admin.importCsv('lines', ['floor,line', 'F1,L1', 'F2,L2', 'F2,L10']);

  expect(formatImportReport('lines', report, false)).toBe(
    'lines: 1 created, 1 updated, 1 unchanged',
  );
  expect(await admin.exportLines('lines')).toEqual(['F1,L1,false', 'F2,L2,false', 'F2,L10,false']);
});

it('lists every problem with its row, column and value, and stores no row', async () => {
  const admin = await createAdmin();

  const error = await admin
    .importCsv('bundles', [
      'Cutting report',
      'Bundle No,Style No,Colour,Size,Group,Line,Qty,Operation',
      'B1,S1,Navy,M,G1,L1,20,Final',
      'B2,S9,Navy,M,G1,L1,1000,Final',
      'B3,S1,,M,G1,L1,20,Final',
      'b1,S1,Red,M,G1,L1,20,Final',
    ])
    .catch((thrownError) => thrownError);

  expect(error.message.split('\n')).toEqual([
    expect.stringContaining('Row 4, column Style No: "S9" is not a style of this factory'),
    'Row 4, column Qty: "1000" must be a whole number from 1 to 999.',
    'Row 5, column Colour: the cell is empty.',
    'Row 6, column Bundle No: "b1" is a duplicate of row 3, which has other values.',
    'The file has 4 problems. Nothing was imported.',
  ]);
  expect(await admin.exportLines('bundles')).toEqual([]);
});

it('describes the changes of a dry run and stores none', async () => {
  const admin = await createAdmin();
  const catalog = await admin.loadCatalog();

  const report = await admin.importCsv('lines', ['floor,line', 'F2,L2', 'F2,L3'], {
    isDryRun: true,
  });

  expect(formatImportReport('lines', report, true).split('\n')).toEqual([
    'Would update L2: floor "F1" -> "F2"',
    'Would create L3',
    'lines: 1 created, 1 updated, 0 unchanged (dry run: nothing was stored)',
  ]);
  expect(await admin.loadCatalog()).toEqual(catalog);
});

it('raises the catalog version on a change', async () => {
  const admin = await createAdmin();
  const { catalogVersion } = await admin.loadCatalog();

  await admin.importCsv('targets', ['line,shift,date,pieces', 'l1,DAY,2027-01-04,900']);

  expect((await admin.loadCatalog()).catalogVersion).toBeGreaterThan(catalogVersion);
});

it('names the ignored columns', async () => {
  const admin = await createAdmin();

  const report = await admin.importCsv('lines', ['floor,line,Remarks', 'F1,L3,a']);

  expect(report.notes).toEqual(['Ignored columns: Remarks.']);
});

it('names an ignored column without a header by its number', async () => {
  const admin = await createAdmin();

  const report = await admin.importCsv('lines', ['floor,,line', 'F1,East,L3']);

  expect(report.notes).toEqual(['Ignored columns: column 2 (no header).']);
});

it('skips the rows of a form that hold only a serial number', async () => {
  const admin = await createAdmin();

  const report = await admin.importCsv('lines', ['SL,floor,line', '1,F1,L3', '2,,', '3,,']);

  expect(report.createdCount).toBe(1);
  expect(report.notes).toContain('Rows skipped with values only in ignored columns: 2.');
});

it.each(['-', 'N/A'])('reads %s in an optional column as an empty cell', async (cell) => {
  const admin = await createAdmin();

  await admin.importCsv('defect-types', ['code,name,category,name_bn', `D1,Hole,fabric,${cell}`]);

  expect((await admin.loadCatalog()).defectTypes[0].translations).toEqual({});
});

it('counts exact copies of a row once', async () => {
  const admin = await createAdmin();

  const report = await admin.importCsv('lines', ['floor,line', 'F1,L3', 'F1,L3']);

  expect(report).toMatchObject({
    createdCount: 1,
    notes: ['Rows skipped as exact copies of earlier rows: 1.'],
  });
});

it('keeps the value of a column that the file lacks', async () => {
  const admin = await createAdmin();
  await admin.importCsv('defect-types', [
    'code,name,category,Name (Bengali)',
    'D1,Hole,fabric,ছিদ্র',
  ]);

  await admin.importCsv('defect-types', ['code,name,category', 'D1,Hole,fabric']);

  expect((await admin.loadCatalog()).defectTypes[0].translations).toEqual({ bn: 'ছিদ্র' });
});

it('clears the value of an empty cell', async () => {
  const admin = await createAdmin();
  await admin.importCsv('defect-types', ['code,name,category,name_vi', 'D1,Hole,fabric,Lỗ']);

  await admin.importCsv('defect-types', ['code,name,category,name_vi', 'D1,Hole,fabric,']);

  expect((await admin.loadCatalog()).defectTypes[0].translations).toEqual({});
});

it('keeps a row archived when a later file has no archived column', async () => {
  const admin = await createAdmin();
  await admin.importCsv('lines', ['floor,line,archived', 'F1,L2,yes']);

  const report = await admin.importCsv('lines', ['floor,line', 'F1,L2']);

  expect(report.notes).toEqual([expect.stringContaining('L2 stays archived')]);
  expect((await admin.loadCatalog()).lines[1]).toMatchObject({ name: 'L2', isArchived: true });
});

it('gives a row the same id when it is imported again after a restore', async () => {
  const admin = await createAdmin();
  const { lines } = await admin.loadCatalog();
  await admin.database.deleteFrom('lines').where('id', '=', lines[1].id).execute();

  await admin.importCsv('lines', ['floor,line', 'F1,L2']);

  expect((await admin.loadCatalog()).lines).toEqual(lines);
});

it('stores a file once when two imports of it run together', async () => {
  const admin = await createAdmin();
  const line = 'B1,S1,Navy,M,G1,L1,20,Final';

  const reports = await Promise.all([admin.importBundles(line), admin.importBundles(line)]);

  expect(reports.map(({ createdCount }) => createdCount).sort()).toEqual([0, 1]);
});

it('keeps the same code in two factories apart', async () => {
  const [admin, otherAdmin] = [await createAdmin(), await createAdmin()];
  await admin.importBundles('B1,S1,Navy,M,G1,L1,20,Final');

  await otherAdmin.importBundles('B1,S2,Red,L,G2,L2,5,Final');

  expect(await admin.exportLines('bundles')).toEqual(['B1,S1,Navy,M,G1,L1,20,Final,false']);
});

it.each([
  ['lines', 'floor,line', 'F1,A|B', 'must not contain |'],
  [
    'defect-types',
    'code,name,category,archived',
    'out-of-tolerance,Off,measurement,yes',
    'flagged measurements',
  ],
  ['targets', 'line,shift,date,pieces', 'L1,Day,03/04/2027,900', '"03/04/2027" is ambiguous'],
  [
    'users',
    'user_id,name,role,lines',
    'QC1,Rina,inspector,L1|L7',
    'names "L7", which is not a line',
  ],
])('refuses the %s file %j %j', async (table, header, line, expectedMessage) => {
  const admin = await createAdmin();

  await expect(admin.importCsv(table, [header, line])).rejects.toThrow(expectedMessage);
});
