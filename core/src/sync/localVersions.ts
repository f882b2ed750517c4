import type { SqlDatabase } from '../foundation/adapters/SqlDatabase';
import { readStampedData } from '../records/merge/mergeVersions';
import type { RecordEnvelope, RecordKey } from '../records/recordTypes';
import type { Transaction } from '../storage/Transaction';
import { formatRecordKey } from './protocol';
import { splitIntoChunks } from './splitIntoChunks';
import { markTripReturned } from './returnedTrips';
import type { IncomingRecord } from './wireCodec';

const IDS_PER_QUERY = 500;

interface LocalVersion extends RecordKey {
  versionId: string;
  revision: number;
  deleted: 0 | 1;
  changedAt: number | null;
  /** Null when the record is not in the outbox. */
  outboxSequence: number | null;
}

/** Keyed by `formatRecordKey`. Valid only within the transaction that read it. */
type LocalVersions = Map<string, LocalVersion>;

/** A `LocalVersion` as JSON. One joined value leaves SQLite much faster than thousands of cells. */
const LOCAL_VERSION_SQL = `printf(
  '{"type":"%s","id":"%s","versionId":"%s","revision":%d,"deleted":%d,"changedAt":%s,"outboxSequence":%s}',
  type, id, version_id, revision, deleted,
  ifnull(CAST(changed_at AS INTEGER), 'null'), ifnull(sequence, 'null'))`;

export async function queryLocalVersions(
  database: SqlDatabase,
  keys: RecordKey[],
): Promise<LocalVersions> {
  const versions: LocalVersions = new Map();
  for (const type of new Set(keys.map(key => key.type))) {
    const ids = new Set(keys.filter(key => key.type === type).map(key => key.id));
    for (const chunk of splitIntoChunks([...ids], IDS_PER_QUERY)) {
      const [row] = await database.queryRows<{ versions: string | null }>(
        `SELECT group_concat(${LOCAL_VERSION_SQL}) AS versions
         FROM records LEFT JOIN outbox USING (type, id)
         WHERE type = ? AND id IN (${chunk.map(() => '?').join()})`,
        [type, ...chunk],
      );
      const found: LocalVersion[] = JSON.parse(`[${row?.versions ?? ''}]`);
      found.forEach(local => versions.set(formatRecordKey(local), local));
    }
  }
  return versions;
}

function isSameVersion(local: LocalVersion, record: RecordEnvelope): boolean {
  return local.versionId === record.versionId && local.revision === record.revision;
}

function overridesDeletion(record: RecordEnvelope, local: LocalVersion): boolean {
  return local.deleted === 1 && !record.deleted && !record.ancestors.includes(local.versionId);
}

/** The server keeps no losing tombstone, though it may hold edits that `version` lacks. */
async function keepDeletedEdits(transaction: Transaction, version: RecordEnvelope): Promise<void> {
  const tombstone = await transaction.getEnvelope(version);
  const result = readStampedData(version);
  if (result && tombstone.stamps) {
    await transaction.keepLostValues(tombstone, result);
  }
}

/** Stores the server's records, except those with a local change that is still in the outbox. */
export async function storeServerRecords(
  transaction: Transaction,
  records: IncomingRecord[],
  localVersions: LocalVersions,
): Promise<void> {
  for (const record of records) {
    const local = localVersions.get(formatRecordKey(record));
    // Equal versions can differ in data: two devices fill in the same revision, or a restored
    // server derives a conflict record from another revision.
    const isStored = local?.changedAt === record.changedAt && isSameVersion(local, record);
    if (!isStored && local?.outboxSequence == null) {
      if (local && overridesDeletion(record, local)) {
        await keepDeletedEdits(transaction, record);
        if (record.type === 'trip') {
          markTripReturned(transaction, record.id);
        }
      }
      const { mediaIds = [], dataJson } = record;
      transaction.storeRemoteRecord(record, { isNew: !local, mediaIds, dataJson });
    }
    if (record.isPlaintext && local?.outboxSequence == null) {
      transaction.addOutboxEntry(record);
    }
  }
}
