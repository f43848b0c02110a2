import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { User } from '@topstitch/domain';
import type { SqlConnection } from '@/services/device/types';
import { useRuntime } from './useRuntime';
import { useUser } from './useUser';

/** Reads the device's database. `queryKey` needs no user id: a new user clears the query cache. */
export function useLocalQuery<Data>(
  queryKey: readonly unknown[],
  readData: (sql: SqlConnection, user: User) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'placeholderData'>,
): UseQueryResult<Data> {
  const { database } = useRuntime().device;
  const user = useUser();
  return useQuery({
    ...options,
    queryKey,
    queryFn: () => database.runRead((sql) => readData(sql, user)),
  });
}
