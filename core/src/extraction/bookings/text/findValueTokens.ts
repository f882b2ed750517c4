import { isPossiblePhoneNumber } from 'libphonenumber-js/min';
import type { TextMatch, TextScanner } from '../../printed/TextScanner';
import { AIRLINE_DESIGNATORS } from '../vocabulary/airlines';
import { findConcept } from '../vocabulary/findConcept';
import { BASE_WEEKDAYS } from '../vocabulary/Vocabulary';
import { createToken } from './createToken';
import { findTimeTokens } from './findTimeTokens';
import { MONEY_PATTERN } from './moneyPattern';
import type { Token } from './Token';

const DURATION_PATTERN =
  /\b\d{1,2} ?(?:h|hrs?|hours?|std\.?|u|uur),? ?\d{1,2} ?(?:m|mins?|minutes?)\b|\b(?<![:.])\d{1,3} ?(?:hours?|minut[a-z]+|mins?|stunden?|heures|horas|ore(?! \d))\b/g;
/** "24h" and "2h before" count hours; "20h" alone is a time of day. */
const HOUR_COUNT_PATTERN =
  /\b(?<![:.])(?:24 ?h(?:rs?)?\b|\d{1,2} ?h(?:rs?|\d\d)?(?= (?:before|prior|avant|antes|de ante|prima|vor|voor)))/g;
const WEEKDAY = `(?:${[...BASE_WEEKDAYS.keys()].join('|')})`;
const WEEKDAY_RANGE_PATTERN = new RegExp(
  String.raw`\b${WEEKDAY}\.?(?: ?- ?| (?:to|bis|au|al?|t/m|tot) )${WEEKDAY}\b|\b(?:24|7j)/7\b`,
  'g',
);
const UTC_OFFSET_PATTERN =
  /\b(?:utc|gmt) ?[+-]\d{1,2}(?::?\d\d)?\b|[+-](?<=:\d\d:\d\d.)\d\d:\d\d\b|\+\d\d:\d\d\b/g;
const DAY_OFFSET_PATTERN =
  /\(?\+ ?([12])(?: ?(?:days?|d|tage?|jours?|j|dias?|giorno|dag)\b)?(?![ .-]?\(?\d| [a-z]{4})\)?/g;
const INTERNATIONAL_PHONE_PATTERN = /\(?\+\d{1,3}\)?(?:[ .-]{0,2}\(?\d{1,12}\)?){1,7}/g;
const LABELLED_PHONE_PATTERN =
  /(?=[(\d])(?<=\b(?:tel[a-z]{0,7}|phone(?: number)?|call(?: us)?(?: on| at)?|mobile?|fax)\.? ?:?\s?)\(?\d[\d ()./-]{5,16}\d|\(\d{3}\) \d{3}-\d{4}\b/g;
const SPACED_FLIGHT_NUMBER_PATTERN =
  /\b([a-z][a-z\d]|\d[a-z]|ezy|ejy|ezs|eju|[a-z]{3}(?<=flight:? ...)(?= \d{3}))[ \t-](?<!, ..\t)(\d{1,4})\b(?![.,:/-]\d)/g;
const GROUPED_DIGITS_PATTERN = /\b\d{3,4}(?:[. ]\d{3,4}){2,3}\b/g;

/** Runs before dates are read, because the digit groups of a phone number can look like one. */
export function findPhoneTokens(scanner: TextScanner): Token[] {
  return [
    ...scanner.consumeMatches(INTERNATIONAL_PHONE_PATTERN, ({ text }) =>
      isPossiblePhoneNumber(text.replace(/^\(/, '')),
    ),
    ...scanner.consumeMatches(LABELLED_PHONE_PATTERN),
  ].map(match => createToken(match, 'phoneNumber'));
}

/** Finds the values that can contain spaces or punctuation, other than dates and phone numbers. */
export function findValueTokens(scanner: TextScanner, foldedText: string): Token[] {
  const consumeTokens = (pattern: RegExp, symbol: string): Token[] =>
    scanner.consumeMatches(pattern).map(match => createToken(match, symbol, '', match.groups[0]));
  return [
    ...consumeTokens(MONEY_PATTERN, 'money'),
    ...consumeTokens(DURATION_PATTERN, 'timeSpan'),
    ...consumeTokens(HOUR_COUNT_PATTERN, 'timeSpan'),
    ...consumeTokens(WEEKDAY_RANGE_PATTERN, 'opening'),
    ...consumeTokens(UTC_OFFSET_PATTERN, 'zone'),
    ...findTimeTokens(scanner),
    ...consumeTokens(DAY_OFFSET_PATTERN, 'dayOffset'),
    ...scanner
      .consumeMatches(GROUPED_DIGITS_PATTERN)
      .map(match => createToken(match, 'code', 'digits')),
    ...scanner
      .consumeMatches(SPACED_FLIGHT_NUMBER_PATTERN, match =>
        isSpacedFlightNumber(match, foldedText),
      )
      .map(match => createToken(match, 'flightCode', 'spaced', match.groups.join(''))),
  ];
}

/** "LH 809" is one value; "to 12" and "of 2" are not, although both prefixes could be airlines. */
function isSpacedFlightNumber(
  { start, groups: [prefix = '', digits = ''] }: TextMatch,
  foldedText: string,
): boolean {
  const isWord = findConcept(prefix) !== undefined;
  if (AIRLINE_DESIGNATORS.has(prefix)) {
    return !isWord || digits.length >= 3;
  }
  const precedingWords = foldedText.slice(Math.max(0, start - 20), start).split(/[^a-z]+/);
  return !isWord && precedingWords.some(word => findConcept(word) === 'flight');
}
