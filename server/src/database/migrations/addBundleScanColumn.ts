import { sql, type Kysely } from 'kysely';

export async function addBundleScanColumn(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table inspections add column is_bundle_scan boolean not null default false
  `.execute(database);
}
