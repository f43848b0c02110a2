const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const MAX_RETRY_DELAY_MS = 300_000;

/** Runs one operation at a time and, while it rejects, retries it with back-off. */
export class BackgroundTask {
  private currentRun: Promise<void> | null = null;
  private isRunRequested = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Aborting `signal` cancels the retries and ignores further requests. */
  constructor(
    private readonly operation: (isRetry: boolean) => Promise<void>,
    private readonly signal: AbortSignal,
    private readonly onError: (error: unknown) => void,
  ) {
    signal.addEventListener('abort', () => clearTimeout(this.retryTimer));
  }

  /**
   * Runs the operation at once, or directly after the run in progress. Resolves when that run has
   * ended, and never rejects.
   */
  requestRun(): Promise<void> {
    this.isRunRequested = true;
    this.currentRun ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.currentRun;
  }

  /** Like `requestRun`, but leaves the work to the retry when the last run failed. */
  requestRunUnlessBackingOff(): void {
    if (this.failureCount === 0 || this.currentRun) void this.requestRun();
  }

  async waitUntilIdle(): Promise<void> {
    await this.currentRun;
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRunRequested && !this.signal.aborted) {
      this.isRunRequested = false;
      clearTimeout(this.retryTimer);
      try {
        await this.operation(this.failureCount > 0);
        this.failureCount = 0;
      } catch (error) {
        if (!this.signal.aborted) this.scheduleRetry(error);
      }
    }
    this.currentRun = null;
  }

  private scheduleRetry(error: unknown): void {
    const delayMs = RETRY_DELAYS_MS[this.failureCount] ?? MAX_RETRY_DELAY_MS;
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => void this.requestRun(), delayMs);
    this.onError(error);
  }
}
