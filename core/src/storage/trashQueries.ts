import type { AnyRecord, RecordKey } from '../records/recordTypes';
import { queryRecords } from './recordRows';
import type { RecordStore } from './RecordStore';

/** Tombstones from the ISO instant `cutoff` on, except conflicts and those deleted with their trip. */
export function listTombstonesSince(store: RecordStore, cutoff: string): Promise<AnyRecord[]> {
  return queryRecords(
    store.database,
    `deleted = 1 AND updated_at >= ? AND type <> 'conflict' AND (type = 'trip' OR NOT EXISTS (
      SELECT 1 FROM records AS trip WHERE trip.type = 'trip' AND trip.id = records.trip_id
        AND trip.deleted = 1 AND trip.updated_at = records.updated_at))`,
    [cutoff],
  );
}

export function listTombstoneKeysBefore(store: RecordStore, cutoff: string): Promise<RecordKey[]> {
  const sql = 'SELECT type, id FROM records WHERE deleted = 1 AND updated_at < ?';
  return store.database.queryRows(sql, [cutoff]);
}

/** Live records whose trip is deleted or missing. */
export function listOrphanedRecords(store: RecordStore): Promise<AnyRecord[]> {
  return queryRecords(
    store.database,
    `deleted = 0 AND trip_id IN (
      SELECT trip_id FROM records EXCEPT SELECT id FROM records WHERE type = 'trip' AND deleted = 0)`,
  );
}

export interface PurgedRecord extends RecordKey {
  updatedAt: string;
}

/** The deletions in a trip that are too old to have a tombstone. */
export function listPurgedRecords(store: RecordStore, tripId: string): Promise<PurgedRecord[]> {
  const sql = 'SELECT type, id, updated_at AS updatedAt FROM purged_records WHERE trip_id = ?';
  return store.database.queryRows(sql, [tripId]);
}
