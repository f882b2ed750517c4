import { addCalendarDays, countDaysBetween } from '../../time/calendarDates';
import type { BookingFields, FieldValue } from '../Booking';
import type { Mention, ScheduleMention } from '../model/assignRoles';
import { foldText } from '../text/normalizeBookingText';
import type { Span } from '../text/Token';
import { alignToLegs } from './alignToLegs';
import { selectByRole } from './assembleReservation';
import type { Evidence } from './collectEvidence';

interface Leg extends Span {
  startTime?: Mention;
  endTime?: Mention;
}

interface Route extends Span {
  origin: Mention;
  destination: Mention;
}

const MAX_LEG_COUNT = 30;
const MAX_LEG_DAY_COUNT = 3;
/** In tokens: how far an arrival can be printed from its departure. */
const MAX_LEG_LENGTH = 120;
const MAX_DAY_OFFSET_DISTANCE = 8;

/** Builds one set of fields per leg, in reading order. */
export function assembleJourney(evidence: Evidence): BookingFields[] {
  const startDates = listStartDates(evidence);
  const legs = findLegs(evidence, startDates).slice(0, MAX_LEG_COUNT);
  const legDates = alignToLegs(startDates, legs);
  const flightNumbers = alignFlightNumbers(evidence.flightNumbers, legs);
  const airportRoutes = alignToLegs(pairEndpoints(evidence.airportCodes), legs);
  const namedRoutes = alignToLegs(
    pairEndpoints(
      evidence.locations.filter(
        ({ firstIndex }) => firstIndex !== evidence.confirmation?.firstIndex,
      ),
    ),
    legs,
  );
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
      confirmation: evidence.confirmation,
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
  const likeliestDate = selectByRole(dates, 'start');
  return startDates.length === 0 && likeliestDate ? [likeliestDate] : startDates;
}

/** A leg is a departure time and the arrival after it; without times, a flight number or a date. */
function findLegs({ times, flightNumbers }: Evidence, startDates: Mention[]): Leg[] {
  const legs: Leg[] = [];
  for (const time of repairAlternation(times)) {
    const openLeg = legs.at(-1);
    if (time.role === 'start') {
      legs.push({ firstIndex: time.firstIndex, lastIndex: time.lastIndex, startTime: time });
    } else if (
      time.role === 'end' &&
      openLeg &&
      !openLeg.endTime &&
      time.value !== openLeg.startTime?.value &&
      time.firstIndex - openLeg.firstIndex <= MAX_LEG_LENGTH
    ) {
      Object.assign(openLeg, { lastIndex: time.lastIndex, endTime: time });
    }
  }
  return legs.length > 0
    ? legs
    : removeRepeatedValues(flightNumbers.length > 0 ? flightNumbers : startDates);
}

/** In a text that prints arrivals, the middle one of three departures in a row is an arrival. */
function repairAlternation(times: ScheduleMention[]): ScheduleMention[] {
  const legTimes = times.filter(time => time.role !== 'other');
  const hasArrivals = legTimes.some(time => time.role === 'end');
  legTimes.forEach((time, index) => {
    const isBetweenStarts =
      legTimes[index - 1]?.role === 'start' && legTimes[index + 1]?.role !== 'end';
    const isRepeated = legTimes.some(other => other !== time && other.value === time.value);
    if (hasArrivals && isBetweenStarts && !isRepeated && time.role === 'start') {
      legTimes[index] = { ...time, role: 'end', confidence: time.probabilities.end ?? 0 };
    }
  });
  return legTimes;
}

function removeRepeatedValues(mentions: Mention[]): Mention[] {
  return mentions.filter(
    (mention, index) => mentions.findIndex(other => other.value === mention.value) === index,
  );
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
