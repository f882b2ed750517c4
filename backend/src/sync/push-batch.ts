import { HttpStatus } from '@nestjs/common';
import { LIMITS } from '@stopfolio/core/foundation/limits';
import type { RecordKey } from '@stopfolio/core/records/recordTypes';
import { ApiException } from '../common/api-exception';
import { countJsonValues } from '@stopfolio/core/foundation/JsonScanner';
import { issueTimestamp } from './change-timestamps';
import {
  createConflictVersion,
  findMergedEditId,
  isLaterVersion,
  parseStoredVersion,
  assignChangedAt,
  type Rejection,
  type StoredVersion,
  type Version,
} from './record-versions';
import { LOG_ENTRY_BYTE_COUNT, type AccountTransaction, type RecordRow } from './sync.repository';

/** Bounds the server's memory when small pushed records name large stored ones. */
const MAX_LOADED_BYTE_COUNT = 2 * LIMITS.syncRequestByteCount;
/** Only records from before encryption can reach it. */
const MAX_LOADED_VALUE_COUNT = 3 * LIMITS.syncRequestValueCount;
/** Lets a full account still delete records. */
const DELETION_EXTRA_BYTE_COUNT = LIMITS.syncRequestByteCount;

/** Resolves the versions of one push in memory, between one bulk read and one bulk write. */
export class PushBatch {
  private readonly loggedVersionIds = new Set<string>();
  private readonly newVersionIds: string[] = [];
  private readonly storedVersions = new Map<string, StoredVersion>();
  private readonly loadedKeys = new Set<string>();
  private readonly insertedRows = new Map<string, RecordRow>();
  private readonly replacedRows = new Map<string, RecordRow>();
  private readonly responseKeys = new Map<string, RecordKey>();

  constructor(
    private readonly transaction: AccountTransaction,
    private readonly timeMs: number,
    private readonly accountByteLimit: number,
  ) {}

  /** Reads everything that applying `versions` can touch, their conflict records included. */
  async loadVersions(versions: Version[]): Promise<void> {
    await this.readStoredState(versions);
    const hasDuplicateKeys = new Set(versions.map(({ key }) => key)).size < versions.length;
    const possibleLosers = versions.flatMap(version => {
      const stored = this.storedVersions.get(version.key);
      if (!hasDuplicateKeys && this.isConflictFree(version, stored)) {
        return [];
      }
      return stored ? [version, stored] : [version];
    });
    await this.readStoredState([...new Set(possibleLosers)].map(createConflictVersion));
  }

  applyVersion(version: Version): Rejection | null {
    const isLogged = this.loggedVersionIds.has(version.versionId);
    const addsData = !isLogged || this.isNewRevision(version);
    // A full account must not keep its plaintext for want of room.
    const isPlaintext = this.storedVersions.get(version.key)?.isEncrypted === false;
    if (addsData && !(isPlaintext && this.replacesStored(version)) && !this.fitsAccount(version)) {
      return {
        reason: 'account_full',
        message: `the account would exceed its limit (${this.accountByteLimit} bytes)`,
      };
    }
    this.mergeVersion(version);
    if (isLogged && this.storedVersions.get(version.key)?.versionId !== version.versionId) {
      // The response to the first attempt, which held the conflict record, may have been lost.
      const conflict = createConflictVersion(version);
      if (this.storedVersions.has(conflict.key)) {
        this.responseKeys.set(conflict.key, conflict.record);
      }
    }
    return null;
  }

  /** Writes the changes and returns the current state of every record that the push concerned. */
  async saveChanges(): Promise<{ stored: StoredVersion[]; purged: RecordKey[] }> {
    await this.transaction.insertRecords([...this.insertedRows.values()]);
    await this.transaction.replaceRecords([...this.replacedRows.values()]);
    await this.transaction.logVersionIds(this.newVersionIds);
    const stored: StoredVersion[] = [];
    const purged: RecordKey[] = [];
    for (const [key, { type, id }] of this.responseKeys) {
      const version = this.storedVersions.get(key);
      if (version) {
        stored.push(version);
      } else {
        purged.push({ type, id });
      }
    }
    return { stored, purged };
  }

  private async readStoredState(versions: Version[]): Promise<void> {
    if (versions.length === 0) {
      return;
    }
    const versionIds = versions.flatMap(({ versionId, ancestors }) => [versionId, ...ancestors]);
    for (const versionId of await this.transaction.findLoggedVersionIds(versionIds)) {
      this.loggedVersionIds.add(versionId);
    }
    const keys = new Map(versions.map(version => [version.key, getRecordKey(version)]));
    const texts = await this.transaction.findRecords([...keys.values()], MAX_LOADED_BYTE_COUNT);
    if (!texts || countJsonValues(texts) > MAX_LOADED_VALUE_COUNT) {
      throw new ApiException(
        HttpStatus.PAYLOAD_TOO_LARGE,
        'response_too_large',
        `the stored records exceed the limit (${MAX_LOADED_BYTE_COUNT} bytes, ${MAX_LOADED_VALUE_COUNT} values): push fewer at once`,
      );
    }
    for (const json of texts) {
      const stored = parseStoredVersion(json);
      this.storedVersions.set(stored.key, stored);
      this.loadedKeys.add(stored.key);
    }
  }

  private isConflictFree(version: Version, stored: Version | undefined): boolean {
    if (this.loggedVersionIds.has(version.versionId)) {
      return stored?.versionId === version.versionId;
    }
    if ((!stored || stored.record.deleted) && findMergedEditId(version)) {
      return false;
    }
    return (
      !stored || (version.ancestors.includes(stored.versionId) && isLaterVersion(version, stored))
    );
  }

  /** Ciphertext also replaces the plaintext of the same revision. */
  private isNewRevision({ key, versionId, record, isEncrypted }: Version): boolean {
    const stored = this.storedVersions.get(key);
    if (stored?.versionId !== versionId) {
      return false;
    }
    const lead = record.revision - stored.record.revision;
    return lead > 0 || (lead === 0 && isEncrypted && !stored.isEncrypted);
  }

  private replacesStored(version: Version): boolean {
    const stored = this.storedVersions.get(version.key);
    return this.isNewRevision(version) || (stored !== undefined && isLaterVersion(version, stored));
  }

  private fitsAccount({ record, ancestors, byteCount }: Version): boolean {
    const newIdCount = 1 + ancestors.filter(id => !this.loggedVersionIds.has(id)).length;
    const addedByteCount = byteCount + newIdCount * LOG_ENTRY_BYTE_COUNT;
    const extraByteCount = record.deleted ? DELETION_EXTRA_BYTE_COUNT : 0;
    return (
      this.transaction.state.byteCount + addedByteCount <= this.accountByteLimit + extraByteCount
    );
  }

  private mergeVersion(version: Version): void {
    this.responseKeys.set(version.key, version.record);
    if (this.loggedVersionIds.has(version.versionId)) {
      if (this.isNewRevision(version)) {
        this.storeVersion(version);
      }
      return;
    }
    const hasNoNewEdit = this.loggedVersionIds.has(findMergedEditId(version) ?? '');
    this.logVersion(version);
    const stored = this.storedVersions.get(version.key);
    if (hasNoNewEdit && (!stored || stored.record.deleted)) {
      // Only a user's edit restores a deleted or purged record.
      this.mergeVersion(createConflictVersion(version));
      return;
    }
    const [winner, loser] =
      !stored || isLaterVersion(version, stored) ? [version, stored] : [stored, version];
    if (loser && !loser.record.deleted && !winner.ancestors.includes(loser.versionId)) {
      this.mergeVersion(createConflictVersion(loser));
    }
    if (winner === version) {
      this.storeVersion(version);
    }
  }

  private logVersion(version: Version): void {
    for (const versionId of [version.versionId, ...version.ancestors]) {
      if (!this.loggedVersionIds.has(versionId)) {
        this.loggedVersionIds.add(versionId);
        this.newVersionIds.push(versionId);
        this.transaction.state.byteCount += LOG_ENTRY_BYTE_COUNT;
      }
    }
  }

  private storeVersion(version: Version): void {
    const { state } = this.transaction;
    const stored = assignChangedAt(version, issueTimestamp(state, this.timeMs));
    const { changedAt, json, byteCount, isEncrypted } = stored;
    const replaced = this.storedVersions.get(version.key);
    state.byteCount += byteCount - (replaced?.byteCount ?? 0);
    state.needsMediaSweep ||= replaced !== undefined;
    this.storedVersions.set(version.key, stored);
    const { type, id } = getRecordKey(version);
    const rows = this.loadedKeys.has(version.key) ? this.replacedRows : this.insertedRows;
    rows.set(version.key, {
      type,
      id,
      changedAt,
      deleted: version.record.deleted,
      isEncrypted,
      json,
    });
  }
}

function getRecordKey({ record }: Version): RecordKey {
  return { type: record.type, id: record.id.toLowerCase() };
}
