export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The coordinates of a stop or card, or null while it has none. */
export function findCoordinates({
  lat,
  lon,
}: {
  lat: number | null;
  lon: number | null;
}): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

/** Limits what a look-up discloses: one decimal digit is about 11 km. */
export function roundCoordinates({ lat, lon }: Coordinates, digitCount = 1): Coordinates {
  return { lat: Number(lat.toFixed(digitCount)), lon: Number(lon.toFixed(digitCount)) };
}

/** The equivalent longitude in [−180, 180). */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

/** Shifts longitudes by whole turns, so that no segment of the line spans more than 180°. */
export function unwrapLongitudes<Point extends Coordinates>(points: Point[]): Point[] {
  let previousLon = points[0]?.lon ?? 0;
  return points.map(point => {
    previousLon = point.lon - 360 * Math.round((point.lon - previousLon) / 360);
    return { ...point, lon: previousLon };
  });
}

/** Great-circle distance. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
