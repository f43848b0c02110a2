import { randomUUID } from 'node:crypto';
import { LANGUAGES, XLSX_MIME_TYPE } from '@topstitch/domain';
import readExcelFile from 'read-excel-file/node';
import { beforeAll, describe, expect, it } from 'vitest';
import { createDashboardFixture, TEST_DATE } from '@test/dashboard/createDashboardFixture';
import { createTestServer } from '@test/server/createTestServer';
import { buildMeasurement } from '@test/server/recordBuilders';
import { updateRow } from '@test/server/updateRow';
import { incrementCatalogVersion } from '../../reference-data/changeTracking';
import { HEADINGS_BY_LANGUAGE } from './headings';

let testServer;
beforeAll(async () => {
  testServer = await createTestServer();
  return testServer.close;
});

function requestExport(client, report, query = {}) {
  return client.get(`/reports/${report}/export`, {
    startDate: TEST_DATE,
    endDate: TEST_DATE,
    ...query,
  });
}

/** Returns each sheet's rows by the sheet's name. */
async function exportSheets(client, report, query) {
  const sheets = await readExcelFile((await requestExport(client, report, query)).rawPayload);
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}

async function updateDefectType(factory, changes) {
  const { database } = testServer;
  await updateRow(database, 'defectTypes', factory.defectTypes[0].id, changes);
  await incrementCatalogVersion(database, factory.id);
}

describe('Production Summary export', () => {
  it('writes dates as dates and figures as numbers, with a totals row', async () => {
    const { manager, storeInspections } = await createDashboardFixture(testServer);
    await storeInspections(7);
    await storeInspections(1, { result: 'altered' });

    const sheets = await exportSheets(manager, 'production-summary', { groupBy: 'date,line' });

    expect(sheets['Production Summary'].map((row) => row.slice(0, 8))).toEqual([
      ['Date', 'Line', 'Inspected', 'Passed', 'Defective', 'Rejected', 'Defects', 'DHU %'],
      [new Date(TEST_DATE), 'Line 1', 8, 7, 1, 0, 1, 12.5],
      ['Total', null, 8, 7, 1, 0, 1, 12.5],
    ]);
  });

  it("keeps users' text as text", async () => {
    const { manager, storeInspections } = await createDashboardFixture(testServer);
    const operations = ['=1+1', '00123', '3-4', 'Đứt chỉ ^XZ', '<a href="x">&', '_x0041_'];
    for (const operation of operations) await storeInspections(1, { operation });

    const sheets = await exportSheets(manager, 'production-summary', { groupBy: 'operation' });

    expect(sheets['Production Summary'].map(([label]) => label)).toEqual(
      expect.arrayContaining(operations),
    );
  });

  it("covers a supervisor's lines only and names them", async () => {
    const { factory, supervisor, storeInspections } = await createDashboardFixture(testServer);
    await storeInspections(1, { lineId: factory.lines[2].id });

    const sheets = await exportSheets(supervisor, 'production-summary', { type: 'endline' });

    expect(sheets['Production Summary'].map(([label]) => label)).toEqual(['Line', 'Total']);
    expect(sheets.Filters[1].slice(3)).toEqual(['Line 1, Line 2', 'All', 'All', 'All', 'End-line']);
  });

  it('states a styleId filter that matches no style', async () => {
    const { manager } = await createDashboardFixture(testServer);
    const styleId = randomUUID();

    const sheets = await exportSheets(manager, 'production-summary', { styleId });

    expect(sheets.Filters[1].slice(3)).toEqual(['All', 'All', styleId, 'All', 'All']);
  });
});

describe('QC Performance export', () => {
  it("lists the defects, rejects and unresolved groups, in the factory's time", async () => {
    const { factory, manager, storeInspections } = await createDashboardFixture(testServer);
    await updateDefectType(factory, { name: '=1+1' });
    await storeInspections(2, { result: 'altered' });
    await storeInspections(1, { result: 'rejected' });

    const sheets = await exportSheets(manager, 'qc-performance');

    expect(sheets['Defect types'][1]).toEqual(['BS', '=1+1', 'Workmanship', 3, 100]);
    expect(sheets.Rejects[1]).toEqual(['=1+1', 1]);
    expect(sheets['Unresolved defects'][1]).toEqual([
      '=1+1',
      'Collar',
      'POLO',
      'Line 1',
      'Final check',
      2,
      2,
      0,
      new Date(`${TEST_DATE}T12:00:00Z`),
    ]);
  });

  it('writes measurements as numbers', async () => {
    const { factory, manager, storeInspections } = await createDashboardFixture(testServer);
    await storeInspections(1, { measurements: [buildMeasurement(factory.style.specs[0], '50.5')] });

    const sheets = await exportSheets(manager, 'qc-performance');

    expect(sheets.Measurements[1]).toEqual(['POLO', 'Chest', 'cm', 1, 1, 1, 0, 0.5]);
  });

  it('lists more unresolved groups than one page of the report holds', async () => {
    const { manager, storeInspections } = await createDashboardFixture(testServer);
    for (let index = 0; index < 25; index++) {
      await storeInspections(1, { result: 'altered', operation: `Operation ${index}` });
    }

    const sheets = await exportSheets(manager, 'qc-performance');

    expect(sheets['Unresolved defects']).toHaveLength(26);
  });

  it("defaults to the user's language and uses the factory's translations", async () => {
    const { factory, storeInspections } = await createDashboardFixture(testServer);
    await updateDefectType(factory, { translations: { vi: 'Đứt chỉ' } });
    await storeInspections(1, { result: 'rejected' });
    const user = await factory.createUser('MGR2', { role: 'manager', locale: 'vi' });

    const sheets = await exportSheets(await testServer.signIn(user), 'qc-performance');

    expect(sheets['Hàng loại']).toEqual([
      ['Lỗi', 'Số sản phẩm'],
      ['Đứt chỉ', 1],
    ]);
  });
});

describe.each(['production-summary', 'qc-performance'])('GET /reports/%s/export', (report) => {
  let fixture;
  beforeAll(async () => {
    fixture = await createDashboardFixture(testServer);
  });

  it('sends an attachment that is named after the report and its dates', async () => {
    const response = await requestExport(fixture.manager, report, { startDate: '2026-07-01' });

    expect(response.headers).toMatchObject({
      'content-type': XLSX_MIME_TYPE,
      'content-disposition': `attachment; filename="${report}_2026-07-01_2026-07-13.xlsx"`,
    });
  });

  it.each(LANGUAGES)('writes the headings in %s', async (language) => {
    const [firstSheet] = Object.values(await exportSheets(fixture.manager, report, { language }));

    expect(firstSheet[0][1]).toBe(HEADINGS_BY_LANGUAGE[language].inspectedCount);
  });

  it('refuses an inspector', async () => {
    expect((await requestExport(fixture.inspector, report)).statusCode).toBe(403);
  });
});
