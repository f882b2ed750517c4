import type { Clock } from '@stopfolio/core/foundation/adapters/Clock';
import { millisecondsInMinute } from 'date-fns/constants';
import { subscribeToAppState } from './appState';

const POLL_INTERVAL_MS = 5000;

/** The current instant, rounded down to the minute. */
export function getMinuteStartMs(clock: Clock): number {
  return Math.floor(clock.getTimeMs() / millisecondsInMinute) * millisecondsInMinute;
}

/** Calls `listener` whenever the minute may have changed. */
export function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const unsubscribe = subscribeToAppState(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
