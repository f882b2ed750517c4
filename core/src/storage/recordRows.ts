import type { SqlDatabase, SqlStatement } from '../foundation/adapters/SqlDatabase';
import {
  getOwningTripId,
  listMediaIds,
  omitDefaults,
  parseRecordData,
  restoreDefaults,
} from '../records/recordData';
import {
  getDeclaration,
  isRecordType,
  type AnyRecord,
  type RecordEnvelope,
  type RecordKey,
} from '../records/recordTypes';
import { normalizeSearchText } from '../foundation/text/normalizeSearchText';

interface RecordRow {
  type: string;
  id: string;
  deleted: number;
  updated_at: string;
  changed_at: number | null;
  version_id: string;
  revision: number;
  ancestors: string;
  data: string;
  stamps: string | null;
}

/** Reads envelopes without validating `data`. `clauses` is the SQL after `FROM records`. */
export async function queryEnvelopes(
  database: SqlDatabase,
  clauses: string,
  parameters: (string | number)[] = [],
): Promise<RecordEnvelope[]> {
  const rows = await database.queryRows<RecordRow>(
    `SELECT type, id, deleted, updated_at, changed_at, version_id, revision, ancestors, data, stamps
     FROM records ${clauses}`,
    parameters,
  );
  return rows.map(row => ({
    type: row.type,
    id: row.id,
    updatedAt: row.updated_at,
    versionId: row.version_id,
    ancestors: JSON.parse(row.ancestors),
    revision: row.revision,
    deleted: row.deleted === 1,
    data: restoreDefaults(row.type, JSON.parse(row.data)),
    ...(row.stamps ? { stamps: JSON.parse(row.stamps) } : {}),
    changedAt: row.changed_at,
  }));
}

export async function queryEnvelope(
  database: SqlDatabase,
  { type, id }: RecordKey,
): Promise<RecordEnvelope | undefined> {
  return (await queryEnvelopes(database, 'WHERE type = ? AND id = ?', [type, id]))[0];
}

/** Reads and validates the records that this release can display. `condition` is a SQL expression. */
export async function queryRecords(
  database: SqlDatabase,
  condition: string,
  parameters: (string | number)[] = [],
): Promise<AnyRecord[]> {
  const records = (await queryEnvelopes(
    database,
    `WHERE readable = 1 AND (${condition})`,
    parameters,
  )) as AnyRecord[];
  return records.flatMap(record => {
    const data = parseRecordData(record.type, record.data);
    return data ? ({ ...record, data } as AnyRecord) : [];
  });
}

export interface StoreOptions {
  /** Asserts that no row has the record's key. */
  isNew?: boolean;
  /** Replaces the files that the record refers to, in addition to those of its declaration. */
  mediaIds?: string[];
  /** The record's `data` as JSON text, if the caller has it. */
  dataJson?: string;
}

/** A reference lasts while its id occurs in the data, which keeps the files of a newer release. */
const DELETE_STALE_REFERENCES_SQL = `DELETE FROM media_references WHERE type = ? AND id = ? AND NOT (
  SELECT instr(data, media_id) FROM records
  WHERE type = media_references.type AND id = media_references.id)`;

/**
 * Statements that store `record` with its search text and media references. A record without
 * `validData` is stored whole and synced, but not displayed.
 */
export function buildStoreStatements(
  record: RecordEnvelope,
  validData: Record<string, unknown> | undefined,
  { isNew, mediaIds, dataJson }: StoreOptions = {},
): SqlStatement[] {
  const { type, id } = record;
  const tripId = getOwningTripId(record);
  const searchTexts =
    validData && !record.deleted && isRecordType(type)
      ? getDeclaration(type).listSearchTexts?.(validData)
      : undefined;
  const deleteReferences = mediaIds
    ? buildDeleteStatement('media_references', record)
    : { sql: DELETE_STALE_REFERENCES_SQL, parameters: [type, id] };
  return [
    {
      sql: 'INSERT OR REPLACE INTO records VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)',
      parameters: [
        type,
        id,
        tripId,
        Number(record.deleted),
        Number(validData !== undefined),
        record.updatedAt,
        record.changedAt,
        record.versionId,
        record.revision,
        JSON.stringify(record.ancestors),
        searchTexts?.filter(Boolean).map(normalizeSearchText).join(' ') ?? null,
        dataJson ?? JSON.stringify(omitDefaults(type, record.data)),
        record.stamps ? JSON.stringify(record.stamps) : null,
      ],
    },
    ...(isNew ? [] : [deleteReferences]),
    ...[...new Set([...listMediaIds(type, validData), ...(mediaIds ?? [])])].map(mediaId => ({
      sql: 'INSERT OR REPLACE INTO media_references VALUES (?, ?, ?, ?)',
      parameters: [type, id, mediaId, tripId],
    })),
  ];
}

/** Removes the references that this release can derive from `record`, and so leaves any others. */
export function buildDereferenceStatements({ type, id, data }: RecordEnvelope): SqlStatement[] {
  return listMediaIds(type, parseRecordData(type, data)).map(mediaId => ({
    sql: 'DELETE FROM media_references WHERE type = ? AND id = ? AND media_id = ?',
    parameters: [type, id, mediaId],
  }));
}

export function buildPurgeStatements(key: RecordKey): SqlStatement[] {
  return [
    key.type === 'trip'
      ? { sql: 'DELETE FROM purged_records WHERE trip_id = ?', parameters: [key.id] }
      : {
          sql: `INSERT OR REPLACE INTO purged_records SELECT trip_id, id, type, updated_at FROM records
            WHERE type = ? AND id = ? AND deleted = 1 AND EXISTS (SELECT 1 FROM records AS trip
              WHERE trip.type = 'trip' AND trip.id = records.trip_id AND trip.deleted = 0)`,
          parameters: [key.type, key.id],
        },
    ...['records', 'media_references', 'outbox'].map(table => buildDeleteStatement(table, key)),
  ];
}

function buildDeleteStatement(table: string, { type, id }: RecordKey): SqlStatement {
  return { sql: `DELETE FROM ${table} WHERE type = ? AND id = ?`, parameters: [type, id] };
}
