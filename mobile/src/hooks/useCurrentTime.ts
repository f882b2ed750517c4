import { getToday } from '@stopfolio/core/foundation/time/calendarDates';
import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/useServices';

const POLL_INTERVAL_MS = 5000;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The current instant, rounded down to the minute. The component renders again each minute. */
export function useCurrentTimeMs(): number {
  const { clock } = useServices().adapters;
  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor(clock.getTimeMs() / millisecondsInMinute) * millisecondsInMinute,
  );
}

/** The device's local date. */
export function useToday(): string {
  const { clock } = useServices().adapters;
  const timeMs = useCurrentTimeMs();
  return useMemo(
    () => getToday({ getTimeMs: () => timeMs, getTimeZone: () => clock.getTimeZone() }),
    [clock, timeMs],
  );
}
