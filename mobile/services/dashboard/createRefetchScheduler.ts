import { waitForDelay } from '../waitForDelay';

export const DASHBOARD_REFETCH_INTERVAL_MS = 1_000;

export interface RefetchScheduler {
  requestRefetch(): void;
  /** Drops a request that is waiting. */
  cancel(): void;
}

/**
 * Coalesces requests into calls of `refetch` that never overlap and start at least `minIntervalMs`
 * apart. The first request runs at once. A request that arrives during a call gets a later call,
 * because the running one may have read the data before the change.
 */
export function createRefetchScheduler(
  refetch: () => Promise<unknown>,
  minIntervalMs: number,
): RefetchScheduler {
  let isRequested = false;
  let isRunning = false;

  async function runRequestedRefetches(): Promise<void> {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await Promise.allSettled([refetch(), waitForDelay(minIntervalMs)]);
    }
    isRunning = false;
  }

  return {
    requestRefetch() {
      isRequested = true;
      if (!isRunning) void runRequestedRefetches();
    },
    cancel() {
      isRequested = false;
    },
  };
}
