import { sql, type Kysely } from 'kysely';

export async function createReportIndexes(database: Kysely<unknown>): Promise<void> {
  await sql`
    create index inspections_date on inspections (factory_id, production_date);
    create index inspections_rejects on inspections (factory_id, production_date)
      where result = 'rejected' and not is_voided;
    create index defects_date on defects (factory_id, production_date, line_id);
    create index defects_shift on defects (factory_id, shift_id, production_date, created_at);
    create index defects_open on defects (factory_id, production_date) where status = 'open';
    create index defects_rejected on defects (factory_id, production_date)
      where status = 'rejected';
    create index repair_tickets_date on repair_tickets (factory_id, state, production_date);

    -- The primary key is so wide that the planner prefers a table scan for a month of rows.
    create index hourly_totals_date on hourly_totals (factory_id, production_date);

    -- A marker belongs to one style. Without this, the planner overestimates their combinations.
    create statistics defects_marker (ndistinct) on style_id, marker_id from defects;
  `.execute(database);
}
