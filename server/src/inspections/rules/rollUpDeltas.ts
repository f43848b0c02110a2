import { calculateDeviation, type ResultCounts } from '@topstitch/domain';
import type { Dimensions, InspectionEntry, PieceHistory } from '../../bundles/bundleHistory';
import { deriveTickets } from '../../bundles/deriveTickets';
import type { Row } from '../../database/tables';
import type { FactoryCatalog } from '../../reference-data/loadFactoryCatalog';
import type { PieceChange } from '../ingestTypes';
import { countDefects } from './pieceDiffs';
import { getReference } from './validateRecord';

type HourlyDelta = Omit<Row<'hourlyTotals'>, 'factoryId'>;
type MeasurementDelta = Omit<Row<'dailyMeasurementTotals'>, 'factoryId'>;

const ZERO_COUNTS: ResultCounts = {
  passedCount: 0,
  defectiveCount: 0,
  rejectedCount: 0,
  defectCount: 0,
  repairedCount: 0,
  rejectedAfterRepairCount: 0,
};
export const HOURLY_COUNT_COLUMNS = Object.keys(ZERO_COUNTS) as (keyof ResultCounts)[];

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
    const delta = deltasByKey.get(key) ?? { ...dimensions, hourStart, ...ZERO_COUNTS };
    deltasByKey.set(key, delta);
    return delta;
  }

  function addPiece(piece: PieceHistory, sign: 1 | -1): void {
    for (const inspection of piece.inspections.filter(({ isVoided }) => !isVoided)) {
      const delta = getDelta(inspection);
      delta[COUNT_COLUMN_BY_RESULT[inspection.result]] += sign;
      delta.defectCount += sign * countDefects(inspection);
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

/** Returns what a measurement adds to its daily total, or with `sign` -1 what its void adds. */
export function calculateMeasurementDelta(
  { specId, value, withinTolerance }: Row<'measurements'>,
  dimensions: Dimensions,
  sign: 1 | -1,
  { specsById }: FactoryCatalog,
): MeasurementDelta {
  const { target } = getReference(specsById, 'specId', specId);
  return {
    ...dimensions,
    specId,
    sampleCount: sign,
    outOfToleranceCount: withinTolerance ? 0 : sign,
    deviationSum: sign > 0 ? calculateDeviation(value, target) : calculateDeviation(target, value),
  };
}
