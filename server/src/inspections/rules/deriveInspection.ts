import { tzOffset } from '@date-fns/tz';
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
import type { UploadContext } from '../ingestTypes';
import { getEffectiveTime } from './recordFields';
import { getReference } from './validateRecord';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** In a time zone with a half-hour offset, the local hour starts at half past a UTC hour. */
function getLocalHourStart(timeMs: number, utcOffsetMinutes: number): string {
  return new Date(timeMs - ((timeMs + utcOffsetMinutes * MINUTE_MS) % HOUR_MS)).toISOString();
}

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
  { factoryCatalog, receivedAt }: UploadContext,
): InspectionEntry {
  const createdAt = getEffectiveTime(record, receivedAt);
  const time = new Date(createdAt);
  const utcOffsetMinutes = tzOffset(factoryCatalog.catalog.factory.timeZone, time);
  const shift = getReference(factoryCatalog.shiftsById, 'shiftId', record.shiftId);

  return {
    id: record.id,
    inspectorId: record.inspectorId,
    createdAt,
    isVoided: false,
    hourStart: getLocalHourStart(time.getTime(), utcOffsetMinutes),
    result: record.result,
    repairTicketId: null,
    dimensions: {
      productionDate: getShiftOccurrence(shift, time.getTime(), utcOffsetMinutes).productionDate,
      lineId: record.lineId,
      shiftId: record.shiftId,
      styleId: piece.styleId,
      operation: record.operation ?? piece.operation,
      type: record.type,
    },
    defects: deriveDefects(record),
  };
}
