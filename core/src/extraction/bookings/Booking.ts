/** Kinds of one family print their dates and names alike. */
export const BOOKING_FAMILIES = {
  hotel: 'stay',
  flight: 'journey',
  train: 'journey',
  bus: 'journey',
  ferry: 'journey',
  car: 'rental',
  restaurant: 'visit',
  event: 'visit',
} as const;

export type BookingKind = keyof typeof BOOKING_FAMILIES;
export type BookingFamily = (typeof BOOKING_FAMILIES)[BookingKind];

/**
 * Named as in `CardForm`. Dates are `YYYY-MM-DD`, times `HH:mm`, `cancelBy` is a local date with an
 * optional time, and `price` is the decimal total, on the first booking of a text only.
 */
export type BookingField =
  | 'title'
  | 'confirmation'
  | 'flightNumber'
  | 'startDate'
  | 'startTime'
  | 'startTimeZone'
  | 'endDate'
  | 'endTime'
  | 'endTimeZone'
  | 'origin'
  | 'originCode'
  | 'destination'
  | 'destinationCode'
  | 'terminal'
  | 'gate'
  | 'seat'
  | 'address'
  | 'localName'
  | 'localAddress'
  | 'phone'
  | 'price'
  | 'priceCurrency'
  | 'link'
  | 'cancelBy';

/** A value with a lower confidence is shown as uncertain. */
export const MIN_CERTAIN_CONFIDENCE = 0.6;

export interface FieldValue {
  value: string;
  /** From 0 to 1. */
  confidence: number;
}

/** A field that was not found, or that the model is unsure of, is undefined. */
export type BookingFields = Partial<Record<BookingField, FieldValue>>;

export type BookingStatus = 'confirmed' | 'changed' | 'cancelled';

/** Either value may be empty. */
export interface BookingTraveler {
  name: string;
  seat: string;
}

/** One stay, table, event, rental or leg of a journey. */
export interface Booking {
  kind: BookingKind;
  status: BookingStatus;
  /** `seat` is set only when `travelers` is empty. */
  fields: BookingFields;
  travelers: BookingTraveler[];
}
