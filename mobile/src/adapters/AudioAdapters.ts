import type { AudioPlayer } from '@stopfolio/core/adapters/AudioPlayer';

export interface AudioAdapters {
  audioPlayer: AudioPlayer;
}
