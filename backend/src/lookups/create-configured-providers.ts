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

const urlSchema = z.url({ protocol: /^https?$/ });

type Environment = Record<string, string | undefined>;

/** No provider has a default host. Throws when a URL is set but unusable. */
export function createConfiguredProviders(env: Environment): LookupProviders {
  const photon = readProviderOptions(env, 'PHOTON_URL');
  const openMeteo = readProviderOptions(env, 'OPEN_METEO_URL');
  const frankfurter = readProviderOptions(env, 'FRANKFURTER_URL');
  const flights = readProviderOptions(env, 'FLIGHT_STATUS_URL');
  const tiles = readProviderOptions(env, 'TILE_URL');
  if (tiles && !TILE_PLACEHOLDERS.every(placeholder => tiles.url.includes(placeholder))) {
    throw new Error(`TILE_URL must contain ${TILE_PLACEHOLDERS.join(', ')}`);
  }
  return {
    geocoder: photon && new PhotonClient(photon),
    weather: openMeteo && new OpenMeteoClient(openMeteo),
    rates: frankfurter && new FrankfurterClient(frankfurter),
    flights: flights && new FlightStatusClient(flights, env.FLIGHT_STATUS_TOKEN?.trim()),
    tiles:
      tiles && new XyzTileClient(tiles, env.TILE_ATTRIBUTION?.trim() || DEFAULT_TILE_ATTRIBUTION),
  };
}

function readProviderOptions(env: Environment, variableName: string): ProviderOptions | null {
  const url = env[variableName]?.trim();
  if (!url) {
    return null;
  }
  if (!urlSchema.safeParse(url).success) {
    // The value is omitted because it may hold an API key.
    throw new Error(`${variableName} must be an http or https URL`);
  }
  return { url, timeoutMs: PROVIDER_TIMEOUT_MS };
}
