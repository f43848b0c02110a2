import { MAX_BATCH_SIZE } from '@topstitch/domain';
import { BackgroundTask } from './BackgroundTask';
import { logUnexpectedError } from './logUnexpectedError';
import type { SyncContext } from './syncContext';
import type { SyncReporter } from './SyncReporter';
import { uploadPendingPhotos } from './uploadPhotos';
import { uploadQueuedRecords } from './uploadRecords';

/** On a slow link a full batch times out on every attempt, so a retry starts with a smaller one. */
const RETRY_BATCH_SIZE = 25;

/** Uploads photos and records in separate tasks, so that a slow photo delays only its own piece. */
export class Uploader {
  private readonly recordTask: BackgroundTask;
  private readonly photoTask: BackgroundTask;

  constructor(
    private readonly context: SyncContext,
    private readonly reporter: SyncReporter,
  ) {
    this.recordTask = new BackgroundTask(
      (isRetry) => this.uploadRecords(isRetry ? RETRY_BATCH_SIZE : MAX_BATCH_SIZE),
      context.signal,
      (error) => {
        reporter.reportRequestError(error);
        reporter.reportUploadError(error);
      },
    );
    this.photoTask = new BackgroundTask(
      () => this.uploadPhotos(),
      context.signal,
      (error) => {
        logUnexpectedError(error);
        reporter.reportUploadError(error);
      },
    );
  }

  /** Skips any back-off. */
  uploadNow(): void {
    void this.recordTask.requestRun();
    void this.photoTask.requestRun();
  }

  async waitUntilIdle(): Promise<void> {
    await this.photoTask.waitUntilIdle();
    await this.recordTask.waitUntilIdle();
  }

  /** Offline, new records wait for the next retry instead of each causing a request. */
  handleNewRecords(): void {
    if (this.reporter.isOnline) {
      this.uploadNow();
    } else {
      this.recordTask.requestRunUnlessBackingOff();
      this.photoTask.requestRunUnlessBackingOff();
    }
  }

  /** Storing a bundle queues its failed records again. */
  handleStoredBundles(): void {
    this.recordTask.requestRunUnlessBackingOff();
  }

  private async uploadRecords(firstBatchSize: number): Promise<void> {
    const { context, reporter } = this;
    if (context.tokenHolder.token === null) return;

    await uploadQueuedRecords(context, firstBatchSize, async ({ acknowledgedIds }) => {
      if (!reporter.isOnline) void this.photoTask.requestRun();
      reporter.reportSummary({ isOnline: true, uploadProblem: null });
      if (acknowledgedIds.length > 0) reporter.reportSyncTime();
      await reporter.reportCounts();
      reporter.reportEvent({ type: 'localDataChanged' });
    });
  }

  private async uploadPhotos(): Promise<void> {
    if (this.context.tokenHolder.token === null) return;
    await uploadPendingPhotos(this.context, () => void this.recordTask.requestRun());
  }
}
