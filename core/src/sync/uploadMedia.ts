import { ApiError } from '../api/ApiError';
import { clearMediaStates, readMediaStates, setMediaState, type MediaState } from './mediaStates';
import { findMediaMissingOnServer, MEDIA_TIMEOUT_MS, runTransfers } from './mediaTransfers';
import { storedMediaSchema } from './protocol';
import {
  buildSyncRequest,
  runSyncTransaction,
  type SyncContext,
  type SyncDependencies,
} from './SyncContext';
import { encodeFile } from './wireCodec';

const AUDIT_TIME_KEY = 'sync.auditedAtMs';
const AUDIT_INTERVAL_MS = 24 * 60 * 60_000;
const REFUSAL_STATUSES = [400, 413];

/** The files on this device that a record refers to. Caches, such as map snapshots, are not. */
export async function listLocalMediaIds({
  store,
  fileStore,
}: Pick<SyncDependencies, 'store' | 'fileStore'>): Promise<string[]> {
  const rows = await store.database.queryRows<{ id: string }>(
    'SELECT DISTINCT media_id AS id FROM media_references',
  );
  const fileIds = new Set(await fileStore.listFileIds());
  return rows.map(row => row.id).filter(id => fileIds.has(id));
}

/**
 * Uploads the files that the server lacks. Once a day it asks about every file, which repairs a
 * server that has lost some.
 */
export async function uploadMedia(context: SyncContext): Promise<void> {
  const { store } = context;
  const auditedAtMs = (await store.getLocalValue<number>(AUDIT_TIME_KEY)) ?? 0;
  const isAudit = Math.abs(store.clock.getTimeMs() - auditedAtMs) >= AUDIT_INTERVAL_MS;
  const states = await readMediaStates(store);
  const mediaIds = (await listLocalMediaIds(context)).filter(id => isAudit || !states.has(id));
  const missingIds = await findMediaMissingOnServer(context, mediaIds);
  await runSyncTransaction(context, transaction => {
    mediaIds
      .filter(id => missingIds.has(id) === (states.get(id) === 'stored'))
      .forEach(id => setMediaState(transaction, id, missingIds.has(id) ? null : 'stored'));
    if (isAudit) {
      clearMediaStates(transaction, 'unreferenced');
      transaction.setLocalValue(AUDIT_TIME_KEY, transaction.timeMs);
    }
  });
  // A refusal arrives only after the whole file was sent, so no file as large is tried after it.
  let refusedByteCount = Infinity;
  await runTransfers(
    context,
    mediaIds.filter(id => missingIds.has(id)),
    async mediaId => {
      const bytes = await context.fileStore.readFile(mediaId);
      if (!bytes) {
        return null;
      }
      const state =
        bytes.length < refusedByteCount
          ? await uploadFile(context, mediaId, bytes)
          : 'account_full';
      if (state === 'account_full') {
        refusedByteCount = Math.min(refusedByteCount, bytes.length);
      }
      return state;
    },
  );
}

export async function uploadFile(
  context: SyncContext,
  mediaId: string,
  bytes: Uint8Array,
): Promise<MediaState> {
  const body = await encodeFile(context, mediaId, bytes);
  const request = buildSyncRequest(context, {
    method: 'PUT',
    path: `/media/${mediaId}`,
    body,
    timeoutMs: MEDIA_TIMEOUT_MS,
  });
  try {
    storedMediaSchema.parse(await context.api.requestJson(request));
    return 'stored';
  } catch (error) {
    if (!(error instanceof ApiError) || !REFUSAL_STATUSES.includes(error.status ?? 0)) {
      throw error;
    }
    return error.code === 'account_full' ? error.code : 'refused';
  }
}
