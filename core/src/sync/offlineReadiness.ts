import type { RecordStore } from '../storage/RecordStore';
import type { SyncDependencies } from './SyncContext';
import { readStoredPosition } from './syncPosition';

export interface OfflineReadiness {
  fileCount: number;
  storedFileCount: number;
  /** True while further pages, which may name more files, are waiting on the server. */
  isPullIncomplete: boolean;
}

export function listLiveMediaReferences(
  store: RecordStore,
): Promise<{ mediaId: string; tripId: string | null }[]> {
  return store.database.queryRows(
    `SELECT DISTINCT media_id AS mediaId, records.trip_id AS tripId
     FROM media_references CROSS JOIN records USING (type, id)
     WHERE deleted = 0 AND type <> 'conflict'`,
  );
}

/** The readiness of every live trip, by trip id. Documents of all trips count for each. */
export async function readOfflineReadiness({
  store,
  fileStore,
}: Pick<SyncDependencies, 'store' | 'fileStore'>): Promise<Record<string, OfflineReadiness>> {
  const { hasMore, cursor } = await readStoredPosition(store);
  const isPullIncomplete = hasMore && cursor > 0;
  const trips = await store.listRecords('trip');
  const references = await listLiveMediaReferences(store);
  const fileIds = new Set(await fileStore.listFileIds());
  return Object.fromEntries(
    trips.map(trip => {
      const files = references.filter(({ tripId }) => tripId === null || tripId === trip.id);
      const storedFileCount = files.filter(({ mediaId }) => fileIds.has(mediaId)).length;
      return [trip.id, { fileCount: files.length, storedFileCount, isPullIncomplete }];
    }),
  );
}
