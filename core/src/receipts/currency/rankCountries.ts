import { findCountry } from '../../regions/regions';
import { COUNTRY_PATTERNS, COUNTRY_TERMS, GENERIC_DOMAINS } from '../vocabulary/countryClues';
import { listTerms, TermMatcher } from '../vocabulary/TermMatcher';

export interface CountryScore {
  countryCode: string;
  score: number;
}

const CLUE_MATCHER = new TermMatcher(listTerms([COUNTRY_TERMS]));
const DOMAIN_PATTERN = /(?:ww\.|@|\/\/)[\w.-]{2,60}\.([a-z]{2})(?![\w.])/gi;
const VAT_NUMBER_PATTERN =
  /\b(BE|CZ|DE|DK|EE|ES|FI|FR|GB|HR|HU|IE|IT|LT|NL|PL|PT|RO|SE) ?\d{8,12}/g;
const SCORES = { stop: 4.5, exclusiveClue: 2, sharedClue: 1, likeliestCountry: 0.1 };

/** Where the receipt was printed, the likeliest country first. Three clues outweigh the stop. */
export function rankCountries(text: string, stopCountryCode: string | null): CountryScore[] {
  const printedCodes = [...text.matchAll(DOMAIN_PATTERN), ...text.matchAll(VAT_NUMBER_PATTERN)]
    .map(([, code = '']) => code.toUpperCase().replace('UK', 'GB'))
    .filter(code => findCountry(code) && !GENERIC_DOMAINS.includes(code));
  const clues = [
    ...CLUE_MATCHER.listMatches(text),
    ...COUNTRY_PATTERNS.filter(([, pattern]) => pattern.test(text)).map(([codes]) => codes),
    ...new Set(printedCodes),
  ];
  const scores = new Map(stopCountryCode ? [[stopCountryCode, SCORES.stop]] : []);
  for (const countryCodes of clues.map(clue => clue.split(' '))) {
    const clueScore = countryCodes.length === 1 ? SCORES.exclusiveClue : SCORES.sharedClue;
    countryCodes.forEach((code, index) => {
      const bonus = index === 0 ? SCORES.likeliestCountry : 0;
      scores.set(code, (scores.get(code) ?? 0) + clueScore + bonus);
    });
  }
  return [...scores]
    .map(([countryCode, score]) => ({ countryCode, score }))
    .sort((first, second) => second.score - first.score);
}
