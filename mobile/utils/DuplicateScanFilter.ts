import { cleanScannedCode, getCodeKey, getLookupKeys } from '@topstitch/domain';

export const DUPLICATE_WINDOW_MS = 3000;

export type ScanSource = 'camera' | 'keyboard';

/** Ignores a code that was read within the last 3 seconds. */
export class DuplicateScanFilter {
  private readonly windowStartByKey = new Map<string, number>();

  /** Each camera read restarts the window, so a label held under the camera is one scan. */
  acceptScan(scannedText: string, source: ScanSource): boolean {
    const timeMs = performance.now();
    for (const [key, startMs] of this.windowStartByKey) {
      if (timeMs - startMs >= DUPLICATE_WINDOW_MS) this.windowStartByKey.delete(key);
    }

    const key = getCodeKey(cleanScannedCode(scannedText));
    const isAccepted = key !== '' && !this.windowStartByKey.has(key);
    if (isAccepted || source === 'camera') this.windowStartByKey.set(key, timeMs);
    return isAccepted;
  }

  restartWindow(code: string): void {
    for (const key of getLookupKeys(code)) this.windowStartByKey.set(key, performance.now());
  }

  clearWindows(): void {
    this.windowStartByKey.clear();
  }
}
