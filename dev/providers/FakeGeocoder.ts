import { convertCity } from '@stopfolio/backend/src/geo/gazetteer/convert-city';
import { readGeoNamesRows } from '@stopfolio/backend/src/geo/gazetteer/read-geonames-rows';
import { splitSearchWords } from '@stopfolio/core/foundation/text/splitSearchWords';
import type { Geocoder } from '@stopfolio/backend/src/lookups/lookup-providers';
import type { Place } from '@stopfolio/core/maps/place';
import { COUNTRIES } from '@stopfolio/core/foundation/regions/regions';
import { normalizeSearchText } from '@stopfolio/core/foundation/text/normalizeSearchText';
import { hashToFraction } from './hashToFraction';

const MIN_POPULATION = 15_000;
const MIN_ALTERNATE_NAME_POPULATION = 50_000;
const MIN_ALTERNATE_NAME_LENGTH = 4;
const ALTERNATE_NAME_PENALTY = 1;
const MAX_CITY_WORD_COUNT = 3;
const MAX_OFFSET_DEGREES = 0.01;

type CityIndex = Map<string, { city: Place; weight: number }>;

/** Locates any address that names a town, at an invented position near that town's centre. */
export class FakeGeocoder implements Geocoder {
  private cityIndex: Promise<CityIndex> | undefined;

  async searchPlaces(query: string): Promise<Place[]> {
    return /\d/.test(query) ? this.searchAddresses(query) : [];
  }

  async searchAddresses(address: string): Promise<Place[]> {
    const cityIndex = await (this.cityIndex ??= loadCityIndex());
    const [street = '', ...areaParts] = address.split(',');
    const words =
      areaParts.length > 0
        ? splitSearchWords(areaParts.join(' '))
        : splitSearchWords(street).slice(1);
    const [match] = words
      .flatMap((_word, start) =>
        Array.from({ length: MAX_CITY_WORD_COUNT }, (_, extraCount) =>
          words.slice(start, start + extraCount + 1).join(''),
        ),
      )
      .flatMap(name => cityIndex.get(name) ?? [])
      .sort((left, right) => right.weight - left.weight);
    if (!match) {
      return [];
    }
    const { city } = match;
    const addOffset = (degrees: number): number =>
      Number(
        (degrees + (2 * hashToFraction(address, degrees) - 1) * MAX_OFFSET_DEGREES).toFixed(5),
      );
    return [
      {
        ...city,
        name: street.trim() || city.name,
        lat: addOffset(city.lat),
        lon: addOffset(city.lon),
        region: city.name,
        kind: 'address',
      },
    ];
  }
}

async function loadCityIndex(): Promise<CityIndex> {
  const countryNames = new Set(COUNTRIES.map(country => country.name));
  const cityIndex: CityIndex = new Map();
  const addName = (name: string, city: Place, weight: number): void => {
    const key = normalizeSearchText(name);
    if (weight > (cityIndex.get(key)?.weight ?? 0)) {
      cityIndex.set(key, { city, weight });
    }
  };
  for await (const rows of readGeoNamesRows()) {
    for (const row of rows.filter(({ population }) => population >= MIN_POPULATION)) {
      const { place, prominence, alternateNames } = convertCity(row);
      addName(place.name, place, prominence);
      if (row.population >= MIN_ALTERNATE_NAME_POPULATION) {
        alternateNames
          .filter(name => name.length >= MIN_ALTERNATE_NAME_LENGTH && !countryNames.has(name))
          .forEach(name => addName(name, place, prominence - ALTERNATE_NAME_PENALTY));
      }
    }
  }
  return cityIndex;
}
