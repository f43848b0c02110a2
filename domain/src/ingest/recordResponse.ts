import { z } from 'zod';
import { bundleDataSchema } from '../schemas/bundles';
import { dateSchema } from '../schemas/primitives';
import { qualityRecordSchema } from '../schemas/records';

const [inspectionSchema, reinspectionSchema, voidSchema] = qualityRecordSchema.options;
const defectSchema = inspectionSchema.shape.defects.unwrap().element;
const measurementSchema = inspectionSchema.shape.measurements.unwrap().element;

/**
 * A record with the values that the server derived on accepting it. They are absent from a record
 * that was voided before its code could be resolved.
 */
const acceptedRecordSchema = z.discriminatedUnion('recordType', [
  inspectionSchema.extend({
    productionDate: dateSchema.optional(),
    defects: z.array(
      defectSchema.extend({ status: z.enum(['open', 'resolved', 'rejected']).optional() }),
    ),
    measurements: z.array(measurementSchema.extend({ withinTolerance: z.boolean().optional() })),
  }),
  reinspectionSchema,
  voidSchema,
]);
export type AcceptedRecord = z.infer<typeof acceptedRecordSchema>;

export const recordResponseSchema = bundleDataSchema.extend({ record: acceptedRecordSchema });
