import { createInvalidTokenException } from '@stopfolio/backend/src/auth/principal';
import type {
  AccountTransaction,
  RecordRow,
  SyncRepository,
} from '@stopfolio/backend/src/sync/sync.repository';
import { formatRecordKey } from '@stopfolio/core/sync/protocol';
import { Mutex } from 'async-mutex';
import { createSyncTables, type InMemoryTables, type SyncTables } from './InMemoryTables';

export class InMemorySyncRepository implements SyncRepository {
  private readonly mutex = new Mutex();

  constructor(private readonly tables: InMemoryTables) {}

  runTransaction<Result>(
    accountId: string,
    action: (transaction: AccountTransaction) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      const entry = this.tables.get(accountId);
      if (!entry) {
        throw createInvalidTokenException();
      }
      const draft = createSyncTables(entry.sync);
      const result = await action(createTransaction(draft));
      draft.checkpoints.add(draft.state.checkpoint);
      entry.sync = draft;
      return result;
    });
  }

  async listAccountIdsWithTombstones(maxChangedAt: number): Promise<string[]> {
    return [...this.tables.values()]
      .filter(entry => listTombstones(entry.sync, maxChangedAt).length > 0)
      .map(entry => entry.account.id);
  }
}

function listRecordsByChange({ records }: SyncTables): RecordRow[] {
  return [...records.values()].sort((left, right) => left.changedAt - right.changedAt);
}

function listTombstones(tables: SyncTables, maxChangedAt: number): RecordRow[] {
  return listRecordsByChange(tables).filter(row => row.deleted && row.changedAt <= maxChangedAt);
}

function countBytes(rows: RecordRow[]): number {
  return rows.reduce((total, row) => total + Buffer.byteLength(row.json), 0);
}

function createTransaction(tables: SyncTables): AccountTransaction {
  const { state, checkpoints, versionIds, records, media } = tables;
  const saveRecords = async (rows: RecordRow[]): Promise<void> =>
    rows.forEach(row => records.set(formatRecordKey(row), row));
  return {
    state,
    hasCheckpoint: async checkpoint => checkpoints.has(checkpoint),
    findLoggedVersionIds: async ids => ids.filter(id => versionIds.has(id)),
    logVersionIds: async ids => ids.forEach(id => versionIds.add(id)),
    findRecords: async (keys, maxByteCount) => {
      const rows = keys.flatMap(key => records.get(formatRecordKey(key)) ?? []);
      return countBytes(rows) <= maxByteCount ? rows.map(row => row.json) : null;
    },
    insertRecords: saveRecords,
    replaceRecords: saveRecords,
    readRecordPage: async (since, limits) => {
      const candidates = listRecordsByChange(tables).filter(row => row.changedAt > since);
      let byteCount = 0;
      const rows = candidates
        .slice(0, limits.recordCount)
        .filter(row => (byteCount += countBytes([row])) <= limits.byteCount);
      return {
        joinedJson: rows.map(row => row.json).join(','),
        nextCursor: rows.length < candidates.length ? (rows.at(-1)?.changedAt ?? null) : null,
      };
    },
    countPlaintextRecords: async () => [...records.values()].filter(row => !row.isEncrypted).length,
    deleteTombstones: async maxChangedAt => {
      const rows = listTombstones(tables, maxChangedAt);
      rows.forEach(row => records.delete(formatRecordKey(row)));
      const lastRow = rows.at(-1);
      return lastRow ? { maxChangedAt: lastRow.changedAt, byteCount: countBytes(rows) } : null;
    },
    listMedia: async ids => ids?.flatMap(id => media.get(id) ?? []) ?? [...media.values()],
    saveMedia: async row => void media.set(row.id, row),
    deleteMedia: async ids => ids.forEach(id => media.delete(id)),
  };
}
