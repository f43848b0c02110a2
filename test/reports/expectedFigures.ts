import type { Defect, Totals } from '@topstitch/domain';
import { groupBy } from '@topstitch/server/collections';
import type { TestStyle } from '@test/server/createTestCatalog';
import type { ReplayedInspection } from './replayRecords';

// The reference implementation of the report's figures. It shares no arithmetic with the server.

type Inspections = readonly ReplayedInspection[];
export type InspectedDefect = Defect & { inspection: ReplayedInspection };

export function sumCounts(items: readonly { count: number }[]): number {
  return items.reduce((sum, item) => sum + item.count, 0);
}

export function calculateExpectedPercent(count: number, totalCount: number): number | null {
  return totalCount === 0 ? null : Math.round((count * 1000) / totalCount) / 10;
}

/** Groups `items` by key and returns the summary of each group, by key. */
export function summarizeBy<Item, Summary>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  summarize: (groupItems: Item[]) => Summary,
): Record<string, Summary> {
  const groups = [...groupBy(items, getKey)].sort(([first], [second]) =>
    first.localeCompare(second),
  );
  return Object.fromEntries(groups.map(([key, groupItems]) => [key, summarize(groupItems)]));
}

export function listDefects(inspections: Inspections): InspectedDefect[] {
  return inspections.flatMap((inspection) =>
    inspection.defects.map((defect) => ({ ...defect, inspection })),
  );
}

/** Returns the first alter of each ticket that ended with `outcome`. */
function listEndedAlters(
  inspections: Inspections,
  outcome: 'closed' | 'rejected',
): ReplayedInspection[] {
  return inspections.filter(
    ({ id, ticket }) => ticket?.alters[0]?.id === id && ticket.reinspection?.outcome === outcome,
  );
}

export function calculateExpectedTotals(inspections: Inspections): Totals {
  const countResult = (result: string): number =>
    inspections.filter((inspection) => inspection.result === result).length;
  const defectCount = sumCounts(listDefects(inspections));
  return {
    inspectedCount: inspections.length,
    passedCount: countResult('passed'),
    defectiveCount: countResult('altered'),
    rejectedCount: countResult('rejected'),
    defectCount,
    dhuPercent: calculateExpectedPercent(defectCount, inspections.length),
    rightFirstTimePercent: calculateExpectedPercent(countResult('passed'), inspections.length),
    repairedCount: listEndedAlters(inspections, 'closed').length,
    rejectedAfterRepairCount: listEndedAlters(inspections, 'rejected').length,
  };
}

export function calculateExpectedDhu(inspections: Inspections): Partial<Totals> {
  const { inspectedCount, defectCount, dhuPercent } = calculateExpectedTotals(inspections);
  return { inspectedCount, defectCount, dhuPercent };
}

export function calculateExpectedMedianSeconds(inspections: Inspections): number | null {
  const durationsMs = listEndedAlters(inspections, 'closed')
    .map(
      ({ createdAt, ticket }) =>
        Date.parse(ticket?.reinspection?.createdAt ?? '') - Date.parse(createdAt),
    )
    .map((durationMs) => Math.max(durationMs, 0))
    .sort((first, second) => first - second);
  const lowerMs = durationsMs[Math.floor((durationsMs.length - 1) / 2)];
  const upperMs = durationsMs[Math.floor(durationsMs.length / 2)];
  return lowerMs === undefined || upperMs === undefined
    ? null
    : Math.round((lowerMs + upperMs) / 2000);
}

export function calculateExpectedRejectReasons(inspections: Inspections): Record<string, number> {
  const rejects = inspections.filter(
    ({ result, ticket }) => (ticket?.reinspection?.outcome ?? result) === 'rejected',
  );
  return summarizeBy(
    listDefects(rejects),
    (defect) => defect.defectTypeId,
    (defects) => new Set(defects.map(({ inspection }) => inspection.ticket ?? inspection)).size,
  );
}

/** Newest first. */
export function listExpectedRejects(inspections: Inspections): object[] {
  const rejects = inspections.filter(({ result }) => result === 'rejected');
  return [...rejects, ...listEndedAlters(inspections, 'rejected')]
    .map(({ ticket, ...inspection }) => {
      const { id, createdAt, photoIds, pieceCode } = ticket?.reinspection ?? inspection;
      const defects = (ticket?.alters ?? [inspection]).flatMap((record) => record.defects);
      const defectIds = defects.map((defect) => defect.id).sort();
      return {
        recordId: id,
        createdAt,
        pieceCode,
        evidencePhotoIds: photoIds,
        isAfterRepair: Boolean(ticket),
        defectIds,
      };
    })
    .sort((first, second) =>
      first.createdAt + first.recordId < second.createdAt + second.recordId ? 1 : -1,
    );
}

/** In the order of `specs`, without those that have no sample. */
export function calculateExpectedPoints(
  inspections: Inspections,
  specs: TestStyle['specs'][number][],
): object[] {
  const measurements = inspections.flatMap((inspection) => inspection.measurements);
  const toTenths = (length: string): number => Math.round(Number(length) * 10);

  return specs.flatMap(({ id, styleId, point, target, toleranceMinus, tolerancePlus }) => {
    const deviations = measurements
      .filter(({ specId }) => specId === id)
      .map(({ value }) => toTenths(value) - toTenths(target));
    const sampleCount = deviations.length;
    if (sampleCount === 0) return [];
    const outOfToleranceCount = deviations.filter(
      (deviation) => deviation < -toTenths(toleranceMinus) || deviation > toTenths(tolerancePlus),
    ).length;
    const deviationSum = deviations.reduce((sum, deviation) => sum + deviation, 0);
    const meanMagnitude = Math.round((Math.abs(deviationSum) * 100) / sampleCount) / 1000;
    return {
      styleId,
      point,
      toleranceMinus,
      tolerancePlus,
      sampleCount,
      outOfToleranceCount,
      outOfTolerancePercent: calculateExpectedPercent(outOfToleranceCount, sampleCount),
      meanDeviation: String(Math.sign(deviationSum) * meanMagnitude),
    };
  });
}
