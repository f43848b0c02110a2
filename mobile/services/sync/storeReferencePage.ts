import {
  buildBundleStates,
  catalogSchema,
  hasCatalog,
  type BundleState,
  type Catalog,
  type ReferenceData,
} from '@topstitch/domain';
import { updateAccountUser } from '../database/accounts';
import { deleteStaleBundles, storeBundles } from '../database/bundleCache';
import { storeCatalog } from '../database/catalogStore';
import { storeDeviceValue } from '../database/deviceValues';
import { storeDownloadState, type DownloadProgress } from '../database/downloadStates';
import type { SqlConnection } from '../device/types';
import { advanceDownloadState, prepareDownloadState } from './downloadTransitions';
import { getOldestDownloadNumber } from './linePulls';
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

  const nextState = advanceDownloadState(state, page, clock.getTimeMs());
  const staleFilter = {
    lineIds,
    minDownloadNumber: getOldestDownloadNumber(nextState),
    limit: DELETED_BUNDLES_PER_TRANSACTION,
  };
  let hasStaleBundles = state.progress !== null && !page.hasMore;
  while (hasStaleBundles) {
    const deletedCount = await runStep((sql) => deleteStaleBundles(sql, factoryId, staleFilter));
    hasStaleBundles = deletedCount === DELETED_BUNDLES_PER_TRANSACTION;
  }

  await runStep(async (sql) => {
    await updateAccountUser(sql, page.user);
    await storeDeviceValue(sql, 'clockCorrection', clock.getCorrection());
    await storeDownloadState(sql, factoryId, nextState);
  });
  return { catalog, progress: nextState.progress };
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
