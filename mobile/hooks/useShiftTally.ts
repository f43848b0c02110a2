import type { UseQueryResult } from '@tanstack/react-query';
import { countShiftResults, type ShiftTally } from '@/services/database/recordQueries';
import { LOCAL_QUERY_KEYS } from '@/store/queryClient';
import { useLocalQuery } from './useLocalQuery';

/** Counts the user's non-voided inspections on this device. */
export function useShiftTally(filter: {
  shiftId: string | null;
  sinceMs: number;
}): UseQueryResult<ShiftTally> {
  return useLocalQuery([...LOCAL_QUERY_KEYS.shiftTally, filter], (sql, user) =>
    countShiftResults(sql, { ...filter, inspectorId: user.id }),
  );
}
