import { STORAGE_KEYS } from '../foundation/adapters/KeyValueStore';
import type { RecordStore } from '../storage/RecordStore';
import type { Transaction } from '../storage/Transaction';
import { clearDamagedKeys } from './damagedRecords';
import { clearMediaStates } from './mediaStates';
import type { SyncContext } from './SyncContext';

export const LAST_SYNC_TIME_KEY = 'sync.completedAtMs';
const POSITION_KEY = 'sync.position';

/** How far this device has followed the account's history. */
export interface SyncPosition {
  cursor: number;
  checkpoint: number;
  purgedThrough: number;
  /** True until the last page of a pull is stored. */
  hasMore: boolean;
}

const INITIAL_POSITION: SyncPosition = {
  cursor: 0,
  checkpoint: 0,
  purgedThrough: 0,
  hasMore: true,
};

/** Joining an account stores a position, and only erasing the device removes it. */
export async function hasJoinedAccount(store: RecordStore): Promise<boolean> {
  return (await store.getLocalValue(POSITION_KEY)) !== null;
}

export async function readStoredPosition(store: RecordStore): Promise<SyncPosition> {
  return (await store.getLocalValue<SyncPosition>(POSITION_KEY)) ?? INITIAL_POSITION;
}

/** Takes the lesser of the cursor's two copies: an OS backup can restore them separately. */
export async function loadPosition({ store, keyValueStore }: SyncContext): Promise<SyncPosition> {
  const position = await readStoredPosition(store);
  const cursorCopy = Number(await keyValueStore.getItem(STORAGE_KEYS.syncCursor)) || 0;
  return { ...position, cursor: Math.min(position.cursor, cursorCopy) };
}

export function savePosition(transaction: Transaction, position: SyncPosition): void {
  transaction.setLocalValue(POSITION_KEY, position);
}

/** Call it after the transaction that saved `position` has committed. */
export function saveCursorCopy(context: SyncContext, position: SyncPosition): Promise<void> {
  return context.keyValueStore.setItem(STORAGE_KEYS.syncCursor, String(position.cursor));
}

export function enqueueAllRecords(transaction: Transaction): void {
  transaction.statements.push({
    sql: 'INSERT OR REPLACE INTO outbox (type, id) SELECT type, id FROM records',
  });
}

/** Starts over against a server that may hold nothing of this device. Deletes no record. */
export function resetSync(transaction: Transaction): void {
  enqueueAllRecords(transaction);
  clearMediaStates(transaction, 'all');
  clearDamagedKeys(transaction);
  savePosition(transaction, INITIAL_POSITION);
  transaction.setLocalValue(LAST_SYNC_TIME_KEY, null);
}
