import type { SqlDatabase } from '../foundation/adapters/SqlDatabase';
import type { RecordKey } from '../records/recordTypes';
import { updateDamagedKeys } from './damagedRecords';
import { queryLocalVersions, storeServerRecords } from './localVersions';
import { mergeConflicts } from './mergeConflicts';
import { formatRecordKey, pullResponseSchema } from './protocol';
import { runDuringRequest } from './runDuringRequest';
import { buildSyncRequest, runSyncTransaction, type SyncContext } from './SyncContext';
import {
  enqueueAllRecords,
  loadPosition,
  saveCursorCopy,
  savePosition,
  type SyncPosition,
} from './syncPosition';
import { decodeRecords, type IncomingRecords } from './wireCodec';

export type DecodedPage = SyncPosition & { incoming: IncomingRecords };

/** Each page is downloaded and decrypted while the one before it is being stored. */
export async function pullChanges(context: SyncContext): Promise<void> {
  let position = await loadPosition(context);
  let page = await fetchPage(context, position);
  while (page.hasMore) {
    [page, position] = await runDuringRequest(fetchPage(context, page), () =>
      applyPage(context, position, page),
    );
  }
  await applyPage(context, position, page);
}

/** With `waitMs`, the server holds the request for up to that long, until there is a change. */
export async function fetchPage(
  context: SyncContext,
  { cursor, checkpoint }: SyncPosition,
  waitMs?: number,
): Promise<DecodedPage> {
  const request = buildSyncRequest(context, {
    path: '/sync/pull',
    query: { since: cursor, checkpoint, waitMs },
  });
  const { records, ...position } = pullResponseSchema.parse(await context.api.requestJson(request));
  return { ...position, incoming: await decodeRecords(context, records) };
}

/** `position` is that from which the page was fetched. */
export async function applyPage(
  context: SyncContext,
  position: SyncPosition,
  { incoming, ...nextPosition }: DecodedPage,
): Promise<SyncPosition> {
  const { database } = context.store;
  const { purgedThrough } = nextPosition;
  const { records } = incoming;
  await runSyncTransaction(context, async transaction => {
    const versions = await queryLocalVersions(database, records);
    if (purgedThrough > Math.max(position.cursor, position.purgedThrough)) {
      // Tombstones were purged before this device saw them. A push of everything reveals which.
      enqueueAllRecords(transaction);
      const newRecords = records.filter(record => !versions.has(formatRecordKey(record)));
      await storeServerRecords(transaction, newRecords, versions);
    } else {
      await storeServerRecords(transaction, records, versions);
      (await listPurgedTombstones(database, purgedThrough))
        .filter(key => !versions.has(formatRecordKey(key)))
        .forEach(key => transaction.purgeRecord(key));
    }
    await mergeConflicts(transaction);
    await updateDamagedKeys(context.store, transaction, incoming);
    savePosition(transaction, nextPosition);
  });
  await saveCursorCopy(context, nextPosition);
  return nextPosition;
}

function listPurgedTombstones(database: SqlDatabase, purgedThrough: number): Promise<RecordKey[]> {
  return database.queryRows(
    `SELECT type, id FROM records LEFT JOIN outbox USING (type, id)
     WHERE deleted = 1 AND changed_at <= ? AND sequence IS NULL`,
    [purgedThrough],
  );
}
