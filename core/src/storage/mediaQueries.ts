import type { RecordStore } from './RecordStore';

/** Those of `mediaIds` that no record names, and no local value other than `ignoredKey`. */
export async function findUnreferencedMediaIds(
  store: RecordStore,
  mediaIds: string[],
  ignoredKey: string,
): Promise<string[]> {
  const references = await store.database.queryRows<{ media_id: string }>(
    'SELECT DISTINCT media_id FROM media_references',
  );
  const referencedIds = new Set(references.map(row => row.media_id));
  const localValues = await store.database.queryRows<{ value: string }>(
    'SELECT key || value AS value FROM local_values WHERE key <> ?',
    [ignoredKey],
  );
  const unreferencedIds: string[] = [];
  for (const id of mediaIds) {
    const isReferenced =
      referencedIds.has(id) ||
      localValues.some(({ value }) => value.includes(id)) ||
      (await occursInRecordData(store, id));
    if (!isReferenced) {
      unreferencedIds.push(id);
    }
  }
  return unreferencedIds;
}

/** `media_references` misses the files of the fields and types that only a newer release knows. */
async function occursInRecordData(store: RecordStore, mediaId: string): Promise<boolean> {
  const sql = 'SELECT 1 FROM records WHERE instr(data, ?) > 0 LIMIT 1';
  return (await store.database.queryRows(sql, [mediaId])).length > 0;
}

/** Whether a live record of the trip, other than the trip itself, has the file. */
export async function isMediaInTrip(
  store: RecordStore,
  tripId: string,
  mediaId: string,
): Promise<boolean> {
  const sql = `SELECT 1 FROM media_references CROSS JOIN records USING (type, id)
    WHERE media_references.trip_id = ? AND media_id = ? AND type <> 'trip' AND deleted = 0 LIMIT 1`;
  return (await store.database.queryRows(sql, [tripId, mediaId])).length > 0;
}
