import * as z from 'zod';
import { FlightStatusClient } from '../flights/flight-status.client';
import { PhotonClient } from '../geo/photon.client';
import { FrankfurterClient } from '../rates/frankfurter.client';
import { XyzTileClient } from '../tiles/xyz-tile.client';
import { OpenMeteoClient } from '../weather/open-meteo.client';
import type { LookupProviders } from './lookup-providers';
import type { ProviderOptions } from './provider-client';

/** Above Photon's own limit of 7 s and below the app's request timeout. */
const PROVIDER_TIMEOUT_MS = 8000;
const DEFAULT_TILE_ATTRIBUTION = '© OpenStreetMap contributors';
const TILE_PLACEHOLDERS = ['{z}', '{x}', '{y}'];

/** Each provider has the variables `<prefix>_URL` and `<prefix>_TOKEN`. */
export const VARIABLE_PREFIXES: Record<keyof LookupProviders, string> = {
  geocoder: 'PHOTON',
  weather: 'OPEN_METEO',
  rates: 'FRANKFURTER',
  flights: 'FLIGHT_STATUS',
  tiles: 'TILE',
};

const urlSchema = z.url({ protocol: /^https?$/ });

type Environment = Record<string, string | undefined>;

/** No provider has a default host. Throws when a URL is set but unusable. */
export function createConfiguredProviders(env: Environment): LookupProviders {
  const photon = readProviderOptions(env, 'geocoder');
  const openMeteo = readProviderOptions(env, 'weather');
  const frankfurter = readProviderOptions(env, 'rates');
  const flights = readProviderOptions(env, 'flights');
  const tiles = readProviderOptions(env, 'tiles');
  if (tiles && !TILE_PLACEHOLDERS.every(placeholder => tiles.url.includes(placeholder))) {
    throw new Error(`TILE_URL must contain ${TILE_PLACEHOLDERS.join(', ')}`);
  }
  return {
    geocoder: photon && new PhotonClient(photon),
    weather: openMeteo && new OpenMeteoClient(openMeteo),
    rates: frankfurter && new FrankfurterClient(frankfurter),
    flights: flights && new FlightStatusClient(flights),
    tiles:
      tiles && new XyzTileClient(tiles, env.TILE_ATTRIBUTION?.trim() || DEFAULT_TILE_ATTRIBUTION),
  };
}

function readProviderOptions(
  env: Environment,
  name: keyof LookupProviders,
): ProviderOptions | null {
  const prefix = VARIABLE_PREFIXES[name];
  const url = env[`${prefix}_URL`]?.trim();
  if (!url) {
    return null;
  }
  if (!urlSchema.safeParse(url).success) {
    // The value is omitted because it may hold an API key.
    throw new Error(`${prefix}_URL must be an http or https URL`);
  }
  return { url, token: env[`${prefix}_TOKEN`]?.trim(), timeoutMs: PROVIDER_TIMEOUT_MS };
}
