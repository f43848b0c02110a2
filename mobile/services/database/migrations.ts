const CREATE_DEVICE_TABLES = `
  CREATE TABLE device_values (key TEXT PRIMARY KEY, body TEXT NOT NULL);

  CREATE TABLE accounts (
    user_id TEXT PRIMARY KEY,
    signed_in_at_ms INTEGER NOT NULL,
    body TEXT NOT NULL
  );
`;

const CREATE_CACHE_TABLES = `
  CREATE TABLE download_states (factory_id TEXT PRIMARY KEY, body TEXT NOT NULL);
  CREATE TABLE catalogs (factory_id TEXT PRIMARY KEY, body TEXT NOT NULL);

  CREATE TABLE style_images (
    factory_id TEXT NOT NULL,
    url TEXT NOT NULL,
    data_uri TEXT NOT NULL,
    PRIMARY KEY (factory_id, url)
  );

  CREATE TABLE bundles (
    id TEXT PRIMARY KEY,
    factory_id TEXT NOT NULL,
    style_id TEXT NOT NULL,
    code_key TEXT,
    version INTEGER NOT NULL,
    is_in_scope INTEGER NOT NULL DEFAULT 0,
    download_number INTEGER NOT NULL DEFAULT 0,
    body TEXT NOT NULL
  );
  CREATE INDEX bundles_by_code ON bundles (code_key);
  CREATE INDEX bundles_by_style ON bundles (style_id);

  CREATE TABLE pieces (
    id TEXT PRIMARY KEY,
    bundle_id TEXT NOT NULL,
    piece_number INTEGER NOT NULL,
    code_key TEXT,
    repair_line_id TEXT,
    body TEXT NOT NULL
  );
  CREATE INDEX pieces_by_bundle ON pieces (bundle_id, piece_number);
  CREATE INDEX pieces_by_code ON pieces (code_key);
  CREATE INDEX pieces_in_repair ON pieces (repair_line_id) WHERE repair_line_id IS NOT NULL;
`;

const CREATE_OUTBOX_TABLES = `
  CREATE TABLE records (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    factory_id TEXT NOT NULL,
    inspector_id TEXT NOT NULL,
    record_type TEXT NOT NULL,
    piece_key TEXT NOT NULL,
    code_key TEXT NOT NULL,
    target_record_id TEXT,
    shift_id TEXT,
    result TEXT,
    created_at_ms INTEGER NOT NULL,
    state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'failed', 'acknowledged')),
    is_queued INTEGER NOT NULL DEFAULT 1,
    acknowledged_at_ms INTEGER,
    error_status INTEGER,
    error_code TEXT,
    body TEXT NOT NULL
  );
  CREATE INDEX records_by_piece ON records (piece_key);
  CREATE INDEX records_by_code ON records (code_key);
  CREATE INDEX records_by_inspector ON records (inspector_id);
  -- Covers the shift tally, which runs after each save and must not read the rows.
  CREATE INDEX records_by_shift ON records (inspector_id, shift_id, created_at_ms, result, id);
  CREATE INDEX records_by_target ON records (target_record_id) WHERE target_record_id IS NOT NULL;
  CREATE INDEX records_by_age ON records (acknowledged_at_ms) WHERE acknowledged_at_ms IS NOT NULL;
  CREATE INDEX queued_records ON records (factory_id) WHERE is_queued = 1;
  CREATE INDEX failed_records ON records (factory_id) WHERE state = 'failed';
  CREATE INDEX ticket_opening_records ON records (factory_id)
    WHERE state != 'acknowledged' AND (result = 'altered' OR record_type = 'void');

  CREATE TABLE photos (
    record_id TEXT NOT NULL,
    id TEXT NOT NULL,
    upload_state TEXT NOT NULL DEFAULT 'pending'
      CHECK (upload_state IN ('pending', 'sent', 'unavailable')),
    attempt_count INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (record_id, id)
  );
  CREATE INDEX pending_photos ON photos (attempt_count) WHERE upload_state = 'pending';

  -- Kept by triggers, so that the pending count costs the same with any backlog.
  CREATE TABLE record_counts (
    factory_id TEXT NOT NULL,
    state TEXT NOT NULL,
    record_count INTEGER NOT NULL,
    PRIMARY KEY (factory_id, state)
  );
  CREATE TRIGGER after_record_insert AFTER INSERT ON records BEGIN
    INSERT INTO record_counts VALUES (new.factory_id, new.state, 1)
      ON CONFLICT DO UPDATE SET record_count = record_count + 1;
  END;
  CREATE TRIGGER after_record_update AFTER UPDATE OF state ON records BEGIN
    UPDATE record_counts SET record_count = record_count - 1
      WHERE factory_id = old.factory_id AND state = old.state;
    INSERT INTO record_counts VALUES (new.factory_id, new.state, 1)
      ON CONFLICT DO UPDATE SET record_count = record_count + 1;
  END;
  CREATE TRIGGER after_record_delete AFTER DELETE ON records BEGIN
    UPDATE record_counts SET record_count = record_count - 1
      WHERE factory_id = old.factory_id AND state = old.state;
    DELETE FROM photos WHERE record_id = old.id;
  END;
`;

/** `PRAGMA user_version` counts the applied entries. Append new ones; never edit a released one. */
export const MIGRATIONS = [CREATE_DEVICE_TABLES, CREATE_CACHE_TABLES, CREATE_OUTBOX_TABLES];
