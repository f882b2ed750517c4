// PENDING(sharing)
import type { SharingAdapters } from '@stopfolio/mobile/src/adapters/SharingAdapters';

export function createBrowserSharingAdapters(): SharingAdapters {
  return {};
}
