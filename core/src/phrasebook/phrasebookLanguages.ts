import { findCountry, type Country } from '../foundation/regions/regions';
import type { Stop } from '../records/recordTypes';
import { findVisitedStop } from '../trips/stopOrder';

/** Each country is listed once, under the language that serves a visitor best. */
export const LANGUAGE_DETAILS = {
  ar: {
    nativeName: 'العربية',
    countryCodes: 'AE BH DZ EG EH IQ JO KW LB LY MA MR OM PS QA SA SD SY TN YE',
  },
  cs: { nativeName: 'Čeština', countryCodes: 'CZ' },
  de: { nativeName: 'Deutsch', countryCodes: 'AT CH DE LI' },
  el: { nativeName: 'Ελληνικά', countryCodes: 'CY GR' },
  en: {
    nativeName: 'English',
    countryCodes:
      'AG AU BB BM BS BZ CA FJ GB GD GG GH GI GY IE IM JE JM KY LC MT NG NZ SG TT US ZA',
  },
  es: {
    nativeName: 'Español',
    countryCodes: 'AR BO CL CO CR CU DO EC ES GQ GT HN MX NI PA PE PR PY SV UY VE',
  },
  fr: {
    nativeName: 'Français',
    countryCodes:
      'BE BF BI BJ BL CD CF CG CI CM DJ FR GA GF GN GP HT KM LU MC MF MG ML MQ NC NE PF PM RE SN TD TG WF YT',
  },
  hi: { nativeName: 'हिन्दी', countryCodes: 'IN' },
  id: { nativeName: 'Bahasa Indonesia', countryCodes: 'ID' },
  it: { nativeName: 'Italiano', countryCodes: 'IT SM VA' },
  ja: { nativeName: '日本語', countryCodes: 'JP' },
  ko: { nativeName: '한국어', countryCodes: 'KP KR' },
  nl: { nativeName: 'Nederlands', countryCodes: 'AW BQ CW NL SR' },
  pl: { nativeName: 'Polski', countryCodes: 'PL' },
  pt: { nativeName: 'Português', countryCodes: 'AO BR CV GW MZ PT ST TL' },
  ru: { nativeName: 'Русский', countryCodes: 'BY KG KZ RU' },
  sv: { nativeName: 'Svenska', countryCodes: 'AX SE' },
  th: { nativeName: 'ไทย', countryCodes: 'TH' },
  tr: { nativeName: 'Türkçe', countryCodes: 'TR' },
  vi: { nativeName: 'Tiếng Việt', countryCodes: 'VN' },
  zh: { nativeName: '中文', countryCodes: 'CN TW' },
};

export type PhrasebookLanguage = keyof typeof LANGUAGE_DETAILS;

export const PHRASEBOOK_LANGUAGES = Object.keys(LANGUAGE_DETAILS) as PhrasebookLanguage[];

/** The language of the current or next stop; English where the phrasebook has none for it. */
export function chooseLanguage(stops: Stop[], today: string): PhrasebookLanguage {
  return findCountryLanguage(findVisitedCountry(stops, today)?.code) ?? 'en';
}

export function findVisitedCountry(stops: Stop[], today: string): Country | undefined {
  const stop = findVisitedStop(stops, today);
  return findCountry(stop?.data.countryCode);
}

export function findCountryLanguage(
  countryCode: string | null | undefined,
): PhrasebookLanguage | undefined {
  return PHRASEBOOK_LANGUAGES.find(
    candidate => countryCode && LANGUAGE_DETAILS[candidate].countryCodes.includes(countryCode),
  );
}
