import type { Database } from './Database';

export const CREATE_AUDIT_TABLE = [
  `CREATE TABLE audit_events (
    version INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    client_id TEXT,
    at TEXT NOT NULL,
    status TEXT NOT NULL,
    document TEXT NOT NULL
  )`,
  'CREATE INDEX audit_events_by_client ON audit_events (client_id, version)',
  "CREATE INDEX audit_events_in_conflict ON audit_events (version) WHERE status = 'conflict'",
  'CREATE INDEX audit_events_by_time ON audit_events (at)',
  "CREATE INDEX audit_events_by_user ON audit_events (document ->> 'userId', at)",
  "CREATE INDEX audit_events_by_device ON audit_events (document ->> 'deviceId', at)",
  ...['UPDATE', 'DELETE'].map(
    operation => `CREATE TRIGGER audit_events_no_${operation} BEFORE ${operation} ON audit_events
      BEGIN SELECT RAISE(ABORT, 'audit_events is append-only'); END`,
  ),
];

/** One list of statements per schema version. A released version never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    // server_document is the last known server copy while sync_state is not 'synced';
    // NULL in that state means that the server does not have the record.
    `CREATE TABLE records (
      collection TEXT NOT NULL,
      id TEXT NOT NULL,
      client_id TEXT,
      parent_id TEXT,
      status TEXT,
      sort_key TEXT NOT NULL,
      search_text TEXT,
      is_deleted INTEGER NOT NULL,
      sync_state TEXT NOT NULL,
      document TEXT NOT NULL,
      server_document TEXT,
      PRIMARY KEY (collection, id)
    )`,
    'CREATE INDEX records_by_client ON records (client_id, collection, sort_key) WHERE client_id IS NOT NULL',
    'CREATE INDEX records_by_parent ON records (parent_id, collection, sort_key) WHERE parent_id IS NOT NULL',
    'CREATE INDEX records_by_status ON records (collection, status, is_deleted, sort_key)',
    `CREATE INDEX records_by_search_text ON records (sort_key, search_text, status, id)
      WHERE collection = 'clients' AND is_deleted = 0`,
    // For a command, collection holds its path and record_id its id.
    `CREATE TABLE outbox (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      op TEXT NOT NULL,
      collection TEXT NOT NULL,
      record_id TEXT NOT NULL,
      client_id TEXT,
      label_key TEXT,
      is_new INTEGER NOT NULL,
      base_version INTEGER NOT NULL,
      payload TEXT NOT NULL,
      previous_values TEXT NOT NULL,
      author_id TEXT NOT NULL,
      created_at TEXT NOT NULL,
      state TEXT NOT NULL DEFAULT 'pending',
      error_code TEXT,
      error_field TEXT,
      superseded_paths TEXT NOT NULL DEFAULT '[]',
      file_ids TEXT,
      acknowledged_at TEXT
    )`,
    'CREATE INDEX outbox_by_state ON outbox (state, sequence)',
    'CREATE INDEX outbox_by_record ON outbox (record_id, state)',
    'CREATE INDEX outbox_by_client ON outbox (client_id, state)',
    ...CREATE_AUDIT_TABLE,
    'CREATE TABLE archived_audit_events (id TEXT NOT NULL, document TEXT NOT NULL)',
    'CREATE TABLE dismissed_conflicts (event_id TEXT PRIMARY KEY)',
    `CREATE TABLE form_drafts (
      user_id TEXT NOT NULL,
      key TEXT NOT NULL,
      content TEXT NOT NULL,
      PRIMARY KEY (user_id, key)
    )`,
    // The content is in the file directory. A downloaded file has only id, state and stored_at.
    `CREATE TABLE files (
      id TEXT PRIMARY KEY,
      client_id TEXT,
      name TEXT,
      content_type TEXT,
      sha256 TEXT,
      state TEXT NOT NULL,
      error_code TEXT,
      stored_at TEXT NOT NULL
    )`,
    'CREATE INDEX files_by_state ON files (state)',
    'CREATE TABLE local_state (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  ],
  // A second copy of each file that the server lacks, because the file directory has no fsync.
  ['CREATE TABLE upload_contents (id TEXT PRIMARY KEY, content BLOB NOT NULL)'],
];

export async function migrateDatabase(database: Database): Promise<void> {
  await database.transact(async transaction => {
    const [{ user_version: version }] = await transaction.query<{ user_version: number }>(
      'PRAGMA user_version',
    );
    if (version > MIGRATIONS.length) {
      throw new Error(`user_version=${version} is newer than schema version ${MIGRATIONS.length}`);
    }
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await transaction.query(statement);
    }
    await transaction.query(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
