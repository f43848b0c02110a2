import {
  dashboardQuerySchema,
  dashboardSchema,
  reportDateSchema,
  targetSchema,
} from '@topstitch/domain';
import { assertLineAccess } from '../auth/lineAccess';
import { requireRole } from '../auth/requireRole';
import { ApiError } from '../http/ApiError';
import type { RoutePlugin } from '../http/RouteDependencies';
import { resolveDashboardScope } from './dashboardScope';
import { getDashboard } from './getDashboard';
import { saveTarget } from './targetQueries';

export const dashboardRoutes: RoutePlugin = async (server, dependencies) => {
  const { database, catalogCache, getCurrentTime, publishDashboardUpdate } = dependencies;

  server.get('/dashboard', {
    onRequest: requireRole('supervisor', 'manager'),
    schema: {
      summary: "Get a shift's figures, its pace against the target and its notices",
      querystring: dashboardQuerySchema,
      response: { 200: dashboardSchema },
    },
    async handler({ session, query }) {
      const nowMs = getCurrentTime().getTime();
      const scope = await resolveDashboardScope(catalogCache, session, query, nowMs);
      return getDashboard(database, scope);
    },
  });

  server.put('/targets', {
    onRequest: requireRole('supervisor'),
    schema: {
      summary: 'Set the target of a line and shift from a date onward; 0 pieces removes it',
      body: targetSchema.extend({ date: reportDateSchema }),
      response: { 200: targetSchema },
    },
    async handler({ session, body: target }) {
      const { lineId, shiftId } = target;
      assertLineAccess(session.user, lineId);
      const { shiftsById } = await catalogCache.getCatalog(session);
      if (!shiftsById.has(shiftId)) {
        throw new ApiError('reference_not_found', `shiftId ${shiftId} does not exist`);
      }

      await saveTarget(database, session.factory.id, target);
      publishDashboardUpdate(session.factory.id, [lineId]);
      return target;
    },
  });
};
