import { buildCalendarDate, countDaysBetween } from '../../../foundation/time/calendarDates';
import type { PrintedDate } from '../../printed/createDateReader';

export interface ResolvedDates {
  /** One per printed date; undefined for a day that the calendar lacks. */
  dates: (string | undefined)[];
  isAmbiguous: boolean;
}

// A reading's cost is in months of distance from the reference date.
const INVALID_DATE_COST = 100;
const WRONG_WEEKDAY_COST = 12;
const MAX_DISTANCE_COST = 12;
const NONSTANDARD_ORDER_COST = 40;
const UNLIKELY_ORDER_COST = 1;
const NO_SHORT_RANGE_COST = 12;
const MAX_SHORT_RANGE_DAY_COUNT = 21;
const MIN_CERTAIN_COST_MARGIN = 10;
/** A date this close to one with a year, as in "30 Dec – 2 Jan 2028", belongs to its range. */
const MAX_RANGE_GAP_LENGTH = 12;

const ENGLISH_PATTERN =
  /\b(?:the|your|you|and|for|from|number|departs?|departure|arrival|guests?|time|pick-?up)\b/;
const AMERICAN_PATTERN = /\$|\busd?\b|\d ?[ap]m\b/;

/** Completes missing years, and reads all numeric dates of one text in the same order. */
export function resolveDates(
  printedDates: PrintedDate[],
  foldedText: string,
  referenceDate: string,
): ResolvedDates {
  const dayFirstDates = completeYears(printedDates, referenceDate);
  if (!printedDates.some(date => isSwappable(date) && date.day !== date.month)) {
    return { dates: dayFirstDates, isAmbiguous: false };
  }
  const monthFirstDates = completeYears(
    printedDates.map(date =>
      isSwappable(date) ? { ...date, day: date.month, month: date.day } : date,
    ),
    referenceDate,
  );
  const costMargin =
    calculateCost(printedDates, monthFirstDates, referenceDate) +
    getMonthFirstCost(foldedText) -
    calculateCost(printedDates, dayFirstDates, referenceDate);
  return {
    dates: costMargin >= 0 ? dayFirstDates : monthFirstDates,
    isAmbiguous: Math.abs(costMargin) < MIN_CERTAIN_COST_MARGIN,
  };
}

function isSwappable(date: PrintedDate): boolean {
  return date.shape === 'numeric' && !/\d\./.test(date.text);
}

function getMonthFirstCost(foldedText: string): number {
  if (AMERICAN_PATTERN.test(foldedText) && ENGLISH_PATTERN.test(foldedText)) {
    return -UNLIKELY_ORDER_COST;
  }
  return ENGLISH_PATTERN.test(foldedText) ? UNLIKELY_ORDER_COST : NONSTANDARD_ORDER_COST;
}

function calculateCost(
  printedDates: PrintedDate[],
  dates: (string | undefined)[],
  referenceDate: string,
): number {
  return printedDates.reduce(
    (cost, { weekdayIndex, year }, index) => {
      const date = dates[index];
      if (!date) {
        // Without a year, "12/28" may be a card's expiry or two seats.
        return cost + (year ? INVALID_DATE_COST : MAX_DISTANCE_COST);
      }
      const monthCount = countDaysBetween(referenceDate, date) / 30;
      const hasWrongWeekday =
        weekdayIndex !== undefined && weekdayIndex !== new Date(date).getUTCDay();
      return (
        cost +
        Math.min(MAX_DISTANCE_COST, monthCount < 0 ? -3 * monthCount : monthCount) +
        (hasWrongWeekday ? WRONG_WEEKDAY_COST : 0)
      );
    },
    hasShortRange(printedDates, dates) ? 0 : NO_SHORT_RANGE_COST,
  );
}

/** "05/10" and "07/10" are two days apart in one order, and two months in the other. */
function hasShortRange(printedDates: PrintedDate[], dates: (string | undefined)[]): boolean {
  return printedDates.some((printedDate, index) => {
    const [previousDate, date] = [dates[index - 1], dates[index]];
    const dayCount = previousDate && date ? countDaysBetween(previousDate, date) : 0;
    return isSwappable(printedDate) && dayCount > 0 && dayCount <= MAX_SHORT_RANGE_DAY_COUNT;
  });
}

function completeYears(printedDates: PrintedDate[], referenceDate: string): (string | undefined)[] {
  const referenceYear = Number(referenceDate.slice(0, 4));
  const printedYears = new Map(
    printedDates.filter(date => date.year).map(date => [`${date.month}-${date.day}`, date.year]),
  );
  return printedDates.map((date, index) => {
    const year =
      date.year ??
      printedYears.get(`${date.month}-${date.day}`) ??
      findRangeYear(date, printedDates[index + 1]);
    return year
      ? buildCalendarDate(year, date.month, date.day)
      : [0, 1, 2, 3, 4]
          .map(offset => buildCalendarDate(referenceYear + offset, date.month, date.day))
          .find(candidate => candidate !== undefined && candidate >= referenceDate);
  });
}

function findRangeYear(date: PrintedDate, nextDate: PrintedDate | undefined): number | undefined {
  if (!nextDate?.year || nextDate.start - date.end > MAX_RANGE_GAP_LENGTH) {
    return undefined;
  }
  return date.month > nextDate.month ? nextDate.year - 1 : nextDate.year;
}
