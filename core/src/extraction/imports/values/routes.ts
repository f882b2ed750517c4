import type { AirportDirectory } from '../../../airports/AirportDirectory';
import { AIRLINE_DESIGNATORS } from '../../bookings/vocabulary/airlines';

const FLIGHT_NUMBER_PATTERN = /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])?[ -]*0*(\d{1,4}[A-Z]?)$/;

/** `number` may include the airline's designator. Empty when no designator is known. */
export function formatFlightNumber(number: string, airlineCode = ''): string {
  const [, designator = airlineCode.trim(), digits] =
    FLIGHT_NUMBER_PATTERN.exec(number.trim().toUpperCase()) ?? [];
  return digits && /^[A-Z\d]{2,3}$/.test(designator) ? designator + digits : '';
}

/** The first flight number of a well-known airline in a short text, as it is printed. */
export function findFlightNumber(text: string): string | undefined {
  return [...text.matchAll(/\b([A-Z]{2,3}|[A-Z]\d|\d[A-Z]) ?\d{1,4}\b(?![:.]\d)/g)].find(
    ([, designator = '']) => AIRLINE_DESIGNATORS.has(designator.toLowerCase()),
  )?.[0];
}

/** A code in brackets, or else the only one beside text that is not all capitals. */
export function findAirportCode(text: string, airports: AirportDirectory): string | undefined {
  const codes =
    text.match(/(?<=\()[A-Z]{3}(?=\))/g) ??
    (/[a-z]|^[A-Z]{3}(?![ A-Z]*[A-Z])/.test(text) ? text.match(/\b[A-Z]{3}\b/g) : null);
  return codes?.find(code => airports.findByCode(code));
}

const ROUTE_PATTERNS = [
  /(?:^|\s)(?:from|von|de|da|desde|van)\s(.+?),?\s(?:to|nach|à|a|vers|para|naar)\s(.+)/i,
  /^(.+?)(?:[-=]*>|[→⟶➔➝➜➞➡⇒▶►✈])(.+)/,
  /^(.+?)\s(?:to|nach|vers|naar)\s(.+)/i,
  /\b([A-Z]{3}) ?[-–/] ?([A-Z]{3})\b/,
  /^(.+?)\s[-–—]\s(.+)/,
];
const MAX_ROUTE_LENGTH = 200;
/** A heading before a colon, or a vehicle with its number. */
const ROUTE_PREFIX_PATTERN =
  /^.*:\s|^.*\b[A-Z]+ ?\d{1,5}\b(?!:)|^[^\p{L}]*(?:(?:your|my|flight|train|bus|ferry|trip|journey|ride|flug|zug|fahrt|reise|vol|trajet|voyage|vuelo|tren|viaje|volo|treno|viaggio|voo|vlucht|trein|reis)(?:\s\d{1,5})?(?:\s|$))+/iu;
/** Details after the destination, such as ", seat: 42" or " (ICE 571)". */
const ROUTE_SUFFIX_PATTERN = /(?:,[^,:]*:|\s\([^)]*\d|\s[-–|•#]|,[^,]*\d|\s[A-Z]{1,4} ?\d).*/;

/** The two places of a title such as "Train from Wien to Brno" or "ICE 571: Hamburg → Köln". */
export function splitRoute(text: string): [origin: string, destination: string] | undefined {
  const title = text.slice(0, MAX_ROUTE_LENGTH);
  const [, origin, destination] =
    ROUTE_PATTERNS.map(pattern => pattern.exec(title)).find(Boolean) ?? [];
  const trimPlace = (name: string): string => name.replace(/^[^\p{L}]+|[^\p{L}\d).]+$/gu, '');
  return origin && destination
    ? [
        trimPlace(origin.replace(ROUTE_PREFIX_PATTERN, '')),
        trimPlace(destination.trim().replace(ROUTE_SUFFIX_PATTERN, '')),
      ]
    : undefined;
}
