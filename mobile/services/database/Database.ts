import type { SqlConnection } from '../device/types';
import { MIGRATIONS } from './migrations';

type Operation<Result> = (sql: SqlConnection) => Promise<Result>;

/**
 * Runs operations one at a time, in call order, because expo-sqlite does not isolate concurrent
 * callers of one connection. An operation must be short and must not wait for the network.
 */
export class Database {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly connection: SqlConnection) {}

  /** The statements of `operation` all see the same committed state. */
  runRead<Result>(operation: Operation<Result>): Promise<Result> {
    return this.enqueueOperation(operation);
  }

  /** Resolves once the transaction is committed to disk. */
  runTransaction<Result>(operation: Operation<Result>): Promise<Result> {
    return this.enqueueOperation(async (sql) => {
      await sql.execAsync('BEGIN IMMEDIATE');
      try {
        const result = await operation(sql);
        await sql.execAsync('COMMIT');
        return result;
      } catch (error) {
        // After SQLITE_FULL or an I/O error SQLite has already rolled back, and ROLLBACK fails.
        await sql.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  private enqueueOperation<Result>(operation: Operation<Result>): Promise<Result> {
    const result = this.lastOperation.then(() => operation(this.connection));
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}

/** A connection outlives the app's runtime on Android, and must have only one operation queue. */
const databasesByConnection = new WeakMap<SqlConnection, Database>();

/** Configures `connection` and applies the migrations that it lacks, each in a transaction. */
export async function prepareDatabase(connection: SqlConnection): Promise<Database> {
  const preparedDatabase = databasesByConnection.get(connection);
  if (preparedDatabase) return preparedDatabase;

  // With `synchronous = NORMAL`, a commit can be lost when the battery is pulled.
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`database version must be at most ${MIGRATIONS.length}, found ${version}`);
  }

  const database = new Database(connection);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await database.runTransaction((sql) =>
      sql.execAsync(`${migration} PRAGMA user_version = ${index + 1}`),
    );
  }
  databasesByConnection.set(connection, database);
  return database;
}
