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

export type BookingField =
  | 'title'
  | 'confirmation'
  | 'flightNumber'
  | 'startDate'
  | 'startTime'
  | 'endDate'
  | 'endTime'
  | 'origin'
  | 'originCode'
  | 'destination'
  | 'destinationCode'
  | 'address'
  | 'phone';

export interface FieldValue {
  value: string;
  /** From 0 to 1. */
  confidence: number;
}

/** A field that was not found, or that the model is unsure of, is undefined. */
export type BookingFields = Partial<Record<BookingField, FieldValue>>;

/** One stay, table, event, rental or leg of a journey. */
export interface Booking {
  kind: BookingKind;
  fields: BookingFields;
}
