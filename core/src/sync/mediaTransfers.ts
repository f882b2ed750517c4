import { ApiError } from '../api/ApiError';
import { setMediaState, type MediaState } from './mediaStates';
import { MEDIA_QUERY_ID_COUNT, mediaIdListSchema } from './protocol';
import { splitIntoChunks } from './splitIntoChunks';
import { buildSyncRequest, runSyncTransaction, type SyncContext } from './SyncContext';

/** The largest file on a slow mobile connection. */
export const MEDIA_TIMEOUT_MS = 15 * 60_000;

const CONCURRENT_TRANSFER_COUNT = 3;
/** Each save makes the screens recount every file, so the results of small files are grouped. */
const SAVE_DELAY_MS = 500;
const FILE_INDEPENDENT_STATUSES = [401, 408, 429, 502, 503, 504];

export async function findMediaMissingOnServer(
  context: SyncContext,
  mediaIds: string[],
): Promise<Set<string>> {
  const missingIds = new Set<string>();
  for (const ids of splitIntoChunks(mediaIds, MEDIA_QUERY_ID_COUNT)) {
    const response = await context.api.requestJson(
      buildSyncRequest(context, { method: 'POST', path: '/media/missing', body: { ids } }),
    );
    mediaIdListSchema.parse(response).ids.forEach(id => missingIds.add(id));
  }
  return missingIds;
}

/**
 * Runs `runTransfer` for each id in order, a few at a time. One file's failure does not hold up the
 * others; a failure of the connection ends the run. Rejects with the first error.
 */
export async function runTransfers(
  context: SyncContext,
  mediaIds: string[],
  runTransfer: (mediaId: string) => Promise<MediaState | null>,
): Promise<void> {
  const queue = [...mediaIds];
  const errors: unknown[] = [];
  const unsavedStates: [string, MediaState | null][] = [];
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  const saveStates = (): Promise<unknown> =>
    runSyncTransaction(context, transaction =>
      unsavedStates.splice(0).forEach(([id, state]) => setMediaState(transaction, id, state)),
    ).catch(error => errors.push(error));
  const transferFile = async (mediaId: string): Promise<void> => {
    const state = await runTransfer(mediaId);
    if (unsavedStates.push([mediaId, state]) === 1) {
      saveTimer = setTimeout(saveStates, SAVE_DELAY_MS);
    }
  };
  const drainQueue = async (): Promise<void> => {
    for (let id = queue.shift(); id && !context.signal.aborted; id = queue.shift()) {
      await transferFile(id).catch(error => {
        errors.push(error);
        if (affectsEveryFile(error)) {
          queue.length = 0;
        }
      });
    }
  };
  await Promise.all(Array.from({ length: CONCURRENT_TRANSFER_COUNT }, drainQueue));
  if (saveTimer !== undefined) {
    clearTimeout(saveTimer);
    await saveStates();
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

function affectsEveryFile(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === undefined || FILE_INDEPENDENT_STATUSES.includes(error.status))
  );
}
