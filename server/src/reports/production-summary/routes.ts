import { productionSummaryQuerySchema, productionSummarySchema } from '@topstitch/domain';
import type { RoutePlugin } from '../../http/RouteDependencies';
import { resolveReportScope } from '../reportScope';
import { getProductionSummary } from './getProductionSummary';

export const productionSummaryRoutes: RoutePlugin = async (server, { database, catalogCache }) => {
  server.get('/reports/production-summary', {
    schema: {
      summary: 'Get the totals grouped by any of date, floor, line, shift, style and operation',
      querystring: productionSummaryQuerySchema,
      response: { 200: productionSummarySchema },
    },
    async handler({ session, query }) {
      const scope = await resolveReportScope(catalogCache, session, query);
      return getProductionSummary(database, scope, query.groupBy);
    },
  });
};
