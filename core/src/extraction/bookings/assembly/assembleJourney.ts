import { addCalendarDays, countDaysBetween } from '../../../foundation/time/calendarDates';
import type { BookingFields, FieldValue } from '../Booking';
import type { ExtractionContext } from '../ExtractionContext';
import type { Mention } from '../model/assignRoles';
import { findRoutes } from '../places/findRoutes';
import {
  findTokenSpans,
  getSpanText,
  isOverlapping,
  type Span,
  type TokenizedText,
} from '../text/Token';
import { alignToLegs } from './alignToLegs';
import { selectDate } from './assembleReservation';
import { assertBookingCount } from './assertBookingCount';
import type { Evidence } from './collectEvidence';
import { findLegs, MAX_LEG_LENGTH, removeRepeatedValues, type Leg } from './findLegs';
import { mergeRepeatedLegs } from './mergeRepeatedLegs';
import { removeSpuriousLegs } from './removeSpuriousLegs';

/** A text may print each leg in a summary and once per traveler. */
const MAX_PRINTS_PER_LEG = 4;
const MAX_LEG_DAY_COUNT = 3;
const MAX_DAY_OFFSET_DISTANCE = 8;

/** Builds one set of fields per leg, in reading order. */
export function assembleJourney(evidence: Evidence, context: ExtractionContext): BookingFields[] {
  const legs = removeSpuriousLegs(
    mergeRepeatedLegs(assemblePrintedLegs(evidence, context)),
    context.referenceDate,
  );
  const [flightNumbers, confirmations] = [evidence.flightNumbers, evidence.legConfirmations]
    .map(removeRepeatedValues)
    .map(codes => (codes.length === legs.length ? codes : undefined));
  let confirmation: FieldValue | undefined = evidence.confirmation;
  return legs.map((leg, index) => {
    confirmation = confirmations?.[index] ?? leg.confirmation ?? confirmation;
    return { ...leg, flightNumber: flightNumbers?.[index] ?? leg.flightNumber, confirmation };
  });
}

function assemblePrintedLegs(evidence: Evidence, context: ExtractionContext): BookingFields[] {
  const startDates = listStartDates(evidence);
  const legs = findLegs(evidence, startDates);
  assertBookingCount(Math.ceil(legs.length / MAX_PRINTS_PER_LEG));
  const legDates = alignToLegs(
    startDates.filter(
      (date, index) => !legs.some(leg => isOvernightArrival(date, startDates[index - 1], leg)),
    ),
    legs,
  );
  const flightNumbers = alignFlightNumbers(evidence.flightNumbers, legs);
  const trainNumbers = alignToLegs(
    evidence.kind === 'train' ? findTrainNumbers(evidence.source) : [],
    legs,
  );
  const ownCodes = alignToLegs(evidence.legConfirmations, legs);
  const confirmations =
    new Set(ownCodes.flatMap(code => code?.value ?? [])).size > 1 ? ownCodes : [];
  const routes = findRoutes(evidence.source, evidence.kind, legs, context);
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
      flightNumber: flightNumbers[index] ?? trainNumbers[index],
      confirmation: confirmations[index],
      startDate,
      startTime: leg.startTime,
      endDate: startDate && findPrintedEndDate(evidence, leg, section, startDate),
      endTime: leg.endTime,
      ...routes[index],
    });
  });
  return journey;
}

function listStartDates({ dates }: Evidence): Mention[] {
  const startDates = dates.filter(date => date.role === 'start');
  const mostProbableDate = selectDate(dates, 'start');
  return startDates.length === 0 && mostProbableDate ? [mostProbableDate] : startDates;
}

/** True for the next day's date between a departure and an arrival that is earlier in the day. */
function isOvernightArrival(date: Mention, previousDate: Mention | undefined, leg: Leg): boolean {
  return (
    isOverlapping(date, leg) &&
    (leg.endTime?.value ?? '24') < (leg.startTime?.value ?? '') &&
    previousDate !== undefined &&
    date.firstIndex - leg.firstIndex > leg.lastIndex - date.firstIndex &&
    countDaysBetween(previousDate.value, date.value) === 1
  );
}

function alignFlightNumbers(flightNumbers: Mention[], legs: Leg[]): (Mention | undefined)[] {
  const distinctNumbers = removeRepeatedValues(flightNumbers);
  return distinctNumbers.length === legs.length
    ? distinctNumbers
    : alignToLegs(flightNumbers, legs);
}

/** A train's type or the word for a train, with its number: "ICE 943". */
function findTrainNumbers(source: TokenizedText): Mention[] {
  const { tokens } = source;
  return findTokenSpans(
    tokens,
    ({ symbol }, index) => symbol === 'train' && /^\d{2,5}$/.test(tokens[index + 1]?.text ?? ''),
  ).map(({ firstIndex }) => {
    const span = { firstIndex, lastIndex: firstIndex + 1 };
    return { ...span, value: getSpanText(source, span), confidence: 1 };
  });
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
