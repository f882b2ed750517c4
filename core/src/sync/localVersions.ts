import type { SqlDatabase } from '../adapters/SqlDatabase';
import type { RecordKey } from '../storage/recordRows';
import type { Transaction } from '../storage/Transaction';
import { formatRecordKey, type PushedRecord, type ServerRecord } from './protocol';
import { splitIntoChunks } from './splitIntoChunks';

const IDS_PER_QUERY = 500;

export interface LocalVersion extends RecordKey {
  rowId: number;
  versionId: string;
  revision: number;
  changedAt: number | null;
  /** Null when the record is not in the outbox. */
  outboxRowId: number | null;
}

/** Keyed by `formatRecordKey`. Valid only within the transaction that read it. */
export type LocalVersions = Map<string, LocalVersion>;

export async function queryLocalVersions(
  database: SqlDatabase,
  keys: RecordKey[],
): Promise<LocalVersions> {
  const versions: LocalVersions = new Map();
  for (const type of new Set(keys.map(key => key.type))) {
    const ids = new Set(keys.filter(key => key.type === type).map(key => key.id));
    for (const chunk of splitIntoChunks([...ids], IDS_PER_QUERY)) {
      const rows = await database.queryRows<LocalVersion>(
        `SELECT type, id, records.rowid AS rowId, version_id AS versionId, revision,
           changed_at AS changedAt, outbox.rowid AS outboxRowId
         FROM records LEFT JOIN outbox USING (type, id)
         WHERE type = ? AND id IN (${chunk.map(() => '?').join()})`,
        [type, ...chunk],
      );
      rows.forEach(row => versions.set(formatRecordKey(row), row));
    }
  }
  return versions;
}

export function isSameVersion(local: LocalVersion, record: PushedRecord): boolean {
  return local.versionId === record.versionId && local.revision === record.revision;
}

/** Stores the server's records, except those with a local change that is still in the outbox. */
export function storeServerRecords(
  transaction: Transaction,
  records: ServerRecord[],
  localVersions: LocalVersions,
): void {
  for (const record of records) {
    const local = localVersions.get(formatRecordKey(record));
    if (local?.outboxRowId != null) {
      continue;
    }
    if (!local || !isSameVersion(local, record)) {
      transaction.storeRemoteRecord(record);
    } else if (local.changedAt !== record.changedAt) {
      // Two devices can fill different values into the same revision of one version.
      if (record.revision > 0) {
        transaction.storeRemoteRecord(record);
      } else {
        transaction.statements.push({
          sql: 'UPDATE records SET changed_at = ? WHERE rowid = ?',
          parameters: [record.changedAt, local.rowId],
        });
      }
    }
  }
}
