import {
  bundleDataSchema,
  referenceDataQuerySchema,
  referenceDataSchema,
  scanCodeQuerySchema,
} from '@topstitch/domain';
import { findBundleIdByCode } from '../bundles/findBundleIdByCode';
import { loadBundleHistories } from '../bundles/loadBundleHistories';
import { toBundleData } from '../bundles/toBundleData';
import { ApiError } from '../http/ApiError';
import { idParamsSchema } from '../http/idParamsSchema';
import type { RoutePlugin } from '../http/RouteDependencies';
import { sendImage } from '../http/sendImage';
import { getReferenceData } from './getReferenceData';

export const referenceDataRoutes: RoutePlugin = async (server, dependencies) => {
  const { database } = dependencies;

  server.get(
    '/reference-data',
    {
      schema: {
        summary: 'Get one page of catalog and bundle changes',
        querystring: referenceDataQuerySchema,
        response: { 200: referenceDataSchema },
      },
    },
    (request) => getReferenceData(dependencies, request.session, request.query.cursor),
  );

  server.get(
    '/scan-codes',
    {
      schema: {
        summary: 'Get the bundle of a piece code or bundle code',
        querystring: scanCodeQuerySchema,
        response: { 200: bundleDataSchema },
      },
    },
    async ({ session, query }) => {
      const bundleId = await findBundleIdByCode(database, session.factory.id, query.code);
      if (!bundleId) throw new ApiError('not_found', `code "${query.code}" is not registered`);
      return toBundleData(await loadBundleHistories(database, session.factory.id, [bundleId]));
    },
  );

  server.get(
    '/style-images/:id',
    { schema: { summary: 'Get a style image', params: idParamsSchema } },
    async ({ session, params }, reply) => {
      const image = await database
        .selectFrom('styleImages')
        .select(['contentType', 'content'])
        .where('factoryId', '=', session.factory.id)
        .where('id', '=', params.id)
        .executeTakeFirst();
      if (!image) throw new ApiError('not_found', `style image ${params.id} does not exist`);
      return sendImage(reply, image);
    },
  );
};
