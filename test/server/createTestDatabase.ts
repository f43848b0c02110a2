import { randomUUID } from 'node:crypto';
import { createDatabase, type Database } from '@topstitch/server/database/createDatabase';
import { DatabaseConnectionError } from '@topstitch/server/database/databaseErrors';
import { openDatabase } from '@topstitch/server/database/openDatabase';
import { sql, type RawBuilder } from 'kysely';
import { getDevelopmentDatabaseUrl } from '../../dev/server/databaseUrl';

export interface TestDatabase {
  database: Database;
  databaseName: string;
  databaseUrl: string;
  drop: () => Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the `postgres` database of the development cluster. */
export async function runMaintenanceStatement(statement: RawBuilder<unknown>): Promise<void> {
  const databaseUrl = getDatabaseUrl('postgres');
  const database = createDatabase(databaseUrl);
  try {
    await statement.execute(database);
  } catch (error) {
    throw new DatabaseConnectionError(databaseUrl, error);
  } finally {
    await database.destroy();
  }
}

/** Creates an empty, migrated database with a unique name. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `topstitch_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceStatement(sql`create database ${sql.id(databaseName)}`);
  const databaseUrl = getDatabaseUrl(databaseName);
  const database = await openDatabase(databaseUrl);

  async function drop(): Promise<void> {
    await database.destroy();
    await runMaintenanceStatement(sql`drop database ${sql.id(databaseName)} with (force)`);
  }
  return { database, databaseName, databaseUrl, drop };
}
