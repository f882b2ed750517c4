import { COUNTRIES } from '@stopfolio/core/foundation/regions/regions';
import { normalizeSearchText } from '@stopfolio/core/foundation/text/normalizeSearchText';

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
