import { indexById, isRejectRecord, type QualityRecord } from '@topstitch/domain';
import type { BundleHistory } from '../../bundles/bundleHistory';
import { ApiError } from '../../http/ApiError';
import type {
  BatchChanges,
  NewRecord,
  StoredContent,
  StoredState,
  UploadContext,
} from '../ingestTypes';
import { applyRecord } from './applyRecord';
import { FailedRecordRegistry } from './FailedRecordRegistry';
import { hashRecord } from './hashRecord';
import { matchesStoredContent } from './matchesStoredContent';
import { PieceRegistry } from './PieceRegistry';
import { getEffectiveTime, getParentRecordId } from './recordFields';
import { resolvePhotos } from './resolvePhotos';
import { authorizeRejectVoid, validateRecord } from './validateRecord';
import { validateReplacement } from './validateReplacement';

/** Records refused with this status are kept for supervisors, and devices resend them. */
const PERSISTED_FAILURE_STATUS = 422;

export interface BatchEvaluation {
  /** The error of each refused record. */
  errors: Map<QualityRecord, ApiError>;
  /** The bundles of the accepted records, with the batch applied. */
  bundles: BundleHistory[];
  changes: BatchChanges;
}

/** Decides one batch in memory, with no I/O. Each record sees the effect of those before it. */
export class BatchEvaluator {
  private readonly context: UploadContext;
  private readonly pieces: PieceRegistry;
  private readonly failures: FailedRecordRegistry;
  private readonly photoIds: Set<string>;
  private readonly contentHashesById: Map<string, string>;
  private readonly storedContentsById: Map<string, StoredContent>;
  private readonly newRecords: NewRecord[] = [];

  constructor(context: UploadContext, state: StoredState) {
    this.context = context;
    this.pieces = new PieceRegistry(state);
    this.failures = new FailedRecordRegistry(state.failedRecords);
    this.photoIds = new Set(state.photoIds);
    this.contentHashesById = new Map(state.records.map(({ id, contentHash }) => [id, contentHash]));
    this.storedContentsById = indexById(state.contents);
    // Two overlapping uploads of one record can leave it both stored and failed. Drop the failure.
    for (const { id } of state.failedRecords) {
      if (this.pieces.findPieceOfRecord(id)) this.failures.removeFailure(id);
    }
  }

  evaluateRecords(records: QualityRecord[]): BatchEvaluation {
    const errors = new Map<QualityRecord, ApiError>();
    for (const record of records) {
      try {
        this.acceptRecord(record);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        errors.set(record, error);
        if (error.status === PERSISTED_FAILURE_STATUS) {
          this.failures.addFailure(record, this.findLineId(record), error);
        }
      }
    }
    // Drops the error of a failed record that a later record of the batch voided.
    for (const [record, { status }] of errors) {
      const isVoided = this.failures.getState(record.id) === 'voided';
      if (status === PERSISTED_FAILURE_STATUS && isVoided) errors.delete(record);
    }

    const acceptedIds = records.filter((record) => !errors.has(record)).map(({ id }) => id);
    return {
      errors,
      bundles: this.pieces.getBundlesOfRecords(acceptedIds),
      changes: {
        newRecords: this.newRecords,
        pieceChanges: this.pieces.getPieceChanges(),
        ...this.failures.getChanges(),
      },
    };
  }

  private acceptRecord(record: QualityRecord): void {
    const { id, inspectorId } = record;
    if (!this.context.allowedInspectorIds.includes(inspectorId)) {
      const message = `inspectorId ${inspectorId} has not signed in as an inspector on this device`;
      throw new ApiError('inspector_not_allowed', message);
    }

    const contentHash = hashRecord(record);
    if (this.isRetry(record, contentHash)) return;
    if (this.contentHashesById.has(id)) {
      const message = `record ${id} is already stored with different content`;
      throw new ApiError('record_conflict', message);
    }

    this.applyToFailedParent(record);
    const failureState = this.failures.getState(id);
    if (failureState === 'voided') return;
    if (failureState === 'deleted') {
      throw new ApiError('record_deleted', `record ${id} was deleted by a supervisor`);
    }

    validateReplacement(record, this.pieces, this.failures);
    validateRecord(record, this.context.factoryCatalog);
    const resolvedRecord = {
      ...resolvePhotos(record, this.photoIds, this.context.unavailablePhotoIds),
      createdAt: getEffectiveTime(record, this.context.receivedAt),
    };
    const pieceId = applyRecord(resolvedRecord, this.pieces, this.context.factoryCatalog).after.id;
    this.pieces.linkRecord(id, pieceId);
    this.contentHashesById.set(id, contentHash);
    this.failures.removeFailure(id);
    this.newRecords.push({ record: resolvedRecord, pieceId, contentHash });
  }

  private isRetry(record: QualityRecord, contentHash: string): boolean {
    if (this.contentHashesById.get(record.id) === contentHash) return true;
    const content = this.storedContentsById.get(record.id);
    return content !== undefined && matchesStoredContent(record, content);
  }

  /** A void cancels a failed parent. A record whose parent is voided or deleted shares that state. */
  private applyToFailedParent(record: QualityRecord): void {
    const parent = this.failures.findParent(record);
    if (record.recordType === 'void' && parent?.state === 'failed') {
      if (isRejectRecord(parent.record)) {
        authorizeRejectVoid(record, parent.record.inspectorId, this.context.factoryCatalog);
      }
      this.failures.voidFailure(parent.id);
    }
    this.failures.inheritParentState(record);
  }

  /** Returns the line whose supervisors see the failure: the record's, its parent's or its user's. */
  private findLineId(record: QualityRecord): string | null {
    const { linesById, usersById } = this.context.factoryCatalog;
    if (record.recordType === 'inspection' && linesById.has(record.lineId)) return record.lineId;

    const piece = this.pieces.findPieceOfRecord(getParentRecordId(record) ?? record.id);
    return (
      this.failures.findParent(record)?.lineId ??
      piece?.after.inspections.at(-1)?.dimensions.lineId ??
      usersById.get(record.inspectorId)?.lineIds[0] ??
      null
    );
  }
}
