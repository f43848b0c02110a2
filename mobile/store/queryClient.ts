import { QueryClient, type Query } from '@tanstack/react-query';

/** Keys of the queries that read the device's database. They are fresh until a local change. */
export const LOCAL_QUERY_KEYS = {
  bundleState: ['local', 'bundleState'],
  openRepairs: ['local', 'openRepairs'],
  recentRecords: ['local', 'recentRecords'],
  shiftTally: ['local', 'shiftTally'],
  unsyncedRecords: ['local', 'unsyncedRecords'],
} as const;

export const FAILED_RECORDS_QUERY_KEY = ['failedRecords'];

export function getStyleImageQueryKey(url: string | null): unknown[] {
  return ['styleImage', url];
}

export function createQueryClient(): QueryClient {
  // Factory Wi-Fi often has no internet, so no query may wait for react-query's own online state.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults(['local'], { staleTime: Infinity });
  return queryClient;
}

/** Refetches the local queries on screen, and drops the others so that none mounts with old data. */
export function refreshLocalQueries(
  queryClient: QueryClient,
  { affectsRepairs } = { affectsRepairs: true },
): void {
  const filters = {
    queryKey: ['local'],
    predicate: ({ queryKey }: Query): boolean =>
      affectsRepairs || queryKey[1] !== LOCAL_QUERY_KEYS.openRepairs[1],
  };
  queryClient.removeQueries({ ...filters, type: 'inactive' });
  void queryClient.invalidateQueries(filters);
}
