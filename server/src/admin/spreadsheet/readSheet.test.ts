import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { ImportReport } from '../imports/ImportReport';
import { readSheet } from './readSheet';
import { getCell } from './sheet';
import { formatCsvRows } from './writeCsv';

const LAYOUT = { required: ['bundle', 'color', 'size'], optional: [] };
const EXPECTED_ROWS = [['00123', 'Navy, dark', '3-4']];

const directory = await mkdtemp(path.join(tmpdir(), 'topstitch-sheets-'));
afterAll(() => rm(directory, { recursive: true }));

async function readRows(source) {
  const report = new ImportReport();
  const sheet = await readSheet({ filePath: 'bundles.csv', ...source }, LAYOUT, report);
  report.assertNoProblems();
  return sheet.rows.map((row) => LAYOUT.required.map((name) => getCell(sheet, row, name)));
}

async function writeTemporaryFile(fileName, content) {
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

async function writeWorkbook(dataBySheetName) {
  const sheets = Object.entries(dataBySheetName).map(([sheet, data]) => ({ sheet, data }));
  return writeTemporaryFile('bundles.XLSX', await writeExcelFile(sheets).toBuffer());
}

describe('CSV files', () => {
  it.each([
    ['commas', 'bundle,color,size\n00123,"Navy, dark",3-4\n'],
    ['semicolons', 'bundle;color;size\n00123;Navy, dark;3-4'],
    ['tabs', 'bundle\tcolor\tsize\n00123\tNavy, dark\t3-4'],
    ['a byte-order mark', '\ufeff"bundle";color;size\r\n00123;Navy, dark;3-4\r\n'],
    ['a title', 'Cut 14, floor 2, week 3\nColor;Navy\n\nbundle;color;size\n00123;Navy, dark;3-4'],
    ['empty rows', 'bundle;color;size\r\r  \n00123;Navy, dark;3-4\n;;\n'],
    ['capitals and spaces in the header', 'BUNDLE;Color ; SIZE\n00123;Navy, dark;3-4'],
    ['other spellings and order', 'Size;Remark;Colour;Bundle No.\n3-4;;Navy, dark;00123'],
    ['a space before a quote', 'bundle, color, size\n00123, "Navy, dark", 3-4'],
    ['a repeated header', 'bundle;color;size\n00123;Navy, dark;3-4\nbundle;color;size'],
    ['a total row', 'bundle;color;size\n00123;Navy, dark;3-4\nTotal;;1'],
    [
      'subtotals',
      'bundle;color;size\nSubtotal;;\n00123;Navy, dark;3-4\n;Navy Total;\nTotal;;1\nPage 1 of 1',
    ],
    [
      'a signature row',
      'bundle;color;size\n00123;Navy, dark;3-4\nPrepared by: Rina;Approved by: Karim;9 Jan',
    ],
    ['blank signature fields', 'bundle;color;size\n00123;Navy, dark;3-4\nPrepared by;;Approved by'],
  ])('reads a file with %s', async (_, content) => {
    expect(await readRows({ content })).toEqual(EXPECTED_ROWS);
  });

  it('keeps data rows that start like a total or a footer', async () => {
    const expectedRows = [
      ['B1 total', '', '32'],
      ['Printed', 'Navy', 'M'],
    ];

    const rows = await readRows({ content: formatCsvRows([LAYOUT.required, ...expectedRows]) });

    expect(rows).toEqual(expectedRows);
  });

  it.each([
    ['', 'The file is empty.'],
    ['00123,Navy,M', 'no header row'],
    [
      'Title\nbundle,shade,size',
      'Missing column "color": the header in row 2 has bundle, shade, size',
    ],
    ['bundle,color,size,Color', 'the column "color" more than once'],
    [
      'bundle,color,size\nB1,Navy,M\nB2,"Navy,M\nB3,Red,M',
      'Row 3 has a value that starts with a quote',
    ],
    ['bundle,color,size\nB1,Navy, dark,M', `Row 2, column 4: "M" is beyond the header's 3 columns`],
  ])('reports the error in %j', async (content, expectedMessage) => {
    await expect(readRows({ content })).rejects.toThrow(expectedMessage);
  });

  it('says how to save a file that is not UTF-8', async () => {
    const filePath = await writeTemporaryFile(
      'latin1.csv',
      Buffer.from('bundle,color,size\nB1,Café,M', 'latin1'),
    );

    await expect(readRows({ filePath })).rejects.toThrow('Save As with the type "CSV UTF-8"');
  });

  it('reads back any exported text, including formulas and apostrophes', async () => {
    const text = fc.string({ unit: fc.constantFrom(...`=+-@'", ;aĐ`), minLength: 1 });
    await fc.assert(
      fc.asyncProperty(
        text.filter((value) => value === value.trim()),
        async (value) => {
          const content = formatCsvRows([LAYOUT.required, ['B1', value, value]]);

          expect(await readRows({ content })).toEqual([['B1', value, value]]);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('workbooks', () => {
  const data = [LAYOUT.required, ...EXPECTED_ROWS];

  it('finds the sheet that has the columns', async () => {
    const filePath = await writeWorkbook({
      Cover: [['Cut 14']],
      Bundles: [['Title'], [], ...data],
    });

    expect(await readRows({ filePath })).toEqual(EXPECTED_ROWS);
  });

  it('asks for a choice between two matching sheets', async () => {
    const filePath = await writeWorkbook({ Old: data, New: data });

    await expect(readRows({ filePath })).rejects.toThrow('"Old", "New". Choose one with --sheet');
  });

  it('reads the chosen sheet', async () => {
    const filePath = await writeWorkbook({ Old: [LAYOUT.required], New: data });

    expect(await readRows({ filePath, sheetName: 'new' })).toEqual(EXPECTED_ROWS);
  });

  it('says how to save a workbook of another format', async () => {
    const filePath = await writeTemporaryFile(
      'bundles.xls',
      Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    );

    await expect(readRows({ filePath })).rejects.toThrow('save it as "Excel Workbook (.xlsx)"');
  });
});

describe('limits', () => {
  it('refuses a file over 50 MB', async () => {
    const filePath = await writeTemporaryFile('large.csv', '');
    await truncate(filePath, 50 * 1024 * 1024 + 1);

    await expect(readRows({ filePath })).rejects.toThrow('the limit is 50 MB');
  });

  it('refuses more than 500,000 rows', async () => {
    const content = `bundle,color,size\n${'B\n'.repeat(500_001)}`;

    await expect(readRows({ content })).rejects.toThrow('the limit is 500,000');
  });
});
