import { v4 as createUuid } from 'uuid';
import type { Airport, AirportDirectory } from '../../airports/AirportDirectory';
import { createCardForm, type CardForm } from '../../cards/cardForm';
import { LIMITS } from '../../foundation/limits';
import { addCalendarDays, type DateRange } from '../../foundation/time/calendarDates';
import {
  BOOKING_FAMILIES,
  MIN_CERTAIN_CONFIDENCE,
  type Booking,
  type BookingField,
  type BookingKind,
  type FieldValue,
} from './Booking';

export interface CardProposal {
  form: CardForm;
  /** Filled fields that the user should compare with the text. */
  uncertainFields: BookingField[];
}

/** How long before its trip a booking may begin. */
const REFERENCE_DAY_COUNT = 14;

const CARD_KINDS: Record<BookingKind, Pick<CardForm, 'type' | 'transportMode'>> = {
  hotel: { type: 'hotel', transportMode: null },
  flight: { type: 'flight', transportMode: null },
  train: { type: 'transport', transportMode: 'train' },
  bus: { type: 'transport', transportMode: 'bus' },
  ferry: { type: 'transport', transportMode: 'ferry' },
  car: { type: 'transport', transportMode: 'car' },
  restaurant: { type: 'restaurant', transportMode: null },
  event: { type: 'other', transportMode: null },
};

export function proposeCard(booking: Booking, airports: AirportDirectory): CardProposal {
  return {
    form: createForm(booking, airports),
    uncertainFields: (Object.keys(booking.fields) as BookingField[]).filter(
      field => (booking.fields[field]?.confidence ?? 1) < MIN_CERTAIN_CONFIDENCE,
    ),
  };
}

/** Dates without a year, or with an unclear order of day and month, are read as near the trip. */
export function getReferenceDate(trip: DateRange): string {
  return addCalendarDays(trip.startDate, -REFERENCE_DAY_COUNT);
}

/** A field that the user has edited is no longer uncertain. */
export function editProposal(
  { form, uncertainFields }: CardProposal,
  patch: Partial<CardForm>,
): CardProposal {
  return {
    form: { ...form, ...patch },
    uncertainFields: uncertainFields.filter(field => !(field in patch)),
  };
}

function createForm(
  { kind, status, fields, travelers }: Booking,
  airports: AirportDirectory,
): CardForm {
  const getText = (field: BookingField): string =>
    fields[field]?.value.slice(0, LIMITS.shortTextLength) ?? '';
  const findAirport = (code?: FieldValue, name?: FieldValue): Airport | undefined =>
    (code && airports.findByCode(code.value)) ??
    (name && kind === 'flight' ? airports.findByText(name.value.toLowerCase()) : undefined);
  const originAirport = findAirport(fields.originCode, fields.origin);
  const destinationAirport = findAirport(fields.destinationCode, fields.destination);
  const origin = originAirport?.city ?? getText('origin');
  const destination = destinationAirport?.city ?? getText('destination');
  const hasRoute = BOOKING_FAMILIES[kind] === 'journey' && origin && destination;
  return {
    ...createCardForm(CARD_KINDS[kind], []),
    title: hasRoute ? `${origin} → ${destination}` : getText('title') || getText('flightNumber'),
    confirmation: getText('confirmation'),
    flightNumber: getText('flightNumber'),
    address: getText('address'),
    localName: getText('localName'),
    localAddress: getText('localAddress'),
    phone: getText('phone'),
    terminal: getText('terminal'),
    gate: getText('gate'),
    seat: getText('seat'),
    travelers: travelers.map(({ name, seat }) => ({
      id: createUuid(),
      name,
      seat,
      ticketId: null,
      barcode: null,
    })),
    price: fields.price?.value ?? null,
    priceCurrency: fields.priceCurrency?.value ?? null,
    link: getText('link'),
    cancelBy: fields.cancelBy?.value ?? null,
    cancelled: status === 'cancelled',
    origin,
    originCode: originAirport?.code ?? '',
    destination,
    destinationCode: destinationAirport?.code ?? '',
    startDate: fields.startDate?.value ?? null,
    startTime: fields.startTime?.value ?? null,
    startTimeZone: originAirport?.timeZone ?? fields.startTimeZone?.value ?? null,
    endDate: fields.endDate?.value ?? null,
    endTime: fields.endTime?.value ?? null,
    endTimeZone: destinationAirport?.timeZone ?? fields.endTimeZone?.value ?? null,
  };
}
