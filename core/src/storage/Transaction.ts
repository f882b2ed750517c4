import { v7 as createOrderedUuid } from 'uuid';
import type { SqlDatabase, SqlStatement } from '../foundation/adapters/SqlDatabase';
import { deriveConflict } from '../records/derivedVersions';
import { createEmptyBase, inferBase, type EditBase } from '../records/merge/editBase';
import {
  createVersionIdentity,
  getEditStamp,
  requireStampedData,
  validateData,
  type VersionIdentity,
} from '../records/merge/editedVersions';
import {
  listLostUnits,
  mergeVersions,
  stampEdit,
  type StampedData,
  type VersionContent,
} from '../records/merge/mergeVersions';
import { keepUnknownValues } from '../records/merge/unknownValues';
import { parseRecordData } from '../records/recordData';
import {
  getDeclaration,
  type Conflict,
  type RecordData,
  type RecordEnvelope,
  type RecordInput,
  type RecordType,
  type StoredRecord,
  type RecordKey,
} from '../records/recordTypes';
import { getNewestStampTimeMs, getStamps } from '../records/stamps';
import {
  buildPurgeStatements,
  buildStoreStatements,
  queryEnvelope,
  queryRecords,
} from './recordRows';

export type { EditBase };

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
export class Transaction {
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

  /**
   * Adds a record. `id` must not be in use; `saveRecord` handles an id that may be. The default is
   * time-ordered, so that records created together share index pages, here and on the server.
   */
  createRecord<Type extends RecordType>(
    type: Type,
    input: RecordInput<Type>,
    id: string = createOrderedUuid(),
  ): StoredRecord<Type> {
    const identity = createVersionIdentity(this.timeMs, []);
    const data = validateData(type, input);
    const content = getDeclaration(type).isSingleton
      ? stampEdit(
          requireStampedData({ type, ...createEmptyBase(id) }),
          data,
          getEditStamp(identity),
        )
      : { type, data };
    return this.writeFirstVersion({ id, ...identity, ...content }, data) as StoredRecord<Type>;
  }

  /**
   * Writes an editor's result: a new record without `base`, otherwise the units in which `input`
   * differs from `base`. A stored value that they replace and `base` lacks is kept as a conflict.
   * Saving over a tombstone restores it, so typed text is not lost to a concurrent delete.
   */
  async saveRecord<Type extends RecordType>(
    type: Type,
    input: RecordInput<Type>,
    base?: EditBase | null,
  ): Promise<StoredRecord<Type>> {
    if (!base) {
      return this.createRecord(type, input);
    }
    const { id, updatedAt, data: baseData } = base;
    const stored = await this.findEnvelope({ type, id });
    const opened =
      updatedAt && baseData
        ? requireStampedData({ ...base, type, updatedAt, data: baseData })
        : undefined;
    const editedData = validateData(type, { ...(baseData ?? stored?.data), ...input });
    if (!stored) {
      const identity = createVersionIdentity(this.timeMs, [base]);
      const content = opened && stampEdit(opened, editedData, getEditStamp(identity));
      return readRecord(
        this.writeFirstVersion({ type, id, data: editedData, ...identity, ...content }),
      );
    }
    const current = requireStampedData(stored);
    const data = keepUnknownValues(type, current.data, editedData);
    const editBase = opened
      ? { ...opened, data: keepUnknownValues(type, current.data, opened.data) }
      : inferBase(current, data);
    return readRecord(await this.writeEdit(stored, editBase, data));
  }

  /**
   * Merges a version from elsewhere, such as a trip file, as the user's edit. A stored value that
   * it replaces unseen is kept as a conflict. A deleted record returns only for an edit later than
   * the deletion. Resolves to null when nothing changes.
   */
  async mergeRecord(version: VersionContent): Promise<RecordEnvelope | null> {
    const other = requireStampedData(version);
    const stored = await this.findEnvelope(version);
    const identity = createVersionIdentity(this.timeMs, [stored, other]);
    if (!stored) {
      return this.writeFirstVersion({ id: version.id, ...identity, ...other });
    }
    const current = requireStampedData(stored);
    const result = mergeVersions(current, other);
    const staysDeleted =
      stored.deleted && getNewestStampTimeMs(other.stamps) <= Date.parse(stored.updatedAt);
    return result === current || staysDeleted
      ? null
      : this.writeMergeResult(stored, result, identity);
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
    const current = requireStampedData(stored);
    const identity = createVersionIdentity(this.timeMs, [stored]);
    const { data, stamps } = stampEdit(current, applyPatch(current, patch), getEditStamp(identity));
    return readRecord(await this.writeVersion(stored, { ...identity, data, stamps }));
  }

  /** Tombstones or restores one record. */
  async setDeleted(key: RecordKey, deleted: boolean): Promise<RecordEnvelope> {
    const stored = await this.getEnvelope(key);
    return this.writeVersion(stored, { ...createVersionIdentity(this.timeMs, [stored]), deleted });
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
      const data = applyPatch(requireStampedData(stored), Object.fromEntries(entries));
      this.importRecord({ ...stored, data, revision: stored.revision + 1 });
    }
  }

  /** Stamps the change from `base` to `data`, and merges it into `stored`. */
  async writeEdit(
    stored: RecordEnvelope,
    base: StampedData,
    data: StampedData['data'],
  ): Promise<RecordEnvelope> {
    const current = requireStampedData(stored);
    const identity = createVersionIdentity(this.timeMs, [stored, base]);
    const result = mergeVersions(current, stampEdit(base, data, getEditStamp(identity)));
    return result === current && !stored.deleted
      ? stored
      : this.writeMergeResult(stored, result, identity);
  }

  /** Makes `result` the live version. If `stored` loses a value, it first becomes a conflict. */
  async writeMergeResult(
    stored: RecordEnvelope,
    result: StampedData,
    identity: VersionIdentity,
  ): Promise<RecordEnvelope> {
    const current = requireStampedData(stored);
    if (listLostUnits(current, result).length > 0) {
      const conflict = deriveConflict({ ...stored, stamps: current.stamps });
      if (!(await this.findEnvelope(conflict))) {
        this.importRecord({ ...conflict, changedAt: null });
      }
    }
    const { data, stamps } = result;
    return this.writeVersion(stored, { ...identity, data, stamps, deleted: false });
  }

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
    this.importRecord(record);
    return record;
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

  private writeFirstVersion(
    content: VersionContent,
    validData = parseRecordData(content.type, content.data),
  ): RecordEnvelope {
    const record = { ...content, ancestors: [], revision: 0, deleted: false, changedAt: null };
    this.stageRecord(record, validData);
    this.addOutboxEntry(record);
    return record;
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

function applyPatch({ type, data }: StampedData, patch: object): StampedData['data'] {
  return keepUnknownValues(type, data, validateData(type, { ...data, ...patch }));
}

function readRecord<Type extends RecordType>(record: RecordEnvelope): StoredRecord<Type> {
  return { ...record, data: parseRecordData(record.type, record.data) } as StoredRecord<Type>;
}
