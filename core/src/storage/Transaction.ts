import { v7 as createOrderedUuid } from 'uuid';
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
  mergeForeignVersion,
  mergeVersions,
  readStampedData,
  stampEdit,
  type StampedData,
  type VersionContent,
} from '../records/merge/mergeVersions';
import { keepUnknownValues } from '../records/merge/unknownValues';
import { parseRecord } from '../records/recordData';
import {
  getDeclaration,
  type RecordData,
  type RecordEnvelope,
  type RecordInput,
  type RecordKey,
  type RecordType,
  type StoredRecord,
} from '../records/recordTypes';
import { getStamps, setHistories } from '../records/stamps';
import { WriteBatch } from './WriteBatch';

export type { EditBase };
export type { StoreChange } from './WriteBatch';

/** A unit with no value. Its stamp lets a restore outlast the deletion in an older trip file. */
const RESTORATION_UNIT_KEY = '$restored';

/** One atomic write: validates, stamps and merges the edits of records. */
export class Transaction extends WriteBatch {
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
      return parseRecord(
        this.writeFirstVersion({ type, id, data: editedData, ...identity, ...content }),
      );
    }
    const current = requireStampedData(stored);
    const data = keepUnknownValues(type, current.data, editedData);
    const editBase = opened
      ? { ...opened, data: keepUnknownValues(type, current.data, opened.data) }
      : inferBase(current, data);
    return parseRecord(await this.writeEdit(stored, editBase, data));
  }

  /**
   * Merges a version from elsewhere, such as a trip file, as the user's edit. A stored value that
   * it replaces unseen is kept as a conflict. Resolves to null when nothing changes.
   */
  async mergeRecord(version: VersionContent): Promise<RecordEnvelope | null> {
    const other = requireStampedData(version);
    const stored = await this.findEnvelope(version);
    const identity = createVersionIdentity(this.timeMs, [stored, other]);
    if (!stored) {
      return this.writeFirstVersion({ id: version.id, ...identity, ...other });
    }
    const result = mergeForeignVersion(stored, other);
    return result ? this.writeMergeResult(stored, result, identity) : null;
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
    return parseRecord(await this.writeVersion(stored, { ...identity, data, stamps }));
  }

  /** Tombstones or restores one record. */
  async setDeleted(key: RecordKey, deleted: boolean): Promise<RecordEnvelope> {
    const stored = await this.getEnvelope(key);
    const identity = createVersionIdentity(this.timeMs, [stored]);
    const restoration = !deleted &&
      key.type !== 'conflict' && {
        stamps: setHistories(getStamps(stored), [RESTORATION_UNIT_KEY], () => [
          getEditStamp(identity),
        ]),
      };
    return this.writeVersion(stored, { ...identity, ...restoration, deleted });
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

  /** Makes `result` the live version, and keeps what `stored` loses. */
  async writeMergeResult(
    stored: RecordEnvelope,
    result: StampedData,
    identity: VersionIdentity,
  ): Promise<RecordEnvelope> {
    await this.keepLostValues(stored, result);
    const { data, stamps } = result;
    return this.writeVersion(stored, { ...identity, data, stamps, deleted: false });
  }

  /** Queues `replaced` as a conflict if it has a value that `result` has not seen. */
  async keepLostValues(replaced: RecordEnvelope, result: StampedData): Promise<void> {
    const version = readStampedData(replaced);
    if (version && listLostUnits(version, result).length > 0) {
      const conflict = deriveConflict({ ...replaced, stamps: version.stamps });
      if (!(await this.findEnvelope(conflict))) {
        this.importRecord({ ...conflict, changedAt: null });
      }
    }
  }
}

function applyPatch({ type, data }: StampedData, patch: object): StampedData['data'] {
  return keepUnknownValues(type, data, validateData(type, { ...data, ...patch }));
}
