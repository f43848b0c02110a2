import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from '@fastify/type-provider-zod';
import { errorResponseSchema } from '@topstitch/domain';
import type { FastifyInstance } from 'fastify';

/** Serves `/openapi.json`, generated from the schemas of the routes that are registered later. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Topstitch API', version: '1.1.0' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ sessionToken: [] }],
    },
    transform: (route) => {
      const response = { ...(route.schema?.response as object), default: errorResponseSchema };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });
  server.get('/openapi.json', { schema: { hide: true } }, async () => server.swagger());
}
