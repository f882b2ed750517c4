import { normalizeSearchText } from '../text/normalizeSearchText';
import { normalizeTypedText } from '../text/normalizeTypedText';
import { buildCalendarDate } from './calendarDates';
import { createMonthIndex } from './monthNames';

export interface DateInputContext {
  /** A date without a year is its first occurrence from this date on. */
  earliestDate: string;
  /** The order of two numbers that could each be the month. */
  isMonthFirst: boolean;
}

const IGNORED_WORD_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)|^(st|nd|rd|th|of)$/;
/** A 29 February is at most this many years away. */
const MAX_YEAR_OFFSET = 4;

let monthIndex: Map<string, number> | undefined;

export function isMonthFirstLocale(locale: string): boolean {
  const text = new Date(2001, 10, 22).toLocaleDateString(locale);
  return text.indexOf('11') < text.indexOf('22');
}

/** Reads `2027-06-01`, `1 June`, `Jun 1, 2027` or `1/6/27`; undefined for anything else. */
export function parseDateInput(
  text: string,
  { earliestDate, isMonthFirst }: DateInputContext,
): string | undefined {
  const cleanText = normalizeTypedText(text).toLowerCase();
  const numbers = (cleanText.match(/\d+/g) ?? []).map(Number);
  const [word, ...otherWords] = (cleanText.match(/\p{L}+/gu) ?? []).filter(
    token => !IGNORED_WORD_PATTERN.test(token),
  );
  monthIndex ??= createMonthIndex(normalizeSearchText);
  const namedMonth = word && monthIndex.get(normalizeSearchText(word));
  if (otherWords.length > 0 || (word && !namedMonth)) {
    return undefined;
  }

  const leadingYear = (numbers[0] ?? 0) > 31 ? numbers.shift() : undefined;
  const [first = 0, second = 0, year = leadingYear, ...rest] = namedMonth
    ? [namedMonth, ...numbers]
    : numbers;
  const startsWithMonth = namedMonth || leadingYear || second > 12 || (isMonthFirst && first <= 12);
  const [month, day] = startsWithMonth ? [first, second] : [second, first];
  if (rest.length > 0 || (year !== undefined && !/^(\d{2}|[12]\d{3})$/.test(String(year)))) {
    return undefined;
  }
  if (year !== undefined) {
    return buildCalendarDate(year < 100 ? 2000 + year : year, month, day);
  }
  return Array.from({ length: MAX_YEAR_OFFSET + 1 }, (_, yearOffset) =>
    buildCalendarDate(Number(earliestDate.slice(0, 4)) + yearOffset, month, day),
  ).find(date => date && date >= earliestDate);
}
