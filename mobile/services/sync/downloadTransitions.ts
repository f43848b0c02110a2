import type { ReferenceData } from '@topstitch/domain';
import { resetBundleVersions } from '../database/bundleCache';
import {
  findDownloadState,
  storeDownloadState,
  type DownloadProgress,
  type DownloadState,
} from '../database/downloadStates';
import { requeueAllRecords } from '../database/outbox';
import type { SqlConnection } from '../device/types';
import { addLinePulls } from './linePulls';

/** Starts a full download when `page` does. A new sync epoch also queues every record again. */
export async function prepareDownloadState(
  sql: SqlConnection,
  page: ReferenceData,
): Promise<DownloadState> {
  const { factoryId } = page.user;
  const previousState = await findDownloadState(sql, factoryId);
  const isNewEpoch = previousState !== null && previousState.syncEpoch !== page.syncEpoch;
  if (previousState && !isNewEpoch && !page.startsFullDownload) return previousState;

  if (isNewEpoch) {
    await resetBundleVersions(sql, factoryId);
    await requeueAllRecords(sql, factoryId);
  }
  const state: DownloadState = {
    cursor: null,
    syncEpoch: page.syncEpoch,
    utcOffsetMinutes: page.utcOffsetMinutes,
    downloadNumber: (previousState?.downloadNumber ?? 0) + 1,
    progress: { bundleCount: 0, totalBundleCount: page.totalBundleCount ?? 0 },
    linePulls: previousState?.linePulls,
  };
  await storeDownloadState(sql, factoryId, state);
  return state;
}

/** Returns `state` as it is once `page` has been stored at `timeMs`. */
export function advanceDownloadState(
  state: DownloadState,
  page: ReferenceData,
  timeMs: number,
): DownloadState {
  return {
    ...state,
    cursor: page.cursor,
    utcOffsetMinutes: page.utcOffsetMinutes,
    progress: advanceProgress(state.progress, page),
    linePulls: page.hasMore ? state.linePulls : addLinePulls(state, page.user.lineIds, timeMs),
  };
}

function advanceProgress(
  progress: DownloadProgress | null,
  page: ReferenceData,
): DownloadProgress | null {
  if (!progress || !page.hasMore) return null;
  // A bundle that changes during the download arrives twice.
  const bundleCount = Math.min(
    progress.bundleCount + page.bundles.length,
    progress.totalBundleCount,
  );
  return { ...progress, bundleCount };
}
