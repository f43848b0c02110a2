import type { QualityRecord } from '../schemas/records';

export type RecordViolation = 'defects_required' | 'photo_required';

/** Returns the record's evidence photos, then the photos of its defects. */
export function getRecordPhotoIds(record: QualityRecord): string[] {
  if (record.recordType === 'void') return [];
  if (record.recordType === 'reinspection') return record.photoIds;
  return [...record.photoIds, ...record.defects.flatMap((defect) => defect.photoIds)];
}

export function isRejectRecord(record: QualityRecord): boolean {
  if (record.recordType === 'void') return false;
  return (record.recordType === 'inspection' ? record.result : record.outcome) === 'rejected';
}

/**
 * Returns the rule that prevents saving `record`, or null. The app and the server both apply it.
 */
export function findRecordViolation(
  record: QualityRecord,
  photoRequiredOnReject: boolean,
): RecordViolation | null {
  if (record.recordType === 'inspection' && record.result !== 'passed') {
    if (record.defects.length === 0) return 'defects_required';
  }
  if (photoRequiredOnReject && isRejectRecord(record) && getRecordPhotoIds(record).length === 0) {
    return 'photo_required';
  }
  return null;
}
