import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { setUpAdminTests } from '@test/admin/setUpAdminTests';
import { parseWorkbook } from './parseWorkbook';

const { createAdmin } = setUpAdminTests();

const LAYOUT = { required: ['user_id', 'name', 'role'], optional: ['shift'] };
const HEADER = ['user_id', 'name', 'role', 'shift'];
const USERS_SHEET_PATH = 'xl/worksheets/sheet2.xml';

/** Returns a workbook whose second sheet has one user, with `cellXml` as the shift cell D2. */
async function buildWorkbook(cellXml, transformXml = (xml) => xml) {
  const sheets = [
    { sheet: 'Cover', data: [['Staff list']] },
    { sheet: 'QC & QA', data: [HEADER, ['QC1', 'Rina', 'manager', 'Day']] },
  ];
  const files = unzipSync(await writeExcelFile(sheets).toBuffer());
  const xml = strFromU8(files[USERS_SHEET_PATH]).replace(/<c r="D2".*?<\/c>/, cellXml);
  return Buffer.from(zipSync({ ...files, [USERS_SHEET_PATH]: strToU8(transformXml(xml)) }));
}

describe('formula cells', () => {
  it.each([
    ['<c r="D2" t="e"><f>VLOOKUP(A2,Z:Z,1,0)</f><v>#N/A</v></c>', '#N/A'],
    ['<c t="e" r="D2"><f t="shared" si="0"/><v>#REF!</v></c>', '#REF!'],
    ['<c r="D2" t="e">\n  <v>#DIV/0!</v>\n</c>', '#DIV/0!'],
    ['<c r="D2"><f>Z1</f><v></v></c>', '#ERROR: the formula has no saved result'],
  ])('refuses %j in an optional column', async (cellXml, expectedValue) => {
    const admin = await createAdmin();
    const filePath = await admin.writeTemporaryFile('xlsx', await buildWorkbook(cellXml));

    await expect(admin.importFile('users', filePath)).rejects.toThrow(
      `Row 2, column shift: "${expectedValue}" is a spreadsheet error value`,
    );
  });

  it.each([
    ['<c r="D2" t="str"><f>Z1</f><v>Night</v></c>', 'Night'],
    ['<c r="D2" t="str"><f>IF(Z1,"Day","")</f><v></v></c>', ''],
  ])('reads the saved result of %s', async (cellXml, expectedValue) => {
    const rows = await parseWorkbook(await buildWorkbook(cellXml), LAYOUT);

    expect(rows[1][3]).toBe(expectedValue);
  });

  it('finds an error in XML with namespace prefixes', async () => {
    const workbook = await buildWorkbook('<c r="D2" t="e"><v>#N/A</v></c>', (xml) =>
      xml.replace(/<(\/?)(?=\w)/g, '<$1x:').replace('xmlns=', 'xmlns:x='),
    );

    expect((await parseWorkbook(workbook, LAYOUT))[1][3]).toBe('#N/A');
  });

  it('accepts an error in a column that is not imported', async () => {
    const admin = await createAdmin();
    const workbook = await buildWorkbook('<c r="F2" t="e"><v>#N/A</v></c>');

    const report = await admin.importFile(
      'users',
      await admin.writeTemporaryFile('xlsx', workbook),
    );

    expect(report.createdCount).toBe(1);
  });
});

describe('number formats', () => {
  it.each([
    [123, '00000', '00123'],
    [123456, '00000', '123456'],
    [123, '"B-"0000', 'B-0123'],
    [1234567, '000\\-000', '1234-567'],
    [0.03, '0.0%', '3%'],
    [8901234567890, '#,##0.00', 8901234567890],
    [21.375, '# ?/?', 21.375],
    [1.5, '00', 1.5],
  ])('reads %s in the format %s as %j', async (value, format, expectedCell) => {
    const workbook = await writeExcelFile([HEADER, [{ value, format }]]).toBuffer();

    const rows = await parseWorkbook(workbook, LAYOUT);

    expect(rows[1][0]).toBe(expectedCell);
  });
});

describe('merged cells', () => {
  it('gives a merged value to each of its rows', async () => {
    const workbook = await writeExcelFile([
      HEADER,
      ['QC1', 'Rina', 'inspector', { value: 'Day', rowSpan: 2 }],
      ['QC2', 'Mita', 'inspector', null],
      ['QA1', 'Karim', 'manager', null],
    ]).toBuffer();

    const rows = await parseWorkbook(workbook, LAYOUT);

    expect(rows.map((cells) => cells[3])).toEqual(['shift', 'Day', 'Day', '']);
  });

  it('does not copy a merged header into the row below it', async () => {
    const workbook = await writeExcelFile([
      [{ value: 'user_id', rowSpan: 2 }, 'name', 'role'],
      [null, null, null],
      ['QC1', 'Rina', 'inspector'],
    ]).toBuffer();

    const rows = await parseWorkbook(workbook, LAYOUT);

    expect(rows.map((cells) => cells[0])).toEqual(['user_id', '', 'QC1']);
  });
});
