import { isLink } from '../barcodes/ticketBarcodes';
import { createFields, type FoundBooking, type FoundTraveler } from '../model/FoundBooking';
import { mergeBookings } from './mergeBookings';

/**
 * Gives barcodes of unknown content to the bookings beside them: one each when their counts are
 * equal, and otherwise all to every booking, as a rail ticket covers all its legs.
 */
export function assignTickets(bookings: FoundBooking[], tickets: FoundTraveler[]): FoundBooking[] {
  const usedPayloads = new Set(
    bookings.flatMap(({ travelers }) => travelers.map(({ barcode }) => barcode?.payload)),
  );
  const unusedTickets = tickets.filter(({ barcode }) => !usedPayloads.has(barcode?.payload));
  const ticketless = bookings.filter(({ travelers }) => !travelers.some(({ barcode }) => barcode));
  return bookings.map(booking => {
    const index = ticketless.indexOf(booking);
    const share =
      unusedTickets.length === ticketless.length
        ? unusedTickets.slice(index, index + 1)
        : unusedTickets;
    // A link on an itinerary boards no plane.
    const travelers = share.filter(
      ({ barcode }) => barcode && !(booking.kind === 'flight' && isLink(barcode)),
    );
    const originals = travelers.flatMap(({ ticket }) => ticket ?? []);
    return distributeSeats(
      index < 0
        ? booking
        : mergeBookings(booking, { ...booking, fields: {}, travelers, originals }),
    );
  });
}

/** Gives the booking's seat to its travelers. The field stays, to carry its confidence. */
export function distributeSeats(booking: FoundBooking): FoundBooking {
  const { fields, travelers } = booking;
  const [first] = travelers;
  const text = fields.seat?.value;
  if (first && travelers.length === 1 && !first.name && !first.barcode && !first.ticket) {
    return {
      ...booking,
      travelers: [],
      fields: { ...fields, ...createFields({ seat: first.seat }) },
    };
  }
  if (!text || !first || travelers.some(({ seat }) => seat && text.includes(seat))) {
    return booking;
  }
  if (travelers.some(({ seat }) => seat)) {
    return { ...booking, fields: { ...fields, seat: undefined } };
  }
  // "12A, 12B" is two seats, and "Row F, Seat 11" is one.
  const parts = text.split(/, ?/);
  const seats = parts.length === travelers.length && !parts.join('').includes(' ') ? parts : [text];
  return {
    ...booking,
    travelers: travelers.map((traveler, index) => ({ ...traveler, seat: seats[index] ?? '' })),
  };
}
