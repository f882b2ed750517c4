import { normalizeSearchText } from '../foundation/text/normalizeSearchText';
import { splitSearchWords } from '../foundation/text/splitSearchWords';

export interface Airport {
  /** IATA code. */
  code: string;
  name: string;
  city: string;
  countryCode: string;
  timeZone: string;
}

export interface AirportTable {
  timeZones: string[];
  /** `code|name|city|countryCode|timeZoneIndex|keywords`, largest airports first. */
  rows: string[];
}

interface SearchEntry {
  airport: Airport;
  city: string;
  words: string[];
}

const MIN_QUERY_LENGTH = 2;
/** About this many of the table's first rows are classed as large airports. */
const MAJOR_AIRPORT_COUNT = 767;

export class AirportDirectory {
  private readonly entriesByCode = new Map<
    string,
    { airport: Airport; keywords: string; rank: number }
  >();
  private searchEntries: SearchEntry[] | undefined;
  private readonly airportsByWord = new Map<string, Airport[]>();

  constructor({ rows, timeZones }: AirportTable) {
    for (const row of rows) {
      const [code = '', name = '', city = '', countryCode = '', zoneIndex, keywords = ''] =
        row.split('|');
      const timeZone = timeZones[Number(zoneIndex)] ?? 'UTC';
      this.entriesByCode.set(code, {
        airport: { code, name, city, countryCode, timeZone },
        keywords,
        rank: this.entriesByCode.size,
      });
    }
  }

  findByCode(code: string): Airport | undefined {
    return this.entriesByCode.get(normalizeSearchText(code).toUpperCase())?.airport;
  }

  isMajor({ code }: Airport): boolean {
    return (this.entriesByCode.get(code)?.rank ?? Infinity) < MAJOR_AIRPORT_COUNT;
  }

  /** The airports that have `word` in their name, city or keywords; largest first. */
  listByWord(word: string): Airport[] {
    if (this.airportsByWord.size === 0) {
      for (const { airport, words } of this.getSearchEntries()) {
        for (const key of new Set(words.slice(1))) {
          const airports = this.airportsByWord.get(key) ?? [];
          airports.push(airport);
          this.airportsByWord.set(key, airports);
        }
      }
    }
    return this.airportsByWord.get(normalizeSearchText(word)) ?? [];
  }

  /** Ranks a matching code first, then a matching city, then whole words, then word prefixes. */
  searchAirports(query: string, limit: number): Airport[] {
    const { cityMatches, wordMatches, prefixMatches } = this.matchText(query);
    const airports = [this.findByCode(query), ...cityMatches, ...wordMatches, ...prefixMatches];
    return [...new Set(airports)].filter(airport => airport !== undefined).slice(0, limit);
  }

  /**
   * The one airport that `text` names. Capitals are read as a code; other text must be unambiguous,
   * because "Goa" is not GOA (Genoa) and "Tokyo" has two airports. Only a large airport is known by
   * a part of its name: "Heathrow" is one, while "Kyoto" is not Kyoto Downtown Heliport.
   */
  findByText(text: string): Airport | undefined {
    const codeMatch = this.findByCode(text);
    if (codeMatch && text === text.toUpperCase()) {
      return codeMatch;
    }
    const { cityMatches, wordMatches } = this.matchText(text);
    const matches = new Set([...(codeMatch ? [codeMatch] : []), ...cityMatches, ...wordMatches]);
    const [airport] = matches;
    if (!airport || matches.size > 1) {
      return undefined;
    }
    const words = splitSearchWords(text);
    const isNamedInFull = [airport.code, airport.city, airport.name].some(name =>
      splitSearchWords(name).every(word => words.includes(word)),
    );
    return this.isMajor(airport) || isNamedInFull || cityMatches.length > 0 ? airport : undefined;
  }

  private matchText(text: string): Record<`${'city' | 'word' | 'prefix'}Matches`, Airport[]> {
    const queryWords = splitSearchWords(text);
    const query = queryWords.join('');
    const candidates =
      query.length < MIN_QUERY_LENGTH
        ? []
        : this.getSearchEntries().filter(
            ({ city, words }) =>
              city.startsWith(query) ||
              queryWords.every(prefix => words.some(word => word.startsWith(prefix))),
          );
    const selectAirports = (predicate: (entry: SearchEntry) => boolean): Airport[] =>
      candidates.filter(predicate).map(entry => entry.airport);
    return {
      cityMatches: selectAirports(({ city }) => city === query),
      wordMatches: selectAirports(({ words }) => queryWords.every(word => words.includes(word))),
      prefixMatches: selectAirports(() => true),
    };
  }

  private getSearchEntries(): SearchEntry[] {
    this.searchEntries ??= [...this.entriesByCode.values()].map(({ airport, keywords }) => ({
      airport,
      city: normalizeSearchText(airport.city),
      words: splitSearchWords(`${airport.code} ${airport.name} ${airport.city} ${keywords}`),
    }));
    return this.searchEntries;
  }
}
