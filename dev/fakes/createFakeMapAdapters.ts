import type { MapAdapters } from '@stopfolio/mobile/src/adapters/MapAdapters';

/** A device with the outline map only. */
export function createFakeMapAdapters(): MapAdapters {
  return { mapRenderer: null };
}
