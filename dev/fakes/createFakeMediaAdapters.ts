// PENDING(media)
import type { MediaAdapters } from '@stopfolio/mobile/src/adapters/MediaAdapters';

export function createFakeMediaAdapters(): MediaAdapters {
  return {};
}
