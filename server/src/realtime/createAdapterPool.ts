import type pg from 'pg';
import { createPool } from '../database/createPool';

/** One connection listens and the others publish. */
const ADAPTER_POOL_SIZE = 3;

/**
 * Creates the Socket.IO adapter's pool. The adapter replaces a lost listening connection without
 * releasing it, which would exhaust the pool after a few database restarts.
 */
export function createAdapterPool(databaseUrl: string): pg.Pool {
  const pool = createPool(databaseUrl, { max: ADAPTER_POOL_SIZE });
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    });
  });
  return pool;
}
