/**
 * Runs at most one action per key in each interval. The first runs at once, and the last of those
 * that arrive during the interval runs at its end.
 */
export class KeyedThrottle {
  private readonly intervalMs: number;
  private readonly timers = new Map<string, NodeJS.Timeout | number>();
  private readonly deferredActions = new Map<string, () => void>();

  constructor(intervalMs: number) {
    this.intervalMs = intervalMs;
  }

  runAction(key: string, action: () => void): void {
    if (this.timers.has(key)) {
      this.deferredActions.set(key, action);
      return;
    }
    const timer = setTimeout(() => this.endInterval(key), this.intervalMs);
    this.timers.set(key, timer);
    action();
  }

  /** Runs the deferred actions now and stops the timers. */
  flushActions(): void {
    this.timers.forEach((timer) => clearTimeout(timer));
    this.timers.clear();
    this.deferredActions.forEach((action) => action());
    this.deferredActions.clear();
  }

  private endInterval(key: string): void {
    const action = this.deferredActions.get(key);
    this.timers.delete(key);
    this.deferredActions.delete(key);
    if (action) this.runAction(key, action);
  }
}
