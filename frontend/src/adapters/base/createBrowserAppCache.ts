import type { AppCache } from '@stopfolio/core/foundation/adapters/AppCache';
import { ListenerSet } from '@stopfolio/core/foundation/async/ListenerSet';

/** A service worker becomes active only after its installation has cached every file. */
export function createBrowserAppCache(): AppCache {
  const listeners = new ListenerSet();
  let isComplete = Boolean(navigator.serviceWorker?.controller);
  void navigator.serviceWorker?.ready.then(() => {
    isComplete = true;
    listeners.emitEvent();
  });
  return { isComplete: () => isComplete, subscribeToChanges: listeners.addListener };
}
