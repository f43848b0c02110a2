import { buildBundleStates } from '@topstitch/domain';
import { isApiError, UnreachableError } from '../api/apiErrors';
import { storeBundles } from '../database/bundleCache';
import type { SyncContext } from './syncContext';

/**
 * Asks the server for the bundle of `scannedText` and caches it. `bundleId` is null when the code is
 * not registered; the result is null when the server could not tell.
 */
export async function refreshBundleByCode(
  { database, factoryId, syncApi, signal }: SyncContext,
  scannedText: string,
  onUnreachable: () => void,
): Promise<{ bundleId: string | null } | null> {
  if (signal.aborted) return null;
  try {
    const bundleData = await syncApi.fetchBundleByCode(scannedText.trim());
    if (!bundleData) return { bundleId: null };

    const bundleStates = buildBundleStates(bundleData);
    await database.runTransaction((sql) => storeBundles(sql, factoryId, bundleStates, 'lookup'));
    return { bundleId: bundleStates[0]?.bundle.id ?? null };
  } catch (error) {
    if (!isApiError(error)) throw error;
    if (error instanceof UnreachableError) onUnreachable();
    return null;
  }
}
