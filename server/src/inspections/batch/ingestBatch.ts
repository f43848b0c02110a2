import {
  batchRequestSchema,
  qualityRecordSchema,
  shortTextSchema,
  type BatchRequest,
  type BatchResponse,
  type UploadResult,
} from '@topstitch/domain';
import { z } from 'zod';
import { toBundleData } from '../../bundles/toBundleData';
import type { Database } from '../../database/createDatabase';
import { ApiError } from '../../http/ApiError';
import { createValidationError } from '../../http/createValidationError';
import { ingestRecords } from '../ingestRecords';
import type { UploadContext } from '../ingestTypes';

const recordSchema = z.compile(qualityRecordSchema);
const identifiedSchema = z.object({ id: shortTextSchema });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError('invalid_request', 'body: must be valid JSON');
  }
}

function parseBatch(requestJson: string): BatchRequest {
  const { data: batch, error } = batchRequestSchema.safeParse(parseJson(requestJson));
  if (!batch) throw createValidationError('body', error.issues);
  return batch;
}

function toUploadResult(id: string | null, error?: ApiError): UploadResult {
  return error ? { id, status: error.status, error: error.toBody() } : { id, status: 200 };
}

/** Parses and ingests a `BatchRequest`. A record that does not parse fails alone. */
export async function ingestBatch(
  database: Database,
  context: UploadContext,
  requestJson: string,
): Promise<{ response: BatchResponse; changedLineIds: Set<string> }> {
  const batch = parseBatch(requestJson);
  const parseResults = batch.records.map((record) => recordSchema.safeParse(record));
  const { errors, bundles, changedLineIds } = await ingestRecords(database, {
    records: parseResults.flatMap(({ data }) => data ?? []),
    unavailablePhotoIds: new Set(batch.unavailablePhotoIds),
    ...context,
  });

  const results = parseResults.map(({ data: record, error }, index) => {
    if (record) return toUploadResult(record.id, errors.get(record));
    const id = identifiedSchema.safeParse(batch.records[index]).data?.id ?? null;
    return toUploadResult(id, createValidationError('record', error.issues));
  });
  return { response: { results, ...toBundleData(bundles) }, changedLineIds };
}
