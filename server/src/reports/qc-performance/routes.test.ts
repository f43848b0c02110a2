import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { loadAllPages } from '@test/reports/loadAllPages';
import { createTestFactory } from '@test/server/createTestFactory';
import { createTestServer } from '@test/server/createTestServer';
import {
  buildDefect,
  buildInspection,
  buildMeasurement,
  buildReinspection,
  buildVoid,
} from '@test/server/recordBuilders';
import { insertRows } from '../../database/sqlHelpers';
import { incrementCatalogVersion } from '../../reference-data/changeTracking';

const TODAY = { startDate: '2026-03-02', endDate: '2026-03-02' };
const TODAY_TIME = '2026-03-02T04:00:00.000Z';
const YESTERDAY_TIME = '2026-03-01T04:00:00.000Z';

let testServer, factory, inspector, manager;

beforeAll(async () => {
  testServer = await createTestServer();
});
afterAll(() => testServer.close());
beforeEach(async () => {
  factory = await createTestFactory(testServer.database);
  inspector = await testServer.signIn(factory.inspector);
  manager = await testServer.signIn(factory.manager);
});

function buildResult(result, pieceIndex = 0, overrides = {}) {
  const piece = factory.bundle.pieces[pieceIndex];
  return buildInspection(factory, { result, piece, createdAt: TODAY_TIME, ...overrides });
}

/** Selects the group of the default defect. */
function buildGroupQuery() {
  const { defectTypeId, markerId } = buildDefect(factory);
  const group = {
    styleId: factory.style.id,
    lineId: factory.lines[0].id,
    operation: 'Final check',
  };
  return { ...TODAY, ...group, defectTypeId, markerId };
}

async function getReport(query = TODAY) {
  return (await manager.get('/reports/qc-performance', query)).json();
}

describe('unresolved groups', () => {
  it("shows yesterday's open ticket under today, with its names and photos", async () => {
    const photoId = await inspector.storePhoto();
    const defects = [buildDefect(factory, { count: 2, photoIds: [photoId] })];
    await inspector.storeRecords(buildResult('altered', 0, { defects, createdAt: YESTERDAY_TIME }));

    const report = await getReport();

    expect(report.totals.inspectedCount).toBe(0);
    expect(report.unresolvedGroups).toMatchObject([
      {
        defectTypeName: 'Broken stitch',
        locationName: 'Collar',
        lineName: 'Line 1',
        styleCode: 'POLO',
        photos: [{ id: photoId, pieceCode: 'B1-001' }],
      },
    ]);
  });

  it.each(['closed', 'rejected'])('drops a ticket that is %s', async (outcome) => {
    const alter = buildResult('altered');
    await inspector.storeRecords(alter);

    await inspector.storeRecords(buildReinspection(alter, { outcome }));

    expect((await getReport()).unresolvedGroups).toEqual([]);
  });

  it('lists a ticket again when its Close is undone', async () => {
    const alter = buildResult('altered');
    const reinspection = buildReinspection(alter);
    await inspector.storeRecords(alter, reinspection);

    await inspector.storeRecords(buildVoid(reinspection));

    expect((await getReport()).unresolvedGroups).toHaveLength(1);
  });

  it('pages through pieces that share one timestamp', async () => {
    await inspector.storeRecords(...[0, 1, 2].map((index) => buildResult('altered', index)));

    const pieces = await loadAllPages(
      manager,
      '/reports/unresolved-pieces',
      { ...buildGroupQuery(), limit: '1' },
      'pieces',
    );

    expect(pieces.map((piece) => piece.pieceCode).sort()).toEqual(['B1-001', 'B1-002', 'B1-003']);
    expect(pieces[0]).toMatchObject({
      bundleCode: 'B1',
      color: 'Navy',
      size: 'M',
      inspectorName: 'User QC1',
    });
  });

  it('merges the sizes of one measurement point', async () => {
    const [mediumSpec] = factory.style.specs;
    const largeSpec = { ...mediumSpec, id: randomUUID(), size: 'L', target: '53' };
    await insertRows(testServer.database, 'measurementSpecs', [largeSpec]);
    await incrementCatalogVersion(testServer.database, factory.id);
    const largeBundle = await factory.createBundle('B2', { size: 'L' });
    const buildFlaggedAlter = (piece, spec, value) =>
      buildResult('altered', 0, {
        piece,
        measurements: [buildMeasurement(spec, value, true)],
        defects: [
          buildDefect(factory, {
            defectTypeId: factory.defectTypes[2].id,
            markerId: null,
            measurementSpecId: spec.id,
          }),
        ],
      });
    await inspector.storeRecords(
      buildFlaggedAlter(factory.bundle.pieces[0], mediumSpec, '51.5'),
      buildFlaggedAlter(largeBundle.pieces[0], largeSpec, '55'),
    );

    const report = await getReport();

    expect(report.unresolvedGroups).toMatchObject([{ locationName: 'Chest', pieceCount: 2 }]);
    expect(report.measurementPoints).toMatchObject([{ sampleCount: 2, meanDeviation: '1.75' }]);
  });
});

describe('rejects', () => {
  it('names the inspector who rejected a piece after repair', async () => {
    const alter = buildResult('altered');
    await inspector.storeRecords(alter);
    const secondInspector = await testServer.signIn(factory.secondInspector);
    await secondInspector.storeRecords(
      buildReinspection(alter, { outcome: 'rejected', inspectorId: factory.secondInspector.id }),
    );

    const response = await manager.get('/reports/rejects', TODAY);

    expect(response.json().pieces).toMatchObject([
      { isAfterRepair: true, inspectorName: 'User QC2' },
    ]);
  });

  it('filters by reason', async () => {
    const defectTypeId = factory.defectTypes[1].id;
    const defects = [buildDefect(factory, { defectTypeId })];
    await inspector.storeRecords(
      buildResult('rejected', 0),
      buildResult('rejected', 1, { defects }),
    );

    const response = await manager.get('/reports/rejects', { ...TODAY, defectTypeId });

    expect(response.json().pieces).toMatchObject([{ pieceCode: 'B1-002' }]);
  });
});

describe.each(['qc-performance', 'unresolved-groups', 'unresolved-pieces', 'rejects'])(
  'GET /reports/%s',
  (name) => {
    const url = `/reports/${name}`;

    it('refuses an inspector', async () => {
      expect((await inspector.get(url, buildGroupQuery())).statusCode).toBe(403);
    });

    it("refuses a supervisor another supervisor's line", async () => {
      const supervisor = await testServer.signIn(factory.supervisor);

      const response = await supervisor.get(url, {
        ...buildGroupQuery(),
        lineId: factory.lines[2].id,
      });

      expect(response.statusCode).toBe(403);
    });

    it("shows nothing to another factory's manager who knows the ids", async () => {
      await inspector.storeRecords(buildResult('altered', 0), buildResult('rejected', 1));
      const otherFactory = await createTestFactory(testServer.database);
      const otherManager = await testServer.signIn(otherFactory.manager);

      const body = (await otherManager.get(url, buildGroupQuery())).json();

      expect(body.pieces ?? body.unresolvedGroups).toEqual([]);
    });

    it.each([
      [{ cursor: 'not-a-cursor' }, 'cursor'],
      [{ startDate: '2025-03-01' }, '366 days'],
      [{ limit: '101' }, '100'],
    ])('answers 400 to %j', async (query, expectedText) => {
      const response = await manager.get(url, { ...buildGroupQuery(), ...query });

      expect(response.statusCode).toBe(400);
      expect(response.json().error.message).toContain(expectedText);
    });
  },
);

it('shows nothing to a supervisor without lines', async () => {
  await inspector.storeRecords(buildResult('altered'));
  const supervisor = await testServer.signIn(
    await factory.createUser('SUP2', { role: 'supervisor', lineIds: [] }),
  );

  const report = (await supervisor.get('/reports/qc-performance', TODAY)).json();

  expect(report).toMatchObject({ totals: { inspectedCount: 0 }, unresolvedGroups: [] });
});
