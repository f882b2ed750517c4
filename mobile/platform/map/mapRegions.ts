import { wrapLongitude } from '@stopfolio/core/foundation/coordinates';
import {
  getCoordinatesAtOffset,
  getWorldSize,
  TILE_SIZE,
  type MapCamera,
  type Viewport,
} from '@stopfolio/core/maps/viewport';
import type { Region } from 'react-native-maps';

/** A span of 360° has equal edges, which Android reads as no span at all. */
const MAX_LONGITUDE_DELTA = 359;

/** A region is `latitude ± latitudeDelta / 2`, so its latitude is the mean of the edges. */
export function convertViewportToRegion(viewport: Viewport): Region {
  const north = getCoordinatesAtOffset(viewport, { x: 0, y: -viewport.height / 2 }).lat;
  const south = getCoordinatesAtOffset(viewport, { x: 0, y: viewport.height / 2 }).lat;
  return {
    latitude: (north + south) / 2,
    longitude: viewport.center.lon,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(
      MAX_LONGITUDE_DELTA,
      (360 * viewport.width) / getWorldSize(viewport.zoom),
    ),
  };
}

export function convertRegionToCamera(
  { latitude, longitude, longitudeDelta }: Region,
  width: number,
): MapCamera {
  // Android reports a negative span across the antimeridian.
  const lonSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return {
    center: { lat: latitude, lon: wrapLongitude(longitude) },
    zoom: Math.log2((360 * width) / (lonSpan * TILE_SIZE)),
  };
}
