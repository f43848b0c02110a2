import type { FastifyInstance } from 'fastify';

/** Treats `?lineId=` as an omitted parameter, which is how forms send a filter that is not set. */
export function ignoreEmptyQueryValues(server: FastifyInstance): void {
  server.addHook('preValidation', async (request) => {
    const entries = Object.entries(request.query as object).filter(([, value]) => value !== '');
    request.query = Object.fromEntries(entries);
  });
}
