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
  ['price', 'payment'],
  ['confirmation', 'locator confirmation reference booking order'],
  ['phone', 'phone'],
  ['address', 'address =loc'],
  ['person', 'person =visitor =driver =buyer =owner =participant'],
  ['ignored', 'room night travelClass party table =type =category'],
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
  ['boarding', 'checkIn validity'],
  ['seatArea', 'car'],
];

/** Chinese, Japanese and Korean labels have no spaces to split at. */
const IDEOGRAPHIC_PATTERNS: [FieldRole, RegExp][] = [
  ['gate', /登[机機]口|搭乗口|ゲート|탑승구|检票口/],
  ['boarding', /登[机機][时時]|搭乗(?:時|開始)|탑승 ?시/],
  ['seat', /座位|座席|좌석/],
  ['start', /出[发發発]|起[飞飛]|入住|開演|チェックイン|출발|체크인/],
  ['end', /到[达達着]|退房|チェックアウト|도착|체크아웃/],
  ['schedule', /日期|日[付時]|搭乗日|[时時][间間]|날짜|일시/],
  ['confirmation', /[订訂][单單]|予約番号|確認番号|예약 ?번호/],
  ['vehicle', /航班|[车車]次|便名|편명/],
  ['person', /乘[机機车車]人|旅客|姓名|氏名|名前|성명|승객/],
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
  return (
    [...familyTerms, ...ROLE_TERMS].find(([, list]) => hasTerm(list))?.[0] ??
    IDEOGRAPHIC_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0]
  );
}

/** Weighs a pass field's label against the key that the sender's program uses for it. */
export function chooseFieldRole(
  label: string,
  key: string,
  kind: BookingKind,
): FieldRole | undefined {
  const [labelRole, keyRole] = [findFieldRole(label, kind), findFieldRole(key, kind)];
  // A label can be a name, such as "Puerta de Atocha", and "Time" says less than `arrivalTime`.
  const isName =
    splitLabelWords(label).some(word => listConcepts(word).size === 0) && /\s/.test(label);
  const isKeyPreferred =
    (keyRole === 'start' || keyRole === 'end' || keyRole === 'title') &&
    labelRole !== 'boarding' &&
    isName;
  const isKeySpecific =
    labelRole === 'schedule' && ['start', 'end', 'boarding', 'ignored'].includes(keyRole ?? '');
  return isKeyPreferred || isKeySpecific ? keyRole : (labelRole ?? keyRole);
}
