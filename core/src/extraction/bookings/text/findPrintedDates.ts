import { MONTH_NUMBERS, WEEKDAY_INDEXES } from './calendarNames';
import type { TextMatch, TextScanner } from './TextScanner';

export interface PrintedDate extends TextMatch {
  /** In a `numeric` date, `day` and `month` are the first and second number, in either role. */
  shape: 'named' | 'iso' | 'numeric';
  day: number;
  month: number;
  year: number | undefined;
  weekdayIndex: number | undefined;
}

type DatePart = 'weekday' | 'day' | 'month' | 'year';

function buildAlternation(names: Map<string, number>): string {
  return [...names.keys()].sort((left, right) => right.length - left.length).join('|');
}

const WEEKDAY_NAME = String.raw`\b(${buildAlternation(WEEKDAY_INDEXES)})(?:-feira)?\b\.?,?\s?(?:den |the |dia |- )?`;
const WEEKDAY = `(?:${WEEKDAY_NAME})?`;
const MONTH = `(${buildAlternation(MONTH_NUMBERS)})(?![a-z])`;
const ORDINAL = '(?:st|nd|rd|th|er|o|°)?';
const DAY = String.raw`\b(?<!\d[:.])(\d{1,2})${ORDINAL}`;
const NOT_A_TIME = String.raw`(?![:.]\d|\d| ?(?:h|[ap]m|uhr)\b|h\d)`;
const FULL_YEAR = String.raw`(?:\.?,?[\s/-]?(?:del? )?(20\d\d)(?!\d))`;
const YEAR = String.raw`(?:\.?(?:,?[\s/-]?(?:del? )?(?=20\d\d)|[ /-]?'?)(20\d\d|\d\d(?![a-z]| [a-z]{3}))${NOT_A_TIME})?`;
const RANGE = String.raw`\.? ?(?:-|to|bis(?: zum)?|au|al?|t/m|tot(?: en met)?) ?`;
const DAY_TO_MONTH = String.raw`\.?[ /-]?(?:de |of )?`;

/** In order of priority. The first two read the bare day in "3–7 April" and "April 3–7". */
const DATE_FORMATS: [source: string, parts: DatePart[], shape: PrintedDate['shape']][] = [
  [
    String.raw`${DAY}(?=${RANGE}\d{1,2}${ORDINAL}${DAY_TO_MONTH}${MONTH}${FULL_YEAR}?)(?<!(?:terminal|gate|flight|leg|day|of|for|platform) \d+)`,
    ['day', 'month', 'year'],
    'named',
  ],
  [
    String.raw`\b(?=\d)(?<=\b(?<!\d\.? ?)${MONTH}\.? \d{1,2}${ORDINAL}${RANGE})(\d{1,2})${ORDINAL}${NOT_A_TIME}(?! [a-z]{3})${FULL_YEAR}?`,
    ['month', 'day', 'year'],
    'named',
  ],
  [
    String.raw`${WEEKDAY}\b(20\d\d)[-/.](\d{1,2})[-/.](\d{1,2})(?:t(?=\d)|\b)`,
    ['weekday', 'year', 'month', 'day'],
    'iso',
  ],
  [
    String.raw`${WEEKDAY}\b(?<!\d[.:/])(\d{1,2})(?:\. ?|[/-])(\d{1,2})(?:\. (?=20\d\d)|[./-])(20\d\d|\d\d)(?![.:/]?\d)`,
    ['weekday', 'day', 'month', 'year'],
    'numeric',
  ],
  [
    String.raw`${WEEKDAY}${DAY}(?:${DAY_TO_MONTH}|\.?\s(?=[a-z]+\.?\s20\d\d)|\n(?<=\n\d\d?\n)(?=[a-z]+\n))${MONTH}(?!\.? \d{1,2}${ORDINAL},? 20\d\d)${YEAR}`,
    ['weekday', 'day', 'month', 'year'],
    'named',
  ],
  [
    String.raw`${WEEKDAY}\b${MONTH}\.?(?:[ -]?|\n(?=\d\d?, 20\d\d))(\d{1,2})${ORDINAL}\b${NOT_A_TIME}${FULL_YEAR}?`,
    ['weekday', 'month', 'day', 'year'],
    'named',
  ],
  [
    String.raw`${WEEKDAY}\b(?<!\d[.:,])(\d{1,2})\.(0?[1-9]|1[0-2])\.(?!\d)`,
    ['weekday', 'day', 'month'],
    'numeric',
  ],
  [
    String.raw`${WEEKDAY}\b(?<!\d[.:,])(\d\d)\.(0[1-9]|1[0-2])(?=[ \t]\d\d[:h]\d\d)`,
    ['weekday', 'day', 'month'],
    'numeric',
  ],
  [
    String.raw`(?:${WEEKDAY_NAME}|\b(?=\d\d/\d\d)|\b(?<=\b(?:on|le|el|il|dia|op) ))(?<![/.])(\d{1,2})/(\d{1,2})\b(?!/)`,
    ['weekday', 'day', 'month'],
    'numeric',
  ],
];

const DATE_PATTERNS = DATE_FORMATS.map(([source, parts, shape]) => ({
  pattern: new RegExp(source, 'g'),
  parts,
  shape,
}));

export function findPrintedDates(scanner: TextScanner): PrintedDate[] {
  return DATE_PATTERNS.flatMap(({ pattern, parts, shape }) =>
    scanner
      .consumeMatches(pattern, match => isPlausibleDate(readDate(match, parts, shape)))
      .map(match => readDate(match, parts, shape)),
  ).sort((left, right) => left.start - right.start);
}

function readDate(match: TextMatch, parts: DatePart[], shape: PrintedDate['shape']): PrintedDate {
  const getPart = (part: DatePart): string => match.groups[parts.indexOf(part)] ?? '';
  return {
    ...match,
    shape,
    day: Number(getPart('day')),
    month: MONTH_NUMBERS.get(getPart('month')) ?? Number(getPart('month')),
    year: getPart('year') ? 2000 + (Number(getPart('year')) % 100) : undefined,
    weekdayIndex: WEEKDAY_INDEXES.get(getPart('weekday')),
  };
}

function isPlausibleDate({ day, month }: PrintedDate): boolean {
  return Math.min(day, month) >= 1 && Math.min(day, month) <= 12 && Math.max(day, month) <= 31;
}
