import type { DisplayController } from '@stopfolio/core/foundation/adapters/DisplayController';

export const browserDisplayController: DisplayController = {
  controlsBrightness: false,
  keepScreenBright() {
    let wakeLock = requestWakeLock();
    // The browser releases the lock whenever the page is hidden.
    function handleVisibilityChange(): void {
      if (document.visibilityState === 'visible') {
        wakeLock = requestWakeLock();
      }
    }
    document.addEventListener('visibilitychange', handleVisibilityChange);
    return () => {
      document.removeEventListener('visibilitychange', handleVisibilityChange);
      void wakeLock.then(sentinel => sentinel?.release());
    };
  },
};

/** Resolves to null in a browser without wake locks, or one that refuses to save the battery. */
async function requestWakeLock(): Promise<WakeLockSentinel | null> {
  // eslint-disable-next-line compat/compat -- The screen then dims as usual.
  return 'wakeLock' in navigator ? navigator.wakeLock.request('screen').catch(() => null) : null;
}
