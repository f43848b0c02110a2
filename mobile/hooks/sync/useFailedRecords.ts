import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { FailedRecord } from '@topstitch/domain';
import { FAILED_RECORDS_QUERY_KEY } from '@/store/queryClient';
import { useServices } from '../useServices';
import { useUser } from '../useUser';

const REFETCH_INTERVAL_MS = 30_000;

/** Loads the records that the server refused on a supervisor's lines. Other roles get no data. */
export function useFailedRecords(): UseQueryResult<FailedRecord[]> {
  const { syncApi } = useServices();
  return useQuery({
    queryKey: FAILED_RECORDS_QUERY_KEY,
    queryFn: () => syncApi.fetchFailedRecords(),
    enabled: useUser().role === 'supervisor',
    subscribed: useIsFocused(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
