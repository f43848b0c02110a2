import type { UseQueryResult } from '@tanstack/react-query';
import { loadOpenRepairs, type OpenRepair } from '@/services/sync/loadOpenRepairs';
import { LOCAL_QUERY_KEYS } from '@/store/queryClient';
import { useLocalQuery } from './useLocalQuery';

export function useOpenRepairTickets(lineId: string | null): UseQueryResult<OpenRepair[]> {
  return useLocalQuery([...LOCAL_QUERY_KEYS.openRepairs, lineId], async (sql, user) =>
    lineId ? loadOpenRepairs(sql, user.factoryId, lineId) : [],
  );
}
