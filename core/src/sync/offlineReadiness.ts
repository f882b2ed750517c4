import type { SyncDependencies } from './SyncContext';
import { readStoredPosition } from './syncPosition';

export interface OfflineReadiness {
  fileCount: number;
  storedFileCount: number;
  /** False while a file is absent, or a pull that may name more files is incomplete. */
  isReady: boolean;
}

/** The readiness of every live trip, by trip id. Documents of all trips count for each. */
export async function readOfflineReadiness({
  store,
  fileStore,
}: Pick<SyncDependencies, 'store' | 'fileStore'>): Promise<Record<string, OfflineReadiness>> {
  const { hasMore, cursor } = await readStoredPosition(store);
  const isPullIncomplete = hasMore && cursor > 0;
  const trips = await store.listRecords('trip');
  const references = await store.database.queryRows<{ mediaId: string; tripId: string | null }>(
    `SELECT DISTINCT media_id AS mediaId, records.trip_id AS tripId
     FROM media_references JOIN records USING (type, id) WHERE deleted = 0 AND type <> 'conflict'`,
  );
  const fileIds = new Set(await fileStore.listFileIds());
  return Object.fromEntries(
    trips.map(trip => {
      const files = references.filter(({ tripId }) => tripId === null || tripId === trip.id);
      const storedFileCount = files.filter(({ mediaId }) => fileIds.has(mediaId)).length;
      const isReady = !isPullIncomplete && storedFileCount === files.length;
      return [trip.id, { fileCount: files.length, storedFileCount, isReady }];
    }),
  );
}
