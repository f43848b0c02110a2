import type {
  InspectionResult,
  InspectionType,
  QualityRecord,
  ResultCounts,
} from '@topstitch/domain';
import type { Generated, GeneratedAlways } from 'kysely';
import type { FactoryOwnedColumns } from './referenceTables';

/** The columns by which reports filter and group. */
export interface DimensionColumns {
  factoryId: string;
  productionDate: string;
  lineId: string;
  shiftId: string;
  styleId: string;
  operation: string;
  type: InspectionType;
}

export interface RecordColumns extends FactoryOwnedColumns {
  pieceId: string;
  /** The code as the device sent it, which can be a bundle's. */
  pieceCode: string;
  inspectorId: string;
  uploadedBy: string;
  deviceId: string | null;
  /** Distinguishes a retry from another record with the same id. */
  contentHash: string;
  /** The device's time, or `receivedAt` when that is earlier. */
  createdAt: string;
  receivedAt: string;
}

interface VoidableRecordColumns extends RecordColumns {
  /** Orders the records of one piece by arrival. */
  sequenceNumber: GeneratedAlways<number>;
  /** Evidence photos. A defect's photos are on its own row. */
  photoIds: Generated<string[]>;
  isVoided: Generated<boolean>;
}

interface InspectionsTable extends VoidableRecordColumns, DimensionColumns {
  /** Start of the hour of `createdAt` in the factory's time zone. */
  hourStart: string;
  result: InspectionResult;
  /** Sum of the counts of its defects. */
  defectCount: number;
  repairTicketId: string | null;
  isBundleScan: Generated<boolean>;
  replacedRecordId: string | null;
}

interface ReinspectionsTable extends VoidableRecordColumns {
  inspectionId: string;
  outcome: 'closed' | 'rejected';
  /** The ticket had already ended when this record arrived, so its outcome never counts. */
  isRedundant: Generated<boolean>;
}

/**
 * The inspection, inspector, time and dimensions are those of the ticket's first altered inspection
 * that is not voided. With none left, the ticket is `withdrawn`.
 */
interface RepairTicketsTable extends DimensionColumns {
  id: string;
  pieceId: string;
  bundleId: string;
  inspectionId: string;
  inspectorId: string;
  createdAt: string;
  state: 'open' | 'closed' | 'rejected' | 'withdrawn';
  reinspectionId: string | null;
  closedBy: string | null;
  closedAt: string | null;
}

/** Repeats its inspection's dimensions, piece, inspector, time, result and ticket for reports. */
interface DefectsTable extends DimensionColumns {
  inspectionId: string;
  id: string;
  /** Index in the record's `defects`. */
  position: Generated<number>;
  pieceId: string;
  inspectorId: string;
  createdAt: string;
  result: InspectionResult;
  repairTicketId: string | null;
  defectTypeId: string;
  markerId: string | null;
  measurementSpecId: string | null;
  measuredValue: string | null;
  count: number;
  photoIds: Generated<string[]>;
  /**
   * `open` on an open ticket; `resolved` on a closed ticket or a pass; `rejected` on a reject or a
   * rejected ticket; `voided` on a voided inspection.
   */
  status: 'open' | 'resolved' | 'rejected' | 'voided';
  resolvedAt: string | null;
}

interface MeasurementsTable {
  inspectionId: string;
  specId: string;
  id: string;
  value: string;
  withinTolerance: boolean;
  flaggedDefect: boolean;
}

interface PhotosTable extends FactoryOwnedColumns {
  contentType: string;
  byteCount: number;
  uploadedBy: string;
  receivedAt: Generated<string>;
}

/** Records that were answered with 422. A row is removed when its record is accepted. */
interface FailedRecordsTable extends FactoryOwnedColumns {
  lineId: string | null;
  /** The record that a reinspection or a void refers to. */
  parentRecordId: string | null;
  record: QualityRecord;
  /** Supervisors see only `failed` rows. */
  state: 'failed' | 'deleted' | 'voided';
  errorCode: string;
  errorMessage: string;
  uploadedBy: string;
  failedAt: string;
  deletedBy: string | null;
}

/** A row remains, with zero counts, when all of its inspections are voided. */
interface HourlyTotalsTable extends DimensionColumns, ResultCounts {
  hourStart: string;
}

interface DailyMeasurementTotalsTable extends DimensionColumns {
  specId: string;
  sampleCount: number;
  outOfToleranceCount: number;
  /** Sum of `value - target`, in the spec's unit. */
  deviationSum: string;
}

export interface RecordTables {
  inspections: InspectionsTable;
  reinspections: ReinspectionsTable;
  voids: RecordColumns & { voidedRecordId: string };
  repairTickets: RepairTicketsTable;
  defects: DefectsTable;
  measurements: MeasurementsTable;
  photos: PhotosTable;
  failedRecords: FailedRecordsTable;
  hourlyTotals: HourlyTotalsTable;
  dailyMeasurementTotals: DailyMeasurementTotalsTable;
}
