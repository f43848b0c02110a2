import {
  buildBundleStates,
  MAX_BATCH_SIZE,
  type BatchResponse,
  type QualityRecord,
} from '@topstitch/domain';
import { isPermanentError, isPermanentStatus, ServerError } from '../api/apiErrors';
import { storeBundles } from '../database/bundleCache';
import {
  deleteRecords,
  listUploadableRecords,
  markRecordsAcknowledged,
  markRecordsFailed,
  type RecordFailure,
} from '../database/outbox';
import { listUnavailablePhotoIds } from '../database/photoQueue';
import type { SyncContext } from './syncContext';

/** A whole request with one of these statuses may succeed with fewer records. */
const SPLITTABLE_STATUSES = [400, 413];

interface BatchOutcome {
  acknowledgedIds: string[];
  deletedIds: string[];
  failures: RecordFailure[];
  /** Records with no final result, which stay queued. */
  deferredIds: string[];
}

/**
 * Uploads, in batches, every queued record that no photo blocks, and calls `onBatchStored` after
 * each batch. The batch size doubles after each response. Rejects when a record needs a retry.
 */
export async function uploadQueuedRecords(
  context: SyncContext,
  firstBatchSize: number,
  onBatchStored: (outcome: BatchOutcome) => Promise<void>,
): Promise<void> {
  const { database, factoryId, signal } = context;
  const deferredIds: string[] = [];
  let limit = firstBatchSize;

  while (true) {
    const { records, unavailablePhotoIds } = await database.runRead(async (sql) => {
      const batch = await listUploadableRecords(sql, factoryId, { deferredIds, limit });
      return { records: batch, unavailablePhotoIds: await listUnavailablePhotoIds(sql, batch) };
    });
    if (records.length === 0 || signal.aborted) break;

    const response = await sendBatch(context, records, unavailablePhotoIds);
    if (!response) {
      limit = Math.ceil(records.length / 2);
      continue;
    }
    const outcome = classifyResults(records, response);
    await storeOutcome(context, outcome, response);
    deferredIds.push(...outcome.deferredIds);
    limit = Math.min(limit * 2, MAX_BATCH_SIZE);
    await onBatchStored(outcome);
  }

  if (deferredIds.length > 0) {
    const message = `the server returned no final result for ${deferredIds.length} records`;
    throw new ServerError(500, { code: 'internal_error', message });
  }
}

/** Resolves to null when the batch has to be split. A refused request fails all of its records. */
async function sendBatch(
  { syncApi }: SyncContext,
  records: QualityRecord[],
  unavailablePhotoIds: string[],
): Promise<BatchResponse | null> {
  try {
    return await syncApi.uploadRecords(records, unavailablePhotoIds);
  } catch (error) {
    if (!isPermanentError(error)) throw error;
    const { status, code, message } = error;
    if (records.length > 1 && SPLITTABLE_STATUSES.includes(status)) return null;
    const results = records.map(({ id }) => ({ id, status, error: { code, message } }));
    return { results, bundles: [], pieces: [], repairTickets: [] };
  }
}

function classifyResults(records: QualityRecord[], { results }: BatchResponse): BatchOutcome {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const outcome: BatchOutcome = {
    acknowledgedIds: [],
    deletedIds: [],
    failures: [],
    deferredIds: [],
  };

  for (const { id } of records) {
    const result = resultsById.get(id);
    if (result?.status === 200) {
      outcome.acknowledgedIds.push(id);
    } else if (result?.status === 410) {
      outcome.deletedIds.push(id);
    } else if (result?.error && isPermanentStatus(result.status)) {
      outcome.failures.push({ recordId: id, status: result.status, code: result.error.code });
    } else {
      outcome.deferredIds.push(id);
    }
  }
  return outcome;
}

/** One transaction, so that a record is always either applied locally or part of its bundle. */
function storeOutcome(
  { database, factoryId, clock }: SyncContext,
  outcome: BatchOutcome,
  response: BatchResponse,
): Promise<void> {
  return database.runTransaction(async (sql) => {
    await storeBundles(sql, factoryId, buildBundleStates(response), 'acknowledgement');
    await markRecordsAcknowledged(sql, outcome.acknowledgedIds, clock.getTimeMs());
    await markRecordsFailed(sql, outcome.failures);
    await deleteRecords(sql, outcome.deletedIds);
  });
}
