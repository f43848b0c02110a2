import { z } from 'zod';
import {
  MAX_DEFECT_COUNT,
  MAX_DEFECTS_PER_RECORD,
  MAX_MEASUREMENTS_PER_RECORD,
  MAX_PHOTO_COUNT,
} from '../limits';
import { MAX_MEASUREMENT, parseMeasurement } from '../measurement/parseMeasurement';
import {
  idSchema,
  inspectionResultSchema,
  inspectionTypeSchema,
  shortTextSchema,
  timestampSchema,
} from './primitives';

const defectCountSchema = z
  .int(`must be an integer between 1 and ${MAX_DEFECT_COUNT}`)
  .min(1)
  .max(MAX_DEFECT_COUNT);

const photoIdsSchema = z
  .array(idSchema)
  .max(MAX_PHOTO_COUNT, `must have at most ${MAX_PHOTO_COUNT} photos`)
  .default([]);

const defectSchema = z.object({
  id: idSchema,
  defectTypeId: idSchema,
  markerId: idSchema.nullish(),
  measurementSpecId: idSchema.nullish(),
  count: defectCountSchema,
  photoIds: photoIdsSchema,
});
export type Defect = z.infer<typeof defectSchema>;

const measurementSchema = z.object({
  id: idSchema,
  specId: idSchema,
  value: z
    .string()
    .refine(
      (value) => parseMeasurement(value).status === 'valid',
      `must be a number greater than 0 and less than ${MAX_MEASUREMENT}`,
    ),
  flaggedDefect: z.boolean().default(false),
});
export type Measurement = z.infer<typeof measurementSchema>;

const baseRecordSchema = z.object({
  id: idSchema,
  pieceCode: shortTextSchema,
  /** Absent when the code was unknown to the device. */
  pieceId: idSchema.nullish(),
  inspectorId: idSchema,
  createdAt: timestampSchema,
  catalogVersion: z.int32().nonnegative().nullish(),
});

const resultRecordSchema = baseRecordSchema.extend({
  photoIds: photoIdsSchema,
  /** The result that this record changes. The server refuses this record until it is voided. */
  replacedRecordId: idSchema.nullish(),
});

const inspectionRecordSchema = resultRecordSchema.extend({
  recordType: z.literal('inspection'),
  lineId: idSchema,
  shiftId: idSchema,
  type: inspectionTypeSchema,
  result: inspectionResultSchema,
  /** Defaults to the piece's operation. */
  operation: shortTextSchema.nullish(),
  repairTicketId: idSchema.nullish(),
  /** The inspector scanned the bundle's label, so the garment can be any of the bundle's pieces. */
  isBundleScan: z.boolean().nullish(),
  defects: z
    .array(defectSchema)
    .max(MAX_DEFECTS_PER_RECORD, `must have at most ${MAX_DEFECTS_PER_RECORD} defects`)
    .default([]),
  measurements: z
    .array(measurementSchema)
    .max(MAX_MEASUREMENTS_PER_RECORD, `must have at most ${MAX_MEASUREMENTS_PER_RECORD} entries`)
    .default([]),
});
export type InspectionRecord = z.infer<typeof inspectionRecordSchema>;

/** Ends the repair ticket of the altered inspection `inspectionId`. */
const reinspectionRecordSchema = resultRecordSchema.extend({
  recordType: z.literal('reinspection'),
  inspectionId: idSchema,
  outcome: z.enum(['closed', 'rejected']),
});
export type ReinspectionRecord = z.infer<typeof reinspectionRecordSchema>;

/** Cancels the inspection or reinspection `voidedRecordId`. */
const voidRecordSchema = baseRecordSchema.extend({
  recordType: z.literal('void'),
  voidedRecordId: idSchema,
});
export type VoidRecord = z.infer<typeof voidRecordSchema>;

/** The immutable unit of upload, keyed by its client-made `id`. */
export const qualityRecordSchema = z.discriminatedUnion('recordType', [
  inspectionRecordSchema,
  reinspectionRecordSchema,
  voidRecordSchema,
]);
export type QualityRecord = z.infer<typeof qualityRecordSchema>;
