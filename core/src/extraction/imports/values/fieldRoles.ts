import { BOOKING_FAMILIES, type BookingKind } from '../../bookings/Booking';
import { listConcepts, splitLabelWords } from './concepts';

export type FieldRole =
  | 'ignored'
  | 'boarding'
  | 'start'
  | 'end'
  | 'schedule'
  | 'confirmation'
  | 'ticketNumber'
  | 'vehicle'
  | 'terminal'
  | 'gate'
  | 'seat'
  | 'seatArea'
  | 'person'
  | 'price'
  | 'title'
  | 'venue'
  | 'address'
  | 'phone';

/** Concepts of the text extractor's vocabulary, and after `=` single words. The first match wins. */
const ROLE_TERMS: [FieldRole, string][] = [
  [
    'ignored',
    'secret account issued cancellation previous support company duration operator baggage =seq =sequence =group =zone =status',
  ],
  ['terminal', 'terminal'],
  ['boarding', 'closing opening'],
  ['gate', 'gate platform'],
  ['seat', 'seat =place'],
  ['seatArea', 'row carriage coach =sec =sector'],
  ['boarding', 'boarding =boards'],
  ['start', 'depart origin pickUp begin from =ab'],
  ['end', 'arrive destination dropOff finish to until =an =dest'],
  ['schedule', 'dateLabel timeLabel validity'],
  ['confirmation', 'locator confirmation reference booking order'],
  ['price', 'payment'],
  ['phone', 'phone'],
  ['address', 'address =loc'],
  ['person', 'person =visitor =driver =buyer =owner =participant'],
  ['vehicle', 'flight train bus'],
  ['venue', 'venue'],
  ['title', 'event lodging property restaurant =title =titel =artist'],
  ['ticketNumber', 'ticket codeLabel'],
  ['person', 'name'],
];
/** A guest arrives at the start and departs at the end. */
const STAY_TERMS: [FieldRole, string][] = [
  ['start', 'checkIn arrive'],
  ['end', 'checkOut depart'],
];
const JOURNEY_TERMS: [FieldRole, string][] = [
  ['boarding', 'checkIn'],
  ['seatArea', 'car'],
];

/** What a field with this label or key holds, in a booking of `kind`. */
export function findFieldRole(label: string, kind: BookingKind): FieldRole | undefined {
  const terms = new Set([
    ...listConcepts(label),
    ...splitLabelWords(label).map(word => `=${word}`),
  ]);
  const hasTerm = (list: string): boolean => list.split(' ').some(term => terms.has(term));
  if (kind !== 'restaurant' && hasTerm('booking order booked') && hasTerm('dateLabel')) {
    return 'ignored';
  }
  const familyTerms = { stay: STAY_TERMS, journey: JOURNEY_TERMS, rental: [], visit: [] }[
    BOOKING_FAMILIES[kind]
  ];
  return [...familyTerms, ...ROLE_TERMS].find(([, list]) => hasTerm(list))?.[0];
}
