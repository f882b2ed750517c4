// PENDING(sharing)
import type { SharingAdapters } from '../../src/adapters/SharingAdapters';

export function createPhoneSharingAdapters(): SharingAdapters {
  return {};
}
