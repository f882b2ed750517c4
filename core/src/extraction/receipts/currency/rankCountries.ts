import { findCountry } from '../../../foundation/regions/regions';
import { COUNTRY_PATTERNS, COUNTRY_TERMS, GENERIC_DOMAINS } from '../vocabulary/countryIndicators';
import { listTerms, TermMatcher } from '../vocabulary/TermMatcher';

export interface CountryScore {
  countryCode: string;
  score: number;
  /** The part of `score` that comes from the receipt, and not from the stop. */
  printedScore: number;
}

const INDICATOR_MATCHER = new TermMatcher(listTerms([COUNTRY_TERMS]));
const DOMAIN_PATTERN = /(?:ww\.|@|\/\/)[\w.-]{2,60}\.([a-z]{2})(?![\w.])/gi;
const VAT_NUMBER_PATTERN =
  /\b(BE|CZ|DE|DK|EE|ES|FI|FR|GB|HR|HU|IE|IT|LT|NL|PL|PT|RO|SE) ?\d{8,12}/g;
const SCORES = {
  stop: 4.5,
  otherStop: 4.4,
  exclusiveIndicator: 2,
  sharedIndicator: 1,
  likeliestCountry: 0.1,
};

/**
 * Where the receipt was printed, the likeliest country first. Three indicators outweigh a stop, and
 * one decides between the stops of a travel day.
 */
export function rankCountries(text: string, stopCountryCodes: (string | null)[]): CountryScore[] {
  const printedCodes = [...text.matchAll(DOMAIN_PATTERN), ...text.matchAll(VAT_NUMBER_PATTERN)]
    .map(([, code = '']) => code.toUpperCase().replace('UK', 'GB'))
    .filter(code => findCountry(code) && !GENERIC_DOMAINS.includes(code));
  const indicators = [
    ...INDICATOR_MATCHER.listMatches(text),
    ...COUNTRY_PATTERNS.filter(([, pattern]) => pattern.test(text)).map(([codes]) => codes),
    ...new Set(printedCodes),
  ];
  const scores = new Map(
    stopCountryCodes.flatMap(code => (code ? [[code, 0] as [string, number]] : [])),
  );
  for (const countryCodes of indicators.map(indicator => indicator.split(' '))) {
    const indicatorScore =
      countryCodes.length === 1 ? SCORES.exclusiveIndicator : SCORES.sharedIndicator;
    countryCodes.forEach((code, index) => {
      const bonus = index === 0 ? SCORES.likeliestCountry : 0;
      scores.set(code, (scores.get(code) ?? 0) + indicatorScore + bonus);
    });
  }
  const scoreStop = (code: string): number =>
    code === stopCountryCodes[0]
      ? SCORES.stop
      : SCORES.otherStop * Number(stopCountryCodes.includes(code));
  return [...scores]
    .map(([countryCode, printedScore]) => ({
      countryCode,
      printedScore,
      score: printedScore + scoreStop(countryCode),
    }))
    .sort((first, second) => second.score - first.score);
}
