import type { UseQueryResult } from '@tanstack/react-query';
import type { BundleState } from '@topstitch/domain';
import { findBundleState } from '@/services/sync/loadPieceStates';
import { LOCAL_QUERY_KEYS } from '@/store/queryClient';
import { useLocalQuery } from './useLocalQuery';

/** `data` is null when there is no `bundleId` or the bundle is not cached. */
export function useBundleState(bundleId: string | null): UseQueryResult<BundleState | null> {
  return useLocalQuery([...LOCAL_QUERY_KEYS.bundleState, bundleId], async (sql, user) =>
    bundleId ? findBundleState(sql, user.factoryId, bundleId) : null,
  );
}
