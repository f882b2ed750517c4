import { deriveVersionId, isDerivedId } from '../records/derivedVersions';
import type { VersionIdentity } from '../records/merge/editedVersions';
import {
  hasUndeclaredEdit,
  listLostUnits,
  mergeVersions,
  readStampedData,
  type StampedData,
} from '../records/merge/mergeVersions';
import type { Conflict, RecordEnvelope } from '../records/recordTypes';
import type { Transaction } from '../storage/Transaction';
import { formatRecordKey } from './protocol';

type Loser = StampedData & VersionIdentity & { conflict: Conflict };

/** Each group has the conflicts of one record, in order of id. */
export function groupConflicts(conflicts: Conflict[]): [Conflict, ...Conflict[]][] {
  const groups = new Map<string, [Conflict, ...Conflict[]]>();
  for (const conflict of [...conflicts].sort((left, right) => (left.id < right.id ? 1 : -1))) {
    const key = formatRecordKey(conflict.data);
    groups.set(key, [conflict, ...(groups.get(key) ?? [])]);
  }
  return [...groups.values()];
}

/**
 * A loser without stamps is a first version if the server named its `versionId`. Any other is from
 * release 1.0.0, and gets a stamp that no record lists, so that its every difference is lost.
 */
export function readLoser(conflict: Conflict): Loser | undefined {
  const { updatedAt, stamps } = conflict.data;
  const isIdentified = stamps !== undefined || isDerivedId(conflict.id);
  const versionId = (isIdentified && conflict.data.versionId) || conflict.id;
  const stamped = readStampedData({ ...conflict.data, versionId });
  return stamped && { ...stamped, updatedAt, versionId, conflict };
}

/** Merges stamped conflicts into their live records, and deletes those with nothing to restore. */
export async function mergeConflicts(transaction: Transaction): Promise<void> {
  for (const conflicts of groupConflicts(await transaction.listConflicts())) {
    const stored = await transaction.findEnvelope(conflicts[0].data);
    if (conflicts[0].data.type === 'conflict') {
      // One device brought a conflict back, and another dismissed it later.
      await Promise.all(conflicts.map(conflict => deleteEmptyConflict(transaction, conflict)));
    } else if (stored) {
      await mergeIntoRecord(transaction, stored, conflicts);
    }
  }
}

/** The derived `versionId` keeps the tombstone out of "Recently deleted". */
export async function deleteEmptyConflict(
  transaction: Transaction,
  conflict: Conflict,
): Promise<void> {
  await transaction.writeVersion(conflict, {
    deleted: true,
    updatedAt: new Date(Date.parse(conflict.updatedAt) + 1).toISOString(),
    versionId: deriveVersionId([conflict.versionId]),
  });
}

async function mergeIntoRecord(
  transaction: Transaction,
  stored: RecordEnvelope,
  conflicts: Conflict[],
): Promise<void> {
  const current = readStampedData(stored);
  if (!current) {
    return;
  }
  const losers = conflicts
    .filter(({ id, data }) => data.stamps && isDerivedId(id))
    .flatMap(conflict => readLoser(conflict) ?? [])
    .filter(loser => !hasUndeclaredEdit(loser, current));
  const result = stored.deleted ? current : losers.reduce(mergeVersions, current);
  let { versionId } = stored;
  if (result !== current) {
    // A merge keeps `updatedAt`, so that it beats no edit or deletion that its inputs lose to.
    versionId = deriveVersionId([versionId, ...losers.map(({ conflict }) => conflict.id)]);
    await transaction.writeMergeResult(stored, result, { updatedAt: stored.updatedAt, versionId });
  }
  for (const loser of losers) {
    if (isObsolete(loser, result, { updatedAt: stored.updatedAt, versionId })) {
      await deleteEmptyConflict(transaction, loser.conflict);
    }
  }
}

/** `result` must be strictly later: until the winner arrives, a device may hold the loser itself. */
function isObsolete(loser: Loser, result: StampedData, identity: VersionIdentity): boolean {
  const leadMs = Date.parse(identity.updatedAt) - Date.parse(loser.updatedAt);
  const isLater = leadMs === 0 ? identity.versionId > loser.versionId : leadMs > 0;
  return (
    listLostUnits(loser, result).length === 0 && (isLater || mergeVersions(loser, result) !== loser)
  );
}
