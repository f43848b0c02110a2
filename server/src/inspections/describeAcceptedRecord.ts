import type { AcceptedRecord, QualityRecord } from '@topstitch/domain';
import type { BundleHistory } from '../bundles/bundleHistory';
import type { FactoryCatalog } from '../reference-data/loadFactoryCatalog';
import { deriveMeasurements } from './rules/deriveInspection';
import { INITIAL_DEFECT_STATUS } from './rules/pieceDiffs';
import { getParentRecordId } from './rules/recordFields';

/** Adds the derived values that never change, so that a retry returns the same record. */
export function describeAcceptedRecord(
  record: QualityRecord,
  bundles: BundleHistory[],
  factoryCatalog: FactoryCatalog,
): AcceptedRecord {
  const entryId = getParentRecordId(record) ?? record.id;
  const piece = bundles
    .flatMap((bundle) => bundle.pieces)
    .find(({ inspections, reinspections }) =>
      [...inspections, ...reinspections].some(({ id }) => id === entryId),
    );
  if (!piece) return record;

  const inspection = piece.inspections.find(({ id }) => id === record.id);
  if (record.recordType !== 'inspection' || !inspection) return { ...record, pieceId: piece.id };

  const status = INITIAL_DEFECT_STATUS[record.result];
  return {
    ...record,
    pieceId: piece.id,
    createdAt: inspection.createdAt,
    operation: inspection.dimensions.operation || undefined,
    productionDate: inspection.dimensions.productionDate,
    defects: record.defects.map((defect) => ({ ...defect, status })),
    measurements: deriveMeasurements(record, factoryCatalog).map(
      ({ inspectionId, ...measurement }) => measurement,
    ),
  };
}
