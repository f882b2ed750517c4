import type { FoundBooking, FoundTraveler } from '../model/FoundBooking';
import { mergeBookings } from './mergeBookings';

/**
 * Gives barcodes of unknown content to the bookings beside them: one each when their counts are
 * equal, and otherwise all to every booking, as a rail ticket covers all its legs.
 */
export function assignTickets(bookings: FoundBooking[], tickets: FoundTraveler[]): FoundBooking[] {
  const ticketless = bookings.filter(({ travelers }) => !travelers.some(({ barcode }) => barcode));
  return bookings.map(booking => {
    const index = ticketless.indexOf(booking);
    const travelers =
      tickets.length === ticketless.length ? tickets.slice(index, index + 1) : tickets;
    const originals = travelers.flatMap(({ ticket }) => ticket ?? []);
    return index < 0
      ? booking
      : mergeBookings(booking, { ...booking, fields: {}, travelers, originals });
  });
}
