import { sql, type Kysely } from 'kysely';

export async function createFactoryTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table server_state (
      is_singleton boolean primary key default true check (is_singleton),
      sync_epoch uuid not null
    );
    insert into server_state (sync_epoch) values (gen_random_uuid());

    create table factories (
      id uuid primary key,
      code text not null,
      code_key text not null unique,
      name text not null,
      time_zone text not null,
      photo_required_on_reject boolean not null default false,
      photo_required_since_version integer not null default 0,
      label_printing_enabled boolean not null default false,
      enabled_modules text[] not null default '{}',
      inspection_types text[] not null default '{inline,endline}',
      operations text[] not null default '{}',
      imported_operations text[] not null default '{}',
      catalog_version integer not null default 1
    );

    create table floors (
      id uuid primary key,
      factory_id uuid not null references factories,
      name text not null
    );

    create table lines (
      id uuid primary key,
      factory_id uuid not null references factories,
      floor_id uuid not null references floors,
      name text not null,
      is_archived boolean not null default false
    );

    create table shifts (
      id uuid primary key,
      factory_id uuid not null references factories,
      name text not null,
      start_time time not null,
      end_time time not null,
      break_start_time time,
      break_end_time time,
      is_archived boolean not null default false
    );

    create table targets (
      factory_id uuid not null references factories,
      line_id uuid not null references lines,
      shift_id uuid not null references shifts,
      date date not null,
      pieces integer not null check (pieces >= 0),
      primary key (line_id, shift_id, date)
    );
    create index targets_factory on targets (factory_id, date);
  `.execute(database);
}
