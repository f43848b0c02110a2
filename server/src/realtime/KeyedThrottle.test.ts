import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { KeyedThrottle } from './KeyedThrottle';

function createThrottle() {
  const throttle = new KeyedThrottle(1_000);
  const events = [];
  const publishEvent = (key, event) => throttle.runAction(key, () => events.push(event));
  return { throttle, events, publishEvent };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('KeyedThrottle', () => {
  it("runs each key's first action at once", () => {
    const { events, publishEvent } = createThrottle();

    publishEvent('a', 1);
    publishEvent('a', 2);
    publishEvent('b', 3);

    expect(events).toEqual([1, 3]);
  });

  it('runs the last deferred action when the interval ends', () => {
    const { events, publishEvent } = createThrottle();
    [1, 2, 3].forEach((event) => publishEvent('a', event));

    vi.advanceTimersByTime(5_000);

    expect(events).toEqual([1, 3]);
  });

  it('starts a new interval with a deferred action', () => {
    const { events, publishEvent } = createThrottle();
    [1, 2].forEach((event) => publishEvent('a', event));
    vi.advanceTimersByTime(1_000);

    publishEvent('a', 3);
    vi.advanceTimersByTime(999);

    expect(events).toEqual([1, 2]);
  });

  it('runs deferred actions and leaves no timer when flushed', () => {
    const { throttle, events, publishEvent } = createThrottle();
    [1, 2].forEach((event) => publishEvent('a', event));

    throttle.flushActions();

    expect(events).toEqual([1, 2]);
    expect(vi.getTimerCount()).toBe(0);
  });
});
