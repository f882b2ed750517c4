import { ApiError } from '../api/ApiError';
import { LIMITS } from '../limits';
import type { Transaction } from '../storage/Transaction';
import {
  confirmVersion,
  isSameVersion,
  queryLocalVersions,
  storeServerRecords,
  type LocalVersion,
} from './localVersions';
import { clearMediaStates } from './mediaStates';
import { readOutboxBatch, type OutboxBatch } from './outboxBatch';
import {
  formatRecordKey,
  pushResponseSchema,
  type PushResponse,
  type RejectionReason,
} from './protocol';
import { buildSyncRequest, runSyncTransaction, type SyncContext } from './SyncContext';
import { loadPosition, saveCursorCopy, savePosition, type SyncPosition } from './syncPosition';

const PAYLOAD_TOO_LARGE = 413;

/** Sends batches until every outbox entry is accepted or rejected. */
export async function pushOutbox(context: SyncContext): Promise<void> {
  let maxRecordCount: number = LIMITS.syncRequestRecordCount;
  let batch: OutboxBatch | null;
  while ((batch = await readOutboxBatch(context.store.database, maxRecordCount))) {
    const position = await loadPosition(context);
    const response = await sendBatch(context, batch, position);
    if (response) {
      await applyResponse(context, batch, position, response);
    } else {
      maxRecordCount = Math.ceil(batch.versions.length / 2);
    }
  }
}

/** Resolves to null when the server, or a proxy before it, needs a smaller batch. */
async function sendBatch(
  context: SyncContext,
  batch: OutboxBatch,
  { checkpoint }: SyncPosition,
): Promise<PushResponse | null> {
  const body = `{"checkpoint":${checkpoint},"omitEcho":true,"records":${batch.recordsJson}}`;
  try {
    const request = buildSyncRequest(context, { method: 'POST', path: '/sync/push', body });
    return pushResponseSchema.parse(await context.api.requestJson(request));
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== PAYLOAD_TOO_LARGE) {
      throw error;
    }
    if (batch.versions.length > 1) {
      return null;
    }
    const reason: RejectionReason = 'record_too_large';
    const rejected = [{ index: 0, reason, message: error.message }];
    return {
      records: [],
      confirmed: [],
      purged: [],
      rejected,
      checkpoint,
      previousCheckpoint: checkpoint,
    };
  }
}

async function applyResponse(
  context: SyncContext,
  batch: OutboxBatch,
  position: SyncPosition,
  response: PushResponse,
): Promise<void> {
  const { records, purged, checkpoint, previousCheckpoint } = response;
  // When no other change came in between, the response already holds what a pull would return.
  const cursor = position.cursor === previousCheckpoint ? checkpoint : position.cursor;
  const nextPosition = { ...position, cursor, checkpoint };
  await runSyncTransaction(context, async transaction => {
    const versions = await queryLocalVersions(context.store.database, [
      ...batch.versions,
      ...records,
    ]);
    const unchangedVersions = batch.versions.map(sent => {
      const local = versions.get(formatRecordKey(sent));
      return local && isSameVersion(local, sent) ? local : null;
    });
    // The server may have swept a file while no record there referred to it.
    clearMediaStates(transaction, 'inOutbox');
    settleEntries(transaction, unchangedVersions, response);
    storeServerRecords(transaction, records, versions);
    purged
      .filter(key => versions.get(formatRecordKey(key))?.outboxRowId === null)
      .forEach(key => transaction.purgeRecord(key));
    savePosition(transaction, nextPosition);
  });
  await saveCursorCopy(context, nextPosition);
}

/** `versions` is in the order of the request, with null for a record edited since it was sent. */
function settleEntries(
  transaction: Transaction,
  versions: (LocalVersion | null)[],
  { rejected, confirmed }: PushResponse,
): void {
  const reasons = new Map(rejected.map(({ index, reason }) => [index, reason]));
  const timestamps = new Map(confirmed.map(({ index, changedAt }) => [index, changedAt]));
  const acceptedRowIds: number[] = [];
  versions.forEach((local, index) => {
    if (local?.outboxRowId == null) {
      return;
    }
    const reason = reasons.get(index);
    if (reason !== undefined) {
      transaction.statements.push({
        sql: 'UPDATE outbox SET rejection_reason = ? WHERE rowid = ?',
        parameters: [reason, local.outboxRowId],
      });
      return;
    }
    acceptedRowIds.push(local.outboxRowId);
    local.outboxRowId = null;
    const changedAt = timestamps.get(index);
    if (changedAt !== undefined) {
      confirmVersion(transaction, local, changedAt);
    }
  });
  transaction.statements.push({
    sql: `DELETE FROM outbox WHERE rowid IN (${acceptedRowIds.join()})`,
  });
}
