import {
  buildBundleStates,
  catalogSchema,
  hasCatalog,
  type BundleState,
  type Catalog,
  type ReferenceData,
} from '@topstitch/domain';
import { updateAccountUser } from '../database/accounts';
import { deleteStaleBundles, resetBundleVersions, storeBundles } from '../database/bundleCache';
import { storeCatalog } from '../database/catalogStore';
import { storeDeviceValue } from '../database/deviceValues';
import {
  findDownloadState,
  storeDownloadState,
  type DownloadProgress,
  type DownloadState,
} from '../database/downloadStates';
import { requeueAllRecords } from '../database/outbox';
import type { SqlConnection } from '../device/types';
import { addLinePulls } from './linePulls';
import type { DeviceContext } from './syncContext';

/** A scan or a save waits for at most one transaction of this size. */
const PIECES_PER_TRANSACTION = 400;
const DELETED_BUNDLES_PER_TRANSACTION = 20;

interface StoredPage {
  /** Null when the catalog is unchanged. */
  catalog: Catalog | null;
  progress: DownloadProgress | null;
}

/**
 * Stores one page in short transactions. The cursor commits last, so an interrupted page is fetched
 * again. Rejects once `signal` is aborted, because the next session's download may have started.
 */
export async function storeReferencePage(
  { database, clock }: DeviceContext,
  page: ReferenceData,
  signal?: AbortSignal,
): Promise<StoredPage> {
  const { factoryId, lineIds } = page.user;
  const catalog = hasCatalog(page) ? catalogSchema.parse(page) : null;

  function runStep<Result>(step: (sql: SqlConnection) => Promise<Result>): Promise<Result> {
    if (signal?.aborted) throw new Error('the session ended while a page was being stored');
    return database.runTransaction(step);
  }

  if (catalog) await runStep((sql) => storeCatalog(sql, catalog));
  const state = await runStep((sql) => prepareDownloadState(sql, page));
  for (const chunk of splitBundles(buildBundleStates(page))) {
    await runStep((sql) => storeBundles(sql, factoryId, chunk, 'pull'));
  }

  const linePulls = page.hasMore
    ? (state.linePulls ?? [])
    : addLinePulls(state, lineIds, clock.getTimeMs());
  const staleBundleFilter = {
    lineIds,
    minDownloadNumber: Math.min(
      ...[state, ...linePulls].map(({ downloadNumber }) => downloadNumber),
    ),
    limit: DELETED_BUNDLES_PER_TRANSACTION,
  };
  let hasStaleBundles = state.progress !== null && !page.hasMore;
  while (hasStaleBundles) {
    const deletedCount = await runStep((sql) =>
      deleteStaleBundles(sql, factoryId, staleBundleFilter),
    );
    hasStaleBundles = deletedCount === DELETED_BUNDLES_PER_TRANSACTION;
  }

  const { cursor, utcOffsetMinutes } = page;
  const progress = advanceProgress(state.progress, page);
  await runStep(async (sql) => {
    await updateAccountUser(sql, page.user);
    await storeDeviceValue(sql, 'clockCorrection', clock.getCorrection());
    await storeDownloadState(sql, factoryId, {
      ...state,
      cursor,
      utcOffsetMinutes,
      progress,
      linePulls,
    });
  });
  return { catalog, progress };
}

/** Starts a full download when `page` does. A new sync epoch also queues every record again. */
async function prepareDownloadState(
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

function splitBundles(bundleStates: BundleState[]): BundleState[][] {
  const chunks: BundleState[][] = [];
  let chunk: BundleState[] = [];
  let pieceCount = Infinity;

  for (const bundleState of bundleStates) {
    if (pieceCount + bundleState.pieces.length > PIECES_PER_TRANSACTION) {
      chunk = [];
      chunks.push(chunk);
      pieceCount = 0;
    }
    chunk.push(bundleState);
    pieceCount += bundleState.pieces.length;
  }
  return chunks;
}
