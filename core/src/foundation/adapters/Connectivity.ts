export interface Connectivity {
  isOnline: () => boolean;
  /** Returns the function that unsubscribes. */
  subscribeToChanges: (listener: () => void) => () => void;
}
