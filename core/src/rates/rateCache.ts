import { millisecondsInDay } from 'date-fns/constants';
import type { ApiClient } from '../api/ApiClient';
import type { RecordStore } from '../storage/RecordStore';
import { rateTableSchema, type RateTable } from './rateTable';

export const RATE_CACHE_KEY = 'rates.cache';

export interface RateCache {
  table: RateTable;
  /** The device's time at the last successful refresh. */
  refreshedAtMs: number;
}

export function getRateCache(store: RecordStore): Promise<RateCache | null> {
  return store.getLocalValue<RateCache>(RATE_CACHE_KEY);
}

export async function getRateTable(store: RecordStore): Promise<RateTable | null> {
  return (await getRateCache(store))?.table ?? null;
}

/** The distance is absolute, so a refresh made under a wrong clock cannot block later ones. */
export function isRefreshDue(cache: RateCache | null, timeMs: number): boolean {
  return cache === null || Math.abs(timeMs - cache.refreshedAtMs) >= millisecondsInDay;
}

/**
 * Downloads the whole table, at most once per 24 hours. The request names no currency, so it
 * reveals no destination. On failure it rejects and keeps the cached table.
 */
export async function refreshRates(
  store: RecordStore,
  apiClient: Pick<ApiClient, 'requestJson'>,
): Promise<void> {
  if (!isRefreshDue(await getRateCache(store), store.clock.getTimeMs())) {
    return;
  }
  const table = rateTableSchema.parse(
    await apiClient.requestJson({ purpose: 'rates', path: '/rates' }),
  );
  if (Object.keys(table.rates).every(currency => currency === table.base)) {
    throw new Error(`rates must contain a currency other than base (${table.base})`);
  }
  const cache: RateCache = { table, refreshedAtMs: store.clock.getTimeMs() };
  await store.setLocalValue(RATE_CACHE_KEY, cache);
}
