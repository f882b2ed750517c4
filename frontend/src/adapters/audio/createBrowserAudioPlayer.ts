import type { AudioPlayer } from '@stopfolio/core/foundation/adapters/AudioPlayer';

export function createBrowserAudioPlayer(): AudioPlayer {
  let playback = new AbortController();
  return {
    playClip(fileName) {
      playback.abort();
      playback = new AbortController();
      return playUntilAborted(fileName, playback.signal);
    },
    stopClip: () => playback.abort(),
  };
}

async function playUntilAborted(fileName: string, signal: AbortSignal): Promise<void> {
  const { loadClip } = await import('./loadClip');
  const clip = await loadClip(fileName);
  if (signal.aborted) {
    return;
  }
  const audio = new Audio(URL.createObjectURL(clip));
  try {
    await new Promise((resolve, reject) => {
      signal.onabort = resolve;
      // Also fires at the end of the clip, and when a media key interrupts it.
      audio.onpause = resolve;
      audio.onerror = () => reject(new Error(`fileName (${fileName}): ${audio.error?.message}`));
      audio.play().catch(reject);
    });
  } finally {
    audio.pause();
    URL.revokeObjectURL(audio.src);
  }
}
