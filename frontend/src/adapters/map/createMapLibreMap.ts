import type { ApiClient } from '@stopfolio/core/api/ApiClient';
import { wrapLongitude } from '@stopfolio/core/foundation/coordinates';
import { fetchTile } from '@stopfolio/core/maps/mapTiles';
import { MAX_TILE_ZOOM } from '@stopfolio/core/maps/tileSource';
import { TILE_SIZE, type MapCamera } from '@stopfolio/core/maps/viewport';
import { addProtocol, MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';

const TILE_PROTOCOL = 'backend-tile';
/** MapLibre's world is 512 points wide at zoom 0; the app's is 256. */
const ZOOM_OFFSET = 1;

setWorkerUrl(workerUrl);

/** A north-up map that loads its tiles through `apiClient`. Throws when WebGL is unavailable. */
export function createMapLibreMap(
  container: HTMLElement,
  apiClient: ApiClient,
  isInteractive: boolean,
): MapLibreMap {
  addProtocol(TILE_PROTOCOL, async ({ url }, { signal }) => {
    const [z = 0, x = 0, y = 0] = url.split('/').slice(-3).map(Number);
    const bytes = await fetchTile(apiClient, { z, x, y }, signal).finally(() =>
      signal.throwIfAborted(),
    );
    return { data: new Uint8Array(bytes).buffer };
  });
  const map = new MapLibreMap({
    container,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    maxZoom: MAX_TILE_ZOOM - ZOOM_OFFSET,
    style: {
      version: 8,
      sources: {
        tiles: {
          type: 'raster',
          tiles: [`${TILE_PROTOCOL}://{z}/{x}/{y}`],
          tileSize: TILE_SIZE,
          maxzoom: MAX_TILE_ZOOM,
        },
      },
      layers: [
        { id: 'tiles', type: 'raster', source: 'tiles', paint: { 'raster-fade-duration': 0 } },
      ],
    },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}

export function getMapCamera(map: MapLibreMap): MapCamera {
  const { lat, lng } = map.getCenter();
  return { center: { lat, lon: wrapLongitude(lng) }, zoom: map.getZoom() + ZOOM_OFFSET };
}

export function setMapCamera(map: MapLibreMap, { center, zoom }: MapCamera): void {
  map.jumpTo({ center: [center.lon, center.lat], zoom: zoom - ZOOM_OFFSET });
}
