import { findCountry } from '@stopfolio/core/foundation/regions/regions';
import type { GazetteerEntry } from './gazetteer-entry';
import type { GeoNamesRow } from './read-geonames-rows';
import regionNames from './region-names.generated.json';

const CAPITAL_FEATURE_CODE = 'PPLC';
const SAINT_PATTERN = /^(Saint|St\.?)[ -]/;
/** GeoNames writes machine transliterations in lower case: "ba li" is Paris. */
const TRANSLITERATION_PATTERN = /^([a-z]|$)/;

const REGION_NAMES = new Map(Object.entries(regionNames));

export function convertCity(row: GeoNamesRow): GazetteerEntry {
  const { name, asciiName, lat, lon, timeZone, countryCode, regionCode } = row;
  const synonyms = asciiName === name ? [] : [asciiName];
  if (SAINT_PATTERN.test(name)) {
    synonyms.push(name.replace(SAINT_PATTERN, 'St '), name.replace(SAINT_PATTERN, 'Saint '));
  }
  const alternateNames = row.alternateNameList
    .split(',')
    .filter(
      alternateName =>
        alternateName !== name &&
        alternateName !== asciiName &&
        !TRANSLITERATION_PATTERN.test(alternateName),
    );
  if (row.featureCode === CAPITAL_FEATURE_CODE) {
    alternateNames.push(findCountry(countryCode)?.name ?? name);
  }
  const region = REGION_NAMES.get(`${countryCode}.${regionCode}`) ?? '';
  return {
    place: { name, lat, lon, timeZone, countryCode, region, kind: 'city' },
    // The number of translations measures how well known a town is abroad.
    prominence: Math.log10((row.population + 1) * (alternateNames.length + 1)),
    regionCode,
    elevationM: row.elevationM,
    synonyms,
    alternateNames,
  };
}
