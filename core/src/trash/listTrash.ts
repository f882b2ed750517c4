import { millisecondsInDay } from 'date-fns/constants';
import { LIMITS } from '../foundation/limits';
import type { AnyRecord } from '../records/recordTypes';
import { queryRecords } from '../storage/recordRows';
import type { RecordStore } from '../storage/RecordStore';

/** Tombstones with an earlier `updatedAt` have left "Recently deleted". */
export function getTrashCutoff(timeMs: number): string {
  return new Date(timeMs - LIMITS.tombstoneDayCount * millisecondsInDay).toISOString();
}

/**
 * Recent tombstones, newest first, with a deleted trip standing for the children that it took along.
 * Also lists live records whose trip is deleted or missing, which sync can produce.
 */
export async function listTrash(store: RecordStore): Promise<AnyRecord[]> {
  const tombstones = await queryRecords(
    store.database,
    `deleted = 1 AND updated_at >= ? AND type <> 'conflict' AND (type = 'trip' OR NOT EXISTS (
      SELECT 1 FROM records AS trip WHERE trip.type = 'trip' AND trip.id = records.trip_id
        AND trip.deleted = 1 AND trip.updated_at = records.updated_at))`,
    [getTrashCutoff(store.clock.getTimeMs())],
  );
  const orphans = await queryRecords(
    store.database,
    `deleted = 0 AND trip_id IN (
      SELECT trip_id FROM records EXCEPT SELECT id FROM records WHERE type = 'trip' AND deleted = 0)`,
  );
  return [...tombstones, ...orphans].sort(
    (left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
  );
}
