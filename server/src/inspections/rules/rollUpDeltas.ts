import { calculateDeviation, sumDefectCounts, type ResultCounts } from '@topstitch/domain';
import type { InspectionEntry, PieceHistory } from '../../bundles/bundleHistory';
import { deriveTickets } from '../../bundles/deriveTickets';
import { groupBy } from '../../collections';
import type { Row } from '../../database/tables';
import type { FactoryCatalog } from '../../reference-data/loadFactoryCatalog';
import type { MeasurementEntry, PieceChange } from '../ingestTypes';
import { getReference } from './validateRecord';

export type HourlyDelta = Omit<Row<'hourlyTotals'>, 'factoryId'>;
export type MeasurementDelta = Omit<Row<'dailyMeasurementTotals'>, 'factoryId'>;

const ZERO_COUNTS: ResultCounts = {
  passedCount: 0,
  defectiveCount: 0,
  rejectedCount: 0,
  defectCount: 0,
  repairedCount: 0,
  rejectedAfterRepairCount: 0,
};
const HOURLY_COUNT_COLUMNS = Object.keys(ZERO_COUNTS) as (keyof ResultCounts)[];

const COUNT_COLUMN_BY_RESULT = {
  passed: 'passedCount',
  altered: 'defectiveCount',
  rejected: 'rejectedCount',
} as const;

/**
 * Returns what to add to each hourly total: what the pieces count for after the batch, less what
 * they counted for before it. So no rule for a void or a repair is repeated here.
 */
export function calculateHourlyDeltas(pieceChanges: PieceChange[]): HourlyDelta[] {
  const deltasByKey = new Map<string, HourlyDelta>();

  function getDelta({ dimensions, hourStart }: InspectionEntry): HourlyDelta {
    const { productionDate, lineId, shiftId, styleId, type, operation } = dimensions;
    const key = [hourStart, productionDate, lineId, shiftId, styleId, type, operation].join();
    const delta = deltasByKey.get(key) ?? { hourStart, ...dimensions, ...ZERO_COUNTS };
    deltasByKey.set(key, delta);
    return delta;
  }

  function addPiece(piece: PieceHistory, sign: 1 | -1): void {
    for (const inspection of piece.inspections.filter(isCounted)) {
      const delta = getDelta(inspection);
      delta[COUNT_COLUMN_BY_RESULT[inspection.result]] += sign;
      delta.defectCount += sign * sumDefectCounts(inspection.defects);
    }
    for (const { fields, firstInspection } of deriveTickets(piece)) {
      if (fields.state === 'closed') getDelta(firstInspection).repairedCount += sign;
      if (fields.state === 'rejected') getDelta(firstInspection).rejectedAfterRepairCount += sign;
    }
  }

  for (const { before, after } of pieceChanges) {
    addPiece(before, -1);
    addPiece(after, 1);
  }
  return [...deltasByKey.values()].filter((delta) =>
    HOURLY_COUNT_COLUMNS.some((column) => delta[column] !== 0),
  );
}

function isCounted(inspection: InspectionEntry | undefined): boolean {
  return inspection !== undefined && !inspection.isVoided;
}

/** Returns a delta for each measurement whose inspection starts or stops counting. */
export function calculateMeasurementDeltas(
  pieceChanges: PieceChange[],
  measurements: MeasurementEntry[],
  { specsById }: FactoryCatalog,
): MeasurementDelta[] {
  const measurementsByInspectionId = groupBy(measurements, (entry) => entry.inspectionId);

  function getDeltas({ id, dimensions }: InspectionEntry, sign: number): MeasurementDelta[] {
    return (measurementsByInspectionId.get(id) ?? []).map(({ specId, value, withinTolerance }) => {
      const { target } = getReference(specsById, 'specId', specId);
      return {
        specId,
        sampleCount: sign,
        outOfToleranceCount: withinTolerance ? 0 : sign,
        deviationSum:
          sign > 0 ? calculateDeviation(value, target) : calculateDeviation(target, value),
        ...dimensions,
      };
    });
  }

  return pieceChanges.flatMap(({ before, after }) =>
    after.inspections.flatMap((inspection, index) => {
      const sign = Number(isCounted(inspection)) - Number(isCounted(before.inspections[index]));
      return sign === 0 ? [] : getDeltas(inspection, sign);
    }),
  );
}
