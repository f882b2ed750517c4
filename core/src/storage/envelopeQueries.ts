import type { RecordEnvelope, RecordKey } from '../records/recordTypes';
import { queryEnvelope, queryEnvelopes } from './recordRows';
import type { RecordStore } from './RecordStore';

// These queries include tombstones and the records that only a newer release can read.

export function listEnvelopes(store: RecordStore): Promise<RecordEnvelope[]> {
  return queryEnvelopes(store.database, '');
}

/** A trip and the records that belong to it. */
export function listTripEnvelopes(store: RecordStore, tripId: string): Promise<RecordEnvelope[]> {
  return queryEnvelopes(store.database, 'WHERE trip_id = ?', [tripId]);
}

export function findEnvelope(
  store: RecordStore,
  key: RecordKey,
): Promise<RecordEnvelope | undefined> {
  return queryEnvelope(store.database, key);
}

export async function hasAnyEnvelope(store: RecordStore): Promise<boolean> {
  return (await store.database.queryRows('SELECT 1 FROM records LIMIT 1')).length > 0;
}

export async function getVersionIdsByRecordId(store: RecordStore): Promise<Map<string, string>> {
  const rows = await store.database.queryRows<{ id: string; version_id: string }>(
    'SELECT id, version_id FROM records',
  );
  return new Map(rows.map(row => [row.id, row.version_id]));
}

export async function hasEnvelope(store: RecordStore, key: RecordKey): Promise<boolean> {
  return (await findEnvelope(store, key)) !== undefined;
}
