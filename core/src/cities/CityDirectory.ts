import { calculateDistanceKm, type Coordinates } from '../foundation/coordinates';
import { normalizeSearchText } from '../foundation/text/normalizeSearchText';
import { splitSearchWords } from '../foundation/text/splitSearchWords';

export interface City {
  name: string;
  kind: 'city' | 'island' | 'area';
  countryCode: string;
  /** The state or province, in countries whose addresses name it; otherwise empty. */
  region: string;
  /** The postal abbreviation of `region`, such as `TX`; may be empty. */
  regionCode: string;
  lat: number;
  lon: number;
  timeZone: string;
  /** To the nearest thousand; 0 for an island or area. */
  population: number;
  /** How well known it is, on a logarithmic scale: 4 for a resort, 8 for a capital. */
  prominence: number;
  /** IATA codes, largest airport first. */
  airportCodes: string[];
}

export interface CityMatch {
  city: City;
  /** The name is a translation, a nickname or a former name. */
  isAlternateName: boolean;
}

/** Numbers are in base 36. Two long strings cost nothing to load, unlike an index of objects. */
export interface CityTable {
  /** By country code: its normalized names, separated by spaces. */
  countryNames: Record<string, string>;
  /** `countryCode|timeZone|kind|region|regionCode` */
  areas: string[];
  /** Lines of `name|areaIndex|lat×100|lon×100|population÷1000|prominence×10|airportCodes…`. */
  rows: string;
  /** Sorted lines of `normalizedName value`: twice the row index, plus one for an alternate name. */
  names: string;
}

const MIN_QUERY_LENGTH = 2;
const ALTERNATE_NAME_PENALTY = 1;

/** Cities, well-known towns, islands and regions, under their common names. */
export class CityDirectory {
  private readonly rows: string[];
  private readonly cities = new Map<number, City>();

  constructor(private readonly table: CityTable) {
    this.rows = table.rows.split('\n');
  }

  /** The places called exactly `name`, whatever its case, accents and spacing; best known first. */
  listByName(name: string): CityMatch[] {
    return this.listByKey(normalizeSearchText(name));
  }

  /** `listByName` for text that `normalizeSearchText` has already folded. */
  listByKey(key: string): CityMatch[] {
    return this.listByPrefix(`${key} `);
  }

  /** The places that the whole of `text` names: "Cologne", "Portland, ME", "Paris France". */
  listByText(text: string): City[] {
    const words = splitSearchWords(text);
    for (let wordCount = words.length; wordCount > 0; wordCount--) {
      const qualifier = words.slice(wordCount).join('');
      const cities = this.listByKey(words.slice(0, wordCount).join(''))
        .map(({ city }) => city)
        .filter(city => !qualifier || this.listQualifiers(city).includes(qualifier));
      if (cities.length > 0) {
        return cities;
      }
    }
    return [];
  }

  /** Suggestions for typed text: whole names, then names that begin with it. */
  searchCities(query: string, limit: number): City[] {
    const key = normalizeSearchText(query);
    const prefixMatches = key.length < MIN_QUERY_LENGTH ? [] : this.listByPrefix(key);
    const cities = [...this.listByText(query), ...prefixMatches.map(({ city }) => city)];
    return [...new Set(cities)].slice(0, limit);
  }

  /** Reads the whole table, which takes some milliseconds. */
  findNearest(coordinates: Coordinates): City | undefined {
    const distancesKm = this.rows.map((_row, index) =>
      calculateDistanceKm(coordinates, this.getCity(index)),
    );
    const index = distancesKm.indexOf(distancesKm.reduce((left, right) => Math.min(left, right)));
    return index < 0 ? undefined : this.getCity(index);
  }

  /** The normalized texts that may follow the city's name: its region, its country, or both. */
  listQualifiers({ countryCode, region, regionCode }: City): string[] {
    const countryNames = ['', ...(this.table.countryNames[countryCode]?.split(' ') ?? [])];
    return [...new Set(['', region, regionCode].map(normalizeSearchText))]
      .flatMap(regionName => countryNames.map(countryName => regionName + countryName))
      .filter(Boolean);
  }

  private listByPrefix(prefix: string): CityMatch[] {
    const { names } = this.table;
    const matches: CityMatch[] = [];
    let offset = findFirstLine(names, prefix);
    while (names.startsWith(prefix, offset)) {
      const lineEnd = findLineEnd(names, offset);
      const value = parseInt(names.slice(names.indexOf(' ', offset) + 1, lineEnd), 36);
      matches.push({ city: this.getCity(value >> 1), isAlternateName: value % 2 === 1 });
      offset = lineEnd + 1;
    }
    return matches.sort((left, right) => scoreMatch(right) - scoreMatch(left));
  }

  private getCity(rowIndex: number): City {
    const city = this.cities.get(rowIndex) ?? this.parseRow(this.rows[rowIndex] ?? '');
    this.cities.set(rowIndex, city);
    return city;
  }

  private parseRow(row: string): City {
    const [name = '', ...fields] = row.split('|');
    const [areaIndex = 0, lat = 0, lon = 0, population = 0, prominence = 0] = fields
      .slice(0, 5)
      .map(field => parseInt(field, 36));
    const [countryCode = '', timeZone = '', kind, region = '', regionCode = ''] =
      this.table.areas[areaIndex]?.split('|') ?? [];
    return {
      name,
      kind: kind as City['kind'],
      countryCode,
      region,
      regionCode,
      lat: lat / 100,
      lon: lon / 100,
      timeZone,
      population: population * 1000,
      prominence: prominence / 10,
      airportCodes: fields.slice(5),
    };
  }
}

/** Ranks the places that share a name. */
export function scoreMatch({ city, isAlternateName }: CityMatch): number {
  return city.prominence - (isAlternateName ? ALTERNATE_NAME_PENALTY : 0);
}

/** Binary search: the offset of the first line of `sortedLines` that is not less than `prefix`. */
function findFirstLine(sortedLines: string, prefix: string): number {
  let low = 0;
  let high = sortedLines.length;
  while (low < high) {
    const lineStart = sortedLines.lastIndexOf('\n', ((low + high) >> 1) - 1) + 1;
    const lineEnd = findLineEnd(sortedLines, lineStart);
    if (sortedLines.slice(lineStart, lineEnd) < prefix) {
      low = lineEnd + 1;
    } else {
      high = lineStart;
    }
  }
  return low;
}

function findLineEnd(text: string, offset: number): number {
  const index = text.indexOf('\n', offset);
  return index < 0 ? text.length : index;
}
