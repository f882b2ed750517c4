import { v5 as deriveUuid } from 'uuid';

const CONFLICT_ID_NAMESPACE = '6f1c2f0e-52a4-4d0b-9a57-0c8f6e1b7a31';
const CONFLICT_VERSION_NAMESPACE = 'b3d9a7c4-18e6-4f72-8c05-5e2a9d4f6b90';
const MERGE_VERSION_NAMESPACE = '2c7e51d8-94b3-4a6f-b1e0-7d35c8a90f42';
const UUID_VERSION_INDEX = 14;

interface LosingVersion {
  type: string;
  id: string;
  updatedAt: string;
  versionId: string;
  data: unknown;
  stamps?: unknown;
  mediaIds?: string[];
}

interface ConflictVersion extends Omit<LosingVersion, 'stamps'> {
  ancestors: string[];
  revision: number;
  deleted: boolean;
  data: Record<string, unknown>;
}

/** The server and every device derive the same record from a loser, so there is never a second. */
export function deriveConflict(loser: LosingVersion): ConflictVersion {
  const { type, id, updatedAt, versionId, data, stamps, mediaIds } = loser;
  return {
    type: 'conflict',
    id: deriveUuid(versionId.toLowerCase(), CONFLICT_ID_NAMESPACE),
    updatedAt,
    versionId: deriveUuid(versionId.toLowerCase(), CONFLICT_VERSION_NAMESPACE),
    ancestors: [],
    revision: 0,
    deleted: false,
    ...(mediaIds && { mediaIds }),
    data: { type, id, updatedAt, versionId, data, stamps },
  };
}

/** The `versionId` of a version that no user wrote. Devices with the same inputs agree on it. */
export function deriveVersionId(inputIds: string[]): string {
  return deriveUuid(inputIds.join(), MERGE_VERSION_NAMESPACE);
}

/** Derived ids are version 5 UUIDs. What a user creates or edits has a random one. */
export function isDerivedId(id: string): boolean {
  return id[UUID_VERSION_INDEX] === '5';
}
