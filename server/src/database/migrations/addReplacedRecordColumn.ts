import { sql, type Kysely } from 'kysely';

/** The column has no foreign key, because the server may never have received the replaced record. */
export async function addReplacedRecordColumn(database: Kysely<unknown>): Promise<void> {
  await sql`alter table inspections add column replaced_record_id uuid`.execute(database);
}
