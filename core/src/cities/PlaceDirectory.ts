import type { Airport, AirportDirectory } from '../airports/AirportDirectory';
import { loadAirportDirectory } from '../airports/loadAirportDirectory';
import type { CityDirectory } from './CityDirectory';
import { findCityMentions } from './findCityMentions';
import { loadCityDirectory } from './loadCityDirectory';
import type { PlaceCandidate } from './selectPlace';

/** An IATA code, the name of a stop, station or airport, or a postal address. */
export type PlaceTextKind = 'code' | 'name' | 'address';

export interface PlaceSource {
  /** The places that `text` may mean, best first. The result depends on nothing else. */
  listCandidates(kind: PlaceTextKind, text: string): PlaceCandidate[];
}

const MAX_CANDIDATE_COUNT = 6;
/** Enough for a flight. On the ground, the airport must also be near the route. */
const AIRPORT_SCORE = 4;

/** Reads place names with the bundled city and airport tables. */
export class PlaceDirectory implements PlaceSource {
  private readonly candidatesByText = new Map<string, PlaceCandidate[]>();

  constructor(
    readonly cities: CityDirectory,
    readonly airports: AirportDirectory,
  ) {}

  listCandidates(kind: PlaceTextKind, text: string): PlaceCandidate[] {
    const key = `${kind}:${text}`;
    const candidates = this.candidatesByText.get(key) ?? this.findCandidates(kind, text);
    this.candidatesByText.set(key, candidates);
    return candidates;
  }

  /** The one airport that `text` names. A city's name gives only an airport of that city. */
  findAirport(text: string): Airport | undefined {
    const [city] = text === text.toUpperCase() ? [] : this.cities.listByText(text);
    if (city && city.airportCodes.length !== 1) {
      return undefined;
    }
    const airport = this.airports.findByText(text);
    return !city || city.airportCodes[0] === airport?.code ? airport : undefined;
  }

  /** The airports of the city that `query` names in any language come first. */
  searchAirports(query: string, limit: number): Airport[] {
    const cityCodes = this.cities.listByText(query)[0]?.airportCodes ?? [];
    const airports = [
      ...cityCodes.flatMap(code => this.airports.findByCode(code) ?? []),
      ...this.airports.searchAirports(query, limit),
    ];
    return [...new Set(airports)].slice(0, limit);
  }

  private findCandidates(kind: PlaceTextKind, text: string): PlaceCandidate[] {
    if (kind === 'code') {
      return this.convertAirport(this.airports.findByCode(text));
    }
    const candidates = findCityMentions(text, kind, this.cities).map(
      ({ city: { name, countryCode, timeZone, lat, lon }, ...support }) => ({
        name,
        countryCode,
        timeZone,
        lat,
        lon,
        ...support,
      }),
    );
    const mayBeAirport = kind === 'name' && this.cities.listByText(text).length === 0;
    return [
      ...candidates.sort((left, right) => right.score - left.score).slice(0, MAX_CANDIDATE_COUNT),
      ...this.convertAirport(mayBeAirport ? this.airports.findByText(text) : undefined),
    ];
  }

  /** An airport has the position of the city that it serves, where the table has that city. */
  private convertAirport(airport: Airport | undefined): PlaceCandidate[] {
    if (!airport) {
      return [];
    }
    const { city: name, code, countryCode, timeZone } = airport;
    const { lat = null, lon = null } =
      this.cities.listByName(name).find(({ city }) => city.airportCodes.includes(code))?.city ?? {};
    return [{ name, countryCode, timeZone, lat, lon, score: AIRPORT_SCORE }];
  }
}

let directory: PlaceDirectory | undefined;

export async function loadPlaceDirectory(): Promise<PlaceDirectory> {
  const tables = await Promise.all([loadCityDirectory(), loadAirportDirectory()]);
  directory ??= new PlaceDirectory(...tables);
  return directory;
}
