import {
  batchRequestSchema,
  qualityRecordSchema,
  shortTextSchema,
  type BatchRequest,
  type BatchResponse,
  type UploadResult,
} from '@topstitch/domain';
import { z } from 'zod';
import type { Session } from '../../auth/sessions';
import { toBundleData } from '../../bundles/toBundleData';
import type { Database } from '../../database/createDatabase';
import { ApiError } from '../../http/ApiError';
import { createValidationError } from '../../http/createValidationError';
import type { CatalogCache } from '../../reference-data/CatalogCache';
import { buildUploadContext } from '../buildUploadContext';
import { ingestRecords } from '../ingestRecords';

export interface BatchTask {
  session: Session;
  receivedAt: Date;
  /** Text is much cheaper to pass between threads than objects. */
  requestJson: string;
}

export interface BatchResult {
  responseJson: string;
  changedLineIds: Set<string>;
}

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
  { database, catalogCache }: { database: Database; catalogCache: CatalogCache },
  { session, receivedAt, requestJson }: BatchTask,
): Promise<BatchResult> {
  const context = await buildUploadContext(catalogCache, session, receivedAt);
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
  const response: BatchResponse = { results, ...toBundleData(bundles) };
  return { responseJson: JSON.stringify(response), changedLineIds };
}
