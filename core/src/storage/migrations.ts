import type { SqlDatabase } from '../foundation/adapters/SqlDatabase';

/** Entry n upgrades a database from version n to n + 1. A released entry never changes. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE records (
      type TEXT NOT NULL, id TEXT NOT NULL, trip_id TEXT, deleted INTEGER NOT NULL,
      readable INTEGER NOT NULL, updated_at TEXT NOT NULL, changed_at REAL,
      version_id TEXT NOT NULL, revision INTEGER NOT NULL, ancestors TEXT NOT NULL,
      search_text TEXT, data TEXT NOT NULL, PRIMARY KEY (type, id))`,
    'CREATE INDEX records_by_trip ON records (trip_id, type, deleted)',
    'CREATE INDEX records_deleted ON records (updated_at) WHERE deleted = 1',
    `CREATE INDEX records_searchable ON records (type, id, search_text)
      WHERE search_text IS NOT NULL`,
    `CREATE VIEW search_texts AS
      SELECT search_text AS text, type, id FROM records WHERE search_text IS NOT NULL`,
    // Each write replaces the record's entry, and no sequence is reused, so it identifies one write.
    `CREATE TABLE outbox (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT, type TEXT NOT NULL, id TEXT NOT NULL,
      rejection_reason TEXT, UNIQUE (type, id))`,
    `CREATE TABLE media_references (
      type TEXT NOT NULL, id TEXT NOT NULL, media_id TEXT NOT NULL, trip_id TEXT,
      PRIMARY KEY (type, id, media_id)) WITHOUT ROWID`,
    'CREATE INDEX media_references_by_trip ON media_references (trip_id)',
    'CREATE TABLE local_values (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL)',
  ],
  [
    'ALTER TABLE records ADD COLUMN stamps TEXT',
    // What remains of a purged tombstone, so that trip files still carry its deletion.
    `CREATE TABLE purged_records (
      trip_id TEXT NOT NULL, id TEXT NOT NULL, type TEXT NOT NULL, updated_at TEXT NOT NULL,
      PRIMARY KEY (trip_id, id)) WITHOUT ROWID`,
    // A draft named the version that it opened. It now holds that version, to tell its own changes.
    `UPDATE local_values SET value = ifnull((
      SELECT replace(value, '"base":{', '"base":{"updatedAt":"' || updated_at || '","data":' || data || ',')
      FROM records
      WHERE instr(value, '"base":{"id":"' || id || '","versionId":"' || version_id || '"') > 0), value)
    WHERE key GLOB 'draft:*'`,
  ],
];

export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';
}

/** Applies each pending migration in its own transaction. Never resets a database. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: string[][] = MIGRATIONS,
): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(
      `database version (${storedVersion}) exceeds the supported version (${migrations.length})`,
    );
  }
  for (const [index, statements] of migrations.entries()) {
    if (index >= storedVersion) {
      await database.executeBatch(
        [...statements, `PRAGMA user_version = ${index + 1}`].map(sql => ({ sql })),
      );
    }
  }
}
