import { Mutex } from 'async-mutex';
import type { Clock } from '../foundation/adapters/Clock';
import type { SqlDatabase } from '../foundation/adapters/SqlDatabase';
import { ListenerSet } from '../foundation/async/ListenerSet';
import type { RecordType, StoredRecord } from '../records/recordTypes';
import { migrateDatabase } from './migrations';
import { queryRecords } from './recordRows';
import { Transaction, type StoreChange } from './Transaction';

/** The device's database: synced records, and local values that never leave the device. */
export class RecordStore {
  private readonly writeMutex = new Mutex();
  private isClosed = false;
  private readonly listeners = new ListenerSet<StoreChange>();

  constructor(
    readonly database: SqlDatabase,
    readonly clock: Clock,
  ) {}

  /** Resolves to null when the record is absent or deleted. */
  async getRecord<Type extends RecordType>(
    type: Type,
    id: string,
  ): Promise<StoredRecord<Type> | null> {
    const [record] = await this.queryLiveRecords(type, 'AND id = ?', [id]);
    return record ?? null;
  }

  /** Live records in no defined order: all of `type`, one trip's, or (`null`) those of no trip. */
  listRecords<Type extends RecordType>(
    type: Type,
    tripId?: string | null,
  ): Promise<StoredRecord<Type>[]> {
    if (typeof tripId === 'string') {
      return this.queryLiveRecords(type, 'AND trip_id = ?', [tripId]);
    }
    return this.queryLiveRecords(type, tripId === null ? 'AND trip_id IS NULL' : '', []);
  }

  async getLocalValue<Value>(key: string): Promise<Value | null> {
    const [row] = await this.database.queryRows<{ value: string }>(
      'SELECT value FROM local_values WHERE key = ?',
      [key],
    );
    return row ? JSON.parse(row.value) : null;
  }

  async listLocalValues<Value>(keyPrefix: string): Promise<Map<string, Value>> {
    const rows = await this.database.queryRows<{ key: string; value: string }>(
      'SELECT key, value FROM local_values WHERE key >= ? AND key < ?',
      [keyPrefix, `${keyPrefix}\u{10ffff}`],
    );
    return new Map(rows.map(row => [row.key, JSON.parse(row.value)]));
  }

  /** Stores a JSON value; null removes the key. */
  setLocalValue(key: string, value: unknown): Promise<void> {
    return this.runTransaction(transaction => transaction.setLocalValue(key, value));
  }

  /**
   * Runs `buildStatements` with no other writer active, then commits its statements atomically and notifies
   * the subscribers. Nothing is written if `buildStatements` throws. Calls must not be nested.
   */
  async runTransaction<Result>(
    buildStatements: (transaction: Transaction) => Result | Promise<Result>,
  ): Promise<Result> {
    const transaction = new Transaction(this.database, this.clock.getTimeMs());
    const result = await this.writeMutex.runExclusive(async () => {
      if (this.isClosed) {
        throw new Error('runTransaction was called after closeStore');
      }
      const builtResult = await buildStatements(transaction);
      if (transaction.statements.length > 0) {
        await this.database.executeBatch(transaction.statements);
      }
      return builtResult;
    });
    if (transaction.statements.length > 0) {
      this.listeners.emitEvent(transaction.change);
    }
    return result;
  }

  /** Waits for the active transaction and refuses every later one. */
  async closeStore(): Promise<void> {
    this.isClosed = true;
    await this.writeMutex.waitForUnlock();
  }

  /** Returns the function that unsubscribes. */
  subscribeToChanges(listener: (change: StoreChange) => void): () => void {
    return this.listeners.addListener(listener);
  }

  private async queryLiveRecords<Type extends RecordType>(
    type: Type,
    condition: string,
    parameters: string[],
  ): Promise<StoredRecord<Type>[]> {
    const records = await queryRecords(this.database, `type = ? AND deleted = 0 ${condition}`, [
      type,
      ...parameters,
    ]);
    return records as StoredRecord<Type>[];
  }
}

export async function openRecordStore(database: SqlDatabase, clock: Clock): Promise<RecordStore> {
  await migrateDatabase(database);
  return new RecordStore(database, clock);
}
