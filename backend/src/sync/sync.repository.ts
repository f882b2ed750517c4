import type { RecordKey } from '@stopfolio/core/records/recordTypes';

/** What a logged version id or checkpoint counts towards the account's limit: its row and index. */
export const LOG_ENTRY_BYTE_COUNT = 128;

export interface AccountSyncState {
  /** The newest change timestamp. */
  checkpoint: number;
  purgedThrough: number;
  /** The size of all records, log entries and media files. */
  byteCount: number;
  /** True while the account may have a file that no record refers to. */
  needsMediaSweep: boolean;
}

export interface RecordRow extends RecordKey {
  changedAt: number;
  deleted: boolean;
  isEncrypted: boolean;
  /** The record as sent to clients. JSON escapes line breaks, NUL and lone surrogates. */
  json: string;
}

export interface RecordPage {
  /** The `json` of each record in order of `changedAt`, separated by commas. */
  joinedJson: string;
  /** The `changedAt` of the last record; null when no page follows. */
  nextCursor: number | null;
}

export interface PageLimits {
  recordCount: number;
  byteCount: number;
}

export interface PurgeResult {
  maxChangedAt: number;
  byteCount: number;
}

export interface MediaRow {
  id: string;
  /** Unique to one upload, so that deleting an old file can never remove a newer one. */
  fileName: string;
  byteCount: number;
  uploadedAt: number;
  isEncrypted: boolean;
}

/** One account's data, in a transaction that holds its row lock. All ids are in lower case. */
export interface AccountTransaction {
  /** Changes are saved at commit, and a new `checkpoint` is logged. */
  readonly state: AccountSyncState;
  hasCheckpoint(checkpoint: number): Promise<boolean>;
  findLoggedVersionIds(versionIds: string[]): Promise<string[]>;
  /** None of `versionIds` may be logged already. */
  logVersionIds(versionIds: string[]): Promise<void>;
  /** The `json` of each stored record, or null when together they exceed `maxByteCount`. */
  findRecords(keys: RecordKey[], maxByteCount: number): Promise<string[] | null>;
  insertRecords(rows: RecordRow[]): Promise<void>;
  replaceRecords(rows: RecordRow[]): Promise<void>;
  readRecordPage(since: number, limits: PageLimits): Promise<RecordPage>;
  countPlaintextRecords(): Promise<number>;
  /** Deletes the oldest first, and may leave some for the next call. Null when no tombstone is that old. */
  deleteTombstones(maxChangedAt: number): Promise<PurgeResult | null>;
  /** All of the account's media, or only those of `mediaIds`. */
  listMedia(mediaIds?: string[]): Promise<MediaRow[]>;
  saveMedia(row: MediaRow): Promise<void>;
  deleteMedia(mediaIds: string[]): Promise<void>;
}

export abstract class SyncRepository {
  /** Commits only if `action` resolves. Rejects with a 401 when the account does not exist. */
  abstract runTransaction<Result>(
    accountId: string,
    action: (transaction: AccountTransaction) => Promise<Result>,
  ): Promise<Result>;
  abstract listAccountIdsWithTombstones(maxChangedAt: number): Promise<string[]>;
}
