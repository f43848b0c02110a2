import type { AddressInfo } from 'node:net';
import cors from '@fastify/cors';
import { createServer } from '@topstitch/server/createServer';

const PREFLIGHT_MAX_AGE_SECONDS = 600;

interface DevelopmentServerOptions {
  databaseUrl: string;
  photoDirectory: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
}

interface DevelopmentServer {
  port: number;
  close: () => Promise<void>;
}

/** Starts the production API with CORS added, so that the browser preview can call it. */
export async function startDevelopmentServer({
  host,
  port,
  ...serverOptions
}: DevelopmentServerOptions): Promise<DevelopmentServer> {
  const server = await createServer({
    ...serverOptions,
    logger: { level: 'warn' },
    registerPlugins: (instance) =>
      instance.register(cors, {
        methods: ['GET', 'POST', 'PUT', 'DELETE'],
        exposedHeaders: '*',
        maxAge: PREFLIGHT_MAX_AGE_SECONDS,
      }),
  });
  try {
    await server.listen({ host, port });
  } catch (error) {
    await server.close();
    throw error;
  }
  return { port: (server.server.address() as AddressInfo).port, close: () => server.close() };
}
