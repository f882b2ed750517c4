import type { Stop, Trip } from '../records/recordTypes';
import { findCountry } from '../foundation/regions/regions';
import { findCurrentOrNextStop, sortStops } from '../trips/stopOrder';

export function findStopCurrency(stop: Stop | undefined): string | undefined {
  return findCountry(stop?.data.countryCode)?.currency;
}

/** The home currency, then those of the stops in route order. */
export function listTripCurrencies(trip: Trip, stops: Stop[]): string[] {
  const stopCurrencies = sortStops(stops).flatMap(stop => findStopCurrency(stop) ?? []);
  return [...new Set([trip.data.homeCurrency, ...stopCurrencies])];
}

/** The converter's preset: the current or next stop's currency, and never the home currency. */
export function chooseForeignCurrency(trip: Trip, stops: Stop[], today: string): string {
  const candidates = [
    findStopCurrency(findCurrentOrNextStop(stops, today)),
    ...listTripCurrencies(trip, stops),
    'USD',
  ];
  return candidates.find(currency => currency && currency !== trip.data.homeCurrency) ?? 'EUR';
}
