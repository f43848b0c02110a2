import {
  findRecordViolation,
  type InspectionRecord,
  type QualityRecord,
  type RecordViolation,
  type VoidRecord,
} from '@topstitch/domain';
import { ApiError } from '../../http/ApiError';
import type { FactoryCatalog } from '../../reference-data/loadFactoryCatalog';

const VIOLATION_MESSAGES: Record<RecordViolation, string> = {
  defects_required: 'defects must not be empty when result is altered or rejected',
  photo_required: 'a reject must have at least 1 photo in this factory',
};

/** Returns the catalog row `id`, archived or not. Throws when the factory has no such row. */
export function getReference<Item>(itemsById: Map<string, Item>, field: string, id: string): Item {
  const item = itemsById.get(id);
  if (!item) throw new ApiError('reference_not_found', `${field} ${id} is not in the catalog`);
  return item;
}

function assertUnique(field: string, values: string[]): void {
  const duplicate = values.find((value, index) => values.indexOf(value) !== index);
  if (duplicate) throw new ApiError('invalid_request', `${field}: ${duplicate} occurs twice`);
}

function validateInspection(record: InspectionRecord, catalog: FactoryCatalog): void {
  const defectIds = record.defects.map(({ id }) => id);
  const specIds = record.measurements.map(({ specId }) => specId);
  assertUnique('defects.id', defectIds);
  assertUnique('measurements.specId', specIds);

  getReference(catalog.linesById, 'lineId', record.lineId);
  getReference(catalog.shiftsById, 'shiftId', record.shiftId);
  for (const specId of specIds) getReference(catalog.specsById, 'specId', specId);
  for (const { defectTypeId, markerId, measurementSpecId } of record.defects) {
    getReference(catalog.defectTypesById, 'defectTypeId', defectTypeId);
    if (markerId) getReference(catalog.markersById, 'markerId', markerId);
    if (measurementSpecId) getReference(catalog.specsById, 'measurementSpecId', measurementSpecId);
  }
}

/** A device with a catalog from before the rule could not have asked for a photo. */
function isPhotoRequired(record: QualityRecord, factoryCatalog: FactoryCatalog): boolean {
  const { catalog, photoRequiredSinceVersion } = factoryCatalog;
  const deviceVersion = record.catalogVersion ?? Infinity;
  return catalog.factory.photoRequiredOnReject && deviceVersion >= photoRequiredSinceVersion;
}

/**
 * Throws unless the record is valid on its own. What an admin can change while a record is pending
 * is not checked: archiving, line assignments, inspection types and the style of a bundle.
 */
export function validateRecord(record: QualityRecord, catalog: FactoryCatalog): void {
  if (record.recordType === 'inspection') validateInspection(record, catalog);

  const violation = findRecordViolation(record, isPhotoRequired(record, catalog));
  if (violation) throw new ApiError(violation, VIOLATION_MESSAGES[violation]);
}

/** Throws when someone other than a supervisor voids another user's reject. */
export function authorizeRejectVoid(
  record: VoidRecord,
  rejectInspectorId: string,
  catalog: FactoryCatalog,
): void {
  if (rejectInspectorId === record.inspectorId) return;
  if (catalog.usersById.get(record.inspectorId)?.role === 'supervisor') return;
  throw new ApiError(
    'supervisor_required',
    `inspectorId ${record.inspectorId} must be a supervisor to void another user's reject`,
  );
}
