import { days } from '@nestjs/throttler';
import { roundCoordinates, type Coordinates } from '@stopfolio/core/foundation/coordinates';
import type { Place } from '@stopfolio/core/maps/place';
import * as z from 'zod';
import type { Geocoder } from '../lookups/lookup-providers';
import {
  buildProviderUrl,
  parseJsonBody,
  ProviderClient,
  type ProviderOptions,
} from '../lookups/provider-client';
import { matchesAddress } from './address-match';
import { findTimeZone } from './find-time-zone';
import { isStreetLevel, photonFeatureSchema, type PhotonFeature } from './photon-feature';

const RESULT_LIMIT = 5;
const NON_LATIN_LETTER_PATTERN = /(?!\p{sc=Latin})\p{L}/u;

const responseSchema = z.object({ features: z.array(photonFeatureSchema.nullable().catch(null)) });

export class PhotonClient implements Geocoder {
  private readonly client: ProviderClient<PhotonFeature[]>;

  constructor(private readonly options: ProviderOptions) {
    this.client = new ProviderClient({
      ...options,
      name: 'geocoder',
      cacheTtlMs: days(1),
      parseBody: body =>
        parseJsonBody(body, responseSchema)?.features.flatMap(feature =>
          feature && getFeatureName(feature) ? [feature] : [],
        ),
    });
  }

  async searchPlaces(query: string): Promise<Place[]> {
    return Promise.all((await this.searchFeatures(query, null)).map(convertFeature));
  }

  async searchAddresses(address: string, bias: Coordinates | null): Promise<Place[]> {
    const features = await this.searchFeatures(address, bias);
    return Promise.all(
      features.filter(feature => matchesAddress(feature, address, bias)).map(convertFeature),
    );
  }

  private searchFeatures(query: string, bias: Coordinates | null): Promise<PhotonFeature[]> {
    return this.client.getResult(
      buildProviderUrl(this.options.url, '/api', {
        q: query,
        limit: RESULT_LIMIT,
        ...(bias && roundCoordinates(bias)),
      }),
      // Without the header Photon answers in local names, which a query in a local script needs.
      NON_LATIN_LETTER_PATTERN.test(query) ? {} : { 'Accept-Language': 'en' },
    );
  }
}

function getFeatureName({ name, street, housenumber }: PhotonFeature): string {
  return name || `${street} ${housenumber}`.trim();
}

async function convertFeature(feature: PhotonFeature): Promise<Place> {
  return {
    name: getFeatureName(feature),
    lat: feature.lat,
    lon: feature.lon,
    timeZone: await findTimeZone(feature),
    countryCode: feature.countrycode,
    region: feature.city || feature.state,
    kind: isStreetLevel(feature) ? 'address' : 'area',
  };
}
