import { addCalendarDays } from '../../../foundation/time/calendarDates';
import {
  BOOKING_FAMILIES,
  type BookingFamily,
  type BookingFields,
  type FieldValue,
} from '../Booking';
import { findBestMention, type Mention, type ScheduleMention } from '../model/assignRoles';
import { getSymbol, type Token } from '../text/Token';
import { MIN_FIELD_CONFIDENCE, type Evidence } from './collectEvidence';

/** Of the dates above this, the first is taken. */
const MIN_CERTAIN_DATE_CONFIDENCE = 0.98;
const MIN_SINGLE_DATE_CANDIDATE_CONFIDENCE = 0.04;
/** Below this, a printed number of nights decides the last day. */
const MIN_CERTAIN_END_DATE_CONFIDENCE = 0.8;

/** The mention that most probably has `role`. */
function selectByRole(mentions: ScheduleMention[], role: 'start' | 'end'): Mention | undefined {
  return findBestMention(
    mentions.map(mention => ({ ...mention, confidence: mention.probabilities[role] ?? 0 })),
    MIN_FIELD_CONFIDENCE,
  );
}

/** Every booking has a date, so an improbable one is taken if no other value competes with it. */
export function selectDate(dates: ScheduleMention[], role: 'start' | 'end'): Mention | undefined {
  const mentions = dates.map(date => ({ ...date, confidence: date.probabilities[role] ?? 0 }));
  const best = findBestMention(mentions, MIN_SINGLE_DATE_CANDIDATE_CONFIDENCE);
  const hasAlternativeCandidate = mentions.some(
    ({ value, confidence }) => best && value !== best.value && confidence > best.confidence / 2,
  );
  return (
    mentions.find(mention => mention.confidence >= MIN_CERTAIN_DATE_CONFIDENCE) ??
    (hasAlternativeCandidate ? selectByRole(dates, role) : best)
  );
}

/** The schedule and codes of a booking that is one card: a stay, a rental, a table or an event. */
export function assembleReservation({
  source,
  kind,
  confirmation,
  phone,
  dates,
  times,
}: Evidence): BookingFields {
  const family = BOOKING_FAMILIES[kind];
  const startDate =
    (family !== 'visit' &&
      selectDate(
        dates.filter(date => beginsPeriod(date, dates)),
        'start',
      )) ||
    selectDate(dates, 'start');
  const startTime = selectByRole(times, 'start');
  const endTime = selectByRole(
    times.filter(time => time.firstIndex !== startTime?.firstIndex),
    'end',
  );
  const laterDates = dates.filter(
    date =>
      !startDate ||
      date.value > startDate.value ||
      (family === 'rental' &&
        date.value === startDate.value &&
        date.firstIndex !== startDate.firstIndex),
  );
  const fields = { confirmation, phone, startDate, startTime, endTime };
  const dayCount =
    family === 'stay' ? findNightCount(source.tokens) : countVisitDays(family, fields);
  const impliedEndDate: FieldValue | undefined =
    startDate && dayCount !== undefined
      ? { value: addCalendarDays(startDate.value, dayCount), confidence: startDate.confidence }
      : undefined;
  const endDate = (family === 'visit' ? selectByRole : selectDate)(laterDates, 'end');
  return {
    ...fields,
    endDate:
      endDate && endDate.confidence >= MIN_CERTAIN_END_DATE_CONFIDENCE
        ? endDate
        : (impliedEndDate ?? endDate),
  };
}

function beginsPeriod(
  { value, probabilities }: ScheduleMention,
  dates: ScheduleMention[],
): boolean {
  return (
    (probabilities.start ?? 0) >= MIN_FIELD_CONFIDENCE &&
    dates.some(date => date.value > value && (date.probabilities.end ?? 0) >= MIN_FIELD_CONFIDENCE)
  );
}

/** Reads "3 nights" or "Nights: 3". */
function findNightCount(tokens: Token[]): number | undefined {
  const countToken = tokens.find(
    ({ text }, index) =>
      /^[1-9]\d?$/.test(text) &&
      (getSymbol(tokens, index + 1) === 'night' ||
        (getSymbol(tokens, index - 1) === ':' && getSymbol(tokens, index - 2) === 'night')),
  );
  return countToken && Number(countToken.text);
}

function countVisitDays(
  family: BookingFamily,
  { startTime, endTime }: BookingFields,
): number | undefined {
  return family === 'visit' && startTime && endTime
    ? Number(endTime.value < startTime.value)
    : undefined;
}
