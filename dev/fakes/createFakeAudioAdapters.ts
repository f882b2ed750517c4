// PENDING(budget)
import type { AudioAdapters } from '@stopfolio/mobile/src/adapters/AudioAdapters';

export function createFakeAudioAdapters(): AudioAdapters {
  return {};
}
