import {
  RADIANS_PER_DEGREE,
  unwrapLongitudes,
  wrapLongitude,
  type Coordinates,
} from '../foundation/coordinates';
import type { Point, Size } from '../foundation/geometry';

/** The world is `TILE_SIZE × 2^zoom` points wide. */
export const TILE_SIZE = 256;
export const STREET_ZOOM = 16;
export const CITY_ZOOM = 13;
export const WORLD_CAMERA: MapCamera = { center: { lat: 32, lon: 15 }, zoom: 1.5 };

const MAX_LATITUDE = 85.0511;
const SINGLE_POINT_ZOOM_OFFSET = -4;
const MAX_FIT_ZOOM = 10;

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export type Viewport = MapCamera & Size;

/** `west ≤ east` always: across the antimeridian one of them lies beyond ±180. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Web Mercator, with the world from (0, 0) in the north-west to (1, 1). */
export function projectCoordinates({ lat, lon }: Coordinates): Point {
  const latRadians = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  const latRadians = Math.atan(Math.sinh((0.5 - Math.max(0, Math.min(1, y))) * 2 * Math.PI));
  return { lat: latRadians / RADIANS_PER_DEGREE, lon: wrapLongitude((x - 0.5) * 360) };
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** The coordinates at `offset` points from the camera's centre. */
export function getCoordinatesAtOffset({ center, zoom }: MapCamera, offset: Point): Coordinates {
  const { x, y } = projectCoordinates(center);
  const worldSize = getWorldSize(zoom);
  return unprojectPoint({ x: x + offset.x / worldSize, y: y + offset.y / worldSize });
}

/** The bounds of the line through `points`, each segment taking the shorter way round. */
export function getRouteBounds(points: Coordinates[]): Bounds {
  return unwrapLongitudes(points).reduce(
    (bounds, { lat, lon }) => ({
      west: Math.min(bounds.west, lon),
      south: Math.min(bounds.south, lat),
      east: Math.max(bounds.east, lon),
      north: Math.max(bounds.north, lat),
    }),
    { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity },
  );
}

/** The line through `points`, unwrapped and shifted by whole turns to lie around `centerLon`. */
export function alignRoute<Stop extends Coordinates>(points: Stop[], centerLon: number): Stop[] {
  const { west, east } = getRouteBounds(points);
  const shift = 360 * Math.round((centerLon - (west + east) / 2) / 360);
  return unwrapLongitudes(points).map(point => ({ ...point, lon: point.lon + shift }));
}

/** The viewport that shows `points`, of which there is at least one, `padding` from its edges. */
export function fitViewport(
  points: Coordinates[],
  { width, height }: Size,
  padding: number,
  maxZoom = MAX_FIT_ZOOM,
): Viewport {
  const { west, south, east, north } = getRouteBounds(points);
  const min = projectCoordinates({ lat: north, lon: west });
  const max = projectCoordinates({ lat: south, lon: east });
  const worldSize = Math.min(
    Math.max(1, width - 2 * padding) / (max.x - min.x),
    Math.max(1, height - 2 * padding) / (max.y - min.y),
  );
  return {
    center: unprojectPoint({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }),
    zoom: Number.isFinite(worldSize)
      ? Math.min(maxZoom, Math.log2(worldSize / TILE_SIZE))
      : maxZoom + SINGLE_POINT_ZOOM_OFFSET,
    width,
    height,
  };
}
