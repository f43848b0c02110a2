import { createRequire } from 'node:module';
import { ERROR_STATUS_BY_CODE, type ErrorCode } from '@topstitch/domain';
import { Piscina } from 'piscina';
import { ApiError } from '../../http/ApiError';
import type { BatchFailure, BatchWorkerOptions } from './batchWorker';
import type { BatchResult, BatchTask } from './ingestBatch';

/** This many concurrent batches keep one thread busy. */
export const MAX_THREAD_TASK_COUNT = 10;

function restoreError({ error, code }: BatchFailure): Error {
  if (code in ERROR_STATUS_BY_CODE) return new ApiError(code as ErrorCode, error.message);
  return Object.assign(error, { code });
}

/** Ingests batches on a worker thread, with its own database connections, to use a second core. */
export class BatchThread {
  private readonly workerPool: Piscina<BatchTask, BatchResult | BatchFailure>;
  private taskCount = 0;

  constructor(options: BatchWorkerOptions) {
    this.workerPool = new Piscina({
      filename: new URL('./batchWorker.ts', import.meta.url).href,
      workerData: options,
      // In Node 20, the main thread's `--import tsx` does not apply to a worker.
      execArgv: ['--require', createRequire(import.meta.url).resolve('tsx/cjs')],
      minThreads: 1,
      maxThreads: 1,
      concurrentTasksPerWorker: MAX_THREAD_TASK_COUNT,
      // By default an idle thread blocks, so it would not notice a lost connection.
      atomics: 'disabled',
    });
  }

  get isSaturated(): boolean {
    return this.taskCount >= MAX_THREAD_TASK_COUNT;
  }

  async runTask(task: BatchTask): Promise<BatchResult> {
    this.taskCount += 1;
    const result = await this.workerPool.run(task).finally(() => (this.taskCount -= 1));
    if ('error' in result) throw restoreError(result);
    return result;
  }

  /** Ends the thread and, with it, its database connections. */
  close(): Promise<void> {
    return this.workerPool.destroy();
  }
}
