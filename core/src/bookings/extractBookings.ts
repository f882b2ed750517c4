import type { AirportDirectory } from '../airports/AirportDirectory';
import { LIMITS } from '../limits';
import { ValidationError } from '../validation/ValidationError';
import { assembleJourney } from './assembly/assembleJourney';
import { assembleReservation } from './assembly/assembleReservation';
import { collectEvidence } from './assembly/collectEvidence';
import { mergeRepeatedLegs } from './assembly/mergeRepeatedLegs';
import { BOOKING_FAMILIES, type Booking, type BookingFields, type BookingKind } from './Booking';
import { readContentSymbols } from './features/contextFeatures';
import { listKindFeatures } from './features/kindFeatures';
import { getModel } from './model/getModel';
import { predictProbabilities } from './model/LinearModel';
import { normalizeBookingText } from './text/normalizeBookingText';
import { removeSupersededItinerary, splitSections } from './text/sections';
import type { Token, TokenizedText } from './text/Token';
import { tokenizeText } from './text/tokenizeText';

const AMBIGUOUS_DATE_CONFIDENCE = 0.5;
const FLIGHT_SYMBOLS = new Set(['flight', 'flightCode', 'airline', 'airport', 'airportCode']);
const MAX_SECTION_COUNT = 20;

/**
 * Finds the bookings in a pasted text, in the order of its itinerary; none if it is not a booking.
 * A date without a year is its next occurrence on or after `referenceDate`.
 */
export function extractBookings(
  text: string,
  referenceDate: string,
  airports: AirportDirectory,
): Booking[] {
  assertTextLength(text);
  const source = tokenizeText(normalizeBookingText(text), referenceDate, airports);
  source.tokens = removeSupersededItinerary(source.tokens);
  const kind = classifyText(source.tokens);
  const bookings = kind === 'none' ? [] : (extractPackage(source) ?? extractOneKind(source, kind));
  for (const date of bookings.flatMap(({ fields }) => [fields.startDate, fields.endDate])) {
    if (date && source.hasAmbiguousDates) {
      date.confidence = Math.min(date.confidence, AMBIGUOUS_DATE_CONFIDENCE);
    }
  }
  return bookings;
}

function extractOneKind(source: TokenizedText, kind: BookingKind): Booking[] {
  const family = BOOKING_FAMILIES[kind];
  const evidence = collectEvidence(source, kind);
  const fieldSets =
    family === 'journey'
      ? removeTimestamps(mergeRepeatedLegs(assembleJourney(evidence)), source.referenceDate)
      : [assembleReservation(evidence, family, source.tokens)];
  return fieldSets
    .filter(fields => fields.startDate ?? fields.confirmation)
    .map(fields => ({ kind, fields }));
}

/** Beside numbered flights, a past "leg" without a number is the time at which the text was issued. */
function removeTimestamps(legs: BookingFields[], referenceDate: string): BookingFields[] {
  const isPast = ({ startDate }: BookingFields): boolean =>
    startDate !== undefined && startDate.value < referenceDate;
  return legs.some(leg => leg.flightNumber)
    ? legs.filter(leg => leg.flightNumber || !isPast(leg))
    : legs;
}

/** Reads a text with sections such as "Flight" and "Hotel"; undefined unless two kinds are whole. */
function extractPackage(source: TokenizedText): Booking[] | undefined {
  const [preamble, ...sections] = splitSections(source.tokens).slice(0, MAX_SECTION_COUNT);
  if (!preamble || sections.length < 2) {
    return undefined;
  }
  const bookings = sections.flatMap(({ kind, tokens }) =>
    kind && classifyText(tokens) === kind
      ? extractOneKind({ ...source, tokens }, kind).filter(isScheduled)
      : [],
  );
  if (new Set(bookings.map(booking => booking.kind)).size < 2) {
    return undefined;
  }
  const { confirmation } = collectEvidence({ ...source, tokens: preamble.tokens }, 'hotel');
  bookings.forEach(({ fields }) => (fields.confirmation ??= confirmation));
  return bookings;
}

function isScheduled({ kind, fields }: Booking): boolean {
  return Boolean(
    fields.startDate && (kind === 'hotel' || kind === 'car' ? fields.endDate : fields.startTime),
  );
}

function classifyText(tokens: Token[]): BookingKind | 'none' {
  const model = getModel('kind');
  const hasLabelledDate = (label: string): boolean =>
    tokens.some(
      (token, index) =>
        token.symbol === 'date' && readContentSymbols(tokens, index - 1, -1)[0] === label,
    );
  const excludedLabels = [
    !tokens.some(token => FLIGHT_SYMBOLS.has(token.symbol)) && 'flight',
    hasLabelledDate('checkIn') && hasLabelledDate('checkOut') && 'none',
  ];
  const probabilities = predictProbabilities(model, listKindFeatures(tokens)).map(
    (probability, index) => (excludedLabels.includes(model.labels[index] ?? '') ? 0 : probability),
  );
  return model.labels[probabilities.indexOf(Math.max(...probabilities))] as BookingKind | 'none';
}

function assertTextLength(text: string): void {
  const limit = LIMITS.longTextLength;
  if (text.length > limit) {
    throw new ValidationError([
      {
        field: 'text',
        code: 'tooLong',
        message: `text.length (${text.length}) must not exceed ${limit}`,
        values: { limit },
      },
    ]);
  }
}
