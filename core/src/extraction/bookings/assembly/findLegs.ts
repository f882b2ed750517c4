import { countDaysBetween } from '../../../foundation/time/calendarDates';
import type { Mention, ScheduleMention } from '../model/assignRoles';
import { getSpanTokens, joinSymbols, matchMeanings, type Span, type Token } from '../text/Token';
import { MIN_FIELD_CONFIDENCE, type Evidence } from './collectEvidence';

export interface Leg extends Span {
  startTime?: Mention;
  endTime?: Mention;
}

/** In tokens: how far an arrival can be printed from its departure. */
export const MAX_LEG_LENGTH = 120;
const MIN_CERTAIN_ARRIVAL_CONFIDENCE = 0.85;
const announcesLeg = matchMeanings('depart return outbound arrow to');

/** A leg is a departure time and the arrival after it; without times, a flight number or a date. */
export function findLegs({ times, flightNumbers, source }: Evidence, startDates: Mention[]): Leg[] {
  const legs: Leg[] = [];
  for (const time of repairAlternation(fillMissingRoles(times))) {
    const openLeg = legs.at(-1);
    if (time.role === 'start' && !(openLeg && isUnlabelledArrival(source.tokens, openLeg, time))) {
      if (openLeg && isCheckInTime(openLeg, time)) {
        legs.pop();
      }
      legs.push({ firstIndex: time.firstIndex, lastIndex: time.lastIndex, startTime: time });
    } else if (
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

/** True for a second time that is printed like the departure, when nothing announces another leg. */
function isUnlabelledArrival(tokens: Token[], leg: Leg, time: Mention): boolean {
  const between = getSpanTokens(tokens, { firstIndex: leg.firstIndex, lastIndex: time.firstIndex });
  if (leg.endTime || between.length > MAX_LEG_LENGTH / 2 || time.value === leg.startTime?.value) {
    return false;
  }
  const [startDate, endDate] = [leg, time].map(({ firstIndex }) =>
    tokens
      .slice(Math.max(0, leg.firstIndex - MAX_LEG_LENGTH), firstIndex)
      .filter(({ symbol }) => symbol === 'date')
      .at(-1),
  );
  const isBesidePlace = ({ firstIndex }: Span): boolean =>
    /^(?:tab |newline |- )?(?:word|airportCode) /.test(
      joinSymbols(tokens, firstIndex + 1, firstIndex + 2),
    );
  return (
    [leg, time].every(isBesidePlace) &&
    !between.some(
      token => announcesLeg(token) && (token.symbol !== 'depart' || token.letterCase !== 'lower'),
    ) &&
    (!startDate || !endDate || [0, 1].includes(countDaysBetween(startDate.value, endDate.value)))
  );
}

/** Of two departures side by side, the earlier one is the time to check in. */
function isCheckInTime({ startTime, endTime }: Leg, departure: Mention): boolean {
  return (
    startTime !== undefined &&
    !endTime &&
    departure.firstIndex - startTime.firstIndex <= 2 &&
    startTime.value < departure.value &&
    startTime.confidence < departure.confidence
  );
}

/** Gives a doubtful time the role that the journey lacks: its only departure, or a leg's arrival. */
function fillMissingRoles(times: ScheduleMention[]): ScheduleMention[] {
  let latestRole: string | undefined;
  return times.map((time, index) => {
    const nextRole = times.find(
      (other, otherIndex) => otherIndex > index && other.role !== 'other',
    )?.role;
    const missingRole = latestRole ? 'end' : 'start';
    const confidence = time.probabilities[missingRole] ?? 0;
    const isFilling =
      time.role === 'other' &&
      latestRole !== 'end' &&
      nextRole !== missingRole &&
      confidence >= MIN_FIELD_CONFIDENCE;
    const result = isFilling ? { ...time, role: missingRole, confidence } : time;
    latestRole = result.role === 'other' ? latestRole : result.role;
    return result;
  });
}

/** In a summary of two departures that were printed before, the second is no arrival. */
function isRepeatedDeparture(times: ScheduleMention[], index: number): boolean {
  const [firstIndex = -1, secondIndex = -1] = [index - 1, index].map(repeatIndex =>
    times.findIndex(
      (time, earlierIndex) =>
        earlierIndex < index - 1 &&
        time.role === 'start' &&
        time.value === times[repeatIndex]?.value,
    ),
  );
  return (
    firstIndex >= 0 && secondIndex >= 0 && times[firstIndex + 1]?.value !== times[index]?.value
  );
}

/** In a text that prints arrivals, the middle one of three departures in a row is an arrival. */
function repairAlternation(times: ScheduleMention[]): ScheduleMention[] {
  const legTimes = times
    .filter(time => time.role !== 'other')
    .map((time, index, list) =>
      time.confidence < MIN_CERTAIN_ARRIVAL_CONFIDENCE && isRepeatedDeparture(list, index)
        ? { ...time, role: 'start' }
        : time,
    );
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

export function removeRepeatedValues(mentions: Mention[]): Mention[] {
  const values = new Set<string>();
  return mentions.filter(({ value }) => !values.has(value) && values.add(value));
}
