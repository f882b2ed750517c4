import { ApiError } from '@stopfolio/core/api/ApiError';
import type { Coordinates } from '@stopfolio/core/foundation/coordinates';
import { isServiceAbsent } from '@stopfolio/core/maps/isServiceAbsent';
import {
  getForecastKey,
  isForecastFresh,
  refreshForecast,
  type CachedForecast,
} from '@stopfolio/core/weather/forecastCache';
import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useIsOffered } from '../../hooks/useCapabilities';
import { useCurrentTimeMs } from '../../hooks/useCurrentTime';
import { useLocalValue } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';
import { useLookupBlocker } from '../maps/useLookupBlocker';

const RETRY_INTERVAL_MS = 5 * millisecondsInMinute;

export type ForecastFailure = 'blocked' | 'unreachable' | 'serviceAbsent' | 'requestFailed';

export interface ForecastState {
  /** The cached forecast, of any age; undefined while it is being read. */
  forecast: CachedForecast | null | undefined;
  /** Why it cannot be refreshed at present. */
  failure: ForecastFailure | null;
  isFresh: boolean;
}

export function useForecast(coordinates: Coordinates): ForecastState {
  const { store, apiClient } = useServices();
  const key = getForecastKey(coordinates);
  const forecast = useLocalValue<CachedForecast>(key);
  const blocker = useLookupBlocker('weather');
  const isFresh = isForecastFresh(forecast ?? null, useCurrentTimeMs());
  const { error } = useQuery({
    queryKey: ['forecast', key],
    queryFn: () => refreshForecast(store, apiClient, coordinates),
    enabled: useIsOffered('weather') && !blocker && forecast !== undefined && !isFresh,
    refetchInterval: query => !isServiceAbsent(query.state.error) && RETRY_INTERVAL_MS,
  });
  return { forecast, failure: blocker ?? (error && classifyError(error)), isFresh };
}

function classifyError(error: Error): ForecastFailure {
  if (isServiceAbsent(error)) {
    return 'serviceAbsent';
  }
  return error instanceof ApiError && error.kind === 'unreachable'
    ? 'unreachable'
    : 'requestFailed';
}
