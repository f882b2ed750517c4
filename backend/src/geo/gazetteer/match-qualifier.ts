import { COUNTRIES } from '@stopfolio/core/foundation/regions/regions';
import { normalizeSearchText } from '@stopfolio/core/foundation/text/normalizeSearchText';
import type { GazetteerEntry } from './gazetteer-entry';

const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain'],
  KR: ['Korea'],
  NL: ['Holland', 'The Netherlands'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};

export const COUNTRY_NAMES = new Map(
  COUNTRIES.map(({ code, name }) => {
    const localLanguage = new Intl.Locale('und', { region: code }).maximize().language;
    const localName =
      new Intl.DisplayNames([localLanguage, 'en'], { type: 'region' }).of(code) ?? name;
    return [
      code,
      [code, name, name.replace('&', 'and'), localName, ...(COUNTRY_ALIASES[code] ?? [])].map(
        normalizeSearchText,
      ),
    ];
  }),
);

/** Whether the normalized `qualifier` begins the entry's region, its country, or both in order. */
export function matchesQualifier(
  { place, regionCode }: Pick<GazetteerEntry, 'place' | 'regionCode'>,
  qualifier: string,
): boolean {
  const countryNames = COUNTRY_NAMES.get(place.countryCode ?? '') ?? [''];
  return ['', normalizeSearchText(place.region), regionCode?.toLowerCase() ?? '', place.kind].some(
    prefix => countryNames.some(countryName => (prefix + countryName).startsWith(qualifier)),
  );
}
