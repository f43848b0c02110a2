import type { PoolConfig } from 'pg';
import { workerData } from 'piscina';
import type { Session } from '../../auth/sessions';
import { createDatabase } from '../../database/createDatabase';
import { getErrorCode } from '../../database/databaseErrors';
import { CatalogCache } from '../../reference-data/CatalogCache';
import { buildUploadContext } from '../buildUploadContext';
import { ingestBatch } from './ingestBatch';

export interface BatchWorkerOptions {
  databaseUrl: string;
  pool: PoolConfig;
}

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

/** An error loses its class and its `code` when it is passed between threads. */
export interface BatchFailure {
  error: Error;
  code: string;
}

const { databaseUrl, pool } = workerData as BatchWorkerOptions;
const database = createDatabase(databaseUrl, { pool });
const catalogCache = new CatalogCache(database);

/** The entry point of `BatchThread`. */
export default async function runBatchTask({
  session,
  receivedAt,
  requestJson,
}: BatchTask): Promise<BatchResult | BatchFailure> {
  try {
    const context = await buildUploadContext(catalogCache, session, receivedAt);
    const { response, changedLineIds } = await ingestBatch(database, context, requestJson);
    return { responseJson: JSON.stringify(response), changedLineIds };
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    return { error, code: getErrorCode(error) };
  }
}
