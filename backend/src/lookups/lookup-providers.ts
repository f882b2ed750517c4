import { HttpStatus } from '@nestjs/common';
import type { FlightQuery, FlightStatus } from '@stopfolio/core/flights/flightStatus';
import type { Coordinates } from '@stopfolio/core/foundation/coordinates';
import type { Place } from '@stopfolio/core/maps/place';
import type { TileIndex } from '@stopfolio/core/maps/tileSource';
import type { RateTable } from '@stopfolio/core/rates/rateTable';
import type { Forecast } from '@stopfolio/core/weather/forecast';
import { ApiException } from '../common/api-exception';

export interface Geocoder {
  /** Features of any kind, best first. */
  searchPlaces(query: string): Promise<Place[]>;
  /** Only street-level features that `address` names, best first. */
  searchAddresses(address: string, bias: Coordinates | null): Promise<Place[]>;
}

export interface WeatherProvider {
  /** `elevationM` is a town's own. In a valley, its rounded position may be far up the slope. */
  getForecast(coordinates: Coordinates, elevationM?: number): Promise<Forecast>;
}

export interface RateProvider {
  getRateTable(): Promise<RateTable>;
}

export interface FlightStatusProvider {
  getFlightStatus(query: FlightQuery): Promise<FlightStatus>;
}

export interface TileImage {
  bytes: Buffer;
  contentType: string;
}

export interface TileProvider {
  readonly attribution: string;
  getTile(index: TileIndex): Promise<TileImage>;
}

/** The sources of outside data; null where the operator has set none. Also the injection token. */
export abstract class LookupProviders {
  abstract readonly geocoder: Geocoder | null;
  abstract readonly weather: WeatherProvider | null;
  abstract readonly rates: RateProvider | null;
  abstract readonly flights: FlightStatusProvider | null;
  abstract readonly tiles: TileProvider | null;
}

export function requireProvider<Name extends keyof LookupProviders>(
  providers: LookupProviders,
  name: Name,
): NonNullable<LookupProviders[Name]> {
  const provider = providers[name];
  if (!provider) {
    throw new ApiException(
      HttpStatus.SERVICE_UNAVAILABLE,
      'provider_not_configured',
      `provider (${name}) has no URL on this server`,
    );
  }
  return provider;
}
