import type { User } from '@topstitch/domain';
import type { Database } from '@topstitch/server/database/createDatabase';
import { createMigrator } from '@topstitch/server/database/migrateToLatest';
import { sql } from 'kysely';
import { getId } from '../../dev/benchmarks/reports/benchmarkIds';
import { createBenchmarkFactory } from '../../dev/benchmarks/reports/createBenchmarkFactory';
import { MANAGER_ID } from '../../dev/benchmarks/reports/insertBenchmarkCatalog';

/** Replaces the database's content with version 1.0.0's schema and one line's records of `date`. */
export async function restoreFirstRelease(
  database: Database,
  date: string,
): Promise<{ manager: Pick<User, 'id' | 'factoryId' | 'role'>; inspectionCount: number }> {
  await sql`drop schema public cascade; create schema public`.execute(database);
  const { error } = await createMigrator(database).migrateTo('0005_report_indexes');
  if (error) throw error;

  const size = { lineCount: 1, minInspectionCount: 1 };
  return {
    manager: { id: MANAGER_ID, factoryId: getId('factory'), role: 'manager' },
    inspectionCount: await createBenchmarkFactory(database, size, date),
  };
}
