import { millisecondsInDay } from 'date-fns/constants';
import { LIMITS } from '../foundation/limits';
import type { AnyRecord } from '../records/recordTypes';
import { listOrphanedRecords, listTombstonesSince } from '../storage/trashQueries';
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
  const tombstones = await listTombstonesSince(store, getTrashCutoff(store.clock.getTimeMs()));
  const orphans = await listOrphanedRecords(store);
  return [...tombstones, ...orphans].sort(
    (left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
  );
}
