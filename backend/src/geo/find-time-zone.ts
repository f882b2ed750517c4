import type { Coordinates } from '@stopfolio/core/foundation/coordinates';
import { LRUCache } from 'lru-cache';

/** Decoded boundary tiles, of up to about 2 MB each. The default cache of geo-tz keeps them all. */
export const boundaryCache = new LRUCache<string, object>({ max: 8 });

/** The IANA zone at a position. The boundary data loads on first use. */
export async function findTimeZone({ lat, lon }: Coordinates): Promise<string> {
  const { find, setCache } = await import('geo-tz/all');
  setCache({ store: boundaryCache as unknown as Map<string, object> });
  return find(lat, lon)[0] ?? 'UTC';
}
