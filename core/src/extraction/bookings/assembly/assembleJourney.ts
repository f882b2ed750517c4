import { addCalendarDays, countDaysBetween } from '../../../foundation/time/calendarDates';
import type { BookingFields, FieldValue } from '../Booking';
import type { Mention } from '../model/assignRoles';
import { foldText } from '../text/normalizeBookingText';
import type { Span } from '../text/Token';
import { alignToLegs } from './alignToLegs';
import { selectDate } from './assembleReservation';
import type { Evidence } from './collectEvidence';
import { findLegs, MAX_LEG_LENGTH, removeRepeatedValues, type Leg } from './findLegs';
import { mergeRepeatedLegs } from './mergeRepeatedLegs';
import { removeSpuriousLegs } from './removeSpuriousLegs';

interface Route extends Span {
  origin: Mention;
  destination: Mention;
}

const MAX_LEG_COUNT = 30;
const MAX_LEG_DAY_COUNT = 3;
const MAX_DAY_OFFSET_DISTANCE = 8;

/** Builds one set of fields per leg, in reading order. */
export function assembleJourney(evidence: Evidence, referenceDate: string): BookingFields[] {
  const legs = removeSpuriousLegs(mergeRepeatedLegs(assemblePrintedLegs(evidence)), referenceDate);
  const [flightNumbers, confirmations] = [
    removeRepeatedValues(evidence.flightNumbers),
    evidence.legConfirmations,
  ].map(codes => (codes.length === legs.length ? codes : undefined));
  return legs.map((leg, index) => ({
    ...leg,
    flightNumber: flightNumbers?.[index] ?? leg.flightNumber,
    confirmation: confirmations?.[index] ?? evidence.confirmation,
  }));
}

function assemblePrintedLegs(evidence: Evidence): BookingFields[] {
  const startDates = listStartDates(evidence);
  const legs = findLegs(evidence, startDates).slice(0, MAX_LEG_COUNT);
  const legDates = alignToLegs(startDates, legs);
  const flightNumbers = alignFlightNumbers(evidence.flightNumbers, legs);
  const airportRoutes = alignToLegs(pairEndpoints(evidence.airportCodes), legs);
  const namedRoutes = alignToLegs(pairEndpoints(evidence.locations), legs);
  const getLegStartIndex = (index: number): number =>
    Math.min(legs[index]?.firstIndex ?? Infinity, legDates[index]?.firstIndex ?? Infinity);

  const journey: BookingFields[] = [];
  legs.forEach((leg, index) => {
    const startDate = legDates[index] ?? findConnectionDate(journey.at(-1), leg) ?? startDates[0];
    const section = {
      firstIndex: getLegStartIndex(index),
      lastIndex: Math.min(getLegStartIndex(index + 1), leg.lastIndex + MAX_LEG_LENGTH),
    };
    journey.push({
      flightNumber: flightNumbers[index],
      startDate,
      startTime: leg.startTime,
      endDate: startDate && findPrintedEndDate(evidence, leg, section, startDate),
      endTime: leg.endTime,
      origin: namedRoutes[index]?.origin,
      destination: namedRoutes[index]?.destination,
      originCode: airportRoutes[index]?.origin,
      destinationCode: airportRoutes[index]?.destination,
    });
  });
  return journey;
}

function listStartDates({ dates }: Evidence): Mention[] {
  const startDates = dates.filter(date => date.role === 'start');
  const mostProbableDate = selectDate(dates, 'start');
  return startDates.length === 0 && mostProbableDate ? [mostProbableDate] : startDates;
}

function alignFlightNumbers(flightNumbers: Mention[], legs: Leg[]): (Mention | undefined)[] {
  const distinctNumbers = removeRepeatedValues(flightNumbers);
  return distinctNumbers.length === legs.length
    ? distinctNumbers
    : alignToLegs(flightNumbers, legs);
}

/** Pairs consecutive endpoints. A repeated one, as in a layover note, replaces its predecessor. */
function pairEndpoints(endpoints: Mention[]): Route[] {
  const routes: Route[] = [];
  let origin: Mention | undefined;
  for (const endpoint of endpoints) {
    if (
      origin &&
      foldText(origin.value) !== foldText(endpoint.value) &&
      endpoint.firstIndex - origin.lastIndex <= MAX_LEG_LENGTH / 2
    ) {
      routes.push({
        firstIndex: origin.firstIndex,
        lastIndex: endpoint.lastIndex,
        origin,
        destination: endpoint,
      });
      origin = undefined;
    } else {
      origin = endpoint;
    }
  }
  return routes;
}

/** A leg without a date of its own leaves at the next such time after the previous leg. */
function findConnectionDate(previous: BookingFields | undefined, leg: Leg): FieldValue | undefined {
  const previousDate = previous?.endDate ?? previous?.startDate;
  const previousTime = previous?.endDate ? previous.endTime : previous?.startTime;
  if (leg.startTime && leg.startTime.value === previous?.startTime?.value) {
    return previous.startDate;
  }
  const isNextDay = previousTime && leg.startTime && leg.startTime.value < previousTime.value;
  return previousDate && isNextDay
    ? { value: addCalendarDays(previousDate.value, 1), confidence: previousDate.confidence / 2 }
    : previousDate;
}

function findPrintedEndDate(
  { dates, dayOffsets }: Evidence,
  leg: Leg,
  section: Span,
  startDate: FieldValue,
): FieldValue | undefined {
  const endDate = dates.find(({ role, firstIndex, value }) => {
    const dayCount = countDaysBetween(startDate.value, value);
    return (
      role === 'end' &&
      firstIndex > section.firstIndex &&
      firstIndex < section.lastIndex &&
      dayCount >= -1 &&
      dayCount <= MAX_LEG_DAY_COUNT
    );
  });
  const dayOffset = dayOffsets.find(
    ({ firstIndex }) =>
      firstIndex > leg.firstIndex && firstIndex <= leg.lastIndex + MAX_DAY_OFFSET_DISTANCE,
  );
  return (
    endDate ??
    (dayOffset && {
      value: addCalendarDays(startDate.value, Number(dayOffset.value)),
      confidence: startDate.confidence,
    })
  );
}
