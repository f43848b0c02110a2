import { getRecordPhotoIds, type QualityRecord } from '@topstitch/domain';
import { ApiError } from '../../http/ApiError';

/**
 * Returns `record` with only its stored photos. Throws for a photo that is not stored, unless the
 * device has declared that it cannot supply it.
 */
export function resolvePhotos(
  record: QualityRecord,
  storedPhotoIds: ReadonlySet<string>,
  unavailablePhotoIds?: ReadonlySet<string>,
): QualityRecord {
  const missingIds = getRecordPhotoIds(record).filter((id) => !storedPhotoIds.has(id));
  if (record.recordType === 'void' || missingIds.length === 0) return record;

  const pendingId = missingIds.find((id) => !unavailablePhotoIds?.has(id));
  if (pendingId) throw new ApiError('photo_not_found', `photo ${pendingId} must be uploaded first`);

  function omitMissingPhotos<Owner extends { photoIds: string[] }>(owner: Owner): Owner {
    return { ...owner, photoIds: owner.photoIds.filter((id) => storedPhotoIds.has(id)) };
  }

  return record.recordType === 'inspection'
    ? { ...omitMissingPhotos(record), defects: record.defects.map(omitMissingPhotos) }
    : omitMissingPhotos(record);
}
