/** The app's own code, which a browser must download before the app can start offline. */
export interface AppCache {
  isComplete: () => boolean;
  /** Returns the function that unsubscribes. */
  subscribeToChanges: (listener: () => void) => () => void;
}

/** For an app that is installed whole, as on a phone. */
export const COMPLETE_APP_CACHE: AppCache = {
  isComplete: () => true,
  subscribeToChanges: () => () => {},
};
