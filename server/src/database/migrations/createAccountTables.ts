import { sql, type Kysely } from 'kysely';

export async function createAccountTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key,
      factory_id uuid not null references factories,
      display_code text not null,
      code_key text not null,
      name text not null,
      role text not null check (role in ('inspector', 'supervisor', 'manager')),
      password_hash text not null,
      line_ids uuid[] not null default '{}',
      shift_id uuid references shifts,
      locale text,
      is_disabled boolean not null default false,
      is_archived boolean not null default false
    );
    create unique index users_code on users (factory_id, code_key) where not is_archived;

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users,
      device_id text,
      expires_at timestamptz not null
    );
    create index sessions_user on sessions (user_id);

    create table login_attempts (
      account_hash text primary key,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table devices (
      factory_id uuid not null references factories,
      id text not null,
      user_id uuid not null references users,
      last_contact_at timestamptz not null,
      signed_out_at timestamptz,
      last_record_at timestamptz,
      line_id uuid,
      shift_id uuid,
      production_date date,
      type text,
      inspector_id uuid,
      primary key (factory_id, id)
    );

    create table device_inspectors (
      factory_id uuid not null,
      device_id text not null,
      inspector_id uuid not null references users,
      primary key (factory_id, device_id, inspector_id),
      foreign key (factory_id, device_id) references devices
    );

    -- The layout that @socket.io/postgres-adapter requires.
    create table socket_io_attachments (
      id bigserial unique,
      created_at timestamptz default now(),
      payload bytea
    );
  `.execute(database);
}
