import { isPossiblePhoneNumber } from 'libphonenumber-js/min';
import { AIRLINE_DESIGNATORS } from '../vocabulary/airlineDesignators';
import { findConcept } from '../vocabulary/findConcept';
import { WEEKDAY_INDEXES } from './calendarNames';
import { MONEY_PATTERN } from './moneyPattern';
import type { TextMatch, TextScanner } from './TextScanner';
import type { Token } from './Token';

const DURATION_PATTERN =
  /\b\d{1,2} ?(?:h|hrs?|hours?|std\.?|u|uur),? ?\d{1,2} ?(?:m|mins?|minutes?)\b|\b(?<![:.])\d{1,3} ?(?:hours?|minut[a-z]+|mins?|stunden?|heures|horas|ore(?! \d))\b/g;
/** "24h" and "2h before" count hours; "20h" alone is a time of day. */
const HOUR_COUNT_PATTERN =
  /\b(?<![:.])(?:24 ?h(?:rs?)?\b|\d{1,2} ?h(?:rs?|\d\d)?(?= (?:before|prior|avant|antes|de ante|prima|vor|voor)))/g;
const WEEKDAY = `(?:${[...WEEKDAY_INDEXES.keys()].join('|')})`;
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
  /(?=[(\d])(?<=\b(?:tel[a-z]{0,7}|phone(?: number)?|call(?: us)?(?: on| at)?|mobile?|fax)\.? ?:?\s?)\(?\d[\d ()./-]{5,16}\d/g;
const SPACED_FLIGHT_NUMBER_PATTERN =
  /\b([a-z][a-z\d]|\d[a-z]|ezy|ejy|ezs|eju|[a-z]{3}(?<=flight:? ...)(?= \d{3}))[ \t-](\d{1,4})\b(?![.,:/-]\d)/g;
const GROUPED_DIGITS_PATTERN = /\b\d{3,4}(?:[. ]\d{3,4}){2,3}\b/g;

const MERIDIEM = String.raw`(?:(?: ?|\n(?=[ap]m(?! \d)))([ap])\.? ?m\b\.?|([ap])\b)`;
const HOUR_UNIT = String.raw` ?(?:h|hrs?|uhr|uur|u|horas|hours|heures)\b`;
const HOUR = String.raw`\b(?<!\d[.,:])([01]?\d|2[0-4])`;
/** The groups are hour, minute and the two spellings of the meridiem. */
const TIME_PATTERNS = Object.entries({
  colon: String.raw`${HOUR}:([0-5]\d)(?::\d\d)?(?:${MERIDIEM}|${HOUR_UNIT}|(?!\d))`,
  letter: String.raw`${HOUR} ?[hu] ?([0-5]\d)\b`,
  suffixed: String.raw`${HOUR}(?:\.([0-5]\d))?(?: ?([ap])\.?m\b\.?| ?(?:uhr|uur)\b|(?= ?- ?\d{1,2}(?:\.\d\d)? ?[ap]m\b))`,
  meridiemOnly: String.raw`\b(?<=\b(?:lv|ar) [a-z ]{3,24})(1[0-2]|\d)([0-5]\d)([ap])\b`,
  dotted: String.raw`${HOUR}\.([0-5]\d)(?:${HOUR_UNIT}|\b(?![.,]\d| ?%))`,
  hour: String.raw`${HOUR} ?h\b`,
  compact: String.raw`\b([01]\d|2[0-3])([0-5]\d)(?: ?(?:hrs?|h)\b|(?= ?- ?\d{4} ?hr)|\b(?<=(?:\b(?:dep|arr)[a-z]{0,6}(?: time)?\.?:?|\bat|\x01|\bhk\d)\s(?:\d{4}[\s-])?\d{3}[05]))`,
}).map(([shape, source]) => ({ shape, pattern: new RegExp(source, 'g') }));
const NOON_PATTERN = /\b(?:12 )?(?:noon|midday|mediodia|mezzogiorno|meio-dia)\b/g;

export function createToken(
  match: TextMatch,
  symbol: string,
  shape = '',
  value = match.text,
): Token {
  return { symbol, text: match.text, start: match.start, end: match.end, shape, value };
}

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
    ...TIME_PATTERNS.flatMap(({ shape, pattern }) =>
      scanner
        .consumeMatches(pattern)
        .map(match => createToken(match, 'time', shape, readTime(match))),
    ),
    ...scanner
      .consumeMatches(NOON_PATTERN)
      .map(match => createToken(match, 'time', 'suffixed', '12:00')),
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

function readTime({
  groups: [hourText, minute = '00', longMeridiem, shortMeridiem],
}: TextMatch): string {
  const meridiem = longMeridiem ?? shortMeridiem;
  const printedHour = Number(hourText);
  const hour =
    meridiem && printedHour <= 12 ? (printedHour % 12) + (meridiem === 'p' ? 12 : 0) : printedHour;
  return hour === 24 ? '23:59' : `${String(hour).padStart(2, '0')}:${minute}`;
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
