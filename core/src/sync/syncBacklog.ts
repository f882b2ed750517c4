import { queryEnvelopes } from '../storage/recordRows';
import { parseRecordData } from '../records/recordData';
import type { RecordStore } from '../storage/RecordStore';
import { clearDamagedKeys, listDamagedKeys } from './damagedRecords';
import { clearMediaStates, readMediaStates } from './mediaStates';
import { listLiveMediaReferences } from './offlineReadiness';
import type { SyncDependencies } from './SyncContext';
import { LAST_SYNC_TIME_KEY, readStoredPosition, savePosition } from './syncPosition';
import { listLocalMediaIds } from './uploadMedia';

export interface SyncBacklog {
  lastSyncTimeMs: number | null;
  pendingRecordCount: number;
  pendingFileCount: number;
  /** Files of live records that have yet to be downloaded. */
  absentFileCount: number;
  /** Records and files that the server refused. They stay on this device. */
  rejectedCount: number;
  /** Records and files from the server that failed to decrypt. They replaced nothing. */
  damagedCount: number;
  isAccountFull: boolean;
  /** Records from a newer release, which are kept and synced but not displayed. */
  unreadableRecordCount: number;
}

export async function readSyncBacklog(
  dependencies: Pick<SyncDependencies, 'store' | 'fileStore'>,
): Promise<SyncBacklog> {
  const { store } = dependencies;
  const countRows = async (clauses: string): Promise<number> => {
    const sql = `SELECT count(*) AS rowCount FROM ${clauses}`;
    return (await store.database.queryRows<{ rowCount: number }>(sql))[0]?.rowCount ?? 0;
  };
  const statesById = await readMediaStates(store);
  const localIds = new Set(await listLocalMediaIds(dependencies));
  const fileStates = [...localIds].map(id => statesById.get(id));
  const liveIds = new Set((await listLiveMediaReferences(store)).map(({ mediaId }) => mediaId));
  const absentIds = [...liveIds].filter(id => !localIds.has(id));
  const damagedFileCount = absentIds.filter(id => statesById.get(id) === 'damaged').length;
  return {
    lastSyncTimeMs: await store.getLocalValue<number>(LAST_SYNC_TIME_KEY),
    pendingRecordCount: await countRows('outbox WHERE rejection_reason IS NULL'),
    pendingFileCount: fileStates.filter(state => !state).length,
    absentFileCount: absentIds.length - damagedFileCount,
    damagedCount: (await listDamagedKeys(store)).length + damagedFileCount,
    rejectedCount:
      (await countRows('outbox WHERE rejection_reason IS NOT NULL')) +
      fileStates.filter(state => state && state !== 'stored').length,
    isAccountFull:
      fileStates.includes('account_full') ||
      (await countRows("outbox WHERE rejection_reason = 'account_full'")) > 0,
    unreadableRecordCount: await countRows('records WHERE readable = 0 AND deleted = 0'),
  };
}

/** Makes rejected records and files pending again, and has damaged ones downloaded again. */
export function clearRejections(store: RecordStore): Promise<void> {
  return store.runTransaction(async transaction => {
    if ((await listDamagedKeys(store)).length > 0) {
      clearDamagedKeys(transaction);
      savePosition(transaction, { ...(await readStoredPosition(store)), cursor: 0 });
    }
    transaction.statements.push({
      sql: 'UPDATE outbox SET rejection_reason = NULL WHERE rejection_reason IS NOT NULL',
    });
    clearMediaStates(transaction, 'failed');
  });
}

/** Makes visible the records that an earlier release stored but could not read. */
export function reindexUnreadableRecords(store: RecordStore): Promise<void> {
  return store.runTransaction(async transaction => {
    (await queryEnvelopes(store.database, 'WHERE readable = 0'))
      .filter(record => parseRecordData(record.type, record.data))
      .forEach(record => transaction.storeRemoteRecord(record));
  });
}
