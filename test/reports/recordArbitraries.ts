import type { InspectionRecord, QualityRecord } from '@topstitch/domain';
import fc from 'fast-check';
import type { TestPiece } from '@test/server/createTestBundle';
import type { TestStyle } from '@test/server/createTestCatalog';
import type { TestFactory } from '@test/server/createTestFactory';
import {
  buildDefect,
  buildInspection,
  buildMeasurement,
  buildReinspection,
  buildVoid,
} from '@test/server/recordBuilders';

export const PRODUCTION_DATES = ['2026-02-27', '2026-02-28', '2026-03-01', '2026-03-02'];
export const OPERATIONS = ['Final check', 'Collar attach'];

const pairIndex = fc.constantFrom(0, 1);
const defectArbitrary = fc.record({
  typeIndex: pairIndex,
  markerIndex: fc.option(pairIndex),
  count: fc.integer({ min: 1, max: 4 }),
  photoCount: fc.nat(2),
});

/** One action on a piece. Each `kind` reads the fields that it needs. */
export const actionArbitrary = fc.record({
  kind: fc.constantFrom(
    'passed',
    'altered',
    'altered',
    'rejected',
    'reinspect',
    'reinspect',
    'void',
  ),
  date: fc.constantFrom(...PRODUCTION_DATES),
  isNightShift: fc.boolean(),
  /** The time since the shift's start or, for a reinspection, since the alter. */
  elapsedSeconds: fc.nat(9 * 60 * 60),
  lineIndex: fc.constantFrom(0, 1, 2),
  type: fc.constantFrom('inline', 'endline'),
  operation: fc.constantFrom(...OPERATIONS),
  defects: fc.array(defectArbitrary, { minLength: 1, maxLength: 3 }),
  measurement: fc.option(
    fc.record({ specIndex: pairIndex, deviationTenths: fc.integer({ min: -15, max: 15 }) }),
    { freq: 2 },
  ),
  outcome: fc.constantFrom('closed', 'closed', 'rejected'),
});
export type PieceAction =
  typeof actionArbitrary extends fc.Arbitrary<infer Action> ? Action : never;

interface PieceContext {
  factory: TestFactory;
  style: TestStyle;
  piece: TestPiece;
  photoIds: string[];
}

function addSeconds(time: string, seconds: number): string {
  return new Date(Date.parse(time) + seconds * 1000).toISOString();
}

/** A value more than 1 cm from its target is outside both specs, and is flagged. */
function addMeasurement(
  inspection: InspectionRecord,
  { factory, style }: PieceContext,
  { measurement }: PieceAction,
): void {
  if (!measurement) return;
  const spec = style.specs[measurement.specIndex];
  const value = (Number(spec.target) + measurement.deviationTenths / 10).toFixed(1);
  const isFlagged = Math.abs(measurement.deviationTenths) > 10;
  inspection.measurements.push(buildMeasurement(spec, value, isFlagged));
  if (!isFlagged) return;
  const defectTypeId = factory.defectTypes[2].id;
  inspection.defects.push(
    buildDefect(factory, { defectTypeId, markerId: null, measurementSpecId: spec.id }),
  );
}

function buildActionInspection(
  context: PieceContext,
  action: PieceAction,
  result: InspectionRecord['result'],
): InspectionRecord {
  const { factory, style, piece, photoIds } = context;
  const shift = action.isNightShift ? factory.nightShift : factory.dayShift;
  const defects = action.defects.map(({ typeIndex, markerIndex, count, photoCount }) =>
    buildDefect(factory, {
      defectTypeId: factory.defectTypes[typeIndex].id,
      markerId: markerIndex === null ? null : style.markers[markerIndex].id,
      count,
      photoIds: photoIds.slice(0, photoCount),
    }),
  );
  const inspection = buildInspection(factory, {
    piece,
    result,
    createdAt: addSeconds(`${action.date}T${shift.startTime}+06:00`, action.elapsedSeconds),
    shiftId: shift.id,
    lineId: factory.lines[action.lineIndex].id,
    type: action.type,
    operation: action.operation,
    defects: result === 'passed' ? [] : defects,
    photoIds: result === 'rejected' ? photoIds.slice(0, 1) : [],
  });
  addMeasurement(inspection, context, action);
  return inspection;
}

/** Returns the piece's records in upload order, skipping an action that has nothing to act on. */
export function buildPieceRecords(
  context: PieceContext,
  actions: readonly PieceAction[],
): QualityRecord[] {
  const records: QualityRecord[] = [];
  const activeRecords: QualityRecord[] = [];
  function addRecord(record: QualityRecord): void {
    records.push(record);
    activeRecords.push(record);
  }

  for (const action of actions) {
    if (action.kind === 'void') {
      const latestRecord = activeRecords.pop();
      if (latestRecord) records.push(buildVoid(latestRecord));
    } else if (action.kind === 'reinspect') {
      const inspections = activeRecords.filter((record) => record.recordType === 'inspection');
      const alter = inspections.findLast((inspection) => inspection.result === 'altered');
      if (!alter) continue;
      const createdAt = addSeconds(alter.createdAt, action.elapsedSeconds);
      const photoIds = action.outcome === 'rejected' ? context.photoIds.slice(1) : [];
      addRecord(buildReinspection(alter, { outcome: action.outcome, createdAt, photoIds }));
    } else {
      addRecord(buildActionInspection(context, action, action.kind));
    }
  }
  return records;
}
