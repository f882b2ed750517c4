import { LIMITS } from '../../../foundation/limits';
import type { Booking } from '../../bookings/Booking';
import { extractBookings } from '../../bookings/extractBookings';
import type { ExtractionContext } from '../../bookings/ExtractionContext';
import {
  CONFIDENCE,
  createTravelers,
  limitConfidence,
  type FoundBooking,
} from '../model/FoundBooking';
import { mergeReadings, rateReading } from './mergeBookingLists';

/** Runs the text extractor on each rendering of one content. The best reading decides. */
export function extractTextBookings(texts: string[], context: ExtractionContext): FoundBooking[] {
  return texts
    .map(text => extractBookings(text.slice(0, LIMITS.longTextLength), context).map(convertBooking))
    .sort((left, right) => rateReading(right) - rateReading(left))
    .reduce((merged, reading) => mergeReadings(merged, reading, { allowsAdditions: false }), []);
}

function convertBooking(booking: Booking): FoundBooking {
  return {
    ...booking,
    fields: limitConfidence(booking.fields, CONFIDENCE.printed),
    travelers: booking.travelers.flatMap(createTravelers),
    isStructured: false,
    originals: [],
  };
}
