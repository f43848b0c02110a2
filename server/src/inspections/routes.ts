import { qualityRecordSchema, recordResponseSchema } from '@topstitch/domain';
import { z } from 'zod';
import { requireUploader } from '../auth/requireRole';
import { toBundleData } from '../bundles/toBundleData';
import type { RoutePlugin } from '../http/RouteDependencies';
import { batchRoutes } from './batch/routes';
import { buildUploadContext } from './buildUploadContext';
import { describeAcceptedRecord } from './describeAcceptedRecord';
import { ingestRecords } from './ingestRecords';

export const inspectionRoutes: RoutePlugin = async (server, dependencies) => {
  const { database, catalogCache, getCurrentTime, publishDashboardUpdate } = dependencies;
  server.addHook('onRequest', requireUploader);
  // The response is built field by field and type-checked, so it skips runtime validation.
  server.setSerializerCompiler(() => (body) => JSON.stringify(body));

  server.post(
    '/inspections',
    {
      schema: {
        summary: 'Upload one inspection, reinspection or void',
        body: z.compile(qualityRecordSchema),
        response: { 200: recordResponseSchema },
      },
    },
    async ({ session, body: record }) => {
      const context = await buildUploadContext(catalogCache, session, getCurrentTime());
      const { errors, bundles, changedLineIds } = await ingestRecords(database, {
        records: [record],
        ...context,
      });
      const error = errors.get(record);
      if (error) throw error;

      publishDashboardUpdate(session.factory.id, changedLineIds);
      return {
        record: describeAcceptedRecord(record, bundles, context.factoryCatalog),
        ...toBundleData(bundles),
      };
    },
  );
  await server.register(batchRoutes, dependencies);
};
