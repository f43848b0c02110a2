import { sql, type Kysely } from 'kysely';

// These tables have no foreign keys to catalog rows. Ingest validates the ids, catalog rows are
// never deleted, and each key would make all concurrent uploads share-lock the same few rows.
const recordColumns = sql`
  id uuid primary key,
  factory_id uuid not null,
  piece_id uuid not null references pieces,
  piece_code text not null,
  inspector_id uuid not null,
  uploaded_by uuid not null,
  device_id text,
  content_hash text not null,
  created_at timestamptz not null,
  received_at timestamptz not null
`;

const dimensionColumns = sql`
  production_date date not null,
  line_id uuid not null,
  shift_id uuid not null,
  style_id uuid not null,
  operation text not null,
  type text not null check (type in ('inline', 'endline'))
`;

export async function createRecordTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table inspections (
      ${recordColumns},
      ${dimensionColumns},
      sequence_number bigint generated always as identity,
      hour_start timestamptz not null,
      result text not null check (result in ('passed', 'altered', 'rejected')),
      defect_count integer not null,
      photo_ids uuid[] not null default '{}',
      repair_ticket_id uuid,
      is_voided boolean not null default false
    );
    create index inspections_piece on inspections (piece_id);

    create table reinspections (
      ${recordColumns},
      sequence_number bigint generated always as identity,
      inspection_id uuid not null references inspections,
      outcome text not null check (outcome in ('closed', 'rejected')),
      is_redundant boolean not null default false,
      photo_ids uuid[] not null default '{}',
      is_voided boolean not null default false
    );
    create index reinspections_piece on reinspections (piece_id);

    create table voids (
      ${recordColumns},
      voided_record_id uuid not null
    );
    create index voids_voided_record on voids (voided_record_id);

    create table repair_tickets (
      id uuid primary key,
      factory_id uuid not null,
      piece_id uuid not null,
      bundle_id uuid not null,
      inspection_id uuid not null references inspections,
      inspector_id uuid not null,
      created_at timestamptz not null,
      ${dimensionColumns},
      state text not null check (state in ('open', 'closed', 'rejected', 'withdrawn')),
      reinspection_id uuid references reinspections,
      closed_by uuid,
      closed_at timestamptz
    );
    create unique index repair_tickets_one_open on repair_tickets (piece_id) where state = 'open';
    create index repair_tickets_bundle on repair_tickets (bundle_id);

    create table defects (
      inspection_id uuid not null references inspections,
      id uuid not null,
      position integer not null default 0,
      factory_id uuid not null,
      piece_id uuid not null,
      inspector_id uuid not null,
      created_at timestamptz not null,
      ${dimensionColumns},
      result text not null,
      repair_ticket_id uuid,
      defect_type_id uuid not null,
      marker_id uuid,
      measurement_spec_id uuid,
      measured_value numeric,
      count integer not null check (count > 0),
      photo_ids uuid[] not null default '{}',
      status text not null check (status in ('open', 'resolved', 'rejected', 'voided')),
      resolved_at timestamptz,
      primary key (inspection_id, id)
    );

    create table measurements (
      inspection_id uuid not null references inspections,
      spec_id uuid not null,
      id uuid not null,
      value numeric not null check (value > 0),
      within_tolerance boolean not null,
      flagged_defect boolean not null,
      primary key (inspection_id, spec_id)
    );

    create table photos (
      factory_id uuid not null,
      id uuid not null,
      content_type text not null,
      byte_count integer not null,
      uploaded_by uuid not null,
      received_at timestamptz not null default now(),
      primary key (factory_id, id)
    );

    create table failed_records (
      factory_id uuid not null,
      id uuid not null,
      line_id uuid,
      parent_record_id uuid,
      record jsonb not null,
      state text not null check (state in ('failed', 'deleted', 'voided')),
      error_code text not null,
      error_message text not null,
      uploaded_by uuid not null,
      failed_at timestamptz not null,
      deleted_by uuid,
      primary key (factory_id, id)
    );
    create index failed_records_parent on failed_records (factory_id, parent_record_id);

    create table hourly_totals (
      factory_id uuid not null,
      ${dimensionColumns},
      hour_start timestamptz not null,
      passed_count integer not null,
      defective_count integer not null,
      rejected_count integer not null,
      defect_count integer not null,
      repaired_count integer not null,
      rejected_after_repair_count integer not null,
      primary key (
        factory_id, production_date, line_id, shift_id, style_id, operation, type, hour_start
      )
    ) with (fillfactor = 85);

    create table daily_measurement_totals (
      factory_id uuid not null,
      ${dimensionColumns},
      spec_id uuid not null,
      sample_count integer not null,
      out_of_tolerance_count integer not null,
      deviation_sum numeric not null,
      primary key (
        factory_id, production_date, line_id, shift_id, style_id, operation, type, spec_id
      )
    ) with (fillfactor = 85);
  `.execute(database);
}
