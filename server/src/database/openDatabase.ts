import { sql } from 'kysely';
import type { PoolConfig } from 'pg';
import { createDatabase, type Database } from './createDatabase';
import { DatabaseConnectionError } from './databaseErrors';
import { migrateToLatest } from './migrateToLatest';

/** Connects and migrates. Throws `DatabaseConnectionError` when it cannot connect. */
export async function openDatabase(databaseUrl: string, pool?: PoolConfig): Promise<Database> {
  const database = createDatabase(databaseUrl, { pool });
  try {
    await sql`select 1`.execute(database).catch((error: unknown) => {
      throw new DatabaseConnectionError(databaseUrl, error);
    });
    await migrateToLatest(database);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
