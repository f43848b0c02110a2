import { requireRole } from '../auth/requireRole';
import type { RoutePlugin } from '../http/RouteDependencies';
import { exportRoutes } from './export/routes';
import { productionSummaryRoutes } from './production-summary/routes';
import { qcPerformanceRoutes } from './qc-performance/routes';

export const reportRoutes: RoutePlugin = async (server, dependencies) => {
  server.addHook('onRequest', requireRole('supervisor', 'manager'));
  await server.register(qcPerformanceRoutes, dependencies);
  await server.register(productionSummaryRoutes, dependencies);
  await server.register(exportRoutes, dependencies);
};
