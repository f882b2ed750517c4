import type { AudioPlayer } from '@stopfolio/core/foundation/adapters/AudioPlayer';

export interface AudioAdapters {
  audioPlayer: AudioPlayer;
}
