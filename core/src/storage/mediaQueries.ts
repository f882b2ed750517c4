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
  return mediaIds.filter(
    id => !referencedIds.has(id) && !localValues.some(({ value }) => value.includes(id)),
  );
}
