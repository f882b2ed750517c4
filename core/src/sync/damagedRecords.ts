import { RecordStore } from '../storage/RecordStore';
import { Transaction } from '../storage/Transaction';
import { formatRecordKey } from './protocol';
import type { IncomingRecords } from './wireCodec';

const DAMAGED_KEYS_KEY = 'sync.damagedRecords';

/** The `formatRecordKey` of each record whose version on the server failed to decrypt. */
export async function listDamagedKeys(store: RecordStore): Promise<string[]> {
  return (await store.getLocalValue<string[]>(DAMAGED_KEYS_KEY)) ?? [];
}

export async function updateDamagedKeys(
  store: RecordStore,
  transaction: Transaction,
  { records, damagedKeys }: IncomingRecords,
): Promise<void> {
  const keys = new Set([...(await listDamagedKeys(store)), ...damagedKeys]);
  if (keys.size > 0) {
    records.forEach(record => keys.delete(formatRecordKey(record)));
    transaction.setLocalValue(DAMAGED_KEYS_KEY, [...keys]);
  }
}

export function clearDamagedKeys(transaction: Transaction): void {
  transaction.setLocalValue(DAMAGED_KEYS_KEY, null);
}
