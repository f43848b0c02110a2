import zlib from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import { validatorCompiler } from '@fastify/type-provider-zod';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { authenticateRequest } from './auth/authenticateRequest';
import { loginRoutes, logoutRoutes } from './auth/routes';
import { dashboardRoutes } from './dashboard/routes';
import { DEFAULT_POOL_SIZE } from './database/createPool';
import { openDatabase } from './database/openDatabase';
import { failedRecordRoutes } from './failed-records/routes';
import { acceptEmptyJsonBodies } from './http/acceptEmptyJsonBodies';
import { AccessLogController } from './http/AccessLogController';
import { ApiError } from './http/ApiError';
import { compileSerializer } from './http/compileSerializer';
import { handleError } from './http/handleError';
import { healthRoutes } from './http/healthRoutes';
import { ignoreEmptyQueryValues } from './http/ignoreEmptyQueryValues';
import { registerOpenApi } from './http/registerOpenApi';
import type { RouteDependencies, RoutePlugin } from './http/RouteDependencies';
import { BatchThread } from './inspections/batch/BatchThread';
import { inspectionRoutes } from './inspections/routes';
import { photoRoutes } from './photos/routes';
import { attachRealtime } from './realtime/attachRealtime';
import { CatalogCache } from './reference-data/CatalogCache';
import { referenceDataRoutes } from './reference-data/routes';
import { reportRoutes } from './reports/routes';

/** Holds a batch in which every record is at every limit. */
const MAX_BODY_BYTES = 5 * 1024 * 1024;
/** A smaller response, such as one bundle, fits in the first TCP window uncompressed. */
const MIN_COMPRESSED_BYTES = 12 * 1024;
/** Below this size, compressing in place costs less than a round trip through the thread pool. */
const MAX_SYNC_COMPRESSION_BYTES = 64 * 1024;
/** Longer than the app's timeout for a photo upload. */
const REQUEST_TIMEOUT_MS = 150_000;
/** Frees the row locks of an instance that lost power or its network in a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export interface ServerOptions {
  databaseUrl: string;
  photoDirectory: string;
  databasePoolSize?: number;
  logger?: FastifyServerOptions['logger'];
  trustProxy?: boolean | string;
  /** PEM contents. Without them the server speaks plain HTTP. */
  tls?: { cert: Buffer; key: Buffer };
  getCurrentTime?: () => Date;
  /** Registers plugins, such as CORS, whose hooks must run before authentication. */
  registerPlugins?: (server: FastifyInstance) => PromiseLike<unknown>;
}

const authenticatedRoutes: RoutePlugin = async (server, dependencies) => {
  server.decorateRequest('session');
  server.addHook('onRequest', (request) => authenticateRequest(request, dependencies));
  await server.register(logoutRoutes, dependencies);
  await server.register(referenceDataRoutes, dependencies);
  await server.register(photoRoutes, dependencies);
  await server.register(inspectionRoutes, dependencies);
  await server.register(failedRecordRoutes, dependencies);
  await server.register(dashboardRoutes, dependencies);
  await server.register(reportRoutes, dependencies);
};

/** Connects to the database, migrates it and builds the server. `close()` releases everything. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { databaseUrl, photoDirectory, getCurrentTime = () => new Date() } = options;
  const { databasePoolSize = DEFAULT_POOL_SIZE } = options;
  const pool = {
    // This thread and the batch thread each get half of the connections.
    max: Math.ceil(databasePoolSize / 2),
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  };
  const database = await openDatabase(databaseUrl, pool);
  const batchThread = new BatchThread({ databaseUrl, pool });
  const server: FastifyInstance = Fastify({
    https: options.tls ?? null,
    logger: options.logger,
    logController: new AccessLogController(),
    trustProxy: options.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  server.addHook('preClose', async () => {
    // Otherwise the connection of a request in progress stays open after its response.
    server.server.keepAliveTimeout = 1;
  });
  server.addHook('onClose', () => database.destroy());
  server.addHook('onClose', () => batchThread.close());
  server.addHook('onRequest', async (_request, reply) => {
    // A shared phone's HTTP cache outlives a sign-out. A route can replace the header.
    reply.header('cache-control', 'no-store');
  });
  acceptEmptyJsonBodies(server);
  ignoreEmptyQueryValues(server);
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(compileSerializer);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `route ${request.method} ${request.url} does not exist`);
  });

  await options.registerPlugins?.(server);
  await server.register(helmet);
  await server.register(compress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
    zlibOptions: { level: zlib.constants.Z_BEST_SPEED },
    globalDecompression: false,
  });
  await registerOpenApi(server);

  const dependencies: RouteDependencies = {
    database,
    batchThread,
    photoDirectory,
    getCurrentTime,
    catalogCache: new CatalogCache(database),
    publishDashboardUpdate: attachRealtime(server, { database, databaseUrl, getCurrentTime }),
  };
  await server.register(healthRoutes, dependencies);
  await server.register(loginRoutes, dependencies);
  await server.register(authenticatedRoutes, dependencies);
  return server;
}
