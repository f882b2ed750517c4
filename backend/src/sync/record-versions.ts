import { LIMITS } from '@stopfolio/core/foundation/limits';
import { deriveConflict, isDerivedId } from '@stopfolio/core/records/derivedVersions';
import { idSchema } from '@stopfolio/core/records/fieldSchemas';
import {
  formatRecordKey,
  isCiphertext,
  loserHeaderSchema,
  pushedRecordSchema,
  type PushedRecord,
  type RejectionReason,
} from '@stopfolio/core/sync/protocol';
import * as z from 'zod';
import { describeIssues } from '../common/describe-issues';
import { OVERSIZED_ITEM } from '../http/request-body';

/** A conflict record wraps a record of up to the full limit, and is pushed back when dismissed. */
const CONFLICT_OVERHEAD_BYTE_COUNT = 4096;
/** The loser of a conflict can itself be a conflict. */
const MAX_CONFLICT_DEPTH = 16;

const compiledRecordSchema = z.compile(pushedRecordSchema);
const compiledIdSchema = z.compile(idSchema);

/** A record with its serialization, and its ids in the lower case that the server compares. */
export interface Version {
  key: string;
  versionId: string;
  ancestors: string[];
  record: PushedRecord;
  /** False for a record from before encryption, and for a conflict that is derived from one. */
  isEncrypted: boolean;
  json: string;
  byteCount: number;
}

export interface StoredVersion extends Version {
  changedAt: number;
}

export interface Rejection {
  reason: RejectionReason;
  message: string;
}

function createVersion(record: PushedRecord, json = JSON.stringify(record)): Version {
  return {
    key: formatRecordKey(record),
    versionId: record.versionId.toLowerCase(),
    ancestors: record.ancestors.map(versionId => versionId.toLowerCase()),
    record,
    isEncrypted: hasCiphertext(record),
    json,
    byteCount: Buffer.byteLength(json),
  };
}

function hasCiphertext({ type, data }: Pick<PushedRecord, 'type' | 'data'>, depth = 0): boolean {
  if (type !== 'conflict') {
    return isCiphertext(data);
  }
  const loser = loserHeaderSchema.safeParse(data).data;
  return loser !== undefined && depth < MAX_CONFLICT_DEPTH && hasCiphertext(loser, depth + 1);
}

export function parseStoredVersion(json: string): StoredVersion {
  const record = JSON.parse(json);
  return { ...createVersion(record, json), changedAt: record.changedAt };
}

export function assignChangedAt(version: Version, changedAt: number): StoredVersion {
  const { key, versionId, ancestors, record, isEncrypted } = version;
  const suffix = `,"changedAt":${changedAt}`;
  const json = `${version.json.slice(0, -1)}${suffix}}`;
  const byteCount = version.byteCount + suffix.length;
  return { key, versionId, ancestors, record, isEncrypted, json, byteCount, changedAt };
}

export function parseVersion(input: unknown): Version | Rejection {
  if (input === OVERSIZED_ITEM) {
    return {
      reason: 'record_too_large',
      message: `the record exceeds the limit (${LIMITS.recordValueCount} JSON values)`,
    };
  }
  // The record's schema would build an issue for each invalid id.
  for (const field of ['ancestors', 'mediaIds']) {
    const ids = Object(input)[field];
    if (Array.isArray(ids) && ids.some(id => !compiledIdSchema.safeParse(id).success)) {
      return { reason: 'invalid_record', message: `${field}: each must be a UUID` };
    }
  }
  const { data: record, error } = compiledRecordSchema.safeParse(input);
  if (!record) {
    return { reason: 'invalid_record', message: describeIssues(error) };
  }
  if (!hasCiphertext(record)) {
    return { reason: 'invalid_record', message: 'data: must be ciphertext' };
  }
  const version = createVersion(record);
  const overheadByteCount = record.type === 'conflict' ? CONFLICT_OVERHEAD_BYTE_COUNT : 0;
  if (version.byteCount > LIMITS.encryptedRecordByteCount + overheadByteCount) {
    return {
      reason: 'record_too_large',
      message: `record size (${version.byteCount} bytes) exceeds the limit (${LIMITS.encryptedRecordByteCount} bytes)`,
    };
  }
  return version;
}

/** A merge keeps the `updatedAt` of the version that it extends, so a descendant wins a tie. */
export function isLaterVersion(version: Version, other: Version): boolean {
  const differenceMs = Date.parse(version.record.updatedAt) - Date.parse(other.record.updatedAt);
  return differenceMs === 0
    ? version.ancestors.includes(other.versionId) || version.versionId > other.versionId
    : differenceMs > 0;
}

/** For a live version that a merge wrote, the newest of its ancestors that a user wrote. */
export function findMergedEditId({ record, versionId, ancestors }: Version): string | undefined {
  return isDerivedId(versionId) && !record.deleted
    ? ancestors.filter(ancestorId => !isDerivedId(ancestorId)).at(-1)
    : undefined;
}

export function createConflictVersion(loser: Version): Version {
  return createVersion(deriveConflict(loser.record));
}
