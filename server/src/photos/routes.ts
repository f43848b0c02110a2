import multipart from '@fastify/multipart';
import { photoUploadResponseSchema } from '@topstitch/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { requireUploader } from '../auth/requireRole';
import { ApiError } from '../http/ApiError';
import { idParamsSchema } from '../http/idParamsSchema';
import type { RoutePlugin } from '../http/RouteDependencies';
import { sendImage } from '../http/sendImage';
import { THUMBNAIL_CONTENT_TYPE } from './decodePhoto';
import { getRemoteKey, readPhotoFile } from './photoFiles';
import { photoFormSchema, readPhotoForm } from './readPhotoForm';
import { storePhoto } from './storePhoto';

const photoQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });

async function attachPhotoForm(request: FastifyRequest): Promise<void> {
  request.body = await readPhotoForm(request);
}

export const photoRoutes: RoutePlugin = async (server, dependencies) => {
  const { database, photoDirectory } = dependencies;
  await server.register(multipart);

  server.post(
    '/photos',
    {
      onRequest: requireUploader,
      preValidation: attachPhotoForm,
      schema: {
        summary: 'Upload a photo',
        consumes: ['multipart/form-data'],
        body: photoFormSchema,
        response: { 200: photoUploadResponseSchema },
      },
    },
    async ({ session, body }) => ({
      remoteKey: await storePhoto(dependencies, {
        factoryId: session.factory.id,
        id: body.id,
        uploadedBy: session.user.id,
        content: body.file,
      }),
    }),
  );

  server.get(
    '/photos/:id',
    { schema: { summary: 'Get a photo', params: idParamsSchema, querystring: photoQuerySchema } },
    async ({ session, params, query }, reply) => {
      const photo = await database
        .selectFrom('photos')
        .select('contentType')
        .where('factoryId', '=', session.factory.id)
        .where('id', '=', params.id)
        .executeTakeFirst();
      if (!photo) throw new ApiError('not_found', `photo ${params.id} does not exist`);

      const remoteKey = getRemoteKey(session.factory.id, params.id);
      return sendImage(reply, {
        contentType: query.size === 'full' ? photo.contentType : THUMBNAIL_CONTENT_TYPE,
        content: await readPhotoFile(photoDirectory, remoteKey, query.size),
      });
    },
  );
};
