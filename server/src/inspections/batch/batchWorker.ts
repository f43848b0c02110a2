import type { PoolConfig } from 'pg';
import { workerData } from 'piscina';
import { createDatabase } from '../../database/createDatabase';
import { getErrorCode } from '../../database/databaseErrors';
import { CatalogCache } from '../../reference-data/CatalogCache';
import { ingestBatch, type BatchResult, type BatchTask } from './ingestBatch';

export interface BatchWorkerOptions {
  databaseUrl: string;
  pool: PoolConfig;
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
export default async function runBatchTask(task: BatchTask): Promise<BatchResult | BatchFailure> {
  try {
    return await ingestBatch({ database, catalogCache }, task);
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    return { error, code: getErrorCode(error) };
  }
}
