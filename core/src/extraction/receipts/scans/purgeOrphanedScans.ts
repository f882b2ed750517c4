import type { RecordStore } from '../../../storage/RecordStore';
import { hasEnvelope } from '../../../storage/envelopeQueries';
import { listScans, removeScan } from './receiptScans';

/** Removes the scans of trips that can no longer be restored, which frees their images. */
export async function purgeOrphanedScans(store: RecordStore): Promise<void> {
  for (const scan of await listScans(store)) {
    if (!(await hasEnvelope(store, { type: 'trip', id: scan.tripId }))) {
      await removeScan(store, scan);
    }
  }
}
