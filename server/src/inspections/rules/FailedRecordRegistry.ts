import { indexById, type QualityRecord } from '@topstitch/domain';
import type { ApiError } from '../../http/ApiError';
import type { BatchChanges, FailedRecordEntry } from '../ingestTypes';
import { getParentRecordId } from './recordFields';

/** The failed records that a batch touches, in memory, as its records change them. */
export class FailedRecordRegistry {
  private readonly storedEntries: FailedRecordEntry[];
  private readonly entriesById: Map<string, FailedRecordEntry>;

  constructor(storedEntries: FailedRecordEntry[]) {
    this.storedEntries = storedEntries;
    this.entriesById = indexById(storedEntries);
  }

  getState(recordId: string): FailedRecordEntry['state'] | undefined {
    return this.entriesById.get(recordId)?.state;
  }

  /** Stays true once the failed record is voided or deleted. */
  hasResultConflict(recordId: string): boolean {
    return this.entriesById.get(recordId)?.errorCode === 'result_conflict';
  }

  /** Returns the failed record that a reinspection or a void refers to. */
  findParent(record: QualityRecord): FailedRecordEntry | undefined {
    const parentRecordId = getParentRecordId(record);
    return parentRecordId ? this.entriesById.get(parentRecordId) : undefined;
  }

  addFailure(record: QualityRecord, lineId: string | null, error: ApiError): void {
    this.entriesById.set(record.id, {
      id: record.id,
      lineId,
      parentRecordId: getParentRecordId(record),
      record,
      state: 'failed',
      errorCode: error.code,
      errorMessage: error.message,
    });
  }

  /** Gives `record` the state of its parent when the parent can never be stored. */
  inheritParentState(record: QualityRecord): void {
    const parent = this.findParent(record);
    if (!parent || parent.state === 'failed') return;
    if ((this.getState(record.id) ?? 'failed') !== 'failed') return;
    this.entriesById.set(record.id, {
      ...parent,
      id: record.id,
      parentRecordId: parent.id,
      record,
    });
  }

  /** Voids a failed record and the failed records that refer to it. */
  voidFailure(recordId: string): void {
    for (const entry of this.entriesById.values()) {
      if (entry.state === 'failed' && [entry.id, entry.parentRecordId].includes(recordId)) {
        this.entriesById.set(entry.id, { ...entry, state: 'voided' });
      }
    }
  }

  removeFailure(recordId: string): void {
    this.entriesById.delete(recordId);
  }

  getChanges(): Pick<BatchChanges, 'changedFailedRecords' | 'resolvedFailedRecordIds'> {
    const entries = [...this.entriesById.values()];
    const storedIds = this.storedEntries.map(({ id }) => id);
    return {
      changedFailedRecords: entries.filter((entry) => !this.storedEntries.includes(entry)),
      resolvedFailedRecordIds: storedIds.filter((id) => !this.entriesById.has(id)),
    };
  }
}
