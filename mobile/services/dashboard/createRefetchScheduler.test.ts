import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { waitForDelay } from '../waitForDelay';
import { createRefetchScheduler } from './createRefetchScheduler';

function createTestScheduler({ durationMs = 0, shouldFail = false } = {}) {
  const startTimesMs = [];
  const scheduler = createRefetchScheduler(async () => {
    startTimesMs.push(Date.now());
    await waitForDelay(durationMs);
    if (shouldFail) throw new Error('request failed');
  }, 1000);
  return { scheduler, startTimesMs };
}

describe('createRefetchScheduler', () => {
  beforeEach(() => vi.useFakeTimers({ now: 0 }));
  afterEach(() => vi.useRealTimers());

  it('turns a burst of requests into one refetch at once and one after the interval', async () => {
    const { scheduler, startTimesMs } = createTestScheduler();

    for (let index = 0; index < 60; index++) scheduler.requestRefetch();
    await vi.runAllTimersAsync();

    expect(startTimesMs).toEqual([0, 1000]);
  });

  it('waits for a slow refetch before it starts the next', async () => {
    const { scheduler, startTimesMs } = createTestScheduler({ durationMs: 4000 });

    scheduler.requestRefetch();
    scheduler.requestRefetch();
    await vi.runAllTimersAsync();

    expect(startTimesMs).toEqual([0, 4000]);
  });

  it('keeps working after a refetch fails', async () => {
    const { scheduler, startTimesMs } = createTestScheduler({ shouldFail: true });

    scheduler.requestRefetch();
    await vi.advanceTimersByTimeAsync(5000);
    scheduler.requestRefetch();

    expect(startTimesMs).toEqual([0, 5000]);
  });

  it('drops a waiting request when cancelled', async () => {
    const { scheduler, startTimesMs } = createTestScheduler();

    scheduler.requestRefetch();
    scheduler.requestRefetch();
    scheduler.cancel();
    await vi.runAllTimersAsync();

    expect(startTimesMs).toEqual([0]);
  });
});
