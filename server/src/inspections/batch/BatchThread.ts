import { createRequire } from 'node:module';
import { ERROR_STATUS_BY_CODE, type ErrorCode } from '@topstitch/domain';
import { Piscina } from 'piscina';
import { ApiError } from '../../http/ApiError';
import type { BatchFailure, BatchResult, BatchTask, BatchWorkerOptions } from './batchWorker';

function restoreError({ error, code }: BatchFailure): Error {
  if (code in ERROR_STATUS_BY_CODE) return new ApiError(code as ErrorCode, error.message);
  return Object.assign(error, { code });
}

/**
 * Ingests batches on a worker thread with its own database connections. Uploads then use a second
 * core, and a backlog of them does not delay other requests. Piscina replaces a thread that exits.
 */
export class BatchThread {
  private readonly workerPool: Piscina<BatchTask, BatchResult | BatchFailure>;

  constructor(options: BatchWorkerOptions) {
    this.workerPool = new Piscina({
      filename: new URL('./batchWorker.ts', import.meta.url).href,
      workerData: options,
      // In Node 20, the main thread's `--import tsx` does not apply to a worker.
      execArgv: ['--require', createRequire(import.meta.url).resolve('tsx/cjs')],
      minThreads: 1,
      maxThreads: 1,
      // Tasks queue for a database connection instead, which has a timeout.
      concurrentTasksPerWorker: Infinity,
      // By default an idle thread blocks, so it would not notice a lost connection.
      atomics: 'disabled',
    });
  }

  async runTask(task: BatchTask): Promise<BatchResult> {
    const result = await this.workerPool.run(task);
    if ('error' in result) throw restoreError(result);
    return result;
  }

  /** Ends the thread and, with it, its database connections. */
  close(): Promise<void> {
    return this.workerPool.destroy();
  }
}
