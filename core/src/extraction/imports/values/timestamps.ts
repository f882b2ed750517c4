import { LIMITS } from '../../../foundation/limits';
import { buildCalendarDate, getLocalDateTime } from '../../../foundation/time/calendarDates';
import { getDatePart, getInstantMs, getTimePart } from '../../../foundation/time/localDateTimes';
import type { BookingFields } from '../../bookings/Booking';
import { normalizeBookingText } from '../../bookings/text/normalizeBookingText';
import { tokenizeText } from '../../bookings/text/tokenizeText';
import type { ReaderContext } from '../model/BookingReader';
import { CONFIDENCE, createFields } from '../model/FoundBooking';
import { findPlaceZone, type Place } from './placeZones';

export type Side = 'start' | 'end';

export interface Timestamp {
  date?: string;
  time?: string;
  /** The zone that `date` and `time` are written in. Undefined for the place's own clock. */
  timeZone?: string;
  /** Day and month could be swapped. */
  isAmbiguous?: boolean;
}

export interface TimestampSetting {
  place: Place;
  /** The place's zone, where the file states it. */
  timeZone?: string;
  /** What the same file shows to people. */
  printedText: string;
}

const ISO_PATTERN =
  /^([12]\d{3})-(\d\d)-(\d\d)(?:[T ](?:([01]?\d|2[0-3]):([0-5]\d))?[\d:.]* ?(Z|[+-][\d:]{2,5})?)?$/;
const MAX_PRINTED_LENGTH = 120;

/** An offset other than zero is taken to be the place's own, which is how senders use it. */
export function parseIsoTimestamp(text: string): Timestamp | undefined {
  const [match, year, month, day, hour, minute, offset] = ISO_PATTERN.exec(text) ?? [];
  const date = match && buildCalendarDate(Number(year), Number(month), Number(day));
  if (!date) {
    return undefined;
  }
  const time = hour && `${hour.padStart(2, '0')}:${minute}`;
  return { date, time, timeZone: offset && !/[1-9]/.test(offset) ? 'UTC' : undefined };
}

/** The timestamp in a short value of any notation, or the two of a range. */
export function listTimestamps(text: string, context: ReaderContext): Timestamp[] {
  const isoTimestamp = parseIsoTimestamp(text);
  if (isoTimestamp) {
    return [isoTimestamp];
  }
  if (text.length > MAX_PRINTED_LENGTH || !/\d/.test(text)) {
    return [];
  }
  const { tokens, hasAmbiguousDates } = tokenizeText(
    normalizeBookingText(text),
    context.referenceDate,
    context.airports,
  );
  const [dates = [], times = []] = ['date', 'time'].map(symbol =>
    tokens.filter(token => token.symbol === symbol).map(token => token.value),
  );
  return Array.from({ length: Math.max(dates.length, times.length) }, (_item, index) => ({
    date: dates[index],
    time: times[index],
    isAmbiguous: hasAmbiguousDates,
  }));
}

/** The first time, with its own date or else with the first date. */
export function combineTimestamps(timestamps: Timestamp[]): Timestamp | undefined {
  const dated = timestamps.find(({ date }) => date);
  const timed = timestamps.find(({ time }) => time);
  return timed?.date || !dated ? timed : { ...dated, time: timed?.time, timeZone: undefined };
}

/** The date, time and zone of one side of a booking, on the clock of its place. */
export function createScheduleFields(
  side: Side,
  timestamp: Timestamp | undefined,
  setting: TimestampSetting,
  context: ReaderContext,
): BookingFields {
  if (!timestamp) {
    return {};
  }
  const { date, time, timeZone, confidence } = convertToPlace(timestamp, setting, context);
  return {
    ...createFields(
      { [`${side}Date`]: date },
      timestamp.isAmbiguous ? CONFIDENCE.doubtful : confidence,
    ),
    ...createFields({ [`${side}Time`]: time, [`${side}TimeZone`]: timeZone }, confidence),
  };
}

function convertToPlace(
  { date, time, timeZone }: Timestamp,
  { place, printedText, timeZone: statedZone }: TimestampSetting,
  context: ReaderContext,
): { date?: string | null; time?: string | null; timeZone?: string; confidence: number } {
  const instantMs = date && time && timeZone ? getInstantMs(`${date}T${time}`, timeZone) : null;
  const isUtc = timeZone === 'UTC';
  if (instantMs === null || !time) {
    return { date, time, timeZone: statedZone, confidence: CONFIDENCE.stated };
  }
  // A named zone gives way only to an airport's: a place name is weaker evidence than the name.
  const placeZone =
    statedZone ??
    findPlaceZone(isUtc ? place : { airportCode: place.airportCode, texts: [] }, context) ??
    (isUtc ? undefined : timeZone);
  const shownZone = placeZone ?? context.fallbackTimeZone;
  const localDateTime = getLocalDateTime(instantMs, shownZone);
  const local = { date: getDatePart(localDateTime), time: getTimePart(localDateTime) };
  if (isTimePrinted(local.time ?? '', printedText)) {
    return { ...local, timeZone: placeZone, confidence: CONFIDENCE.stated };
  }
  // Many senders mark the local time as UTC.
  if (isTimePrinted(time, printedText) && !statedZone) {
    return { date, time, timeZone: placeZone, confidence: CONFIDENCE.doubtful };
  }
  return {
    ...local,
    timeZone: placeZone,
    confidence: placeZone ? CONFIDENCE.inferred : CONFIDENCE.doubtful,
  };
}

function isTimePrinted(time: string, text: string): boolean {
  const [hour, minute] = [Number(time.slice(0, 2)), time.slice(3)];
  const twelveHourTime = `0?${hour % 12 || 12}[:.]${minute}\\s?${hour < 12 ? 'a' : 'p'}`;
  return new RegExp(
    `(?<![\\d:T+])(?:0?${hour}[:.h]${minute}(?!\\d|\\s?[ap]m)|${twelveHourTime})`,
    'i',
  ).test(text.slice(0, LIMITS.longTextLength));
}
