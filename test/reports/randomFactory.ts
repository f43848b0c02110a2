import type { Defect, QualityRecord } from '@topstitch/domain';
import fc from 'fast-check';
import { createTestStyle, type TestStyle } from '@test/server/createTestCatalog';
import { createTestFactory, type TestFactory } from '@test/server/createTestFactory';
import type { TestServer } from '@test/server/createTestServer';
import type { TestClient } from '@test/server/TestClient';
import {
  actionArbitrary,
  buildPieceRecords,
  OPERATIONS,
  PRODUCTION_DATES,
} from './recordArbitraries';
import { replayRecords, type ReplayedInspection } from './replayRecords';

const PIECES_PER_STYLE = 90;
/** Small enough that the records of many pieces are split over two batches. */
const BATCH_SIZE = 17;

interface RandomFactory {
  factory: TestFactory;
  specs: TestStyle['specs'][number][];
  clients: Record<ReportRequest['role'], TestClient>;
  records: QualityRecord[];
  inspections: ReplayedInspection[];
}

interface ReportRequest {
  role: 'supervisor' | 'manager';
  query: { startDate: string; endDate: string } & Partial<Record<string, string>>;
}

interface RequestSelection {
  current: ReplayedInspection[];
  previous: ReplayedInspection[];
  unresolved: ReplayedInspection[];
  isOfChosenType: (defect: Defect) => boolean;
}

/** Creates a factory with two styles and uploads a random history for each of their pieces. */
export async function createRandomFactory(
  { database, signIn }: TestServer,
  seed: number,
): Promise<RandomFactory> {
  const factory = await createTestFactory(database);
  const styles = [factory.style, await createTestStyle(database, factory.id, 'TEE')];
  const inspectorClient = await signIn(factory.inspector);
  const photoIds = [await inspectorClient.storePhoto(), await inspectorClient.storePhoto()];
  const historyArbitrary = fc.array(actionArbitrary, { minLength: 1, maxLength: 8 });
  const histories = fc.sample(historyArbitrary, {
    seed,
    unbiased: true,
    numRuns: styles.length * PIECES_PER_STYLE,
  });

  const records: QualityRecord[] = [];
  const inspections: ReplayedInspection[] = [];
  for (const style of styles) {
    const bundle = await factory.createBundle(style.code, {
      styleId: style.id,
      quantity: PIECES_PER_STYLE,
    });
    for (const piece of bundle.pieces) {
      const pieceRecords = buildPieceRecords(
        { factory, style, piece, photoIds },
        histories.pop() ?? [],
      );
      records.push(...pieceRecords);
      inspections.push(...replayRecords(pieceRecords, style.id));
    }
  }
  for (let index = 0; index < records.length; index += BATCH_SIZE) {
    await inspectorClient.storeRecords(...records.slice(index, index + BATCH_SIZE));
  }

  const clients = {
    supervisor: await signIn(factory.supervisor),
    manager: await signIn(factory.manager),
  };
  return { factory, specs: styles.flatMap((style) => style.specs), clients, records, inspections };
}

export function buildRequestArbitrary({
  factory,
  specs,
}: RandomFactory): fc.Arbitrary<ReportRequest> {
  const pickId = (rows: { id: string }[]): fc.Arbitrary<string> =>
    fc.constantFrom(...rows.map((row) => row.id));
  const filterArbitrary = fc.oneof(
    fc.record({ floorId: pickId(factory.floors) }),
    fc.record({ lineId: pickId(factory.lines.slice(0, 2)) }),
    fc.record({ shiftId: pickId([factory.dayShift, factory.nightShift]) }),
    fc.record({ styleId: fc.constantFrom(...specs.map((spec) => spec.styleId)) }),
    fc.record({ operation: fc.constantFrom(...OPERATIONS) }),
    fc.record({ type: fc.constantFrom('inline', 'endline') }),
    fc.record({ defectTypeId: pickId(factory.defectTypes) }),
  );
  const dateArbitrary = fc.constantFrom(...PRODUCTION_DATES);

  return fc
    .record({
      role: fc.constantFrom('supervisor', 'manager'),
      range: fc
        .record({ startDate: dateArbitrary, endDate: dateArbitrary })
        .filter((range) => range.startDate <= range.endDate),
      filters: fc.array(filterArbitrary, { maxLength: 3 }),
      sort: fc.constantFrom('age', 'size'),
    })
    .map(({ role, range, filters, sort }) => ({
      role,
      query: Object.assign({ ...range, sort, limit: '7' }, ...filters),
    }));
}

/** Applies the request's role and filters to the replayed inspections. */
export function selectInspections(
  { factory, inspections }: RandomFactory,
  { role, query }: ReportRequest,
): RequestSelection {
  const { startDate, endDate, defectTypeId } = query;
  const dayCount = PRODUCTION_DATES.indexOf(endDate) - PRODUCTION_DATES.indexOf(startDate) + 1;
  const previousDates = PRODUCTION_DATES.filter((date) => date < startDate).slice(-dayCount);
  const matching = inspections.filter(
    ({ lineId, shiftId, styleId, operation, type, productionDate }) => {
      const floorId = factory.lines.find((line) => line.id === lineId)?.floorId;
      const fields = Object.entries({ floorId, lineId, shiftId, styleId, operation, type });
      const isPermitted = role === 'manager' || factory.supervisor.lineIds.includes(lineId);
      return (
        isPermitted &&
        productionDate <= endDate &&
        fields.every(([field, value]) => !query[field] || query[field] === value)
      );
    },
  );

  return {
    current: matching.filter(({ productionDate }) => productionDate >= startDate),
    previous: matching.filter(({ productionDate }) => previousDates.includes(productionDate)),
    unresolved: matching.filter(({ ticket }) => ticket && !ticket.reinspection),
    isOfChosenType: (defect) => !defectTypeId || defect.defectTypeId === defectTypeId,
  };
}
