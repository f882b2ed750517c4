import type { SqlDatabase } from '../foundation/adapters/SqlDatabase';
import { LIMITS } from '../foundation/limits';

/** Far below the request limit, so that a batch also completes on a slow connection. */
const BATCH_BYTE_COUNT = LIMITS.recordByteCount;

const PENDING_ROWS_SQL =
  'FROM outbox CROSS JOIN records USING (type, id) WHERE rejection_reason IS NULL';

/** Splices the stored JSON into the wire format. No other column holds a character to escape. */
const RECORD_JSON_SQL = `printf(
  '{"type":"%s","id":"%s","updatedAt":"%s","versionId":"%s","ancestors":%s,"revision":%d,"deleted":%s,"data":%s%s}',
  type, id, updated_at, version_id, ancestors, revision, CASE WHEN deleted THEN ? ELSE ? END, data,
  ifnull(',"stamps":' || stamps, ''))`;

export interface OutboxBatch {
  /** A JSON array of the records. */
  recordsJson: string;
  /** The outbox entry of each record, in the order of the array. */
  sequences: number[];
}

export async function hasPendingRecords(database: SqlDatabase): Promise<boolean> {
  return (await database.queryRows(`SELECT 1 ${PENDING_ROWS_SQL} LIMIT 1`)).length > 0;
}

/** The oldest pending records after `previousBatch`, or null when there are none. */
export async function readOutboxBatch(
  database: SqlDatabase,
  maxRecordCount: number,
  previousBatch?: OutboxBatch,
): Promise<OutboxBatch | null> {
  const previousSequence = previousBatch?.sequences.at(-1) ?? 0;
  const rowsSql = `${PENDING_ROWS_SQL} AND sequence > ${previousSequence}
    ORDER BY sequence LIMIT ${maxRecordCount}`;
  const [size] = await database.queryRows<{ byteCount: number }>(
    `SELECT total(byte_count) AS byteCount
     FROM (SELECT length(CAST(data AS BLOB)) + length(ancestors) + ifnull(length(stamps), 0)
       AS byte_count ${rowsSql})`,
  );
  if (maxRecordCount > 1 && size && size.byteCount > BATCH_BYTE_COUNT) {
    return readOutboxBatch(database, Math.ceil(maxRecordCount / 2), previousBatch);
  }
  const [row] = await database.queryRows<{ records: string | null; sequences: string | null }>(
    `SELECT group_concat(record) AS records, group_concat(sequence) AS sequences
     FROM (SELECT ${RECORD_JSON_SQL} AS record, sequence ${rowsSql})`,
    [String(true), String(false)],
  );
  return row?.records
    ? { recordsJson: `[${row.records}]`, sequences: JSON.parse(`[${row.sequences}]`) }
    : null;
}
