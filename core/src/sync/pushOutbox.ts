import { ApiError } from '../api/ApiError';
import { LIMITS } from '../foundation/limits';
import { updateDamagedKeys } from './damagedRecords';
import { queryLocalVersions, storeServerRecords } from './localVersions';
import { clearMediaStates } from './mediaStates';
import { mergeConflicts } from './mergeConflicts';
import { readOutboxBatch, type OutboxBatch } from './outboxBatch';
import {
  formatRecordKey,
  pushResponseSchema,
  type PushResponse,
  type RejectionReason,
} from './protocol';
import { runDuringRequest } from './runDuringRequest';
import { settleOutboxEntries } from './settleOutboxEntries';
import { buildSyncRequest, runSyncTransaction, type SyncContext } from './SyncContext';
import { loadPosition, saveCursorCopy, savePosition, type SyncPosition } from './syncPosition';
import { decodeRecords } from './wireCodec';

const PAYLOAD_TOO_LARGE = 413;

interface Exchange {
  batch: OutboxBatch;
  response: PushResponse;
  position: SyncPosition;
}

/** While the server handles one batch, the previous response is applied and the next batch read. */
export async function pushOutbox(context: SyncContext): Promise<void> {
  let maxRecordCount: number = LIMITS.syncRequestRecordCount;
  let position = await loadPosition(context);
  let batch = await readOutboxBatch(context, maxRecordCount);
  let previous: Exchange | null = null;
  while (batch) {
    const sentBatch: OutboxBatch = batch;
    const [response, nextBatch] = await runDuringRequest(
      sendBatch(context, batch, position),
      async () => {
        await (previous && applyResponse(context, previous));
        return readOutboxBatch(context, maxRecordCount, sentBatch);
      },
    );
    if (response) {
      position = advancePosition(position, response);
      previous = { batch, response, position };
      batch = nextBatch;
    } else {
      maxRecordCount = Math.ceil(batch.sequences.length / 2);
      previous = null;
      batch = await readOutboxBatch(context, maxRecordCount);
    }
  }
  await (previous && applyResponse(context, previous));
}

function advancePosition(
  position: SyncPosition,
  { checkpoint, previousCheckpoint }: PushResponse,
): SyncPosition {
  // When no other change came in between, the response already holds what a pull would return.
  const cursor = position.cursor === previousCheckpoint ? checkpoint : position.cursor;
  return { ...position, cursor, checkpoint };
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
    if (batch.sequences.length > 1) {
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
  { batch, response, position }: Exchange,
): Promise<void> {
  const { purged } = response;
  const incoming = await decodeRecords(context, response.records);
  const { records } = incoming;
  await runSyncTransaction(context, async transaction => {
    const versions = await queryLocalVersions(context.store.database, [...records, ...purged]);
    // The server may have swept a file while no record there referred to it.
    clearMediaStates(transaction, 'inOutbox');
    const clearedSequences = settleOutboxEntries(transaction, batch.sequences, response);
    for (const local of versions.values()) {
      if (local.outboxSequence !== null && clearedSequences.has(local.outboxSequence)) {
        local.outboxSequence = null;
      }
    }
    await storeServerRecords(transaction, records, versions);
    purged
      .filter(key => versions.get(formatRecordKey(key))?.outboxSequence === null)
      .forEach(key => transaction.purgeRecord(key));
    await mergeConflicts(transaction);
    await updateDamagedKeys(context.store, transaction, incoming);
    savePosition(transaction, position);
  });
  await saveCursorCopy(context, position);
}
