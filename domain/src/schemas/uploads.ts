import { z } from 'zod';
import { MAX_BATCH_SIZE } from '../limits';
import { bundleDataSchema } from './bundles';
import { apiErrorSchema } from './errors';
import { idSchema, timestampSchema } from './primitives';
import { qualityRecordSchema } from './records';

export const photoUploadResponseSchema = z.object({ remoteKey: z.string() });

/** Records are validated one by one after this schema, so that an invalid record fails alone. */
export const batchRequestSchema = z.object({
  records: z.array(z.unknown()).max(MAX_BATCH_SIZE, `must have at most ${MAX_BATCH_SIZE} records`),
  /** Photos whose file is gone or was refused. Their records are stored without them. */
  unavailablePhotoIds: z.array(idSchema).default([]),
});
export type BatchRequest = z.infer<typeof batchRequestSchema>;

/** `status` is the HTTP status that the record would get as a single upload. */
const uploadResultSchema = z.object({
  id: z.string().nullable(),
  status: z.int(),
  error: apiErrorSchema.optional(),
});
export type UploadResult = z.infer<typeof uploadResultSchema>;

/** `results` is in request order. The bundles are those of the accepted records. */
export const batchResponseSchema = bundleDataSchema.extend({
  results: z.array(uploadResultSchema),
});
export type BatchResponse = z.infer<typeof batchResponseSchema>;

/** A record that the server answered with 422 and keeps until it resolves or is deleted. */
const failedRecordSchema = z.object({
  id: z.string(),
  lineId: z.string().nullable(),
  record: qualityRecordSchema,
  error: apiErrorSchema,
  failedAt: timestampSchema,
});
export type FailedRecord = z.infer<typeof failedRecordSchema>;

export const failedRecordsResponseSchema = z.object({ failedRecords: z.array(failedRecordSchema) });
