// PENDING(budget)
import type { AudioAdapters } from '../../src/adapters/AudioAdapters';

export function createPhoneAudioAdapters(): AudioAdapters {
  return {};
}
