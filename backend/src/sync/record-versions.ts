import { LIMITS } from '@stopfolio/core/foundation/limits';
import { exceedsDepth } from '@stopfolio/core/records/exceedsDepth';
import {
  formatRecordKey,
  pushedRecordSchema,
  type PushedRecord,
  type RejectionReason,
} from '@stopfolio/core/sync/protocol';
import { v5 as deriveUuid } from 'uuid';
import * as z from 'zod';
import { describeIssues } from '../common/describe-issues';

const CONFLICT_ID_NAMESPACE = '6f1c2f0e-52a4-4d0b-9a57-0c8f6e1b7a31';
const CONFLICT_VERSION_NAMESPACE = 'b3d9a7c4-18e6-4f72-8c05-5e2a9d4f6b90';
/** A conflict record wraps a record of up to the full limit, and is pushed back when dismissed. */
const CONFLICT_OVERHEAD_BYTE_COUNT = 4096;
const MAX_DATA_DEPTH = 64;

const compiledRecordSchema = z.compile(pushedRecordSchema);

/** A record with its serialization, and its ids in the lower case that the server compares. */
export interface Version {
  key: string;
  versionId: string;
  ancestors: string[];
  record: PushedRecord;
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
    json,
    byteCount: Buffer.byteLength(json),
  };
}

export function parseStoredVersion(json: string): StoredVersion {
  const record = JSON.parse(json);
  return { ...createVersion(record, json), changedAt: record.changedAt };
}

export function assignChangedAt(version: Version, changedAt: number): StoredVersion {
  const { key, versionId, ancestors, record } = version;
  const suffix = `,"changedAt":${changedAt}`;
  const json = `${version.json.slice(0, -1)}${suffix}}`;
  const byteCount = version.byteCount + suffix.length;
  return { key, versionId, ancestors, record, json, byteCount, changedAt };
}

export function parseVersion(input: unknown): Version | Rejection {
  const { data: record, error } = compiledRecordSchema.safeParse(input);
  if (!record) {
    return { reason: 'invalid_record', message: describeIssues(error) };
  }
  if (exceedsDepth(record.data, MAX_DATA_DEPTH)) {
    return { reason: 'invalid_record', message: `data is nested over ${MAX_DATA_DEPTH} levels` };
  }
  const version = createVersion(record);
  const overheadByteCount = record.type === 'conflict' ? CONFLICT_OVERHEAD_BYTE_COUNT : 0;
  if (version.byteCount > LIMITS.recordByteCount + overheadByteCount) {
    return {
      reason: 'record_too_large',
      message: `record size (${version.byteCount} bytes) exceeds the limit (${LIMITS.recordByteCount} bytes)`,
    };
  }
  return version;
}

export function isLaterVersion(version: Version, other: Version): boolean {
  const differenceMs = Date.parse(version.record.updatedAt) - Date.parse(other.record.updatedAt);
  return differenceMs === 0 ? version.versionId > other.versionId : differenceMs > 0;
}

/** The same loser always yields the same conflict record, so a retry adds no second one. */
export function createConflictVersion(loser: Version): Version {
  const { type, id, updatedAt, data } = loser.record;
  return createVersion({
    type: 'conflict',
    id: deriveUuid(loser.versionId, CONFLICT_ID_NAMESPACE),
    updatedAt,
    versionId: deriveUuid(loser.versionId, CONFLICT_VERSION_NAMESPACE),
    ancestors: [],
    revision: 0,
    deleted: false,
    data: { type, id, updatedAt, data },
  });
}
