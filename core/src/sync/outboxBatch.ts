import type { SqlDatabase } from '../foundation/adapters/SqlDatabase';
import { LIMITS } from '../foundation/limits';
import type { SyncContext } from './SyncContext';
import { encodeRecords, type OutgoingRecord } from './wireCodec';

/** Far below the request limit, so that a batch also completes on a slow connection. */
const BATCH_BYTE_COUNT = LIMITS.recordByteCount;

const PENDING_ROWS_SQL =
  'FROM outbox CROSS JOIN records USING (type, id) WHERE rejection_reason IS NULL';

/** No column holds a character to escape. One joined value leaves SQLite faster than many cells. */
const ENVELOPE_JSON_SQL = `printf(
  '{"type":"%s","id":"%s","updatedAt":"%s","versionId":"%s","ancestors":%s,"revision":%d,"deleted":%s%s}',
  type, id, updated_at, version_id, ancestors, revision, CASE WHEN deleted THEN ? ELSE ? END,
  ifnull((SELECT ',"mediaIds":["' || group_concat(media_id, '","') || '"]' FROM media_references
    WHERE type = records.type AND id = records.id), ''))`;
const CONTENT_JSON_SQL = `printf('{"data":%s%s}', data, ifnull(',"stamps":' || stamps, ''))`;

export interface OutboxBatch {
  /** A JSON array of the encrypted records. */
  recordsJson: string;
  /** The outbox entry of each record, in the order of the array. */
  sequences: number[];
}

export async function hasPendingRecords(database: SqlDatabase): Promise<boolean> {
  return (await database.queryRows(`SELECT 1 ${PENDING_ROWS_SQL} LIMIT 1`)).length > 0;
}

/** The oldest pending records after `previousBatch`, or null when there are none. */
export async function readOutboxBatch(
  context: SyncContext,
  maxRecordCount: number,
  previousBatch?: OutboxBatch,
): Promise<OutboxBatch | null> {
  const { database } = context.store;
  const previousSequence = previousBatch?.sequences.at(-1) ?? 0;
  const rowsSql = `${PENDING_ROWS_SQL} AND sequence > ${previousSequence}
    ORDER BY sequence LIMIT ${maxRecordCount}`;
  const [size] = await database.queryRows<{ byteCount: number }>(
    `SELECT total(byte_count) AS byteCount
     FROM (SELECT length(CAST(data AS BLOB)) + length(ancestors) + ifnull(length(stamps), 0)
       AS byte_count ${rowsSql})`,
  );
  if (maxRecordCount > 1 && size && size.byteCount > BATCH_BYTE_COUNT) {
    return readOutboxBatch(context, Math.ceil(maxRecordCount / 2), previousBatch);
  }
  const [row] = await database.queryRows<Record<'envelopes' | 'contents' | 'sequences', string>>(
    `SELECT group_concat(envelope) AS envelopes, group_concat(content, char(10)) AS contents,
       group_concat(sequence) AS sequences
     FROM (SELECT ${ENVELOPE_JSON_SQL} AS envelope, ${CONTENT_JSON_SQL} AS content, sequence
       ${rowsSql})`,
    [String(true), String(false)],
  );
  if (!row?.envelopes) {
    return null;
  }
  const envelopes: OutgoingRecord['envelope'][] = JSON.parse(`[${row.envelopes}]`);
  const records = row.contents
    .split('\n')
    .map((contentJson, index) => ({ envelope: envelopes[index]!, contentJson }));
  return {
    recordsJson: await encodeRecords(context, records),
    sequences: JSON.parse(`[${row.sequences}]`),
  };
}
