import { batchRequestSchema, batchResponseSchema } from '@topstitch/domain';
import type { FastifyPluginAsync } from 'fastify';
import type { RouteDependencies } from '../../http/RouteDependencies';
import { ingestBatch } from './ingestBatch';

/** Passes the request and the response through as text, which `ingestBatch` parses and builds. */
export const batchRoutes: FastifyPluginAsync<RouteDependencies> = async (server, dependencies) => {
  const { batchThread, getCurrentTime, publishDashboardUpdate } = dependencies;
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('application/json', { parseAs: 'string' }, server.defaultTextParser);

  server.post<{ Body?: string }>(
    '/inspections/batch',
    {
      schema: {
        summary: 'Upload records in order; a refused record fails alone',
        body: batchRequestSchema,
        response: { 200: batchResponseSchema },
      },
      // `schema` only documents the route.
      validatorCompiler: () => () => true,
    },
    async ({ session, body }, reply) => {
      const task = { session, receivedAt: getCurrentTime(), requestJson: body ?? '' };
      const { responseJson, changedLineIds } = batchThread.isSaturated
        ? await ingestBatch(dependencies, task)
        : await batchThread.runTask(task);
      publishDashboardUpdate(session.factory.id, changedLineIds);
      return reply.type('application/json').send(responseJson);
    },
  );
};
