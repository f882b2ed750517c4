import { normalizeBooking } from '../../cards/bookingForm';
import {
  createCardForm,
  readFormSchedule,
  resolveSchedule,
  type CardForm,
} from '../../cards/cardForm';
import { getPinAfterEdit } from '../../cards/cardPin';
import type { CardData } from '../../cards/cardTimes';
import type { PlaceSource } from '../../cities/PlaceDirectory';
import { isJsonEqual } from '../../foundation/isJsonEqual';
import type { EditBase } from '../../records/merge/editBase';
import type { Stop } from '../../records/recordTypes';
import type { BookingStatus } from '../bookings/Booking';
import type { CardProposal } from '../bookings/proposeCards';

/** A booking that awaits the user's review. It is JSON, and its files are already stored. */
export interface BookingProposal extends CardProposal {
  id: string;
  /** Null for a trip that saving creates. */
  tripId: string | null;
  /** Present when the booking is already a card, of which `form` is then an edit. */
  existing?: { base: EditBase; form: CardForm; incomingForm: CardForm };
}

/** A booking as its file states it. */
export interface IncomingBooking extends CardProposal {
  status: BookingStatus;
}

export function getOutcome({
  form,
  existing,
}: BookingProposal): 'added' | 'updated' | 'cancelled' | 'unchanged' {
  if (!existing) {
    return 'added';
  }
  if (form.cancelled && !existing.form.cancelled) {
    return 'cancelled';
  }
  return isJsonEqual(form, existing.form) ? 'unchanged' : 'updated';
}

export function groupByTrip(proposals: BookingProposal[]): [string | null, BookingProposal[]][] {
  const tripIds = [...new Set(proposals.map(({ tripId }) => tripId))];
  return tripIds.map(tripId => [tripId, proposals.filter(proposal => proposal.tripId === tripId)]);
}

/** For a booking that was taken for a card that it is not. */
export function detachProposal({ existing, ...proposal }: BookingProposal): BookingProposal {
  return { ...proposal, form: existing?.incomingForm ?? proposal.form };
}

/** A draft of release 1.0.0 has only a form, without the fields added since. */
export function completeProposal(
  proposal: CardProposal,
  index: number,
  tripId: string | null,
): BookingProposal {
  return {
    id: String(index),
    tripId,
    ...proposal,
    form: { ...createCardForm({}, []), ...proposal.form },
  };
}

/** `form` as its card will be shown. */
export function previewCard(
  form: CardForm,
  tripId: string | null,
  stops: Stop[],
  places: PlaceSource,
): CardData {
  const { startDate, startTime, endDate, endTime, ...fields } = form;
  return {
    ...fields,
    ...normalizeBooking(form),
    ...readFormSchedule(form),
    ...getPinAfterEdit(undefined, form.address),
    ...resolveSchedule(form, stops, { places }),
    tripId: tripId ?? '',
  };
}
