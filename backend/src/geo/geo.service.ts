import { Injectable } from '@nestjs/common';
import { calculateDistanceKm, type Coordinates } from '@stopfolio/core/foundation/coordinates';
import { MAX_PLACE_COUNT, type Place } from '@stopfolio/core/maps/place';
import { normalizeSearchText } from '@stopfolio/core/foundation/text/normalizeSearchText';
import { LookupProviders, requireProvider } from '../lookups/lookup-providers';
import type { Gazetteer } from './gazetteer/gazetteer';
import { loadGazetteer } from './gazetteer/load-gazetteer';

/** A less prominent town may be the namesake of a landmark: Lake Como is also in New Jersey. */
const MIN_CONCLUSIVE_PROMINENCE = 5;
const DUPLICATE_RADIUS_KM = 15;

@Injectable()
export class GeoService {
  private gazetteer: Promise<Gazetteer> | undefined;

  constructor(private readonly providers: LookupProviders) {}

  /** The geocoder sees only the queries that the installed data cannot settle. */
  async searchPlaces(query: string): Promise<Place[]> {
    const matches = (await this.getGazetteer()).searchPlaces(query);
    const localPlaces = matches.map(match => match.place);
    const { geocoder } = this.providers;
    if (
      !geocoder ||
      matches.some(match => !match.isApproximate && match.prominence >= MIN_CONCLUSIVE_PROMINENCE)
    ) {
      return localPlaces;
    }
    const remotePlaces = await geocoder.searchPlaces(query).catch((error: unknown): Place[] => {
      if (localPlaces.length === 0) {
        throw error;
      }
      return [];
    });
    return [
      ...remotePlaces,
      ...localPlaces.filter(local => !remotePlaces.some(remote => isSamePlace(local, remote))),
    ].slice(0, MAX_PLACE_COUNT);
  }

  /** Never consults the gazetteer: a city's centre is not the position of an address in it. */
  searchAddresses(address: string, bias: Coordinates | null): Promise<Place[]> {
    return requireProvider(this.providers, 'geocoder').searchAddresses(address, bias);
  }

  async findElevationM(coordinates: Coordinates): Promise<number | undefined> {
    return (await this.getGazetteer()).findElevationM(coordinates);
  }

  private getGazetteer(): Promise<Gazetteer> {
    this.gazetteer ??= loadGazetteer().catch((error: unknown) => {
      this.gazetteer = undefined;
      throw error;
    });
    return this.gazetteer;
  }
}

function isSamePlace(left: Place, right: Place): boolean {
  return (
    normalizeSearchText(left.name) === normalizeSearchText(right.name) &&
    calculateDistanceKm(left, right) < DUPLICATE_RADIUS_KM
  );
}
