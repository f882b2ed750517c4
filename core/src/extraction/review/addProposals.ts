import { v4 as createUuid } from 'uuid';
import { createCardForm, type CardForm } from '../../cards/cardForm';
import { loadPlaceDirectory } from '../../cities/PlaceDirectory';
import { addCalendarDays, getToday, isDateWithin } from '../../foundation/time/calendarDates';
import type { Trip } from '../../records/recordTypes';
import { sortTrips } from '../../records/tripProgress';
import { RecordStore } from '../../storage/RecordStore';
import type { BookingProposal, IncomingBooking } from './BookingProposal';
import { rateMatch } from './rateMatch';
import { updateForm } from './updateForm';

/** A booking this close to a trip, such as the flight there, belongs to it. */
const TRIP_MARGIN_DAY_COUNT = 2;

/**
 * Adds `bookings` to the review. One that is already a card, or already in `proposals`, becomes an
 * edit of it. Any other goes to the trip of its date, else to `openTripId`, else to a new trip.
 */
export async function addProposals(
  store: RecordStore,
  proposals: BookingProposal[],
  bookings: IncomingBooking[],
  openTripId: string | null,
): Promise<BookingProposal[]> {
  const [trips, cards, stops, places] = await Promise.all([
    store.listRecords('trip'),
    store.listRecords('card'),
    store.listRecords('stop'),
    loadPlaceDirectory(),
  ]);
  const tripIds = [openTripId, ...sortTrips(trips, getToday(store.clock)).map(({ id }) => id)];
  const storedProposals = cards
    .filter(
      ({ id, data }) =>
        tripIds.includes(data.tripId) &&
        !proposals.some(({ existing }) => existing?.base.id === id),
    )
    .sort((left, right) => tripIds.indexOf(left.data.tripId) - tripIds.indexOf(right.data.tripId))
    .map(({ id, versionId, updatedAt, data, stamps }): BookingProposal => {
      const form = createCardForm(
        data,
        stops.filter(stop => stop.data.tripId === data.tripId),
      );
      const base = { id, versionId, updatedAt, data, stamps };
      return {
        id,
        tripId: data.tripId,
        form,
        uncertainFields: [],
        existing: { base, form, incomingForm: form },
      };
    });
  const matches = matchBookings(bookings, [...proposals, ...storedProposals]);

  const result = new Map(proposals.map(proposal => [proposal.id, proposal]));
  for (const booking of bookings) {
    const { form, uncertainFields } = booking;
    const targets = matches.get(booking);
    if (!targets) {
      const id = createUuid();
      const tripId =
        tripIds.find(candidateId =>
          trips.some(trip => trip.id === candidateId && isNearTrip(form, trip)),
        ) ?? openTripId;
      result.set(id, { id, tripId, form, uncertainFields });
    }
    for (const target of targets ?? []) {
      const updatedForm = updateForm(target.form, booking, places);
      result.set(target.id, {
        ...target,
        form: updatedForm,
        uncertainFields: [
          ...new Set([
            ...target.uncertainFields,
            ...uncertainFields.filter(field => updatedForm[field] !== target.form[field]),
          ]),
        ],
        existing: target.existing && { ...target.existing, incomingForm: form },
      });
    }
  }
  return [...result.values()];
}

/** Pairs the best matches first. A cancellation that names no leg cancels each leg that fits as well. */
function matchBookings(
  bookings: IncomingBooking[],
  targets: BookingProposal[],
): Map<IncomingBooking, BookingProposal[]> {
  const pairs = bookings
    .flatMap(booking =>
      targets.flatMap(target => {
        const score = rateMatch(booking, target.form);
        return score > 0 ? [{ booking, target, score }] : [];
      }),
    )
    .sort((left, right) => right.score - left.score);
  const matches = new Map<IncomingBooking, BookingProposal[]>();
  const usedTargets = new Set<BookingProposal>();
  for (const { booking, target } of pairs) {
    const found = matches.get(booking) ?? [];
    const cancelsAll =
      booking.status === 'cancelled' &&
      !booking.form.startDate &&
      found[0]?.tripId === target.tripId;
    if (!usedTargets.has(target) && (found.length === 0 || cancelsAll)) {
      usedTargets.add(target);
      matches.set(booking, [...found, target]);
    }
  }
  return matches;
}

function isNearTrip({ startDate }: CardForm, { data }: Trip): boolean {
  return (
    !startDate ||
    isDateWithin(
      startDate,
      addCalendarDays(data.startDate, -TRIP_MARGIN_DAY_COUNT),
      addCalendarDays(data.endDate, TRIP_MARGIN_DAY_COUNT),
    )
  );
}
