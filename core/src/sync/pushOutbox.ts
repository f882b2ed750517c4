import type { SqlDatabase } from '../adapters/SqlDatabase';
import { ApiError } from '../api/ApiError';
import { LIMITS } from '../limits';
import { queryEnvelopes } from '../storage/recordRows';
import { isSameVersion, queryLocalVersions, storeServerRecords } from './localVersions';
import { clearMediaStates } from './mediaStates';
import {
  formatRecordKey,
  pushResponseSchema,
  type PushedRecord,
  type PushResponse,
  type RejectionReason,
} from './protocol';
import { buildSyncRequest, runSyncTransaction, type SyncContext } from './SyncContext';
import { loadPosition, saveCursorCopy, savePosition, type SyncPosition } from './syncPosition';

/** Far below the request limit, so that a batch also completes on a slow connection. */
const BATCH_BYTE_COUNT = LIMITS.recordByteCount;
const PENDING_CLAUSES =
  'JOIN outbox USING (type, id) WHERE rejection_reason IS NULL ORDER BY outbox.rowid';
const PAYLOAD_TOO_LARGE = 413;

export async function hasPendingRecords(database: SqlDatabase): Promise<boolean> {
  return (await database.queryRows(`SELECT 1 FROM records ${PENDING_CLAUSES} LIMIT 1`)).length > 0;
}

/** Sends batches until every outbox entry is accepted or rejected. */
export async function pushOutbox(context: SyncContext): Promise<void> {
  let maxRecordCount: number = LIMITS.syncRequestRecordCount;
  for (;;) {
    const records = await readBatch(context.store.database, maxRecordCount);
    if (records.length === 0) {
      return;
    }
    const position = await loadPosition(context);
    const response = await sendBatch(context, records, position);
    if (response) {
      await applyResponse(context, records, position, response);
    } else {
      maxRecordCount = Math.ceil(records.length / 2);
    }
  }
}

async function readBatch(database: SqlDatabase, maxRecordCount: number): Promise<PushedRecord[]> {
  const clauses = `${PENDING_CLAUSES} LIMIT ${maxRecordCount}`;
  const [size] = await database.queryRows<{ byteCount: number }>(
    `SELECT total(byte_count) AS byteCount FROM (
       SELECT length(CAST(data AS BLOB)) + length(ancestors) AS byte_count FROM records ${clauses})`,
  );
  if (maxRecordCount > 1 && size && size.byteCount > BATCH_BYTE_COUNT) {
    return readBatch(database, Math.ceil(maxRecordCount / 2));
  }
  return (await queryEnvelopes(database, clauses)).map(({ changedAt, ...record }) => record);
}

/** Resolves to null when the server, or a proxy before it, needs a smaller batch. */
async function sendBatch(
  context: SyncContext,
  records: PushedRecord[],
  { checkpoint }: SyncPosition,
): Promise<PushResponse | null> {
  const body = { records, checkpoint };
  try {
    const request = buildSyncRequest(context, { method: 'POST', path: '/sync/push', body });
    return pushResponseSchema.parse(await context.api.requestJson(request));
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== PAYLOAD_TOO_LARGE) {
      throw error;
    }
    const reason: RejectionReason = 'record_too_large';
    const rejected = [{ index: 0, reason, message: error.message }];
    return records.length > 1
      ? null
      : { records: [], purged: [], rejected, checkpoint, previousCheckpoint: checkpoint };
  }
}

async function applyResponse(
  context: SyncContext,
  sentRecords: PushedRecord[],
  position: SyncPosition,
  { records, purged, rejected, checkpoint, previousCheckpoint }: PushResponse,
): Promise<void> {
  // When no other change came in between, the response already holds what a pull would return.
  const cursor = position.cursor === previousCheckpoint ? checkpoint : position.cursor;
  const nextPosition = { ...position, cursor, checkpoint };
  const reasonsByIndex = new Map(rejected.map(({ index, reason }) => [index, reason]));
  await runSyncTransaction(context, async transaction => {
    const versions = await queryLocalVersions(context.store.database, [...sentRecords, ...records]);
    // The server may have swept a file while no record there referred to it.
    clearMediaStates(transaction, 'inOutbox');
    sentRecords.forEach((record, index) => {
      const local = versions.get(formatRecordKey(record));
      if (local?.outboxRowId == null || !isSameVersion(local, record)) {
        return;
      }
      const reason = reasonsByIndex.get(index);
      if (reason === undefined) {
        transaction.statements.push({
          sql: 'DELETE FROM outbox WHERE rowid = ?',
          parameters: [local.outboxRowId],
        });
        local.outboxRowId = null;
      } else {
        transaction.statements.push({
          sql: 'UPDATE outbox SET rejection_reason = ? WHERE rowid = ?',
          parameters: [reason, local.outboxRowId],
        });
      }
    });
    storeServerRecords(transaction, records, versions);
    purged
      .filter(key => versions.get(formatRecordKey(key))?.outboxRowId === null)
      .forEach(key => transaction.purgeRecord(key));
    savePosition(transaction, nextPosition);
  });
  await saveCursorCopy(context, nextPosition);
}
