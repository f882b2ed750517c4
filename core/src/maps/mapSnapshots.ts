import { v4 as createUuid } from 'uuid';
import type { FileStore } from '../foundation/adapters/FileStore';
import type { RecordStore } from '../storage/RecordStore';
import type { Coordinates } from '../foundation/coordinates';
import type { RoutePoint } from './routePoints';
import type { Viewport } from './viewport';

export const SNAPSHOT_KEY_PREFIX = 'maps.snapshot/';
/** Set while the server is known to have no tile provider. */
export const TILES_ABSENT_KEY = 'maps.tilesAbsent';

export interface SnapshotRequest {
  viewport: Viewport;
  /** Drawn into the image; empty for a card's map, whose pin is the image's centre. */
  route: RoutePoint[];
}

export interface SnapshotImage {
  /** A JPEG file. */
  bytes: Uint8Array;
  attribution: string;
}

/** A device-local map image. It is never synced or exported. */
export interface MapSnapshot {
  fileId: string;
  attribution: string;
  route: RoutePoint[];
  savedAtMs: number;
}

export interface SnapshotDependencies {
  store: RecordStore;
  snapshotFiles: FileStore;
  /** Rejects unless the whole map has loaded. */
  captureSnapshot(request: SnapshotRequest): Promise<SnapshotImage>;
}

/** Keyed by position, so a moved pin never shows the old image and equal positions share one. */
export function getCardSnapshotKey({ lat, lon }: Coordinates): string {
  return `${SNAPSHOT_KEY_PREFIX}card/${lat},${lon}`;
}

export function getRouteSnapshotKey(tripId: string): string {
  return `${SNAPSHOT_KEY_PREFIX}route/${tripId}`;
}

export function showsRoute(snapshot: MapSnapshot, route: RoutePoint[]): boolean {
  return JSON.stringify(snapshot.route) === JSON.stringify(route);
}

/** Captures and stores an image. On failure the previous one under `key` is kept. */
export async function saveSnapshot(
  { store, snapshotFiles, captureSnapshot }: SnapshotDependencies,
  key: string,
  request: SnapshotRequest,
): Promise<void> {
  const { bytes, attribution } = await captureSnapshot(request);
  const fileId = createUuid();
  const previousSnapshot = await store.runTransaction(async transaction => {
    // Inside the transaction, so that neither pruning nor erasing can interleave with the write.
    await snapshotFiles.writeFile(fileId, bytes);
    const snapshot: MapSnapshot = {
      fileId,
      attribution,
      route: request.route,
      savedAtMs: transaction.timeMs,
    };
    transaction.setLocalValue(key, snapshot);
    return store.getLocalValue<MapSnapshot>(key);
  });
  if (previousSnapshot) {
    await snapshotFiles.deleteFile(previousSnapshot.fileId);
  }
}
