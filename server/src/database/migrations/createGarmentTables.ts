import { sql, type Kysely } from 'kysely';

export async function createGarmentTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table style_images (
      id uuid primary key,
      factory_id uuid not null references factories,
      content_type text not null,
      content bytea not null,
      width integer not null check (width > 0),
      height integer not null check (height > 0)
    );

    create table styles (
      id uuid primary key,
      factory_id uuid not null references factories,
      code text not null,
      code_key text not null,
      name text not null,
      image_id uuid references style_images,
      back_image_id uuid references style_images,
      is_archived boolean not null default false
    );
    create unique index styles_code on styles (factory_id, code_key) where not is_archived;

    create table markers (
      id uuid primary key,
      factory_id uuid not null references factories,
      style_id uuid not null references styles,
      label text not null,
      translations jsonb not null default '{}',
      side text not null check (side in ('front', 'back')),
      x double precision not null check (x between 0 and 1),
      y double precision not null check (y between 0 and 1),
      is_archived boolean not null default false
    );
    create index markers_factory on markers (factory_id, style_id);

    create table defect_types (
      id uuid primary key,
      factory_id uuid not null references factories,
      code text not null,
      code_key text not null,
      name text not null,
      translations jsonb not null default '{}',
      category text not null check (category in ('workmanship', 'fabric', 'measurement')),
      is_archived boolean not null default false
    );
    create unique index defect_types_code on defect_types (factory_id, code_key)
      where not is_archived;

    create table measurement_specs (
      id uuid primary key,
      factory_id uuid not null references factories,
      style_id uuid not null references styles,
      size text not null,
      point text not null,
      translations jsonb not null default '{}',
      chart_position integer not null,
      target numeric not null check (target > 0),
      tolerance_minus numeric not null check (tolerance_minus >= 0),
      tolerance_plus numeric not null check (tolerance_plus >= 0),
      unit text not null check (unit in ('cm', 'in')),
      is_archived boolean not null default false
    );
    create index measurement_specs_factory on measurement_specs (factory_id, style_id);

    create table bundles (
      id uuid primary key,
      factory_id uuid not null references factories,
      code text not null,
      code_key text not null,
      style_id uuid not null references styles,
      color text not null,
      size text not null,
      group_code text not null,
      line_id uuid not null references lines,
      quantity integer not null check (quantity > 0),
      operation text not null,
      is_archived boolean not null default false,
      scope_line_ids uuid[] not null,
      version integer not null default 1,
      change_xid xid8 not null default pg_current_xact_id(),
      changed_at timestamptz not null default now()
    );
    create unique index bundles_code on bundles (factory_id, code_key) where not is_archived;
    create index bundles_changes on bundles (factory_id, change_xid, id);

    create table pieces (
      id uuid primary key,
      factory_id uuid not null,
      bundle_id uuid not null references bundles,
      code text not null,
      code_key text not null,
      piece_number integer not null check (piece_number > 0),
      operation text not null,
      is_archived boolean not null default false,
      unique (bundle_id, piece_number)
    );
    create unique index pieces_code on pieces (factory_id, code_key) where not is_archived;
  `.execute(database);
}
