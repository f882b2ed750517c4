import type { CardType } from '../cardDeclaration';
import type { RecordData } from '../recordTypes';
import type { Field, FieldTable } from './Field';

/**
 * On the card, `service` is the caption under the title, `boarding` the ticket's cells and
 * `booking` its stub. `address`, `localScript` and `contact` share the panel with the map.
 */
type CardSection =
  'service' | 'booking' | 'boarding' | 'address' | 'localScript' | 'contact' | 'notes';

export type CardField = Field<CardSection> & {
  /** The types whose form offers the field. The default is every type. */
  cardTypes?: readonly CardType[];
};

const ROUTE_TYPES = ['flight', 'transport'] as const;
const PLACE_TYPES = ['hotel', 'restaurant', 'transport', 'contact', 'other'] as const;
const BOOKING_TYPES = ['hotel', 'flight', 'restaurant', 'transport', 'other'] as const;

export const CARD_FIELD_TABLE = {
  tripId: { kind: 'reference' },
  stopId: { kind: 'reference' },
  dayDate: { kind: 'date' },
  type: { kind: 'choice' },
  title: { kind: 'text' },
  transportMode: { kind: 'choice' },
  flightNumber: { kind: 'code', section: 'service', cardTypes: ROUTE_TYPES },
  confirmation: { kind: 'code', section: 'booking', cardTypes: BOOKING_TYPES, isCopyable: true },

  origin: { kind: 'name', cardTypes: ROUTE_TYPES },
  originCode: { kind: 'code' },
  startAt: { kind: 'dateTime' },
  startTimeZone: { kind: 'timeZone', cardTypes: BOOKING_TYPES },
  destination: { kind: 'name', cardTypes: ROUTE_TYPES },
  destinationCode: { kind: 'code' },
  endAt: { kind: 'dateTime' },
  endTimeZone: { kind: 'timeZone' },
  chosenFields: { kind: 'internal' },
  provisionalEndAt: { kind: 'internal' },

  terminal: { kind: 'code', section: 'boarding', cardTypes: ROUTE_TYPES },
  gate: { kind: 'code', section: 'boarding', cardTypes: ROUTE_TYPES },
  seat: { kind: 'code', section: 'boarding', cardTypes: ROUTE_TYPES },
  travelers: { kind: 'travelers', cardTypes: BOOKING_TYPES },

  price: { kind: 'decimal', cardTypes: BOOKING_TYPES },
  priceCurrency: { kind: 'currency', cardTypes: BOOKING_TYPES },
  link: { kind: 'name' },
  cancelBy: { kind: 'dateTime', cardTypes: BOOKING_TYPES },
  cancelled: { kind: 'boolean', cardTypes: BOOKING_TYPES },

  address: { kind: 'name', section: 'address', cardTypes: PLACE_TYPES, isCopyable: true },
  lat: { kind: 'internal' },
  lon: { kind: 'internal' },
  isPinChosen: { kind: 'internal' },
  localName: { kind: 'name', section: 'localScript' },
  localAddress: { kind: 'name', section: 'localScript', isCopyable: true },
  phone: { kind: 'phone', section: 'contact', cardTypes: PLACE_TYPES, isCopyable: true },
  email: { kind: 'email', section: 'contact', cardTypes: ['hotel', 'contact'], isCopyable: true },

  notes: { kind: 'text', section: 'notes', isMultiline: true },
  attachments: { kind: 'attachments' },
} as const satisfies FieldTable<RecordData<'card'>, CardField>;
