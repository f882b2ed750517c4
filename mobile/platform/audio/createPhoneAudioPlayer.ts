import type { AudioPlayer } from '@stopfolio/core/foundation/adapters/AudioPlayer';
import Sound from 'react-native-sound';

export function createPhoneAudioPlayer(): AudioPlayer {
  let stopCurrentClip = (): void => {};

  function playClip(fileName: string): Promise<void> {
    stopCurrentClip();
    // On iOS this category plays even when the ring switch is set to silent.
    Sound.setCategory('Playback');
    return new Promise((resolve, reject) => {
      let isFinished = false;
      const sound = new Sound(fileName, Sound.MAIN_BUNDLE, loadError => {
        if (loadError) {
          finishClip(`failed to load: ${JSON.stringify(loadError)}`);
        } else if (isFinished) {
          // `release` does nothing while a sound is loading, so an early stop is completed here.
          sound.release();
        } else {
          sound.play(isSuccess => finishClip(isSuccess ? undefined : 'failed during playback'));
        }
      });
      function finishClip(failure?: string): void {
        isFinished = true;
        sound.release();
        if (failure) {
          reject(new Error(`fileName (${fileName}) ${failure}`));
        } else {
          resolve();
        }
      }
      stopCurrentClip = finishClip;
    });
  }

  return { playClip, stopClip: () => stopCurrentClip() };
}
