import pg from 'pg';

export const DEFAULT_POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIME, TIMESTAMPTZ } = pg.types.builtins;
  const types = new pg.TypeOverrides();
  types.setTypeParser(INT8, Number);
  types.setTypeParser(DATE, (date) => date);
  types.setTypeParser(TIME, (time) => time.slice(0, 'HH:mm'.length));
  types.setTypeParser(TIMESTAMPTZ, (timestamp) => new Date(timestamp).toISOString());
  return types;
}

/** Creates a pool that reads dates, times and timestamps in the API's formats, bigint as number. */
export function createPool(databaseUrl: string, overrides: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: DEFAULT_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: createTypeParsers(),
    // JIT compilation takes longer than any of this server's queries.
    options: '-c jit=off -c timezone=UTC -c datestyle=ISO',
    ...overrides,
  });
  // A lost connection rejects its query and leaves the pool. It also emits `error`, which would
  // end the process without a listener.
  const ignoreError = (): void => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}
