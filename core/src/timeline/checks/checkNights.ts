import { getStartDate, isScheduledJourney, type CardData } from '../../cards/cardTimes';
import { addCalendarDays, countDaysBetween } from '../../foundation/time/calendarDates';
import { getDatePart, getTimePart } from '../../foundation/time/localDateTimes';
import type { Itinerary } from '../cardEvents';
import type { PlanCheck } from './PlanCheck';

/** A journey that begins before this time belongs to the previous night. */
const NIGHT_END_TIME = '05:00';
/** A journey with no arrival that begins from this time on is taken to last the night. */
const NIGHT_START_TIME = '21:00';

/** One check for each run of nights with neither a stay nor a night journey. */
export function checkNights({ range, cards }: Itinerary): PlanCheck[] {
  const getIndex = (date: string): number => Math.max(0, countDaysBetween(range.startDate, date));
  const coverage = Array<boolean>(getIndex(range.endDate)).fill(false);
  for (const { data } of cards) {
    const nights = findCoveredNights(data);
    if (nights) {
      coverage.fill(true, getIndex(nights.date), getIndex(nights.endDate));
    }
  }
  return coverage.flatMap((isCovered, index): PlanCheck[] => {
    if (isCovered || coverage[index - 1] === false) {
      return [];
    }
    const endIndex = coverage.indexOf(true, index);
    const date = addCalendarDays(range.startDate, index);
    const endDate = endIndex < 0 ? range.endDate : addCalendarDays(range.startDate, endIndex);
    return [{ kind: 'noStay', key: ['noStay', date, endDate].join(), date, endDate }];
  });
}

/** From the evening of `date` to the morning of `endDate`. */
export function findCoveredNights(card: CardData): { date: string; endDate: string } | null {
  const [date, endDate] = [getStartDate(card), getDatePart(card.endAt)];
  if (date && card.type === 'hotel') {
    return { date, endDate: endDate ?? addCalendarDays(date, 1) };
  }
  if (!date || !isScheduledJourney(card)) {
    return null;
  }
  const time = getTimePart(card.startAt) ?? NIGHT_END_TIME;
  return {
    date: time < NIGHT_END_TIME ? addCalendarDays(date, -1) : date,
    endDate: endDate ?? addCalendarDays(date, Number(time >= NIGHT_START_TIME)),
  };
}
