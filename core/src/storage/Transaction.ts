import { v4 as createUuid, v7 as createOrderedUuid } from 'uuid';
import type { SqlDatabase, SqlStatement } from '../foundation/adapters/SqlDatabase';
import { convertZodError } from '../foundation/validation/ValidationError';
import { buildPurgeStatements, buildStoreStatements, queryEnvelopes } from './recordRows';
import {
  getDeclaration,
  type RecordData,
  type RecordEnvelope,
  type RecordInput,
  type RecordType,
  type RecordVersion,
  type StoredRecord,
  type RecordKey,
} from '../records/recordTypes';
import { parseRecordData } from '../records/recordData';

const MAX_ANCESTOR_COUNT = 50;

/** What a committed transaction touched. */
export interface StoreChange {
  recordTypes: Set<string>;
  localKeys: Set<string>;
  /** True when a record entered the outbox. */
  hasOutboxEntries: boolean;
}

/** Identifies the record that an editor opened, in the version that the user saw. */
export interface EditBase extends RecordVersion {
  id: string;
}

/**
 * Collects the statements of one atomic write. Its own methods see its pending records; reads
 * through the store see them only after the commit.
 */
export class Transaction {
  readonly statements: SqlStatement[] = [];
  readonly change: StoreChange = {
    recordTypes: new Set(),
    localKeys: new Set(),
    hasOutboxEntries: false,
  };
  private readonly pendingRecords = new Map<string, RecordEnvelope>();

  constructor(
    private readonly database: SqlDatabase,
    /** The instant of every write in this transaction. */
    readonly timeMs: number,
  ) {}

  /**
   * Adds a record. `id` must not be in use; `saveRecord` handles an id that may be. The default is
   * time-ordered, so that records created together share index pages, here and on the server.
   */
  createRecord<Type extends RecordType>(
    type: Type,
    input: RecordInput<Type>,
    id: string = createOrderedUuid(),
  ): StoredRecord<Type> {
    return this.enqueueRecord({
      type,
      id,
      updatedAt: new Date(this.timeMs).toISOString(),
      versionId: createUuid(),
      ancestors: [],
      revision: 0,
      deleted: false,
      data: validateData(type, input),
      changedAt: null,
    });
  }

  /**
   * Writes an editor's result: a new record without `base`, otherwise a new version that descends
   * from `base`. Fields absent from `input` keep their stored values. Saving over a tombstone
   * restores it, so typed text is not lost to a concurrent delete.
   */
  async saveRecord<Type extends RecordType>(
    type: Type,
    input: RecordInput<Type>,
    base?: EditBase | null,
  ): Promise<StoredRecord<Type>> {
    const stored = base && (await this.findEnvelope({ type, id: base.id }));
    if (!stored) {
      return this.createRecord(type, input, base?.id);
    }
    const data = validateData(type, { ...stored.data, ...input });
    return this.enqueueRecord(await this.buildVersion(stored, { data, deleted: false }, base));
  }

  /** Gives a record these values whether it is live, deleted or absent. */
  async overwriteRecord<Type extends RecordType>(
    type: Type,
    id: string,
    input: RecordInput<Type>,
  ): Promise<StoredRecord<Type>> {
    const stored = await this.findEnvelope({ type, id });
    return stored ? this.saveRecord(type, input, stored) : this.createRecord(type, input, id);
  }

  /** A user's direct edit of the stored version, such as a toggle or a reorder. */
  async updateRecord<Type extends RecordType>(
    type: Type,
    id: string,
    patch: Partial<RecordInput<Type>>,
  ): Promise<StoredRecord<Type>> {
    const stored = await this.getEnvelope({ type, id });
    const data = validateData(type, { ...stored.data, ...patch });
    return this.enqueueRecord(await this.buildVersion(stored, { data }));
  }

  /** Tombstones or restores one record. `minUpdatedAt` is a lower bound for the new `updatedAt`. */
  async setDeleted(
    key: RecordKey,
    deleted: boolean,
    minUpdatedAt?: string,
  ): Promise<RecordEnvelope> {
    const stored = await this.getEnvelope(key);
    const record = await this.buildVersion(stored, { deleted }, stored, minUpdatedAt);
    this.importRecord(record);
    return record;
  }

  /**
   * A background write: sets those fields of `patch` that are null or '' on a live record. Only
   * `revision` advances, so it never wins against a user's edit.
   */
  async fillEmptyFields<Type extends RecordType>(
    type: Type,
    id: string,
    patch: Partial<RecordData<Type>>,
  ): Promise<void> {
    const stored = await this.findEnvelope({ type, id });
    if (!stored || stored.deleted) {
      return;
    }
    const entries = Object.entries(patch).filter(([field]) => (stored.data[field] ?? '') === '');
    if (entries.length > 0) {
      const data = validateData(type, { ...stored.data, ...Object.fromEntries(entries) });
      this.enqueueRecord({ ...stored, data, revision: stored.revision + 1 });
    }
  }

  /** Stores a record from the server unchanged, outside the outbox. */
  storeRemoteRecord(record: RecordEnvelope, { isNew = false } = {}): void {
    this.stageRecord(record, parseRecordData(record.type, record.data), isNew);
  }

  /** Stores a record unchanged, as from a file, and queues it for sync. */
  importRecord(record: RecordEnvelope): void {
    this.storeRemoteRecord(record);
    this.addOutboxEntry(record);
  }

  /** Removes every trace of a record from this device. */
  purgeRecord(key: RecordKey): void {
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

  private async findEnvelope({ type, id }: RecordKey): Promise<RecordEnvelope | undefined> {
    return (
      this.pendingRecords.get(`${type}/${id}`) ??
      (await queryEnvelopes(this.database, 'WHERE type = ? AND id = ?', [type, id]))[0]
    );
  }

  private async getEnvelope(key: RecordKey): Promise<RecordEnvelope> {
    const stored = await this.findEnvelope(key);
    if (!stored) {
      throw new Error(`no record of type (${key.type}) has id (${key.id})`);
    }
    return stored;
  }

  private async buildVersion(
    stored: RecordEnvelope,
    fields: Partial<Pick<RecordEnvelope, 'data' | 'deleted'>>,
    base: RecordVersion = stored,
    minUpdatedAt: string = stored.updatedAt,
  ): Promise<RecordEnvelope> {
    const ancestors = [...base.ancestors, base.versionId];
    // Ancestors of an unsent version are the server's only evidence of what it supersedes.
    const canTrim = ancestors.length > MAX_ANCESTOR_COUNT && !(await this.isInOutbox(stored));
    const updatedAtMs = Math.max(
      this.timeMs,
      Date.parse(stored.updatedAt) + 1,
      Date.parse(minUpdatedAt),
    );
    return {
      ...stored,
      ...fields,
      updatedAt: new Date(updatedAtMs).toISOString(),
      versionId: createUuid(),
      ancestors: canTrim ? ancestors.slice(-MAX_ANCESTOR_COUNT) : ancestors,
      revision: 0,
      changedAt: null,
    };
  }

  private async isInOutbox({ type, id }: RecordKey): Promise<boolean> {
    const rows = await this.database.queryRows('SELECT 1 FROM outbox WHERE type = ? AND id = ?', [
      type,
      id,
    ]);
    return rows.length > 0;
  }

  /** `record.data` is a result of `validateData`. */
  private enqueueRecord<Result>(record: RecordEnvelope): Result {
    this.stageRecord(record, record.data);
    this.addOutboxEntry(record);
    return record as Result;
  }

  private addOutboxEntry(record: RecordKey): void {
    this.statements.push({
      sql: 'INSERT OR REPLACE INTO outbox (type, id) VALUES (?, ?)',
      parameters: [record.type, record.id],
    });
    this.change.hasOutboxEntries = true;
  }

  private stageRecord(
    record: RecordEnvelope,
    validData: Record<string, unknown> | undefined,
    isNew = false,
  ): void {
    this.pendingRecords.set(`${record.type}/${record.id}`, record);
    this.statements.push(...buildStoreStatements(record, validData, isNew));
    this.change.recordTypes.add(record.type);
  }
}

function validateData(type: RecordType, input: unknown): Record<string, unknown> {
  const result = getDeclaration(type).schema.safeParse(input);
  if (!result.success) {
    throw convertZodError(type, result.error);
  }
  return result.data;
}
