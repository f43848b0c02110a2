import type { QualityRecord } from '@topstitch/domain';

/** A device whose clock was reset reports a time before this. */
const EARLIEST_PLAUSIBLE_TIME_MS = Date.UTC(2020, 0, 1);
/** Matches the output of `Date.toISOString`, which the app sends and which is slow to repeat. */
const UTC_MILLISECONDS_PATTERN = /\.\d{3}Z$/;

/** Returns the id of the record that a reinspection or a void refers to. */
export function getParentRecordId(record: QualityRecord): string | null {
  if (record.recordType === 'inspection') return null;
  return record.recordType === 'void' ? record.voidedRecordId : record.inspectionId;
}

/** Returns the ids of the record's parent and of the record that it replaces. */
export function getReferencedRecordIds(record: QualityRecord): string[] {
  const replacedRecordId = record.recordType === 'void' ? null : record.replacedRecordId;
  return [getParentRecordId(record), replacedRecordId].filter((id) => id != null);
}

/** Returns `createdAt` in UTC, or `receivedAt` when `createdAt` is impossible. */
export function getEffectiveTime({ createdAt }: QualityRecord, receivedAt: Date): string {
  const timeMs = Date.parse(createdAt);
  if (timeMs > receivedAt.getTime() || timeMs < EARLIEST_PLAUSIBLE_TIME_MS) {
    return receivedAt.toISOString();
  }
  return UTC_MILLISECONDS_PATTERN.test(createdAt) ? createdAt : new Date(timeMs).toISOString();
}
