import { v4 as createUuid } from 'uuid';
import { convertZodError } from '../../foundation/validation/ValidationError';
import { getDeclaration, type RecordType } from '../recordTypes';
import { formatStamp, getNewestStampTimeMs, type Stamps } from '../stamps';
import { readStampedData, type StampedData, type VersionContent } from './mergeVersions';

export interface VersionIdentity {
  updatedAt: string;
  versionId: string;
}

/** A new version is later than `predecessors` and all their stamps, whatever the clocks say. */
export function createVersionIdentity(
  timeMs: number,
  predecessors: ({ updatedAt?: string; stamps?: Stamps } | undefined)[],
): VersionIdentity {
  const timesMs = predecessors.flatMap(({ updatedAt, stamps } = {}) => [
    updatedAt ? Date.parse(updatedAt) + 1 : timeMs,
    stamps ? getNewestStampTimeMs(stamps) + 1 : timeMs,
  ]);
  return {
    updatedAt: new Date(Math.max(timeMs, ...timesMs)).toISOString(),
    versionId: createUuid(),
  };
}

export function getEditStamp({ updatedAt, versionId }: VersionIdentity): string {
  return formatStamp(Date.parse(updatedAt), versionId);
}

export function requireStampedData(version: VersionContent): StampedData {
  const stamped = readStampedData(version);
  if (!stamped) {
    throw new Error(`data of record (${version.id}) is not a valid ${version.type}`);
  }
  return stamped;
}

/** Throws `ValidationError`. */
export function validateData(type: RecordType, input: unknown): Record<string, unknown> {
  const result = getDeclaration(type).schema.safeParse(input);
  if (!result.success) {
    throw convertZodError(type, result.error);
  }
  return result.data;
}
