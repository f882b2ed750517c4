// PENDING(maps)
import type { MapAdapters } from '../../src/adapters/MapAdapters';

export function createPhoneMapAdapters(): MapAdapters {
  return {};
}
