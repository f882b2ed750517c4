import { LIMITS } from '../../foundation/limits';
import { ValidationError } from '../../foundation/validation/ValidationError';
import { assembleJourney } from './assembly/assembleJourney';
import { assembleReservation } from './assembly/assembleReservation';
import { collectEvidence } from './assembly/collectEvidence';
import { BOOKING_FAMILIES, type Booking, type BookingKind } from './Booking';
import type { ExtractionContext } from './ExtractionContext';
import { classifyText } from './model/classifyText';
import { normalizeBookingText } from './text/normalizeBookingText';
import { removeMailTimestamps, removeSupersededItinerary, splitSections } from './text/sections';
import { separateDirectionColumns } from './text/separateDirectionColumns';
import type { Token, TokenizedText } from './text/Token';
import { tokenizeText } from './text/tokenizeText';

const AMBIGUOUS_DATE_CONFIDENCE = 0.5;
/** For a booking with neither a code nor a time. */
const MIN_DATE_ONLY_CONFIDENCE = 0.35;
const CONFIRMING_SYMBOLS = new Set(['booked', 'confirmed', 'confirmation', 'thanks']);
const MAX_SECTION_COUNT = 20;

/**
 * Finds the bookings in a pasted text, in the order of its itinerary; none if it is not a booking.
 * A date without a year is its next occurrence on or after `referenceDate`.
 */
export function extractBookings(
  text: string,
  { referenceDate, airports }: ExtractionContext,
): Booking[] {
  assertTextLength(text);
  const source = tokenizeText(
    separateDirectionColumns(normalizeBookingText(text)),
    referenceDate,
    airports,
  );
  source.tokens = removeSupersededItinerary(removeMailTimestamps(source.tokens));
  const kind = classifyText(source.tokens);
  const bookings = kind === 'none' ? [] : (extractPackage(source) ?? extractOneKind(source, kind));
  if (isAdvertisement(source.tokens, bookings)) {
    return [];
  }
  for (const date of bookings.flatMap(({ fields }) => [fields.startDate, fields.endDate])) {
    if (date && source.hasAmbiguousDates) {
      date.confidence = Math.min(date.confidence, AMBIGUOUS_DATE_CONFIDENCE);
    }
  }
  return bookings;
}

/** An offer names dates too, but gives no code or time and confirms nothing. */
function isAdvertisement(tokens: Token[], bookings: Booking[]): boolean {
  return (
    tokens.some(token => token.symbol === 'promotion') &&
    !tokens.some(token => CONFIRMING_SYMBOLS.has(token.symbol)) &&
    !bookings.some(({ fields }) => fields.confirmation ?? fields.startTime ?? fields.flightNumber)
  );
}

function extractOneKind(source: TokenizedText, kind: BookingKind): Booking[] {
  const family = BOOKING_FAMILIES[kind];
  const evidence = collectEvidence(source, kind);
  const fieldSets =
    family === 'journey'
      ? assembleJourney(evidence, source.referenceDate)
      : [assembleReservation(evidence, family, source.tokens)];
  return fieldSets
    .filter(
      ({ confirmation, startDate, startTime }) =>
        confirmation ??
        (startDate && (startTime ?? startDate.confidence >= MIN_DATE_ONLY_CONFIDENCE)),
    )
    .map(fields => ({ kind, status: 'confirmed', fields, travelers: [] }));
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
