import type { FileStore } from '../foundation/adapters/FileStore';
import { findFlightQuery } from '../flights/flightLegs';
import { FLIGHT_STATUS_KEY_PREFIX, getFlightStatusKey } from '../flights/flightStatusCache';
import type { AnyRecord } from '../records/recordTypes';
import { findRecords } from '../storage/recordQueries';
import type { RecordStore } from '../storage/RecordStore';
import { getPlaceCacheKey, PLACE_CACHE_KEY_PREFIX } from '../timeline/placeCache';
import { FORECAST_KEY_PREFIX, getForecastKey } from '../weather/forecastCache';
import { GEOCODE_FAILURE_KEY_PREFIX } from './cardLocations';
import { findCoordinates } from '../foundation/coordinates';
import {
  getCardSnapshotKey,
  getRouteSnapshotKey,
  SNAPSHOT_KEY_PREFIX,
  type MapSnapshot,
} from './mapSnapshots';
import { UNMATCHED_STOP_KEY_PREFIX } from './stopLocations';

const KEY_PREFIXES = [
  SNAPSHOT_KEY_PREFIX,
  GEOCODE_FAILURE_KEY_PREFIX,
  UNMATCHED_STOP_KEY_PREFIX,
  FORECAST_KEY_PREFIX,
  FLIGHT_STATUS_KEY_PREFIX,
  PLACE_CACHE_KEY_PREFIX,
];

/**
 * Removes the map images, forecasts and flight statuses that no record needs; a record in
 * "Recently deleted" keeps its own. Also drops entries whose file is gone, as after a restore from
 * the phone's backup, so that they are captured again.
 */
export async function pruneLookupCaches(
  store: RecordStore,
  snapshotFiles: FileStore,
): Promise<void> {
  const unusedKeys = await findUnusedKeys(store);
  const unusedFileIds = await store.runTransaction(async transaction => {
    const fileIds = new Set(await snapshotFiles.listFileIds());
    for (const [key, { fileId }] of await store.listLocalValues<MapSnapshot>(SNAPSHOT_KEY_PREFIX)) {
      if (!unusedKeys.has(key) && !fileIds.delete(fileId)) {
        unusedKeys.add(key);
      }
    }
    unusedKeys.forEach(key => transaction.setLocalValue(key, null));
    return fileIds;
  });
  await Promise.all([...unusedFileIds].map(fileId => snapshotFiles.deleteFile(fileId)));
}

/** Reads one trip at a time, so that the screens' queries and writes run in between. */
async function findUnusedKeys(store: RecordStore): Promise<Set<string>> {
  const valueMaps = await Promise.all(KEY_PREFIXES.map(prefix => store.listLocalValues(prefix)));
  const keys = new Set(valueMaps.flatMap(values => [...values.keys()]));
  for (const { id: tripId } of await findRecords(store, { types: ['trip'] })) {
    if (keys.size > 0) {
      const records = await findRecords(store, { types: ['trip', 'stop', 'card'], tripId });
      records.flatMap(listCacheKeys).forEach(key => key && keys.delete(key));
    }
  }
  return keys;
}

function listCacheKeys(record: AnyRecord): (string | null)[] {
  if (record.type !== 'stop' && record.type !== 'card') {
    return [getRouteSnapshotKey(record.id), getPlaceCacheKey(record.id)];
  }
  const coordinates = findCoordinates(record.data);
  if (record.type === 'stop') {
    return [coordinates ? getForecastKey(coordinates) : UNMATCHED_STOP_KEY_PREFIX + record.id];
  }
  const flightQuery = findFlightQuery(record.data);
  return [
    coordinates ? getCardSnapshotKey(coordinates) : GEOCODE_FAILURE_KEY_PREFIX + record.id,
    flightQuery && getFlightStatusKey(flightQuery),
  ];
}
