import { isApiError, ServerError } from '../api/apiErrors';
import { countRecords, type RecordCounts } from '../database/recordQueries';
import { logUnexpectedError } from './logUnexpectedError';
import type { SyncContext } from './syncContext';
import type { SyncEvent, SyncSummary } from './syncEvents';

/** Publishes the sync engine's events until the session ends, and tracks connectivity. */
export class SyncReporter {
  /** A session with no token was started offline. */
  isOnline: boolean;

  constructor(
    private readonly context: SyncContext,
    private readonly listener: (event: SyncEvent) => void,
  ) {
    this.isOnline = context.tokenHolder.token !== null;
  }

  reportEvent(event: SyncEvent): void {
    if (!this.context.signal.aborted) this.listener(event);
  }

  reportSummary(changes: Partial<SyncSummary>): void {
    this.isOnline = changes.isOnline ?? this.isOnline;
    this.reportEvent({ type: 'summaryChanged', changes });
  }

  reportSyncTime(): void {
    this.reportSummary({ lastSyncAt: new Date(this.context.clock.getTimeMs()).toISOString() });
  }

  async reportCounts(): Promise<RecordCounts> {
    const { database, factoryId } = this.context;
    const counts = await database.runRead((sql) => countRecords(sql, factoryId));
    this.reportSummary(counts);
    return counts;
  }

  /** Derives connectivity from a failed JSON request. Photo upload failures are ignored. */
  reportRequestError(error: unknown): void {
    if (isApiError(error)) this.reportSummary({ isOnline: error instanceof ServerError });
    logUnexpectedError(error);
  }

  reportUploadError(error: unknown): void {
    if (!isApiError(error)) this.reportSummary({ uploadProblem: 'device' });
    else if (error instanceof ServerError) this.reportSummary({ uploadProblem: 'server' });
  }
}
