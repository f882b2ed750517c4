import type { AirportDirectory } from '../../airports/AirportDirectory';
import { countDaysBetween } from '../../foundation/time/calendarDates';
import { getInstantMs } from '../../foundation/time/localDateTimes';
import type { BookingStatus } from '../bookings/Booking';
import { editProposal, proposeCard, type CardProposal } from '../bookings/proposeCards';
import { distributeSeats } from './merge/assignTickets';
import type { FoundBooking, OriginalFile } from './model/FoundBooking';

/** `form` has no attachments and no `ticketId` yet, because nothing is stored. */
export interface ImportedCard extends CardProposal {
  status: BookingStatus;
  /** The files to attach. Cards from the same file share one object. */
  originals: OriginalFile[];
  /** By the `id` in `form.travelers`: the one of `originals` that is this person's ticket. */
  ticketsByTravelerId: Map<string, OriginalFile>;
}

export function createImportedCards(
  bookings: FoundBooking[],
  airports: AirportDirectory,
): ImportedCard[] {
  const cards = sortByStart(
    bookings.map(booking => createCard(distributeSeats(booking), airports)),
  );
  // Markup and passes repeat a booking's total on each of its legs.
  const priceKeys = new Set<string>();
  return cards.map(card => {
    const { confirmation, price } = card.form;
    const key = `${confirmation} ${price}`;
    const isRepeated = confirmation !== '' && price !== null && priceKeys.has(key);
    priceKeys.add(key);
    return isRepeated
      ? { ...card, ...editProposal(card, { price: null, priceCurrency: null }) }
      : card;
  });
}

function createCard(booking: FoundBooking, airports: AirportDirectory): ImportedCard {
  const fields = { ...booking.fields };
  // A code names its airport, whatever was read as the name, and stands in for an unknown one.
  for (const place of ['origin', 'destination'] as const) {
    const code = fields[`${place}Code`];
    fields[place] = code && airports.findByCode(code.value) ? code : (fields[place] ?? code);
  }
  const { form, ...proposal } = proposeCard({ ...booking, fields }, airports);
  const ticketsByTravelerId = new Map<string, OriginalFile>();
  const travelers = form.travelers.map((traveler, index) => {
    const { barcode = null, ticket } = booking.travelers[index] ?? {};
    if (ticket) {
      ticketsByTravelerId.set(traveler.id, ticket);
    }
    return { ...traveler, barcode };
  });
  return {
    ...proposal,
    form: {
      ...form,
      travelers,
      seat: travelers.length > 0 ? '' : form.seat,
      transportMode: booking.transportMode ?? form.transportMode,
    },
    status: booking.status,
    originals: booking.originals,
    ticketsByTravelerId,
  };
}

/** By day, and within a day by time among cards of one type: a check-in time says nothing of the order. */
function sortByStart(cards: ImportedCard[]): ImportedCard[] {
  return cards.sort(({ form: left }, { form: right }) => {
    if (!left.startDate || !right.startDate) {
      return 0;
    }
    if (!left.startTime || !right.startTime || left.type !== right.type) {
      return countDaysBetween(right.startDate, left.startDate);
    }
    const hasZones = left.startTimeZone && right.startTimeZone;
    const [leftMs, rightMs] = [left, right].map(form =>
      getInstantMs(
        `${form.startDate}T${form.startTime}`,
        (hasZones && form.startTimeZone) || 'UTC',
      ),
    );
    return (leftMs ?? 0) - (rightMs ?? 0);
  });
}
