import type { AudioAdapters } from '@stopfolio/mobile/src/adapters/AudioAdapters';

/** Every clip ends at once, in silence. */
export function createFakeAudioAdapters(): AudioAdapters {
  return { audioPlayer: { playClip: async () => {}, stopClip: () => {} } };
}
