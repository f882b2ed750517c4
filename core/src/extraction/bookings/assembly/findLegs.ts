import type { Mention, ScheduleMention } from '../model/assignRoles';
import type { Span } from '../text/Token';
import { MIN_FIELD_CONFIDENCE, type Evidence } from './collectEvidence';

export interface Leg extends Span {
  startTime?: Mention;
  endTime?: Mention;
}

/** In tokens: how far an arrival can be printed from its departure. */
export const MAX_LEG_LENGTH = 120;
const MIN_CERTAIN_ARRIVAL_CONFIDENCE = 0.85;

/** A leg is a departure time and the arrival after it; without times, a flight number or a date. */
export function findLegs({ times, flightNumbers }: Evidence, startDates: Mention[]): Leg[] {
  const legs: Leg[] = [];
  for (const time of repairAlternation(fillMissingRoles(times))) {
    const openLeg = legs.at(-1);
    if (time.role === 'start') {
      if (openLeg && isCheckInTime(openLeg, time)) {
        legs.pop();
      }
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

/** A doubtful arrival that equals an earlier leg's departure is that departure, printed again. */
function isRepeatedDeparture(time: ScheduleMention, earlierTimes: ScheduleMention[]): boolean {
  return (
    time.confidence < MIN_CERTAIN_ARRIVAL_CONFIDENCE &&
    earlierTimes.some(other => other.role === 'start' && other.value === time.value)
  );
}

/** In a text that prints arrivals, the middle one of three departures in a row is an arrival. */
function repairAlternation(times: ScheduleMention[]): ScheduleMention[] {
  const legTimes = times
    .filter(time => time.role !== 'other')
    .map((time, index, list) =>
      isRepeatedDeparture(time, list.slice(0, Math.max(0, index - 1)))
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
  return mentions.filter(
    (mention, index) => mentions.findIndex(other => other.value === mention.value) === index,
  );
}
