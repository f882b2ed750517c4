import { buildCalendarDate } from '../../../foundation/time/calendarDates';
import { createMonthIndex } from '../../../foundation/time/monthNames';
import { getMatchSpan, type Span } from '../../printed/Span';
import { ERA_OFFSETS, MONTH_FIRST_COUNTRIES, YEAR_FIRST_COUNTRIES } from '../vocabulary/dateTerms';
import { splitWords } from '../vocabulary/splitWords';

/** One way to read a printed date. */
export interface DateReading extends Span {
  date: string;
  /** How usual this form is in the country: 0 at best, otherwise negative. */
  formScore: number;
}

type Fields = [year: number, month: number | undefined, day: number, formScore?: number];
type ReadFields = (groups: string[], countryCode: string) => Fields[];

const NONSTANDARD_ORDER_SCORE = -1.5;
const RARE_FORM = -3;
const MONTHS = createMonthIndex(name => splitWords(name).join(''));

/** Each pattern's first group is the character before the date. */
const DATE_FORMS: [RegExp, ReadFields][] = [
  [
    /(^|[^a-z])(令和|平成|[RH]) ?(\d{1,2}|元) ?[年./-] ?(\d{1,2}) ?[月./-] ?(\d{1,2})/gi,
    ([era = '', year, month, day], countryCode) => {
      const offset = /令和|R/i.test(era) ? ERA_OFFSETS.reiwa : ERA_OFFSETS.heisei;
      const isEra = era.length > 1 || countryCode === 'JP';
      return isEra ? [[offset + (Number(year) || 1), Number(month), Number(day)]] : [];
    },
  ],
  [
    /()(\d{1,4}) ?[年년] ?(\d{1,2}) ?[月월] ?(\d{1,2})/g,
    ([year = '', month, day], countryCode) => expandYear(year, Number(month), day, countryCode),
  ],
  [
    /(^|\D)((?:19|20|25)\d\d|1\d\d) ?[./-] ?(\d{1,2}) ?[./-] ?(\d\d?)/g,
    ([year = '', month, day], countryCode) =>
      year.length === 4 || countryCode === 'TW'
        ? expandYear(year, Number(month), day, countryCode)
        : [],
  ],
  [/()(\d{1,2}) ?[.,/-] ?(\d{1,2}) ?[.,/-] ?((?:19|20|25)\d\d)/g, readNumericDate],
  [
    /(^|[^\d/-])(\d{1,2}) ?[./-] ?(\d{1,2}) ?[./-] ?(\d\d)(?=$|[^\d/-]|[/-]? ?\d\d:\d\d)/g,
    readNumericDate,
  ],
  [/(^|\s)(\d\d)[ ./-](\d\d)[ ./-](20\d\d)(?!\d)/g, readNumericDate],
  [
    /()(\d{1,2}) ?th[aá]ng ?(\d{1,2}) ?n[aă]m ?(\d{4})/gi,
    ([day, month, year]) => [[Number(year), Number(month), Number(day)]],
  ],
  [
    /(^|\D)(\d{1,2})(?:st|nd|rd|th|er)?[\s./-]{0,2}(?:de )?([\p{L}0][\p{L}\p{M}.1]{1,12}?)(?: de)?[\s.,/`-]{0,3}(2[05]\d\d(?!:)|\d\d(?![\d:]|[.,]\d)|\d\d(?=\d\d:))/giu,
    ([day, name, year = ''], countryCode) => expandYear(year, findMonth(name), day, countryCode),
  ],
  [
    /(^|\P{L})([\p{L}0]\p{L}[\p{L}1]\p{L}{0,7})[ ./-]{0,2}(\d{1,2})(?:st|nd|rd|th)?[ .,:/`"-]{1,3}(20\d\d(?!:)|\d\d(?![\d:])|\d\d(?=\d\d:))/giu,
    ([name, day, year = ''], countryCode) => expandYear(year, findMonth(name), day, countryCode),
  ],
  [
    /(^|\D)(20\d\d)[ ./-]{1,2}(\p{L}{3,12})[ ./-]{1,2}(\d{1,2})(?![\d:])/gu,
    ([year, name, day]) => [[Number(year), findMonth(name), Number(day)]],
  ],
  [
    /(^|\D)(20\d\d)[./-]?(\d\d)[./-]?(\d\d)/g,
    ([year, month, day]) => [[Number(year), Number(month), Number(day), RARE_FORM]],
  ],
  // A slash can be lost, or read as 1 or 7.
  [
    /(^|\D)(\d\d)[/17.-]?(\d\d)[/17.-]?(20\d\d)(?=$|\D|\d\d?:)/g,
    ([day, month, year]) => [[Number(year), Number(month), Number(day), RARE_FORM]],
  ],
];

/** Every real calendar date that `text` can be read to contain. */
export function listDateReadings(text: string, countryCode: string): DateReading[] {
  return DATE_FORMS.flatMap(([pattern, readFields]) =>
    [...text.matchAll(pattern)].flatMap(match => {
      const [, prefix = '', ...groups] = match;
      const { start, end } = getMatchSpan(match);
      return readFields(groups, countryCode).flatMap(([year, month, day, formScore = 0]) => {
        const date = month && buildCalendarDate(year, month, day);
        return date ? [{ date, formScore, start: start + prefix.length, end }] : [];
      });
    }),
  );
}

function readNumericDate(
  [first = '', second, third = '']: string[],
  countryCode: string,
): Fields[] {
  const canBeYearFirst = first.length === 2 && third.length === 2;
  const isYearFirst = canBeYearFirst && YEAR_FIRST_COUNTRIES.includes(countryCode);
  const isMonthFirst = MONTH_FIRST_COUNTRIES.includes(countryCode);
  return [
    ...expandYear(
      third,
      Number(second),
      first,
      countryCode,
      isYearFirst || isMonthFirst ? NONSTANDARD_ORDER_SCORE : 0,
    ),
    ...expandYear(
      third,
      Number(first),
      second,
      countryCode,
      isMonthFirst ? 0 : NONSTANDARD_ORDER_SCORE,
    ),
    ...(canBeYearFirst
      ? expandYear(first, Number(second), third, countryCode, isYearFirst ? 0 : RARE_FORM)
      : []),
  ];
}

function expandYear(
  yearText: string,
  month: number | undefined,
  dayText: string | undefined,
  countryCode: string,
  formScore = 0,
): Fields[] {
  return listGregorianYears(Number(yearText), countryCode).map(year => [
    year,
    month,
    Number(dayText),
    formScore,
  ]);
}

function listGregorianYears(year: number, countryCode: string): number[] {
  if (year >= 1000) {
    return [year >= 2500 ? year + ERA_OFFSETS.buddhist : year];
  }
  if (year >= 100) {
    return [year + ERA_OFFSETS.minguo];
  }
  const localOffsets: Record<string, number[]> = {
    TH: [2500 + ERA_OFFSETS.buddhist],
    TW: [ERA_OFFSETS.minguo],
    JP: [ERA_OFFSETS.reiwa, ERA_OFFSETS.heisei],
  };
  return [2000, ...(localOffsets[countryCode] ?? [])].map(offset => year + offset);
}

function findMonth(name = ''): number | undefined {
  // Hebrew prefixes the month with "in".
  const repairedName = name.replace('0', 'o').replace('1', 'l').replace(/^ב/, '');
  return MONTHS.get(splitWords(repairedName).join(''));
}
