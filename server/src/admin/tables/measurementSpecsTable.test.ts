import { setUpAdminTests } from '@test/admin/setUpAdminTests';
import { describe, expect, it } from 'vitest';

const { createAdmin } = setUpAdminTests();
const TABLE = 'measurement-specs';
const HEADER = 'style,size,point,target,unit,tolerance,archived';
const CHART_OPTIONS = { styleCode: 'S1', unit: 'in' };

async function loadActivePoints(admin) {
  const { measurementSpecs } = await admin.loadCatalog();
  return measurementSpecs.filter((spec) => !spec.isArchived).map((spec) => spec.point);
}

describe('charts', () => {
  it('stores one spec for each point and size, and names the columns', async () => {
    const admin = await createAdmin();
    const lines = [
      'Style,S1,Description,Polo,Size,M',
      'Point of measure,Tol +/-,S,M,Grade',
      'Chest,1/2,20,21 1/8,1',
      'Neck,±¼,7½,8,1/2',
    ];

    const report = await admin.importCsv(TABLE, lines, CHART_OPTIONS);

    expect(report.notes).toEqual(['Columns read as sizes: S, M.', 'Ignored columns: Grade.']);
    expect(await admin.exportLines(TABLE)).toEqual([
      'S1,M,Chest,21.125,in,0.5,0.5,false',
      'S1,M,Neck,8,in,0.25,0.25,false',
      'S1,S,Chest,20,in,0.5,0.5,false',
      'S1,S,Neck,7.5,in,0.25,0.25,false',
    ]);
  });

  it('recognizes letter, number, age and paired sizes', async () => {
    const admin = await createAdmin();
    const sizes = [
      'XXS',
      '2XL',
      '1X',
      'Small',
      'S/M',
      '28',
      '32x34',
      '3-4',
      '6-9M',
      '2T',
      '34B',
      'One size',
    ];
    const lines = [`POM,Tol,${sizes},Comments`, `Chest,1,${sizes.map(() => 20)},Flat`];

    const report = await admin.importCsv(TABLE, lines, CHART_OPTIONS);

    expect(report.notes[0]).toBe(`Columns read as sizes: ${sizes.join(', ')}.`);
  });

  it.each([
    ['codes under POM', ['POM,Description,Tol (-),Tol (+),M', 'A1,Chest,0,-1/2,21']],
    ['instructions under Description', ['POM,Description,Tol,M', 'Chest,Below armhole,-0/+0.5,21']],
    ['sizes in a second header row', ['POM,- Tol,+ Tol,Size', ',,,M', 'Chest,0,1/2,21']],
    ['tolerance signs in a second header row', ['POM,Tolerance,,M', ',-,+,', 'Chest,0,1/2,21']],
    ['signs and sizes in a second header row', ['POM,Tol,,Size', ',(+),(-),M', 'Chest,1/2,0,21']],
    ['a note under a size', ['POM,Tolerance,,M', ',-,+,(base)', 'Chest,0,1/2,21']],
    ['a number under a size', ['POM,Tolerance,,M', ',-,+,10', 'Chest,0,1/2,21']],
    ['sizes under one heading', ['POM,Tol,,Grading,', ',-,+,M,L', 'Chest,0,1/2,21,-']],
    ['a lower-case header', ['pom,tol -,tol +,m', 'Chest,0,1/2,21']],
    ['a marked base size', ['POM,Tol-,Tol+,M (base)', 'Chest,0,1/2,"21"""']],
    ['section rows and unused sizes', ['POM,Tol,M,L', 'BODY,,,', 'Chest,+1/2 -0,21,-']],
  ])('reads a chart with %s', async (_, lines) => {
    const admin = await createAdmin();

    await admin.importCsv(TABLE, lines, CHART_OPTIONS);

    expect(await admin.exportLines(TABLE)).toEqual(['S1,M,Chest,21,in,0,0.5,false']);
  });

  it('reads the columns that the sizes option names', async () => {
    const admin = await createAdmin();

    await admin.importCsv(TABLE, ['POM,Tol,Petite,M', 'Chest,1,19,21'], {
      ...CHART_OPTIONS,
      sizes: ['petite'],
    });

    expect(await admin.exportLines(TABLE)).toEqual(['S1,Petite,Chest,19,in,1,1,false']);
  });

  it('prefers the unit in a header to the option', async () => {
    const admin = await createAdmin();

    await admin.importCsv(TABLE, ['POM,Tol (cm),M', 'Chest,1,50'], CHART_OPTIONS);

    expect(await admin.exportLines(TABLE)).toEqual(['S1,M,Chest,50,cm,1,1,false']);
  });

  it.each([
    [['POM,Tol,M', 'Chest,1,21'], { unit: 'in' }, 'name the style with --style'],
    [['POM,Tol,M', 'Chest,1,21'], { styleCode: 'S1' }, 'pass --unit cm or --unit in'],
    [['POM,Tol,Petite', 'Chest,1,21'], CHART_OPTIONS, 'name them with --sizes'],
    [['POM,Tol,M,M', 'Chest,1,21,22'], CHART_OPTIONS, 'heads more than one column'],
    [['POM,Tol,S,M', 'Chest,1,20,2l'], CHART_OPTIONS, 'Row 2, column M: "2l" must be a number'],
    [['POM,Tol,S,M', 'Chest,,20,21'], CHART_OPTIONS, 'The file has 1 problem'],
    [['POM,Tol,2,04-Mar', 'Chest,1,12,13'], CHART_OPTIONS, '"04-Mar" was turned into a date'],
    [['POM,Unit,Tol,M', 'Chest,in,1,50 cm'], CHART_OPTIONS, 'its row has the unit in'],
  ])('refuses %j with %j', async (lines, options, expectedMessage) => {
    const admin = await createAdmin();

    await expect(admin.importCsv(TABLE, lines, options)).rejects.toThrow(expectedMessage);
  });
});

describe('revisions', () => {
  const CHEST = 'S1,M,Chest,50,cm,1';
  const NECK = 'S1,M,Neck,18,cm,0.5';

  it('archives the old spec when a value changes', async () => {
    const admin = await createAdmin();
    await admin.importCsv(TABLE, [HEADER, CHEST]);
    const [oldSpec] = (await admin.loadCatalog()).measurementSpecs;

    const report = await admin.importCsv(TABLE, [HEADER, 'S1,M,Chest,51,cm,1']);

    expect(report.changes).toEqual([
      { action: 'update', description: 'S1 / M / Chest: target "50" -> "51"' },
    ]);
    expect((await admin.loadCatalog()).measurementSpecs).toContainEqual({
      ...oldSpec,
      isArchived: true,
    });
    expect(await admin.exportLines(TABLE)).toEqual(['S1,M,Chest,51,cm,1,1,false']);
  });

  it('returns to an earlier value', async () => {
    const admin = await createAdmin();
    await admin.importCsv(TABLE, [HEADER, CHEST]);
    await admin.importCsv(TABLE, [HEADER, 'S1,M,Chest,51,cm,1']);

    await admin.importCsv(TABLE, [HEADER, 'S1,M,Chest,50.0,cm,1']);

    expect(await admin.exportLines(TABLE)).toEqual(['S1,M,Chest,50,cm,1,1,false']);
  });

  it.each([
    ['a complete file sets the order', [NECK, 'S1,M,Hem,50,cm,1', CHEST], ['Neck', 'Hem', 'Chest']],
    [
      'a partial file appends',
      ['S1,M,Hem,50,cm,1', 'S1,M,Chest,52,cm,1'],
      ['Chest', 'Neck', 'Hem'],
    ],
    ['an archived point leaves', [`${CHEST},yes`], ['Neck']],
  ])('orders the points so that %s', async (_, lines, expectedPoints) => {
    const admin = await createAdmin();
    await admin.importCsv(TABLE, [HEADER, CHEST, NECK]);

    await admin.importCsv(TABLE, [HEADER, ...lines]);

    expect(await loadActivePoints(admin)).toEqual(expectedPoints);
  });
});
