import {
  qcPerformanceSchema,
  rejectsPageSchema,
  unresolvedGroupsPageSchema,
  unresolvedPiecesPageSchema,
  type QcPerformance,
  type RejectsPage,
  type RejectsQuery,
  type UnresolvedGroupsPage,
  type UnresolvedGroupsQuery,
  type UnresolvedPiecesPage,
  type UnresolvedPiecesQuery,
} from '@topstitch/domain';
import type { HttpClient } from '@/services/api/httpClient';

type ReportRequest<Query, Response> = (query: Query, signal?: AbortSignal) => Promise<Response>;

export interface ReportsApi {
  getQcPerformance: ReportRequest<UnresolvedGroupsQuery, QcPerformance>;
  getUnresolvedGroups: ReportRequest<UnresolvedGroupsQuery, UnresolvedGroupsPage>;
  getUnresolvedPieces: ReportRequest<UnresolvedPiecesQuery, UnresolvedPiecesPage>;
  getRejects: ReportRequest<RejectsQuery, RejectsPage>;
}

export function createReportsApi(httpClient: HttpClient): ReportsApi {
  return {
    getQcPerformance: (params, signal) =>
      httpClient.getJson('/reports/qc-performance', qcPerformanceSchema, { params, signal }),
    getUnresolvedGroups: (params, signal) =>
      httpClient.getJson('/reports/unresolved-groups', unresolvedGroupsPageSchema, {
        params,
        signal,
      }),
    getUnresolvedPieces: (params, signal) =>
      httpClient.getJson('/reports/unresolved-pieces', unresolvedPiecesPageSchema, {
        params,
        signal,
      }),
    getRejects: (params, signal) =>
      httpClient.getJson('/reports/rejects', rejectsPageSchema, { params, signal }),
  };
}
