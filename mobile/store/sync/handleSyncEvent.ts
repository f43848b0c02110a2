import type { SyncEvent } from '../../services/sync/syncEvents';
import { referenceUpdated } from '../catalog/catalogSlice';
import {
  FAILED_RECORDS_QUERY_KEY,
  getStyleImageQueryKey,
  refreshLocalQueries,
} from '../queryClient';
import type { AppThunk } from '../types';
import { syncSummaryChanged } from './syncSlice';

/** Carries an event of the sync engine to the store and the query cache. */
export function handleSyncEvent(event: SyncEvent): AppThunk {
  return (dispatch, _getState, { queryClient }) => {
    switch (event.type) {
      case 'summaryChanged':
        dispatch(syncSummaryChanged(event.changes));
        break;
      case 'referenceUpdated':
        dispatch(referenceUpdated(event.update));
        break;
      case 'localDataChanged':
        refreshLocalQueries(queryClient);
        void queryClient.invalidateQueries({ queryKey: FAILED_RECORDS_QUERY_KEY });
        break;
      case 'imageStored':
        void queryClient.invalidateQueries({ queryKey: getStyleImageQueryKey(event.url) });
        break;
    }
  };
}
