import { Migrator, type Migration } from 'kysely';
import type { Database } from './createDatabase';
import { addBundleScanColumn } from './migrations/addBundleScanColumn';
import { addReplacedRecordColumn } from './migrations/addReplacedRecordColumn';
import { createAccountTables } from './migrations/createAccountTables';
import { createCoveringIndexes } from './migrations/createCoveringIndexes';
import { createFactoryTables } from './migrations/createFactoryTables';
import { createGarmentTables } from './migrations/createGarmentTables';
import { createRecordTables } from './migrations/createRecordTables';
import { createReportIndexes } from './migrations/createReportIndexes';

/** Migrations run in key order. Add a new one; never edit one that was released. */
const MIGRATIONS: Record<string, Migration> = {
  '0001_factory_tables': { up: createFactoryTables },
  '0002_account_tables': { up: createAccountTables },
  '0003_garment_tables': { up: createGarmentTables },
  '0004_record_tables': { up: createRecordTables },
  '0005_report_indexes': { up: createReportIndexes },
  '0006_covering_indexes': { up: createCoveringIndexes },
  '0007_bundle_scan_column': { up: addBundleScanColumn },
  '0008_replaced_record_column': { up: addReplacedRecordColumn },
};

export function createMigrator(database: Database): Migrator {
  return new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
}

/** Applies the pending migrations in one transaction. Concurrent callers wait for each other. */
export async function migrateToLatest(database: Database): Promise<void> {
  const { error } = await createMigrator(database).migrateToLatest();
  if (error) {
    const reason = error instanceof Error ? error.message : 'unknown error';
    throw new Error(`Database migration failed: ${reason}`, { cause: error });
  }
}
