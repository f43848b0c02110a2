import {
  getShiftOccurrence,
  isWithinTolerance,
  parseMeasurement,
  type InspectionRecord,
  type Measurement,
  type TicketDefect,
} from '@topstitch/domain';
import type { InspectionEntry } from '../../bundles/bundleHistory';
import type { Row } from '../../database/tables';
import type { FactoryCatalog } from '../../reference-data/loadFactoryCatalog';
import { getLocalHour } from './localHour';
import { getReference } from './validateRecord';

function getDecimalValue({ value }: Measurement): string {
  const parsed = parseMeasurement(value);
  if (parsed.status !== 'valid') throw new Error(`value must be a measurement, received ${value}`);
  return parsed.value;
}

export function deriveMeasurements(
  record: InspectionRecord,
  { specsById }: FactoryCatalog,
): Row<'measurements'>[] {
  return record.measurements.map((measurement) => {
    const { id, specId, flaggedDefect } = measurement;
    const value = getDecimalValue(measurement);
    const withinTolerance = isWithinTolerance(value, getReference(specsById, 'specId', specId));
    return { inspectionId: record.id, id, specId, value, withinTolerance, flaggedDefect };
  });
}

function deriveDefects(record: InspectionRecord): TicketDefect[] {
  return record.defects.map((defect) => {
    const { id, defectTypeId, markerId = null, measurementSpecId = null, count, photoIds } = defect;
    const measurement = record.measurements.find(({ specId }) => specId === measurementSpecId);
    return {
      id,
      inspectionId: record.id,
      defectTypeId,
      markerId,
      measurementSpecId,
      measuredValue: measurement ? getDecimalValue(measurement) : null,
      count,
      photoIds,
    };
  });
}

/** Derives where and when an inspection counts. The entry has no ticket yet. */
export function deriveInspection(
  record: InspectionRecord,
  piece: { styleId: string; operation: string },
  factoryCatalog: FactoryCatalog,
): InspectionEntry {
  const timeMs = Date.parse(record.createdAt);
  const { hourStart, utcOffsetMinutes } = getLocalHour(
    factoryCatalog.catalog.factory.timeZone,
    timeMs,
  );
  const shift = getReference(factoryCatalog.shiftsById, 'shiftId', record.shiftId);

  return {
    id: record.id,
    inspectorId: record.inspectorId,
    createdAt: record.createdAt,
    isVoided: false,
    hourStart,
    result: record.result,
    repairTicketId: null,
    isBundleScan: record.isBundleScan ?? false,
    replacedRecordId: record.replacedRecordId ?? null,
    dimensions: {
      productionDate: getShiftOccurrence(shift, timeMs, utcOffsetMinutes).productionDate,
      lineId: record.lineId,
      shiftId: record.shiftId,
      styleId: piece.styleId,
      operation: record.operation ?? piece.operation,
      type: record.type,
    },
    defects: deriveDefects(record),
  };
}
