import { failedRecordsResponseSchema } from '@topstitch/domain';
import { z } from 'zod';
import { requireRole } from '../auth/requireRole';
import { ApiError } from '../http/ApiError';
import { idParamsSchema } from '../http/idParamsSchema';
import type { RoutePlugin } from '../http/RouteDependencies';
import { deleteFailedRecord, listFailedRecords } from './failedRecordQueries';

export const failedRecordRoutes: RoutePlugin = async (server, { database }) => {
  server.addHook('onRequest', requireRole('supervisor'));

  server.get(
    '/failed-records',
    {
      schema: {
        summary: "List the failed records of the supervisor's lines",
        response: { 200: failedRecordsResponseSchema },
      },
    },
    async ({ session }) => ({ failedRecords: await listFailedRecords(database, session.user) }),
  );

  server.delete(
    '/failed-records/:id',
    {
      schema: {
        summary: 'Delete a failed record',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ session, params }, reply) => {
      const isDeleted = await deleteFailedRecord(database, session.user, params.id);
      if (!isDeleted) throw new ApiError('not_found', `failed record ${params.id} does not exist`);
      return reply.code(204).send();
    },
  );
};
