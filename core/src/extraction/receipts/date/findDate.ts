import {
  addCalendarDays,
  countDaysBetween,
  isDateWithin,
} from '../../../foundation/time/calendarDates';
import { getSpanConfidence, getSpanCorners, type ReceiptRow } from '../layout/ReceiptRow';
import type { Finding, ReceiptContext } from '../ParsedReceipt';
import { DATE_LABELS } from '../vocabulary/dateTerms';
import { listTerms, TermMatcher } from '../vocabulary/TermMatcher';
import { listDateReadings } from './listDateReadings';
import { repairDateDigits } from './repairDateDigits';

const LABEL_MATCHER = new TermMatcher(listTerms([DATE_LABELS]));
const TIME_PATTERN = /\d ?[:時时h] ?[0-5]\d/;
/** The period of an offer. */
const RANGE_PATTERN = /[~〜] ?\d+ ?[年月/.]|[\d)] ?- ?(20\d\d ?年|\d+ ?月\d)/;
const WEIGHTS = {
  purchaseLabel: 1.5,
  otherLabel: -3,
  besideTime: 2,
  repeated: 1,
  duringTrip: 2.5,
  future: -5,
  perYearOfAge: -0.04,
  /** Coupons follow the sale. */
  perRowAbove: -0.002,
};
const MAX_READING_COUNT = 200;
const MAX_AGE_YEARS = 30;
const MAX_FUTURE_YEARS = 2;
const MIN_CERTAIN_MARGIN = 1;
const MIN_CERTAIN_CONFIDENCE = 0.7;

/** The date of purchase. `countryCode` is where the receipt was printed. */
export function findDate(
  rows: ReceiptRow[],
  countryCode: string | null,
  { today, tripDates }: ReceiptContext,
): Finding<string> | null {
  const getAgeYears = (date: string): number => countDaysBetween(date, today) / 365;
  // The shop can be a day ahead of the device.
  const isFuture = (date: string): boolean => date > addCalendarDays(today, 1);
  const isDuringTrip = (date: string): boolean =>
    tripDates !== null &&
    isDateWithin(
      date,
      addCalendarDays(tripDates.startDate, -1),
      addCalendarDays(tripDates.endDate, 1),
    );
  const readings = rows
    .flatMap(row =>
      listDateReadings(repairDateDigits(row.text), countryCode ?? '').map(reading => ({
        ...reading,
        row,
      })),
    )
    .filter(
      ({ date }) => getAgeYears(date) < MAX_AGE_YEARS && getAgeYears(date) > -MAX_FUTURE_YEARS,
    )
    .slice(0, MAX_READING_COUNT);
  const [best, ...others] = readings
    .map(reading => {
      const { date, row } = reading;
      const labels = LABEL_MATCHER.listMatches(row.text);
      const score =
        reading.formScore +
        WEIGHTS.purchaseLabel * Number(labels.includes('purchase')) +
        WEIGHTS.otherLabel * Number(labels.includes('other') || RANGE_PATTERN.test(row.text)) +
        WEIGHTS.besideTime * Number(TIME_PATTERN.test(row.text)) +
        WEIGHTS.repeated *
          Number(readings.some(other => other.date === date && other.row !== row)) +
        (isDuringTrip(date) ? WEIGHTS.duringTrip : WEIGHTS.future * Number(isFuture(date))) +
        WEIGHTS.perRowAbove * row.index +
        WEIGHTS.perYearOfAge * Math.abs(getAgeYears(date));
      return { ...reading, score };
    })
    .sort((first, second) => second.score - first.score);
  if (!best) {
    return null;
  }
  const hasAlternativeCandidate = others.some(
    other =>
      other.date !== best.date &&
      // With no country, nothing says which order is usual.
      (best.score - other.score < MIN_CERTAIN_MARGIN || (!countryCode && !isDuringTrip(best.date))),
  );
  return {
    value: best.date,
    isCertain:
      !hasAlternativeCandidate &&
      (tripDates ? isDuringTrip(best.date) : !isFuture(best.date)) &&
      getSpanConfidence(best.row, best) >= MIN_CERTAIN_CONFIDENCE,
    corners: getSpanCorners(best.row, best),
  };
}
