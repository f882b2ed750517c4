import { addTraveler } from '../../cards/bookingForm';
import { changeStartDate, resolveSchedule, type CardForm } from '../../cards/cardForm';
import type { PlaceSource } from '../../cities/PlaceDirectory';
import { isJsonEqual } from '../../foundation/isJsonEqual';
import { findOriginalFormat, type Attachment } from '../../records/attachment';
import type { CardTraveler } from '../../records/cardTraveler';
import type { BookingField } from '../bookings/Booking';
import type { IncomingBooking } from './BookingProposal';
import { joinTravelers } from './joinTravelers';
import { compareField } from './rateMatch';

const SCHEDULE_FIELDS = ['startDate', 'startTime', 'endDate', 'endTime'] as const;
/** A newer file replaces these. */
const CHANGING_FIELDS = ['flightNumber', 'terminal', 'gate', 'cancelBy'] as const;
/** These keep the user's wording, and are only filled in. */
const DESCRIBING_FIELDS = [
  'title',
  'confirmation',
  'address',
  'localName',
  'localAddress',
  'phone',
  'link',
  'origin',
  'originCode',
  'destination',
  'destinationCode',
] as const;

/** The edit that `booking` makes to the card of `known`. */
export function updateForm(
  known: CardForm,
  booking: IncomingBooking,
  places: PlaceSource,
): CardForm {
  const form =
    booking.status === 'cancelled'
      ? { ...known, cancelled: true }
      : updateFields(known, booking, places);
  const isUnchanged = isJsonEqual(form, known);
  // A file that changes nothing is left out if it is a text, or seems to be attached already.
  const isRedundant = (file: Attachment): boolean =>
    isUnchanged &&
    (findOriginalFormat(file) !== undefined ||
      known.attachments.some(
        other => other.mimeType === file.mimeType && other.byteCount === file.byteCount,
      ));
  const attachments = booking.form.attachments.filter(file => !isRedundant(file));
  return { ...form, attachments: [...known.attachments, ...attachments] };
}

function updateFields(
  known: CardForm,
  { form: incoming, uncertainFields, status }: IncomingBooking,
  places: PlaceSource,
): CardForm {
  const form = { ...known, ...updateSeats(known, incoming) };
  const isAnotherTraveler =
    compareField('confirmation', known, incoming) === false ||
    (known.travelers.length > 0 && form.travelers.length > known.travelers.length);
  const canReplace = (field: BookingField): boolean =>
    status === 'changed' || !(isAnotherTraveler || uncertainFields.includes(field));
  const copyField = (field: BookingField, canOverwrite: boolean): void => {
    if (
      incoming[field] &&
      (!form[field] || (canOverwrite && !compareField(field, form, incoming)))
    ) {
      Object.assign(form, { [field]: incoming[field] });
    }
  };
  if (incoming.startDate && canReplace('startDate')) {
    Object.assign(form, changeStartDate(known, incoming.startDate));
  }
  [...SCHEDULE_FIELDS, ...CHANGING_FIELDS].forEach(field => copyField(field, canReplace(field)));
  DESCRIBING_FIELDS.forEach(field => copyField(field, false));
  if (incoming.price && (!known.price || status === 'changed')) {
    Object.assign(form, { price: incoming.price, priceCurrency: incoming.priceCurrency });
  }
  // An end date that already follows from the times stays derived.
  const getEnd = (endDate: string | null): string | null =>
    resolveSchedule({ ...form, endDate }, [], { places }).endAt;
  return !known.endDate && getEnd(null) === getEnd(form.endDate)
    ? { ...form, endDate: null }
    : form;
}

function updateSeats(known: CardForm, incoming: CardForm): Pick<CardForm, 'seat' | 'travelers'> {
  if (known.travelers.length + incoming.travelers.length === 0) {
    return { seat: incoming.seat || known.seat, travelers: [] };
  }
  const listTravelers = (form: CardForm): CardTraveler[] =>
    form.seat && form.travelers.length === 0 ? addTraveler(form).travelers : form.travelers;
  return {
    seat: '',
    travelers: joinTravelers(
      listTravelers(known),
      listTravelers(incoming),
      known.type === 'flight',
    ),
  };
}
