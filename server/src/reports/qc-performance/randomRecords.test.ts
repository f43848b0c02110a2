import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  calculateExpectedDhu,
  calculateExpectedMedianSeconds,
  calculateExpectedPercent,
  calculateExpectedPoints,
  calculateExpectedRejectReasons,
  calculateExpectedTotals,
  listDefects,
  listExpectedRejects,
  sumCounts,
  summarizeBy,
} from '@test/reports/expectedFigures';
import { loadAllPages } from '@test/reports/loadAllPages';
import { createRandomFactory } from '@test/reports/randomFactory';
import { buildRequestArbitrary, selectInspections } from '@test/reports/randomRequests';
import { createTestServer } from '@test/server/createTestServer';

const REQUEST_COUNT = 15;

let testServer;

beforeAll(async () => {
  testServer = await createTestServer();
});
afterAll(() => testServer.close());

function indexBy(rows, keyField, valueField) {
  return Object.fromEntries(rows.map((row) => [row[keyField], row[valueField]]));
}

function expectDescending(values) {
  expect(values).toEqual(values.toSorted((first, second) => second - first));
}

function countPieces(inspections) {
  return new Set(inspections.map((inspection) => inspection.pieceId)).size;
}

describe.each([1, 2])('QC Performance over random records with seed %i', (seed) => {
  let randomFactory;

  beforeAll(async () => {
    randomFactory = await createRandomFactory(testServer, seed);
  });

  /**
   * Calls `check` for random users and filters, with the report and the inspections they select.
   */
  function checkRequests(check) {
    const property = fc.asyncProperty(buildRequestArbitrary(randomFactory), async (request) => {
      const client = randomFactory.clients[request.role];
      const report = (await client.get('/reports/qc-performance', request.query)).json();
      await check({
        client,
        report,
        query: request.query,
        ...selectInspections(randomFactory, request),
      });
    });
    return fc.assert(property, { seed, numRuns: REQUEST_COUNT });
  }

  it('covers voids of every kind of record, and tickets that two alters share', () => {
    const { records, inspections } = randomFactory;
    const voidedIds = new Set(records.map((record) => record.voidedRecordId));
    const voidedKinds = records
      .filter(({ id }) => voidedIds.has(id))
      .map((record) => record.result ?? `ticket ${record.outcome}`);

    expect(new Set(voidedKinds)).toEqual(
      new Set(['passed', 'altered', 'rejected', 'ticket closed', 'ticket rejected']),
    );
    expect(inspections.some(({ ticket }) => ticket?.alters.length > 1)).toBe(true);
  });

  it('totals the range and the previous range', () =>
    checkRequests(({ report, current, previous }) => {
      expect(report.totals).toEqual(calculateExpectedTotals(current));
      expect(report.previousTotals).toEqual(calculateExpectedTotals(previous));
    }));

  it('plots DHU by hour for one day, and by date for more', () =>
    checkRequests(({ report, current, query }) => {
      const isHourly = query.startDate === query.endDate;
      const getInterval = (inspection) =>
        isHourly ? inspection.localHour : inspection.productionDate;
      const expectedPoints = Object.entries(
        summarizeBy(current, getInterval, calculateExpectedDhu),
      ).map(([key, figures]) => ({
        label: isHourly ? `${key.slice(-2)}:00` : key,
        ...figures,
      }));

      expect(report.dhuTrend.points).toEqual(expectedPoints);
    }));

  it('ranks the lines by DHU', () =>
    checkRequests(({ report, current }) => {
      const figures = report.lines.map(({ lineId, lineName, ...dhu }) => [lineId, dhu]);

      expect(Object.fromEntries(figures)).toEqual(
        summarizeBy(current, ({ lineId }) => lineId, calculateExpectedDhu),
      );
      expectDescending(report.lines.map((line) => line.dhuPercent));
    }));

  it('ranks the defect types with their shares', () =>
    checkRequests(({ report: { topDefectTypes }, current }) => {
      const defects = listDefects(current);
      const counts = summarizeBy(defects, (defect) => defect.defectTypeId, sumCounts);
      let cumulativeCount = 0;
      const expectedShares = Object.values(counts)
        .sort((first, second) => second - first)
        .map((count) => ({
          sharePercent: calculateExpectedPercent(count, sumCounts(defects)),
          cumulativeSharePercent: calculateExpectedPercent(
            (cumulativeCount += count),
            sumCounts(defects),
          ),
        }));

      expect(indexBy(topDefectTypes, 'defectTypeId', 'count')).toEqual(counts);
      expect(topDefectTypes).toMatchObject(expectedShares);
    }));

  it('splits the defects by category', () =>
    checkRequests(({ report, current }) => {
      const defects = listDefects(current);
      const categories = indexBy(randomFactory.factory.defectTypes, 'id', 'category');
      const shares = report.defectCategories.map(({ category, ...share }) => [category, share]);
      const calculateShare = (group) => ({
        count: sumCounts(group),
        sharePercent: calculateExpectedPercent(sumCounts(group), sumCounts(defects)),
      });

      expect(Object.fromEntries(shares)).toEqual(
        summarizeBy(defects, (defect) => categories[defect.defectTypeId], calculateShare),
      );
    }));

  it('counts the defects of the chosen type at each marker', () =>
    checkRequests(({ report, current, isOfChosenType }) => {
      const defects = listDefects(current).filter(
        (defect) => defect.markerId && isOfChosenType(defect),
      );

      expect(indexBy(report.markerDefectCounts, 'markerId', 'count')).toEqual(
        summarizeBy(defects, (defect) => defect.markerId, sumCounts),
      );
    }));

  it('counts the unresolved pieces, and those reported before the range', () =>
    checkRequests(({ report, unresolved, query }) => {
      const earlierInspections = unresolved.filter(
        ({ productionDate }) => productionDate < query.startDate,
      );

      expect(report.unresolvedTotals).toEqual({
        pieceCount: countPieces(unresolved),
        previousPieceCount: countPieces(earlierInspections),
      });
    }));

  it('pages through each unresolved group once, in order', () =>
    checkRequests(async ({ client, report, query, unresolved, isOfChosenType }) => {
      const points = indexBy(randomFactory.specs, 'id', 'point');
      const getKey = (row) =>
        [
          row.styleId,
          row.defectTypeId,
          row.markerId,
          row.measurementPoint,
          row.lineId,
          row.operation,
        ].join();
      const defects = listDefects(unresolved)
        .filter(isOfChosenType)
        .map((defect) => ({
          ...defect.inspection,
          ...defect,
          measurementPoint: points[defect.measurementSpecId],
        }));
      const expectedGroups = summarizeBy(defects, getKey, (rows) => ({
        pieceCount: countPieces(rows),
        defectCount: sumCounts(rows),
        photoCount: rows.flatMap((row) => row.photoIds).length,
        oldestReportedAt: rows.map((row) => row.createdAt).sort()[0],
      }));

      const groups = await loadAllPages(
        client,
        '/reports/unresolved-groups',
        query,
        'unresolvedGroups',
      );

      expect(groups.map(getKey).sort()).toEqual(Object.keys(expectedGroups).sort());
      expect(summarizeBy(groups, getKey, ([group]) => group)).toMatchObject(expectedGroups);
      expect(report).toMatchObject({
        unresolvedGroupCount: groups.length,
        unresolvedPieceCount: countPieces(defects),
      });
      expectDescending(
        groups.map((group) =>
          query.sort === 'size' ? group.pieceCount : -Date.parse(group.oldestReportedAt),
        ),
      );
    }));

  it("lists pieces that add up to their group's figures", () =>
    checkRequests(async ({ client, report, query }) => {
      for (const group of report.unresolvedGroups.slice(0, 3)) {
        const groupFields = Object.entries(group).filter(([, value]) => typeof value === 'string');
        const groupQuery = { ...query, ...Object.fromEntries(groupFields), limit: '2' };

        const pieces = await loadAllPages(
          client,
          '/reports/unresolved-pieces',
          groupQuery,
          'pieces',
        );

        expect(pieces).toHaveLength(group.pieceCount);
        expect(sumCounts(pieces.flatMap((piece) => piece.defects))).toBe(group.defectCount);
        expect(pieces[0].createdAt).toBe(group.oldestReportedAt);
      }
    }));

  it('pages through the rejects, newest first', () =>
    checkRequests(async ({ client, current, query: { defectTypeId, ...query } }) => {
      const pieces = await loadAllPages(client, '/reports/rejects', query, 'pieces');

      const rejects = pieces.map((piece) => ({
        ...piece,
        defectIds: piece.defects.map(({ id }) => id).sort(),
      }));
      expect(rejects).toMatchObject(listExpectedRejects(current));
    }));

  it('counts the rejected pieces of each reason', () =>
    checkRequests(({ report, current }) => {
      expect(indexBy(report.rejectReasons, 'defectTypeId', 'pieceCount')).toEqual(
        calculateExpectedRejectReasons(current),
      );
    }));

  it('finds the median repair time', () =>
    checkRequests(({ report, current }) => {
      expect(report.medianRepairSeconds).toBe(calculateExpectedMedianSeconds(current));
    }));

  it('summarizes each measurement point', () =>
    checkRequests(({ report, current }) => {
      expect(report.measurementPoints).toMatchObject(
        calculateExpectedPoints(current, randomFactory.specs),
      );
    }));
});
