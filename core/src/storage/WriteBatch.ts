import type { SqlDatabase, SqlStatement } from '../foundation/adapters/SqlDatabase';
import type { VersionIdentity } from '../records/merge/editedVersions';
import type { VersionContent } from '../records/merge/mergeVersions';
import { parseRecordData } from '../records/recordData';
import type { Conflict, RecordEnvelope, RecordKey } from '../records/recordTypes';
import { getStamps } from '../records/stamps';
import {
  buildDereferenceStatements,
  buildPurgeStatements,
  buildStoreStatements,
  queryEnvelope,
  queryRecords,
  type StoreOptions,
} from './recordRows';

const MAX_ANCESTOR_COUNT = 50;

/** What a committed transaction touched. */
export interface StoreChange {
  recordTypes: Set<string>;
  localKeys: Set<string>;
  /** True when a record entered the outbox. */
  hasOutboxEntries: boolean;
}

type VersionFields = VersionIdentity & Partial<Pick<RecordEnvelope, 'data' | 'stamps' | 'deleted'>>;

/**
 * Collects the statements of one atomic write. Its own methods see its pending records; reads
 * through the store see them only after the commit.
 */
export class WriteBatch {
  readonly statements: SqlStatement[] = [];
  readonly change: StoreChange = {
    recordTypes: new Set(),
    localKeys: new Set(),
    hasOutboxEntries: false,
  };
  /** A purged record's entry is undefined. */
  private readonly pendingRecords = new Map<string, RecordEnvelope | undefined>();

  constructor(
    private readonly database: SqlDatabase,
    /** The instant of every write in this transaction. */
    readonly timeMs: number,
  ) {}

  /** Queues a descendant of `stored`. */
  async writeVersion(stored: RecordEnvelope, fields: VersionFields): Promise<RecordEnvelope> {
    const ancestors = [...stored.ancestors, stored.versionId];
    // Ancestors of an unsent version are the server's only evidence of what it supersedes.
    const canTrim = ancestors.length > MAX_ANCESTOR_COUNT && !(await this.isInOutbox(stored));
    const record = {
      ...stored,
      ...(stored.type !== 'conflict' && { stamps: getStamps(stored) }),
      ...fields,
      ancestors: canTrim ? ancestors.slice(-MAX_ANCESTOR_COUNT) : ancestors,
      revision: 0,
      changedAt: null,
    };
    this.statements.push(...buildDereferenceStatements(stored));
    this.importRecord(record);
    return record;
  }

  /** Stores a record from the server unchanged, outside the outbox. */
  storeRemoteRecord(record: RecordEnvelope, options?: StoreOptions): void {
    this.stageRecord(record, parseRecordData(record.type, record.data), options);
  }

  /** Stores a record unchanged, as from a file, and queues it for sync. */
  importRecord(record: RecordEnvelope): void {
    this.storeRemoteRecord(record);
    this.addOutboxEntry(record);
  }

  /** Removes every trace of a record from this device. */
  purgeRecord(key: RecordKey): void {
    this.pendingRecords.set(`${key.type}/${key.id}`, undefined);
    this.statements.push(...buildPurgeStatements(key));
    this.change.recordTypes.add(key.type);
  }

  /** Stores a device-local JSON value; null removes the key. */
  setLocalValue(key: string, value: unknown): void {
    this.statements.push(
      value === null
        ? { sql: 'DELETE FROM local_values WHERE key = ?', parameters: [key] }
        : {
            sql: 'INSERT OR REPLACE INTO local_values VALUES (?, ?)',
            parameters: [key, JSON.stringify(value)],
          },
    );
    this.change.localKeys.add(key);
  }

  /** The live conflicts. */
  async listConflicts(): Promise<Conflict[]> {
    const committed = await queryRecords(this.database, "type = 'conflict' AND deleted = 0");
    const pending = [...this.pendingRecords.values()].flatMap(record => {
      const isLiveConflict = record?.type === 'conflict' && !record.deleted;
      const data = isLiveConflict && parseRecordData(record.type, record.data);
      return data ? [{ ...record, data }] : [];
    });
    return [
      ...committed.filter(({ type, id }) => !this.pendingRecords.has(`${type}/${id}`)),
      ...pending,
    ] as Conflict[];
  }

  async findEnvelope({ type, id }: RecordKey): Promise<RecordEnvelope | undefined> {
    return this.pendingRecords.has(`${type}/${id}`)
      ? this.pendingRecords.get(`${type}/${id}`)
      : queryEnvelope(this.database, { type, id });
  }

  async getEnvelope(key: RecordKey): Promise<RecordEnvelope> {
    const stored = await this.findEnvelope(key);
    if (!stored) {
      throw new Error(`no record of type (${key.type}) has id (${key.id})`);
    }
    return stored;
  }

  private async isInOutbox({ type, id }: RecordKey): Promise<boolean> {
    const rows = await this.database.queryRows('SELECT 1 FROM outbox WHERE type = ? AND id = ?', [
      type,
      id,
    ]);
    return rows.length > 0;
  }

  protected writeFirstVersion(
    content: VersionContent,
    validData = parseRecordData(content.type, content.data),
  ): RecordEnvelope {
    const record = { ...content, ancestors: [], revision: 0, deleted: false, changedAt: null };
    this.stageRecord(record, validData);
    this.addOutboxEntry(record);
    return record;
  }

  addOutboxEntry(record: RecordKey): void {
    this.statements.push({
      sql: 'INSERT OR REPLACE INTO outbox (type, id) VALUES (?, ?)',
      parameters: [record.type, record.id],
    });
    this.change.hasOutboxEntries = true;
  }

  private stageRecord(
    record: RecordEnvelope,
    validData: Record<string, unknown> | undefined,
    options?: StoreOptions,
  ): void {
    this.pendingRecords.set(`${record.type}/${record.id}`, record);
    this.statements.push(...buildStoreStatements(record, validData, options));
    this.change.recordTypes.add(record.type);
  }
}
