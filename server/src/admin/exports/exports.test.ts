import { readFile } from 'node:fs/promises';
import { text as readText } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { inspectPiece, setUpAdminTests } from '@test/admin/setUpAdminTests';
import { buildVoid } from '@test/server/recordBuilders';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { beforeAll, describe, expect, it } from 'vitest';
import { TABLES } from '../tables';
import { exportRecords } from './exportRecords';
import { exportTable } from './exportTable';
import { streamCsv, writeExportFile } from './writeExport';

const { createAdmin, createEmptyAdmin, signInInspector } = setUpAdminTests();
const SKETCH_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 4 2"><circle r="1"/></svg>';
const TABLE_NAMES = Object.keys(TABLES);

async function exportFile(admin, table, extension) {
  const filePath = admin.createFilePath(extension);
  await writeExportFile(await exportTable(await admin.loadContext(), table, filePath), filePath);
  return filePath;
}

describe('a factory loaded from the documented templates', () => {
  const getTemplatePath = (name) =>
    fileURLToPath(new URL(`../../../../docs/templates/${name}.csv`, import.meta.url));
  let admin;

  beforeAll(async () => {
    admin = await createEmptyAdmin();
    for (const table of TABLE_NAMES) await admin.importFile(table, getTemplatePath(table));
    await admin.importFile('measurement-specs', getTemplatePath('measurement-chart'), {
      styleCode: 'P-200',
      unit: 'in',
    });
    await admin.importCsv('defect-types', [
      'code,name,category',
      '001,=1+1,fabric',
      '-2,Đứt chỉ ^XZ,fabric',
    ]);
    const imagePath = await admin.writeTemporaryFile('svg', SKETCH_SVG);
    await admin.importCsv('styles', ['style,name,image_path', `D-1,Dress,${imagePath}`]);
  });

  it.each(
    TABLE_NAMES.flatMap((table) => [
      [table, 'csv'],
      [table, 'xlsx'],
    ]),
  )('is unchanged by importing its %s.%s export', async (table, extension) => {
    const catalog = await admin.loadCatalog();
    const filePath = await exportFile(admin, table, extension);

    const report = await admin.importFile(table, filePath);

    expect(report).toMatchObject({ changes: [], notes: [] });
    expect(report.unchangedCount).toBeGreaterThan(0);
    expect(await admin.loadCatalog()).toEqual(catalog);
  });

  it('can be copied to another factory through its exports', async () => {
    const otherAdmin = await createEmptyAdmin();

    for (const table of TABLE_NAMES) {
      await otherAdmin.importFile(table, await exportFile(admin, table, 'csv'));
    }

    for (const table of TABLE_NAMES) {
      expect(await otherAdmin.exportLines(table)).toEqual(await admin.exportLines(table));
    }
  });

  it("carries a style's own image to another factory", async () => {
    const otherAdmin = await createEmptyAdmin();

    await otherAdmin.importFile('styles', await exportFile(admin, 'styles', 'csv'));

    const { styles } = await otherAdmin.loadCatalog();
    expect(styles[0]).toMatchObject({ code: 'D-1', imageAspectRatio: 2, backImageUrl: null });
  });

  it('starts CSV with a byte-order mark', async () => {
    const csv = await readFile(await exportFile(admin, 'defect-types', 'csv'), 'utf8');

    expect(csv).toMatch(/^\ufeffcode,name/);
  });

  it('escapes text that a spreadsheet would read as a formula in CSV', async () => {
    const csv = await readFile(await exportFile(admin, 'defect-types', 'csv'), 'utf8');

    expect(csv).toContain(`001,"'=1+1",fabric`);
  });

  it('writes a workbook in which codes and formulas are text', async () => {
    const rows = await readSheet(await exportFile(admin, 'defect-types', 'xlsx'));

    expect(rows.map((row) => row.slice(0, 2))).toContainEqual(['001', '=1+1']);
  });
});

it('keeps the previous file when an export fails midway', async () => {
  const filePath = await (await createEmptyAdmin()).writeTemporaryFile('csv', 'previous');
  async function* streamFailingRows() {
    yield { code: 'B1' };
    throw new Error('connection lost');
  }

  const result = writeExportFile({ columnNames: ['code'], rows: streamFailingRows() }, filePath);

  await expect(result).rejects.toThrow('connection lost');
  expect(await readFile(filePath, 'utf8')).toBe('previous');
});

it('refuses a workbook format that it cannot write', async () => {
  const result = exportFile(await createAdmin(), 'lines', 'xls');

  await expect(result).rejects.toThrow('name a .csv or .xlsx file');
});

describe('records', () => {
  let admin;

  async function exportDay(exportAdmin, table) {
    const data = exportRecords(await exportAdmin.loadContext(), table, {
      from: '2025-03-04',
      to: '2025-03-04',
    });
    return Papa.parse(await readText(streamCsv(data)), { header: true, skipEmptyLines: true }).data;
  }

  beforeAll(async () => {
    admin = await createAdmin();
    await admin.importBundles('B1,S1,Navy,M,G1,L1,5,Final');
    const client = await signInInspector(admin);
    await inspectPiece(client, 'B1-001', { createdAt: '2025-03-04T05:00:00Z', defectCount: 2 });
    await inspectPiece(client, 'B1-002', { createdAt: '2025-03-04T03:10:00Z' });
    await inspectPiece(client, 'B1-003', { createdAt: '2025-03-05T03:10:00Z', defectCount: 1 });
    await client.storeRecords(
      buildVoid(
        await inspectPiece(client, 'B1-004', { createdAt: '2025-03-04T06:00:00Z', defectCount: 1 }),
      ),
    );
  });

  it("lists the range's inspections in factory time, without voided ones", async () => {
    expect(await exportDay(admin, 'inspections')).toMatchObject([
      { piece: 'B1-002', inspected_at: '2025-03-04 09:10:00', result: 'passed', user_id: 'QC1' },
      { piece: 'B1-001', result: 'altered', defect_count: '2', repair_state: 'open' },
    ]);
  });

  it("lists the range's defects, without voided ones", async () => {
    expect(await exportDay(admin, 'defects')).toMatchObject([
      { piece: 'B1-001', line: 'L1', defect: 'Out of tolerance', count: '2', status: 'open' },
    ]);
  });

  it("lists no other factory's records", async () => {
    expect(await exportDay(await createAdmin(), 'inspections')).toEqual([]);
  });
});
