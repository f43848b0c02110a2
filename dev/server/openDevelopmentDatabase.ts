import { createDatabase, type Database } from '@topstitch/server/database/createDatabase';
import { DatabaseConnectionError, getErrorCode } from '@topstitch/server/database/databaseErrors';
import { openDatabase } from '@topstitch/server/database/openDatabase';
import { sql } from 'kysely';
import { SetupError } from './SetupError';

const MISSING_DATABASE_SQL_STATE = '3D000';

/** Connects and migrates like `openDatabase`, but first creates the database if it is missing. */
export async function openDevelopmentDatabase(databaseUrl: string): Promise<Database> {
  try {
    return await openDatabase(databaseUrl);
  } catch (error) {
    const isMissing =
      error instanceof DatabaseConnectionError &&
      getErrorCode(error.cause) === MISSING_DATABASE_SQL_STATE;
    if (!isMissing) throw error;
  }
  await createMissingDatabase(databaseUrl);
  return openDatabase(databaseUrl);
}

async function createMissingDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURI(url.pathname.slice(1));
  url.pathname = 'postgres';
  const maintenanceDatabase = createDatabase(url.href);
  try {
    await sql`create database ${sql.id(databaseName)}`.execute(maintenanceDatabase);
  } catch (error) {
    throw new SetupError(
      `Cannot create the database "${databaseName}" (${String(error)}). Give user "${url.username}" the CREATEDB attribute, or set DATABASE_URL to an existing database.`,
    );
  } finally {
    await maintenanceDatabase.destroy();
  }
}
