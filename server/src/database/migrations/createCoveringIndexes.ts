import { sql, type Kysely } from 'kysely';

/** Lets the QC Performance report count defects by index-only scans. `defects` gains no index. */
export async function createCoveringIndexes(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop index defects_date, defects_rejected;
    create index defects_date on defects (factory_id, production_date, line_id)
      include (defect_type_id, marker_id, count) where status != 'voided';
    create index defects_rejected on defects (factory_id, production_date)
      include (defect_type_id, inspection_id, repair_ticket_id) where status = 'rejected';

    -- An index-only scan still reads the rows that no vacuum has visited. By default those can be
    -- the newest fifth of the table, which is the part that reports read.
    alter table defects set (autovacuum_vacuum_insert_scale_factor = 0.01);

    create index daily_measurement_totals_date
      on daily_measurement_totals (factory_id, production_date);

    drop statistics defects_marker;
  `.execute(database);
}
