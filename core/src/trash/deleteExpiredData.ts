import { millisecondsInDay } from 'date-fns/constants';
import type { FileStore } from '../foundation/adapters/FileStore';
import { findUnreferencedMediaIds } from '../storage/mediaQueries';
import { listTombstoneKeysBefore } from '../storage/trashQueries';
import type { RecordStore } from '../storage/RecordStore';
import { hasJoinedAccount } from '../sync/syncPosition';
import { getTrashCutoff } from './listTrash';

export const UNREFERENCED_FILES_KEY = 'unreferencedFiles';

/** Purges old tombstones on a device that has never synced. Once it has, only the server purges. */
export function purgeGuestTombstones(store: RecordStore): Promise<void> {
  return store.runTransaction(async transaction => {
    if (await hasJoinedAccount(store)) {
      return;
    }
    const expiredKeys = await listTombstoneKeysBefore(store, getTrashCutoff(transaction.timeMs));
    expiredKeys.forEach(key => transaction.purgeRecord(key));
  });
}

/**
 * Deletes media that no record, draft or queue has named for a day. The delay protects a file that
 * is written just before its record.
 */
export async function deleteUnreferencedFiles(
  store: RecordStore,
  mediaFiles: FileStore,
): Promise<void> {
  const fileIds = await mediaFiles.listFileIds();
  await store.runTransaction(async transaction => {
    const unreferencedIds = await findUnreferencedMediaIds(store, fileIds, UNREFERENCED_FILES_KEY);
    const previousTimesMs =
      await store.getLocalValue<Record<string, number>>(UNREFERENCED_FILES_KEY);
    const firstSeenTimesMs: Record<string, number> = {};
    for (const fileId of unreferencedIds) {
      const firstSeenMs = previousTimesMs?.[fileId] ?? transaction.timeMs;
      if (transaction.timeMs - firstSeenMs >= millisecondsInDay) {
        await mediaFiles.deleteFile(fileId);
      } else {
        firstSeenTimesMs[fileId] = firstSeenMs;
      }
    }
    transaction.setLocalValue(UNREFERENCED_FILES_KEY, firstSeenTimesMs);
  });
}
