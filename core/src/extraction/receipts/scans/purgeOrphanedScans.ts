import type { RecordStore } from '../../../storage/RecordStore';
import { queryEnvelopes } from '../../../storage/recordRows';
import { listScans, removeScan } from './receiptScans';

/** Removes the scans of trips that can no longer be restored, which frees their images. */
export async function purgeOrphanedScans(store: RecordStore): Promise<void> {
  for (const scan of await listScans(store)) {
    const trips = await queryEnvelopes(store.database, 'WHERE type = ? AND id = ?', [
      'trip',
      scan.tripId,
    ]);
    if (trips.length === 0) {
      await removeScan(store, scan);
    }
  }
}
