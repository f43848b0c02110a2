import type { ClockCorrection } from '../database/deviceValues';

/** The device clock, corrected by its offset from the server's. */
export class ServerClock {
  private correction: ClockCorrection;

  constructor(storedCorrection: ClockCorrection | null) {
    this.correction = storedCorrection ?? { offsetMs: 0, lastContactMs: 0 };
  }

  /** Returns the corrected Unix time, which is never before the last contact with the server. */
  getTimeMs(): number {
    return Math.max(Date.now() + this.correction.offsetMs, this.correction.lastContactMs);
  }

  getCorrection(): ClockCorrection {
    return this.correction;
  }

  /**
   * The server read `serverTime` between the device times `sentAtMs` and now. The offset changes
   * only as far as that interval requires, so network latency adds no jitter.
   */
  recordContact(serverTime: string, sentAtMs: number): void {
    const serverTimeMs = Date.parse(serverTime);
    const minOffsetMs = serverTimeMs - Date.now();
    const maxOffsetMs = serverTimeMs - sentAtMs;
    this.correction = {
      // A clock set back during the request inverts the range. `minOffsetMs` is then the valid end.
      offsetMs: Math.max(Math.min(this.correction.offsetMs, maxOffsetMs), minOffsetMs),
      lastContactMs: serverTimeMs,
    };
  }
}
