import { watchForMissingRates } from '@stopfolio/core/budget/completeMissingRates';
import { isPurposeAllowed } from '@stopfolio/core/settings/settings';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { useCurrentTimeMs } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSettings } from '../../hooks/useSettings';
import { useRecords } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';
import { useRateRefresh } from './useRates';

const ATTEMPT_INTERVAL_MS = 15 * millisecondsInMinute;

/** Keeps the rate table current from the moment there is a trip, so it is there when offline. */
export function RatesTask(): null {
  const { store } = useServices();
  const settings = useSettings();
  const isOnline = useIsOnline();
  const hasTrips = Boolean(useRecords('trip')?.length);
  const attemptIndex = Math.floor(useCurrentTimeMs() / ATTEMPT_INTERVAL_MS);
  const { mutate: refreshRates } = useRateRefresh();
  const canRefresh = hasTrips && isOnline && isPurposeAllowed(settings, 'rates');
  useEffect(() => {
    if (canRefresh) {
      refreshRates();
    }
  }, [canRefresh, refreshRates, attemptIndex, settings.serverOrigin]);
  useEffect(() => watchForMissingRates(store), [store]);
  return null;
}
