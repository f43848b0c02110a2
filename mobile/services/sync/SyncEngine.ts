import { qualityRecordSchema, type Catalog, type QualityRecord } from '@topstitch/domain';
import { insertRecords, requeueFailedRecords } from '../database/outbox';
import { countRecords, type RecordCounts } from '../database/recordQueries';
import { BackgroundTask } from './BackgroundTask';
import { logUnexpectedError } from './logUnexpectedError';
import { resolveScannedText, type LookupResult } from './lookUpCode';
import { pruneAcknowledgedRecords, reclaimStorage } from './pruneStorage';
import { pullChanges, type PulledPage } from './pullChanges';
import { downloadMissingImages } from './styleImages';
import type { DeviceContext, SyncContext } from './syncContext';
import type { SyncEvent } from './syncEvents';
import { SyncReporter } from './SyncReporter';
import { subscribeToSyncTriggers } from './syncTriggers';
import { Uploader } from './Uploader';

/** Saves, uploads and downloads for one session. It runs apart from the screens. */
export class SyncEngine {
  private readonly abortController = new AbortController();
  private readonly context: SyncContext;
  private readonly reporter: SyncReporter;
  private readonly uploader: Uploader;
  private readonly pullTask: BackgroundTask;
  private readonly imageTask: BackgroundTask;
  private readonly storageTask: BackgroundTask;

  constructor(
    device: DeviceContext,
    private catalog: Catalog,
    listener: (event: SyncEvent) => void,
  ) {
    const { signal } = this.abortController;
    this.context = { ...device, factoryId: catalog.factory.id, signal };
    this.reporter = new SyncReporter(this.context, listener);
    this.uploader = new Uploader(this.context, this.reporter);
    this.pullTask = new BackgroundTask(
      () => this.pullPages(),
      signal,
      (error) => this.reporter.reportRequestError(error),
    );
    this.imageTask = new BackgroundTask(() => this.downloadImages(), signal, logUnexpectedError);
    this.storageTask = new BackgroundTask(
      async () => this.reporter.reportSummary(await reclaimStorage(this.context)),
      signal,
      logUnexpectedError,
    );
  }

  start(): void {
    subscribeToSyncTriggers(this.context, {
      onResume: () => void this.runTasks(),
      onLinkDown: () => this.handleConnectionLoss(),
      onPullDue: () =>
        void Promise.all([this.pullTask.requestRun(), this.storageTask.requestRun()]),
      onResendDue: () => void this.resendFailedRecords().catch(logUnexpectedError),
    });
    this.reporter.reportSummary({ isOnline: this.reporter.isOnline });
    void this.syncNow();
    void this.imageTask.requestRun();
  }

  /** Starts no further request. The result of an upload in flight is still stored. */
  stop(): void {
    this.abortController.abort();
    this.context.realtimeClient.disconnect();
  }

  /** Pulls, and uploads the pending and the failed records. Resolves after one attempt at each. */
  async syncNow(): Promise<void> {
    const { database, factoryId } = this.context;
    await database
      .runTransaction((sql) => requeueFailedRecords(sql, factoryId))
      .catch(logUnexpectedError);
    await this.runTasks();
  }

  /** Resolves once all of `records` are on disk and counted as pending; rejects with none stored. */
  async saveRecords(records: readonly QualityRecord[]): Promise<void> {
    const validRecords = records.map((record) => qualityRecordSchema.parse(record));
    // The disk may be full, so a failed commit frees storage and is retried once.
    const counts = await this.commitRecords(validRecords).catch(async () => {
      await reclaimStorage(this.context);
      return this.commitRecords(validRecords);
    });
    this.reporter.reportSummary(counts);
    this.uploader.handleNewRecords();
  }

  lookUpCode(scannedText: string): Promise<LookupResult> {
    return resolveScannedText(this.context, scannedText, {
      isOnline: this.reporter.isOnline && this.context.tokenHolder.token !== null,
      onUnreachable: () => this.handleConnectionLoss(),
      onBundleStored: () => this.uploader.handleStoredBundles(),
    });
  }

  private commitRecords(records: QualityRecord[]): Promise<RecordCounts> {
    const { database, factoryId } = this.context;
    return database.runTransaction(async (sql) => {
      await insertRecords(sql, factoryId, records);
      return countRecords(sql, factoryId);
    });
  }

  private async resendFailedRecords(): Promise<void> {
    const { failedCount } = await this.reporter.reportCounts();
    if (failedCount > 0) await this.syncNow();
  }

  private async runTasks(): Promise<void> {
    this.uploader.uploadNow();
    await Promise.all([this.pullTask.requestRun(), this.storageTask.requestRun()]);
    await this.uploader.waitUntilIdle();
  }

  /** Marks the device offline. The pull and its retries detect when the server is reachable again. */
  private handleConnectionLoss(): void {
    this.reporter.reportSummary({ isOnline: false });
    void this.pullTask.requestRun();
  }

  private async pullPages(): Promise<void> {
    await pullChanges(this.context, (page) => this.handlePage(page));
    if (this.context.signal.aborted) return;
    // Only a pull proves that no restore has made the acknowledged records necessary again.
    await pruneAcknowledgedRecords(this.context);
  }

  private async handlePage(page: PulledPage): Promise<void> {
    const { reporter } = this;
    const wasOffline = !reporter.isOnline;
    this.catalog = page.update.catalog ?? this.catalog;
    reporter.reportEvent({ type: 'referenceUpdated', update: page.update });
    reporter.reportSummary({ isOnline: true, download: page.download });
    if (page.hasBundleChanges) reporter.reportEvent({ type: 'localDataChanged' });
    // socket.io does not reconnect by itself after the server has refused or closed the socket.
    if (!this.context.signal.aborted) this.context.realtimeClient.connect();

    const { pendingCount } = await reporter.reportCounts();
    if (pendingCount === 0) reporter.reportSyncTime();
    if (wasOffline || page.startsFullDownload) this.uploader.uploadNow();
    else if (page.hasBundleChanges) this.uploader.handleStoredBundles();
    if (wasOffline || page.hasBundleChanges || page.update.catalog) {
      void this.imageTask.requestRun();
    }
  }

  private async downloadImages(): Promise<void> {
    if (this.context.tokenHolder.token === null) return;
    await downloadMissingImages(this.context, this.catalog, (url) =>
      this.reporter.reportEvent({ type: 'imageStored', url }),
    );
  }
}
