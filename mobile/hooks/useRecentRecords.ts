import type { UseQueryResult } from '@tanstack/react-query';
import { loadRecentRecords, type RecentRecord } from '@/services/sync/loadRecentRecords';
import { LOCAL_QUERY_KEYS } from '@/store/queryClient';
import { useLocalQuery } from './useLocalQuery';

export function useRecentRecords(): UseQueryResult<RecentRecord[]> {
  return useLocalQuery(LOCAL_QUERY_KEYS.recentRecords, loadRecentRecords);
}
