import type { FastifyPluginAsyncZod } from '@fastify/type-provider-zod';
import type { Session } from '../auth/sessions';
import type { Database } from '../database/createDatabase';
import type { BatchThread } from '../inspections/batch/BatchThread';
import type { CatalogCache } from '../reference-data/CatalogCache';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that requires a token. */
    session: Session;
  }
}

export interface RouteDependencies {
  database: Database;
  batchThread: BatchThread;
  catalogCache: CatalogCache;
  photoDirectory: string;
  getCurrentTime: () => Date;
  /** Emits `dashboard:update` for each line. Call it after the commit. */
  publishDashboardUpdate: (factoryId: string, lineIds: Iterable<string>) => void;
}

export type RoutePlugin = FastifyPluginAsyncZod<RouteDependencies>;
