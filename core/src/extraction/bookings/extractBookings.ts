import { LIMITS } from '../../foundation/limits';
import { ValidationError } from '../../foundation/validation/ValidationError';
import { assembleBookings } from './assembly/assembleBookings';
import { assertBookingCount } from './assembly/assertBookingCount';
import { collectEvidence } from './assembly/collectEvidence';
import { selectCodes } from './assembly/selectCodes';
import { splitByKind } from './assembly/splitByKind';
import { splitReservations } from './assembly/splitReservations';
import type { Booking } from './Booking';
import { findLink } from './details/findLink';
import type { ExtractionContext } from './ExtractionContext';
import { classifyText } from './model/classifyText';
import { markPlaces } from './text/markPlaces';
import { normalizeBookingText } from './text/normalizeBookingText';
import { removeMailTimestamps } from './text/removeMailTimestamps';
import { removeSuperseded } from './text/removeSuperseded';
import { separateDirectionColumns } from './text/separateDirectionColumns';
import type { Token, TokenizedText } from './text/Token';
import { tokenizeText } from './text/tokenizeText';

const AMBIGUOUS_DATE_CONFIDENCE = 0.5;
const CONFIRMING_SYMBOLS = new Set(['booked', 'confirmed', 'confirmation', 'thanks']);

/**
 * Finds the bookings in a text, in the order of its itinerary; none if it is not a booking.
 * Throws a `ValidationError` for a text beyond `LIMITS.longTextLength` or `LIMITS.textBookingCount`.
 */
export function extractBookings(text: string, context: ExtractionContext): Booking[] {
  assertTextLength(text);
  const source = tokenizeText(
    separateDirectionColumns(normalizeBookingText(text)),
    context.referenceDate,
    context.airports,
  );
  markPlaces(source.tokens, context);
  source.tokens = removeMailTimestamps(source.tokens);
  const bookings = extractSections({ ...source, tokens: removeSuperseded(source.tokens) }, context);
  assertBookingCount(bookings.length);
  if (isAdvertisement(source.tokens, bookings)) {
    return [];
  }
  const link = findLink(text);
  for (const { fields } of bookings) {
    fields.link = link;
    for (const date of [fields.startDate, fields.endDate]) {
      if (date && source.hasAmbiguousDates) {
        date.confidence = Math.min(date.confidence, AMBIGUOUS_DATE_CONFIDENCE);
      }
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

function extractSections(source: TokenizedText, context: ExtractionContext): Booking[] {
  const textKind = classifyText(source.tokens);
  if (textKind === 'none') {
    return [];
  }
  const sections = splitByKind(source) ?? [{ kind: textKind, tokens: source.tokens }];
  const preamble = sections.find(({ kind }) => !kind)?.tokens ?? [];
  const { confirmation } = selectCodes({ ...source, tokens: preamble }, 'hotel');
  const bookings = sections
    .flatMap(({ kind, tokens }) =>
      kind ? splitReservations(collectEvidence({ ...source, tokens }, kind)) : [],
    )
    .flatMap(evidence => assembleBookings(evidence, context));
  bookings.forEach(({ fields }) => (fields.confirmation ??= confirmation));
  return bookings;
}

export function assertTextLength(text: string): void {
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
