import type { QualityRecord } from '@topstitch/domain';
import type { BundleHistory, PieceHistory } from '../bundles/bundleHistory';
import type { Row } from '../database/tables';
import type { FactoryCatalog } from '../reference-data/loadFactoryCatalog';

/** Who uploads a batch, when, and to which factory. */
export interface UploadContext {
  factoryCatalog: FactoryCatalog;
  uploaderId: string;
  deviceId: string | null;
  allowedInspectorIds: readonly string[];
  receivedAt: Date;
  /** The photos that the device cannot supply. */
  unavailablePhotoIds?: ReadonlySet<string>;
}

export type FailedRecordEntry = Pick<
  Row<'failedRecords'>,
  'id' | 'lineId' | 'parentRecordId' | 'record' | 'state' | 'errorCode' | 'errorMessage'
>;

export type MeasurementEntry = Omit<Row<'measurements'>, 'id' | 'flaggedDefect'>;

/** A stored record's rows as one object, which parses as a `QualityRecord`. */
export type StoredContent = Pick<Row<'inspections'>, 'id' | 'receivedAt'>;

/** What the database holds about a batch, read while the batch's bundles are locked. */
export interface StoredState {
  bundles: BundleHistory[];
  /** The stored records that have the id of a record of the batch. */
  records: { id: string; contentHash: string; pieceId: string }[];
  /** Of those `records` that belong to the factory. */
  contents: StoredContent[];
  failedRecords: FailedRecordEntry[];
  /** The measurements of the inspections that the batch's records refer to. */
  measurements: MeasurementEntry[];
  photoIds: string[];
  usedTicketIds: string[];
  /** The batch's piece ids that belong to another factory. */
  foreignPieceIds: string[];
}

export interface NewRecord {
  /** With its effective time and only its stored photos. */
  record: QualityRecord;
  pieceId: string;
  /** Of the record as the device sent it. */
  contentHash: string;
}

export interface PieceChange {
  before: PieceHistory;
  after: PieceHistory;
}

/** Everything that a batch writes. */
export interface BatchChanges {
  /** In order of arrival. */
  newRecords: NewRecord[];
  pieceChanges: PieceChange[];
  changedFailedRecords: FailedRecordEntry[];
  resolvedFailedRecordIds: string[];
}
