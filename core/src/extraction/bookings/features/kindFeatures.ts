import { splitAfter, type Token } from '../text/Token';
import { AIRLINE_DESIGNATORS } from '../vocabulary/airlines';
import { isKeyword } from '../vocabulary/findConcept';

const VALUE_SYMBOLS = new Set([
  'date',
  'time',
  'code',
  'flightCode',
  'airportCode',
  'airlineFlightCode',
  '?',
]);
const SUBJECT_SYMBOLS = new Set([
  'lodging',
  'room',
  'flight',
  'train',
  'bus',
  'ferry',
  'car',
  'rental',
  'restaurant',
  'table',
  'event',
  'venue',
  'shipping',
  'appointment',
  'promotion',
]);
const EVIDENCE_SYMBOLS = [
  'booking',
  'booked',
  'confirmation',
  'confirmed',
  'ticket',
  'locator',
  'itinerary',
  'reference',
  'party',
  'person',
  'table',
  'checkIn',
  'depart',
  'seat',
];
const PRODUCT_SYMBOLS = [
  ['flight', 'airport'],
  ['lodging', 'property'],
  ['car', 'rental'],
];
const OPENING_SYMBOL_COUNT = 10;
const NEARBY_SYMBOL_COUNT = 4;

/** Describes a whole text by its concepts; those in its opening or near a date or time count extra. */
export function listKindFeatures(tokens: Token[]): string[] {
  const symbols = splitAfter(tokens, 'newline')
    .filter(line => !isProductMenu(line))
    .flat()
    .map(token => (hasAirlineDesignator(token) ? 'airlineFlightCode' : token.symbol))
    .filter(symbol => isKeyword(symbol) || VALUE_SYMBOLS.has(symbol));
  const features = new Set(['bias']);
  const counts = new Map<string, number>();
  symbols.forEach((symbol, index) => {
    counts.set(symbol, (counts.get(symbol) ?? 0) + 1);
    if (index < OPENING_SYMBOL_COUNT) {
      features.add(`opening:${symbol}`);
    }
    if (symbol === 'date' || symbol === 'time') {
      symbols
        .slice(Math.max(0, index - NEARBY_SYMBOL_COUNT), index + NEARBY_SYMBOL_COUNT)
        .forEach(nearbySymbol => features.add(`near:${nearbySymbol}`));
      features.add(`pair:${symbols[index - 1]}+${symbol}`);
    }
  });
  for (const [symbol, count] of counts) {
    features.add(`has:${symbol}`);
    if (count >= 2 && count >= symbols.length / 40) {
      features.add(`frequent:${symbol}`);
    }
  }
  const subjects = [...counts].filter(([symbol]) => SUBJECT_SYMBOLS.has(symbol));
  return [
    ...features,
    `firstSubject:${subjects[0]?.[0]}`,
    `mainSubject:${subjects.sort((left, right) => right[1] - left[1])[0]?.[0]}`,
    // A stay begins with its arrival, a journey with its departure.
    `firstMovement:${symbols.find(symbol => symbol === 'depart' || symbol === 'arrive')}`,
    `dateCount:${countValues(tokens, 'date')}`,
    `schedule:${countValues(tokens, 'date')}+${countValues(tokens, 'time')}`,
    `proofCount:${Math.min(3, EVIDENCE_SYMBOLS.filter(symbol => counts.has(symbol)).length)}`,
  ];
}

/** A line such as "Flights | Hotels | Car hire" says nothing about this booking. */
function isProductMenu(line: Token[]): boolean {
  const hasAny = (symbols: string[]): boolean => line.some(token => symbols.includes(token.symbol));
  return PRODUCT_SYMBOLS.every(hasAny) && !hasAny(['date', 'time']);
}

function countValues(tokens: Token[], symbol: string): number {
  const values = tokens.filter(token => token.symbol === symbol).map(token => token.value);
  return Math.min(3, new Set(values).size);
}

export function hasAirlineDesignator({ symbol, value }: Token): boolean {
  return (
    symbol === 'flightCode' &&
    AIRLINE_DESIGNATORS.has(value.slice(0, /^[a-z]{3}/.test(value) ? 3 : 2))
  );
}
