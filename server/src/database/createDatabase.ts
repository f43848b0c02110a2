import { CamelCasePlugin, Kysely, PostgresDialect, type LogConfig } from 'kysely';
import type { PoolConfig } from 'pg';
import Cursor from 'pg-cursor';
import { createPool } from './createPool';
import { enablePreparedStatements } from './preparedStatements';
import type { Tables } from './tables';

/** A pool or a transaction. Identifiers are camelCase in TypeScript and snake_case in raw SQL. */
export type Database = Kysely<Tables>;

interface DatabaseOptions {
  pool?: PoolConfig;
  log?: LogConfig;
}

/** Connects lazily. Close it with `destroy()`. */
export function createDatabase(databaseUrl: string, options: DatabaseOptions = {}): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: enablePreparedStatements(createPool(databaseUrl, options.pool)),
      cursor: Cursor,
    }),
    plugins: [new CamelCasePlugin()],
    log: options.log,
  });
}
