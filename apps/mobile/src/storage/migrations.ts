/**
 * The device's schema, a script per version. A released script never changes.
 * Only ids, kinds and sort times stand in the clear; content goes in a `sealed` column.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE settings (name TEXT PRIMARY KEY, sealed BLOB NOT NULL);

  CREATE TABLE files (id TEXT PRIMARY KEY, sealed BLOB NOT NULL);

  CREATE TABLE records (
    key TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    sort_time TEXT,
    sealed BLOB NOT NULL
  );
  CREATE INDEX records_by_time ON records (kind, sort_time, key);

  CREATE TABLE threads (id TEXT PRIMARY KEY, sealed BLOB NOT NULL);

  CREATE TABLE messages (
    id TEXT NOT NULL,
    thread_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    position INTEGER NOT NULL,
    change_id INTEGER NOT NULL,
    sealed BLOB NOT NULL,
    PRIMARY KEY (id, thread_id)
  );
  CREATE INDEX messages_in_order ON messages (thread_id, position);
  CREATE INDEX instructions ON messages (thread_id) WHERE kind = 'instruction';

  CREATE TABLE outbox (
    revision INTEGER PRIMARY KEY AUTOINCREMENT,
    lane TEXT NOT NULL,
    key TEXT NOT NULL,
    by_user INTEGER NOT NULL,
    refusal TEXT,
    sealed BLOB NOT NULL,
    UNIQUE (lane, key)
  );
  INSERT INTO sqlite_sequence VALUES ('outbox', 0);
  `,
  'CREATE TABLE resend_queue (position INTEGER PRIMARY KEY, key TEXT NOT NULL UNIQUE)',
];
