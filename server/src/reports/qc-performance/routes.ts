import {
  qcPerformanceSchema,
  rejectsPageSchema,
  rejectsQuerySchema,
  unresolvedGroupsPageSchema,
  unresolvedGroupsQuerySchema,
  unresolvedPiecesPageSchema,
  unresolvedPiecesQuerySchema,
} from '@topstitch/domain';
import type { RoutePlugin } from '../../http/RouteDependencies';
import { resolveReportScope } from '../reportScope';
import { getQcPerformance } from './getQcPerformance';
import { listRejects } from './listRejects';
import { listUnresolvedGroups } from './listUnresolvedGroups';
import { listUnresolvedPieces } from './listUnresolvedPieces';

export const qcPerformanceRoutes: RoutePlugin = async (server, { database, catalogCache }) => {
  server.get('/reports/qc-performance', {
    schema: {
      summary: 'Get the QC Performance report with the first page of unresolved groups',
      querystring: unresolvedGroupsQuerySchema,
      response: { 200: qcPerformanceSchema },
    },
    async handler({ session, query }) {
      const scope = await resolveReportScope(catalogCache, session, query);
      return getQcPerformance(database, scope, query);
    },
  });

  server.get('/reports/unresolved-groups', {
    schema: {
      summary: 'List unresolved defect groups',
      querystring: unresolvedGroupsQuerySchema,
      response: { 200: unresolvedGroupsPageSchema },
    },
    async handler({ session, query }) {
      const scope = await resolveReportScope(catalogCache, session, query);
      return listUnresolvedGroups(database, scope, query);
    },
  });

  server.get('/reports/unresolved-pieces', {
    schema: {
      summary: 'List the pieces of one unresolved defect group',
      querystring: unresolvedPiecesQuerySchema,
      response: { 200: unresolvedPiecesPageSchema },
    },
    async handler({ session, query }) {
      const scope = await resolveReportScope(catalogCache, session, query);
      return listUnresolvedPieces(database, scope, query);
    },
  });

  server.get('/reports/rejects', {
    schema: {
      summary: 'List rejected pieces, including those rejected after repair',
      querystring: rejectsQuerySchema,
      response: { 200: rejectsPageSchema },
    },
    async handler({ session, query }) {
      const scope = await resolveReportScope(catalogCache, session, query);
      return listRejects(database, scope, query);
    },
  });
};
