import { getToday } from '@stopfolio/core/foundation/time/calendarDates';
import { useMemo, useSyncExternalStore } from 'react';
import { getMinuteStartMs, subscribeToTicks } from '../services/clockMinutes';
import { useServices } from '../services/useServices';

/** The current instant, rounded down to the minute. The component renders again each minute. */
export function useCurrentTimeMs(): number {
  const { clock } = useServices().adapters;
  return useSyncExternalStore(subscribeToTicks, () => getMinuteStartMs(clock));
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
