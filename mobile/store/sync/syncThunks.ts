import type { BundleState, QualityRecord } from '@topstitch/domain';
import { hasRecord } from '../../services/database/recordQueries';
import { deleteFailedRecordEverywhere } from '../../services/sync/deleteFailedRecord';
import { findBundleState } from '../../services/sync/loadPieceStates';
import type { LookupResult } from '../../services/sync/lookUpCode';
import type { SyncEngine } from '../../services/sync/SyncEngine';
import { FAILED_RECORDS_QUERY_KEY, LOCAL_QUERY_KEYS, refreshLocalQueries } from '../queryClient';
import { selectLastUser } from '../session/sessionSlice';
import type { AppRuntime, AppThunk } from '../types';

/**
 * Resolves once all of `records` are on disk, and rejects with none stored. A record whose id is
 * already stored is ignored. Their photo files must already be in `photoStorage`.
 */
export function saveRecords(records: readonly QualityRecord[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, runtime) => {
    await getSyncEngine(runtime).saveRecords(records);
    const affectsRepairs = records.some(
      (record) => record.recordType !== 'inspection' || record.result === 'altered',
    );
    refreshLocalQueries(runtime.queryClient, { affectsRepairs });
  };
}

export function hasSavedRecord(recordId: string): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { device }) =>
    device.database.runRead((sql) => hasRecord(sql, recordId));
}

export function lookUpCode(scannedText: string): AppThunk<Promise<LookupResult>> {
  return async (_dispatch, _getState, runtime) => {
    const result = await getSyncEngine(runtime).lookUpCode(scannedText);
    if ('bundleState' in result) {
      // The screen that opens next then has the bundle in its first render.
      const queryKey = [...LOCAL_QUERY_KEYS.bundleState, result.bundleState.bundle.id];
      runtime.queryClient.setQueryData(queryKey, result.bundleState);
    }
    return result;
  };
}

/** Resolves to null when the bundle is not cached. */
export function loadBundleState(bundleId: string): AppThunk<Promise<BundleState | null>> {
  return (_dispatch, getState, { device }) => {
    const { factoryId } = selectLastUser(getState());
    return device.database.runRead((sql) => findBundleState(sql, factoryId, bundleId));
  };
}

/** Pulls and uploads at once. Resolves after one attempt, whatever its outcome. */
export function syncNow(): AppThunk<Promise<{ isOnline: boolean }>> {
  return async (_dispatch, getState, { syncEngine, queryClient }) => {
    await syncEngine?.syncNow();
    void queryClient.invalidateQueries({ queryKey: FAILED_RECORDS_QUERY_KEY });
    return { isOnline: getState().sync.isOnline };
  };
}

/** For supervisors. Rejects when the server is unreachable or refuses. */
export function deleteFailedRecord(recordId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, queryClient }) => {
    try {
      await deleteFailedRecordEverywhere(device, recordId);
      refreshLocalQueries(queryClient);
    } finally {
      // Records that depended on it now answer 410, as does one that another supervisor deleted.
      void dispatch(syncNow());
      await queryClient.invalidateQueries({ queryKey: FAILED_RECORDS_QUERY_KEY });
    }
  };
}

function getSyncEngine({ syncEngine }: AppRuntime): SyncEngine {
  if (!syncEngine) throw new Error('the sync engine needs a signed-in user');
  return syncEngine;
}
