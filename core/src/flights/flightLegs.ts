import type { RecordData } from '../records/recordTypes';
import { getDatePart } from '../foundation/time/localDateTimes';
import { FLIGHT_NUMBER_PATTERN, type FlightLeg, type FlightQuery } from './flightStatus';

export type FlightFields = Pick<
  RecordData<'card'>,
  'flightNumber' | 'startAt' | 'dayDate' | 'originCode' | 'destinationCode'
>;

/** Null unless the card has a date and a valid number. `ba 0117` is looked up as `BA117`. */
export function findFlightQuery({
  flightNumber,
  startAt,
  dayDate,
}: FlightFields): FlightQuery | null {
  const compactNumber = flightNumber
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{P}\p{Cf}]/gu, '');
  const [, airlineCode, digits, suffix] = FLIGHT_NUMBER_PATTERN.exec(compactNumber) ?? [];
  const date = getDatePart(startAt) ?? dayDate;
  return airlineCode && date ? { number: `${airlineCode}${Number(digits)}${suffix}`, date } : null;
}

/**
 * The consecutive legs from the card's origin to its destination; none when the flight does not
 * serve them. Without an origin the departure time selects the first leg.
 */
export function selectFlightLegs(
  legs: FlightLeg[],
  { originCode, destinationCode, startAt }: FlightFields,
): FlightLeg[] {
  const isAirport = (airport: string | null, code: string): boolean =>
    airport === null ? legs.length === 1 : airport === code.toUpperCase();
  const firstIndex = originCode
    ? legs.findIndex(leg => isAirport(leg.departure.airport, originCode))
    : Math.max(
        0,
        legs.findIndex(leg => leg.departure.scheduledAt === startAt),
      );
  const remainingLegs = firstIndex < 0 ? [] : legs.slice(firstIndex);
  return destinationCode
    ? remainingLegs.slice(
        0,
        remainingLegs.findIndex(leg => isAirport(leg.arrival.airport, destinationCode)) + 1,
      )
    : remainingLegs;
}
