import { access, constants, mkdir, readFile } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { loadEnvironmentFile, parseServerConfig, type ServerConfig } from './config';
import { createServer, type ServerOptions } from './createServer';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function readTlsFiles(config: ServerConfig): Promise<ServerOptions['tls']> {
  if (!config.TLS_CERTIFICATE_FILE || !config.TLS_KEY_FILE) return undefined;
  return {
    cert: await readFile(config.TLS_CERTIFICATE_FILE),
    key: await readFile(config.TLS_KEY_FILE),
  };
}

async function preparePhotoDirectory(photoDirectory: string): Promise<void> {
  try {
    await mkdir(photoDirectory, { recursive: true });
    await access(photoDirectory, constants.W_OK);
  } catch (cause) {
    throw new Error(`PHOTO_DIRECTORY ${photoDirectory} must be a writable directory.`, { cause });
  }
}

/** Finishes the requests in progress. Devices resend whatever a forced exit leaves unanswered. */
async function shutDownServer(server: FastifyInstance, signal: NodeJS.Signals): Promise<void> {
  server.log.info({ signal }, 'shutting down');
  setTimeout(() => {
    server.log.error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await server.close();
  process.exit(0);
}

async function startServer(): Promise<void> {
  loadEnvironmentFile();
  const config = parseServerConfig(process.env);
  await preparePhotoDirectory(config.PHOTO_DIRECTORY);
  const server = await createServer({
    databaseUrl: config.DATABASE_URL,
    databasePoolSize: config.DATABASE_POOL_SIZE,
    photoDirectory: config.PHOTO_DIRECTORY,
    trustProxy: config.TRUST_PROXY,
    tls: await readTlsFiles(config),
    // Fastify logs no headers or bodies. These fields of a PostgreSQL error can quote a row.
    logger: { level: config.LOG_LEVEL, redact: ['err.detail', 'err.where', 'err.client'] },
  });

  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => void shutDownServer(server, signal));
  }
  await server.listen({ host: config.HOST, port: config.PORT });
}

try {
  await startServer();
} catch (error) {
  console.error(`The server cannot start. ${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
