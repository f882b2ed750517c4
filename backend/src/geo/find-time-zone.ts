import type { Coordinates } from '@stopfolio/core/foundation/coordinates';

/** The IANA zone at a position. The boundary data loads on first use. */
export async function findTimeZone({ lat, lon }: Coordinates): Promise<string> {
  const { find } = await import('geo-tz/all');
  return find(lat, lon)[0] ?? 'UTC';
}
