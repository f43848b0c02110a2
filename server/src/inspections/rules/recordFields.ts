import type { QualityRecord } from '@topstitch/domain';

/** A device whose clock was reset reports a time before this. */
const EARLIEST_PLAUSIBLE_TIME_MS = Date.UTC(2020, 0, 1);

/** Returns the id of the record that a reinspection or a void refers to. */
export function getParentRecordId(record: QualityRecord): string | null {
  if (record.recordType === 'inspection') return null;
  return record.recordType === 'void' ? record.voidedRecordId : record.inspectionId;
}

/** Returns `createdAt` in UTC, or `receivedAt` when `createdAt` is impossible. */
export function getEffectiveTime(record: QualityRecord, receivedAt: Date): string {
  const createdAt = new Date(record.createdAt);
  const isPlausible = createdAt <= receivedAt && createdAt.getTime() >= EARLIEST_PLAUSIBLE_TIME_MS;
  return (isPlausible ? createdAt : receivedAt).toISOString();
}
