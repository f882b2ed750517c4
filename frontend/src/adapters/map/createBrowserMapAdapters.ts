// PENDING(maps)
import type { MapAdapters } from '@stopfolio/mobile/src/adapters/MapAdapters';

export function createBrowserMapAdapters(): MapAdapters {
  return {};
}
