import * as z from 'zod';
import { attachmentListSchema, getAttachmentKey, listAttachmentMediaIds } from './attachment';
import { cardTravelerSchema } from './cardTraveler';
import { declareRecord } from './declareRecord';
import {
  allowNull,
  calendarDateSchema,
  currencyCodeSchema,
  decimalSchema,
  idSchema,
  latitudeSchema,
  localDateTimeSchema,
  longitudeSchema,
  longTextSchema,
  nameSchema,
  shortTextSchema,
  timeZoneSchema,
} from './fieldSchemas';

export const CARD_TYPES = [
  'hotel',
  'flight',
  'restaurant',
  'transport',
  'contact',
  'other',
] as const;
export const TRANSPORT_MODES = ['train', 'bus', 'ferry', 'car', 'taxi'] as const;
/** Stored only when the user chooses them; otherwise derived on read. */
export const DERIVED_CARD_FIELDS = ['stopId', 'startTimeZone', 'endTimeZone'] as const;

export type DerivedCardField = (typeof DERIVED_CARD_FIELDS)[number];
export type CardType = (typeof CARD_TYPES)[number];
export type TransportMode = (typeof TRANSPORT_MODES)[number];

export const cardDeclaration = declareRecord(
  {
    tripId: idSchema,
    stopId: allowNull(idSchema),
    dayDate: allowNull(calendarDateSchema),
    type: z.enum(CARD_TYPES).catch('other'),
    title: nameSchema,
    confirmation: shortTextSchema,
    phone: shortTextSchema,
    email: shortTextSchema,
    notes: longTextSchema,
    attachments: attachmentListSchema,

    address: shortTextSchema,
    localName: shortTextSchema,
    localAddress: shortTextSchema,
    /** Null until the address is geocoded or the user places the pin. */
    lat: allowNull(latitudeSchema),
    lon: allowNull(longitudeSchema),
    /** The user placed the pin or, with no coordinates, removed it. */
    isPinChosen: z.boolean().default(false),

    startAt: allowNull(localDateTimeSchema),
    startTimeZone: allowNull(timeZoneSchema),
    endAt: allowNull(localDateTimeSchema),
    endTimeZone: allowNull(timeZoneSchema),
    /** Those of `DERIVED_CARD_FIELDS` that the user chose. A listed null `stopId` means no stop. */
    chosenFields: z.array(z.string()).default([]),
    /** Equals `endAt` while the user has given only its time, so that its date follows the zones. */
    provisionalEndAt: allowNull(localDateTimeSchema),

    transportMode: allowNull(z.enum(TRANSPORT_MODES)).catch(null),
    /** Also the number of a train, bus or ferry. */
    flightNumber: shortTextSchema,
    origin: shortTextSchema,
    /** IATA code. */
    originCode: shortTextSchema,
    destination: shortTextSchema,
    destinationCode: shortTextSchema,
    terminal: shortTextSchema,
    /** The gate of a flight or the platform of other transport. */
    gate: shortTextSchema,
    /** The seat of a booking that names no travelers. */
    seat: shortTextSchema,
    travelers: z.array(cardTravelerSchema).default([]),

    /** The total of the booking. */
    price: allowNull(decimalSchema),
    priceCurrency: allowNull(currencyCodeSchema),
    link: shortTextSchema,
    /** The end of free cancellation, in the zone of the card's start. */
    cancelBy: allowNull(localDateTimeSchema),
    cancelled: z.boolean().default(false),
  },
  {
    audience: 'allRecipients',
    references: { tripId: 'trip', stopId: 'stop' },
    mergeGroups: {
      schedule: [
        'tripId',
        'stopId',
        'dayDate',
        'startAt',
        'startTimeZone',
        'endAt',
        'endTimeZone',
        'chosenFields',
        'provisionalEndAt',
      ],
      location: ['address', 'lat', 'lon', 'isPinChosen'],
      origin: ['origin', 'originCode'],
      destination: ['destination', 'destinationCode'],
      price: ['price', 'priceCurrency'],
    },
    keyedLists: { attachments: getAttachmentKey, travelers: traveler => traveler.id },
    getTitle: card => card.title,
    listSearchTexts: card => [
      card.title,
      card.confirmation,
      card.flightNumber,
      card.originCode,
      card.origin,
      card.destinationCode,
      card.destination,
      card.address,
      card.localName,
      card.localAddress,
      card.phone,
      card.email,
      ...card.travelers.map(traveler => traveler.name),
      card.link,
      card.price ?? '',
      card.notes,
    ],
    listMediaIds: card => listAttachmentMediaIds(card.attachments),
  },
);
