import type { DownloadState, LinePull } from '../database/downloadStates';
import { OFFLINE_SIGN_IN_WINDOW_MS } from '../session/offlineAccounts';

/**
 * Returns `state.linePulls` after a pull of `lineIds` that finished at `timeMs`. A line stays listed
 * for as long as its users can sign in offline.
 */
export function addLinePulls(
  { linePulls = [], downloadNumber }: DownloadState,
  lineIds: string[],
  timeMs: number,
): LinePull[] {
  const otherPulls = linePulls.filter(
    ({ lineId, pulledAtMs }) =>
      !lineIds.includes(lineId) && timeMs - pulledAtMs <= OFFLINE_SIGN_IN_WINDOW_MS,
  );
  return [
    ...otherPulls,
    ...lineIds.map((lineId) => ({ lineId, downloadNumber, pulledAtMs: timeMs })),
  ];
}

/** Returns the number of the oldest full download whose bundles a line still needs. */
export function getOldestDownloadNumber({ linePulls = [], downloadNumber }: DownloadState): number {
  return Math.min(downloadNumber, ...linePulls.map((linePull) => linePull.downloadNumber));
}

/** Returns when the bundles of all of `lineIds` were last current, or null if none was pulled. */
export function findOldestPullTime(
  { linePulls = [] }: DownloadState,
  lineIds: string[],
): string | null {
  const timesMs = linePulls
    .filter(({ lineId }) => lineIds.includes(lineId))
    .map(({ pulledAtMs }) => pulledAtMs);
  return timesMs.length > 0 ? new Date(Math.min(...timesMs)).toISOString() : null;
}
