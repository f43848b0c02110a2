import { openDatabaseAsync } from 'expo-sqlite';
import { cachePreparedStatements } from '../database/cachePreparedStatements';
import type { SqlConnection } from './types';

/**
 * Returns a function that opens the database once, although the app mounts again with each new
 * Android activity. A second `openDatabaseAsync` would share the native connection of the first,
 * which Android closes when the first object is garbage-collected.
 */
export function createDatabaseOpener(): () => Promise<SqlConnection> {
  let connection: Promise<SqlConnection> | undefined;

  return () => {
    connection ??= openDatabaseAsync('topstitch.db')
      .then(cachePreparedStatements)
      .catch((error: unknown) => {
        connection = undefined;
        throw error;
      });
    return connection;
  };
}
