// PENDING(media)
import type { MediaAdapters } from '../../src/adapters/MediaAdapters';

export function createPhoneMediaAdapters(): MediaAdapters {
  return {};
}
