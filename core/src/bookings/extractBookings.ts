import type { AirportDirectory } from '../airports/AirportDirectory';
import { LIMITS } from '../limits';
import { ValidationError } from '../validation/ValidationError';
import { assembleJourney } from './assembly/assembleJourney';
import { assembleReservation } from './assembly/assembleReservation';
import { collectEvidence } from './assembly/collectEvidence';
import { mergeRepeatedLegs } from './assembly/mergeRepeatedLegs';
import { BOOKING_FAMILIES, type Booking, type BookingKind } from './Booking';
import { listKindFeatures } from './features/kindFeatures';
import { getModel } from './model/getModel';
import { predictProbabilities } from './model/LinearModel';
import { normalizeBookingText } from './text/normalizeBookingText';
import type { Token } from './text/Token';
import { tokenizeText } from './text/tokenizeText';

const AMBIGUOUS_DATE_CONFIDENCE = 0.5;

/**
 * Finds the bookings in a pasted text, in travel order; none if it is not a booking. A date without
 * a year is its next occurrence on or after `referenceDate`.
 */
export function extractBookings(
  text: string,
  referenceDate: string,
  airports: AirportDirectory,
): Booking[] {
  assertTextLength(text);
  const source = tokenizeText(normalizeBookingText(text), referenceDate, airports);
  const kind = classifyText(source.tokens);
  if (kind === 'none') {
    return [];
  }
  const family = BOOKING_FAMILIES[kind];
  const evidence = collectEvidence(source, kind);
  const fieldSets =
    family === 'journey'
      ? mergeRepeatedLegs(assembleJourney(evidence))
      : [assembleReservation(evidence, family, source.tokens)];
  if (source.hasAmbiguousDates) {
    for (const date of fieldSets.flatMap(fields =>
      [fields.startDate ?? [], fields.endDate ?? []].flat(),
    )) {
      date.confidence = Math.min(date.confidence, AMBIGUOUS_DATE_CONFIDENCE);
    }
  }
  return fieldSets
    .filter(fields => fields.startDate ?? fields.confirmation)
    .map(fields => ({ kind, fields }));
}

function classifyText(tokens: Token[]): BookingKind | 'none' {
  const model = getModel('kind');
  const probabilities = predictProbabilities(model, listKindFeatures(tokens));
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
