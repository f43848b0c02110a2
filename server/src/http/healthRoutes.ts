import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError } from './ApiError';
import type { RoutePlugin } from './RouteDependencies';

export const healthRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/health',
    {
      // A load balancer's probes would fill the log.
      logLevel: 'silent',
      schema: {
        summary: 'Check that the server reaches its database',
        security: [],
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select 1`.execute(database).catch(() => {
        throw new ApiError('database_unavailable', 'the database is unavailable');
      });
      return { status: 'ok' as const };
    },
  );
};
