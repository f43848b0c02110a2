import type { SyncSummary } from '@/services/sync/syncEvents';
import { selectSyncSummary } from '@/store/sync/syncSlice';
import { useAppSelector } from './useAppSelector';

export function useSyncSummary(): SyncSummary {
  return useAppSelector(selectSyncSummary);
}
