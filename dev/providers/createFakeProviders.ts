import type { LookupProviders } from '@stopfolio/backend/src/lookups/lookup-providers';
import { FakeFlightStatusProvider } from './FakeFlightStatusProvider';
import { FakeGeocoder } from './FakeGeocoder';
import { FakeRateProvider } from './FakeRateProvider';
import { FakeTileProvider } from './FakeTileProvider';
import { FakeWeatherProvider } from './FakeWeatherProvider';

/** Providers that compute sample data from the request and use no network. */
export function createFakeProviders(): LookupProviders {
  return {
    geocoder: new FakeGeocoder(),
    weather: new FakeWeatherProvider(),
    rates: new FakeRateProvider(),
    flights: new FakeFlightStatusProvider(),
    tiles: new FakeTileProvider(),
  };
}
