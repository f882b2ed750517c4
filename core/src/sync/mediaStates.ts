import type { RecordStore } from '../storage/RecordStore';
import type { StoreChange, Transaction } from '../storage/Transaction';

const KEY_PREFIX = 'sync.media.';

/** What the server last said about a file. A file without a state has yet to be offered to it. */
export type MediaState = 'stored' | 'account_full' | 'refused' | 'damaged';

const CLEAR_CONDITIONS = {
  all: '1',
  failed: `value <> '"stored"'`,
  inOutbox: `key IN (
    SELECT '${KEY_PREFIX}' || media_id FROM media_references CROSS JOIN outbox USING (type, id))`,
  unreferenced: `key NOT IN (SELECT '${KEY_PREFIX}' || media_id FROM media_references)`,
};

/** The local value under this key changes when the file has been downloaded or uploaded. */
export function getMediaStateKey(mediaId: string): string {
  return KEY_PREFIX + mediaId;
}

export function setMediaState(
  transaction: Transaction,
  mediaId: string,
  state: MediaState | null,
): void {
  transaction.setLocalValue(getMediaStateKey(mediaId), state);
}

export async function readMediaStates(store: RecordStore): Promise<Map<string, MediaState>> {
  const values = await store.listLocalValues<MediaState>(KEY_PREFIX);
  return new Map([...values].map(([key, state]) => [key.slice(KEY_PREFIX.length), state]));
}

export function clearMediaStates(
  transaction: Transaction,
  selection: keyof typeof CLEAR_CONDITIONS,
): void {
  transaction.statements.push({
    sql: `DELETE FROM local_values WHERE key GLOB '${KEY_PREFIX}*' AND ${CLEAR_CONDITIONS[selection]}`,
  });
  transaction.change.localKeys.add(KEY_PREFIX);
}

export function hasClearedMediaStates(change: StoreChange): boolean {
  return change.localKeys.has(KEY_PREFIX);
}
