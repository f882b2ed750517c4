import { getToday } from '../foundation/time/calendarDates';
import { sortTrips } from '../records/tripProgress';
import { readMediaStates, type MediaState } from './mediaStates';
import { findMediaMissingOnServer, MEDIA_TIMEOUT_MS, runTransfers } from './mediaTransfers';
import { buildSyncRequest, type SyncContext } from './SyncContext';
import { decodeFile } from './wireCodec';

interface MediaReference {
  mediaId: string;
  tripId: string | null;
  isInTrash: number;
}

/** Downloads every file that this device lacks. Resolves to how many the server lacks too. */
export async function downloadMedia(context: SyncContext): Promise<number> {
  const states = await readMediaStates(context.store);
  const mediaIds = (await listAbsentMediaIds(context)).filter(id => states.get(id) !== 'damaged');
  const unavailableIds = await findMediaMissingOnServer(context, mediaIds);
  await runTransfers(
    context,
    mediaIds.filter(id => !unavailableIds.has(id)),
    mediaId => downloadFile(context, mediaId),
  );
  return unavailableIds.size;
}

/**
 * In order of need: documents of all trips, then current, upcoming and past trips, then the trash.
 * Within a trip, gallery photos come last.
 */
export async function listAbsentMediaIds({ store, fileStore }: SyncContext): Promise<string[]> {
  const references = await store.database.queryRows<MediaReference>(
    `SELECT media_id AS mediaId, records.trip_id AS tripId, deleted OR type = 'conflict' AS isInTrash
     FROM media_references CROSS JOIN records USING (type, id) ORDER BY type = 'photo'`,
  );
  const fileIds = new Set(await fileStore.listFileIds());
  const trips = sortTrips(await store.listRecords('trip'), getToday(store.clock));
  const ranks = new Map([null, ...trips.map(trip => trip.id)].map((id, index) => [id, index]));
  const getRank = ({ tripId, isInTrash }: MediaReference): number =>
    isInTrash ? ranks.size : (ranks.get(tripId) ?? ranks.size);
  const absentReferences = references
    .filter(({ mediaId }) => !fileIds.has(mediaId))
    .sort((left, right) => getRank(left) - getRank(right));
  return [...new Set(absentReferences.map(({ mediaId }) => mediaId))];
}

/** The file as the server holds it. */
export function fetchFile(context: SyncContext, mediaId: string): Promise<Uint8Array> {
  return context.api.requestBytes(
    buildSyncRequest(context, { path: `/media/${mediaId}`, timeoutMs: MEDIA_TIMEOUT_MS }),
  );
}

async function downloadFile(context: SyncContext, mediaId: string): Promise<MediaState> {
  const bytes = await decodeFile(context, mediaId, await fetchFile(context, mediaId));
  if (!bytes) {
    return 'damaged';
  }
  await context.fileStore.writeFile(mediaId, bytes);
  return 'stored';
}
