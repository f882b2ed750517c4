import { findCountry } from '../foundation/regions/regions';
import { filterPhrases } from './filterPhrases';
import { loadPhrases } from './loadPhrases';
import { chooseLanguage, LANGUAGE_DETAILS, PHRASEBOOK_LANGUAGES } from './phrasebookLanguages';

const SCRIPTS = {
  ar: 'Arabic',
  el: 'Greek',
  hi: 'Devanagari',
  ja: 'Hiragana',
  ko: 'Hangul',
  ru: 'Cyrillic',
  th: 'Thai',
  zh: 'Han',
};

const createStop = (order, countryCode, arrive, depart) => ({
  id: String(order),
  data: { order, countryCode, arrive, depart },
});

test('covers 21 languages, and maps each country to at most one', () => {
  const countryCodes = Object.values(LANGUAGE_DETAILS).flatMap(details =>
    details.countryCodes.split(' '),
  );
  expect(PHRASEBOOK_LANGUAGES).toHaveLength(21);
  expect(new Set(countryCodes).size).toBe(countryCodes.length);
  expect(countryCodes.filter(code => !findCountry(code))).toEqual([]);
});

test.each(PHRASEBOOK_LANGUAGES)(
  '%s has 46 distinct phrases in its script, with Latin guides',
  async language => {
    const phrases = await loadPhrases(language);
    const scriptPattern = new RegExp(`\\p{Script=${SCRIPTS[language] ?? 'Latin'}}`, 'u');
    expect(new Set(phrases.map(({ text }) => text)).size).toBe(46);
    for (const { text, pronunciation, clipFileName } of phrases) {
      expect(text).toMatch(scriptPattern);
      expect(pronunciation).toMatch(/^[\p{Script=Latin}ʿʾ ,/-]+$/u);
      expect(clipFileName).toMatch(/^[a-z_]+\.mp3$/);
    }
  },
);

test.each([
  ['2027-05-01', 'ja'],
  ['2027-06-04', 'th'],
  ['2027-06-08', 'en'],
])('on %s opens in %s', (today, expectedLanguage) => {
  const stops = [
    createStop(0, 'JP', '2027-06-01', '2027-06-04'),
    createStop(1, 'TH', '2027-06-04', '2027-06-07'),
    createStop(2, 'KH', '2027-06-07', '2027-06-10'),
  ];
  expect(chooseLanguage(stops, today)).toBe(expectedLanguage);
});

test.each([
  ['allergy peanut', ['peanut_allergy']],
  [' NHA thuoc ', ['pharmacy']],
  ['wifi', ['wifi_password']],
])('the query %j finds %j in Vietnamese', async (query, expectedIds) => {
  expect(filterPhrases(await loadPhrases('vi'), query).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  ['bathroom', 'toilet'],
  ['taxi', 'to_address'],
  ['Thanks', 'thank_you'],
])('a search for "%s" finds %s', async (query, expectedId) => {
  expect(filterPhrases(await loadPhrases('ja'), query).map(({ id }) => id)).toContain(expectedId);
});
