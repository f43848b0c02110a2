import { requireRole } from '../auth/requireRole';
import type { RoutePlugin } from '../http/RouteDependencies';
import { qcPerformanceRoutes } from './qc-performance/routes';

export const reportRoutes: RoutePlugin = async (server, dependencies) => {
  server.addHook('onRequest', requireRole('supervisor', 'manager'));
  await server.register(qcPerformanceRoutes, dependencies);
};
