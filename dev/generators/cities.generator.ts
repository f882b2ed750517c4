// Writes the city table: the well-known part of the server's gazetteer, which is GeoNames' data.
import { convertCity } from '@stopfolio/backend/src/geo/gazetteer/convert-city';
import type { GazetteerEntry } from '@stopfolio/backend/src/geo/gazetteer/gazetteer-entry';
import { COUNTRY_NAMES } from '@stopfolio/backend/src/geo/gazetteer/country-names';
import { readDestinations } from '@stopfolio/backend/src/geo/gazetteer/read-destinations';
import {
  readGeoNamesRows,
  type GeoNamesRow,
} from '@stopfolio/backend/src/geo/gazetteer/read-geonames-rows';
import type { CityTable } from '@stopfolio/core/cities/CityDirectory';
import { calculateDistanceKm } from '@stopfolio/core/foundation/coordinates';
import { findUniqueTimeZone } from '@stopfolio/core/foundation/regions/regions';
import { normalizeSearchText } from '@stopfolio/core/foundation/text/normalizeSearchText';
import { findAirports } from 'airport-data-js';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { rows as airportRows } from '../../core/src/airports/airports.generated.json';
import RESORT_TOWNS from './resortTowns.json';

interface CityEntry extends GazetteerEntry {
  population: number;
}

/** A settlement is included when it reaches both values of a row: population and translations. */
const SIZE_THRESHOLDS = [
  [120_000, 0],
  [50_000, 9],
  [20_000, 17],
  [5_000, 28],
] as const;
const MIN_PROMINENCE_FOR_RESORT_ALIAS = 4.4;
const MIN_PROMINENCE_FOR_LATIN_NAMES = 6.2;
const MIN_PROMINENCE_FOR_WORLD_SCRIPTS = 7.6;
const MAX_ALTERNATE_NAME_LENGTH = 15;
const MAX_AIRPORT_DISTANCE_KM = 90;
/** Districts, and places that no longer exist. */
const EXCLUDED_FEATURE_PATTERN = /^PPL[XHQW]$/;
/** Countries whose addresses name the state. */
const REGION_COUNTRY_CODES = ['US', 'CA', 'AU', 'BR', 'MX'];
const LATIN_PATTERN = /^[a-z]+$/;
const WORLD_SCRIPT_PATTERN = /^[\p{sc=Han}\p{scx=Hira}\p{scx=Kana}]+$/u;
const UNICODE_SCRIPTS: Record<string, string> = {
  Hans: 'Hani',
  Hant: 'Hani',
  Jpan: 'Hani',
  Kore: 'Hang',
};

const airportCities = airportRows.map(row => {
  const [code = '', , city = '', countryCode] = row.split('|');
  return { code, key: `${countryCode}/${normalizeSearchText(city)}` };
});

function listKeys({ place, synonyms, alternateNames }: GazetteerEntry): string[] {
  return [...new Set([place.name, ...synonyms, ...alternateNames].map(normalizeSearchText))];
}

/** The airports that print one of the entry's names on the ticket and lie near it, largest first. */
async function createAirportFinder(): Promise<(entry: GazetteerEntry) => string[]> {
  const positions = new Map(
    (await findAirports({})).map(({ iata, latitude, longitude }) => [
      iata,
      { lat: Number(latitude), lon: Number(longitude) },
    ]),
  );
  const codesByKey = new Map<string, string[]>();
  airportCities.forEach(({ code, key }) =>
    codesByKey.set(key, [...(codesByKey.get(key) ?? []), code]),
  );
  return entry =>
    listKeys(entry)
      .flatMap(key => codesByKey.get(`${entry.place.countryCode}/${key}`) ?? [])
      .filter(code => {
        const position = positions.get(code);
        return position && calculateDistanceKm(position, entry.place) <= MAX_AIRPORT_DISTANCE_KM;
      });
}

/** The names under which `RESORT_TOWNS`, which is model-written, lists the entry. */
function listResortNames(entry: GazetteerEntry): string[] {
  const names = (RESORT_TOWNS as Record<string, string>)[entry.place.countryCode ?? ''];
  const keys =
    entry.prominence >= MIN_PROMINENCE_FOR_RESORT_ALIAS
      ? listKeys(entry)
      : [normalizeSearchText(entry.place.name)];
  return names?.split(', ').filter(name => keys.includes(normalizeSearchText(name))) ?? [];
}

/** GeoNames lists some towns under a name that travelers do not use, such as Gaillimh for Galway. */
function selectDisplayName(entry: GazetteerEntry, entries: GazetteerEntry[]): string {
  const { name, countryCode } = entry.place;
  const isUnused = (resortName: string): boolean =>
    !entries.some(
      ({ place }) =>
        place.countryCode === countryCode &&
        normalizeSearchText(place.name).includes(normalizeSearchText(resortName)),
    );
  return listResortNames(entry).find(isUnused) ?? name;
}

function isWellKnown(row: GeoNamesRow, entry: GazetteerEntry, hasAirport: boolean): boolean {
  return (
    row.featureCode === 'PPLC' ||
    hasAirport ||
    listResortNames(entry).length > 0 ||
    SIZE_THRESHOLDS.some(
      ([population, nameCount]) =>
        row.population >= population && entry.alternateNames.length >= nameCount,
    )
  );
}

/** Every place keeps its names in the local script. Better-known places keep more. */
function selectAlternateNames({ place, prominence, alternateNames }: GazetteerEntry): string[] {
  const { script = 'Latn' } = new Intl.Locale('und', {
    region: place.countryCode ?? 'US',
  }).maximize();
  const localScriptPattern = new RegExp(`^\\p{sc=${UNICODE_SCRIPTS[script] ?? script}}`, 'u');
  return alternateNames.filter(name => {
    const key = normalizeSearchText(name);
    if (LATIN_PATTERN.test(key)) {
      const isCode = name === name.toUpperCase() && name !== 'NYC' && name.length <= 3;
      const isPhrase = name.split(' ').length > 2 || key.length > MAX_ALTERNATE_NAME_LENGTH;
      // "Rothenburg" for Rothenburg ob der Tauber.
      const isShortForm = ` ${place.name.replaceAll('-', ' ')} `.includes(` ${name} `);
      return isShortForm || (!isCode && !isPhrase && prominence >= MIN_PROMINENCE_FOR_LATIN_NAMES);
    }
    return (
      (script !== 'Latn' && localScriptPattern.test(name)) ||
      (prominence >= MIN_PROMINENCE_FOR_WORLD_SCRIPTS && WORLD_SCRIPT_PATTERN.test(name))
    );
  });
}

async function writeCityTable(): Promise<void> {
  const listAirportCodes = await createAirportFinder();
  const entries: CityEntry[] = (await readDestinations()).map(entry => ({
    ...entry,
    population: 0,
  }));
  for await (const rows of readGeoNamesRows()) {
    for (const row of rows.filter(
      ({ featureCode }) => !EXCLUDED_FEATURE_PATTERN.test(featureCode),
    )) {
      // Without its feature code, a capital does not take its country's name.
      const entry = convertCity({ ...row, featureCode: '' });
      if (isWellKnown(row, entry, row.population >= 5_000 && listAirportCodes(entry).length > 0)) {
        entries.push({ ...entry, population: row.population });
      }
    }
  }
  entries.sort((left, right) => right.prominence - left.prominence);

  const areas: string[] = [];
  const names: string[] = [];
  const rows = entries.map((entry, rowIndex) => {
    const { name, lat, lon, countryCode, timeZone, region, kind } = entry.place;
    const regionFields = REGION_COUNTRY_CODES.includes(countryCode ?? '')
      ? [region, entry.regionCode?.replace(/\d/g, '')]
      : [];
    // GeoNames puts northern Vietnam in Bangkok's zone, where the airports have the country's own.
    const area = [
      countryCode,
      findUniqueTimeZone(countryCode) ?? timeZone,
      kind,
      ...regionFields,
    ].join('|');
    if (!areas.includes(area)) {
      areas.push(area);
    }
    const mainKeys = [name, ...entry.synonyms, ...listResortNames(entry)].map(normalizeSearchText);
    for (const key of new Set([
      ...mainKeys,
      ...selectAlternateNames(entry).map(normalizeSearchText),
    ])) {
      if (key.length > 1) {
        names.push(`${key} ${(rowIndex * 2 + Number(!mainKeys.includes(key))).toString(36)}`);
      }
    }
    const numbers = [
      areas.indexOf(area),
      lat * 100,
      lon * 100,
      entry.population / 1000,
      entry.prominence * 10,
    ];
    return [
      selectDisplayName(entry, entries),
      ...numbers.map(value => Math.round(value).toString(36)),
      ...listAirportCodes(entry),
    ].join('|');
  });

  const table: CityTable = {
    countryNames: Object.fromEntries(
      [...COUNTRY_NAMES].map(([code, keys]) => [code, [...new Set(keys)].join(' ')]),
    ),
    areas,
    rows: rows.join('\n'),
    names: names.sort().join('\n'),
  };
  writeFileSync(
    join(__dirname, '../../core/src/cities/cities.generated.json'),
    `${JSON.stringify(table)}\n`,
  );
}

void writeCityTable();
