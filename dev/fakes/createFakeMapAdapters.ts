// PENDING(maps)
import type { MapAdapters } from '@stopfolio/mobile/src/adapters/MapAdapters';

export function createFakeMapAdapters(): MapAdapters {
  return {};
}
