import type { Database } from '../../database/createDatabase';
import { openDatabase } from '../../database/openDatabase';
import { AdminError } from '../AdminError';
import { loadFactoryContext, type FactoryContext } from '../factories/loadFactoryContext';

/** Connects to `DATABASE_URL`, migrates it, runs `operation` and disconnects. */
export async function runWithDatabase<Result>(
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new AdminError(
      'DATABASE_URL is not set. Set it in the environment or in .env, in the form postgres://user:password@host:5432/database.',
    );
  }
  const database = await openDatabase(databaseUrl);
  try {
    return await operation(database);
  } finally {
    await database.destroy();
  }
}

/** Runs `operation` on one snapshot, so an import that commits meanwhile is not seen in part. */
export function readFactory<Result>(
  factoryCode: string,
  operation: (context: FactoryContext) => Promise<Result>,
): Promise<Result> {
  return runWithDatabase((database) =>
    database
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (snapshot) => operation(await loadFactoryContext(snapshot, factoryCode))),
  );
}
