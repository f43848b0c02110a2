import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  PageQuery,
  QcPerformance,
  RejectsPage,
  RejectsQuery,
  ReportFilters,
  UnresolvedGroupsPage,
  UnresolvedGroupsQuery,
  UnresolvedPiecesPage,
  UnresolvedPiecesQuery,
} from '@topstitch/domain';
import { useServices } from '@/hooks/useServices';

export const REPORTS_QUERY_KEY = 'reports';

export type PagedResult<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

/** Hidden screens unsubscribe, so they send no requests and refetch when they are shown again. */
function usePagedQuery<Query extends PageQuery, Page extends { nextCursor: string | null }>(
  listName: string,
  query: Query,
  loadPage: (query: Query, signal: AbortSignal) => Promise<Page>,
): PagedResult<Page> {
  return useInfiniteQuery({
    queryKey: [REPORTS_QUERY_KEY, listName, query],
    queryFn: ({ pageParam, signal }) => loadPage({ ...query, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

/** Requests the smallest page of groups, because `useUnresolvedGroups` loads that list. */
export function useQcPerformance(
  filters: ReportFilters,
  defectTypeId?: string,
): UseQueryResult<QcPerformance> {
  const { reportsApi } = useServices();
  const query = { ...filters, defectTypeId, limit: 1 };
  return useQuery({
    queryKey: [REPORTS_QUERY_KEY, 'qcPerformance', query],
    queryFn: ({ signal }) => reportsApi.getQcPerformance(query, signal),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

export function useUnresolvedGroups(
  query: UnresolvedGroupsQuery,
): PagedResult<UnresolvedGroupsPage> {
  const { reportsApi } = useServices();
  return usePagedQuery('groups', query, (...request) => reportsApi.getUnresolvedGroups(...request));
}

export function useUnresolvedPieces(
  query: UnresolvedPiecesQuery,
): PagedResult<UnresolvedPiecesPage> {
  const { reportsApi } = useServices();
  return usePagedQuery('pieces', query, (...request) => reportsApi.getUnresolvedPieces(...request));
}

export function useRejects(query: RejectsQuery): PagedResult<RejectsPage> {
  const { reportsApi } = useServices();
  return usePagedQuery('rejects', query, (...request) => reportsApi.getRejects(...request));
}
