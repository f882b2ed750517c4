import { millisecondsInMinute } from 'date-fns/constants';
import type { ApiClient } from '../api/ApiClient';
import type { Coordinates } from '../foundation/coordinates';
import type { RecordStore } from '../storage/RecordStore';
import { forecastSchema, getForecastPosition, type Forecast } from './forecast';

export const FORECAST_KEY_PREFIX = 'weather.forecast/';

const FORECAST_TTL_MS = 30 * millisecondsInMinute;

export interface CachedForecast extends Forecast {
  fetchedAtMs: number;
}

/** Keyed by position, so a stop that moves never shows the forecast of its former location. */
export function getForecastKey(coordinates: Coordinates): string {
  const { lat, lon } = getForecastPosition(coordinates);
  return `${FORECAST_KEY_PREFIX}${lat},${lon}`;
}

/** The distance is absolute, so a forecast fetched under a wrong clock does not stay fresh. */
export function isForecastFresh(forecast: CachedForecast | null, timeMs: number): boolean {
  return forecast !== null && Math.abs(timeMs - forecast.fetchedAtMs) < FORECAST_TTL_MS;
}

/**
 * Sends the rounded position, unless the cached forecast is fresh. On failure it rejects and keeps
 * the cached forecast.
 */
export async function refreshForecast(
  store: RecordStore,
  apiClient: ApiClient,
  coordinates: Coordinates,
): Promise<CachedForecast> {
  const key = getForecastKey(coordinates);
  const cachedForecast = await store.getLocalValue<CachedForecast>(key);
  if (cachedForecast && isForecastFresh(cachedForecast, store.clock.getTimeMs())) {
    return cachedForecast;
  }
  const response = await apiClient.requestJson({
    purpose: 'weather',
    path: '/weather',
    query: { ...getForecastPosition(coordinates) },
  });
  const forecast = { ...forecastSchema.parse(response), fetchedAtMs: store.clock.getTimeMs() };
  await store.setLocalValue(key, forecast);
  return forecast;
}
